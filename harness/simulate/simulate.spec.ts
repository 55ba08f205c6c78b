import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

function runSimulate(casePath) {
  return spawnSync(`npm run --silent simulate -- "${casePath}"`, { cwd: __dirname, encoding: 'utf8', shell: true });
}

test('prints one sample at the first step that ends at or after each time, with every probe', () => {
  const { status, stdout, stderr } = runSimulate('example.json');
  expect(status, stderr).toBe(0);

  const createExpectedSample = (stepCount, gravity) => ({
    stepCount,
    time: expect.closeTo(stepCount / 60, 5),
    volume: expect.closeTo(0.25, 4),
    maxSpeed: expect.closeTo(0, 4),
    kineticEnergy: expect.closeTo(0, 4),
    centerOfMass: [0.5, 0.125, 0.5].map((coordinate) => expect.closeTo(coordinate, 4)),
    probes: [0.2, 0.15, null, 0.1, 0.05].map(
      (depth) => depth && { pressure: expect.closeTo(1000 * gravity * depth, 0) },
    ),
  });
  expect(JSON.parse(stdout)).toMatchObject({
    samples: [createExpectedSample(3, 9.81), createExpectedSample(13, 1.62)],
  });
});

test('exits with status 1 and names the key and the value of bad input', () => {
  const casePath = test.info().outputPath('case.json');
  writeFileSync(casePath, JSON.stringify({ gridSize: 40, scene: 'dam', sampleTimes: [1] }));
  expect(runSimulate(casePath)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('gridSize must be 32, 48 or 64, received 40'),
  });
});
