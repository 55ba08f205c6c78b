/** One measured value and its limit. A NaN value fails every limit. */
export interface Check {
  readonly quantity: string;
  readonly limit: string;
  readonly measured: string;
  readonly isPassed: boolean;
}

function formatValue(value: number, unit: string, digitCount = 3): string {
  const isTiny = value !== 0 && Math.abs(value) < 1e-3;
  const text = isTiny ? value.toExponential(1).replace('.0', '') : String(Number(value.toPrecision(digitCount)));
  return unit === '' || unit.startsWith('%') ? text + unit : `${text} ${unit}`;
}

export function checkAtMost(quantity: string, value: number, max: number, unit = ''): Check {
  return { quantity, limit: `≤ ${formatValue(max, unit)}`, measured: formatValue(value, unit), isPassed: value <= max };
}

export function checkAtLeast(quantity: string, value: number, min: number, unit = ''): Check {
  return { quantity, limit: `≥ ${formatValue(min, unit)}`, measured: formatValue(value, unit), isPassed: value >= min };
}

export function checkBetween(quantity: string, value: number, min: number, max: number, unit = ''): Check {
  return {
    quantity,
    limit: `${formatValue(min, '')} to ${formatValue(max, unit)}`,
    measured: formatValue(value, unit, 4),
    isPassed: value >= min && value <= max,
  };
}

export function checkRelativeError(
  quantity: string,
  value: number,
  expected: number,
  maxPercent: number,
  unit = '',
): Check {
  const percent = 100 * (value / expected - 1);
  return {
    quantity,
    limit: `${formatValue(expected, unit, 4)} ± ${maxPercent}%`,
    measured: `${formatValue(value, unit, 4)} (${percent < 0 ? '' : '+'}${percent.toFixed(2)}%)`,
    isPassed: Math.abs(percent) <= maxPercent,
  };
}

/** Limits the largest magnitude among `relativeErrors`, where 1 is 100%. An empty list fails. */
export function checkWorstError(quantity: string, relativeErrors: readonly number[], maxPercent: number): Check {
  const worstError = relativeErrors.length > 0 ? Math.max(...relativeErrors.map(Math.abs)) : NaN;
  return checkAtMost(quantity, 100 * worstError, maxPercent, '%');
}
