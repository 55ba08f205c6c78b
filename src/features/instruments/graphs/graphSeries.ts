import { translate } from '../../../i18n';
import type { Point } from '../../../model/series';
import type { GraphAxis } from '../../../ui/graphLayout';
import type { GraphSeries } from '../../../ui/LineGraph';
import { colors } from '../../../ui/theme';
import { getProbeLetter } from '../../lab/probes/probeSelectors';
import { formatMeasurement, formatPressure } from '../../lab/probes/probeText';
import type { QuantityKey } from '../instrumentStore';
import {
  isProbeQuantityKey,
  predictProbeValue,
  PROBE_QUANTITIES,
  readProbeValue,
  type ProbeQuantityKey,
} from '../recording/probeQuantities';
import { findProbe, type AxisIndex, type ProbeSample, type Sample } from '../recording/sample';
import { TANK_QUANTITIES, TANK_SERIES, type TankQuantityKey } from '../recording/tankQuantities';
import { UNITS, type UnitKey } from '../recording/units';

const SERIES_COLORS = [colors.accent, colors.warning, colors.success];
/** In simulated s. Consecutive readouts are closer, so a longer interval was not recorded. */
const MAX_SAMPLE_INTERVAL = 0.5;

/** `index` is also a probe's id. */
export function getSeriesColor(index: number): string {
  return SERIES_COLORS[index] ?? colors.accent;
}

function getUnit(key: QuantityKey): UnitKey {
  return (isProbeQuantityKey(key) ? PROBE_QUANTITIES[key] : TANK_QUANTITIES[key]).unit;
}

export function createValueAxis(key: QuantityKey): GraphAxis {
  const unit = getUnit(key);
  const label = translate(`instruments.quantities.${key}`);
  return { label, unit: translate(`common.units.${unit}`), minSpan: UNITS[unit].minSpan, includesZero: true };
}

function createTheorySeries(label: string, points: readonly Point[]): GraphSeries[] {
  return points.some(([, value]) => Number.isFinite(value))
    ? [{ label, color: colors.text, points, isDashed: true }]
    : [];
}

/** The label ends with the latest value. */
function createLiveSeries(name: string, colorIndex: number, key: QuantityKey, points: readonly Point[]): GraphSeries {
  const formatValue = getUnit(key) === 'pressure' ? formatPressure : formatMeasurement;
  return { label: `${name} ${formatValue(points.at(-1)?.[1] ?? NaN)}`, color: getSeriesColor(colorIndex), points };
}

function createTimePoints(samples: readonly Sample[], readValue: (sample: Sample) => number): Point[] {
  return samples.flatMap((sample, index): Point[] => {
    const point: Point = [sample.time, readValue(sample)];
    const isAfterGap = sample.time - (samples[index - 1] ?? sample).time > MAX_SAMPLE_INTERVAL;
    return isAfterGap ? [[NaN, NaN], point] : [point];
  });
}

export function createTankSeries(key: TankQuantityKey, samples: readonly Sample[]): GraphSeries[] {
  return TANK_QUANTITIES[key].seriesKeys.flatMap((seriesKey, index) => {
    const { readValue, isTheory } = TANK_SERIES[seriesKey];
    const name = translate(`instruments.series.${seriesKey}`);
    const points = createTimePoints(samples, readValue);
    return isTheory ? createTheorySeries(name, points) : createLiveSeries(name, index, key, points);
  });
}

/** One series for each probe of the latest sample. */
export function createProbeSeries(key: ProbeQuantityKey, samples: readonly Sample[]): GraphSeries[] {
  const quantity = PROBE_QUANTITIES[key];
  const series = (samples.at(-1)?.probes ?? []).flatMap(({ id }) => {
    const points = createTimePoints(samples, (sample) => readProbeValue(quantity, findProbe(sample, id)));
    const predictions = createTimePoints(samples, (sample) =>
      predictProbeValue(quantity, findProbe(sample, id), sample),
    );
    return [
      createLiveSeries(getProbeLetter(id), id, key, points),
      ...createTheorySeries(getTheoryLabel(key), predictions),
    ];
  });
  return [...series.filter(({ isDashed }) => !isDashed), ...series.filter(({ isDashed }) => isDashed)];
}

export function createProfileSeries(
  key: ProbeQuantityKey,
  profile: Sample,
  axis: AxisIndex,
  color: string,
): GraphSeries[] {
  const quantity = PROBE_QUANTITIES[key];
  const createPoints = (readValue: (probe: ProbeSample) => number): Point[] =>
    profile.probes.map((probe) => [probe.position[axis], readValue(probe)]);
  const points = createPoints((probe) => readProbeValue(quantity, probe));
  const predictions = createPoints((probe) => predictProbeValue(quantity, probe, profile));
  return [
    { label: translate('instruments.series.measured'), color, points, hasDots: true },
    ...createTheorySeries(getTheoryLabel(key), predictions),
  ];
}

function getTheoryLabel(key: ProbeQuantityKey): string {
  const { theory } = PROBE_QUANTITIES[key];
  return theory ? translate(`instruments.series.${theory.key}`) : '';
}
