import { AXES } from '../../../model/sceneDefinition';
import { getProbeLetter } from '../../lab/probes/probeSelectors';
import { predictProbeValue, PROBE_QUANTITIES, readProbeValue } from '../recording/probeQuantities';
import { AXIS_INDICES, findProbe, type ProbeSample, type Sample } from '../recording/sample';
import { listTankQuantities, TANK_QUANTITIES, TANK_SERIES } from '../recording/tankQuantities';
import { findSphereFlow } from '../recording/theory';
import { UNITS, type UnitKey } from '../recording/units';
import type { Column } from './formatCsv';

interface ProbeRow {
  readonly sample: Sample;
  readonly probe: ProbeSample | undefined;
}

function createColumn(name: string, unit: UnitKey, values: readonly number[]): Column {
  return { header: `${name} (${UNITS[unit].asciiSymbol})`, values };
}

function hasValues({ values }: Column): boolean {
  return values.some(Number.isFinite);
}

function createProbeColumns(prefix: string, rows: readonly ProbeRow[]): Column[] {
  const coordinateColumns = AXIS_INDICES.map((axis) => {
    const coordinates = rows.map(({ probe }) => probe?.position[axis] ?? NaN);
    return createColumn(prefix + AXES[axis], 'length', coordinates);
  });
  const quantityColumns = Object.values(PROBE_QUANTITIES).flatMap((quantity) => {
    const name = prefix + quantity.columnName;
    const values = rows.map(({ probe }) => readProbeValue(quantity, probe));
    const predictions = rows.map(({ probe, sample }) => predictProbeValue(quantity, probe, sample));
    const theoryColumn = createColumn(`${name} theory`, quantity.unit, predictions);
    return [createColumn(name, quantity.unit, values), ...(hasValues(theoryColumn) ? [theoryColumn] : [])];
  });
  return [...coordinateColumns, ...quantityColumns];
}

function createTankColumns(samples: readonly Sample[]): Column[] {
  return listTankQuantities(samples.some(findSphereFlow)).flatMap((key) => {
    const { unit, seriesKeys } = TANK_QUANTITIES[key];
    return seriesKeys.flatMap((seriesKey) => {
      const { columnName, readValue, isTheory } = TANK_SERIES[seriesKey];
      const column = createColumn(columnName, unit, samples.map(readValue));
      return isTheory && !hasValues(column) ? [] : [column];
    });
  });
}

/** One row per sample. A probe that was removed keeps its columns. */
export function createHistoryColumns(samples: readonly Sample[]): Column[] {
  const probeIds = [...new Set(samples.flatMap(({ probes }) => probes.map(({ id }) => id)))].sort();
  const probeColumns = probeIds.flatMap((id) => {
    const rows = samples.map((sample) => ({ sample, probe: findProbe(sample, id) }));
    return createProbeColumns(`${getProbeLetter(id)} `, rows);
  });
  const times = samples.map(({ time }) => time);
  return [createColumn('time', 'time', times), ...probeColumns, ...createTankColumns(samples)];
}

/** One row per point of the line. */
export function createProfileColumns(profile: Sample): Column[] {
  const rows = profile.probes.map((probe) => ({ sample: profile, probe }));
  const times = rows.map(() => profile.time);
  return [createColumn('time', 'time', times), ...createProbeColumns('', rows)];
}
