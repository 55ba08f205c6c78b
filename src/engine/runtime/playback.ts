import type { PourInput, StirInput } from '../../model/sceneDefinition';
import { MAX_STEPS_PER_FRAME } from '../simulationTypes';
import type { Run } from './run';
import type { Experiment, LiveInput, RuntimeControls } from './runtimeTypes';
import { StepPlanner } from './stepPlanner';

/** Simulated seconds by which a run may trail the target time and still catch up. */
const MAX_BACKLOG = 0.05;

/** Advances runs toward one target time. Steps are never shortened: the remainder carries over to the next frame. */
export class Playback {
  /** The live input of the latest steps. */
  stir: StirInput | null = null;
  pour: PourInput | null = null;
  /** How far the latest `advanceRuns` moved the target time, in simulated s. */
  advancedTime = 0;
  /** True when the latest `advanceRuns` is expected to have brought a run to its next stop time. */
  hasReachedStop = false;
  /** True when the budget kept the latest `advanceRuns` from covering its real time. */
  isLimited = false;
  private targetTime: number | null = null;
  private readonly planner = new StepPlanner();

  constructor(private readonly input: LiveInput) {}

  /** Drops the backlog and the live input. Returns whether live input was acting. */
  stopRuns(runs: readonly Run[]): boolean {
    const hadInput = this.stir !== null || this.pour !== null;
    this.targetTime = null;
    this.planner.restartPlan();
    this.stir = this.pour = null;
    if (hadInput) for (const run of runs) run.clearLiveInput();
    return hadInput;
  }

  /** Issues the steps for `realTime` seconds, within `stepBudget`, and returns their count. Call after a readback. */
  advanceRuns(allRuns: readonly Run[], controls: RuntimeControls, realTime: number, stepBudget: number): number {
    const { experiment } = controls;
    const runs = allRuns.filter((run) => !run.hasFinished(experiment));
    let earliestTime = Infinity;
    let minTimeStep = Infinity;
    let stepRate = 0;
    for (const { simulation } of runs) {
      earliestTime = Math.min(earliestTime, simulation.clock.time);
      minTimeStep = Math.min(minTimeStep, simulation.clock.timeStep);
      stepRate += 1 / simulation.clock.timeStep;
    }
    const speed = experiment.isHidden ? 1 : controls.speed;
    const maxDuration = speed * Math.min(stepBudget / stepRate, MAX_STEPS_PER_FRAME * minTimeStep);
    const duration = experiment.isHidden ? maxDuration : Math.min(speed * realTime, maxDuration);
    const previousTarget = this.targetTime ?? earliestTime;
    const targetTime = Math.min(previousTarget, earliestTime + MAX_BACKLOG) + duration;
    this.targetTime = targetTime;
    this.advancedTime = targetTime - previousTarget;
    this.hasReachedStop = false;
    this.isLimited = duration === maxDuration;

    this.planner.startFrame(realTime, this.isLimited);
    const stepCounts = runs.map(({ simulation }) =>
      Math.min(this.planner.countSteps(simulation, targetTime), Math.ceil(maxDuration / simulation.clock.timeStep)),
    );
    if (stepCounts.some((count) => count > 0)) {
      this.stir = this.input.sampleStir();
      this.pour = this.input.samplePour();
    }
    const timeRatio = duration < realTime ? duration / realTime : 1;
    return runs.reduce(
      (sum, run, index) => sum + this.issueSteps(run, experiment, stepCounts[index] ?? 0, timeRatio),
      0,
    );
  }

  private issueSteps(run: Run, experiment: Experiment, stepCount: number, timeRatio: number): number {
    const { simulation } = run;
    const stopTime = run.getNextStopTime(experiment);
    const stroke = this.stir && { ...this.stir, startStepCount: simulation.issuedStepCount, stepCount, timeRatio };
    let stepIndex = 0;
    for (; stepIndex < stepCount && simulation.canAdvance(stopTime); stepIndex++) {
      // Live steps follow a replay in the next frame, when the controls hold its last settings.
      if (stepIndex > 0 && run.timeline?.isReplayComplete) break;
      run.advanceStep(stroke, this.pour);
    }
    if (simulation.clock.time + stepIndex * simulation.clock.timeStep >= stopTime) this.hasReachedStop = true;
    return stepIndex;
  }
}
