// Runs in the browser page.
import { ScriptedClock } from '../../dev/simulation/scriptedClock';
import { createStrictContext } from '../../dev/strictGl/createStrictContext';
import { createEngine } from '../../src/engine/runtime/createEngine';
import { connectFrameLoop } from '../../src/features/simulation/connectFrameLoop';
import { createSimulationController } from '../../src/features/simulation/createSimulationController';
import type { Measurements } from '../../src/model/measurements';
import { DEFAULT_PHYSICS } from '../../src/model/physics';
import type { SceneDefinition } from '../../src/model/sceneDefinition';
import { createCanvasContext } from '../browser/canvasContext';

const VIEW_SIZE = 100;

function ignoreEvent(): void {}

const gl = createStrictContext(createCanvasContext(VIEW_SIZE, VIEW_SIZE));
export const clock = new ScriptedClock(20);
export const controller = createSimulationController(clock, { playTick: ignoreEvent, showNotice: ignoreEvent });
/** Every published measurement. */
export const history: Measurements[] = [];

const { loop } = connectFrameLoop(controller, (gridSize) => createEngine(gl, gridSize), clock, {
  onFailure: (error) => {
    throw error;
  },
  onNonFiniteField: () => {
    throw new Error('a field is not finite');
  },
  onGridSizeMeasured: ignoreEvent,
  onSlowFrames: ignoreEvent,
});
controller.subscribeToMeasurements((measurements) => history.push(...measurements));

/** Yields around each refresh, which ends the strict context's frame. */
export async function runFrames(frameCount: number, beforeFrame?: (index: number) => void): Promise<void> {
  for (let index = 0; index < frameCount; index++) {
    beforeFrame?.(index);
    await Promise.resolve();
    clock.runRefresh();
    await Promise.resolve();
  }
}

/** Returns the measurements of the paused state. */
export async function runUntilIdle(): Promise<Measurements | undefined> {
  while (clock.hasFrameRequest) await runFrames(1);
  return history.at(-1);
}

/** Starts a recorded experiment on the app's own controller and frame loop, paused. */
export async function loadScene(definition: SceneDefinition): Promise<void> {
  controller.setViewSize({ width: VIEW_SIZE, height: VIEW_SIZE, pixelRatio: 1 });
  controller.loadExperiment({ runs: [{ definition, parameters: DEFAULT_PHYSICS }], isRecorded: true });
  loop.loadGrid(32);
  await runUntilIdle();
}
