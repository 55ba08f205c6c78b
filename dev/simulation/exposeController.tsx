import type { ComponentType } from 'react';
import type { SimulationController } from '../../src/features/simulation/controllerTypes';
import { createSimulationController } from '../../src/features/simulation/createSimulationController';
import { ControllerFactoryContext } from '../../src/features/simulation/useSimulationController';

declare global {
  /** The controller of the view that was created or measured last, for tests and the console. */
  var simulationController: SimulationController;
}

const createExposedController: typeof createSimulationController = (...args) => {
  const controller = createSimulationController(...args);
  globalThis.simulationController = controller;
  controller.readouts.subscribe(() => (globalThis.simulationController = controller));
  return controller;
};

export function exposeController(App: ComponentType): ComponentType {
  return function DevApp() {
    return (
      <ControllerFactoryContext value={createExposedController}>
        <App />
      </ControllerFactoryContext>
    );
  };
}
