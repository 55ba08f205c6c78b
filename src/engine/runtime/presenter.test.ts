import { createLoopFixture, STILL_RUN } from '../../../dev/simulation/loopFixture';
import { MAX_RENDER_SCALE } from '../renderer/rendererTypes';

test('a paused view is redrawn once at full quality, and then the loop is idle', () => {
  const { controller, clock, gpu } = createLoopFixture({ gpu: { renderCost: 100 } });
  controller.setPlaying(true);
  clock.advanceTime(1000);
  gpu.draws.length = 0;
  controller.setPlaying(false);
  clock.advanceTime(2000);
  expect(gpu.draws.map(({ renderScale }) => renderScale)).toEqual([MAX_RENDER_SCALE]);
  expect(clock.hasFrameRequest).toBe(false);
});

test('settings that change nothing make no GL call', () => {
  const { controller, clock, gpu } = createLoopFixture();
  const { camera, frames, viewSize, display } = controller.controls.getState();
  gpu.calls.length = 0;
  controller.setCamera({ ...camera });
  controller.setTankRotation(0);
  controller.setFrames([{ ...frames[0] }]);
  controller.setViewSize({ ...viewSize });
  controller.setDisplay({ ...display });
  controller.setParameters({ gravity: [...STILL_RUN.parameters.gravity] });
  controller.setTool('stir');
  clock.advanceTime(1000);
  expect(gpu.calls).toEqual([]);
});

test('orbiting a paused view draws drafts, and one full frame when it ends', () => {
  const { controller, clock, gpu } = createLoopFixture({ gpu: { renderCost: 200 } });
  gpu.draws.length = 0;
  for (let index = 0; index < 5; index++) {
    controller.pointer.handleOrbit(5, 0);
    clock.runRefresh();
  }
  clock.advanceTime(2000);
  expect(gpu.draws.map(({ renderScale }) => renderScale)).toEqual([0.5, 0.5, 0.5, 0.5, 0.5, MAX_RENDER_SCALE]);
});

test('a probe placed while paused reads in the next frame, which presents nothing', () => {
  const { controller, clock, gpu } = createLoopFixture();
  gpu.calls.length = 0;
  controller.addProbe([0.5, 0.3, 0.5]);
  clock.runRefresh();
  const { probes, measurements } = controller.readouts.getState();
  expect([probes.length, measurements[0].probes.length, measurements[0].stepCount]).toEqual([1, 1, 0]);
  expect(gpu.calls).toEqual(['read']);
});

test('two runs are clipped to their frames and share one color range', () => {
  const { controller, clock, gpu } = createLoopFixture({ experiment: { runs: [STILL_RUN, STILL_RUN] } });
  gpu.simulations[1].overrides = { maxSpeed: 2.7 };
  controller.setDisplay({ colorField: 'speed' });
  controller.setFrames([10, 210].map((x) => ({ x, y: 50, width: 180, height: 200 })));
  controller.advanceStep();
  clock.runRefresh();
  expect(gpu.draws.slice(-2)).toMatchObject(
    [20, 420].map((x) => ({
      viewport: { x, y: 700, width: 360, height: 400 },
      frame: { x: 0, y: 0, width: 180, height: 200 },
      display: { colorField: { field: 'speed', min: 0, max: 3 } },
    })),
  );
});

test('a fixed color range replaces the measured one until it is removed', () => {
  const { controller, clock, gpu } = createLoopFixture();
  controller.setDisplay({ colorField: 'speed', colorRange: { min: 0, max: 7 } });
  clock.runRefresh();
  expect(gpu.draws.at(-1).display.colorField.max).toBe(7);
  controller.setDisplay({ colorRange: null });
  clock.runRefresh();
  expect(controller.readouts.getState().legend.max).toBeLessThan(1);
});

test('a run that finished while hidden is drawn when it is shown, without a restart', () => {
  const { controller, clock, gpu } = createLoopFixture({ experiment: { stopTime: 1, isHidden: true } });
  controller.setPlaying(true);
  clock.advanceTime(1000);
  controller.setHidden(false);
  clock.runRefresh();
  expect([gpu.draws.length, controller.readouts.getState().isFinished]).toEqual([1, true]);
});

test('a picture pauses, and is read in a frame of its own that presents nothing', async () => {
  const { controller, clock, gpu } = createLoopFixture();
  controller.setPlaying(true);
  clock.advanceTime(100);
  const picture = controller.capturePicture({ x: 0, y: 100, width: 400, height: 300 });
  gpu.calls.length = 0;
  clock.runRefresh();
  expect([gpu.calls, controller.controls.getState().isPlaying]).toEqual([['read'], false]);
  expect(await picture).toMatchObject({ width: 800, height: 600 });

  const largePicture = controller.capturePicture({ x: 0, y: 0, width: 3000, height: 150 });
  clock.runRefresh();
  expect(await largePicture).toMatchObject({ width: 2048, height: 102 });
});

test('a picture is refused when the engine is replaced first', async () => {
  const { controller, loop } = createLoopFixture();
  const picture = controller.capturePicture({ x: 0, y: 0, width: 400, height: 300 });
  loop.loadGrid(48);
  await expect(picture).rejects.toThrow('received compiling');
  expect(controller.controls.getState().pictureRequest).toBeNull();
});

test('a resized view is drawn a second time, also at full quality', () => {
  const { controller, clock, gpu } = createLoopFixture();
  controller.setPlaying(true);
  clock.advanceTime(20_000);
  controller.setPlaying(false);
  gpu.draws.length = 0;
  controller.setViewSize({ width: 400, height: 300, pixelRatio: 2 });
  clock.advanceTime(1000);
  expect(gpu.draws.map(({ renderScale }) => renderScale)).toEqual([2, 2]);
});
