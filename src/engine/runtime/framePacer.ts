import type { Clock } from '../../services/clock';
import { RenderScale } from './renderScale';
import type { Experiment, RuntimeControls } from './runtimeTypes';
import { MAX_FRAME_TIME, StepBudget } from './stepBudget';

/** Times each frame from one readback to the next, and lowers first the render scale, then the step budget. */
export class FramePacer {
  readonly renderScale = new RenderScale();
  stepBudget = new StepBudget();
  private runs: Experiment['runs'] = [];
  private frameStartTime: number;
  /** The steps of the frame being timed. Null when its duration says nothing about the cost of an ordinary frame. */
  private timedStepCount: number | null = null;
  private isTimedFrameLimited = false;

  constructor(private readonly clock: Clock) {
    this.frameStartTime = clock.getTime();
  }

  /** Discards the time since the last frame. Call when the loop has been idle or suspended. */
  restartTiming(): void {
    this.frameStartTime = this.clock.getTime();
    this.timedStepCount = null;
  }

  /** Keeps the budget unless the scenes have changed. */
  restartExperiment({ runs }: Experiment): void {
    const isSameWork =
      runs.length === this.runs.length &&
      runs.every(({ definition }, index) => definition === this.runs[index]?.definition);
    if (!isSameWork) this.stepBudget = new StepBudget();
    this.runs = runs;
    this.restartTiming();
  }

  /** Call when the readback has returned. Returns the real time in ms that the new frame must cover. */
  startFrame({ experiment, viewSize, speed }: RuntimeControls): number {
    const { renderScale, stepBudget, timedStepCount, frameStartTime } = this;
    this.restartTiming();
    const frameTime = this.frameStartTime - frameStartTime;
    if (timedStepCount === null) return Math.min(frameTime, MAX_FRAME_TIME);
    const { isHidden = false } = experiment;
    if (isHidden || renderScale.isAtMinimum || frameTime <= MAX_FRAME_TIME) {
      stepBudget.recordFrame(frameTime, timedStepCount, isHidden ? 1 : speed, this.isTimedFrameLimited);
    }
    if (!isHidden) renderScale.recordFrame(frameTime, viewSize.pixelRatio, stepBudget.isExhausted);
    return frameTime;
  }

  /** Marks the current frame as an ordinary one, which ran `stepCount` steps. */
  timeFrame(stepCount: number, isLimitedByBudget = false): void {
    this.isTimedFrameLimited = isLimitedByBudget;
    this.timedStepCount = stepCount;
  }
}
