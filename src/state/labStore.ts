import { castDraft } from 'immer';
import { create } from 'zustand';
import { immer } from 'zustand/middleware/immer';
import type { Camera } from '../model/camera';
import { DEFAULT_SIM_PARAMS, simParamsSchema, type SimParams } from '../model/simParams';
import type { TermPageKey } from '../model/termPageKey';
import type { Vec3 } from '../model/vector';

/** What the Lab starts from, at t = 0. */
export interface LabPreset {
  /** A missing key takes its default. */
  readonly params: Partial<SimParams>;
  readonly camera?: Camera;
  /** Positions in m. */
  readonly probes?: readonly Vec3[];
  readonly highlightedTerm?: TermPageKey;
  /** The Lab pauses once at this simulated second. */
  readonly pauseTime?: number;
}

interface LabState {
  /** A new object restarts the simulation. */
  readonly preset: LabPreset;
  readonly params: SimParams;
  /** True while a Lab screen is in the navigation stack. */
  readonly isOpen: boolean;
}

export const useLabStore = create<LabState>()(
  immer(() => ({ preset: { params: {} }, params: DEFAULT_SIM_PARAMS, isOpen: false as boolean })),
);

export function loadPreset(preset: LabPreset): void {
  useLabStore.setState((state) => {
    state.preset = castDraft({ ...preset });
    state.params = simParamsSchema.assert({ ...DEFAULT_SIM_PARAMS, ...preset.params });
  });
}
