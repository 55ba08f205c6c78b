import { DEFAULT_PHYSICS } from '../../model/physics';
import type { InflowPulse, Solid } from '../../model/sceneDefinition';
import type { Vec3 } from '../../model/vector';
import { createProfile, getLastSample, readProbe } from './history';
import type { Lesson, LessonRun } from './lessonTypes';
import { createTunnel } from './tunnel';

const STREAM_SPEED = 0.5;
const VISCOSITY = 1.25e-3;
const PULSE: InflowPulse = { rampTime: 0.5, holdTime: 4 };
const HOLD_END_TIME = PULSE.rampTime + PULSE.holdTime;
/** A reading describes the step that follows it, which must still lie within the hold. */
const READING_TIME = HOLD_END_TIME - 0.05;
const CENTER_X = 0.35;
const RADIUS = 0.125;

function createAxisPosition(x: number): Vec3 {
  return [x, 0.5, 0.5];
}

/** `angle` is in rad, from the front over the top. */
function createSurfacePosition(angle: number): Vec3 {
  const distance = RADIUS + 0.005;
  return [CENTER_X - distance * Math.cos(angle), 0.5 + distance * Math.sin(angle), 0.5];
}

const [FRONT, TOP, REAR, UPSTREAM, BOTTOM] = [0, 1, 2, 3, 4];
const PROBES: readonly Vec3[] = [
  ...[0, 0.5 * Math.PI, Math.PI].map(createSurfacePosition),
  createAxisPosition(CENTER_X - 2 * RADIUS),
  ...[1.5 * Math.PI, 0.25 * Math.PI, 0.75 * Math.PI].map(createSurfacePosition),
  ...[0.02, 0.17, 0.6, 0.78, 0.98].map(createAxisPosition),
];

function createRun(solids: readonly Solid[]): LessonRun {
  return {
    definition: createTunnel(solids, STREAM_SPEED, PULSE),
    parameters: { ...DEFAULT_PHYSICS, viscosity: VISCOSITY },
    markerIndices: [FRONT, TOP, REAR],
    measureValue: (history) =>
      readProbe(getLastSample(history), FRONT, 'dynamicPressure') -
      readProbe(getLastSample(history), TOP, 'dynamicPressure'),
    measureCurve: (history) =>
      createProfile(PROBES, ([x], index) => [x, readProbe(getLastSample(history), index, 'dynamicPressure')]),
  };
}

export const SPHERE_LESSON = {
  correctOptionIndex: 3,
  runs: [createRun([{ shape: 'sphere', center: createAxisPosition(CENTER_X), radius: RADIUS }]), createRun([])],
  watch: {
    runIndex: 0,
    captionTimes: [0, PULSE.rampTime, HOLD_END_TIME],
    stopTime: HOLD_END_TIME + PULSE.rampTime,
  },
  sampleTimes: [READING_TIME],
  probes: PROBES,
  view: {
    camera: { yaw: 0, pitch: 0, zoom: 1.4 },
    color: { field: 'dynamicPressure', min: -120, max: 120 },
    tracers: true,
    arrows: { keys: ['pressure'], scale: 1 },
    probeField: 'dynamicPressure',
  },
  valueDimension: 'pressure',
  graph: {
    x: { dimension: 'length', min: 0, max: 1 },
    y: { dimension: 'pressure', min: -100, max: 200 },
    isProfile: true,
  },
  constants: { streamSpeed: [STREAM_SPEED, 'speed'], upstreamDistance: [RADIUS, 'length'] },
  deriveResults: (withSphere, withoutSphere) => {
    const sample = getLastSample(withSphere);
    const reference = getLastSample(withoutSphere);
    return {
      frontPressure: [readProbe(sample, FRONT, 'dynamicPressure'), 'pressure'],
      sidePressure: [readProbe(sample, TOP, 'dynamicPressure'), 'pressure'],
      rearPressure: [readProbe(sample, REAR, 'dynamicPressure'), 'pressure'],
      referencePressure: [readProbe(reference, FRONT, 'dynamicPressure'), 'pressure'],
      frontSpeed: [readProbe(sample, FRONT, 'speed'), 'speed'],
      rearSpeed: [readProbe(sample, REAR, 'speed'), 'speed'],
      upstreamSpeed: [readProbe(sample, UPSTREAM, 'speed'), 'speed'],
      referenceSpeed: [readProbe(reference, UPSTREAM, 'speed'), 'speed'],
      hydrostaticDifference: [readProbe(sample, BOTTOM, 'pressure') - readProbe(sample, TOP, 'pressure'), 'pressure'],
    };
  },
  terms: ['advection', 'pressure'],
  labPreset: {
    params: { scene: 'sphere', viscosity: VISCOSITY, colorMode: 'pressure', dynamicPressure: true, tracers: true },
    probes: [createAxisPosition(CENTER_X - 1.4 * RADIUS)],
  },
} satisfies Lesson;
