import { computeRayPosition, type Ray } from './ray';
import type { Axis } from './sceneDefinition';
import { computeDotProduct, type Vec3 } from './vector';

/** A cutting plane, normal to `axis`. */
export interface Slice {
  readonly axis: Axis;
  /** The plane's coordinate on `axis`, in m. */
  readonly position: number;
}

export function getSliceNormal({ axis }: Slice): Vec3 {
  return [Number(axis === 'x'), Number(axis === 'y'), Number(axis === 'z')];
}

/** The position on the plane that is nearest to the given one. */
export function projectOntoSlice([x, y, z]: Vec3, { axis, position }: Slice): Vec3 {
  return [axis === 'x' ? position : x, axis === 'y' ? position : y, axis === 'z' ? position : z];
}

/** In m along `ray`. Negative behind its origin, and not finite when it runs parallel to the plane. */
export function computeSliceDistance({ origin, direction }: Ray, slice: Slice): number {
  const normal = getSliceNormal(slice);
  return (slice.position - computeDotProduct(origin, normal)) / computeDotProduct(direction, normal);
}

/** Where `ray` meets the unbounded plane, or null when it runs parallel to it or away from it. */
export function intersectSlice(ray: Ray, slice: Slice): Vec3 | null {
  const distance = computeSliceDistance(ray, slice);
  return distance > 0 && distance < Infinity ? projectOntoSlice(computeRayPosition(ray, distance), slice) : null;
}
