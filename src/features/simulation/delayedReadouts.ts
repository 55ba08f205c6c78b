import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SimulationController, SimulationReadouts } from './controllerTypes';

/** Less than the six frames between two measurements. */
const MAX_FRAME_DELAY = 5;

/** Copies of the readouts that lag by whole frames, so that React renders a measurement over several frames. */
export interface DelayedReadouts {
  /** The index is the delay in frames. */
  readonly stores: readonly StoreApi<SimulationReadouts>[];
  /** Call at the start of each frame. */
  readonly advanceFrame: () => void;
}

/** True when `next` measures the same run and the same probes as `previous`, at a later step. */
function isContinuation(next: SimulationReadouts, previous: SimulationReadouts): boolean {
  const isLater = (next.measurements[0]?.stepCount ?? 0) > (previous.measurements[0]?.stepCount ?? Infinity);
  return isLater && next.probes === previous.probes;
}

/** Only a playing run's measurements are delayed. A store skips none, and lags by at most one. */
export function createDelayedReadouts({
  controls,
  readouts,
}: Pick<SimulationController, 'controls' | 'readouts'>): DelayedReadouts {
  const copies = Array.from({ length: MAX_FRAME_DELAY }, () => createStore(() => readouts.getState()));
  /** The copies that lack the latest measurement, by ascending delay. */
  let pendingCopies: typeof copies = [];

  function flushCopies(state: SimulationReadouts): void {
    for (const copy of pendingCopies.splice(0)) copy.setState(state, true);
  }

  readouts.subscribe((next, previous) => {
    if (controls.getState().isPlaying && isContinuation(next, previous)) {
      flushCopies(previous);
      pendingCopies = [...copies];
    } else if (next.measurements !== previous.measurements) pendingCopies = [];
    for (const copy of copies) if (!pendingCopies.includes(copy)) copy.setState(readouts.getState(), true);
  });
  controls.subscribe(({ isPlaying }) => {
    if (!isPlaying) flushCopies(readouts.getState());
  });
  return {
    stores: [readouts, ...copies],
    advanceFrame: () => pendingCopies.shift()?.setState(readouts.getState(), true),
  };
}
