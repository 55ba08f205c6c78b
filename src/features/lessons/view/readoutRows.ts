import type { RunIndex } from '../../../content/lessons/lessonTypes';
import type { Readouts } from '../../../engine/runtime/runtimeTypes';
import { translate } from '../../../i18n';
import { getProbeLetter } from '../../lab/probes/probeSelectors';
import type { LessonSession } from '../lessonContext';
import { formatQuantity } from '../quantityText';
import { getHistory } from '../runHistory';

export interface ReadoutRow {
  readonly kind: 'value' | 'theory' | 'probe';
  readonly label: string;
  /** One per run that is shown. */
  readonly texts: readonly string[];
}

/** The main readout, its theory value in a comparison, and each marked probe. */
export function createReadoutRows(
  { lesson, text, runIndices }: Omit<LessonSession, 'controller'>,
  readouts: Readouts,
): ReadoutRow[] {
  const { runs, valueDimension, view } = lesson;

  function formatValues(source: 'measureValue' | 'computeTheoryValue'): string[] {
    return runIndices.map((runIndex, frameIndex) => {
      const history = getHistory(readouts, frameIndex);
      return formatQuantity([(history && runs[runIndex][source]?.(history)) ?? NaN, valueDimension]);
    });
  }

  function formatProbe(probeIndex: number, runIndex: RunIndex, frameIndex: number): string {
    const measurements = runs[runIndex].markerIndices.includes(probeIndex) ? readouts.measurements[frameIndex] : null;
    const medium = measurements?.probeMedia[probeIndex] ?? 'liquid';
    if (medium !== 'liquid') return translate(`lessons.probeMedia.${medium}`);
    const value = measurements?.probes[probeIndex]?.[view.probeField] ?? NaN;
    return formatQuantity([value, view.probeField === 'speed' ? 'speed' : 'pressure']);
  }

  const rows: ReadoutRow[] = [{ kind: 'value', label: text.valueLabel, texts: formatValues('measureValue') }];
  if (runIndices.length > 1 && runs.some((run) => run.computeTheoryValue)) {
    const label = text.theoryLabel ?? translate('lessons.theory');
    rows.push({ kind: 'theory', label, texts: formatValues('computeTheoryValue') });
  }
  for (const probeIndex of new Set(runIndices.flatMap((runIndex) => runs[runIndex].markerIndices))) {
    rows.push({
      kind: 'probe',
      label: translate(`lessons.probeFields.${view.probeField}`, { letter: getProbeLetter(probeIndex) }),
      texts: runIndices.map((runIndex, frameIndex) => formatProbe(probeIndex, runIndex, frameIndex)),
    });
  }
  return rows;
}
