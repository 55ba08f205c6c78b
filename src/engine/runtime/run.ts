import type { Measurements } from '../../model/measurements';
import type { PhysicsParameters } from '../../model/physics';
import { computeLength, scaleVector, type Vec3 } from '../../model/vector';
import type { RendererView } from '../renderer/rendererTypes';
import type { Simulation } from '../simulationTypes';
import type { Engine, Experiment, RunDefinition } from './runtimeTypes';

/** Returns `parameters` with gravity turned to `direction`. */
export function directGravity(parameters: PhysicsParameters, direction: Vec3 | null): PhysicsParameters {
  return direction ? { ...parameters, gravity: scaleVector(direction, computeLength(parameters.gravity)) } : parameters;
}

/** One simulation, its display state and its measurements. */
export class Run {
  readonly simulation: Simulation;
  readonly view: RendererView;
  samples: readonly Measurements[] = [];
  /** As last set from outside. `simulation.parameters` also holds the changes made by the scene's events. */
  private parameters: PhysicsParameters;

  constructor({ solver, renderer }: Engine, { definition, parameters }: RunDefinition) {
    this.simulation = solver.createSimulation(definition, parameters);
    this.view = renderer.createView(this.simulation);
    this.parameters = parameters;
  }

  reset({ definition, parameters }: RunDefinition): void {
    this.simulation.reset(definition, parameters);
    this.parameters = parameters;
    this.samples = [];
  }

  /** Passes on only the changed values, so that the scene's events stay in effect. Returns whether any changed. */
  updateParameters(parameters: PhysicsParameters): boolean {
    const previous = this.parameters;
    if (parameters === previous) return false;
    this.parameters = parameters;
    const changes = Object.entries(parameters).filter(([key, value]) =>
      key === 'gravity'
        ? parameters.gravity.some((component, axis) => component !== previous.gravity[axis])
        : value !== previous[key as keyof PhysicsParameters],
    );
    if (changes.length > 0) this.simulation.setParameters(Object.fromEntries(changes));
    return changes.length > 0;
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
    while (measurements && measurements.time >= (sampleTimes?.[this.samples.length] ?? Infinity)) {
      this.samples = [...this.samples, measurements];
    }
    return measurements;
  }

  dispose(): void {
    this.view.dispose();
    this.simulation.dispose();
  }
}
