import { ACCELERATION_NOISE_FLOOR, FORCE_KEYS, getAcceleration, type ArrowKey } from '../../../model/balance';
import type { ProbeReading } from '../../../model/measurements';
import type { Projection, ViewPoint } from '../../../model/projection';
import { computeDotProduct, computeLength, scaleVector, subtractVectors, type Vec3 } from '../../../model/vector';

export const ARROW_KEYS: readonly ArrowKey[] = ['dudt', ...FORCE_KEYS];
/** m/s². Keeps noise from being magnified into arrows. */
export const MIN_ARROW_SCALE = 0.05;
/** The scale is kept while the largest magnitude stays between these multiples of it. */
const MIN_SCALE_SHARE = 0.5;
export const MAX_SCALE_SHARE = 1.4;
const ROUND_MANTISSAS = [1, 1.5, 2, 3, 5, 7, 10];

export interface TermArrow {
  readonly key: ArrowKey;
  /** m/s², in three dimensions. */
  readonly magnitude: number;
  /** m/s² along the screen's axes; y points down. */
  readonly vector: ViewPoint;
}

/** The magnitude of the reference arrow in m/s²: a round number, with hysteresis. */
export function updateArrowScale(scale: number, largestMagnitude: number): number {
  if (largestMagnitude >= MIN_SCALE_SHARE * scale && largestMagnitude <= MAX_SCALE_SHARE * scale) return scale;
  const lowerBound = Math.max(largestMagnitude / 1.2, MIN_ARROW_SCALE);
  const exponent = Math.floor(Math.log10(lowerBound));
  return (
    ROUND_MANTISSAS.map((mantissa) => Number(`${mantissa}e${exponent}`)).find((value) => value >= lowerBound) ?? scale
  );
}

/**
 * The terms above the noise floor, as seen at `position`. Each is projected along the view ray, which keeps the
 * perspective's directions and is linear, so that the projected terms still add up.
 */
export function projectTerms(
  reading: ProbeReading,
  position: Vec3,
  { eye, right, up, forward }: Projection,
): TermArrow[] {
  const ray = subtractVectors(position, eye);
  return ARROW_KEYS.map((key) => {
    const acceleration = getAcceleration(reading, key);
    const inPlane = subtractVectors(
      acceleration,
      scaleVector(ray, computeDotProduct(acceleration, forward) / computeDotProduct(ray, forward)),
    );
    return {
      key,
      magnitude: computeLength(acceleration),
      vector: { x: computeDotProduct(inPlane, right), y: -computeDotProduct(inPlane, up) },
    };
  }).filter(({ magnitude }) => magnitude >= ACCELERATION_NOISE_FLOOR);
}

export const ORIGIN: ViewPoint = { x: 0, y: 0 };

export function offsetPoint(point: ViewPoint, vector: ViewPoint, factor = 1): ViewPoint {
  return { x: point.x + factor * vector.x, y: point.y + factor * vector.y };
}
