import type { SceneId } from '../../model/sceneId';
import { DEFAULT_SIM_PARAMS, type SimParams } from '../../model/simParams';
import type { Tool } from '../simulation/controllerTypes';

/** Tracers are on where clear water would hide the motion. */
export const SCENE_STARTUP: Readonly<Record<SceneId, { readonly tool: Tool; readonly tracers: boolean }>> = {
  dam: { tool: 'orbit', tracers: false },
  stir: { tool: 'stir', tracers: true },
  sphere: { tool: 'orbit', tracers: true },
  still: { tool: 'orbit', tracers: false },
};

/** Tracers that the user enabled stay on; those that the previous scene enabled do not. */
export function getSceneChanges(params: SimParams, scene: SceneId): Partial<SimParams> {
  const hasUserTracers = params.tracers && !SCENE_STARTUP[params.scene].tracers;
  return { scene, tracers: SCENE_STARTUP[scene].tracers || hasUserTracers };
}

/** Gives each missing parameter the value that its scene starts with. */
export function completeParams(params: Partial<SimParams>): SimParams {
  const { tracers } = SCENE_STARTUP[params.scene ?? DEFAULT_SIM_PARAMS.scene];
  return { ...DEFAULT_SIM_PARAMS, tracers, ...params };
}
