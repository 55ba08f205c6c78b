import { createLoopFixture, STILL_RUN } from '../../../dev/simulation/loopFixture';

const MAX_VARYING_TIME_STEP = 0.011;
const getVaryingTimeStep = (stepIndex) => 0.007 + 0.004 * Math.sin(stepIndex / 20);
const getMeasurements = ({ controller }) => controller.readouts.getState().measurements;

function playFor(fixture, duration) {
  fixture.controller.setPlaying(true);
  fixture.clock.advanceTime(duration);
  fixture.controller.setPlaying(false);
}

test.each([30, 60, 75, 90, 120, 144].flatMap((rate) => [1, 0.5].map((speed) => [rate, speed])))(
  'a %d Hz display at speed %d advances real time × speed, within one dt',
  (refreshRate, speed) => {
    const fixture = createLoopFixture({ refreshRate, gpu: { getTimeStep: getVaryingTimeStep } });
    fixture.controller.setSpeed(speed);
    fixture.gpu.calls.length = 0;
    playFor(fixture, 4000);
    expect(Math.abs(getMeasurements(fixture)[0].time - 4 * speed)).toBeLessThan(MAX_VARYING_TIME_STEP);
    const frameCount = fixture.gpu.calls.filter((call) => call === 'read').length;
    expect(Math.abs(frameCount - 4 * Math.min(refreshRate, 60))).toBeLessThanOrEqual(2);
  },
);

test.each([3, 4, 5, 6, 7, 8, 9, 12])('30, 60 and 120 Hz displays agree %d/30 s into an impact', (frameCount) => {
  const getTimeStep = (stepIndex) => (stepIndex > 12 && stepIndex < 50 ? 0.0025 : 0.007);
  const stepCounts = [30, 60, 120].map((refreshRate) => {
    const fixture = createLoopFixture({ refreshRate, gpu: { getTimeStep } });
    fixture.clock.advanceTime(8 * frameCount);
    playFor(fixture, (1000 * frameCount) / 30);
    return getMeasurements(fixture)[0].stepCount;
  });
  expect(stepCounts).toEqual(stepCounts.map(() => stepCounts[0]));
});

test('a frame reads back once, then steps, draws and presents', () => {
  const { controller, clock, gpu } = createLoopFixture({ gpu: { getTimeStep: () => 1 / 120 } });
  controller.setPlaying(true);
  gpu.calls.length = 0;
  clock.runRefresh();
  expect(gpu.calls).toEqual(['read', 'step', 'step', 'draw', 'endFrame']);
});

test('full measurements run 10 times per second', () => {
  const { controller, clock, gpu } = createLoopFixture();
  const listener = jest.fn();
  controller.readouts.subscribe(listener);
  controller.setPlaying(true);
  clock.advanceTime(3000);
  expect(listener).toHaveBeenCalledTimes(30);
  expect(gpu.simulations[0].fullRequestCount).toBe(31);
});

test('pausing publishes the final step count at once, and each single step adds exactly 1', () => {
  const fixture = createLoopFixture({ refreshRate: 30, gpu: { getTimeStep: () => 0.001 } });
  playFor(fixture, 450);
  const { stepCount } = getMeasurements(fixture)[0];
  expect(stepCount).toBe(fixture.gpu.simulations[0].issuedStepCount);
  for (let index = 0; index < 3; index++) fixture.controller.advanceStep();
  fixture.clock.advanceTime(1000);
  expect(getMeasurements(fixture)[0].stepCount).toBe(stepCount + 3);
  expect(fixture.events).toEqual(['tick', 'tick', 'tick']);
});

test('two runs with different time steps stay on one clock', () => {
  const runs = [0.003, 0.01].map((viscosity) => ({ ...STILL_RUN, parameters: { ...STILL_RUN.parameters, viscosity } }));
  const gpu = { stepCost: 9, getTimeStep: (_, { viscosity }) => viscosity };
  const fixture = createLoopFixture({ experiment: { runs }, gpu });
  const differences = [];
  fixture.controller.subscribeToMeasurements(([first, second]) => differences.push(Math.abs(first.time - second.time)));
  playFor(fixture, 5000);
  expect(differences.length).toBeGreaterThan(20);
  expect(Math.max(...differences)).toBeLessThan(0.01);
});

test.each([
  ['real time', {}, 1],
  ['half speed at 120 Hz', { refreshRate: 120 }, 0.5],
  ['slow frames', { stepCost: 30 }, 1],
  ['a hidden run', { isHidden: true }, 1],
])('samples and the stop fall on the first step at or after their time: %s', (_, options, speed) => {
  const sampleTimes = [0, 0.25, 0.2501, 1];
  const { controller, clock } = createLoopFixture({
    refreshRate: options.refreshRate,
    experiment: { sampleTimes, stopTime: 1.5, isHidden: options.isHidden },
    gpu: { getTimeStep: getVaryingTimeStep, stepCost: options.stepCost ?? 0 },
  });
  const countSteps = (endTime) => {
    let stepCount = 0;
    for (let time = 0; time < endTime;) time += getVaryingTimeStep(stepCount++);
    return stepCount;
  };
  controller.setSpeed(speed);
  controller.setPlaying(true);
  clock.advanceTime(20_000);
  const { samples, measurements, isFinished } = controller.readouts.getState();
  expect(samples[0].map(({ stepCount }) => stepCount)).toEqual(sampleTimes.map(countSteps));
  expect(measurements[0].stepCount).toBe(countSteps(1.5));
  expect([isFinished, controller.controls.getState().isPlaying, clock.hasFrameRequest]).toEqual([true, false, false]);
});

test('a hidden experiment draws nothing and runs faster than real time', () => {
  const fixture = createLoopFixture({ experiment: { stopTime: 5, isHidden: true }, gpu: { stepCost: 1 } });
  playFor(fixture, 500);
  expect(fixture.controller.readouts.getState().isFinished).toBe(true);
  expect(fixture.gpu.calls).not.toContain('draw');
  expect(fixture.gpu.calls).not.toContain('endFrame');
});

test('a finished experiment replays, or continues after its stop time is lifted', () => {
  const fixture = createLoopFixture({ experiment: { stopTime: 0.99 } });
  playFor(fixture, 2000);
  playFor(fixture, 500);
  expect(getMeasurements(fixture)[0].time).toBeCloseTo(0.5, 1);
  playFor(fixture, 2000);
  fixture.controller.setStopTime(undefined);
  playFor(fixture, 500);
  expect(getMeasurements(fixture)[0].time).toBeCloseTo(1.5, 1);
});

test('a parameter change leaves the changes of scene events in effect, and survives a reset', () => {
  const { controller, clock, gpu } = createLoopFixture();
  const [simulation] = gpu.simulations;
  simulation.setParameters({ pressureOn: false });
  controller.setParameters({ viscosity: 0.01 });
  clock.runRefresh();
  expect(simulation.parameters).toMatchObject({ pressureOn: false, viscosity: 0.01 });
  controller.resetExperiment();
  clock.runRefresh();
  expect(simulation.parameters).toMatchObject({ pressureOn: true, viscosity: 0.01 });
  expect(gpu.simulations).toHaveLength(1);
});
