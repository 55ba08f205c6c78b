import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/services';
import { useSettings } from '../../state/settingsStore';
import type { SimulationController } from './controllerTypes';

/** Holds the wake lock and the motion sensor only while the simulation plays on screen. */
export function useDeviceServices({ controls, readouts, input }: SimulationController, isFocused: boolean): void {
  const { keepAwake, motion } = useServices();
  const isKeepAwakeEnabled = useSettings().keepAwake;
  const isPlaying = useStore(controls, (state) => state.isPlaying);
  const isTiltEnabled = useStore(controls, (state) => state.isTiltEnabled);
  const isRunning = useStore(readouts, (state) => state.status === 'running');
  const isActive = isFocused && isPlaying && isRunning;

  useEffect(
    () => (isActive && isKeepAwakeEnabled ? keepAwake.acquireLock() : undefined),
    [isActive, isKeepAwakeEnabled, keepAwake],
  );
  useEffect(
    () =>
      isActive && isTiltEnabled ? motion.subscribeToGravity((gravity) => input.addGravitySample(gravity)) : undefined,
    [isActive, isTiltEnabled, motion, input],
  );
}
