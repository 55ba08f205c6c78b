import { expect } from '@playwright/test';
import { SCENES } from '../../src/content/scenes';
import { ARROW_UNIT_LENGTH } from '../../src/engine/renderer/rendererTypes';
import { DEFAULT_CAMERA } from '../../src/model/camera';
import { test } from './fixtures';

const CLOSE_CAMERA = { yaw: 0.2, pitch: 0, zoom: 3 };

const listPasses = (run, camera = DEFAULT_CAMERA) =>
  run.evaluate((run, camera) => pageModule.listFramePasses(run, camera), camera);

/** Whether an arrow covers the points at the given heights above the tank's centre. Water has little red. */
async function findArrowCoverage(run, heights) {
  const positions = heights.map((height) => [0.5, 0.5 + height, 0.5]);
  const colors = await run.evaluate((run, args) => pageModule.readColors(run, ...args), [CLOSE_CAMERA, positions]);
  return colors.map(([red]) => red > 190);
}

test('in still water pressure arrows point up and gravity arrows down, at the stated scale', async ({ startRun }) => {
  for (const [display, sign] of [
    [{ pressureArrows: true }, 1],
    [{ termField: 'gravity' }, -1],
  ]) {
    const run = await startRun({ scene: SCENES.still, parameters: { gravity: [0, -3.71, 0] }, display });
    const tipHeight = (sign * ARROW_UNIT_LENGTH * 3.71) / 5;
    const heights = [-0.3, 0.2, 0.8, 1.15].map((share) => share * tipHeight);
    expect(await findArrowCoverage(run, heights)).toEqual([false, true, true, false]);
    expect(await run.evaluate(({ view }) => view.getArrowScales())).toEqual({ velocity: null, acceleration: 5 });
  }
});

test('arrow scales follow a parameter change while paused, and do not magnify noise', async ({ startRun }) => {
  const run = await startRun({ scene: SCENES.still, display: { velocityArrows: true, termField: 'gravity' } });
  await run.evaluate((run) => run.advanceTo(0.1));
  for (const [gravityY, acceleration] of [
    [-9.81, 10],
    [-15, 10],
    [-1.62, 2],
    [0, 0.05],
  ]) {
    await run.evaluate(({ simulation }, gravity) => simulation.setParameters({ gravity }), [0, gravityY, 0]);
    await listPasses(run);
    expect(await run.evaluate(({ view }) => view.getArrowScales())).toEqual({ velocity: 0.02, acceleration });
  }
});

test('textures are rebuilt after a step or a reset, and solids after a camera move', async ({ startRun }) => {
  const display = { tracers: true, pressureArrows: true, colorField: { field: 'speed', min: 0, max: 1 } };
  const run = await startRun({ scene: SCENES.sphere, display });
  const drawingPasses = ['drawColoredWater', 'drawGround', 'upscaleImage', 'drawTankEdges', 'drawTrails', 'drawArrows'];
  await listPasses(run, CLOSE_CAMERA);
  expect(await listPasses(run)).toEqual(['drawSolids', ...drawingPasses]);
  expect(await listPasses(run)).toEqual(drawingPasses);
  await run.evaluate(({ simulation }) => simulation.advanceStep());
  expect(await listPasses(run)).toEqual(expect.arrayContaining(['advanceTracers', 'sampleTermArrows']));
  await run.evaluate(({ simulation }, scene) => simulation.reset(scene, simulation.parameters), SCENES.dam);
  expect(await listPasses(run)).toContain('blurSurfaceVertically');
});

test('a reset leaves no foam, spray or tracer of the previous run', async ({ startRun }) => {
  const stir = { from: [0.3, 0.5, 0.5], to: [0.6, 0.5, 0.5], velocity: [3, 0, 0] };
  const run = await startRun({ scene: SCENES.still, display: { tracers: true, stir } });
  const [initial, stirred, restarted] = await run.evaluate((run) => {
    const encodeFrame = () => run.renderFrame(96, 96).canvas.toDataURL();
    const frames = [encodeFrame()];
    run.advanceTo(0.15);
    frames.push(encodeFrame());
    run.simulation.reset(run.simulation.definition, run.simulation.parameters);
    return [...frames, encodeFrame()];
  });
  expect(stirred).not.toBe(initial);
  expect(restarted).toBe(initial);
});

test('two views side by side look as each does alone, and every pixel is opaque', async ({ startRun }) => {
  const display = { tracers: true, pressureArrows: true };
  const runs = [await startRun({ scene: SCENES.sphere, display }), await startRun({ scene: SCENES.dam, display })];
  const results = await runs[0].evaluate((first, runs) => {
    const separateImages = runs.map((run) => run.renderFrame(96, 96).getImageData(0, 0, 96, 96).data);
    first.beginFrame(192, 96);
    runs.forEach((run, index) => run.drawView(96, 96, { viewport: { x: 96 * index, y: 0, width: 96, height: 96 } }));
    const context = first.captureFrame();
    return separateImages.map((expected, index) => {
      const bytes = [...context.getImageData(96 * index, 0, 96, 96).data];
      const maxError = Math.max(...bytes.map((byte, offset) => Math.abs(byte - expected[offset])));
      return { maxError, minAlpha: Math.min(...bytes.filter((_, offset) => offset % 4 === 3)) };
    });
  }, runs);
  for (const { maxError, minAlpha } of results) {
    // The ground's dither depends on the pixel coordinate.
    expect(maxError).toBeLessThanOrEqual(2);
    expect(minAlpha).toBe(255);
  }
});

test('a flooded tank shows its liquid collapse once pressure is off', async ({ startRun }) => {
  const run = await startRun({ scene: { liquid: SCENES.sphere.liquid } });
  const readBlue = () =>
    run.evaluate((run, camera) => pageModule.readColors(run, camera, [[0.5, 0.92, 1]])[0][2], {
      ...CLOSE_CAMERA,
      zoom: 1,
    });
  expect(await readBlue()).toBeGreaterThan(100);
  await run.evaluate((run) => {
    run.simulation.setParameters({ pressureOn: false });
    run.advanceTo(0.25);
  });
  expect(await readBlue()).toBeLessThan(70);
});
