import { DEFAULT_PHYSICS, type PhysicsParameters } from '../../model/physics';
import type { ParameterEvent } from '../../model/sceneDefinition';
import { createRange } from '../../model/series';
import { ZERO_VECTOR } from '../../model/vector';
import { getLastSample } from './history';
import type { History } from './lessonTypes';

export const RAMP_START_TIME = 0.5;
export const RAMP_END_TIME = 1.5;
export const WEIGHTLESS_PHYSICS: PhysicsParameters = { ...DEFAULT_PHYSICS, gravity: ZERO_VECTOR };

const EVENT_TIMES = createRange(RAMP_START_TIME, RAMP_END_TIME, 0.05);

/** Raises gravity in equal increments from 0 to `gravity`, in m/s². */
export function createGravityRamp(gravity: number): ParameterEvent[] {
  return EVENT_TIMES.map((time, index) => ({ time, gravity: [0, (-gravity * (index + 1)) / EVENT_TIMES.length, 0] }));
}

/** The magnitude that `createGravityRamp(gravity)` has reached at the end of `history`, in m/s². */
export function computeRampGravity(gravity: number, history: History): number {
  const { time } = getLastSample(history);
  return (gravity * EVENT_TIMES.filter((eventTime) => eventTime <= time).length) / EVENT_TIMES.length;
}
