import { DENSITY, EARTH_GRAVITY } from '../../../src/model/physics';
import { checkRelativeError, type Check } from '../../../src/validation/check';
import { getProbe } from '../../../src/validation/samples';
import { createBlock } from '../../../src/validation/scenes';
import { defineCases, type ValidationContext } from '../validationCase';

const PROBE_HEIGHT = 0.05;

interface Variant {
  /** m. The pool is one cell deeper. */
  readonly minDepth: number;
}

/** One cell of air separates a pool from a slab above it. The coarse multigrid levels see a single body. */
async function checkThinGap(context: ValidationContext, { minDepth }: Variant): Promise<Check[]> {
  const cellSize = 1 / context.gridSize;
  const depth = minDepth + cellSize;
  const [sample] = await context.simulateCase({
    scene: { liquid: [createBlock([1, depth, 1]), { shape: 'box', min: [0, depth + cellSize, 0], max: [1, 0.8, 1] }] },
    probes: [
      [0.5, PROBE_HEIGHT, 0.5],
      [0.5, 0.7, 0.5],
    ],
    sampleTimes: [0],
  });
  return [
    checkRelativeError(
      'Pool pressure per depth',
      getProbe(sample, 0).pressure / (depth - PROBE_HEIGHT),
      DENSITY * EARTH_GRAVITY,
      0.5,
      'Pa/m',
    ),
    checkRelativeError('dudt of the slab', -getProbe(sample, 1).terms.dudt[1], EARTH_GRAVITY, 0.5, 'm/s²'),
  ];
}

export const THIN_GAP_CASES = defineCases('Thin gap', checkThinGap, [
  { name: 'above 0.125 m', minDepth: 0.125 },
  { name: 'above 0.25 m', minDepth: 0.25, isQuick: true },
  { name: 'above 0.4375 m', minDepth: 0.4375 },
  { name: 'above 0.5 m', minDepth: 0.5 },
]);
