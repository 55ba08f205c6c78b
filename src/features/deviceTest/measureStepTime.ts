import { timeSteps } from '../../engine/runtime/deviceMeasurement';
import { ContextLostError } from '../../engine/runtime/runtime';
import type { Engine } from '../../engine/runtime/runtimeTypes';
import { MAX_STEPS_PER_FRAME } from '../../engine/simulationTypes';
import { computeMedian } from '../../model/series';
import { clampNumber } from '../../model/vector';
import type { TestSession } from './testSession';

/** Simulated seconds: the fall of the column and its first splash. */
const STOP_TIME = 1.5;
/** A batch blocks JavaScript for about this many ms, or for one step. */
const BATCH_TIME = 50;
const MIN_BATCH_COUNT = 3;

/** Returns the median ms per step of the Lab's dam break. Stops early after `maxDuration` ms of steps. */
export function measureStepTime(
  session: TestSession,
  engine: Engine,
  maxDuration: number,
  onProgress: (fraction: number) => void,
): Promise<number> {
  return session.runWithSimulation(engine, { scene: 'dam' }, async (simulation, drawPreview) => {
    // The first step does not count: drivers finish compiling a program at its first use.
    timeSteps(engine, simulation, 1, session.host.clock);
    const stepTimes: number[] = [];
    let duration = 0;
    while (stepTimes.length < MIN_BATCH_COUNT || (duration < maxDuration && simulation.clock.time < STOP_TIME)) {
      if (maxDuration > 0) drawPreview();
      await session.waitForFrame();
      // Leaves the GPU idle for the next frame's batch.
      if (!engine.device.readback.read()) throw new ContextLostError();
      await session.waitForFrame();
      const stepCount = clampNumber(Math.floor(BATCH_TIME / (stepTimes.at(-1) ?? Infinity)), 1, MAX_STEPS_PER_FRAME);
      const stepTime = timeSteps(engine, simulation, stepCount, session.host.clock);
      stepTimes.push(stepTime);
      duration += stepCount * stepTime;
      onProgress(Math.max(simulation.clock.time / STOP_TIME, duration < maxDuration ? duration / maxDuration : 1));
    }
    return computeMedian(stepTimes);
  });
}
