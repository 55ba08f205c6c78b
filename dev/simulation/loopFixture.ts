import type { GridRequest } from '../../src/engine/runtime/engineLoader';
import type { FrameLoop } from '../../src/engine/runtime/frameLoop';
import type { Experiment, RunDefinition } from '../../src/engine/runtime/runtimeTypes';
import { STILL_SCENE } from '../../src/content/scenes/still';
import { connectFrameLoop } from '../../src/features/simulation/connectFrameLoop';
import type { SimulationController } from '../../src/features/simulation/controllerTypes';
import { createSimulationController } from '../../src/features/simulation/createSimulationController';
import { DEFAULT_PHYSICS } from '../../src/model/physics';
import { FakeGpu } from './fakeGpu';
import { ScriptedClock } from './scriptedClock';

export const STILL_RUN: RunDefinition = { definition: STILL_SCENE, parameters: DEFAULT_PHYSICS };

interface FixtureOptions {
  readonly refreshRate?: number;
  readonly experiment?: Partial<Experiment>;
  readonly grid?: GridRequest;
  readonly gpu?: Partial<FakeGpu>;
}

export interface LoopFixture {
  readonly clock: ScriptedClock;
  readonly gpu: FakeGpu;
  readonly controller: SimulationController;
  readonly loop: FrameLoop;
  /** Notices, haptic ticks and the loop's callbacks, in order. */
  readonly events: unknown[];
}

/** A real controller and frame loop on a scripted clock and a fake GPU, loaded, paused at t = 0 and idle. */
export function createLoopFixture(options: FixtureOptions = {}): LoopFixture {
  const clock = new ScriptedClock(options.refreshRate ?? 60);
  const gpu = Object.assign(new FakeGpu(clock), options.gpu);
  const events: unknown[] = [];
  const controller = createSimulationController(clock, {
    playTick: () => events.push('tick'),
    showNotice: (notice) => events.push(notice),
  });
  const { loop } = connectFrameLoop(controller, (gridSize) => gpu.createEngine(gridSize), clock, {
    onFailure: (error) => events.push(error),
    onGridSizeMeasured: (gridSize) => events.push(gridSize),
    onNonFiniteField: () => events.push('nonFinite'),
    onSlowFrames: () => events.push('slowFrames'),
  });
  controller.setViewSize({ width: 400, height: 600, pixelRatio: 2 });
  controller.loadExperiment({ runs: [STILL_RUN], ...options.experiment });
  loop.loadGrid(options.grid ?? 32);
  while (clock.hasFrameRequest) clock.runRefresh();
  return { clock, gpu, controller, loop, events };
}
