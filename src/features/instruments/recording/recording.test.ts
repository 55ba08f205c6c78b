import * as fc from 'fast-check';
import { createLoopFixture } from '../../../../dev/simulation/loopFixture';
import { PROBE_CAPACITY } from '../../../engine/simulationTypes';
import { GRID_SIZES } from '../../../model/physics';
import { createTankSeries } from '../graphs/graphSeries';
import { setInstrumentsOpen, useInstrumentStore } from '../instrumentStore';
import { connectProfile } from './connectProfile';
import { connectRecorder } from './connectRecorder';
import { MAX_SAMPLE_COUNT, selectVisibleSamples, VISIBLE_SAMPLE_COUNT } from './sampleLimits';
import { TANK_SERIES } from './tankQuantities';

const POSITION = [0.2, 0.3, 0.4];
const getSamples = () => useInstrumentStore.getState().samples;
const getTimes = () => getSamples().map(({ time }) => time);
let disconnect = () => {};

function startRecording() {
  disconnect();
  const fixture = createLoopFixture({ experiment: { isRecorded: true } });
  const { controller, clock } = fixture;
  disconnect = connectRecorder(controller);
  setInstrumentsOpen(true);
  const playFor = (duration) => {
    controller.setPlaying(true);
    clock.advanceTime(1000 * duration);
    controller.setPlaying(false);
  };
  const runAction = (action) => {
    action();
    while (clock.hasFrameRequest) clock.runRefresh();
  };
  return { ...fixture, playFor, runAction, seekTime: (time) => runAction(() => controller.seekTime(time)) };
}

test('records nothing while closed, keeps the earlier samples, and breaks the line across the gap', () => {
  const { playFor } = startRecording();
  playFor(1);
  const samples = getSamples();
  expect(samples.length).toBeGreaterThanOrEqual(10);
  setInstrumentsOpen(false);
  playFor(2);
  expect(getSamples()).toBe(samples);
  setInstrumentsOpen(true);
  expect(createTankSeries('volume', getSamples())[0].points.slice(-3)).toEqual([
    [expect.closeTo(1, 1), 500],
    [NaN, NaN],
    [expect.closeTo(3, 1), 500],
  ]);
});

test('a scrub hides the later samples, and playing on replaces them', () => {
  const { controller, playFor, seekTime } = startRecording();
  playFor(3);
  const times = getTimes();
  seekTime(1);
  expect(getTimes().at(-1)).toBeCloseTo(1, 1);
  seekTime(times.at(-1));
  expect(getTimes()).toEqual(times);

  seekTime(1);
  controller.setParameters({ viscosity: 1e-3 });
  setInstrumentsOpen(false);
  playFor(3);
  setInstrumentsOpen(true);
  expect(getTimes().filter((time) => time > 1.05)).toEqual([expect.closeTo(4, 1)]);
});

test('a reset and a new engine each start a new series', () => {
  const { controller, loop, playFor, runAction } = startRecording();
  for (const restartRun of [controller.resetExperiment, () => loop.loadGrid(48)]) {
    playFor(1);
    runAction(restartRun);
    expect(getTimes()).toEqual([0]);
  }
});

test('with Tilt on, the energy and the drag use the gravity of the measured moment, also after a rewind', () => {
  const { controller, playFor, seekTime } = startRecording();
  controller.setCamera({ yaw: 0, pitch: 0, zoom: 1 });
  controller.setTiltEnabled(true);
  function readLatestValues() {
    const solidForce = { pressure: [83, 0, 0], viscous: [1, 0, 0], buoyancy: 80 };
    const sample = { ...getSamples().at(-1), volume: 0.5, centerOfMass: [0.2, 0.4, 0.5], solidForce };
    return [TANK_SERIES.potential, TANK_SERIES.drag].map(({ readValue }) => readValue(sample));
  }
  const expectedSidewaysValues = [expect.closeTo(500 * 9.81 * 0.2, 0), expect.closeTo(4, 1)];

  controller.input.addGravitySample([-9.81, 0, 0]);
  playFor(1);
  expect(readLatestValues()).toEqual(expectedSidewaysValues);
  controller.input.addGravitySample([0, -9.81, 0]);
  playFor(2);
  expect(readLatestValues()).toEqual([expect.closeTo(500 * 9.81 * 0.4, 0), expect.closeTo(84, 1)]);
  seekTime(0.5);
  expect(readLatestValues()).toEqual(expectedSidewaysValues);
});

test('keeps the latest MAX_SAMPLE_COUNT samples', () => {
  const { playFor } = startRecording();
  playFor(310);
  expect(getSamples()).toHaveLength(MAX_SAMPLE_COUNT);
  expect(getTimes().at(-1)).toBeCloseTo(310, 1);
});

test.each([0.001, 0.02, 0.1])('a graph of samples %f s apart is bounded, and covers the latest 20 s', (interval) => {
  const samples = Array.from({ length: MAX_SAMPLE_COUNT }, (_, index) => ({ time: index * interval }));
  const visibleSamples = selectVisibleSamples(samples);
  expect(visibleSamples.length).toBeGreaterThan(VISIBLE_SAMPLE_COUNT / 2);
  expect(visibleSamples.length).toBeLessThanOrEqual(VISIBLE_SAMPLE_COUNT + 1);
  expect(visibleSamples[0].time).toBeCloseTo(Math.max(0, samples.at(-1).time - 20), 0);
  expect(visibleSamples.at(-1)).toBe(samples.at(-1));
});

test('after any commands, times ascend and end at the shown moment', async () => {
  const commands = fc.array(fc.tuple(fc.nat(4), fc.double({ min: 0, max: 1.5, noNaN: true })), { size: 'medium' });
  await fc.assert(
    fc.property(commands, (sequence) => {
      const { controller, playFor, seekTime, runAction } = startRecording();
      const toggleSheet = () => setInstrumentsOpen(!useInstrumentStore.getState().isOpen);
      const actions = [playFor, seekTime, toggleSheet, controller.advanceStep, controller.resetExperiment];
      for (const [actionIndex, time] of sequence) runAction(() => actions[actionIndex](time + 0.2));
      setInstrumentsOpen(true);
      const times = getTimes();
      expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
      expect(times.at(-1)).toBe(controller.readouts.getState().measurements[0].time);
    }),
    { seed: 64, numRuns: 40 },
  );
});

test.each(GRID_SIZES)(
  'a paused profile has one point per cell at %i³, and a playing one fits one readback',
  (gridSize) => {
    const { controller, clock, gpu } = createLoopFixture({ grid: gridSize });
    const [simulation] = gpu.simulations;
    controller.setProbes([POSITION, POSITION, POSITION]);
    let positions;
    const stopProfile = connectProfile(controller, { position: POSITION, axis: 1 }, gridSize, ({ probes }) => {
      positions = probes.map(({ position }) => position);
      expect(simulation.probes.length).toBeLessThanOrEqual(PROBE_CAPACITY);
    });
    const createPositions = (count) => Array.from({ length: count + 1 }, (_, index) => [0.2, index / count, 0.4]);

    for (const changeMoment of [
      () => {},
      controller.advanceStep,
      () => controller.setParameters({ viscosity: 1e-3 }),
    ]) {
      changeMoment();
      clock.runRefresh();
      expect(positions.length).toBeLessThan(PROBE_CAPACITY);
      clock.advanceTime(1000);
      expect(positions).toEqual(createPositions(gridSize));
      expect(clock.hasFrameRequest).toBe(false);
    }

    controller.setPlaying(true);
    clock.advanceTime(500);
    expect(positions).toEqual(createPositions(8));
    stopProfile();
    clock.advanceTime(100);
    expect(simulation.probes).toHaveLength(3);
  },
);
