import { expect } from '@playwright/test';
import { SCENES } from '../../src/content/scenes';
import { TRACER_COUNT, TRAIL_INTERVAL, TRAIL_POINT_COUNT } from '../../src/engine/renderer/overlays/tracers';
import { test } from './fixtures';

const display = { tracers: true };
const STREAM_SPEED = SCENES.sphere.walls.xMin.speed;
const TUNNEL = { ...SCENES.sphere, solids: [] };
const PERIODIC_TUNNEL = {
  ...TUNNEL,
  walls: { ...TUNNEL.walls, xMin: { type: 'periodic' }, xMax: { type: 'periodic' } },
};

async function readHeads(run, time, frameTime = 0.05) {
  await run.evaluate((run, times) => run.advanceTo(...times), [time, frameTime]);
  return run.evaluate((run) => pageModule.readTrails(run).map(([head]) => head));
}

/** Each of `binCount` equal bins over [0, 1] must hold its share, within four standard deviations. */
function expectUniform(values, binCount) {
  const counts = Array(binCount).fill(0);
  for (const value of values) counts[Math.min(binCount - 1, Math.floor(binCount * value))]++;
  const mean = values.length / binCount;
  for (const count of counts)
    expect(Math.abs(count - mean), `counts ${counts.join()}`).toBeLessThan(4 * Math.sqrt(mean));
}

test('a paused stream shows trails that extend upstream', async ({ startRun }) => {
  const run = await startRun({ scene: TUNNEL, display });
  const trails = (await run.evaluate((run) => pageModule.readTrails(run))).filter(([[x]]) => x > 0.3);
  expect(trails.length).toBeGreaterThan(0.6 * TRACER_COUNT);
  const expectedLength = STREAM_SPEED * TRAIL_INTERVAL * (TRAIL_POINT_COUNT - 2);
  const errors = trails.map((trail) => Math.abs(trail[0][0] - trail.at(-1)[0] - expectedLength));
  expect(Math.max(...errors)).toBeLessThan(0.005);
});

for (const frameTime of [1 / 60, 0.2]) {
  test(`tracers advance in simulated time, at ${frameTime.toFixed(3)} s per frame`, async ({ startRun }) => {
    const run = await startRun({ scene: TUNNEL, display });
    const initialHeads = await readHeads(run, 0);
    expect(await readHeads(run, 0)).toEqual(initialHeads);
    const heads = await readHeads(run, 0.19, frameTime);
    const displacements = heads.map(([x], index) => x - initialHeads[index][0]).sort((a, b) => a - b);
    expect(displacements[TRACER_COUNT / 2]).toBeCloseTo(STREAM_SPEED * 0.2, 2);
  });
}

for (const [name, scene] of Object.entries({ 'an outflow': TUNNEL, 'periodic walls': PERIODIC_TUNNEL })) {
  test(`tracers stay evenly spread through ${name}`, async ({ startRun }) => {
    const heads = await readHeads(await startRun({ scene, display }), 1.49, 0.25);
    for (const axis of [0, 1, 2])
      expectUniform(
        heads.map((head) => head[axis]),
        8,
      );
  });
}

test('a vortex does not empty its core of tracers', async ({ startRun }) => {
  const heads = await readHeads(await startRun({ scene: SCENES.stir, display }), 1.5, 0.1);
  const areaShares = heads.map(([x, , z]) => ((x - 0.5) ** 2 + (z - 0.5) ** 2) / 0.4 ** 2);
  expectUniform(
    areaShares.filter((share, index) => share < 1 && heads[index][1] < 0.25),
    4,
  );
});

test('tracers stay in the water of a dam break, and outside its solids', async ({ startRun }) => {
  const solids = [{ shape: 'sphere', center: [0.65, 0.1, 0.5], radius: 0.15 }];
  const run = await startRun({ scene: { ...SCENES.dam, solids }, display });
  const heads = await readHeads(run, 0.5);
  const media = await run.evaluate((run, heads) => pageModule.readMedia(run, heads), heads.slice(0, 200));
  // The drawn surface lies up to a quarter of a cell outside the one that probes use.
  expect(media.filter((medium) => medium === 'liquid').length).toBeGreaterThan(0.95 * media.length);
  expect(Math.min(...heads.map(([x, y, z]) => Math.hypot(x - 0.65, y - 0.1, z - 0.5)))).toBeGreaterThan(0.15 - 1 / 32);
});
