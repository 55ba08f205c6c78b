import { PLAIN_DISPLAY, type RendererView } from '../../engine/renderer/rendererTypes';
import { EngineLoader } from '../../engine/runtime/engineLoader';
import { FRAME_INTERVAL } from '../../engine/runtime/frameScheduler';
import { computePlacement } from '../../engine/runtime/presenter';
import { ContextLostError } from '../../engine/runtime/runtime';
import type { Engine, ViewSize } from '../../engine/runtime/runtimeTypes';
import type { Simulation } from '../../engine/simulationTypes';
import { DEFAULT_CAMERA } from '../../model/camera';
import type { GridSize } from '../../model/physics';
import type { Cancel, Clock } from '../../services/clock';
import { createCaseSimulation, type FrameTask } from '../../validation/runCase';
import type { CaseSetup } from '../../validation/simulationCase';

/** After a frame that took longer than this many ms, the preview is drawn only every SLOW_PREVIEW_PERIOD frames. */
const SLOW_FRAME_TIME = 1.2 * FRAME_INTERVAL;
const SLOW_PREVIEW_PERIOD = 12;

export interface SessionHost {
  readonly clock: Clock;
  readonly createEngine: (gridSize: GridSize) => Engine;
  readonly getViewSize: () => ViewSize;
  /** No GL call is made while this returns true. */
  readonly isSuspended: () => boolean;
}

/** Spreads GPU work over frames, with at most one readback in each, and owns the engine. */
export class TestSession {
  private loader: EngineLoader | null = null;
  private cancelFrame: Cancel | null = null;
  private isDisposed = false;

  constructor(readonly host: SessionHost) {}

  /** Replaces the previous engine. `onProgress` receives 0 to 1. */
  async loadEngine(gridSize: GridSize, onProgress: (fraction: number) => void): Promise<Engine> {
    const { createEngine, clock } = this.host;
    await this.waitForFrame();
    this.loader?.dispose();
    const loader = new EngineLoader(gridSize, createEngine, clock, {
      onCompileProgress: onProgress,
      onGridSizeMeasured: () => {},
    });
    this.loader = loader;
    for (;;) {
      const engine = loader.continueLoading();
      if (engine) return engine;
      await this.waitForFrame();
    }
  }

  /** Runs `runTask` with a new simulation, from the start of a frame. */
  async runWithSimulation<Result>(
    engine: Engine,
    setup: CaseSetup,
    runTask: (simulation: Simulation, drawPreview: () => void) => Promise<Result>,
  ): Promise<Result> {
    await this.waitForFrame();
    const simulation = createCaseSimulation(engine.solver, setup);
    const view = engine.renderer.createView(simulation);
    try {
      return await runTask(simulation, () => this.drawPreview(engine, view));
    } finally {
      view.dispose();
      simulation.dispose();
    }
  }

  /** Resumes `task` once per frame, after the readback of the previous frame's results. */
  async runFrameTask<Result>({ device }: Engine, task: FrameTask<Result>, drawPreview: () => void): Promise<Result> {
    const { clock } = this.host;
    let frameTime = 0;
    for (let frameIndex = 0; ; frameIndex++) {
      const startTime = clock.getTime();
      const state = task.next();
      if (state.done) return state.value;
      if (frameTime < SLOW_FRAME_TIME || frameIndex % SLOW_PREVIEW_PERIOD === 0) drawPreview();
      await this.waitForFrame();
      if (!device.readback.read()) throw new ContextLostError();
      frameTime = clock.getTime() - startTime;
    }
  }

  /** Never resolves after `dispose`, which thereby ends the test. */
  async waitForFrame(): Promise<void> {
    do {
      await new Promise<void>((resolve) => {
        if (!this.isDisposed)
          this.cancelFrame = this.host.clock.requestFrame(resolve, this.host.isSuspended() ? FRAME_INTERVAL : 0);
      });
    } while (this.host.isSuspended());
  }

  dispose(): void {
    this.isDisposed = true;
    this.cancelFrame?.();
    this.loader?.dispose();
  }

  private drawPreview({ device, renderer }: Engine, view: RendererView): void {
    const viewSize = this.host.getViewSize();
    const { width, height, pixelRatio } = viewSize;
    if (width < 1 || height < 1) return;
    const placement = computePlacement(viewSize, { x: 0, y: 0, width, height }, false);
    renderer.clearFrame();
    view.draw({ ...placement, pixelRatio, camera: DEFAULT_CAMERA, renderScale: 1, display: PLAIN_DISPLAY });
    device.endFrame();
  }
}
