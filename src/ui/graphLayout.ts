import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { formatFixed } from '../i18n/format';
import type { ValueRange } from '../model/measurements';
import type { ViewRectangle } from '../model/projection';
import type { Point } from '../model/series';
import { clampNumber } from '../model/vector';

export interface GraphAxis {
  readonly label: string;
  /** Empty for a dimensionless quantity. */
  readonly unit: string;
  /** Points outside it are clipped. The default is a round range that holds every point. */
  readonly range?: ValueRange;
  /** The smallest extent of the default range, so that noise is not magnified. */
  readonly minSpan?: number;
  /** Extends the default range to 0. */
  readonly includesZero?: boolean;
}

export interface AxisLayout {
  /** From a value to layout points. */
  readonly scale: ScaleLinear<number, number>;
  readonly ticks: readonly { readonly value: number; readonly text: string }[];
}

export interface GraphLayout {
  readonly plot: ViewRectangle;
  readonly x: AxisLayout;
  readonly y: AxisLayout;
}

const MAX_TICK_COUNT = 6;
const DEFAULT_MIN_SPAN = 0.01;
/** Multiples of the font size. */
const DIGIT_WIDTH = 0.62;
const X_TICK_SPACING = 5.5;
const Y_TICK_SPACING = 2.5;

function computeDomain(
  { range, minSpan = DEFAULT_MIN_SPAN, includesZero = false }: GraphAxis,
  values: readonly number[],
  tickCount: number,
): number[] {
  if (range) return [range.min, range.max];
  const finiteValues = [...values.filter(Number.isFinite), ...(includesZero ? [0] : [])];
  const min = finiteValues.reduce((lowest, value) => Math.min(lowest, value), finiteValues[0] ?? 0);
  const max = finiteValues.reduce((highest, value) => Math.max(highest, value), min);
  const span = Math.max(max - min, minSpan);
  return scaleLinear()
    .domain([min, min + span])
    .nice(tickCount)
    .domain();
}

function layOutAxis(axis: GraphAxis, values: readonly number[], [start, end]: Point, spacing: number): AxisLayout {
  const tickCount = clampNumber(Math.floor(Math.abs(end - start) / spacing), 2, MAX_TICK_COUNT);
  const scale = scaleLinear(computeDomain(axis, values, tickCount), [start, end]);
  const tickValues = scale.ticks(tickCount);
  const [first = 0, second = first + 1] = tickValues;
  const decimalCount = Math.max(0, Math.ceil(-Math.log10(second - first) - 1e-6));
  return {
    scale,
    ticks: tickValues.map((value) => ({ value, text: formatFixed(value, value === 0 ? 0 : decimalCount) })),
  };
}

/** Fits the plot and its tick labels into `width` × `height` layout points. */
export function layOutGraph(
  points: readonly Point[],
  xAxis: GraphAxis,
  yAxis: GraphAxis,
  { width, height, fontSize }: { readonly width: number; readonly height: number; readonly fontSize: number },
): GraphLayout {
  const [xValues, yValues] = [points.map((point) => point[0]), points.map((point) => point[1])];
  const top = 0.6 * fontSize;
  const bottom = Math.max(top, height - 1.7 * fontSize);
  const y = layOutAxis(yAxis, yValues, [bottom, top], Y_TICK_SPACING * fontSize);
  const left = fontSize * (0.7 + DIGIT_WIDTH * Math.max(1, ...y.ticks.map(({ text }) => text.length)));
  const right = Math.max(left, width - fontSize);
  const x = layOutAxis(xAxis, xValues, [left, right], X_TICK_SPACING * fontSize);
  return { plot: { x: left, y: top, width: right - left, height: bottom - top }, x, y };
}
