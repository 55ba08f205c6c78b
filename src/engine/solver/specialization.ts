import { isFlooded, type SceneDefinition } from '../../model/sceneDefinition';
import type { Vec3 } from '../../model/vector';

/** Each is a special case of the one before: any scene, a plain tank, and a plain tank under gravity along −y. */
export type Specialization = 'general' | 'plain' | 'upright';

/** True for a scene with a free surface, no solids and six closed walls at rest. */
export function isPlainTank(definition: SceneDefinition): boolean {
  const hasPlainWalls = Object.values(definition.walls ?? {}).every(
    ({ type }) => type === 'noSlip' || type === 'freeSlip',
  );
  return hasPlainWalls && !isFlooded(definition) && !definition.solids?.length;
}

export function chooseSpecialization(definition: SceneDefinition, gravity: Vec3): Specialization {
  if (!isPlainTank(definition)) return 'general';
  return gravity[0] === 0 && gravity[1] <= 0 && gravity[2] === 0 ? 'upright' : 'plain';
}

const PLAIN_GLSL = /* glsl */ `
#define PLAIN_TANK
#define periodicAxes vec3(0.0)
#define inflowSpeeds mat2x3(0.0)
#define inflowPulse vec2(0.0)
#define outflowWalls mat2x3(0.0)
#define floodedFlag 0.0
#define sealedFlag 0.0
`;

/** Turns uniforms into constants, so that the compiler removes the code behind them. */
export const SPECIALIZATION_GLSL: Record<Specialization, string> = {
  general: '',
  plain: PLAIN_GLSL,
  upright: `${PLAIN_GLSL}#define UPRIGHT_TANK\n#define downDirection vec3(0.0, -1.0, 0.0)\n#define pourWallNormal downDirection\n`,
};

/** The passes whose cost depends on the direction of gravity. The others have no upright program of their own. */
export const UPRIGHT_PASS_NAMES = [
  'advectFraction',
  'buildSurface',
  'advectVelocity',
  'computeResidual',
  'projectVelocity',
];
