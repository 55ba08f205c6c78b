import type { SceneDefinition, Shape } from '../../../src/model/sceneDefinition';
import { checkRelativeError, type Check } from '../../../src/validation/check';
import { createBlock, createPool } from '../../../src/validation/scenes';
import { defineCases, type ValidationContext } from '../validationCase';

const SPHERE: Shape = { shape: 'sphere', center: [0.47, 0.4, 0.55], radius: 0.3 };
const SPHERE_VOLUME = (4 / 3) * Math.PI * 0.3 ** 3;

interface Variant extends SceneDefinition {
  /** m³. */
  readonly expectedVolume: number;
}

async function checkInitialVolume(context: ValidationContext, { expectedVolume, ...scene }: Variant): Promise<Check[]> {
  const [{ volume }] = await context.simulateCase({ scene, sampleTimes: [0] });
  return [checkRelativeError('Volume', volume, expectedVolume, 1, 'm³')];
}

export const INITIAL_VOLUME_CASES = defineCases('Initial volume', checkInitialVolume, [
  {
    name: 'overlapping boxes',
    liquid: [createBlock([1, 0.1, 1]), createBlock([0.3, 0.7, 0.45])],
    expectedVolume: 0.1 + 0.3 * 0.6 * 0.45,
    isQuick: true,
  },
  { name: 'sphere', liquid: [SPHERE], expectedVolume: SPHERE_VOLUME, isQuick: true },
  {
    name: 'pool around a sphere',
    ...createPool(0.8),
    solids: [SPHERE],
    expectedVolume: 0.8 - SPHERE_VOLUME,
    isQuick: true,
  },
]);
