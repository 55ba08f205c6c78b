import { EARTH_GRAVITY } from '../../../src/model/physics';
import type { Shape } from '../../../src/model/sceneDefinition';
import { checkRelativeError, type Check } from '../../../src/validation/check';
import { defineCases, type ValidationContext } from '../validationCase';

interface Variant {
  readonly body: Shape;
}

async function checkFreeFall(context: ValidationContext, { body }: Variant): Promise<Check[]> {
  const [start, end] = await context.simulateCase({
    scene: { liquid: [body] },
    trackExtremes: true,
    sampleTimes: [0, 0.3],
  });
  const distance = start.centerOfMass[1] - end.centerOfMass[1];
  return [
    checkRelativeError('Max speed against gt', end.maxSpeed, EARTH_GRAVITY * end.time, 1, 'm/s'),
    checkRelativeError('Distance against gt²/2', distance, (EARTH_GRAVITY * end.time ** 2) / 2, 2, 'm'),
    checkRelativeError('Smallest volume', end.extremes?.minVolume ?? NaN, start.volume, 1, 'm³'),
  ];
}

export const FREE_FALL_CASES = defineCases('Free fall', checkFreeFall, [
  { name: 'ball', body: { shape: 'sphere', center: [0.5, 0.75, 0.5], radius: 0.18 }, isQuick: true },
  { name: 'layer from the ceiling', body: { shape: 'box', min: [0, 0.75, 0], max: [1, 1, 1] }, isQuick: true },
]);
