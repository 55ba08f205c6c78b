import { DENSITY, EARTH_GRAVITY, MAX_POUR_VOLUME, POUR_RADIUS, POUR_SPEED } from '../../../src/model/physics';
import type { SceneDefinition } from '../../../src/model/sceneDefinition';
import { checkAtLeast, checkRelativeError, checkWorstError, type Check } from '../../../src/validation/check';
import { getProbe } from '../../../src/validation/samples';
import { createBlock, createGravity, createPool } from '../../../src/validation/scenes';
import { defineCases, type CaseSetup, type ValidationContext } from '../validationCase';

/** m³/s. */
const POUR_RATE = Math.PI * POUR_RADIUS ** 2 * POUR_SPEED;

interface Variant extends CaseSetup {
  readonly scene: SceneDefinition;
  /** The pour lasts from 0 to this time, in s. */
  readonly endTime: number;
}

function addPour({ scene, endTime, ...setup }: Variant): CaseSetup {
  return {
    ...setup,
    scene: { ...scene, commands: [{ type: 'pour', startTime: 0, endTime, target: [0.43, 0.5, 0.56] }] },
  };
}

async function checkAddedVolume(context: ValidationContext, variant: Variant): Promise<Check[]> {
  const [start, end] = await context.simulateCase({ ...addPour(variant), sampleTimes: [0, variant.endTime + 1] });
  return [checkRelativeError('Volume added', end.volume - start.volume, POUR_RATE * variant.endTime, 3, 'm³')];
}

async function checkSettledPressure(context: ValidationContext, variant: Variant): Promise<Check[]> {
  const probeHeight = 0.05;
  const [start, end] = await context.simulateCase({
    ...addPour(variant),
    probes: [[0.5, probeHeight, 0.5]],
    sampleTimes: [0, variant.endTime + 5],
  });
  // The floor has an area of 1 m², so the depth in m equals the volume in m³.
  const expectedPressure = DENSITY * EARTH_GRAVITY * (start.volume + POUR_RATE * variant.endTime - probeHeight);
  return [checkWorstError('Floor pressure error', [getProbe(end, 0).pressure / expectedPressure - 1], 1)];
}

async function checkPourLimit(context: ValidationContext, variant: Variant): Promise<Check[]> {
  const [earlier, end] = await context.simulateCase({
    ...addPour(variant),
    sampleTimes: [variant.endTime - 0.5, variant.endTime],
  });
  return [
    checkRelativeError('Final volume', end.volume, MAX_POUR_VOLUME, 0.5, 'm³'),
    checkAtLeast('Samples of 2 that report a full tank', [earlier, end].filter(({ isFull }) => isFull).length, 2),
  ];
}

export const POUR_CASES = [
  ...defineCases('Pour', checkAddedVolume, [
    { name: 'into a pool', scene: createPool(0.1), endTime: 1, isQuick: true },
    { name: 'into an empty tank, g 1.62', scene: { liquid: [] }, gravity: createGravity(1.62), endTime: 3 },
    { name: 'gravity along −x', scene: { liquid: [createBlock([0.2, 1, 1])] }, gravity: [-9.81, 0, 0], endTime: 2 },
    {
      name: 'tilted 27°',
      scene: { liquid: [{ shape: 'halfSpace', point: [0.5, 0.15, 0.5], normal: [-0.447, 0.894, 0] }] },
      gravity: [4.39, -8.78, 0],
      endTime: 2,
    },
  ]),
  ...defineCases('Pour', checkSettledPressure, [
    { name: 'settled, ν 1e-2', scene: createPool(0.3), viscosity: 1e-2, endTime: 3 },
  ]),
  ...defineCases('Pour', checkPourLimit, [
    { name: 'stops at 90%', scene: createPool(0.894), endTime: 1.5, isQuick: true },
  ]),
];
