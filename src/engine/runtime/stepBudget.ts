import { clampNumber } from '../../model/vector';
import { MAX_STEPS_PER_FRAME } from '../simulationTypes';

/** Longest frame in ms that the solver may cause, unless rendering alone takes more than half of it. */
export const MAX_FRAME_TIME = 40;
/** Enough for two runs. */
const MAX_BUDGET = 2 * MAX_STEPS_PER_FRAME;
/** Frames after which the render time is measured again. */
const RENDER_TIME_LIFETIME = 30;
/** Consecutive frames within the budget that show a device to keep up. One alone may just have been short. */
const RECOVERY_FRAME_COUNT = 4;
const PACE_SMOOTHING = 0.2;

interface Pace {
  readonly budget: number;
  /** ms. */
  readonly frameTime: number;
}

/**
 * The steps that a frame may run at full speed, over all runs. Only whole frames can be timed, so the render time is
 * that of the latest frame without steps, and the rest of a frame is attributed to its steps.
 */
export class StepBudget {
  value = MAX_BUDGET;
  /**
   * The mean of the latest full-speed frames, while the budget is exhausted. Half speed keeps both values: a larger
   * budget or more frames in the freed time would cancel the slowdown.
   */
  fullSpeedPace: Pace | null = null;
  private renderTime = 0;
  private renderTimeAge = Infinity;
  private isOverloaded = false;
  private unlimitedFrameCount = Infinity;

  /** True while the budget slows simulated time. */
  get isExhausted(): boolean {
    return this.unlimitedFrameCount < RECOVERY_FRAME_COUNT;
  }

  /** True when the next frame should draw without stepping. */
  get needsRenderTime(): boolean {
    return this.isOverloaded && this.renderTimeAge >= RENDER_TIME_LIFETIME;
  }

  recordFrame(frameTime: number, stepCount: number, speed: number, isLimited: boolean): void {
    this.renderTime = stepCount === 0 ? frameTime : Math.min(this.renderTime, frameTime);
    this.renderTimeAge = stepCount === 0 ? 0 : this.renderTimeAge + 1;
    if (stepCount === 0) return;
    this.unlimitedFrameCount = isLimited ? 0 : this.unlimitedFrameCount + 1;
    if (!this.isExhausted) this.fullSpeedPace = null;
    if (speed < 1 && this.fullSpeedPace) return this.holdBudget(this.fullSpeedPace);
    this.isOverloaded = isLimited && frameTime > MAX_FRAME_TIME;
    this.value = clampNumber(Math.sqrt(this.value * this.estimateBudget(frameTime, stepCount)), 1, MAX_BUDGET);
    if (speed === 1 && isLimited) this.recordPace(frameTime, stepCount);
  }

  private estimateBudget(frameTime: number, stepCount: number): number {
    const { renderTime, value } = this;
    const solverTime = Math.max(MAX_FRAME_TIME - renderTime, renderTime);
    const affordableCount = Math.min((stepCount * solverTime) / (frameTime - renderTime), 4 * value);
    // The display interval inflates a short frame, so such a frame only proves a lower bound.
    return frameTime <= renderTime + solverTime ? Math.max(affordableCount, value) : affordableCount;
  }

  private recordPace(frameTime: number, stepCount: number): void {
    const previous = this.fullSpeedPace;
    // A change that rounding to whole steps cannot explain starts a new mean.
    const isSteady = previous && Math.abs(stepCount - previous.budget) <= 1 + previous.budget / 3;
    const mean = isSteady ? previous : { budget: stepCount, frameTime };
    this.fullSpeedPace = {
      budget: mean.budget + PACE_SMOOTHING * (stepCount - mean.budget),
      frameTime: mean.frameTime + PACE_SMOOTHING * (Math.min(frameTime, 2 * mean.frameTime) - mean.frameTime),
    };
  }

  /** Frames at a held pace include idle time, so they measure no render time. */
  private holdBudget({ budget }: Pace): void {
    this.value = budget;
    this.isOverloaded = false;
    this.renderTimeAge = Infinity;
  }
}
