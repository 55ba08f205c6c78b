import { ZERO_VECTOR, type Vec3 } from '../../model/vector';
import { createMeasurementPasses, type MeasurementPasses } from '../measurement/passes';
import type { SolverContext } from './context';
import { createStateCopier, type CopyState } from './copyState';
import { applyStreamSpeed, loadInputs, type Inputs } from './inputs';
import type { Geometry } from './scene/buildGeometry';
import { bindState, createState, type State } from './state';
import { createStepper, type Stepper } from './step';
import type { StepPlan } from './stepPlan';

/** The parts of a simulation that the GPU reads. */
export interface BoundSimulation {
  readonly state: State;
  readonly geometry: Geometry;
  readonly inputs: Inputs;
  readonly issuedStepCount: number;
}

/** The passes and spare textures that the simulations of one solver share. It remembers what it last computed. */
export class Workspace {
  readonly copyState: CopyState;
  readonly measurementPasses: MeasurementPasses;
  private readonly stepper: Stepper;
  /** Receives each trial step. Committing the step swaps it with the simulation's state. */
  private readonly next: State;
  /** The inputs of the trial step in `next`, those of `currentFractionField`, and those in the uniforms. */
  private trialInputs: Inputs | null = null;
  private synchronizedInputs: Inputs | null = null;
  private loadedInputs: Inputs | null = null;

  constructor(readonly context: SolverContext) {
    this.stepper = createStepper(context);
    this.copyState = createStateCopier(context);
    this.measurementPasses = createMeasurementPasses(context);
    this.next = createState(context);
  }

  /** Puts the scene's state at t = 0 into the simulation. Gravity does not act in the first projection. */
  initializeState(simulation: BoundSimulation): void {
    const { uniforms } = this.context;
    this.bindUniforms(simulation);
    uniforms.appliedGravity.setVector(ZERO_VECTOR);
    uniforms.completedStepCount.setScalar(-1);
    uniforms.resetFlag.setScalar(1);
    this.stepper.computeInitialState(
      simulation.state,
      this.next,
      simulation.geometry,
      applyStreamSpeed(simulation.inputs),
    );
    uniforms.resetFlag.setScalar(0);
    this.commitStep(simulation, true);
  }

  /** Computes the next step, unless it is there already. Changes no state. */
  runTrialStep(simulation: BoundSimulation, plan: StepPlan, previousGravity: Vec3): void {
    const { uniforms } = this.context;
    this.bindUniforms(simulation);
    if (this.trialInputs === simulation.inputs) return;
    uniforms.previousAppliedGravity.setVector(previousGravity);
    uniforms.fusedDiffusionFlag.setScalar(Number(plan.sweepCount === 0));
    this.stepper.computeStep(simulation.state, this.next, simulation.geometry, plan);
    this.trialInputs = simulation.inputs;
  }

  commitStep({ state }: BoundSimulation, includesLiquid: boolean): void {
    const { liquid, motion } = state;
    state.motion = this.next.motion;
    this.next.motion = motion;
    this.trialInputs = null;
    this.synchronizedInputs = null;
    if (!includesLiquid) return;
    state.liquid = this.next.liquid;
    this.next.liquid = liquid;
  }

  /** The state at t = 0 has no pressure yet: run the trial step first, whose pressure stands in for it. */
  bindFields(simulation: BoundSimulation): void {
    const { motion } = simulation.issuedStepCount === 0 ? this.next : simulation.state;
    this.bindUniforms(simulation);
    this.context.uniforms.solvedPressureField.texture = motion.pressure.texture;
    if (this.synchronizedInputs !== simulation.inputs) this.stepper.synchronizeFraction();
    this.synchronizedInputs = simulation.inputs;
  }

  private bindUniforms({ state, geometry, inputs, issuedStepCount }: BoundSimulation): void {
    const { uniforms } = this.context;
    if (this.loadedInputs !== inputs) loadInputs(this.context, inputs);
    this.loadedInputs = inputs;
    bindState(uniforms, state);
    uniforms.completedStepCount.setScalar(issuedStepCount);
    uniforms.apertureField.texture = geometry.fine.texture;
    uniforms.solidField.texture = geometry.fine.secondTexture;
  }
}
