export const SCENE_IDS = ['dam', 'stir', 'sphere', 'still'] as const;
export type SceneId = (typeof SCENE_IDS)[number];
