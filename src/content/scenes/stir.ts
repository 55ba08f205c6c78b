import type { SceneDefinition } from '../../model/sceneDefinition';

/** A half-full tank whose centre is spun up for one second and then left alone. */
export const STIR_SCENE: SceneDefinition = {
  liquid: [{ shape: 'box', min: [0, 0, 0], max: [1, 0.5, 1] }],
  commands: [{ type: 'swirl', startTime: 0, endTime: 1, center: [0.5, 0, 0.5], radius: 0.16, speed: 2.6 }],
};
