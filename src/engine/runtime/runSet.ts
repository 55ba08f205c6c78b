import type { Vec3 } from '../../model/vector';
import { directGravity, Run } from './run';
import type { Engine, Experiment, Probe, RuntimeControls } from './runtimeTypes';

/** Keeps the simulations in agreement with the controls. Restarts reuse them, and so allocate no textures. */
export class RunSet {
  runs: readonly Run[] = [];
  /** The controls' probes, followed by their hidden probes. */
  probes: readonly Probe[] = [];
  private probeControls: RuntimeControls | null = null;
  private resetCount: number | null = null;
  private singleStepCount = 0;

  constructor(private readonly engine: Engine) {}

  hasFinished(experiment: Experiment): boolean {
    return this.runs.every((run) => run.hasFinished(experiment));
  }

  needsRestart({ resetCount }: RuntimeControls): boolean {
    return resetCount !== this.resetCount;
  }

  hasPendingStep({ singleStepCount }: RuntimeControls): boolean {
    return singleStepCount > this.singleStepCount;
  }

  restartRuns(controls: RuntimeControls, gravityDirection: Vec3 | null): void {
    const { experiment, resetCount } = controls;
    for (const run of this.runs.slice(experiment.runs.length)) run.dispose();
    this.runs = experiment.runs.map(({ definition, parameters }, index) => {
      const runDefinition = { definition, parameters: directGravity(parameters, gravityDirection) };
      const run = this.runs[index];
      run?.reset(runDefinition);
      return run ?? new Run(this.engine, runDefinition);
    });
    this.runs[0]?.restartRecording(experiment.isRecorded ?? false);
    this.setProbes(controls);
    // A new engine restarts without a reset, and must not repeat the single steps of the previous one.
    this.singleStepCount = this.resetCount === null ? controls.singleStepCount : 0;
    this.resetCount = resetCount;
  }

  /** Returns whether a parameter has changed. */
  updateParameters(experiment: Experiment, gravityDirection: Vec3 | null): boolean {
    let hasChanged = false;
    experiment.runs.forEach(({ parameters }, index) => {
      if (this.runs[index]?.updateParameters(directGravity(parameters, gravityDirection))) hasChanged = true;
    });
    return hasChanged;
  }

  /** Runs one requested single step, and returns whether a run advanced. The step waits if it needs a readback first. */
  advanceSingleStep(controls: RuntimeControls): boolean {
    if (!this.hasPendingStep(controls)) return false;
    const { experiment } = controls;
    const runs = this.runs.filter((run) => !run.hasFinished(experiment));
    if (!runs.every((run) => run.simulation.canAdvance(run.getNextStopTime(experiment)))) return false;
    for (const run of runs) run.advanceStep();
    this.singleStepCount++;
    return runs.length > 0;
  }

  discardPendingSteps({ singleStepCount }: RuntimeControls): void {
    this.singleStepCount = singleStepCount;
  }

  /** Returns whether a probe has changed. */
  updateProbes(controls: RuntimeControls): boolean {
    const previous = this.probeControls;
    const hasChanged = controls.probes !== previous?.probes || controls.hiddenProbes !== previous.hiddenProbes;
    if (hasChanged) this.setProbes(controls);
    return hasChanged;
  }

  private setProbes(controls: RuntimeControls): void {
    this.probeControls = controls;
    this.probes = controls.hiddenProbes.length > 0 ? [...controls.probes, ...controls.hiddenProbes] : controls.probes;
    const positions = this.probes.map(({ position }) => position);
    for (const { simulation } of this.runs) simulation.setProbes(positions);
  }
}
