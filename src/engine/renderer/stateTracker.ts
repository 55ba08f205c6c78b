import type { Simulation } from '../simulationTypes';
import { createChangeDetector } from './changeDetector';
import type { Frame } from './layer';

export interface TrackedState extends Pick<Frame, 'time' | 'stateVersion' | 'forceVersion'> {
  readonly isReset: boolean;
  /** Simulated seconds since the previous frame; 0 after a reset. */
  readonly elapsedTime: number;
}

/** Returns a function that reports, once per frame, how `simulation` has changed since the previous frame. */
export function createStateTracker(simulation: Simulation): () => TrackedState {
  const hasReset = createChangeDetector();
  const hasStateChanged = createChangeDetector();
  const haveForcesChanged = createChangeDetector();
  let [time, stateVersion, forceVersion] = [0, 0, 0];
  return () => {
    const { clock, issuedStepCount, resetCount } = simulation;
    const { gravity, viscosity, pressureOn, stirStrength } = simulation.parameters;
    const isReset = hasReset(resetCount);
    const previousTime = time;
    if (hasStateChanged(resetCount, issuedStepCount)) {
      stateVersion++;
      // The clock lags by the steps of this frame. The next readback corrects the estimate, so errors do not add up.
      const estimate = clock.time + (issuedStepCount - clock.stepCount) * clock.timeStep;
      time = isReset ? estimate : Math.max(time, estimate);
    }
    if (haveForcesChanged(stateVersion, ...gravity, viscosity, pressureOn, stirStrength)) forceVersion++;
    return { time, stateVersion, forceVersion, isReset, elapsedTime: isReset ? 0 : time - previousTime };
  };
}
