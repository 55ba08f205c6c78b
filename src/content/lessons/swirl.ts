import { DEFAULT_PHYSICS, TANK_SIZE } from '../../model/physics';
import { createRange } from '../../model/series';
import { computeDotProduct, normalizeVector, type Vec3 } from '../../model/vector';
import { findSample, getLastSample, readProbe, readTerm, readVelocity } from './history';
import type { History, Lesson, LessonRun } from './lessonTypes';

const THIN_VISCOSITY = 1e-6;
const THICK_VISCOSITY = 1e-2;
const STIR_STRENGTH = 0.35;
const STIR_END_TIME = 1;
const STOP_TIME = 3;
const PROBE: Vec3 = [0.5, 0.3, 0.75];

/** The kinetic energy as a share of its value at the end of the stir. */
function measureEnergyShare(history: History): number {
  const { time, kineticEnergy } = getLastSample(history);
  return time <= STIR_END_TIME ? 1 : kineticEnergy / findSample(history, STIR_END_TIME).kineticEnergy;
}

function createRun(viscosity: number): LessonRun {
  return {
    definition: {
      liquid: [{ shape: 'box', min: [0, 0, 0], max: [1, 0.5, 1] }],
      commands: [{ type: 'swirl', startTime: 0, endTime: STIR_END_TIME, center: [0.5, 0, 0.5], radius: 0.3, speed: 3 }],
    },
    parameters: { ...DEFAULT_PHYSICS, viscosity, stirStrength: STIR_STRENGTH },
    setting: [viscosity, 'viscosity'],
    markerIndices: [0],
    measureValue: measureEnergyShare,
    measureCurve: (history) => history.map(({ time, kineticEnergy }) => [time, kineticEnergy]),
  };
}

export const SWIRL_LESSON = {
  correctOptionIndex: 2,
  runs: [createRun(THIN_VISCOSITY), createRun(THICK_VISCOSITY)],
  watch: { runIndex: 1, captionTimes: [0, STIR_END_TIME, 2] },
  sampleTimes: createRange(0, STOP_TIME, 0.1),
  probes: [PROBE],
  view: {
    camera: { yaw: 0.35, pitch: 0.6, zoom: 1 },
    tracers: true,
    arrows: { keys: ['stir', 'viscosity'], scale: 0.25 },
    probeField: 'speed',
    slowSpeed: 0.5,
  },
  valueDimension: 'fraction',
  graph: { x: { dimension: 'time', min: 0, max: STOP_TIME }, y: { dimension: 'energy', min: 0, max: 120 } },
  constants: {
    viscosityRatio: [THICK_VISCOSITY / THIN_VISCOSITY, 'number'],
    thinViscosity: [THIN_VISCOSITY, 'viscosity'],
    decayTime: [STOP_TIME - STIR_END_TIME, 'time'],
    wallDistance: [TANK_SIZE - PROBE[2], 'length'],
  },
  deriveResults: (thin, thick) => {
    const afterStir = findSample(thick, STIR_END_TIME);
    const direction = normalizeVector(readVelocity(afterStir, 0));
    const decayRateRatio = Math.log(measureEnergyShare(thin)) / Math.log(measureEnergyShare(thick));
    return {
      thinEnergy: [measureEnergyShare(thin), 'fraction'],
      thickEnergy: [measureEnergyShare(thick), 'fraction'],
      thinSpeed: [getLastSample(thin).maxSpeed, 'speed'],
      thickSpeed: [getLastSample(thick).maxSpeed, 'speed'],
      thinPressure: [readProbe(findSample(thin, 0), 0, 'pressure'), 'pressure'],
      thickPressure: [readProbe(findSample(thick, 0), 0, 'pressure'), 'pressure'],
      deceleration: [-computeDotProduct(readTerm(afterStir, 0, 'viscosity'), direction), 'acceleration'],
      effectiveViscosity: [decayRateRatio * THICK_VISCOSITY, 'viscosity'],
    };
  },
  terms: ['viscosity'],
  labPreset: {
    params: { scene: 'stir', viscosity: THICK_VISCOSITY, stirStrength: STIR_STRENGTH, tracers: true },
    probes: [PROBE],
  },
} satisfies Lesson;
