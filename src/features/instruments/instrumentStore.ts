import { create } from 'zustand';
import type { ProbeQuantityKey } from './recording/probeQuantities';
import type { AxisIndex, Sample } from './recording/sample';
import type { TankQuantityKey } from './recording/tankQuantities';

export const INSTRUMENT_TABS = ['graph', 'profile', 'slice', 'rewind', 'share'] as const;
export type InstrumentTab = (typeof INSTRUMENT_TABS)[number];
export type QuantityKey = ProbeQuantityKey | TankQuantityKey;

interface InstrumentState {
  readonly isOpen: boolean;
  readonly tab: InstrumentTab;
  /** Null until the user selects one. */
  readonly graphQuantity: QuantityKey | null;
  readonly profileQuantity: ProbeQuantityKey | null;
  readonly profileAxis: AxisIndex;
  /** Ascending in time. The last one is the moment that the tank shows. */
  readonly samples: readonly Sample[];
}

export const useInstrumentStore = create<InstrumentState>(() => ({
  isOpen: false,
  tab: 'graph',
  graphQuantity: null,
  profileQuantity: null,
  profileAxis: 1,
  samples: [],
}));

export function useAreInstrumentsOpen(): boolean {
  return useInstrumentStore((state) => state.isOpen);
}

export function setInstrumentsOpen(isOpen: boolean): void {
  useInstrumentStore.setState({ isOpen });
}
