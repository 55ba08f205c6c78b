import { createContext, use, useEffect, useState } from 'react';
import { useServices } from '../../services/services';
import { useSettings } from '../../state/settingsStore';
import type { SimulationController } from './controllerTypes';
import { createSimulationController } from './createSimulationController';
import { showNotice } from './notices';

/** An entry point may provide another factory. */
export const ControllerFactoryContext = createContext(createSimulationController);

/** Returns the same controller for the lifetime of the calling component. It starts paused, without an experiment. */
export function useSimulationController(): SimulationController {
  const { clock, haptics } = useServices();
  const isHapticsEnabled = useSettings().haptics;
  const createController = use(ControllerFactoryContext);
  const [controller] = useState(() => createController(clock, { playTick: () => haptics.playTick(), showNotice }));
  useEffect(() => controller.controls.setState({ isHapticsEnabled }), [controller, isHapticsEnabled]);
  return controller;
}
