import { DEFAULT_STREAM_SPEED } from '../../model/physics';
import type { SceneDefinition } from '../../model/sceneDefinition';

/** A fixed sphere of diameter 0.25 m in a steady stream along +x through a flooded tunnel. */
export const SPHERE_SCENE: SceneDefinition = {
  liquid: [{ shape: 'box', min: [0, 0, 0], max: [1, 1, 1] }],
  solids: [{ shape: 'sphere', center: [0.35, 0.5, 0.5], radius: 0.125 }],
  walls: {
    xMin: { type: 'inflow', speed: DEFAULT_STREAM_SPEED },
    xMax: { type: 'outflow' },
    yMin: { type: 'freeSlip' },
    yMax: { type: 'freeSlip' },
    zMin: { type: 'freeSlip' },
    zMax: { type: 'freeSlip' },
  },
  initialVelocity: { type: 'uniform', velocity: [DEFAULT_STREAM_SPEED, 0, 0] },
};
