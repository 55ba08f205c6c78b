import type { StirInput } from '../../model/sceneDefinition';
import { ZERO_VECTOR } from '../../model/vector';
import { createMeasurementPasses, type MeasurementPasses } from '../measurement/passes';
import type { SolverContext } from './context';
import { createStateCopier, type CopyState } from './copyState';
import { applyStreamSpeed, loadInputs, loadLiveStir, type Inputs } from './inputs';
import type { Geometry } from './scene/buildGeometry';
import { bindState, createState, type State } from './state';
import { createStepper, type Stepper } from './step';
import type { StepPlan } from './stepPlan';

/** The parts of a simulation that the GPU reads. */
export interface BoundSimulation {
  readonly state: State;
  readonly geometry: Geometry;
  readonly inputs: Inputs;
  readonly stir: StirInput | null;
  /** From `createRevision`, at the last change of `inputs` or `stir`. */
  readonly revision: number;
  readonly issuedStepCount: number;
}

/** The passes and spare textures that the simulations of one solver share. It remembers what it last computed. */
export class Workspace {
  readonly measurementPasses: MeasurementPasses;
  private readonly drawCopy: CopyState;
  private readonly stepper: Stepper;
  /** Receives each trial step. Committing the step swaps it with the simulation's state. */
  private readonly next: State;
  private revisionCount = 0;
  /** The revision of the trial step in `next`, and that of `currentFractionField`. */
  private trialRevision: number | null = null;
  private synchronizedRevision: number | null = null;
  private loadedInputs: Inputs | null = null;
  private boundState: State | null = null;

  constructor(readonly context: SolverContext) {
    this.stepper = createStepper(context);
    this.drawCopy = createStateCopier(context);
    this.measurementPasses = createMeasurementPasses(context);
    this.next = createState(context);
  }

  createRevision(): number {
    return ++this.revisionCount;
  }

  /** Puts the scene's state at t = 0 into the simulation. Gravity does not act in the first projection. */
  initializeState(simulation: BoundSimulation): void {
    const { uniforms } = this.context;
    this.boundState = null;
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

  copyState(source: State, destination: State): void {
    if (destination === this.boundState) this.boundState = null;
    this.drawCopy(source, destination);
  }

  /** Computes the next step, unless it is there already. Changes no state. */
  runTrialStep(simulation: BoundSimulation, plan: StepPlan): void {
    const { uniforms } = this.context;
    this.bindUniforms(simulation);
    if (this.trialRevision === simulation.revision) return;
    uniforms.fusedDiffusionFlag.setScalar(Number(plan.sweepCount === 0));
    this.stepper.computeStep(simulation.state, this.next, simulation.geometry, plan);
    this.trialRevision = simulation.revision;
  }

  commitStep({ state }: BoundSimulation, includesLiquid: boolean): void {
    const { liquid, motion } = state;
    state.motion = this.next.motion;
    this.next.motion = motion;
    this.trialRevision = null;
    this.synchronizedRevision = null;
    if (!includesLiquid) return;
    state.liquid = this.next.liquid;
    this.next.liquid = liquid;
  }

  /** The state at t = 0 has no pressure yet: run the trial step first, whose pressure stands in for it. */
  bindFields(simulation: BoundSimulation): void {
    const { motion } = simulation.issuedStepCount === 0 ? this.next : simulation.state;
    this.bindUniforms(simulation);
    this.context.uniforms.solvedPressureField.texture = motion.pressure.texture;
    if (this.synchronizedRevision !== simulation.revision) this.stepper.synchronizeFraction();
    this.synchronizedRevision = simulation.revision;
  }

  private bindUniforms({ state, geometry, inputs, stir, revision, issuedStepCount }: BoundSimulation): void {
    const { uniforms } = this.context;
    // A trial step with other inputs may have shaded tiles that the state's masks do not record.
    const isSuperseded = (this.trialRevision ?? revision) !== revision;
    if (isSuperseded || state !== this.boundState) this.context.drawnMaskSteps.clear();
    this.boundState = state;
    if (this.loadedInputs !== inputs) loadInputs(this.context, inputs);
    this.loadedInputs = inputs;
    loadLiveStir(uniforms, stir);
    bindState(uniforms, state);
    uniforms.completedStepCount.setScalar(issuedStepCount);
    uniforms.apertureField.texture = geometry.fine.texture;
    uniforms.solidField.texture = geometry.fine.secondTexture;
  }
}
