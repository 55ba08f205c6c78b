import type { ScalarField, TermKey, ValueRange } from './measurements';

/** The colors that the renderer and the interface share. */
export const BACKGROUND_COLOR = '#0E1524';
export const VELOCITY_COLOR = '#BFEFFF';
export const TERM_COLORS: Readonly<Record<TermKey, string>> = {
  dudt: '#F4F7FB',
  advection: '#3DDC97',
  pressure: '#FF8A5B',
  viscosity: '#E79BE0',
  gravity: '#F5DF4D',
};

export const COLOR_STOP_COUNT = 9;

/**
 * Evenly spaced stops from a range's minimum to its maximum, interpolated linearly in sRGB. The sequential maps sample
 * viridis and plasma (van der Walt, Smith and Firing; CC0). The diverging map is darkest at 0, as the background is.
 */
const VIRIDIS = ['#440154', '#472D7B', '#3B528B', '#2C728E', '#21918C', '#28AE80', '#5EC962', '#ADDC30', '#FDE725'];
const PLASMA = ['#0D0887', '#4C02A1', '#7E03A8', '#AA2395', '#CC4778', '#E66C5C', '#F89540', '#FDC527', '#F0F921'];
const BLUE_RED = ['#BDEBFF', '#62BDF5', '#2F89D9', '#305A99', '#353B4D', '#93443F', '#D65F3C', '#F89C5C', '#FFE0A8'];

export const COLOR_MAPS: Readonly<Record<ScalarField, readonly string[]>> = {
  speed: VIRIDIS,
  pressure: VIRIDIS,
  dynamicPressure: BLUE_RED,
  vorticity: PLASMA,
};

/** The smallest maximum of each legend, in the field's unit: far above the noise of still water. */
const MIN_LEGEND_LIMITS: Readonly<Record<ScalarField, number>> = {
  speed: 0.05,
  pressure: 20,
  dynamicPressure: 20,
  vorticity: 0.5,
};
/** Simulated seconds over which values must stay low before the range shrinks. Longer than half a sloshing period. */
const LEGEND_WINDOW_TIME = 1.5;
/** A range shrinks only to a limit that leaves this factor above the recent extremes. */
const LEGEND_HEADROOM = 1.1;
/** Negative pressure below this share of the maximum does not extend the range. */
const NEGLIGIBLE_SHARE = 0.05;
const ROUND_MANTISSAS = [1, 1.5, 2, 3, 4, 5, 6, 8];

export interface LegendRange extends ValueRange {
  readonly field: ScalarField;
  /** The measured extremes since `windowStartTime`. */
  readonly recent: ValueRange;
  readonly windowStartTime: number;
}

function roundLimitUp(value: number): number {
  const exponent = Math.floor(Math.log10(value));
  const mantissa = ROUND_MANTISSAS.find((candidate) => Number(`${candidate}e${exponent}`) >= value) ?? 10;
  return Number(`${mantissa}e${exponent}`);
}

function roundRange(field: ScalarField, { min, max }: ValueRange, factor = 1): ValueRange {
  const roundLimit = (value: number): number => roundLimitUp(Math.max(factor * value, MIN_LEGEND_LIMITS[field]));
  if (field === 'dynamicPressure') {
    const limit = roundLimit(Math.max(max, -min));
    return { min: -limit, max: limit };
  }
  return { min: -min > NEGLIGIBLE_SHARE * roundLimit(max) ? -roundLimit(-min) : 0, max: roundLimit(max) };
}

function mergeRanges(a: ValueRange, b: ValueRange): ValueRange {
  return { min: Math.min(a.min, b.min), max: Math.max(a.max, b.max) };
}

/**
 * The range of the legend and the shader after a finite measurement at simulated `time`. It has round limits, grows at
 * once and shrinks only after a whole window of lower values. Pass null as `previous` after a reset.
 */
export function updateLegendRange(
  previous: LegendRange | null,
  field: ScalarField,
  measured: ValueRange,
  time: number,
): LegendRange {
  const newWindow = { field, recent: { min: measured.min, max: measured.max }, windowStartTime: time };
  if (previous?.field !== field || time < previous.windowStartTime) {
    return { ...newWindow, ...roundRange(field, measured) };
  }
  const grown = mergeRanges(previous, roundRange(field, measured));
  const recent = mergeRanges(previous.recent, measured);
  if (time < previous.windowStartTime + LEGEND_WINDOW_TIME) return { ...previous, ...grown, recent };
  const shrunk = roundRange(field, recent, LEGEND_HEADROOM);
  return { ...newWindow, min: Math.max(grown.min, shrunk.min), max: Math.min(grown.max, shrunk.max) };
}
