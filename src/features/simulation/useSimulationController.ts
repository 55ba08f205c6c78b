import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/services';
import { useSettings } from '../../state/settingsStore';
import type { SimulationController } from './controllerTypes';
import { createSimulationController } from './createSimulationController';
import { showNotice } from './notices';

/** Returns the same controller for the lifetime of the calling component. It starts paused, without an experiment. */
export function useSimulationController(): SimulationController {
  const { clock, haptics } = useServices();
  const isHapticsEnabled = useSettings().haptics;
  const isHapticsEnabledRef = useRef(isHapticsEnabled);
  useEffect(() => {
    isHapticsEnabledRef.current = isHapticsEnabled;
  }, [isHapticsEnabled]);
  const playTick = (): void => {
    if (isHapticsEnabledRef.current) haptics.playTick();
  };
  const [controller] = useState(() => createSimulationController(clock, { playTick, showNotice }));
  return controller;
}
