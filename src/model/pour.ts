import { POUR_RADIUS, TANK_SIZE } from './physics';
import { clampNumber, computeLength, normalizeVector, type Vec3 } from './vector';

export interface PourEntry {
  /** The centre of the stream on the wall opposite gravity, in m. */
  readonly point: Vec3;
  /** That wall's unit normal, into the tank. */
  readonly wallNormal: Vec3;
}

/** The unit vector along `gravity`, or −y when there is none. */
export function getDownDirection(gravity: Vec3): Vec3 {
  return computeLength(gravity) > 0 ? normalizeVector(gravity) : [0, -1, 0];
}

/** Where a stream aimed at `target` enters, moved inward until all of it lies on the wall. */
export function findPourEntry(target: Vec3, gravity: Vec3): PourEntry {
  const down = getDownDirection(gravity);
  const [steepnessX, steepnessY, steepnessZ] = [Math.abs(down[0]), Math.abs(down[1]), Math.abs(down[2])];
  const wallAxis = steepnessY >= Math.max(steepnessX, steepnessZ) ? 1 : steepnessX >= steepnessZ ? 0 : 2;
  const wallCoordinate = down[wallAxis] < 0 ? TANK_SIZE : 0;
  const distance = (wallCoordinate - target[wallAxis]) / down[wallAxis];
  const margin = (1.3 * POUR_RADIUS) / Math.abs(down[wallAxis]);
  const getCoordinate = (axis: 0 | 1 | 2): number =>
    axis === wallAxis ? wallCoordinate : clampNumber(target[axis] + distance * down[axis], margin, TANK_SIZE - margin);
  const getNormal = (axis: 0 | 1 | 2): number => (axis === wallAxis ? Math.sign(down[axis]) : 0);
  return {
    point: [getCoordinate(0), getCoordinate(1), getCoordinate(2)],
    wallNormal: [getNormal(0), getNormal(1), getNormal(2)],
  };
}
