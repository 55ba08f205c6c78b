import type { SceneDefinition, Shape, WallCondition } from '../model/sceneDefinition';
import type { Vec3 } from '../model/vector';

export const NO_SLIP: WallCondition = { type: 'noSlip' };
export const FREE_SLIP: WallCondition = { type: 'freeSlip' };
export const PERIODIC: WallCondition = { type: 'periodic' };

export const FREE_SLIP_WALLS = {
  xMin: FREE_SLIP,
  xMax: FREE_SLIP,
  yMin: FREE_SLIP,
  yMax: FREE_SLIP,
  zMin: FREE_SLIP,
  zMax: FREE_SLIP,
};

/** A box from the origin to `max`, in m. */
export function createBlock(max: Vec3): Shape {
  return { shape: 'box', min: [0, 0, 0], max };
}

/** Liquid at rest, `depth` m deep. Depth 1 floods the tank. */
export function createPool(depth: number): SceneDefinition {
  return { liquid: [createBlock([1, depth, 1])] };
}

/** The dam break of Martin and Moyce: a slab twice as high as it is wide, on a dry floor. */
export const SLAB_SCENE: SceneDefinition = { liquid: [createBlock([0.25, 0.5, 1])] };

/** Downward gravity of `magnitude` m/s². */
export function createGravity(magnitude: number): Vec3 {
  return [0, -magnitude, 0];
}

/** The Taylor-Green cell's speed decays as exp(−TAYLOR_GREEN_EIGENVALUE · ν · t). In 1/m². */
export const TAYLOR_GREEN_EIGENVALUE = 2 * Math.PI ** 2;

/** An exact solution at any `speed`, in m/s: one vortex in a flooded tank with free-slip walls. */
export function createTaylorGreenCell(speed: number): SceneDefinition {
  return { ...createPool(1), walls: FREE_SLIP_WALLS, initialVelocity: { type: 'taylorGreen', speed } };
}

/** A flooded tunnel along +x with free-slip sides. */
export function createTunnel(inflow: WallCondition): SceneDefinition {
  return { ...createPool(1), walls: { ...FREE_SLIP_WALLS, xMin: inflow, xMax: { type: 'outflow' } } };
}
