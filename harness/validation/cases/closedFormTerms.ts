import { TERM_KEYS, type ProbeReading, type TermKey } from '../../../src/model/measurements';
import { computeLength, scaleVector, subtractVectors, type Vec3 } from '../../../src/model/vector';
import { checkWorstError, type Check } from '../../../src/validation/check';
import { getProbe } from '../../../src/validation/samples';
import { createGravity, createTaylorGreenCell, TAYLOR_GREEN_EIGENVALUE } from '../../../src/validation/scenes';
import { defineCases, type ValidationContext } from '../validationCase';

/** Off the grid points, and away from the zeros of every term. */
const PROBES: readonly Vec3[] = [
  [0.25, 0.5, 0.25],
  [0.3, 0.4, 0.65],
  [0.8, 0.7, 0.35],
  [0.62, 0.2, 0.15],
  [0.72, 0.85, 0.81],
];

interface Variant {
  readonly speed: number;
  readonly gravity: Vec3;
  readonly viscosity: number;
  readonly termKeys?: readonly TermKey[];
}

function computeExactTerms(
  { speed, gravity, viscosity }: Variant,
  position: Vec3,
  time: number,
): ProbeReading['terms'] {
  const { sin, cos, PI } = Math;
  const [x, , z] = scaleVector(position, PI);
  const decayRate = TAYLOR_GREEN_EIGENVALUE * viscosity;
  const amplitude = speed * Math.exp(-decayRate * time);
  const diffusion = scaleVector([sin(x) * cos(z), 0, -cos(x) * sin(z)], -decayRate * amplitude);
  const advection = scaleVector([sin(2 * x), 0, sin(2 * z)], (-PI * amplitude ** 2) / 2);
  const pressure = subtractVectors(scaleVector(advection, -1), gravity);
  return { dudt: diffusion, advection, pressure, viscosity: diffusion, gravity };
}

async function checkClosedFormTerms(context: ValidationContext, variant: Variant): Promise<Check[]> {
  const { speed, termKeys = TERM_KEYS, ...parameters } = variant;
  const [sample] = await context.simulateCase({
    ...parameters,
    scene: createTaylorGreenCell(speed),
    probes: PROBES,
    sampleTimes: [0.3],
  });
  return termKeys.map((key) => {
    const errors = PROBES.map((position, index) => {
      const exactTerms = computeExactTerms(variant, position, sample.time);
      // The pressure error is relative to the dynamic part, which equals −advection: the hydrostatic part would hide it.
      const scale = computeLength(exactTerms[key === 'pressure' ? 'advection' : key]);
      return computeLength(subtractVectors(getProbe(sample, index).terms[key], exactTerms[key])) / scale;
    });
    return checkWorstError(`Error of ${key}`, errors, 5);
  });
}

export const CLOSED_FORM_TERM_CASES = defineCases('Taylor-Green terms', checkClosedFormTerms, [
  { name: '0.5 m/s, ν 1e-2', speed: 0.5, gravity: createGravity(9.81), viscosity: 1e-2, isQuick: true },
  { name: '0.25 m/s, tilted g, ν 5e-3', speed: 0.25, gravity: [1, -1.2, 0.4], viscosity: 5e-3 },
  {
    name: '1 m/s, g 20, ν 1e-6',
    speed: 1,
    gravity: createGravity(20),
    viscosity: 1e-6,
    // At this viscosity dudt is the numerical viscosity, which has its own case.
    termKeys: ['advection', 'pressure', 'viscosity', 'gravity'],
    isQuick: true,
  },
]);
