import {
  MAX_STEPS_PER_FRAME,
  type MeasurementDetail,
  type Simulation,
  type Snapshot,
} from '../../src/engine/simulationTypes';
import type { Measurements } from '../../src/model/measurements';
import { MAX_TIME_STEP, type PhysicsParameters } from '../../src/model/physics';
import type { PourInput, SceneDefinition, StirInput } from '../../src/model/sceneDefinition';
import { ZERO_VECTOR, type Vec3 } from '../../src/model/vector';

export interface FakeStep {
  readonly timeStep: number;
  readonly parameters: PhysicsParameters;
  readonly stir: StirInput | null;
  readonly pour: PourInput | null;
}

/** Follows the clock and readback protocol of `Simulation`, and records its input. It has no fluid. */
export class FakeSimulation implements Simulation {
  readonly clock = { time: 0, stepCount: 0, timeStep: MAX_TIME_STEP, maxSpeed: 0, isFinite: true };
  resetCount = 0;
  steps: FakeStep[] = [];
  probes: readonly Vec3[] = [];
  fullRequestCount = 0;
  /** Snapshots that have not been disposed. */
  snapshotCount = 0;
  /** Values that the following measurements report. */
  overrides: Partial<Measurements> = {};
  private stir: StirInput | null = null;
  private pour: PourInput | null = null;
  private time = 0;
  private request: { detail: MeasurementDetail; time: number; stepCount: number; probeCount: number } | null = null;

  constructor(
    public definition: SceneDefinition,
    public parameters: PhysicsParameters,
    private readonly getTimeStep: (stepIndex: number, parameters: PhysicsParameters) => number,
    private readonly onStep: () => void,
  ) {}

  get issuedStepCount(): number {
    return this.steps.length;
  }

  reset(definition: SceneDefinition, parameters: PhysicsParameters): void {
    Object.assign(this, { definition, parameters, steps: [], overrides: {}, time: 0, request: null });
    Object.assign(this.clock, { time: 0, stepCount: 0, isFinite: true });
    this.stir = this.pour = null;
    this.resetCount++;
  }

  setParameters(changes: Partial<PhysicsParameters>): void {
    this.parameters = { ...this.parameters, ...changes };
  }

  setStir(stir: StirInput | null): void {
    this.stir = stir && { from: [...stir.from], to: [...stir.to], velocity: stir.velocity };
  }

  setPour(pour: PourInput | null): void {
    this.pour = pour;
  }

  setProbes(positions: readonly Vec3[]): void {
    this.probes = positions;
  }

  canAdvance(stopTime = Infinity): boolean {
    const unreadCount = this.steps.length - this.clock.stepCount;
    return unreadCount < MAX_STEPS_PER_FRAME && this.clock.time + unreadCount * MAX_TIME_STEP < stopTime;
  }

  advanceStep(): void {
    const timeStep = this.getTimeStep(this.steps.length, this.parameters);
    this.steps.push({ timeStep, parameters: this.parameters, stir: this.stir, pour: this.pour });
    this.time += timeStep;
    this.onStep();
  }

  requestMeasurements(detail: MeasurementDetail): void {
    this.request = { detail, time: this.time, stepCount: this.steps.length, probeCount: this.probes.length };
    if (detail === 'full') this.fullRequestCount++;
  }

  collectMeasurements(): Measurements | null {
    if (!this.request) return null;
    const { detail, time, stepCount, probeCount } = this.request;
    const { isFinite = true, maxSpeed = 0 } = this.overrides;
    this.request = null;
    Object.assign(this.clock, { time, stepCount, timeStep: this.getTimeStep(stepCount, this.parameters), isFinite });
    if (detail === 'clock') return null;
    const range = { min: 0, max: maxSpeed };
    return {
      ...this.clock,
      volume: 0.5,
      isFull: false,
      kineticEnergy: 0,
      centerOfMass: [0.5, 0.25, 0.5],
      solidForce: { pressure: ZERO_VECTOR, viscous: ZERO_VECTOR, buoyancy: 0 },
      ranges: { speed: range, pressure: range, dynamicPressure: range, vorticity: range },
      probes: Array.from({ length: probeCount }, () => null),
      probeMedia: Array.from({ length: probeCount }, () => 'air'),
      ...this.overrides,
    };
  }

  saveSnapshot(): Snapshot {
    const { parameters, pour, time } = this;
    const [clock, steps] = [{ ...this.clock }, [...this.steps]];
    this.snapshotCount++;
    return {
      clock,
      restore: () => {
        Object.assign(this, { parameters, stir: null, pour, time, steps: [...steps], request: null });
        Object.assign(this.clock, clock);
        this.resetCount++;
      },
      dispose: () => void this.snapshotCount--,
    };
  }

  bindFields(): void {}
  bindTerms(): void {}
  dispose(): void {}
}
