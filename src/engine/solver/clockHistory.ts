import type { ClockReading } from '../../model/measurements';
import { MAX_TIME_STEP } from '../../model/physics';
import { MAX_STEPS_PER_FRAME } from '../simulationTypes';

const HISTORY_LENGTH = 3 * MAX_STEPS_PER_FRAME + 1;

/** JavaScript's view of the GPU's clock, which lags by at most one frame. Time is summed in double precision. */
export class ClockHistory {
  readonly reading = {
    time: 0,
    stepCount: 0,
    timeStep: MAX_TIME_STEP,
    maxSpeed: 0,
    isFinite: true as boolean,
  } satisfies ClockReading;
  /** The duration of step n, counted from 1, at index n mod HISTORY_LENGTH. */
  private readonly durations = new Float64Array(HISTORY_LENGTH);

  copyFrom(source: ClockHistory): void {
    Object.assign(this.reading, source.reading);
    this.durations.set(source.durations);
  }

  /** Takes in the clock texels as they were after `stepCount` steps. */
  update(texels: Float32Array, stepCount: number): void {
    const { reading } = this;
    while (reading.stepCount < stepCount) {
      const duration = texels[4 * (1 + (++reading.stepCount % MAX_STEPS_PER_FRAME))] ?? 0;
      this.durations[reading.stepCount % HISTORY_LENGTH] = duration;
      reading.time += duration;
    }
    const offset = 4 * (1 + (stepCount % MAX_STEPS_PER_FRAME));
    const maxSpeed = texels[offset + 2] ?? 0;
    reading.timeStep = texels[offset + 1] ?? 0;
    reading.isFinite = maxSpeed >= 0;
    reading.maxSpeed = reading.isFinite ? maxSpeed : NaN;
  }

  /**
   * The longest dt of the 32 steps that end 16 steps before `stepCount`. They are known wherever the frames ended, so
   * choices based on them repeat. Their mean would be far too short once a fast drop has landed.
   */
  getLaggedTimeStep(stepCount: number): number {
    let longest = 0;
    for (let step = stepCount - 3 * MAX_STEPS_PER_FRAME + 1; step <= stepCount - MAX_STEPS_PER_FRAME; step++) {
      longest = Math.max(longest, step > 0 ? (this.durations[step % HISTORY_LENGTH] ?? 0) : MAX_TIME_STEP);
    }
    return longest;
  }

  /** An upper bound of the time after `stepCount` steps; exact when that step has been read back. */
  getLatestTime(stepCount: number): number {
    const { time, timeStep, stepCount: knownStepCount } = this.reading;
    const unknownCount = stepCount - knownStepCount;
    return unknownCount === 0 ? time : time + Math.fround(timeStep) + (unknownCount - 1) * Math.fround(MAX_TIME_STEP);
  }
}
