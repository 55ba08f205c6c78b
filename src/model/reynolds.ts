import { TANK_SIZE } from './physics';
import type { SceneDefinition } from './sceneDefinition';

/** Floor of the speed in the Reynolds number, in m/s. */
export const MIN_REYNOLDS_SPEED = 1e-3;

/** The diameter of the scene's solid sphere, or the tank width when it has none, in m. */
export function getCharacteristicLength(definition: SceneDefinition): number {
  const sphere = definition.solids?.find((solid) => solid.shape === 'sphere');
  return sphere ? 2 * sphere.radius : TANK_SIZE;
}

export function computeReynoldsNumber(speed: number, length: number, viscosity: number): number {
  return (Math.max(speed, MIN_REYNOLDS_SPEED) * length) / viscosity;
}
