import { DENSITY, TANK_CENTER } from '../../../src/model/physics';
import { getElement, interpolatePoints, type Point } from '../../../src/model/series';
import { checkRelativeError, checkWorstError, type Check } from '../../../src/validation/check';
import { getProbe } from '../../../src/validation/samples';
import { createGravity, createPool, FREE_SLIP_WALLS } from '../../../src/validation/scenes';
import { defineCases, type ValidationContext } from '../validationCase';

const VISCOSITY = 1e-2;
/** The slowest spin-up mode decays at ν · (BESSEL_J1_ZERO / radius)². */
const BESSEL_J1_ZERO = 3.8317;
const TIME_CONSTANT_COUNT = 6;

interface Variant {
  readonly radius: number;
  readonly depth: number;
  /** rad/s about +y. */
  readonly angularSpeed: number;
  readonly gravity: number;
}

/** Newton's bucket: a spinning cylinder brings its liquid to rigid rotation under a parabolic surface. */
async function checkRotatingSolid(
  context: ValidationContext,
  { radius, depth, angularSpeed, gravity }: Variant,
): Promise<Check[]> {
  const [innerRadius, outerRadius] = [0.25 * radius, 0.75 * radius];
  const [sample] = await context.simulateCase({
    scene: {
      ...createPool(depth),
      walls: FREE_SLIP_WALLS,
      solids: [
        {
          shape: 'cylinder',
          center: TANK_CENTER,
          axis: 'y',
          radius,
          inverted: true,
          angularVelocity: [0, angularSpeed, 0],
        },
      ],
    },
    gravity: createGravity(gravity),
    viscosity: VISCOSITY,
    probes: [innerRadius, outerRadius].map((distance) => [0.5 + distance, depth / 3, 0.5]),
    slices: [{ field: 'depth', axis: 'y' }],
    sampleTimes: [(TIME_CONSTANT_COUNT * (radius / BESSEL_J1_ZERO) ** 2) / VISCOSITY],
  });
  const speedErrors = [innerRadius, outerRadius].map(
    (distance, index) => getProbe(sample, index).velocity[2] / (-angularSpeed * distance) - 1,
  );
  const centerRow = getElement(getElement(sample.slices ?? [], 0), context.gridSize / 2);
  const surface = centerRow.map((height, column): Point => [(column + 0.5) / context.gridSize - 0.5, height]);
  const surfaceRise = interpolatePoints(surface, outerRadius) - interpolatePoints(surface, innerRadius);
  const pressureRise = getProbe(sample, 1).pressure - getProbe(sample, 0).pressure;
  const expectedRise = (angularSpeed ** 2 * (outerRadius ** 2 - innerRadius ** 2)) / (2 * gravity);
  return [
    checkWorstError('Speed against Ωr', speedErrors, 5),
    // These two grow with the square of the speed.
    checkRelativeError('Radial pressure rise', pressureRise, DENSITY * gravity * expectedRise, 10, 'Pa'),
    checkRelativeError('Surface rise', surfaceRise, expectedRise, 10, 'm'),
  ];
}

export const ROTATING_SOLID_CASES = defineCases('Rotating cylinder', checkRotatingSolid, [
  { name: 'R 0.22 m, −4 rad/s, g 3.71', radius: 0.22, depth: 0.2, angularSpeed: -4, gravity: 3.71, isQuick: true },
  { name: 'R 0.22 m, 2 rad/s, g 20', radius: 0.22, depth: 0.2, angularSpeed: 2, gravity: 20, isQuick: true },
  { name: 'R 0.45 m, 4 rad/s', radius: 0.45, depth: 0.4, angularSpeed: 4, gravity: 9.81 },
]);
