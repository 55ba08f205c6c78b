import { DEFAULT_PHYSICS, TANK_SIZE } from '../../model/physics';
import { createRange, findZeroCrossings, type Point } from '../../model/series';
import { NAMED_GRAVITIES } from '../gravities';
import { getLastSample } from './history';
import type { History, Lesson, LessonRun } from './lessonTypes';

const SHALLOW_DEPTH = 0.25;
const DEEP_DEPTH = 0.5;
const AMPLITUDE = 0.04;
/** Of the first mode, in rad/m. */
const WAVENUMBER = Math.PI / TANK_SIZE;
/** Both waves are near a turning point at this time, so the change of gravity keeps their amplitudes. */
const SWITCH_TIME = 3.5;
const STOP_TIME = 5.8;
const { earth: EARTH, mars: MARS } = NAMED_GRAVITIES;

/** Linear theory: ω² = g k tanh(k h). In s. */
function computePeriod(depth: number, gravity: number): number {
  return (2 * Math.PI) / Math.sqrt(gravity * WAVENUMBER * Math.tanh(WAVENUMBER * depth));
}

/** The horizontal offset of the centre of mass against time. */
function measureOffsets(history: History): Point[] {
  return history.map(({ time, centerOfMass }) => [time, centerOfMass[0] - TANK_SIZE / 2]);
}

/** In s. NaN until the centre of mass has crossed the middle twice under `gravity`. */
function measurePeriod(history: History, gravity: number): number {
  const crossings = findZeroCrossings(measureOffsets(history)).filter((time) => getGravity(time) === gravity);
  return (2 * ((crossings.at(-1) ?? NaN) - (crossings[0] ?? NaN))) / (crossings.length - 1);
}

function getGravity(time: number): number {
  return time <= SWITCH_TIME ? EARTH : MARS;
}

/** A cosine surface of amplitude a displaces the centre of mass by −2 a / (k² L h). In m. */
function computeOffset(depth: number, time: number): number {
  const earthTime = Math.min(time, SWITCH_TIME);
  const cycleCount = earthTime / computePeriod(depth, EARTH) + (time - earthTime) / computePeriod(depth, MARS);
  return (-2 * AMPLITUDE * Math.cos(2 * Math.PI * cycleCount)) / (WAVENUMBER ** 2 * TANK_SIZE * depth);
}

function createRun(depth: number): LessonRun {
  return {
    definition: {
      liquid: [{ shape: 'wave', depth, modes: [{ amplitude: AMPLITUDE, wavenumber: [WAVENUMBER, 0] }] }],
      events: [{ time: SWITCH_TIME, gravity: [0, -MARS, 0] }],
    },
    parameters: DEFAULT_PHYSICS,
    setting: [depth, 'length'],
    markerIndices: [0],
    measureValue: (history) => measurePeriod(history, getGravity(getLastSample(history).time)),
    computeTheoryValue: (history) => computePeriod(depth, getGravity(getLastSample(history).time)),
    measureCurve: measureOffsets,
    computeTheoryCurve: (history) => history.map(({ time }) => [time, computeOffset(depth, time)]),
  };
}

export const SLOSHING_LESSON = {
  correctOptionIndex: 1,
  runs: [createRun(SHALLOW_DEPTH), createRun(DEEP_DEPTH)],
  watch: { runIndex: 0, captionTimes: [0, 1.4, SWITCH_TIME] },
  sampleTimes: createRange(0, STOP_TIME, 0.08),
  probes: [[0.15, 0.1, 0.85]],
  view: { camera: { yaw: 0, pitch: 0.12, zoom: 1.1 }, tracers: true, probeField: 'pressure' },
  valueDimension: 'time',
  graph: { x: { dimension: 'time', min: 0, max: STOP_TIME }, y: { dimension: 'length', min: -0.04, max: 0.04 } },
  constants: {
    shallowDepth: [SHALLOW_DEPTH, 'length'],
    deepDepth: [DEEP_DEPTH, 'length'],
    amplitude: [AMPLITUDE, 'length'],
  },
  deriveResults: (shallow, deep) => ({
    shallowPeriod: [measurePeriod(shallow, EARTH), 'time'],
    deepPeriod: [measurePeriod(deep, EARTH), 'time'],
    shallowTheory: [computePeriod(SHALLOW_DEPTH, EARTH), 'time'],
    deepTheory: [computePeriod(DEEP_DEPTH, EARTH), 'time'],
    shallowMarsPeriod: [measurePeriod(shallow, MARS), 'time'],
    deepMarsPeriod: [measurePeriod(deep, MARS), 'time'],
    massRatio: [getLastSample(deep).volume / getLastSample(shallow).volume, 'number'],
    frequencyRatio: [measurePeriod(shallow, EARTH) / measurePeriod(deep, EARTH), 'number'],
  }),
  terms: ['dudt', 'pressure', 'gravity'],
  labPreset: { params: { scene: 'still', tankRotation: 5, tracers: true }, probes: [[0.5, 0.45, 0.5]] },
} satisfies Lesson;
