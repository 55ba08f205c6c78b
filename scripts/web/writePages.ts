import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROUTE_PATHS } from '../routePaths';
import { BASE_PATH_PLACEHOLDER } from './relocateBundles';

const LINK_TAG = new RegExp(`<link rel="([^"]+)" href="${BASE_PATH_PLACEHOLDER}/([^"]+)"[^>]*>`, 'g');
const SCRIPT_TAG = new RegExp(`<script src="${BASE_PATH_PLACEHOLDER}/([^"]+)" defer></script>`);

const WEB_APP_LINKS = [
  { rel: 'manifest', href: 'manifest.json' },
  { rel: 'apple-touch-icon', href: 'icon.png' },
];

/** Replaces the tags of Expo's page that contain the base path with a call to loadApp.js. */
function createPage(outputDirectory: string): string {
  const exportedPage = readFileSync(path.join(outputDirectory, 'index.html'), 'utf8');
  const bundle = SCRIPT_TAG.exec(exportedPage)?.[1];
  assert(bundle, `index.html has no tag that matches ${SCRIPT_TAG}`);
  const links = [...exportedPage.matchAll(LINK_TAG)].map(([, rel, href]) => ({ rel, href }));
  const options = {
    bundle,
    integrity: `sha256-${hash('sha256', readFileSync(path.join(outputDirectory, bundle)), 'base64')}`,
    links: [...links.filter(({ rel }) => rel !== 'preload'), ...WEB_APP_LINKS],
    routeNames: [...new Set(ROUTE_PATHS.map((route) => route.split('/')[1] || 'index.html'))],
  };
  const loader = readFileSync(path.join(__dirname, 'loadApp.js'), 'utf8');
  const page = exportedPage
    .replace(LINK_TAG, '')
    .replace(SCRIPT_TAG, () => `<script>const LOADER_OPTIONS = ${JSON.stringify(options)};\n${loader}</script>`);
  assert(!page.includes(BASE_PATH_PLACEHOLDER), `index.html has an unexpected use of ${BASE_PATH_PLACEHOLDER}`);
  return page;
}

/** Writes one copy of the page per route, so that deep links need no rewrite rule on the host. */
export function writePages(outputDirectory: string): void {
  const page = createPage(outputDirectory);
  for (const route of ROUTE_PATHS) {
    mkdirSync(path.join(outputDirectory, route), { recursive: true });
    writeFileSync(path.join(outputDirectory, route, 'index.html'), page);
  }
  writeFileSync(path.join(outputDirectory, '404.html'), page);
  // Without this file, GitHub Pages omits the _expo directory.
  writeFileSync(path.join(outputDirectory, '.nojekyll'), '');
}
