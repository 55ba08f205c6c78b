import { globSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { assertNoStandIns } from '../assertNoStandIns';
import { runExpo } from '../runExpo';
import { writeManifest, writeServiceWorker } from './offline';
import { BASE_PATH_PLACEHOLDER, relocateBundles } from './relocateBundles';
import { writePages } from './writePages';

async function buildWebApp(outputDirectory: string): Promise<void> {
  runExpo(['export', '--platform', 'web', '--source-maps', 'external', '--output-dir', outputDirectory], {
    WEB_BASE_PATH: BASE_PATH_PLACEHOLDER,
  });
  assertNoStandIns(outputDirectory);
  // Relocation shifts columns, which invalidates the source maps.
  for (const file of globSync('**/*.map', { cwd: outputDirectory })) rmSync(path.join(outputDirectory, file));
  relocateBundles(outputDirectory);
  writePages(outputDirectory);
  writeManifest(outputDirectory);
  await writeServiceWorker(outputDirectory);
}

const { values } = parseArgs({ options: { 'output-directory': { type: 'string', default: 'dist' } } });
void buildWebApp(values['output-directory']);
