import type { Cancel, Clock } from '../../src/services/clock';

/** A display whose time passes only on request. Times are in ms. */
export class ScriptedClock implements Clock {
  private time = 0;
  private refreshTime = 0;
  private readonly requests = new Set<{ readonly callback: () => void }>();

  constructor(public refreshRate: number) {}

  get hasFrameRequest(): boolean {
    return this.requests.size > 0;
  }

  getTime(): number {
    return this.time;
  }

  requestFrame(callback: () => void): Cancel {
    const request = { callback };
    this.requests.add(request);
    return () => void this.requests.delete(request);
  }

  /** Passes time without a refresh, as a blocking call does. */
  skipTo(time: number): void {
    this.time = Math.max(this.time, time);
  }

  /** Advances to the next refresh, and calls the callbacks that were waiting for it. */
  runRefresh(): void {
    const interval = 1000 / this.refreshRate;
    this.refreshTime += interval * (Math.floor((this.time - this.refreshTime) / interval) + 1);
    this.time = this.refreshTime;
    for (const request of [...this.requests]) if (this.requests.delete(request)) request.callback();
  }

  advanceTime(duration: number): void {
    const endTime = this.time + duration - 1e-6;
    while (this.time < endTime) this.runRefresh();
  }
}
