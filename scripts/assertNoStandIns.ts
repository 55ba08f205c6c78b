import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

const TOOLING_PATH = /^\/(dev|harness|e2e|scripts)\/|\.test\.tsx?$/;

type SourceMap = { readonly sources: string[] } | { readonly sections: readonly { readonly map: SourceMap }[] };

function listSources(sourceMap: SourceMap): string[] {
  return 'sections' in sourceMap ? sourceMap.sections.flatMap(({ map }) => listSources(map)) : sourceMap.sources;
}

/** Checks the list of modules in each source map of an export. */
export function assertNoStandIns(exportDirectory: string): void {
  const modulePaths = globSync('**/*.{js,hbc}.map', { cwd: exportDirectory }).flatMap((file) =>
    listSources(JSON.parse(readFileSync(path.join(exportDirectory, file), 'utf8')) as SourceMap),
  );
  assert(modulePaths.includes('/index.ts'), `no source map in ${exportDirectory} lists the entry point /index.ts`);
  assert.deepEqual(
    modulePaths.filter((modulePath) => TOOLING_PATH.test(modulePath)),
    [],
  );
}
