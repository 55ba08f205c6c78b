import type { Projection, ViewPoint } from '../../../model/projection';
import type { StirInput } from '../../../model/sceneDefinition';
import { scaleVector, subtractVectors, type Vec3 } from '../../../model/vector';
import { findTankPosition, unprojectPoint } from './viewGeometry';

/** The velocity is a mean over at least this many ms, because pointer events and frames have different rates. */
const VELOCITY_WINDOW = 60;
/** Bounds the velocity of events that were delivered together, in ms. */
const MIN_DURATION = 8;

interface TimedPoint extends ViewPoint {
  /** ms. */
  readonly time: number;
}

/** The path of one finger, converted to metres in the plane that faces the camera at the depth of the water. */
export class StirStroke {
  /** The water that was last found under the finger. */
  waterPosition: Vec3 | null = null;
  /** The start, and then the finger's position at each sample. Oldest first. */
  private readonly history: [TimedPoint, ...TimedPoint[]];

  constructor(
    public point: ViewPoint,
    time: number,
  ) {
    this.history = [{ ...point, time }];
  }

  /** Returns the part of the path since the previous call. */
  sampleSegment(projection: Projection, time: number): StirInput {
    const { history, point } = this;
    const reference = this.waterPosition ?? findTankPosition(projection, point);
    const from = unprojectPoint(projection, history.at(-1) ?? point, reference);
    const to = unprojectPoint(projection, point, reference);
    while (history[1] && history[1].time <= time - VELOCITY_WINDOW) history.shift();
    const displacement = subtractVectors(to, unprojectPoint(projection, history[0], reference));
    const velocity = scaleVector(displacement, 1000 / Math.max(time - history[0].time, MIN_DURATION));
    history.push({ ...point, time });
    return { from, to, velocity };
  }
}
