import type { ValueRange } from '../../../model/measurements';

/** Largest magnitude of a typed limit, in the field's unit. */
export const MAX_LIMIT = 1e6;
const DECIMAL_COUNT = 9;
const DIGIT_COUNT = 6;

/** Returns the range with one limit replaced, or the reason to refuse `value`. */
export function setRangeLimit(
  range: ValueRange,
  key: keyof ValueRange,
  value: number,
): ValueRange | 'order' | 'magnitude' {
  if (Math.abs(value) > MAX_LIMIT) return 'magnitude';
  // Rounded as the legend shows it. Two such limits also differ as 32-bit floats.
  const changed = { ...range, [key]: Number(Number(value.toFixed(DECIMAL_COUNT)).toPrecision(DIGIT_COUNT)) };
  return changed.min < changed.max ? changed : 'order';
}
