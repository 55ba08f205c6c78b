import type { PhysicsParameters } from '../../../src/model/physics';
import { createRange } from '../../../src/model/series';
import type { Check } from '../../../src/validation/check';
import { checkRest } from '../../../src/validation/restChecks';
import { createGravity, createPool } from '../../../src/validation/scenes';
import { defineCases, type ValidationContext } from '../validationCase';

/** Simulated seconds. */
const DURATION = 1.5;

interface Variant {
  readonly depth: number;
  /** Applied at even intervals during the first second. */
  readonly changes: readonly Partial<PhysicsParameters>[];
}

function checkParameterChange(context: ValidationContext, { depth, changes }: Variant): Promise<Check[]> {
  return checkRest(context, {
    scene: createPool(depth),
    events: changes.map((change, index) => ({ time: (index + 1) / changes.length, ...change })),
    probes: [
      [0.5, 0.05, 0.5],
      [0.5, 0.2, 0.5],
    ],
    duration: DURATION,
    speedLimit: 1e-4,
  });
}

function createGravityChanges(magnitudes: readonly number[]): Variant['changes'] {
  return magnitudes.map((magnitude) => ({ gravity: createGravity(magnitude) }));
}

export const PARAMETER_CHANGE_CASES = defineCases('Parameter change at rest', checkParameterChange, [
  { name: 'g to 20, 0 and 1.62', depth: 0.6, changes: createGravityChanges([20, 0, 1.62]), isQuick: true },
  { name: 'g swept from 0 to 20', depth: 0.27, changes: createGravityChanges(createRange(0, 20, 0.5)) },
  { name: 'ν to 1e-2 and 1e-4', depth: 0.37, changes: [{ viscosity: 1e-2 }, { viscosity: 1e-4 }], isQuick: true },
]);
