import assert from 'node:assert/strict';
import { globSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Expo fixes the base path when it bundles. Exporting with this value marks every string that depends on it. */
export const BASE_PATH_PLACEHOLDER = '/__BASE_PATH__';

const PLACEHOLDER_LITERAL = new RegExp(`(?<!\\\\)"${BASE_PATH_PLACEHOLDER}([^"]*)"`, 'g');
/** Excludes the app config, which the bundle embeds as escaped JSON. */
const UNRESOLVED_PLACEHOLDER = new RegExp(`(?<!\\\\")${BASE_PATH_PLACEHOLDER}`);
/** A page defines the base path in loadApp.js. A worker derives it from its own URL. */
const WORKER_PRELUDE = `self.BASE_PATH??=location.pathname.split("/_expo/")[0];`;

/** Makes the bundles read the base path at run time, so that one export works in any directory of any host. */
export function relocateBundles(outputDirectory: string): void {
  // Many hosts omit directories named node_modules from an upload.
  renameSync(path.join(outputDirectory, 'assets/node_modules'), path.join(outputDirectory, 'assets/packages'));
  for (const file of globSync('_expo/**/*.js', { cwd: outputDirectory })) {
    const filePath = path.join(outputDirectory, file);
    const source = readFileSync(filePath, 'utf8')
      .replace(/^\/\/# sourceMappingURL=.*/m, '')
      .replaceAll('/assets/node_modules/', '/assets/packages/')
      .replace(PLACEHOLDER_LITERAL, '(self.BASE_PATH+"$1")');
    assert(!UNRESOLVED_PLACEHOLDER.test(source), `${file} uses ${BASE_PATH_PLACEHOLDER} outside a string literal`);
    writeFileSync(filePath, WORKER_PRELUDE + source);
  }
}
