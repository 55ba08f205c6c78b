import * as fc from 'fast-check';
import { createLoopFixture } from '../../../../dev/simulation/loopFixture';
import { Recording } from './recording';

const getTimeStep = (stepIndex) => 0.007 + 0.004 * Math.sin(stepIndex / 20);

function createRecordedFixture() {
  const fixture = createLoopFixture({ experiment: { isRecorded: true }, gpu: { getTimeStep } });
  const { controller, clock, gpu } = fixture;
  const runUntilIdle = () => {
    while (clock.hasFrameRequest) clock.runRefresh();
  };
  return {
    ...fixture,
    simulation: gpu.simulations[0],
    runUntilIdle,
    getTime: () => controller.readouts.getState().measurements[0].time,
    getTimeline: controller.timeline.getState,
    seekTime: (time) => {
      controller.seekTime(time);
      runUntilIdle();
    },
    playFor: (duration) => {
      controller.setPlaying(true);
      clock.advanceTime(1000 * duration);
      controller.setPlaying(false);
    },
    dragWithTool: (tool) => {
      controller.setTool(tool);
      controller.setPlaying(true);
      controller.pointer.handlePress({ x: 150, y: 300 });
      for (let x = 160; x < 250; x += 10) {
        controller.pointer.handleDrag({ x, y: 300 });
        clock.runRefresh();
      }
      controller.pointer.handleRelease();
      controller.setPlaying(false);
    },
  };
}

test('the steps of a frame stir different segments, and share one recorded input', () => {
  const recordStep = jest.spyOn(Recording.prototype, 'recordStep');
  const { controller, dragWithTool, simulation } = createRecordedFixture();
  const sampleStir = jest.spyOn(controller.input, 'sampleStir');
  dragWithTool('stir');
  const [recording] = recordStep.mock.contexts;
  recordStep.mockRestore();
  const inputs = new Set(simulation.steps.map((_, stepCount) => recording.findInput(stepCount)));
  expect(sampleStir).toHaveBeenCalledTimes(inputs.size);
  expect(new Set(simulation.steps.map(({ stir }) => stir?.to[0])).size).toBeGreaterThan(1.5 * inputs.size);
});

test('at least the last 5 s stay recorded, in at most six snapshots', () => {
  const { playFor, seekTime, getTime, getTimeline, simulation } = createRecordedFixture();
  for (let round = 0; round < 40; round++) {
    playFor(0.33);
    const { startTime, endTime } = getTimeline();
    expect(endTime).toBe(getTime());
    expect(endTime - startTime).toBeGreaterThanOrEqual(Math.min(5, endTime));
    expect(simulation.snapshotCount).toBeLessThanOrEqual(6);
  }
  seekTime(0);
  expect(getTime()).toBe(getTimeline().startTime);
  seekTime(10.5);
  expect(Math.abs(getTime() - 10.5)).toBeLessThan(0.006);
  expect(getTimeline().isSeeking).toBe(false);
});

test('an experiment that is not recorded saves no snapshot, and a reset frees those of one that is', () => {
  const { controller, clock, gpu } = createLoopFixture();
  controller.setPlaying(true);
  clock.advanceTime(2000);
  expect(gpu.simulations[0].snapshotCount).toBe(0);

  const recorded = createRecordedFixture();
  recorded.playFor(3);
  recorded.controller.seekTime(1.9);
  recorded.clock.runRefresh();
  recorded.controller.resetExperiment();
  recorded.runUntilIdle();
  expect([recorded.simulation.snapshotCount, recorded.getTime()]).toEqual([1, 0]);
  expect(recorded.getTimeline()).toMatchObject({ startTime: 0, endTime: 0, isSeeking: false });
});

test('after any sequence of input and rewinds, playing on repeats every recorded step', async () => {
  const actions = {
    play: ({ playFor }, share) => playFor(1.5 * share),
    seek: ({ seekTime, getTimeline }, share) => seekTime(share * getTimeline().endTime),
    seekWithoutWaiting: ({ controller, getTimeline }, share) => controller.seekTime(share * getTimeline().endTime),
    step: ({ controller }) => controller.advanceStep(),
    stir: ({ dragWithTool }) => dragWithTool('stir'),
    pour: ({ dragWithTool }) => dragWithTool('pour'),
    viscosity: ({ controller }, share) => controller.setParameters({ viscosity: share / 100 }),
    tip: ({ controller }, share) => controller.setTankRotation(90 * share),
  };
  const share = fc.integer({ min: 0, max: 100 }).map((percentage) => percentage / 100);
  const sequence = fc.array(fc.tuple(fc.constantFrom(...Object.keys(actions)), share), { minLength: 8, maxLength: 20 });
  await fc.assert(
    fc.property(sequence, share, (entries, seekShare) => {
      const fixture = createRecordedFixture();
      for (const [name, value] of entries) actions[name](fixture, value);
      fixture.runUntilIdle();
      actions.seek(fixture, 1);
      const expectedSteps = [...fixture.simulation.steps];
      expect(fixture.getTime()).toBe(fixture.getTimeline().endTime);
      actions.seek(fixture, seekShare);
      fixture.playFor(fixture.getTimeline().endTime - fixture.getTime() + 0.1);
      expect(fixture.simulation.steps.slice(0, expectedSteps.length)).toEqual(expectedSteps);
      expect(fixture.simulation.steps.at(-1)).toMatchObject({ stir: null, pour: null });
    }),
    { seed: 6, numRuns: 25 },
  );
});

test('the controls follow the replayed settings, and a change replaces the future only when a step runs', () => {
  const { controller, playFor, seekTime, runUntilIdle, getTimeline, simulation } = createRecordedFixture();
  const getSettings = () => {
    const { experiment, camera } = controller.controls.getState();
    return [experiment.runs[0].parameters.viscosity, camera.roll];
  };
  playFor(1);
  controller.setParameters({ viscosity: 0.01 });
  controller.setTankRotation(180);
  playFor(1.5);
  const { endTime } = getTimeline();
  seekTime(0.5);
  expect(getSettings()).toEqual([1e-6, 0]);
  playFor(1);
  expect(getSettings()).toEqual([0.01, Math.PI]);

  controller.setParameters({ viscosity: 0.002 });
  runUntilIdle();
  expect([simulation.parameters.viscosity, getTimeline().endTime]).toEqual([0.002, endTime]);
  seekTime(0.5);
  controller.setParameters({ viscosity: 0.003 });
  playFor(0.2);
  expect(getTimeline().endTime).toBeCloseTo(0.7, 1);
  expect(simulation.snapshotCount).toBe(1);
  playFor(1);
  expect(simulation.parameters).toMatchObject({ viscosity: 0.003, gravity: [0, -9.81, 0] });
});

test('the settings of the last recorded step carry over into live steps', () => {
  const { controller, playFor, seekTime, runUntilIdle, simulation } = createRecordedFixture();
  playFor(0.7);
  controller.setParameters({ viscosity: 0.01 });
  controller.advanceStep();
  runUntilIdle();
  seekTime(0.5);
  playFor(0.5);
  expect(simulation.steps.at(-1).parameters.viscosity).toBe(0.01);
});

test('a seek undoes a change of the settings that no step has used', () => {
  const { controller, playFor, seekTime } = createRecordedFixture();
  playFor(1);
  seekTime(0.5);
  controller.setParameters({ viscosity: 0.01 });
  seekTime(0.6);
  expect(controller.controls.getState().experiment.runs[0].parameters.viscosity).toBe(1e-6);
});

test('a seek keeps the frame rules, and publishes and draws only its result', () => {
  const { controller, clock, gpu, playFor, runUntilIdle } = createRecordedFixture();
  playFor(3);
  runUntilIdle();
  const times = [];
  controller.subscribeToMeasurements(([{ time }]) => times.push(time));
  controller.seekTime(1.95);
  gpu.draws.length = 0;
  do {
    gpu.calls.length = 0;
    clock.runRefresh();
    expect(gpu.calls.filter((call) => call === 'read')).toHaveLength(1);
    expect(gpu.calls.filter((call) => call === 'step').length).toBeLessThanOrEqual(16);
  } while (controller.timeline.getState().isSeeking);
  expect(times).toEqual([expect.closeTo(1.95, 1.8)]);
  expect(gpu.draws).toHaveLength(1);
});

test('a continuous drag of the slider keeps showing results, and ends at its last time', () => {
  const { controller, clock, playFor, runUntilIdle, getTime } = createRecordedFixture();
  playFor(5);
  const listener = jest.fn();
  controller.subscribeToMeasurements(listener);
  for (let index = 0; index <= 100; index++) {
    controller.seekTime(4.5 - 0.04 * index);
    clock.runRefresh();
  }
  expect(listener.mock.calls.length).toBeGreaterThan(10);
  runUntilIdle();
  expect(getTime()).toBeCloseTo(0.5, 1.8);
});

test('a new engine starts at t = 0, without the seek or the single steps of the previous one', () => {
  const { controller, loop, seekTime, runUntilIdle, getTime, getTimeline } = createRecordedFixture();
  for (let index = 0; index < 3; index++) controller.advanceStep();
  runUntilIdle();
  seekTime(0.01);
  loop.loadGrid(48);
  runUntilIdle();
  expect([getTime(), getTimeline().endTime, controller.controls.getState().scrubTime]).toEqual([0, 0, null]);
});
