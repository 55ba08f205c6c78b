import { createLoopFixture } from '../../../dev/simulation/loopFixture';
import { DAM_SCENE } from '../../content/scenes/dam';
import { ContextLostError } from './runtime';

test('a quality change disposes the engine, and compiles the next across frames with rising progress', () => {
  const { controller, clock, gpu, loop } = createLoopFixture({ gpu: { compileCost: 20 } });
  loop.loadGrid(32);
  expect(gpu.calls).not.toContain('dispose');
  loop.loadGrid(48);
  expect(gpu.calls.at(-1)).toBe('dispose');
  const progress = [];
  for (; controller.readouts.getState().status === 'compiling'; clock.runRefresh()) {
    progress.push(controller.readouts.getState().compileProgress);
  }
  expect(progress).toEqual([0, 0.2, 0.4, 0.6, 0.8, 1]);
  expect(controller.readouts.getState()).toMatchObject({ status: 'running', gridSize: 48 });
});

test('a suspended loop makes no GL call, and the suspended time is not simulated', () => {
  const { controller, clock, gpu, loop } = createLoopFixture();
  controller.setPlaying(true);
  clock.advanceTime(1000);
  loop.setSuspended(true);
  gpu.calls.length = 0;
  controller.setPlaying(false);
  controller.setPlaying(true);
  clock.advanceTime(5000);
  expect(gpu.calls).toEqual([]);
  loop.setSuspended(false);
  clock.advanceTime(1000);
  expect(gpu.simulations[0].issuedStepCount).toBe(120);
});

test('a missing sentinel stops the loop and publishes nothing', () => {
  const { controller, clock, gpu, events } = createLoopFixture();
  const readouts = controller.readouts.getState();
  gpu.isLost = true;
  gpu.calls.length = 0;
  controller.setPlaying(true);
  clock.advanceTime(500);
  controller.setSpeed(0.5);
  clock.advanceTime(500);
  expect(events).toEqual([expect.any(ContextLostError)]);
  expect(gpu.calls).toEqual(['read']);
  expect(controller.readouts.getState()).toBe(readouts);
});

test('a non-finite field restarts the scene with one message, and is never published', () => {
  const { controller, clock, gpu, events } = createLoopFixture();
  const published = [];
  controller.setPlaying(true);
  clock.advanceTime(1000);
  controller.subscribeToMeasurements(([measurements]) => published.push(measurements));
  gpu.simulations[0].overrides = { isFinite: false };
  clock.advanceTime(500);
  expect(events).toEqual(['nonFinite']);
  expect(published[0].time).toBe(0);
  expect(published.every(({ isFinite }) => isFinite)).toBe(true);
  expect(published.at(-1).time).toBeGreaterThan(0.3);
});

describe('the device measurement', () => {
  test.each([
    { stepCost: 0.12, emptyStepCost: 0.06, gridSizes: [32, 64] },
    { stepCost: 0.36, emptyStepCost: 0.6, gridSizes: [32, 64] },
    { stepCost: 0.36, emptyStepCost: 0.06, gridSizes: [32, 48] },
    { stepCost: 1.2, emptyStepCost: 0.6, gridSizes: [32] },
  ])(
    'builds $gridSizes when a step takes $stepCost ms, and $emptyStepCost ms without water',
    ({ gridSizes, ...costs }) => {
      const { gpu, events, loop } = createLoopFixture({ grid: DAM_SCENE, gpu: costs });
      expect(events).toEqual([gridSizes.at(-1)]);
      loop.loadGrid(gridSizes.at(-1));
      expect(gpu.gridSizes).toEqual(gridSizes);
    },
  );

  test('ends after five steps on a slow device', () => {
    const { gpu, events } = createLoopFixture({ grid: DAM_SCENE, gpu: { stepCost: 10 } });
    expect([events, gpu.gridSizes]).toEqual([[32], [32]]);
    expect(gpu.calls.filter((call) => call === 'step')).toHaveLength(5);
  });
});
