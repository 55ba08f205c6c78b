import { expect } from '@playwright/test';
import { SCENES } from '../../src/content/scenes';
import { DEFAULT_CAMERA } from '../../src/model/camera';
import { projectOntoSlice } from '../../src/model/slice';
import { test } from './fixtures';
import { readValues } from './legendReader';

/** Each looks at its plane with no edge of the tank in between. */
const CAMERAS = {
  x: { yaw: -1.5, pitch: 0.1, zoom: 1 },
  y: { yaw: 0.1, pitch: 1.5, zoom: 1 },
  z: { yaw: 0.1, pitch: 0.1, zoom: 1 },
};
const VORTEX_SCENE = { ...SCENES.still, initialVelocity: { type: 'taylorGreen', speed: 0.5 } };

const setSlice = (run, slice) => run.evaluate((run, slice) => (run.display = { ...run.display, slice }), slice);

function readProbes(run, positions) {
  return run.evaluate((run, positions) => {
    run.simulation.setProbes(positions);
    run.simulation.requestMeasurements('full');
    return run.finishFrame().probes;
  }, positions);
}

test('a slice on any axis shows what a probe reads, within 1.5% of the legend', async ({ startRun }) => {
  const run = await startRun({ scene: VORTEX_SCENE });
  await run.evaluate((run) => run.advanceTo(0.05));
  for (const slice of [
    { axis: 'x', position: 0.37 },
    { axis: 'y', position: 0.24 },
    { axis: 'z', position: 0.82 },
  ]) {
    await setSlice(run, slice);
    const positions = [
      [0.13, 0.15, 0.26],
      [0.52, 0.33, 0.58],
      [0.77, 0.47, 0.88],
    ].map((position) => projectOntoSlice(position, slice));
    const readings = await readProbes(run, positions);
    for (const [field, span] of Object.entries({ speed: 0.5, pressure: 6000, dynamicPressure: 300 })) {
      for (const [index, position] of positions.entries()) {
        // The reading lies midway between two contour lines.
        const min = readings[index][field] - (0.15 + 0.3 * index) * span;
        const [value] = await readValues(run, { field, min, max: min + span }, [position], CAMERAS[slice.axis]);
        expect(Math.abs(value - readings[index][field]) / span, `${field} at ${position.join()}`).toBeLessThan(0.015);
      }
    }
  }
});

test('a slice shows the closed-form vorticity of a vortex, and the pressure on the floor', async ({ startRun }) => {
  const run = await startRun({ scene: VORTEX_SCENE, display: { slice: { axis: 'y', position: 0.3 } } });
  const [core] = await readValues(run, { field: 'vorticity', min: 0, max: 4.2 }, [[0.5, 0.3, 0.5]], CAMERAS.y);
  expect(Math.abs(core / Math.PI - 1)).toBeLessThan(0.015);

  const stillRun = await startRun({ scene: SCENES.still, display: { slice: { axis: 'y', position: 0 } } });
  const [floor] = await readValues(stillRun, { field: 'pressure', min: 5500, max: 6000 }, [[0.4, 0, 0.6]], CAMERAS.y);
  expect(Math.abs(floor - 9810 * 0.6)).toBeLessThan(10);
});

test('a pick lands on the slice where it holds liquid', async ({ startRun }) => {
  const solids = [{ shape: 'sphere', center: [0.5, 0.3, 0.5], radius: 0.2 }];
  const run = await startRun({ scene: { ...SCENES.still, solids } });
  const pickPosition = async (position, origin, direction = [0, 0, -1]) => {
    await setSlice(run, { axis: 'z', position });
    return run.evaluate((run, ray) => pageModule.pickPosition(run, ray), { origin, direction });
  };
  for (const position of [0, 0.13, 1]) {
    expect(await pickPosition(position, [0.5, 0.25, 3])).toEqual([0.5, 0.25, position]);
  }
  expect(await pickPosition(0.2, [0.1, 1.7, 2.2], [0, -0.6, -0.8])).toEqual([
    expect.closeTo(0.1, 5),
    expect.closeTo(0.2, 5),
    0.2,
  ]);
  expect(await pickPosition(0.5, [0.5, 0.3, 3]), 'in the solid').toBeNull();
  expect(await pickPosition(0.9, [0.1, 2.2, 2.9], [0, -0.6, -0.8]), 'in the air').toBeNull();
  expect(await pickPosition(0.9, [3, 0.3, 0.9], [-1, 0, 0]), 'along the plane').toBeNull();
});

test('tracers stay on the slice, also in a flow through it, and move with it', async ({ startRun }) => {
  const run = await startRun({ scene: VORTEX_SCENE, display: { tracers: true } });
  for (const position of [0.2, 0.8]) {
    await setSlice(run, { axis: 'z', position });
    const trails = await run.evaluate((run) => {
      run.advanceTo(run.simulation.clock.time + 0.1);
      return pageModule.readTrails(run);
    });
    expect(new Set(trails.flat().map(([, , z]) => z))).toEqual(new Set([position]));
    const meanLength = trails.reduce((sum, trail) => sum + (trail[0][0] - trail.at(-1)[0]) / trails.length, 0);
    // The mean of u = 0.5 · sin πx · cos πz over x, for a third of a second.
    expect(meanLength / (Math.cos(Math.PI * position) / Math.PI / 3)).toBeCloseTo(1, 0.5);
  }
});

test('a closed slice draws no pass, and an unchanged one is not sampled again', async ({ startRun }) => {
  const run = await startRun({ scene: SCENES.still });
  const listSlicePasses = async () => {
    const names = await run.evaluate((run, camera) => pageModule.listFramePasses(run, camera), DEFAULT_CAMERA);
    return names.filter((name) => name.includes('Slice'));
  };
  await setSlice(run, { axis: 'x', position: 0.5 });
  expect(await listSlicePasses()).toEqual(['sampleSlice speed', 'drawSlice']);
  expect(await listSlicePasses()).toEqual(['drawSlice']);
  await setSlice(run, null);
  await run.evaluate(({ simulation }) => simulation.advanceStep());
  expect(await listSlicePasses()).toEqual([]);
});

test('a picture holds the pixels of the view', async ({ startRun }) => {
  const run = await startRun({
    scene: SCENES.dam,
    display: { slice: { axis: 'z', position: 0.3 }, pressureArrows: true },
  });
  const maxDifference = await run.evaluate((run, camera) => {
    const viewport = { x: 0, y: 0, width: 90, height: 70 };
    const expected = run.renderFrame(90, 70).getImageData(0, 0, 90, 70).data;
    run.device.endFrame();
    const { data } = run.view.readPicture({
      viewport,
      frame: viewport,
      pixelRatio: 1,
      renderScale: 1,
      camera,
      display: run.display,
    });
    return expected.reduce((max, byte, index) => Math.max(max, Math.abs(byte - data[index])), 0);
  }, DEFAULT_CAMERA);
  expect(maxDifference).toBeLessThanOrEqual(1);
});
