import { clampNumber } from '../../model/vector';
import { MAX_STEPS_PER_FRAME } from '../simulationTypes';

/** Longest frame in ms that the solver may cause, unless rendering alone takes more than half of it. */
export const MAX_FRAME_TIME = 40;
/** Enough for two runs. */
const MAX_BUDGET = 2 * MAX_STEPS_PER_FRAME;
/** Frames after which the render time is measured again. */
const RENDER_TIME_LIFETIME = 40;

/**
 * The steps that a frame may run, over all runs. Only whole frames can be timed, so the render time is that of the
 * latest frame without steps, and the rest of a frame is attributed to its steps.
 */
export class StepBudget {
  value = MAX_BUDGET;
  /** True when the last frame with steps used the whole budget, so that simulated time has slowed. */
  isExhausted = false;
  private fullSpeedValue = MAX_BUDGET;
  private renderTime = 0;
  private renderTimeAge = Infinity;
  private isOverloaded = false;

  /** True when the next frame should draw without stepping. */
  get needsRenderTime(): boolean {
    return this.isOverloaded && this.renderTimeAge >= RENDER_TIME_LIFETIME;
  }

  recordFrame(frameTime: number, stepCount: number, speed: number): void {
    this.renderTime = stepCount === 0 ? frameTime : Math.min(this.renderTime, frameTime);
    this.renderTimeAge = stepCount === 0 ? 0 : this.renderTimeAge + 1;
    if (stepCount === 0) return;
    this.isExhausted = stepCount >= Math.floor(speed * this.value);
    this.isOverloaded = this.isExhausted && frameTime > MAX_FRAME_TIME;
    const solverTime = Math.max(MAX_FRAME_TIME - this.renderTime, this.renderTime);
    const affordableCount = Math.min((stepCount * solverTime) / (frameTime - this.renderTime), 4 * this.value);
    // The display interval inflates a short frame, so such a frame only proves a lower bound.
    const estimate =
      frameTime <= this.renderTime + solverTime ? Math.max(affordableCount, this.value) : affordableCount;
    // At half speed a budget that grew into the freed time would cancel the slowdown.
    this.value = clampNumber(Math.sqrt(this.value * estimate), 1, speed < 1 ? this.fullSpeedValue : MAX_BUDGET);
    if (speed === 1) this.fullSpeedValue = this.value;
  }
}
