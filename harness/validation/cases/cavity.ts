import type { WallCondition } from '../../../src/model/sceneDefinition';
import type { Point } from '../../../src/model/series';
import type { Vec3 } from '../../../src/model/vector';
import { checkWorstError, type Check } from '../../../src/validation/check';
import { getProbe } from '../../../src/validation/samples';
import { createPool, FREE_SLIP, PERIODIC } from '../../../src/validation/scenes';
import { defineCases, type ValidationContext } from '../validationCase';

const REYNOLDS_NUMBER = 100;
/** The flow is steady after the lid has travelled this far, in m. */
const SETTLING_DISTANCE = 12;

// Ghia, Ghia and Shin 1982, J. Comput. Phys. 48, 387.
/** u / U against y, on x = 0.5. */
const HORIZONTAL_VELOCITIES: readonly Point[] = [
  [0.1016, -0.06434],
  [0.2813, -0.15662],
  [0.4531, -0.2109],
  [0.6172, -0.13641],
  [0.7344, 0.00332],
  [0.8516, 0.23151],
  [0.9531, 0.68717],
];
/** v / U against x, on y = 0.5. */
const VERTICAL_VELOCITIES: readonly Point[] = [
  [0.0938, 0.12317],
  [0.1563, 0.16077],
  [0.2344, 0.17527],
  [0.5, 0.05454],
  [0.8047, -0.24533],
  [0.8594, -0.22445],
  [0.9453, -0.10313],
];

const REFERENCE_POINTS: readonly { position: Vec3; component: 0 | 1; expected: number }[] = [
  ...HORIZONTAL_VELOCITIES.map(([y, expected]) => ({ position: [0.5, y, 0.5], component: 0, expected }) as const),
  ...VERTICAL_VELOCITIES.map(([x, expected]) => ({ position: [x, 0.5, 0.5], component: 1, expected }) as const),
];

interface Variant {
  readonly lidSpeed: number;
  /** The condition on both z walls, which must keep the flow two-dimensional. */
  readonly sideWall: WallCondition;
}

async function checkCavity(context: ValidationContext, { lidSpeed, sideWall }: Variant): Promise<Check[]> {
  const [sample] = await context.simulateCase({
    scene: {
      ...createPool(1),
      walls: { yMax: { type: 'moving', velocity: [lidSpeed, 0, 0] }, zMin: sideWall, zMax: sideWall },
    },
    viscosity: lidSpeed / REYNOLDS_NUMBER,
    probes: REFERENCE_POINTS.map(({ position }) => position),
    sampleTimes: [SETTLING_DISTANCE / lidSpeed],
  });
  const errors = REFERENCE_POINTS.map(
    ({ component, expected }, index) => getProbe(sample, index).velocity[component] / lidSpeed - expected,
  );
  return [checkWorstError('Centre line error, over lid speed', errors, 2)];
}

export const CAVITY_CASES = defineCases('Lid-driven cavity', checkCavity, [
  { name: 'Re 100, 1 m/s, free-slip sides', lidSpeed: 1, sideWall: FREE_SLIP },
  { name: 'Re 100, 0.7 m/s, periodic sides', lidSpeed: 0.7, sideWall: PERIODIC },
]);
