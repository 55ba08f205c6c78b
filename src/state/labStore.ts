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
  readonly highlightedTerm: TermPageKey | null;
  /** True while a Lab screen is in the navigation stack. */
  readonly isOpen: boolean;
  /** On a narrow screen, the controls replace the live values. */
  readonly isDrawerOpen: boolean;
}

const INITIAL_STATE: LabState = {
  preset: { params: {} },
  params: DEFAULT_SIM_PARAMS,
  highlightedTerm: null,
  isOpen: false,
  isDrawerOpen: false,
};

export const useLabStore = create<LabState>()(immer(() => INITIAL_STATE));

export function loadPreset(preset: LabPreset): void {
  useLabStore.setState((state) => {
    state.preset = castDraft({ ...preset });
    state.params = simParamsSchema.assert({ ...DEFAULT_SIM_PARAMS, ...preset.params });
    state.highlightedTerm = preset.highlightedTerm ?? null;
    state.isDrawerOpen = false;
  });
}

/** Clamps each number to its range. */
export function updateParams(changes: Partial<SimParams>): void {
  useLabStore.setState(({ params }) => {
    Object.assign(params, simParamsSchema.assert({ ...params, ...changes }));
  });
}

export function useParam<Key extends keyof SimParams>(key: Key): SimParams[Key] {
  return useLabStore((state) => state.params[key]);
}

export function setDrawerOpen(isDrawerOpen: boolean): void {
  useLabStore.setState({ isDrawerOpen });
}

export function clearHighlightedTerm(): void {
  useLabStore.setState({ highlightedTerm: null });
}

/** Marks the Lab as open. The returned function discards its state, probes included. */
export function registerOpenLab(): () => void {
  useLabStore.setState({ isOpen: true });
  return () => useLabStore.setState(INITIAL_STATE);
}
