import { DEFAULT_PHYSICS, DENSITY, TANK_SIZE } from '../../model/physics';
import type { InflowPulse, Solid } from '../../model/sceneDefinition';
import { createRange } from '../../model/series';
import type { Vec3 } from '../../model/vector';
import { createProfile, getLastSample, readProbe } from './history';
import type { History, Lesson, LessonRun } from './lessonTypes';
import { createTunnel } from './tunnel';

const INLET_SPEED = 0.5;
const WIDE_GAP = 0.5;
const NARROW_GAP = 0.25;
const STOP_TIME = 1.5;
const PULSE: InflowPulse = { rampTime: 0.4, holdTime: STOP_TIME };
const [INLET_X, OUTLET_X] = [0.06, 0.94];
const [INLET, OUTLET] = [0, 2];
const PROBES = [INLET_X, 0.5, OUTLET_X, 0.17, 0.28, 0.39, 0.61, 0.72, 0.83].map((x): Vec3 => [x, 0.5, 0.5]);

/** The height of the channel in m: half a cosine from WIDE_GAP to `outletGap`. */
function computeGap(x: number, outletGap: number): number {
  return outletGap + ((WIDE_GAP - outletGap) * (1 + Math.cos((Math.PI * x) / TANK_SIZE))) / 2;
}

/** The frictionless floor (`side` −1) or ceiling (`side` 1) that bounds `computeGap`. */
function createWall(side: 1 | -1, outletGap: number): Solid {
  return {
    shape: 'wave',
    depth: TANK_SIZE / 2 + (side * (WIDE_GAP + outletGap)) / 4,
    modes: [{ amplitude: (side * (WIDE_GAP - outletGap)) / 4, wavenumber: [Math.PI / TANK_SIZE, 0] }],
    inverted: side > 0,
    freeSlip: true,
  };
}

/** Continuity and Bernoulli: the pressure at `x` minus that at the inlet probe, in Pa. */
function computePressureChange(x: number, outletGap: number): number {
  const computeSpeed = (position: number): number => (INLET_SPEED * WIDE_GAP) / computeGap(position, outletGap);
  return (DENSITY * (computeSpeed(INLET_X) ** 2 - computeSpeed(x) ** 2)) / 2;
}

function measurePressureChange(history: History, probeIndex: number): number {
  const sample = getLastSample(history);
  return readProbe(sample, probeIndex, 'dynamicPressure') - readProbe(sample, INLET, 'dynamicPressure');
}

function createRun(outletGap: number): LessonRun {
  return {
    definition: createTunnel([createWall(-1, outletGap), createWall(1, outletGap)], INLET_SPEED, PULSE),
    parameters: DEFAULT_PHYSICS,
    markerIndices: [0, 1, 2],
    measureValue: (history) => measurePressureChange(history, OUTLET),
    computeTheoryValue: () => computePressureChange(OUTLET_X, outletGap),
    measureCurve: (history) => createProfile(PROBES, ([x], index) => [x, measurePressureChange(history, index)]),
    computeTheoryCurve: () => createRange(0, TANK_SIZE, 0.04).map((x) => [x, computePressureChange(x, outletGap)]),
  };
}

export const BERNOULLI_LESSON = {
  correctOptionIndex: 2,
  runs: [createRun(NARROW_GAP), createRun(WIDE_GAP)],
  watch: { runIndex: 0, captionTimes: [0, PULSE.rampTime, 1] },
  sampleTimes: [STOP_TIME],
  probes: PROBES,
  view: {
    camera: { yaw: 0, pitch: 0, zoom: 1.15 },
    color: { field: 'dynamicPressure', min: -400, max: 400 },
    tracers: true,
    arrows: { keys: ['pressure'], scale: 0.7 },
    probeField: 'speed',
    slowSpeed: 0.5,
  },
  valueDimension: 'pressure',
  graph: {
    x: { dimension: 'length', min: 0, max: TANK_SIZE },
    y: { dimension: 'pressure', min: -420, max: 20 },
    isProfile: true,
  },
  constants: { wideGap: [WIDE_GAP, 'length'], narrowGap: [NARROW_GAP, 'length'] },
  deriveResults: (narrowing, straight) => {
    const inletSpeed = readProbe(getLastSample(narrowing), INLET, 'speed');
    const outletSpeed = readProbe(getLastSample(narrowing), OUTLET, 'speed');
    return {
      inletSpeed: [inletSpeed, 'speed'],
      outletSpeed: [outletSpeed, 'speed'],
      inletFlow: [inletSpeed * computeGap(INLET_X, NARROW_GAP) * TANK_SIZE, 'flowRate'],
      outletFlow: [outletSpeed * computeGap(OUTLET_X, NARROW_GAP) * TANK_SIZE, 'flowRate'],
      pressureDrop: [-measurePressureChange(narrowing, OUTLET), 'pressure'],
      theoryDrop: [-computePressureChange(OUTLET_X, NARROW_GAP), 'pressure'],
      straightChange: [Math.abs(measurePressureChange(straight, OUTLET)), 'pressure'],
    };
  },
  terms: ['advection', 'pressure'],
  labPreset: {
    params: { scene: 'sphere', gravity: 0, colorMode: 'pressure', dynamicPressure: true, tracers: true },
    probes: [[0.33, 0.68, 0.5]],
  },
} satisfies Lesson;
