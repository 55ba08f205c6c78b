import type { Dimension, Quantity } from '../../content/lessons/lessonTypes';
import { translate } from '../../i18n';
import { formatFixed, formatPercent, formatRound, formatScientific } from '../../i18n/format';
import { formatMeasurement, formatPressure } from '../lab/probes/probeText';

const NO_BREAK_SPACE = '\u00A0';

/** `factor` converts from SI to the unit that is shown. */
const DISPLAY_UNITS = {
  acceleration: { factor: 1, key: 'common.units.acceleration' },
  energy: { factor: 1, key: 'common.units.energy' },
  flowRate: { factor: 1000, key: 'lessons.units.flowRate' },
  force: { factor: 1, key: 'common.units.force' },
  fraction: { factor: 100, key: 'lessons.units.percent' },
  length: { factor: 100, key: 'lessons.units.centimeters' },
  number: { factor: 1, key: null },
  pressure: { factor: 1, key: 'common.units.pressure' },
  speed: { factor: 1, key: 'common.units.speed' },
  time: { factor: 1, key: 'common.units.time' },
  viscosity: { factor: 1, key: 'common.units.viscosity' },
} as const;

export function getUnitSymbol(dimension: Dimension): string {
  const { key } = DISPLAY_UNITS[dimension];
  return key ? translate(key) : '';
}

export function convertToDisplayUnit(value: number, dimension: Dimension): number {
  return value * DISPLAY_UNITS[dimension].factor;
}

function formatNumber(value: number, dimension: Dimension, isExact: boolean): string {
  if (dimension === 'viscosity') return formatScientific(value, 2).replace(/^1[.,]0 × /, '');
  if (isExact) return formatRound(value);
  if (dimension === 'length') return formatFixed(value, 1);
  return dimension === 'pressure' ? formatPressure(value) : formatMeasurement(value);
}

/** `isExact` drops trailing zeros, for an input of the experiment. The text never wraps. */
export function formatQuantity([value, dimension]: Quantity, isExact = false): string {
  if (!Number.isFinite(value)) return formatFixed(value, 0);
  if (dimension === 'fraction') return formatPercent(value);
  const text = formatNumber(convertToDisplayUnit(value, dimension), dimension, isExact);
  return `${text} ${getUnitSymbol(dimension)}`.trim().replaceAll(' ', NO_BREAK_SPACE);
}
