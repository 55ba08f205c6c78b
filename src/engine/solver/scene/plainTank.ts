import { isFlooded, type SceneDefinition } from '../../../model/sceneDefinition';

/** True for a scene with a free surface, no solids and six closed walls. */
export function isPlainTank(definition: SceneDefinition): boolean {
  const isPeriodic = Object.values(definition.walls ?? {}).some(({ type }) => type === 'periodic');
  return !isPeriodic && !isFlooded(definition) && !definition.solids?.length;
}

/** Turns the uniforms that are 0 in a plain tank into constants, so that the compiler removes the code behind them. */
export const PLAIN_TANK_GLSL = /* glsl */ `
#define PLAIN_TANK
#define periodicAxes vec3(0.0)
#define inflowSpeeds mat2x3(0.0)
#define inflowPulse vec2(0.0)
#define outflowWalls mat2x3(0.0)
#define floodedFlag 0.0
#define sealedFlag 0.0
`;
