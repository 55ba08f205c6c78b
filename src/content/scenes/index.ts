import type { SceneDefinition } from '../../model/sceneDefinition';
import type { SceneId } from '../../model/sceneId';
import { DAM_SCENE } from './dam';
import { SPHERE_SCENE } from './sphere';
import { STILL_SCENE } from './still';
import { STIR_SCENE } from './stir';

export const SCENES: Readonly<Record<SceneId, SceneDefinition>> = {
  dam: DAM_SCENE,
  stir: STIR_SCENE,
  sphere: SPHERE_SCENE,
  still: STILL_SCENE,
};
