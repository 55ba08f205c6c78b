import { MAX_RENDER_SCALE, MIN_RENDER_SCALE } from '../renderer/rendererTypes';

/** Few distinct values, because the renderer reallocates its targets for each. */
const SCALES = [MIN_RENDER_SCALE, 0.625, 0.8, 1, 1.4, MAX_RENDER_SCALE];
const SMOOTHING = 0.15;
/** The scale rises only while the mean frame time is below this share of the next scale's limit. */
const HEADROOM = 0.9;
const MIN_HOLD_FRAME_COUNT = 6;
const MAX_HOLD_FRAME_COUNT = 600;

/** In ms. More than one sample per layout point must hold 60 frames/s; less need only hold 30. */
function getFrameTimeLimit(scale: number): number {
  return scale > 1 ? 22 : 38;
}

/** Finds the highest render scale that holds the frame rate. */
export class RenderScale {
  private level = 0;
  private meanFrameTime = HEADROOM * getFrameTimeLimit(MIN_RENDER_SCALE);
  private fastFrameCount = 0;
  /** Fast frames needed before a rise. Grows with each rise that fails, so that the scale does not oscillate. */
  private holdFrameCount = MIN_HOLD_FRAME_COUNT;
  private wasRaised = false;

  get value(): number {
    return SCALES[this.level] ?? MIN_RENDER_SCALE;
  }

  get isAtMinimum(): boolean {
    return this.level === 0;
  }

  /** The scale never rises while `isTimeSlowed`: the solver has the first claim on spare time. */
  recordFrame(frameTime: number, pixelRatio: number, isTimeSlowed: boolean): void {
    const limit = getFrameTimeLimit(this.value);
    const nextScale = SCALES[this.level + 1] ?? Infinity;
    // The cap keeps a single long frame, such as a shader compilation, from lowering the scale.
    this.meanFrameTime += SMOOTHING * (Math.min(frameTime, 2 * limit) - this.meanFrameTime);
    const isFast = !isTimeSlowed && this.meanFrameTime < HEADROOM * getFrameTimeLimit(nextScale);
    this.fastFrameCount = isFast ? this.fastFrameCount + 1 : 0;
    if (this.meanFrameTime > limit && this.level > 0) this.changeLevel(-1);
    else if (this.fastFrameCount >= this.holdFrameCount && nextScale <= Math.max(1, pixelRatio)) this.changeLevel(1);
  }

  private changeLevel(change: 1 | -1): void {
    if (this.wasRaised) {
      this.holdFrameCount = change > 0 ? MIN_HOLD_FRAME_COUNT : Math.min(5 * this.holdFrameCount, MAX_HOLD_FRAME_COUNT);
    }
    this.wasRaised = change > 0;
    this.level += change;
    this.meanFrameTime = HEADROOM * getFrameTimeLimit(this.value);
    this.fastFrameCount = 0;
  }
}
