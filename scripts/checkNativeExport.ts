import assert from 'node:assert/strict';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { assertNoStandIns } from './assertNoStandIns';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fluid-lab-native-'));
try {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory]);
  for (const platform of PLATFORMS) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const [bundleFile] = globSync('*.hbc', { cwd: bundleDirectory });
    assert(bundleFile, `the ${platform} export contains no .hbc file`);
    const bytecode = readFileSync(path.join(bundleDirectory, bundleFile));
    assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    assertNoStandIns(bundleDirectory);
    console.log(`${platform}: ${(bytecode.length / 1e6).toFixed(1)} MB of Hermes bytecode, no stand-ins`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
