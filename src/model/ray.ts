import { TANK_SIZE } from './physics';
import { combineVectors, type Vec3 } from './vector';

/** `direction` is a unit vector. */
export interface Ray {
  readonly origin: Vec3;
  readonly direction: Vec3;
}

export function computeRayPosition({ origin, direction }: Ray, distance: number): Vec3 {
  return combineVectors(origin, 1, direction, distance);
}

/** The distances in m at which `ray` enters and leaves the tank, or null when it misses. */
export function intersectTank({ origin, direction }: Ray): { readonly near: number; readonly far: number } | null {
  let near = 0;
  let far = Infinity;
  for (const axis of [0, 1, 2] as const) {
    if (direction[axis] === 0) {
      if (origin[axis] < 0 || origin[axis] > TANK_SIZE) return null;
      continue;
    }
    const distances = [-origin[axis] / direction[axis], (TANK_SIZE - origin[axis]) / direction[axis]];
    near = Math.max(near, Math.min(...distances));
    far = Math.min(far, Math.max(...distances));
  }
  return near < far ? { near, far } : null;
}
