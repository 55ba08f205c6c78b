import type { PhysicsParameters } from '../../../src/model/physics';
import type { Solid } from '../../../src/model/sceneDefinition';
import type { Check } from '../../../src/validation/check';
import { checkRest } from '../../../src/validation/restChecks';
import { createGravity, createPool } from '../../../src/validation/scenes';
import { defineCases, type ValidationContext } from '../validationCase';

interface Variant extends Partial<PhysicsParameters> {
  /** Crosses the surface at y = 0.43 m, and stays clear of the probes at x = 0.1 m. */
  readonly solid: Solid;
}

function checkStillSolid(context: ValidationContext, { solid, ...parameters }: Variant): Promise<Check[]> {
  return checkRest(context, {
    ...parameters,
    scene: { ...createPool(0.43), solids: [solid] },
    probes: [
      [0.1, 0.1, 0.5],
      [0.1, 0.3, 0.5],
    ],
    duration: 2,
    speedLimit: 1e-3,
  });
}

export const STILL_SOLID_CASES = defineCases('Partly submerged solid', checkStillSolid, [
  { name: 'sphere', solid: { shape: 'sphere', center: [0.52, 0.38, 0.47], radius: 0.2 }, isQuick: true },
  { name: 'box, ν 1e-2', solid: { shape: 'box', min: [0.33, 0.2, 0.21], max: [0.7, 0.6, 0.8] }, viscosity: 1e-2 },
  {
    name: 'slope, g 20',
    solid: { shape: 'halfSpace', point: [0.3, 0, 0], normal: [-0.6, 0.8, 0] },
    gravity: createGravity(20),
  },
]);
