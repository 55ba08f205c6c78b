import type { ViewSettings } from '../../../engine/runtime/runtimeTypes';
import { TANK_SIZE, TANK_CENTER } from '../../../model/physics';
import {
  computeViewRay,
  createProjection,
  projectPosition,
  type Projection,
  type ViewPoint,
} from '../../../model/projection';
import { computeRayPosition, intersectTank } from '../../../model/ray';
import { clampNumber, computeDotProduct, type Vec3 } from '../../../model/vector';

/** The projection of the first run, on which all tools act. */
export function getProjection({ camera, frames, viewSize }: ViewSettings): Projection {
  return createProjection(camera, frames[0] ?? { x: 0, y: 0, ...viewSize });
}

/** `margin` is the least distance from each wall, in m. */
export function clampToTank([x, y, z]: Vec3, margin = 0): Vec3 {
  const clampCoordinate = (value: number): number => clampNumber(value, margin, TANK_SIZE - margin);
  return [clampCoordinate(x), clampCoordinate(y), clampCoordinate(z)];
}

/** The position under `point` that is as far from the eye, along the view axis, as `reference`. */
export function unprojectPoint(projection: Projection, point: ViewPoint, reference: Vec3): Vec3 {
  const ray = computeViewRay(projection, point);
  const { depth } = projectPosition(projection, reference);
  return computeRayPosition(ray, depth / computeDotProduct(ray.direction, projection.forward));
}

/** The midpoint of the tank under `point`, or the position at the centre's depth when `point` is beside the tank. */
export function findTankPosition(projection: Projection, point: ViewPoint): Vec3 {
  const ray = computeViewRay(projection, point);
  const path = intersectTank(ray);
  return path ? computeRayPosition(ray, (path.near + path.far) / 2) : unprojectPoint(projection, point, TANK_CENTER);
}

/** In layout points. */
export function computeViewDistance(projection: Projection, position: Vec3, point: ViewPoint): number {
  const { x, y } = projectPosition(projection, position);
  return Math.hypot(x - point.x, y - point.y);
}
