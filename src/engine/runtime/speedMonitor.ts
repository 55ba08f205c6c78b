/** All in ms. */
const WINDOW_DURATION = 500;
const SLOW_FRAME_TIME = 50;
const SLOW_DURATION = 3000;
/** A window counts for at most this much of SLOW_DURATION, so that one stall is not reported as a slow device. */
const MAX_WINDOW_CONTRIBUTION = 1000;

/** Compares the simulated time that frames advance with the time that playback requests. */
export class SpeedMonitor {
  /** Simulated seconds per real second over the last window, or null when that reached the requested speed. */
  realTimeFactor: number | null = null;
  private slowDuration = 0;
  private frameCount = 0;
  private realTime = 0;
  private requestedTime = 0;
  private simulatedTime = 0;

  /** True after 3 s of frames above 50 ms, or of less than half the requested speed. */
  get isSlow(): boolean {
    return this.slowDuration >= SLOW_DURATION;
  }

  /** `frameTime` is in ms and `simulatedTime` in s. */
  recordFrame(frameTime: number, simulatedTime: number, speed: number): void {
    this.frameCount++;
    this.realTime += frameTime;
    this.requestedTime += speed * frameTime;
    this.simulatedTime += 1000 * simulatedTime;
    if (this.realTime < WINDOW_DURATION) return;
    const speedShare = this.simulatedTime / this.requestedTime;
    const isSlowWindow = speedShare < 0.5 || this.realTime > SLOW_FRAME_TIME * this.frameCount;
    this.slowDuration = isSlowWindow ? this.slowDuration + Math.min(this.realTime, MAX_WINDOW_CONTRIBUTION) : 0;
    this.realTimeFactor = speedShare < 0.95 ? this.simulatedTime / this.realTime : null;
    this.frameCount = this.realTime = this.requestedTime = this.simulatedTime = 0;
  }
}
