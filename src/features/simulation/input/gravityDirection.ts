import { computeCameraBasis, type Camera } from '../../../model/camera';
import { addVectors, scaleVector, type Vec3 } from '../../../model/vector';

/** Converts from screen axes (x right, y up, z out of the screen) to tank coordinates. */
export function convertToTankAxes([x, y, z]: Vec3, camera: Camera): Vec3 {
  const { right, up, forward } = computeCameraBasis(camera);
  return addVectors(addVectors(scaleVector(right, x), scaleVector(up, y)), scaleVector(forward, -z));
}

/** Gravity in a tank that is tipped by `camera.roll` about the horizontal line of sight. */
export function computeTippedDirection(camera: Camera): Vec3 {
  return convertToTankAxes([0, -1, 0], { ...camera, pitch: 0 });
}
