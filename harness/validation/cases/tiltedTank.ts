import { DEFAULT_PHYSICS, EARTH_GRAVITY, TANK_CENTER } from '../../../src/model/physics';
import { normalizeVector, scaleVector, type Vec3 } from '../../../src/model/vector';
import type { Check } from '../../../src/validation/check';
import { checkRest } from '../../../src/validation/restChecks';
import { defineCases, type ValidationContext } from '../validationCase';

interface Variant {
  /** The direction of gravity. */
  readonly direction: Vec3;
  /** A point of the surface. */
  readonly point?: Vec3;
  readonly gravity?: number;
  readonly viscosity?: number;
}

function checkTiltedTank(
  context: ValidationContext,
  { direction, point = TANK_CENTER, gravity = EARTH_GRAVITY, viscosity = DEFAULT_PHYSICS.viscosity }: Variant,
): Promise<Check[]> {
  const unitDirection = normalizeVector(direction);
  const isAboutOneAxis = direction.includes(0);
  return checkRest(context, {
    scene: { liquid: [{ shape: 'halfSpace', point, normal: scaleVector(unitDirection, -1) }] },
    gravity: scaleVector(unitDirection, gravity),
    viscosity,
    duration: 5,
    speedLimit: isAboutOneAxis ? 1e-3 : 0.02,
  });
}

export const TILTED_TANK_CASES = defineCases('Tilted tank', checkTiltedTank, [
  { name: '30° about z', direction: [0.577, -1, 0], isQuick: true },
  { name: '45° about z, g 20', direction: [-1, -1, 0], point: [0.5, 0.37, 0.5], gravity: 20 },
  { name: '10° about x, ν 1e-2', direction: [0, -1, 0.176], point: [0.5, 0.27, 0.5], viscosity: 1e-2 },
  { name: '115° about z, g 1.62', direction: [1, 0.466, 0], point: [0.3, 0.5, 0.5], gravity: 1.62 },
  { name: 'near the diagonal', direction: [0.9, -1, 0.8], isQuick: true },
  { name: 'on the diagonal, g 20', direction: [-1, -1, 1], point: [0.5, 0.3, 0.5], gravity: 20 },
  { name: 'near the diagonal, g 3.71, ν 1e-3', direction: [1, -0.7, -0.85], gravity: 3.71, viscosity: 1e-3 },
]);
