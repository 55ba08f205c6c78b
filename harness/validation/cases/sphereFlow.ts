import { TANK_CENTER } from '../../../src/model/physics';
import type { SceneDefinition } from '../../../src/model/sceneDefinition';
import { createRange, findZeroCrossings, type Point } from '../../../src/model/series';
import { addVectors, scaleVector, type Vec3 } from '../../../src/model/vector';
import { checkRelativeError, checkWorstError, type Check } from '../../../src/validation/check';
import { getProbe } from '../../../src/validation/samples';
import { createTunnel } from '../../../src/validation/scenes';
import { defineCases, type ValidationContext } from '../validationCase';

/** Wake length over diameter, by Reynolds number: Johnson and Patel 1999, J. Fluid Mech. 378, 19. */
const WAKE_LENGTHS = { 50: 0.41, 100: 0.88 };
/** The wake is steady after the stream has travelled this many diameters. */
const SETTLING_DISTANCE = 16;

interface Stream {
  readonly center: Vec3;
  readonly radius: number;
  /** m/s, along +x. */
  readonly speed: number;
}

function createStreamScene({ center, radius, speed }: Stream): SceneDefinition {
  return {
    ...createTunnel({ type: 'inflow', speed }),
    solids: [{ shape: 'sphere', center, radius }],
    initialVelocity: { type: 'uniform', velocity: [speed, 0, 0] },
  };
}

async function checkPotentialFlow(context: ValidationContext, stream: Stream): Promise<Check[]> {
  const points = [1.25, 1.5, 2].flatMap((radiusRatio) =>
    createRange(0, Math.PI, Math.PI / 4).map((angle) => {
      const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
      const dipole = radiusRatio ** -3;
      return {
        position: addVectors(
          stream.center,
          scaleVector([-cosine, 0.6 * sine, 0.8 * sine], radiusRatio * stream.radius),
        ),
        expectedSpeed: stream.speed * Math.hypot(cosine * (1 - dipole), sine * (1 + dipole / 2)),
      };
    }),
  );
  const [firstStep] = await context.simulateCase({
    scene: createStreamScene(stream),
    probes: points.map(({ position }) => position),
    sampleTimes: [1e-4],
  });
  const errors = points.map(({ expectedSpeed }, index) => getProbe(firstStep, index).speed / expectedSpeed - 1);
  return [checkWorstError('Speed error from 1.25 to 2 radii', errors, 10)];
}

interface WakeVariant extends Stream {
  /** Stream speed · diameter / viscosity. */
  readonly reynoldsNumber: keyof typeof WAKE_LENGTHS;
}

async function checkWakeLength(context: ValidationContext, variant: WakeVariant): Promise<Check[]> {
  const { center, radius, speed, reynoldsNumber } = variant;
  const diameter = 2 * radius;
  // From the rear of the sphere, in diameters.
  const distances = createRange(0.1, 1.5, 0.025);
  const [sample] = await context.simulateCase({
    scene: createStreamScene(variant),
    viscosity: (speed * diameter) / reynoldsNumber,
    probes: distances.map((distance) => addVectors(center, [radius + distance * diameter, 0, 0])),
    sampleTimes: [(SETTLING_DISTANCE * diameter) / speed],
  });
  const axialVelocities = distances.map((distance, index): Point => [distance, getProbe(sample, index).velocity[0]]);
  const wakeLength = findZeroCrossings(axialVelocities).at(-1) ?? NaN;
  return [checkRelativeError('Wake length', wakeLength, WAKE_LENGTHS[reynoldsNumber], 20, 'D')];
}

export const SPHERE_FLOW_CASES = [
  ...defineCases('Potential flow', checkPotentialFlow, [
    { name: 'D 0.25 m, 0.5 m/s', center: TANK_CENTER, radius: 0.125, speed: 0.5, isQuick: true },
    { name: 'D 0.3 m, 2 m/s, off centre', center: [0.46, 0.52, 0.49], radius: 0.15, speed: 2, isQuick: true },
  ]),
  ...defineCases('Sphere wake', checkWakeLength, [
    {
      name: 'Re 50, D 0.25 m',
      center: [0.35, 0.5, 0.5],
      radius: 0.125,
      speed: 0.5,
      reynoldsNumber: 50,
      gridSizes: [64],
    },
    {
      name: 'Re 100, D 0.25 m',
      center: [0.35, 0.5, 0.5],
      radius: 0.125,
      speed: 0.5,
      reynoldsNumber: 100,
      gridSizes: [64],
    },
    {
      name: 'Re 100, D 0.2 m',
      center: [0.33, 0.51, 0.48],
      radius: 0.1,
      speed: 1,
      reynoldsNumber: 100,
      gridSizes: [64],
    },
  ]),
];
