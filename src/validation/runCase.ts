import { SCENES } from '../content/scenes';
import { MAX_STEPS_PER_FRAME, PROBE_CAPACITY, type Simulation, type Solver } from '../engine/simulationTypes';
import type { Measurements } from '../model/measurements';
import { DEFAULT_PHYSICS } from '../model/physics';
import type { Vec3 } from '../model/vector';
import type { CaseSetup, Extremes, Sample, SimulationCase, SliceRequest } from './simulationCase';
import type { CaseInput } from './validationContext';

/** A computation that yields whenever it needs the device's next readback. */
export type FrameTask<Result> = Generator<void, Result, void>;

export function createCaseSimulation(solver: Solver, setup: CaseSetup): Simulation {
  const {
    scene,
    events = [],
    gravity,
    viscosity,
    pressureOn,
    stirStrength,
    streamSpeed,
  } = { ...DEFAULT_PHYSICS, ...setup };
  const definition = typeof scene === 'string' ? SCENES[scene] : scene;
  return solver.createSimulation(
    { ...definition, events: [...(definition.events ?? []), ...events] },
    { gravity, viscosity, pressureOn, stirStrength, streamSpeed },
  );
}

function describeClock({ clock }: Simulation): string {
  return `at stepCount ${clock.stepCount}, time ${clock.time} s`;
}

export function* measureState(simulation: Simulation): FrameTask<Measurements> {
  simulation.requestMeasurements('full');
  yield;
  const measurements = simulation.collectMeasurements();
  if (!measurements) throw new Error(`collectMeasurements returned null ${describeClock(simulation)}`);
  return measurements;
}

/** Measures the same state once per batch of PROBE_CAPACITY positions. */
function* measureWithProbes(simulation: Simulation, positions: readonly Vec3[]): FrameTask<Sample> {
  const probes: Sample['probes'][number][] = [];
  for (let index = 0; ; index += PROBE_CAPACITY) {
    simulation.setProbes(positions.slice(index, index + PROBE_CAPACITY));
    const { probeMedia, isFinite, ...measurements } = yield* measureState(simulation);
    probes.push(...measurements.probes);
    if (index + PROBE_CAPACITY >= positions.length) return { ...measurements, probes };
  }
}

/** Advances to the first step that ends at or after `stopTime`. With `trackExtremes`, returns each step's state. */
export function* advanceToTime(
  simulation: Simulation,
  stopTime: number,
  { trackExtremes, trialSteps, stepsPerFrame = MAX_STEPS_PER_FRAME }: Partial<SimulationCase> = {},
): FrameTask<Measurements[]> {
  const history: Measurements[] = [];
  const maxStepCount = trackExtremes ? 1 : stepsPerFrame;
  do {
    for (let index = 0; index < maxStepCount && simulation.canAdvance(stopTime); index++) simulation.advanceStep();
    simulation.requestMeasurements(trackExtremes ? 'full' : 'clock');
    if (trialSteps) simulation.bindTerms();
    yield;
    const measurements = simulation.collectMeasurements();
    if (measurements) history.push(measurements);
    if (!simulation.clock.isFinite) throw new Error(`the state is not finite ${describeClock(simulation)}`);
  } while (simulation.canAdvance(stopTime));
  return history;
}

/** Advances to `stopTime`, and then restores a snapshot of the starting state. */
function* advanceAndRewind(simulation: Simulation, stopTime: number): FrameTask<void> {
  const snapshot = simulation.saveSnapshot();
  try {
    yield* advanceToTime(simulation, stopTime);
    snapshot.restore();
  } finally {
    snapshot.dispose();
  }
}

function findExtremes(states: readonly Pick<Sample, 'volume' | 'maxSpeed'>[]): Extremes {
  return {
    minVolume: states.reduce((min, { volume }) => Math.min(min, volume), Infinity),
    maxVolume: states.reduce((max, { volume }) => Math.max(max, volume), 0),
    maxSpeed: states.reduce((max, { maxSpeed }) => Math.max(max, maxSpeed), 0),
  };
}

/** Takes one sample per sample time. A case with `slices` needs `readSlice`. */
export function* sampleSimulation(
  simulation: Simulation,
  input: CaseInput,
  readSlice?: (request: SliceRequest) => number[][],
): FrameTask<Sample[]> {
  const { sampleTimes, probes = [], slices, trackExtremes, rewinds } = input;
  const samples: Sample[] = [];
  for (const sampleTime of sampleTimes) {
    if (rewinds) yield* advanceAndRewind(simulation, sampleTime);
    const history = yield* advanceToTime(simulation, sampleTime, input);
    const sample = yield* measureWithProbes(simulation, probes);
    if (slices) simulation.bindFields();
    samples.push({
      ...sample,
      slices: readSlice && slices?.map(readSlice),
      extremes: trackExtremes ? findExtremes([...samples.slice(-1), ...history, sample]) : undefined,
    });
  }
  return samples;
}
