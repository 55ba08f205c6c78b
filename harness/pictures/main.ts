import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { openModulePage } from '../browser/modulePage';
import { runCommand, runInBrowser } from '../browser/runCommand';
import { PICTURE_GROUPS } from './pictureList';
import type * as PicturePage from './picturePage';

/** Renders the pictures whose path contains the first argument, or all of them. */
runCommand(() =>
  runInBrowser(async (browser) => {
    const { callExport } = await openModulePage<typeof PicturePage>(browser, require.resolve('./picturePage'));
    for (const group of PICTURE_GROUPS) {
      const pictures = group.pictures.filter(({ path }) => path.includes(process.argv[2] ?? ''));
      if (pictures.length === 0) continue;
      for (const { path, base64 } of await callExport('renderPictures', { ...group, pictures })) {
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, base64, 'base64');
        console.log(`${path}: ${Buffer.byteLength(base64, 'base64')} bytes`);
      }
    }
  }),
);
