import type { SceneDefinition } from '../../model/sceneDefinition';

/** Water at rest, 0.6 m deep. */
export const STILL_SCENE: SceneDefinition = {
  liquid: [{ shape: 'box', min: [0, 0, 0], max: [1, 0.6, 1] }],
};
