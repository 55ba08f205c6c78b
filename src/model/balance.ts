import type { ProbeReading } from './measurements';
import {
  addVectors,
  computeDotProduct,
  computeLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vec3,
} from './vector';

/** The terms on the right side of the equation. Their sum is ∂u/∂t. */
export const FORCE_KEYS = ['advection', 'pressure', 'viscosity', 'gravity', 'stir'] as const;
export type ForceKey = (typeof FORCE_KEYS)[number];
export type ArrowKey = ForceKey | 'dudt';

/** A smaller acceleration reads as 0.00 m/s² and has no arrow. */
export const ACCELERATION_NOISE_FLOOR = 0.005;
/** Slower water has no direction of motion, in m/s. */
const SPEED_NOISE_FLOOR = 0.005;
/** Shares of |g|. */
const HYDROSTATIC_TOLERANCE = 0.02;
const NEARLY_HYDROSTATIC_TOLERANCE = 0.1;
const FREE_FALL_TOLERANCE = 0.1;
/** A term below this share of the largest one is not named. */
const NEGLIGIBLE_SHARE = 0.3;
/** Two vectors within 60° count as aligned. */
const ALIGNED_COSINE = 0.5;

export interface Balance {
  readonly kind:
    | 'none'
    | 'hydrostatic'
    | 'nearlyHydrostatic'
    | 'freeFall'
    | 'stirred'
    | 'steady'
    | 'accelerating'
    | 'decelerating'
    | 'turning'
    | 'largest';
  /** In a `steady` balance the first term opposes the others. Otherwise the terms act as their sum. */
  readonly terms: readonly ForceKey[];
}

interface Force {
  readonly key: ForceKey;
  readonly vector: Vec3;
}

export function getAcceleration(reading: ProbeReading, key: ArrowKey): Vec3 {
  return key === 'stir' ? reading.stir : reading.terms[key];
}

/** |pressure + gravity| / |gravity|. */
export function computeHydrostaticResidual({ terms }: ProbeReading): number {
  return computeLength(addVectors(terms.pressure, terms.gravity)) / computeLength(terms.gravity);
}

function computeCosine(a: Vec3, b: Vec3): number {
  return computeDotProduct(normalizeVector(a), normalizeVector(b));
}

function findMaximum(forces: readonly Force[], getScore: (vector: Vec3) => number): Force {
  return forces.reduce((best, force) => (getScore(force.vector) > getScore(best.vector) ? force : best));
}

/** The effect of ∂u/∂t on the velocity, and the direction in which a term must act to have that effect. */
function classifyChange({ velocity, speed, terms: { dudt } }: ProbeReading): {
  kind: Balance['kind'];
  direction: Vec3;
} {
  if (speed < SPEED_NOISE_FLOOR) return { kind: 'accelerating', direction: dudt };
  const cosine = computeCosine(dudt, velocity);
  const tangential = scaleVector(normalizeVector(velocity), cosine * computeLength(dudt));
  if (Math.abs(cosine) < ALIGNED_COSINE) return { kind: 'turning', direction: subtractVectors(dudt, tangential) };
  return { kind: cosine > 0 ? 'accelerating' : 'decelerating', direction: tangential };
}

/** Pressure and gravity, without the one whose share of their sum along `direction` is negligible. */
function findExcessTerms({ terms }: ProbeReading, direction: Vec3): ForceKey[] {
  const excess = computeDotProduct(addVectors(terms.pressure, terms.gravity), direction);
  return (['pressure', 'gravity'] as const).filter(
    (key) => Math.abs(computeDotProduct(terms[key], direction)) > NEGLIGIBLE_SHARE * excess,
  );
}

/** Names the terms that decide the motion at a probe. */
export function classifyBalance(reading: ProbeReading): Balance {
  const { dudt, advection, pressure, viscosity, gravity } = reading.terms;
  const gravityMagnitude = computeLength(gravity);
  const hasGravity = gravityMagnitude >= ACCELERATION_NOISE_FLOOR;
  // Pressure and gravity mostly cancel and would hide every other term, so they compete as their sum.
  const excess = addVectors(pressure, gravity);
  const excessKey = gravityMagnitude > computeLength(pressure) ? 'gravity' : 'pressure';
  const forces: Force[] = [
    { key: excessKey, vector: excess },
    { key: 'advection', vector: advection },
    { key: 'viscosity', vector: viscosity },
    { key: 'stir', vector: reading.stir },
  ];
  const largest = findMaximum(forces, computeLength);
  const magnitude = computeLength(largest.vector);

  if (hasGravity && magnitude < HYDROSTATIC_TOLERANCE * gravityMagnitude)
    return { kind: 'hydrostatic', terms: ['pressure', 'gravity'] };
  if (magnitude < ACCELERATION_NOISE_FLOOR) return { kind: 'none', terms: [] };
  if (computeLength(reading.stir) > NEGLIGIBLE_SHARE * magnitude) return { kind: 'stirred', terms: ['stir'] };
  const materialAcceleration = subtractVectors(dudt, advection);
  if (
    [subtractVectors(materialAcceleration, gravity), pressure].every(
      (vector) => computeLength(vector) < FREE_FALL_TOLERANCE * gravityMagnitude,
    )
  ) {
    return { kind: 'freeFall', terms: ['gravity'] };
  }
  if (computeLength(dudt) > NEGLIGIBLE_SHARE * magnitude) {
    const { kind, direction } = classifyChange(reading);
    const leading = findMaximum(forces, (vector) => computeDotProduct(vector, direction));
    const terms = leading.vector === excess ? findExcessTerms(reading, direction) : [leading.key];
    const isNearlyHydrostatic = terms.length > 1 && magnitude < NEARLY_HYDROSTATIC_TOLERANCE * gravityMagnitude;
    return { kind: isNearlyHydrostatic ? 'nearlyHydrostatic' : kind, terms };
  }
  const opposing = forces.filter(
    ({ vector }) => computeDotProduct(vector, largest.vector) < -NEGLIGIBLE_SHARE * magnitude ** 2,
  );
  const terms = [largest, ...opposing].map(({ key }) => key);
  if (opposing.length === 0) return { kind: 'largest', terms };
  if (!terms.includes(excessKey)) return { kind: 'steady', terms };
  const partnerKey = excessKey === 'pressure' ? 'gravity' : 'pressure';
  const partners: ForceKey[] =
    computeLength(reading.terms[partnerKey]) > NEGLIGIBLE_SHARE * magnitude ? [partnerKey] : [];
  return { kind: 'steady', terms: [excessKey, ...partners, ...terms.filter((key) => key !== excessKey)] };
}
