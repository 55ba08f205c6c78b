import { COARSEST_GRID_SIZE, holdsRealTime } from '../../engine/runtime/deviceMeasurement';
import { ContextLostError } from '../../engine/runtime/runtime';
import type { Engine } from '../../engine/runtime/runtimeTypes';
import { GRID_SIZE_BY_QUALITY, QUALITIES, type Quality } from '../../model/appSettings';
import { getElement } from '../../model/series';
import { DEVICE_CASES, runDeviceCase, type DeviceCase } from '../../validation/deviceCases';
import { sampleSimulation } from '../../validation/runCase';
import { createContext } from '../../validation/validationContext';
import { measureStepTime } from './measureStepTime';
import { EMPTY_RESULTS, type CaseResult, type TestResults } from './testResults';
import type { TestSession } from './testSession';

export type Stage = 'compile' | DeviceCase['key'] | Quality;

/** The progress at the start and at the end of each stage, in proportion to its typical duration. */
const STAGE_SPANS: Readonly<Record<Stage, readonly [start: number, end: number]>> = {
  compile: [0, 0.08],
  stillTank: [0.08, 0.14],
  sloshing: [0.14, 0.52],
  viscousDecay: [0.52, 0.55],
  damBreak: [0.55, 0.72],
  low: [0.72, 0.78],
  medium: [0.78, 0.89],
  high: [0.89, 1],
};
/** Keeps a frame short on a slow GPU. */
const STEPS_PER_FRAME = 2;
/** Longest timing of one grid, in ms. */
const TIMING_DURATION = 1500;
/** After a grid that misses real time by this factor, the finer ones are timed for a few steps only. */
const SLOW_GRID_RATIO = 2;

export interface TestListener {
  /** `fraction` covers the whole test. */
  readonly onProgress: (stage: Stage, fraction: number) => void;
  readonly onResults: (results: TestResults) => void;
}

async function measureCase(
  session: TestSession,
  engine: Engine,
  deviceCase: DeviceCase,
  onProgress: (fraction: number) => void,
): Promise<CaseResult> {
  const context = createContext(engine.solver.gridSize, (input) =>
    session.runWithSimulation(engine, input, (simulation, drawPreview) =>
      session.runFrameTask(engine, sampleSimulation(simulation, { ...input, stepsPerFrame: STEPS_PER_FRAME }), () => {
        drawPreview();
        onProgress(simulation.clock.time / getElement(input.sampleTimes, -1));
      }),
    ),
  );
  try {
    return { checks: await runDeviceCase(deviceCase, context) };
  } catch (error) {
    if (error instanceof ContextLostError) throw error;
    return { checks: [], errorMessage: String(error) };
  }
}

/** Runs the cases on the coarsest grid, and then times every grid. Rejects when graphics fail. */
export async function runDeviceTest(session: TestSession, { onProgress, onResults }: TestListener): Promise<void> {
  function reportProgress(stage: Stage, fraction: number): void {
    const [start, end] = STAGE_SPANS[stage];
    onProgress(stage, start + Math.min(fraction, 1) * (end - start));
  }

  let { cases, stepTimes } = EMPTY_RESULTS;
  let engine = await session.loadEngine(COARSEST_GRID_SIZE, (fraction) => reportProgress('compile', fraction));
  for (const deviceCase of DEVICE_CASES) {
    const result = await measureCase(session, engine, deviceCase, (fraction) =>
      reportProgress(deviceCase.key, fraction),
    );
    cases = { ...cases, [deviceCase.key]: result };
    onResults({ cases, stepTimes });
  }

  let maxDuration = TIMING_DURATION;
  for (const quality of QUALITIES) {
    const gridSize = GRID_SIZE_BY_QUALITY[quality];
    if (gridSize !== engine.solver.gridSize) {
      engine = await session.loadEngine(gridSize, (fraction) => reportProgress(quality, fraction / 2));
    }
    const stepTime = await measureStepTime(session, engine, maxDuration, (fraction) =>
      reportProgress(quality, (1 + fraction) / 2),
    );
    stepTimes = { ...stepTimes, [quality]: stepTime };
    onResults({ cases, stepTimes });
    if (!holdsRealTime(gridSize, stepTime / SLOW_GRID_RATIO)) maxDuration = 0;
  }
}
