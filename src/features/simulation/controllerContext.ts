import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { getElement } from '../../model/series';
import type { SimulationController, SimulationControls, SimulationReadouts } from './controllerTypes';

export const ControllerContext = createContext<SimulationController | null>(null);

/** The frames by which `useReadout` lags while playing. Components with the same delay show the same measurement. */
export const ReadoutDelayContext = createContext(0);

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
  return useStore(getElement(useController().delayedReadouts.stores, use(ReadoutDelayContext)), selector);
}
