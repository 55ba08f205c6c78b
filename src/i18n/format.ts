import { SUPERSCRIPT_DIGITS } from '../model/parseNumber';
import { i18n } from './index';

/** `formatSignificant` uses scientific notation outside these magnitudes. */
const MIN_PLAIN_MAGNITUDE = 1e-3;
const MAX_PLAIN_MAGNITUDE = 1e5;

/** Constructing a formatter costs far more than using one, and readouts format at 10 Hz. */
const numberFormats = new Map<string, Intl.NumberFormat>();

/** `formatName` identifies `options` in the cache. */
function formatNumber(value: number, formatName: string, options: Intl.NumberFormatOptions): string {
  if (!Number.isFinite(value)) return '–';
  const cacheKey = `${i18n.language} ${formatName}`;
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(i18n.language, options);
  numberFormats.set(cacheKey, numberFormat);
  // Adding 0 turns −0 into 0.
  return numberFormat.format(value + 0).replace('-', '−');
}

/** `2,940` or `9.81`. A value that rounds to zero has no sign. */
export function formatFixed(value: number, decimalCount: number): string {
  const options = { minimumFractionDigits: decimalCount, maximumFractionDigits: decimalCount };
  return formatNumber(Number(value.toFixed(decimalCount)), `fixed ${decimalCount}`, options);
}

/** `3.12 × 10⁶`. */
export function formatScientific(value: number, digitCount = 3): string {
  if (value === 0 || !Number.isFinite(value)) return formatFixed(value, 0);
  const [mantissa, exponent] = value.toExponential(digitCount - 1).split('e');
  const superscript = String(Number(exponent)).replace(/./g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)] ?? '⁻');
  return `${formatFixed(Number(mantissa), digitCount - 1)} × 10${superscript}`;
}

/** `0.500`, `1,000` or `3.12 × 10⁶`. A magnitude below `noiseFloor` reads as `0`. */
export function formatSignificant(value: number, { digitCount = 3, noiseFloor = 0 } = {}): string {
  if (value === 0 || Math.abs(value) < noiseFloor) return formatFixed(0, 0);
  const roundedValue = Number(value.toPrecision(digitCount));
  const magnitude = Math.abs(roundedValue);
  if (!(magnitude >= MIN_PLAIN_MAGNITUDE && magnitude < MAX_PLAIN_MAGNITUDE))
    return formatScientific(value, digitCount);
  const exponent = Number(magnitude.toExponential().split('e')[1]);
  return formatFixed(roundedValue, Math.max(0, digitCount - 1 - exponent));
}

/** A round number without trailing zeros, for axes and legends: `0.5`, `20`, `6,000`. */
export function formatRound(value: number, digitCount = 3): string {
  return formatNumber(Number(value.toPrecision(digitCount)), 'round', { maximumFractionDigits: 10 });
}

/** `6000` or `0.25`, for a text input: `parseNumber` would read a group separator as the decimal one. */
export function formatEditable(value: number): string {
  return formatNumber(value, 'editable', { useGrouping: false, maximumSignificantDigits: 6 });
}

/** `76%` for a `fraction` of 0.76. */
export function formatPercent(fraction: number, decimalCount = 0): string {
  const options = { minimumFractionDigits: decimalCount, maximumFractionDigits: decimalCount };
  return formatNumber(Number(fraction.toFixed(decimalCount + 2)), `percent ${decimalCount}`, {
    ...options,
    style: 'percent',
  });
}

/** `timestamp` is ISO 8601. */
export function formatDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(i18n.language, { year: 'numeric', month: 'short', day: 'numeric' });
}
