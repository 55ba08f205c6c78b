import type { SceneDefinition } from '../../model/sceneDefinition';

/** A corner column that falls into a shallow pool. */
export const DAM_SCENE: SceneDefinition = {
  liquid: [
    { shape: 'box', min: [0, 0, 0], max: [1, 0.09, 1] },
    { shape: 'box', min: [0, 0, 0], max: [0.45, 0.8, 0.55] },
  ],
};
