import type { InflowPulse, SceneDefinition, Solid } from '../../model/sceneDefinition';
import { SPHERE_SCENE } from '../scenes/sphere';

/** The flooded tunnel of the sphere scene. The stream, of `speed` m/s, starts from rest only when it has a `pulse`. */
export function createTunnel(solids: readonly Solid[], speed: number, pulse?: InflowPulse): SceneDefinition {
  const { liquid, walls } = SPHERE_SCENE;
  return {
    liquid,
    solids,
    walls: { ...walls, xMin: { type: 'inflow', speed, ...(pulse && { pulse }) } },
    initialVelocity: { type: 'uniform', velocity: [pulse ? 0 : speed, 0, 0] },
  };
}
