import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { getAcceleration } from '../../../model/balance';
import type { TermKey } from '../../../model/measurements';
import { computeLength } from '../../../model/vector';
import { useLabStore } from '../../../state/labStore';
import { useReadout } from '../../simulation/controllerContext';
import { ARROW_KEYS, MIN_ARROW_SCALE, updateArrowScale } from './arrowGeometry';
import { selectVisibleReadings } from './probeSelectors';

const ArrowScaleContext = createContext(MIN_ARROW_SCALE);

/** The magnitude of the reference arrow, in m/s². */
export function useArrowScale(): number {
  return use(ArrowScaleContext);
}

/** The highlighted term, if it has an arrow. */
export function useHighlightedArrow(): TermKey | null {
  return useLabStore(({ highlightedTerm }) => (highlightedTerm === 'divergence' ? null : highlightedTerm));
}

/** Provides one scale for the arrows and bars of all probes. It fits the highlighted term, or else the largest. */
export function ArrowScaleProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const highlightedKey = useHighlightedArrow();
  const [previous, setPrevious] = useState({ scale: MIN_ARROW_SCALE, highlightedKey });
  const keys = highlightedKey ? [highlightedKey] : ARROW_KEYS;
  const scale = useReadout((readouts) => {
    const magnitudes = selectVisibleReadings(readouts).flatMap((reading) =>
      keys.map((key) => computeLength(getAcceleration(reading, key))),
    );
    // The hysteresis restarts with each run and each highlight, so that a preset always opens at the same scale.
    const isRestart = !readouts.measurements[0]?.stepCount || highlightedKey !== previous.highlightedKey;
    const startScale = isRestart ? MIN_ARROW_SCALE : previous.scale;
    return magnitudes.length > 0 ? updateArrowScale(startScale, Math.max(...magnitudes)) : startScale;
  });
  if (scale !== previous.scale || highlightedKey !== previous.highlightedKey) setPrevious({ scale, highlightedKey });
  return <ArrowScaleContext value={scale}>{children}</ArrowScaleContext>;
}
