import type { StirInput } from '../../model/sceneDefinition';
import { ZERO_VECTOR, type Vec3 } from '../../model/vector';

type MutableVec3 = [number, number, number];

/** One frame's stroke, and the steps among which it is divided. */
export interface FrameStroke extends StirInput {
  /** The simulation's step count before the first of those steps. */
  readonly startStepCount: number;
  readonly stepCount: number;
  /**
   * Simulated time per real time, from 0 to 1. As it falls the finger passes in less simulated time, so each step's
   * segment extends toward the whole stroke.
   */
  readonly timeRatio: number;
}

function interpolatePosition(output: MutableVec3, { from, to }: StirInput, share: number): void {
  output[0] = from[0] + share * (to[0] - from[0]);
  output[1] = from[1] + share * (to[1] - from[1]);
  output[2] = from[2] + share * (to[2] - from[2]);
}

/** Divides one frame's stroke among its steps, so that the time a point is stirred does not depend on the frame rate. */
export class StirSweep {
  private readonly segment: { from: MutableVec3; to: MutableVec3; velocity: Vec3 } = {
    from: [0, 0, 0],
    to: [0, 0, 0],
    velocity: ZERO_VECTOR,
  };

  /** The part of `stroke` for the step that starts at `issuedStepCount`. Returns a reused object. */
  getSegment(stroke: FrameStroke, issuedStepCount: number): StirInput {
    const { startStepCount, stepCount, timeRatio } = stroke;
    const stepIndex = issuedStepCount - startStepCount;
    interpolatePosition(this.segment.from, stroke, (timeRatio * stepIndex) / stepCount);
    interpolatePosition(this.segment.to, stroke, 1 - timeRatio * (1 - (stepIndex + 1) / stepCount));
    this.segment.velocity = stroke.velocity;
    return this.segment;
  }
}
