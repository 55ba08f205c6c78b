import type { ClockReading, Measurements } from '../../model/measurements';
import type { PhysicsParameters } from '../../model/physics';
import { isFlooded, type PourInput, type SceneDefinition, type StirInput } from '../../model/sceneDefinition';
import { ZERO_VECTOR, type Vec3 } from '../../model/vector';
import { MeasurementChannels } from '../measurement/channels';
import {
  MAX_STEPS_PER_FRAME,
  PROBE_CAPACITY,
  type MeasurementDetail,
  type Simulation,
  type Snapshot,
} from '../simulationTypes';
import { ClockHistory } from './clockHistory';
import { computeAppliedGravity, type Inputs } from './inputs';
import { createGeometry, type Geometry } from './scene/buildGeometry';
import { applyEvents, findScriptPosition, type ScriptPosition } from './script';
import { createState, listStateTargets, type State } from './state';
import {
  chooseCycleCounts,
  COLD_CYCLE_COUNT,
  computeGuessScale,
  countCycles,
  countDiffusionSweeps,
  type CycleCounts,
  type StepPlan,
} from './stepPlan';
import type { BoundSimulation, Workspace } from './workspace';

export class GpuSimulation implements Simulation, BoundSimulation {
  issuedStepCount = 0;
  resetCount = 0;
  readonly state: State;
  readonly geometry: Geometry;
  private readonly channels: MeasurementChannels;
  private readonly history = new ClockHistory();
  private readonly plan: StepPlan = {
    movesLiquid: true,
    hasForces: false,
    sweepCount: 0,
    cycleCount: 0,
    guessScale: 0,
  };
  inputs: Inputs;
  stir: StirInput | null = null;
  revision = 0;
  private script: ScriptPosition;
  private appliedGravity = ZERO_VECTOR;
  /** The applied gravity of the last step, or null when that step solved no pressure. */
  private solvedGravity: Vec3 | null = null;
  private hasFreeVolume = true;
  private cycleCounts: CycleCounts = { shortStep: 0, longStep: 0, increment: 0 };
  private probes: readonly Vec3[] = [];

  constructor(
    private readonly workspace: Workspace,
    definition: SceneDefinition,
    parameters: PhysicsParameters,
  ) {
    this.state = createState(workspace.context);
    this.geometry = createGeometry(workspace.context);
    this.channels = new MeasurementChannels(workspace.context.device.readback, workspace.measurementPasses);
    this.inputs = { definition, parameters, pour: null, commands: [] };
    this.script = findScriptPosition(definition, -Infinity);
    this.reset(definition, parameters);
  }

  get definition(): SceneDefinition {
    return this.inputs.definition;
  }

  get parameters(): PhysicsParameters {
    return this.inputs.parameters;
  }

  get clock(): ClockReading {
    return this.history.reading;
  }

  reset(definition: SceneDefinition, parameters: PhysicsParameters): void {
    this.resetCount++;
    this.issuedStepCount = 0;
    this.solvedGravity = null;
    this.stir = null;
    this.hasFreeVolume = !isFlooded(definition);
    this.cycleCounts = chooseCycleCounts(definition);
    this.history.copyFrom(new ClockHistory());
    this.channels.cancelRequest();

    // The initial projection only makes the velocity divergence-free: no force or command acts in it.
    this.inputs = { definition, parameters: { ...parameters, pressureOn: true }, pour: null, commands: [] };
    this.workspace.initializeState(this);

    this.changeInputs({ parameters });
    this.script = findScriptPosition(definition, -Infinity);
    this.advanceScript();
  }

  setParameters(changes: Partial<PhysicsParameters>): void {
    this.changeInputs({ parameters: { ...this.parameters, ...changes } });
  }

  setStir(stir: StirInput | null): void {
    if (stir ?? this.stir) this.revision = this.workspace.createRevision();
    this.stir = stir;
  }

  setPour(pour: PourInput | null): void {
    if (pour !== this.inputs.pour) this.changeInputs({ pour });
  }

  setProbes(positions: readonly Vec3[]): void {
    if (positions.length > PROBE_CAPACITY) {
      throw new RangeError(`positions must hold at most ${PROBE_CAPACITY} probes, received ${positions.length}`);
    }
    this.probes = positions;
  }

  canAdvance(stopTime = Infinity): boolean {
    const hasHistoryRoom = this.issuedStepCount - this.clock.stepCount < MAX_STEPS_PER_FRAME;
    return (
      hasHistoryRoom && this.history.getLatestTime(this.issuedStepCount) < Math.min(stopTime, this.script.barrierTime)
    );
  }

  advanceStep(): void {
    this.runTrialStep();
    this.hasFreeVolume = this.plan.movesLiquid;
    this.solvedGravity = this.parameters.pressureOn ? this.appliedGravity : null;
    this.workspace.commitStep(this, this.plan.movesLiquid);
    this.issuedStepCount++;
  }

  requestMeasurements(detail: MeasurementDetail): void {
    this.channels.requestClock(this.state.motion.clock, this.issuedStepCount);
    if (detail === 'clock') return;
    if (this.probes.length > 0) this.bindTerms();
    else this.bindFields();
    this.channels.requestDetails(this.probes, this.inputs);
  }

  collectMeasurements(): Measurements | null {
    const measurements = this.channels.collectMeasurements(this.history);
    if (this.clock.time >= this.script.expiryTime) this.advanceScript();
    return measurements;
  }

  bindFields(): void {
    if (this.issuedStepCount === 0) this.runTrialStep();
    this.workspace.bindFields(this);
  }

  bindTerms(): void {
    this.runTrialStep();
    this.bindFields();
  }

  saveSnapshot(): Snapshot {
    const { workspace, inputs, script, solvedGravity, hasFreeVolume, issuedStepCount } = this;
    if (issuedStepCount !== this.clock.stepCount) {
      throw new Error(`saveSnapshot needs clock.stepCount ${issuedStepCount}, received ${this.clock.stepCount}`);
    }
    const state = createState(workspace.context);
    const history = new ClockHistory();
    workspace.copyState(this.state, state);
    history.copyFrom(this.history);
    return {
      clock: history.reading,
      restore: () => {
        workspace.copyState(state, this.state);
        this.history.copyFrom(history);
        this.channels.cancelRequest();
        Object.assign(this, {
          script,
          solvedGravity,
          hasFreeVolume,
          issuedStepCount,
          stir: null,
          resetCount: this.resetCount + 1,
        });
        this.changeInputs(inputs);
      },
      dispose: () => {
        for (const target of listStateTargets(state)) workspace.context.device.deleteTarget(target);
      },
    };
  }

  dispose(): void {
    const targets = [...listStateTargets(this.state), this.geometry.fine, ...this.geometry.coarse];
    for (const target of targets) this.workspace.context.device.deleteTarget(target);
    this.channels.dispose();
  }

  private changeInputs(changes: Partial<Inputs>): void {
    this.inputs = { ...this.inputs, ...changes };
    this.revision = this.workspace.createRevision();
    this.appliedGravity = computeAppliedGravity(this.inputs);
  }

  private advanceScript(): void {
    const parameters = applyEvents(this.definition, this.parameters, this.script.time, this.clock.time);
    this.script = findScriptPosition(this.definition, this.clock.time);
    this.changeInputs({ parameters, commands: this.script.commands });
  }

  private planStep(): void {
    const { plan, history, issuedStepCount, solvedGravity, stir } = this;
    const { parameters, pour } = this.inputs;
    const { gridSize } = this.workspace.context;
    const timeStep = history.getLaggedTimeStep(issuedStepCount);
    plan.movesLiquid = this.hasFreeVolume || !parameters.pressureOn;
    plan.hasForces =
      stir !== null || pour !== null || history.getLatestTime(issuedStepCount + 2) > this.script.firstStartTime;
    plan.sweepCount = countDiffusionSweeps(parameters.viscosity, timeStep, gridSize);
    plan.guessScale = solvedGravity ? computeGuessScale(solvedGravity, this.appliedGravity) : 0;
    const warmCycleCount = countCycles(this.cycleCounts, parameters.gravity, timeStep, gridSize);
    const cycleCount = plan.guessScale === 0 ? COLD_CYCLE_COUNT : warmCycleCount;
    plan.cycleCount = parameters.pressureOn ? cycleCount : 0;
  }

  private runTrialStep(): void {
    this.planStep();
    this.workspace.runTrialStep(this, this.plan);
  }
}
