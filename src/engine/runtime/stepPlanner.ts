import type { ClockReading } from '../../model/measurements';
import type { Simulation } from '../simulationTypes';

/** Real seconds after which a plan expires: one frame at 30 Hz, and two at 60 Hz. */
const PLAN_LIFETIME = 0.025;

/**
 * Converts a target time to a step count. dt changes during a frame, so the count depends on which clock reading it is
 * planned from. Every display plans from the readings that a 30 Hz display has, and so runs the same steps.
 */
export class StepPlanner {
  private readonly readings = new Map<Simulation, ClockReading>();
  private planAge = Infinity;

  restartPlan(): void {
    this.planAge = Infinity;
  }

  /** `realTime` is what the frame covers, in s. A frame that the step budget limits does not follow real time. */
  startFrame(realTime: number, isLimited: boolean): void {
    if (this.planAge >= PLAN_LIFETIME || isLimited) {
      this.readings.clear();
      this.planAge = 0;
    }
    this.planAge += realTime;
  }

  /** The further steps that are expected to end nearest to `targetTime`. */
  countSteps(simulation: Simulation, targetTime: number): number {
    const reading = this.readings.get(simulation) ?? { ...simulation.clock };
    this.readings.set(simulation, reading);
    return reading.stepCount + Math.round((targetTime - reading.time) / reading.timeStep) - simulation.issuedStepCount;
  }
}
