import type { Check } from '../../../src/validation/check';
import { checkRest } from '../../../src/validation/restChecks';
import { createGravity, createPool } from '../../../src/validation/scenes';
import { defineCases, type ValidationContext } from '../validationCase';

interface Variant {
  /** m. */
  readonly depth: number | 'twoCells';
  readonly gravity: number;
  readonly viscosity: number;
}

function checkStillTank(context: ValidationContext, variant: Variant): Promise<Check[]> {
  const depth = variant.depth === 'twoCells' ? 2 / context.gridSize : variant.depth;
  return checkRest(context, {
    scene: createPool(depth),
    gravity: createGravity(variant.gravity),
    viscosity: variant.viscosity,
    probes: [
      [0.4, 0.25 * depth, 0.7],
      [0.4, 0.75 * depth, 0.7],
    ],
    duration: 5,
    speedLimit: 1e-4,
  });
}

export const STILL_TANK_CASES = defineCases('Still tank', checkStillTank, [
  { name: '2 cells deep', depth: 'twoCells', gravity: 9.81, viscosity: 1e-6, isQuick: true },
  { name: '0.11 m, g 0.1, ν 1e-3', depth: 0.11, gravity: 0.1, viscosity: 1e-3 },
  { name: '0.27 m, g 20, ν 1e-2', depth: 0.27, gravity: 20, viscosity: 1e-2, isQuick: true },
  // The surface passes through cell centres at 32³, and along cell faces at 64³.
  { name: '33/64 m, g 3.71, ν 1e-4', depth: 33 / 64, gravity: 3.71, viscosity: 1e-4 },
  { name: '0.6 m', depth: 0.6, gravity: 9.81, viscosity: 1e-6 },
  { name: '0.9 m, g 20', depth: 0.9, gravity: 20, viscosity: 1e-6 },
]);
