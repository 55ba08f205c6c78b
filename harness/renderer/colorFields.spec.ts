import { expect } from '@playwright/test';
import { SCENES } from '../../src/content/scenes';
import { DEFAULT_CAMERA } from '../../src/model/camera';
import { test } from './fixtures';
import { readValues } from './legendReader';

test('pressure colors match the legend at every depth, and follow its range', async ({ startRun }) => {
  const run = await startRun({ scene: SCENES.still });
  const heights = [0.08, 0.2, 0.33, 0.45, 0.56];
  for (const max of [6000, 10_000]) {
    const values = await readValues(
      run,
      { field: 'pressure', min: 0, max },
      heights.map((y) => [0.45, y, 1]),
    );
    heights.forEach((y, index) => expect(Math.abs(values[index] - 9810 * (0.6 - y))).toBeLessThan(0.03 * max));
  }
});

test('the stream, the wake and the pressure on the sphere show through the water around them', async ({ startRun }) => {
  const run = await startRun({ scene: SCENES.sphere, parameters: { viscosity: 1.25e-3 } });
  await run.evaluate((run) => run.advanceTo(1.2, 0.25));
  const [{ center, radius }] = SCENES.sphere.solids;
  const offsetPosition = (x, y) => [center[0] + x * radius, center[1] + y * radius, center[2]];
  const speeds = await readValues(run, { field: 'speed', min: 0, max: 0.8 }, [[0.65, 0, 0.75], offsetPosition(1.6, 0)]);
  expect(Math.abs(speeds[0] - SCENES.sphere.walls.xMin.speed)).toBeLessThan(0.04);
  expect(speeds[1]).toBeLessThan(0.25);
  const colorField = { field: 'dynamicPressure', min: -150, max: 150 };
  const [front, top] = await readValues(run, colorField, [offsetPosition(-1.3, 0), offsetPosition(0, 1.2)]);
  expect(front).toBeGreaterThan(40);
  expect(top).toBeLessThan(-20);
});

test('the core of a vortex shows from the side with its closed-form vorticity', async ({ startRun }) => {
  const run = await startRun({ scene: { ...SCENES.still, initialVelocity: { type: 'taylorGreen', speed: 0.5 } } });
  for (const yaw of [0, 0.8, 2.5]) {
    const [core] = await readValues(run, { field: 'vorticity', min: 0, max: 4 }, [[0.5, 0.35, 0.5]], {
      ...DEFAULT_CAMERA,
      yaw,
    });
    expect(Math.abs(core / Math.PI - 1)).toBeLessThan(0.15);
  }
});
