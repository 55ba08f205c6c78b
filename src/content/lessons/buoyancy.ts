import { DENSITY, EARTH_GRAVITY } from '../../model/physics';
import { getElement } from '../../model/series';
import type { Vec3 } from '../../model/vector';
import {
  computeRampGravity,
  createGravityRamp,
  RAMP_END_TIME,
  RAMP_START_TIME,
  WEIGHTLESS_PHYSICS,
} from './gravityRamp';
import { getLastSample, readProbe } from './history';
import type { History, Lesson, LessonRun } from './lessonTypes';

const WATER_DEPTH = 0.75;
const DIAMETER = 0.25;
/** From the top down. The middle probe is at the bottom of the shallow ball and at the top of the deep one. */
const PROBES = [0.625, 0.625 - DIAMETER, 0.625 - 2 * DIAMETER].map((y): Vec3 => [0.5, y, 0.5]);

/** ρ g V, in N. */
function computeBuoyancy(gravity: number): number {
  return (DENSITY * gravity * Math.PI * DIAMETER ** 3) / 6;
}

/** The solved pressure, summed over the ball's surface. In N. */
function measureLift(history: History): number {
  return getLastSample(history).solidForce.pressure[1];
}

function measurePressure(history: History, probeIndex: number): number {
  return readProbe(getLastSample(history), probeIndex, 'pressure');
}

function createRun(topProbeIndex: number): LessonRun {
  const centerHeight = getElement(PROBES, topProbeIndex)[1] - DIAMETER / 2;
  const center: Vec3 = [0.5, centerHeight, 0.5];
  return {
    definition: {
      liquid: [{ shape: 'box', min: [0, 0, 0], max: [1, WATER_DEPTH, 1] }],
      solids: [{ shape: 'sphere', center, radius: DIAMETER / 2 }],
      events: createGravityRamp(EARTH_GRAVITY),
    },
    parameters: WEIGHTLESS_PHYSICS,
    setting: [WATER_DEPTH - centerHeight, 'length'],
    markerIndices: [topProbeIndex, topProbeIndex + 1],
    forceMarker: { origin: center, lengthPerNewton: 0.005 },
    measureValue: measureLift,
    computeTheoryValue: (history) => computeBuoyancy(computeRampGravity(EARTH_GRAVITY, history)),
    measureCurve: (history) =>
      [0, 1].map((offset) => [offset * DIAMETER, measurePressure(history, topProbeIndex + offset)]),
  };
}

export const BUOYANCY_LESSON = {
  correctOptionIndex: 2,
  runs: [createRun(0), createRun(1)],
  watch: { runIndex: 0, captionTimes: [0, RAMP_START_TIME, RAMP_END_TIME] },
  sampleTimes: [RAMP_END_TIME + 0.1],
  probes: PROBES,
  view: {
    camera: { yaw: 0.2, pitch: 0.2, zoom: 0.98 },
    color: { field: 'pressure', min: 0, max: 8000 },
    probeField: 'pressure',
    slowSpeed: 0.5,
  },
  valueDimension: 'force',
  graph: {
    x: { dimension: 'length', min: 0, max: DIAMETER },
    y: { dimension: 'pressure', min: 0, max: 6500 },
    isProfile: true,
  },
  constants: { diameter: [DIAMETER, 'length'] },
  deriveResults: (shallow, deep) => ({
    shallowLift: [measureLift(shallow), 'force'],
    deepLift: [measureLift(deep), 'force'],
    theoryLift: [computeBuoyancy(EARTH_GRAVITY), 'force'],
    shallowTop: [measurePressure(shallow, 0), 'pressure'],
    shallowBottom: [measurePressure(shallow, 1), 'pressure'],
    shallowDifference: [measurePressure(shallow, 1) - measurePressure(shallow, 0), 'pressure'],
    deepDifference: [measurePressure(deep, 2) - measurePressure(deep, 1), 'pressure'],
    topIncrease: [measurePressure(deep, 1) - measurePressure(shallow, 0), 'pressure'],
    bottomIncrease: [measurePressure(deep, 2) - measurePressure(shallow, 1), 'pressure'],
  }),
  terms: ['pressure', 'gravity'],
  labPreset: {
    params: { scene: 'still', colorMode: 'pressure' },
    probes: [
      [0.3, 0.45, 0.6],
      [0.7, 0.45 - DIAMETER, 0.6],
    ],
  },
} satisfies Lesson;
