import { addVectors, normalizeVector, scaleVector, type Vec3 } from '../../../model/vector';

/** Weight of the latest sample at each tick. */
const ALPHA = 0.15;
/** ms. */
const TICK_INTERVAL = 1000 / 60;

/** Low-pass filters the direction of gravity on a fixed tick, so that neither sensor rate nor frame rate matters. */
export class TiltFilter {
  private latest: Vec3;
  private filtered: Vec3;
  private tickIndex: number;

  /** Times are in ms. */
  constructor(firstSample: Vec3, time: number) {
    this.latest = this.filtered = normalizeVector(firstSample);
    this.tickIndex = Math.floor(time / TICK_INTERVAL);
  }

  addSample(gravity: Vec3, time: number): void {
    this.getDirection(time);
    this.latest = normalizeVector(gravity);
  }

  /** Has length 1 at rest, and less while the device turns. */
  getDirection(time: number): Vec3 {
    const tickCount = Math.floor(time / TICK_INTERVAL) - this.tickIndex;
    const weight = (1 - ALPHA) ** tickCount;
    this.tickIndex += tickCount;
    this.filtered = addVectors(scaleVector(this.filtered, weight), scaleVector(this.latest, 1 - weight));
    return this.filtered;
  }
}
