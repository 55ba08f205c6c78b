export type Limit =
  | { readonly type: 'atMost'; readonly max: number }
  | { readonly type: 'atLeast'; readonly min: number }
  | { readonly type: 'between'; readonly min: number; readonly max: number }
  | { readonly type: 'relative'; readonly expected: number; readonly maxPercent: number };

/** One measured value and its limit. A NaN value fails every limit. */
export interface Check {
  readonly quantity: string;
  readonly value: number;
  readonly unit: string;
  readonly limit: Limit;
  readonly isPassed: boolean;
}

export function checkAtMost(quantity: string, value: number, max: number, unit = ''): Check {
  return { quantity, value, unit, limit: { type: 'atMost', max }, isPassed: value <= max };
}

export function checkAtLeast(quantity: string, value: number, min: number, unit = ''): Check {
  return { quantity, value, unit, limit: { type: 'atLeast', min }, isPassed: value >= min };
}

export function checkBetween(quantity: string, value: number, min: number, max: number, unit = ''): Check {
  return { quantity, value, unit, limit: { type: 'between', min, max }, isPassed: value >= min && value <= max };
}

export function checkRelativeError(
  quantity: string,
  value: number,
  expected: number,
  maxPercent: number,
  unit = '',
): Check {
  const isPassed = Math.abs(100 * (value / expected - 1)) <= maxPercent;
  return { quantity, value, unit, limit: { type: 'relative', expected, maxPercent }, isPassed };
}

/** Limits the largest magnitude among `relativeErrors`, where 1 is 100%. An empty list fails. */
export function checkWorstError(quantity: string, relativeErrors: readonly number[], maxPercent: number): Check {
  const worstError = relativeErrors.length > 0 ? Math.max(...relativeErrors.map(Math.abs)) : NaN;
  return checkAtMost(quantity, 100 * worstError, maxPercent, '%');
}
