import { EARTH_GRAVITY } from '../../../src/model/physics';
import type { Shape } from '../../../src/model/sceneDefinition';
import { createRange } from '../../../src/model/series';
import { checkRelativeError, checkWorstError, type Check } from '../../../src/validation/check';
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

/** The vorticity on the surface reads the velocities that are extrapolated around each edge of the body. */
async function checkFallVorticity(context: ValidationContext, { body }: Variant): Promise<Check[]> {
  const samples = await context.simulateCase({
    scene: { liquid: [body] },
    gravity: [6, -6, 0],
    sampleTimes: createRange(0.016, 0.1, 0.016),
  });
  const errors = samples.map(({ ranges, maxSpeed }) => ranges.vorticity.max / (maxSpeed * context.gridSize));
  return [checkWorstError('Vorticity × Δx, over the speed', errors, 1)];
}

export const FREE_FALL_CASES = [
  ...defineCases('Free fall', checkFreeFall, [
    { name: 'ball', body: { shape: 'sphere', center: [0.5, 0.75, 0.5], radius: 0.18 }, isQuick: true },
    { name: 'layer from the ceiling', body: { shape: 'box', min: [0, 0.75, 0], max: [1, 1, 1] }, isQuick: true },
  ]),
  ...defineCases('Free fall', checkFallVorticity, [
    { name: 'cube, obliquely', body: { shape: 'box', min: [0.25, 0.5, 0.25], max: [0.5, 0.75, 0.5] }, isQuick: true },
  ]),
];
