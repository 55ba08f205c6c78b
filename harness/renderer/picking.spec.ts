import { expect } from '@playwright/test';
import { SCENES } from '../../src/content/scenes';
import { computeViewRay, createProjection } from '../../src/model/projection';
import { createRange } from '../../src/model/series';
import { computeLength, subtractVectors } from '../../src/model/vector';
import { test } from './fixtures';

const pickPosition = (run, origin, direction) =>
  run.evaluate((run, ray) => pageModule.pickPosition(run, ray), { origin, direction });

function expectPosition(position, expected) {
  expect(computeLength(subtractVectors(position, expected))).toBeLessThan(0.01);
}

test('a pick returns the midpoint of the path through the water, or no position', async ({ startRun }) => {
  const run = await startRun({ scene: SCENES.still });
  expectPosition(await pickPosition(run, [0.2, 3, 0.7], [0, -1, 0]), [0.2, 0.3, 0.7]);
  expectPosition(await pickPosition(run, [-0.8, 1.5, 0.5], [0.8, -0.6, 0]), [0.7, 0.375, 0.5]);
  expect(await pickPosition(run, [0.5, 0.7, 3], [0, 0, -1])).toBeNull();
  expect(await pickPosition(run, [1.5, 0.3, 3], [0, 0, -1])).toBeNull();
  expect(await run.evaluate(({ view }) => view.collectPick())).toBeNull();
});

test('a pick stops at a solid', async ({ startRun }) => {
  const solids = [{ shape: 'sphere', center: [0.5, 0.3, 0.5], radius: 0.2 }];
  const run = await startRun({ scene: { ...SCENES.still, solids } });
  expectPosition(await pickPosition(run, [0.5, 0.3, 3], [0, 0, -1]), [0.5, 0.3, 0.85]);
});

test('a pick passes through the near side of an enclosing solid', async ({ startRun }) => {
  const solids = [{ shape: 'cylinder', axis: 'y', center: [0.5, 0, 0.4], radius: 0.3, inverted: true }];
  const run = await startRun({ scene: { ...SCENES.still, solids } });
  expectPosition(await pickPosition(run, [0.5, 0.3, 3], [0, 0, -1]), [0.5, 0.3, 0.4]);
  expect(await pickPosition(run, [0.1, 0.3, 3], [0, 0, -1])).toBeNull();
});

test('a pick takes the nearer of two bodies of water, never the air between them', async ({ startRun }) => {
  const liquid = [0, 0.75].map((x) => ({ shape: 'box', min: [x, 0, 0], max: [x + 0.25, 0.5, 1] }));
  const run = await startRun({ scene: { liquid } });
  expectPosition(await pickPosition(run, [3, 0.3, 0.5], [-1, 0, 0]), [0.875, 0.3, 0.5]);
  expectPosition(await pickPosition(run, [-3, 0.3, 0.5], [1, 0, 0]), [0.125, 0.3, 0.5]);
});

test('in a splash, the solver measures liquid at every picked position', async ({ startRun }) => {
  const projection = createProjection({ yaw: 2.2, pitch: 0.6, zoom: 1 }, { x: 0, y: 0, width: 100, height: 100 });
  const coordinates = createRange(10, 90, 10);
  const rays = coordinates.flatMap((x) => coordinates.map((y) => computeViewRay(projection, { x, y })));
  const run = await startRun({ scene: SCENES.dam });
  const media = await run.evaluate((run, rays) => {
    run.advanceTo(0.4);
    return pageModule.readMedia(run, rays.map((ray) => pageModule.pickPosition(run, ray)).filter(Boolean));
  }, rays);
  expect(media.length).toBeGreaterThan(20);
  expect(new Set(media)).toEqual(new Set(['liquid']));
});
