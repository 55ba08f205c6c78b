import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { getAcceleration, type ArrowKey } from '../../../model/balance';
import type { TermKey } from '../../../model/measurements';
import { computeLength } from '../../../model/vector';
import { useLabStore } from '../../../state/labStore';
import { useReadout } from '../../simulation/controllerContext';
import { memoizeByMeasurement, type MeasurementSelector } from '../memoizeByMeasurement';
import { ARROW_KEYS, MIN_ARROW_SCALE, updateArrowScale } from './arrowGeometry';
import { selectVisibleReadings } from './probeSelectors';

/** A selector, so that each delayed part gets the scale of the measurement that it shows. */
const ScaleSelectorContext = createContext<MeasurementSelector<number>>(() => MIN_ARROW_SCALE);

/** The magnitude of the reference arrow, in m/s². */
export function useArrowScale(): number {
  return useReadout(use(ScaleSelectorContext));
}

/** The highlighted term, if it has an arrow. */
export function useHighlightedArrow(): TermKey | null {
  return useLabStore(({ highlightedTerm }) => (highlightedTerm === 'divergence' ? null : highlightedTerm));
}

function createScaleSelector(keys: readonly ArrowKey[]): MeasurementSelector<number> {
  let scale = MIN_ARROW_SCALE;
  return memoizeByMeasurement((readouts) => {
    const magnitudes = selectVisibleReadings(readouts).flatMap((reading) =>
      keys.map((key) => computeLength(getAcceleration(reading, key))),
    );
    // The hysteresis restarts with each run, so that a preset always opens at the same scale.
    if (!readouts.measurements[0]?.stepCount) scale = MIN_ARROW_SCALE;
    if (magnitudes.length > 0) scale = updateArrowScale(scale, Math.max(...magnitudes));
    return scale;
  });
}

/** Provides one scale for the arrows and bars of all probes. It fits the highlighted term, or else the largest. */
export function ArrowScaleProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const highlightedKey = useHighlightedArrow();
  const selectScale = useMemo(
    () => createScaleSelector(highlightedKey ? [highlightedKey] : ARROW_KEYS),
    [highlightedKey],
  );
  return <ScaleSelectorContext value={selectScale}>{children}</ScaleSelectorContext>;
}
