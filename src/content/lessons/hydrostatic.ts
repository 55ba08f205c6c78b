import { DENSITY } from '../../model/physics';
import type { Solid } from '../../model/sceneDefinition';
import type { Vec3 } from '../../model/vector';
import { NAMED_GRAVITIES } from '../gravities';
import {
  computeRampGravity,
  createGravityRamp,
  RAMP_END_TIME,
  RAMP_START_TIME,
  WEIGHTLESS_PHYSICS,
} from './gravityRamp';
import { createProfile, findSample, getLastSample, readProbe, readTerm } from './history';
import type { Lesson, LessonRun, LessonSample } from './lessonTypes';

const WATER_DEPTH = 0.6;
const SHALLOW_DEPTH = 0.25 * WATER_DEPTH;
const DEEP_DEPTH = 0.75 * WATER_DEPTH;
const LEDGE_HEIGHT = 0.3;
/** It reaches above the surface, so the only water over probe C is the layer under it. */
const LEDGE: Solid = { shape: 'box', min: [0.68, LEDGE_HEIGHT, -1], max: [2, 0.7, 2] };
const PROBES: readonly Vec3[] = [
  [0.17, WATER_DEPTH - SHALLOW_DEPTH, 0.85],
  [0.48, WATER_DEPTH - DEEP_DEPTH, 0.85],
  [0.85, WATER_DEPTH - DEEP_DEPTH, 0.85],
];

/** Probe B minus probe A, in Pa. */
function measureDifference(sample: LessonSample): number {
  return readProbe(sample, 1, 'pressure') - readProbe(sample, 0, 'pressure');
}

function computeDifference(gravity: number): number {
  return DENSITY * gravity * (DEEP_DEPTH - SHALLOW_DEPTH);
}

function createRun(gravity: number): LessonRun {
  return {
    definition: {
      liquid: [{ shape: 'box', min: [0, 0, 0], max: [1, WATER_DEPTH, 1] }],
      solids: [LEDGE],
      events: createGravityRamp(gravity),
    },
    parameters: WEIGHTLESS_PHYSICS,
    setting: [gravity, 'acceleration'],
    markerIndices: [0, 1, 2],
    measureValue: (history) => measureDifference(getLastSample(history)),
    computeTheoryValue: (history) => computeDifference(computeRampGravity(gravity, history)),
    measureCurve: (history) =>
      createProfile(PROBES, ([, y], index) => [WATER_DEPTH - y, readProbe(getLastSample(history), index, 'pressure')]),
    computeTheoryCurve: (history) =>
      [0, WATER_DEPTH].map((depth) => [depth, DENSITY * computeRampGravity(gravity, history) * depth]),
  };
}

export const HYDROSTATIC_LESSON = {
  correctOptionIndex: 1,
  runs: [createRun(NAMED_GRAVITIES.earth), createRun(NAMED_GRAVITIES.mars)],
  watch: { runIndex: 0, captionTimes: [0, RAMP_START_TIME, RAMP_END_TIME] },
  sampleTimes: [0, 2],
  probes: PROBES,
  view: {
    camera: { yaw: 0, pitch: 0.12, zoom: 1 },
    color: { field: 'pressure', min: 0, max: 6000 },
    arrows: { keys: ['pressure', 'gravity'], scale: 10 },
    probeField: 'pressure',
    slowSpeed: 0.5,
  },
  valueDimension: 'pressure',
  graph: {
    x: { dimension: 'length', min: 0, max: WATER_DEPTH },
    y: { dimension: 'pressure', min: 0, max: 6000 },
    isProfile: true,
  },
  constants: {
    shallowDepth: [SHALLOW_DEPTH, 'length'],
    deepDepth: [DEEP_DEPTH, 'length'],
    ledgeClearance: [LEDGE_HEIGHT - (WATER_DEPTH - DEEP_DEPTH), 'length'],
  },
  deriveResults: (earth) => {
    const sample = getLastSample(earth);
    return {
      pressureA: [readProbe(sample, 0, 'pressure'), 'pressure'],
      pressureB: [readProbe(sample, 1, 'pressure'), 'pressure'],
      pressureC: [readProbe(sample, 2, 'pressure'), 'pressure'],
      difference: [measureDifference(sample), 'pressure'],
      theoryDifference: [computeDifference(NAMED_GRAVITIES.earth), 'pressure'],
      weightlessDifference: [measureDifference(findSample(earth, 0)), 'pressure'],
      liftA: [readTerm(sample, 0, 'pressure')[1], 'acceleration'],
      liftB: [readTerm(sample, 1, 'pressure')[1], 'acceleration'],
      liftC: [readTerm(sample, 2, 'pressure')[1], 'acceleration'],
    };
  },
  terms: ['pressure', 'gravity'],
  labPreset: { params: { scene: 'still', colorMode: 'pressure' }, probes: PROBES.slice(0, 2) },
} satisfies Lesson;
