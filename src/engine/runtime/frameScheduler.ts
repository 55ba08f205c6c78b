import type { Cancel, Clock } from '../../services/clock';

/** Shortest mean interval between frames, in ms. */
export const FRAME_INTERVAL = 1000 / 60;
/** A refresh this many ms early still starts a frame, so that jitter drops no frame on a 60 Hz display. */
const EARLY_TOLERANCE = 4;

/** Starts frames on display refreshes, at most 60 per second, and only on request. */
export class FrameScheduler {
  /** In ms. At least FRAME_INTERVAL. */
  interval = FRAME_INTERVAL;
  private cancelRequest: Cancel | null = null;
  private dueTime = -Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly runFrame: () => void,
  ) {}

  get isPending(): boolean {
    return this.cancelRequest !== null;
  }

  requestFrame(): void {
    const delay = Math.max(0, this.dueTime - this.clock.getTime());
    this.cancelRequest ??= this.clock.requestFrame(this.handleRefresh, Math.max(0, delay - EARLY_TOLERANCE / 2));
  }

  /** The next frame is due one interval from now, on a display of any refresh rate. */
  restartSchedule(): void {
    this.dueTime = this.clock.getTime() + FRAME_INTERVAL;
  }

  cancelFrame(): void {
    this.cancelRequest?.();
    this.cancelRequest = null;
  }

  private readonly handleRefresh = (): void => {
    this.cancelRequest = null;
    const time = this.clock.getTime();
    if (time < this.dueTime - EARLY_TOLERANCE) return this.requestFrame();
    this.dueTime = Math.max(this.dueTime + this.interval, time + this.interval / 2);
    this.runFrame();
  };
}
