import type { Measurements } from '../../model/measurements';
import type { PhysicsParameters } from '../../model/physics';
import type { PourInput } from '../../model/sceneDefinition';
import { computeLength, scaleVector, type Vec3 } from '../../model/vector';
import type { RendererView } from '../renderer/rendererTypes';
import type { Simulation } from '../simulationTypes';
import { findParameterChanges } from './parameterChanges';
import type { StepInput } from './rewind/recording';
import { Timeline } from './rewind/timeline';
import type { Engine, Experiment, RecordedSettings, RunDefinition } from './runtimeTypes';
import { StirSweep, type FrameStroke } from './stirSweep';

/** Returns `parameters` with gravity turned to `direction`. */
export function directGravity(parameters: PhysicsParameters, direction: Vec3 | null): PhysicsParameters {
  return direction ? { ...parameters, gravity: scaleVector(direction, computeLength(parameters.gravity)) } : parameters;
}

/** One simulation, its display state and its measurements. */
export class Run {
  readonly simulation: Simulation;
  readonly view: RendererView;
  samples: readonly Measurements[] = [];
  /** Null unless the experiment is recorded. */
  timeline: Timeline | null = null;
  /** What the controls show. Recorded with each step. */
  settings: RecordedSettings;
  /** As last set from outside. `simulation.parameters` also holds the changes made by the scene's events. */
  private parameters: PhysicsParameters;
  /** Reused, so that a step allocates nothing. The recording copies it. */
  private readonly input: { -readonly [Key in keyof StepInput]: StepInput[Key] };
  private readonly sweep = new StirSweep();

  constructor({ solver, renderer }: Engine, { definition, parameters }: RunDefinition) {
    this.simulation = solver.createSimulation(definition, parameters);
    this.view = renderer.createView(this.simulation);
    this.parameters = parameters;
    this.settings = { parameters, roll: 0 };
    this.input = { parameters, stroke: null, pour: null, settings: this.settings };
  }

  reset({ definition, parameters }: RunDefinition): void {
    this.simulation.reset(definition, parameters);
    this.parameters = parameters;
    this.samples = [];
  }

  restartRecording(isRecorded: boolean): void {
    this.timeline?.recording.dispose();
    this.timeline = isRecorded ? new Timeline(this.simulation) : null;
  }

  /** Passes on only the changed values, so that the scene's events stay in effect. Returns whether any changed. */
  updateParameters(parameters: PhysicsParameters): boolean {
    const changes = findParameterChanges(this.parameters, parameters);
    this.parameters = parameters;
    if (!changes || this.timeline?.replayedInput) return false;
    this.simulation.setParameters(changes);
    return true;
  }

  /** Replays the recorded step after a rewind, unless there is live input. */
  advanceStep(stroke: FrameStroke | null = null, pour: PourInput | null = null): void {
    const { simulation, timeline, input } = this;
    if (timeline?.canReplay && !stroke && !pour) return timeline.replayStep();
    this.stopReplay();
    simulation.setStir(stroke && this.sweep.getSegment(stroke, simulation.issuedStepCount));
    simulation.setPour(pour);
    input.parameters = simulation.parameters;
    input.stroke = stroke;
    input.pour = pour;
    input.settings = this.settings;
    timeline?.recordStep(input);
    simulation.advanceStep();
  }

  /** Replaces replayed input with the controls' parameters. Returns whether there was any. */
  stopReplay(): boolean {
    if (!this.timeline?.replayedInput) return false;
    this.timeline.replayedInput = null;
    this.simulation.setParameters(this.parameters);
    this.clearLiveInput();
    return true;
  }

  clearLiveInput(): void {
    this.simulation.setStir(null);
    this.simulation.setPour(null);
  }

  hasFinished({ stopTime = Infinity }: Experiment): boolean {
    return this.simulation.clock.time >= stopTime;
  }

  /** The simulated time at which the run must be measured before it may continue. */
  getNextStopTime({ sampleTimes, stopTime = Infinity }: Experiment): number {
    return Math.min(sampleTimes?.[this.samples.length] ?? Infinity, stopTime);
  }

  /** Call after a readback. Records the result for every sample time that the run has reached. */
  collectMeasurements({ sampleTimes }: Experiment): Measurements | null {
    const measurements = this.simulation.collectMeasurements();
    this.timeline?.recordMoment();
    while (measurements && measurements.time >= (sampleTimes?.[this.samples.length] ?? Infinity)) {
      this.samples = [...this.samples, measurements];
    }
    return measurements;
  }

  dispose(): void {
    this.timeline?.recording.dispose();
    this.view.dispose();
    this.simulation.dispose();
  }
}
