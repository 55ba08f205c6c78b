import { createRange, findZeroCrossings } from '../../model/series';
import type { Vec3 } from '../../model/vector';
import { WEIGHTLESS_PHYSICS } from './gravityRamp';
import { createProfile, findSample, getLastSample, readVelocity } from './history';
import type { Lesson, LessonRun, LessonSample } from './lessonTypes';
import { computeDragCoefficient, estimateDragCoefficient, measureDrag } from './sphereDrag';
import { createTunnel } from './tunnel';

const DIAMETER = 0.25;
const REYNOLDS_NUMBER = 50;
const [SLOW_SPEED, FAST_SPEED] = [0.5, 1];
const STOP_TIME = 2;
/** The distance that the slow stream travels, in m. The runs are compared where each has travelled this far. */
const READING_DISTANCE = SLOW_SPEED * STOP_TIME;
/** The distance that the fast stream travels, in diameters. */
const MAX_TRAVEL = (FAST_SPEED * STOP_TIME) / DIAMETER;
const CENTER: Vec3 = [0.35, 0.5, 0.5];
const REAR_X = CENTER[0] + DIAMETER / 2;
/** On the axis, from the rear of the sphere. The first is the marked probe. */
const WAKE_DISTANCES = [0.25, 0.02, 0.05, 0.08, 0.11, 0.14, 0.17, 0.21];
const PROBES = WAKE_DISTANCES.map((distance): Vec3 => [REAR_X + distance, 0.5, 0.5]);

function computeViscosity(speed: number): number {
  return (speed * DIAMETER) / REYNOLDS_NUMBER;
}

/** From the rear of the sphere to the end of the reversed flow, in m. */
function measureWakeLength(sample: LessonSample): number {
  const profile = createProfile(PROBES, ([x], index) => [x - REAR_X, readVelocity(sample, index)[0]]);
  return findZeroCrossings(profile).at(-1) ?? 0;
}

function createRun(speed: number): LessonRun {
  const measureCoefficient = (sample: LessonSample): number =>
    computeDragCoefficient(measureDrag(sample), speed, DIAMETER);
  return {
    definition: createTunnel([{ shape: 'sphere', center: CENTER, radius: DIAMETER / 2 }], speed),
    // Gravity would leave the flow unchanged, but add buoyancy to the force arrow.
    parameters: { ...WEIGHTLESS_PHYSICS, viscosity: computeViscosity(speed) },
    setting: [speed, 'speed'],
    markerIndices: [0],
    forceMarker: { origin: CENTER, lengthPerNewton: 0.007 },
    measureValue: (history) => measureCoefficient(getLastSample(history)),
    computeTheoryValue: () => estimateDragCoefficient(REYNOLDS_NUMBER),
    measureCurve: (history) => history.map((sample) => [(speed * sample.time) / DIAMETER, measureCoefficient(sample)]),
    computeTheoryCurve: () =>
      speed === FAST_SPEED ? [0, MAX_TRAVEL].map((travel) => [travel, estimateDragCoefficient(REYNOLDS_NUMBER)]) : [],
  };
}

export const SIMILARITY_LESSON = {
  correctOptionIndex: 3,
  runs: [createRun(SLOW_SPEED), createRun(FAST_SPEED)],
  watch: { runIndex: 0, captionTimes: [0, 0.6, 1.6] },
  sampleTimes: createRange(0.125, STOP_TIME, 0.125),
  probes: PROBES,
  view: {
    camera: { yaw: 0, pitch: 0, zoom: 1.5 },
    color: { field: 'speed', min: 0, max: 1.5 },
    tracers: true,
    probeField: 'speed',
    slowSpeed: 0.5,
  },
  valueDimension: 'number',
  graph: { x: { dimension: 'number', min: 0, max: MAX_TRAVEL }, y: { dimension: 'number', min: 0, max: 3 } },
  constants: { reynoldsNumber: [REYNOLDS_NUMBER, 'number'], readingDistance: [READING_DISTANCE, 'length'] },
  deriveResults: (slowHistory, fastHistory) => {
    const fast = findSample(fastHistory, READING_DISTANCE / FAST_SPEED);
    const slow = findSample(slowHistory, READING_DISTANCE / SLOW_SPEED);
    return {
      slowDrag: [measureDrag(slow), 'force'],
      fastDrag: [measureDrag(fast), 'force'],
      dragRatio: [measureDrag(fast) / measureDrag(slow), 'number'],
      slowCoefficient: [computeDragCoefficient(measureDrag(slow), SLOW_SPEED, DIAMETER), 'number'],
      fastCoefficient: [computeDragCoefficient(measureDrag(fast), FAST_SPEED, DIAMETER), 'number'],
      theoryCoefficient: [estimateDragCoefficient(REYNOLDS_NUMBER), 'number'],
      slowWakeLength: [measureWakeLength(slow), 'length'],
      fastWakeLength: [measureWakeLength(fast), 'length'],
      slowWakeShare: [readVelocity(slow, 0)[0] / SLOW_SPEED, 'fraction'],
      fastWakeShare: [readVelocity(fast, 0)[0] / FAST_SPEED, 'fraction'],
    };
  },
  terms: ['advection', 'viscosity'],
  labPreset: {
    params: { scene: 'sphere', viscosity: computeViscosity(SLOW_SPEED), colorMode: 'speed', tracers: true },
    probes: [],
  },
} satisfies Lesson;
