import { DEFAULT_PHYSICS, EARTH_GRAVITY, MAX_TIME_STEP } from '../../model/physics';
import { createRange } from '../../model/series';
import { computeLength, type Vec3 } from '../../model/vector';
import { findSample, getLastSample, readTerm } from './history';
import type { History, Lesson, LessonRun, LessonSample } from './lessonTypes';

const COLUMN_WIDTH = 0.25;
const COLUMN_HEIGHT = 0.5;
const FALL_TIME = Math.sqrt((2 * COLUMN_HEIGHT) / EARTH_GRAVITY);
const READING_TIME = 0.2;
const STOP_TIME = 0.4;
const PROBE: Vec3 = [COLUMN_WIDTH / 2, 0.2, 0.85];

function measureVolumeShare(history: History, sample: LessonSample = getLastSample(history)): number {
  return sample.volume / findSample(history, 0).volume;
}

/** The share of the column's height that is left after `time` seconds of free fall. */
function computeFreeFallShare(time: number): number {
  return 1 - (time / FALL_TIME) ** 2;
}

/** The horizontal displacement of the centre of mass, in m. */
function measureDisplacement(history: History): number {
  return getLastSample(history).centerOfMass[0] - findSample(history, 0).centerOfMass[0];
}

function createRun(pressureOn: boolean): LessonRun {
  return {
    definition: { liquid: [{ shape: 'box', min: [0, 0, 0], max: [COLUMN_WIDTH, COLUMN_HEIGHT, 1] }] },
    parameters: { ...DEFAULT_PHYSICS, pressureOn },
    markerIndices: [0],
    measureValue: measureVolumeShare,
    measureCurve: (history) => history.map((sample) => [sample.time, measureVolumeShare(history, sample)]),
  };
}

export const INCOMPRESSIBLE_LESSON = {
  correctOptionIndex: 0,
  runs: [
    createRun(true),
    {
      ...createRun(false),
      computeTheoryCurve: () => createRange(0, FALL_TIME, 0.01).map((time) => [time, computeFreeFallShare(time)]),
    },
  ],
  watch: { runIndex: 1, captionTimes: [0, 0.15, 0.3] },
  sampleTimes: createRange(0, STOP_TIME, 0.025),
  probes: [PROBE],
  view: {
    camera: { yaw: 0.4, pitch: 0.3, zoom: 0.96 },
    arrows: { keys: ['pressure', 'gravity'], scale: 10 },
    probeField: 'pressure',
    slowSpeed: 0.1,
  },
  valueDimension: 'fraction',
  // The last sample can be one step after STOP_TIME.
  graph: {
    x: { dimension: 'time', min: 0, max: STOP_TIME + MAX_TIME_STEP },
    y: { dimension: 'fraction', min: 0, max: 1 },
  },
  constants: { columnHeight: [COLUMN_HEIGHT, 'length'] },
  deriveResults: (pressureOn, pressureOff) => {
    const sample = findSample(pressureOff, READING_TIME);
    return {
      readingTime: [sample.time, 'time'],
      readingVolume: [measureVolumeShare(pressureOff, sample), 'fraction'],
      theoryVolume: [computeFreeFallShare(sample.time), 'fraction'],
      offVolume: [measureVolumeShare(pressureOff), 'fraction'],
      onVolume: [measureVolumeShare(pressureOn), 'fraction'],
      offDisplacement: [measureDisplacement(pressureOff), 'length'],
      onDisplacement: [measureDisplacement(pressureOn), 'length'],
      downwardAcceleration: [-readTerm(sample, 0, 'dudt')[1], 'acceleration'],
      pressureTerm: [computeLength(readTerm(sample, 0, 'pressure')), 'acceleration'],
    };
  },
  terms: ['pressure'],
  labPreset: { params: { scene: 'dam', pressureOn: false, speed: 0.5 }, probes: [] },
} satisfies Lesson;
