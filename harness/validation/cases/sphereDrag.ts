import { computeDragCoefficient, estimateDragCoefficient, measureDrag } from '../../../src/content/lessons/sphereDrag';
import { createTunnel } from '../../../src/content/lessons/tunnel';
import { checkRelativeError, type Check } from '../../../src/validation/check';
import { defineCases, type ValidationContext } from '../validationCase';

/** In m. The sphere blocks 1.8% of the tunnel's section. */
const DIAMETER = 0.15;
const STREAM_SPEED = 0.5;
/** The stream travels six diameters in this time, in s. */
const DURATION = 1.8;

async function checkSphereDrag(
  context: ValidationContext,
  { reynoldsNumber }: { readonly reynoldsNumber: number },
): Promise<Check[]> {
  const [sample] = await context.simulateCase({
    scene: createTunnel([{ shape: 'sphere', center: [0.35, 0.5, 0.5], radius: DIAMETER / 2 }], STREAM_SPEED),
    viscosity: (STREAM_SPEED * DIAMETER) / reynoldsNumber,
    sampleTimes: [DURATION],
  });
  const coefficient = computeDragCoefficient(measureDrag(sample), STREAM_SPEED, DIAMETER);
  return [
    checkRelativeError(
      'Drag coefficient against Schiller-Naumann',
      coefficient,
      estimateDragCoefficient(reynoldsNumber),
      25,
    ),
  ];
}

export const SPHERE_DRAG_CASES = defineCases(
  'Sphere drag',
  checkSphereDrag,
  [25, 50, 100].map((reynoldsNumber) => ({ name: `Re ${reynoldsNumber}`, reynoldsNumber, gridSizes: [64] as const })),
);
