import assert from 'node:assert/strict';
import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import appConfig from '../../app.config';

export function writeManifest(outputDirectory: string): void {
  copyFileSync('assets/adaptive-icon.png', path.join(outputDirectory, 'icon.png'));
  const manifest = {
    name: appConfig.name,
    description: appConfig.description,
    start_url: '.',
    display: 'standalone',
    background_color: appConfig.backgroundColor,
    theme_color: appConfig.backgroundColor,
    icons: [{ src: 'icon.png', sizes: '512x512', type: 'image/png', purpose: 'any maskable' }],
  };
  writeFileSync(path.join(outputDirectory, 'manifest.json'), JSON.stringify(manifest));
}

/** Precaches the whole export. A new release installs in the background and serves the next page load. */
export async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(outputDirectory, 'service-worker.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    globIgnores: ['*/**/index.html', '404.html', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 2e7,
    dontCacheBustURLsMatching: /^assets\//,
    navigateFallback: 'index.html',
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  assert.deepEqual(warnings, []);
}
