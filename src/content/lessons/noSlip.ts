import { DEFAULT_PHYSICS } from '../../model/physics';
import type { SceneDefinition } from '../../model/sceneDefinition';
import { createRange, type Point } from '../../model/series';
import type { Vec3 } from '../../model/vector';
import { createProfile, getLastSample, readVelocity } from './history';
import type { History, Lesson, LessonRun } from './lessonTypes';

const THICK_VISCOSITY = 1e-2;
const THIN_VISCOSITY = 1e-3;
const PLATE_SPEED = 0.5;
const FLOOR_HEIGHT = 0.3125;
const GAP = 0.375;
/** Of the outer probes from the plates: half a cell on the coarsest grid, where its nearest velocity lies. In m. */
const CLEARANCE = 0.016;
const STOP_TIME = 3;
const MODE_NUMBERS = createRange(1, 60, 1).map(Math.round);

const SCENE: SceneDefinition = {
  liquid: [{ shape: 'box', min: [0, 0, 0], max: [1, 1, 1] }],
  solids: [
    { shape: 'halfSpace', point: [0, FLOOR_HEIGHT, 0], normal: [0, 1, 0] },
    { shape: 'halfSpace', point: [0, FLOOR_HEIGHT + GAP, 0], normal: [0, -1, 0], velocity: [PLATE_SPEED, 0, 0] },
  ],
  walls: {
    xMin: { type: 'periodic' },
    xMax: { type: 'periodic' },
    zMin: { type: 'freeSlip' },
    zMax: { type: 'freeSlip' },
  },
};

const [TOP, MIDDLE, BOTTOM] = [0, 1, 2];
const PROBES = [
  ...[GAP - CLEARANCE, GAP / 2, CLEARANCE],
  ...[0.15, 0.27, 0.39, 0.6, 0.7, 0.8, 0.88].map((share) => share * GAP),
].map((height): Vec3 => [0.5, FLOOR_HEIGHT + height, 0.5]);

/** The start-up of plane Couette flow, in m/s, at `height` above the fixed plate. */
function computeSpeed(height: number, time: number, viscosity: number): number {
  if (time <= 0) return 0;
  const share = MODE_NUMBERS.reduce((sum, mode) => {
    const wavenumber = (mode * Math.PI) / GAP;
    const amplitude = ((2 * (-1) ** mode) / (mode * Math.PI)) * Math.exp(-viscosity * time * wavenumber ** 2);
    return sum + amplitude * Math.sin(wavenumber * height);
  }, height / GAP);
  return share * PLATE_SPEED;
}

function measureSpeed(history: History, probeIndex: number): number {
  return readVelocity(getLastSample(history), probeIndex)[0];
}

function measureProfile(history: History): Point[] {
  return createProfile(PROBES, ([, y], index) => [y - FLOOR_HEIGHT, measureSpeed(history, index)]);
}

/** The largest difference from theory, as a share of the plate's speed. */
function measureProfileError(history: History, viscosity: number): number {
  const { time } = getLastSample(history);
  const errors = measureProfile(history).map(([height, speed]) =>
    Math.abs(speed - computeSpeed(height, time, viscosity)),
  );
  return Math.max(...errors) / PLATE_SPEED;
}

function createRun(viscosity: number): LessonRun {
  return {
    definition: SCENE,
    parameters: { ...DEFAULT_PHYSICS, viscosity },
    setting: [viscosity, 'viscosity'],
    markerIndices: [TOP, MIDDLE, BOTTOM],
    measureValue: (history) => measureSpeed(history, MIDDLE) / PLATE_SPEED,
    computeTheoryValue: (history) => computeSpeed(GAP / 2, getLastSample(history).time, viscosity) / PLATE_SPEED,
    measureCurve: (history) => measureProfile(history).map(([height, speed]) => [speed, height]),
    computeTheoryCurve: (history) =>
      createRange(0, GAP, 0.015).map((height) => [
        computeSpeed(height, getLastSample(history).time, viscosity),
        height,
      ]),
  };
}

export const NO_SLIP_LESSON = {
  correctOptionIndex: 3,
  runs: [createRun(THIN_VISCOSITY), createRun(THICK_VISCOSITY)],
  watch: { runIndex: 1, captionTimes: [0, 0.8, 2.2] },
  sampleTimes: [STOP_TIME],
  probes: PROBES,
  view: {
    camera: { yaw: 0, pitch: 0, zoom: 2 },
    color: { field: 'speed', min: 0, max: PLATE_SPEED },
    tracers: true,
    labelPositions: [FLOOR_HEIGHT + GAP + 0.04, FLOOR_HEIGHT - 0.04].map((y): Vec3 => [0.5, y, 1]),
    arrows: { keys: ['viscosity'], scale: 0.1 },
    probeField: 'speed',
    slowSpeed: 0.5,
  },
  valueDimension: 'fraction',
  graph: {
    x: { dimension: 'speed', min: 0, max: PLATE_SPEED },
    y: { dimension: 'length', min: 0, max: GAP },
    isProfile: true,
  },
  constants: {
    plateSpeed: [PLATE_SPEED, 'speed'],
    clearance: [CLEARANCE, 'length'],
    viscosityRatio: [THICK_VISCOSITY / THIN_VISCOSITY, 'number'],
  },
  deriveResults: (thin, thick) => ({
    topSpeed: [measureSpeed(thick, TOP), 'speed'],
    middleSpeed: [measureSpeed(thick, MIDDLE), 'speed'],
    bottomSpeed: [measureSpeed(thick, BOTTOM), 'speed'],
    theoryMiddleSpeed: [computeSpeed(GAP / 2, getLastSample(thick).time, THICK_VISCOSITY), 'speed'],
    thinTopSpeed: [measureSpeed(thin, TOP), 'speed'],
    profileError: [
      Math.max(measureProfileError(thin, THIN_VISCOSITY), measureProfileError(thick, THICK_VISCOSITY)),
      'fraction',
    ],
  }),
  terms: ['dudt', 'viscosity'],
  labPreset: {
    params: { scene: 'sphere', gravity: 0, viscosity: THICK_VISCOSITY, colorMode: 'speed', tracers: true },
    probes: [[0.35, 0.66, 0.5]],
  },
} satisfies Lesson;
