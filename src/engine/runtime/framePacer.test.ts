import { createLoopFixture } from '../../../dev/simulation/loopFixture';
import { MAX_RENDER_SCALE, MIN_RENDER_SCALE } from '../renderer/rendererTypes';

const TIME_STEP = 0.004;

function startPlaying(stepCost, renderCost, refreshRate = 60) {
  const fixture = createLoopFixture({ refreshRate, gpu: { stepCost, renderCost, getTimeStep: () => TIME_STEP } });
  fixture.controller.setPlaying(true);
  return fixture;
}

/** Means over 30 s, after 10 s of adaptation. */
function measureFrames({ clock, gpu }) {
  clock.advanceTime(10_000);
  gpu.calls.length = gpu.draws.length = 0;
  clock.advanceTime(30_000);
  const countCalls = (name) => gpu.calls.filter((call) => call === name).length;
  const scales = gpu.draws.map(({ renderScale }) => renderScale);
  return {
    frameTime: 30_000 / countCalls('read'),
    stepsPerFrame: countCalls('step') / countCalls('read'),
    realTimeFactor: (TIME_STEP * countCalls('step')) / 30,
    scaleChangeCount: scales.filter((scale, index) => index > 0 && scale !== scales[index - 1]).length,
    medianScale: scales.sort()[scales.length >> 1],
  };
}

test('a fast device runs in real time at the full render scale', () => {
  const fixture = startPlaying(0.5, 2);
  expect(measureFrames(fixture)).toMatchObject({ realTimeFactor: expect.closeTo(1), medianScale: MAX_RENDER_SCALE });
  expect(fixture.controller.readouts.getState().realTimeFactor).toBeNull();
  expect(fixture.events).toEqual([]);
});

test.each([
  [1, 10],
  [2, 30],
  [3, 20],
  [3.4, 8],
])('the render scale drops before simulated time slows: %d ms per step, %d ms per frame', (stepCost, renderCost) => {
  const { realTimeFactor, medianScale, scaleChangeCount } = measureFrames(startPlaying(stepCost, renderCost));
  expect(realTimeFactor).toBeGreaterThan(0.99);
  expect(medianScale).toBeLessThanOrEqual(1.4);
  expect(scaleChangeCount).toBeLessThan(10);
});

test('a 30 Hz display keeps one sample per layout point', () => {
  expect(measureFrames(startPlaying(0.1, 1, 30)).medianScale).toBe(1);
});

test.each([6, 12, 30])('frames stay below 50 ms when steps take %d ms, and the factor is reported', (stepCost) => {
  const fixture = startPlaying(stepCost, 20);
  const { frameTime, realTimeFactor, medianScale } = measureFrames(fixture);
  expect(frameTime).toBeLessThan(50);
  expect(medianScale).toBe(MIN_RENDER_SCALE);
  expect(realTimeFactor).toBeGreaterThan((0.75 * 1000 * TIME_STEP) / stepCost);
  expect(fixture.controller.readouts.getState().realTimeFactor / realTimeFactor).toBeCloseTo(1, 0.5);
});

test('the solver gets as much of a frame as a slow renderer takes', () => {
  const { stepsPerFrame } = measureFrames(startPlaying(10, 100 / MIN_RENDER_SCALE ** 2));
  expect(stepsPerFrame).toBeGreaterThan(9);
  expect(stepsPerFrame).toBeLessThan(12);
});

test.each([
  [6, 20],
  [15, 20],
  [80, 20],
  [10, 400],
])('half speed halves the steps of slow frames: %d ms per step, %d ms per frame', (stepCost, renderCost) => {
  const fullSpeed = measureFrames(startPlaying(stepCost, renderCost));
  expect(fullSpeed.realTimeFactor).toBeLessThan(0.7);
  for (let switchTime = 4000; switchTime < 5000; switchTime += 35) {
    const fixture = startPlaying(stepCost, renderCost);
    fixture.clock.advanceTime(switchTime);
    fixture.controller.setSpeed(0.5);
    const halfSpeed = measureFrames(fixture);
    expect(halfSpeed.stepsPerFrame / fullSpeed.stepsPerFrame).toBeCloseTo(0.5, 1);
    expect(halfSpeed.realTimeFactor / fullSpeed.realTimeFactor).toBeCloseTo(0.5, 1);
  }
});

test.each([
  ['frames above 50 ms', 0, 240],
  ['less than half the requested speed', 12, 4],
])('3 s of %s are reported', (_, stepCost, renderCost) => {
  const { clock, events } = startPlaying(stepCost, renderCost);
  clock.advanceTime(2800);
  expect(events).toEqual([]);
  clock.advanceTime(1200);
  expect(events).toContain('slowFrames');
});

test('one long stall is not reported, and does not lower the render scale', () => {
  const { clock, gpu, events } = startPlaying(0.1, 1);
  clock.advanceTime(3000);
  gpu.draws.length = 0;
  clock.skipTo(clock.getTime() + 8000);
  clock.advanceTime(3000);
  expect(events).toEqual([]);
  expect(gpu.draws.every(({ renderScale }) => renderScale === MAX_RENDER_SCALE)).toBe(true);
});
