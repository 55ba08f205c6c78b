import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { SimulationController, SimulationControls, SimulationReadouts } from '../simulation/controllerTypes';

export const ControllerContext = createContext<SimulationController | null>(null);

export function useController(): SimulationController {
  const controller = use(ControllerContext);
  if (!controller) throw new Error('useController requires a ControllerContext provider');
  return controller;
}

export function useControl<Selection>(selector: (controls: SimulationControls) => Selection): Selection {
  return useStore(useController().controls, selector);
}

/** Select formatted text where possible: the component then re-renders only when a displayed digit changes. */
export function useReadout<Selection>(selector: (readouts: SimulationReadouts) => Selection): Selection {
  return useStore(useController().readouts, selector);
}
