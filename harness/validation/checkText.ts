import type { Check } from '../../src/validation/check';

export interface CheckText extends Pick<Check, 'quantity' | 'isPassed'> {
  readonly limit: string;
  readonly measured: string;
}

function formatValue(value: number, unit: string, digitCount = 3): string {
  const isTiny = value !== 0 && Math.abs(value) < 1e-3;
  const text = isTiny ? value.toExponential(1).replace('.0', '') : String(Number(value.toPrecision(digitCount)));
  return unit === '' || unit.startsWith('%') ? text + unit : `${text} ${unit}`;
}

function formatComparison({ value, unit, limit }: Check): Pick<CheckText, 'limit' | 'measured'> {
  switch (limit.type) {
    case 'atMost':
      return { limit: `≤ ${formatValue(limit.max, unit)}`, measured: formatValue(value, unit) };
    case 'atLeast':
      return { limit: `≥ ${formatValue(limit.min, unit)}`, measured: formatValue(value, unit) };
    case 'between':
      return {
        limit: `${formatValue(limit.min, '')} to ${formatValue(limit.max, unit)}`,
        measured: formatValue(value, unit, 4),
      };
    case 'relative': {
      const percent = 100 * (value / limit.expected - 1);
      return {
        limit: `${formatValue(limit.expected, unit, 4)} ± ${limit.maxPercent}%`,
        measured: `${formatValue(value, unit, 4)} (${percent < 0 ? '' : '+'}${percent.toFixed(2)}%)`,
      };
    }
  }
}

export function formatCheck(check: Check): CheckText {
  return { quantity: check.quantity, isPassed: check.isPassed, ...formatComparison(check) };
}
