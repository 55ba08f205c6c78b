import type { GridSize } from '../../model/physics';
import type { Clock } from '../../services/clock';
import { EngineLoader, type GridRequest, type LoaderListener } from './engineLoader';
import { FRAME_INTERVAL, FrameScheduler } from './frameScheduler';
import { Runtime } from './runtime';
import type { Engine, RuntimeHost } from './runtimeTypes';

export interface FrameLoopHost extends RuntimeHost, LoaderListener {
  onReady(gridSize: GridSize): void;
  onFrameStart(): void;
  /** The loop has stopped. `error` is a ContextLostError when a new context may help. */
  onFailure(error: unknown): void;
}

/** The frames of one GL context: first those that load an engine, then the runtime's. Idle while nothing changes. */
export class FrameLoop {
  private readonly scheduler: FrameScheduler;
  private loader: EngineLoader | null = null;
  private runtime: Runtime | null = null;
  private isSuspended = false;
  private hasFailed = false;
  private isInFrame = false;

  constructor(
    private readonly createEngine: (gridSize: GridSize) => Engine,
    private readonly clock: Clock,
    private readonly host: FrameLoopHost,
  ) {
    this.scheduler = new FrameScheduler(clock, () => this.runFrame());
  }

  private get canRun(): boolean {
    return this.loader !== null && !this.isSuspended && !this.hasFailed;
  }

  /** Replaces the engine, unless it already satisfies `request`. The experiment then restarts. */
  loadGrid(request: GridRequest): void {
    if (this.loader?.request === request) return;
    this.dispose();
    this.loader = new EngineLoader(request, this.createEngine, this.clock, this.host);
    this.hasFailed = false;
    this.host.onCompileProgress(0);
    this.requestFrame();
  }

  /** A suspended loop makes no GL call. */
  setSuspended(isSuspended: boolean): void {
    if (isSuspended === this.isSuspended) return;
    this.isSuspended = isSuspended;
    this.scheduler.cancelFrame();
    this.runtime?.resumeFrames(true);
    this.requestFrame();
  }

  /** Call when the controls or the live input have changed. */
  requestFrame(): void {
    if (!this.canRun) return;
    if (!this.scheduler.isPending && !this.isInFrame) this.runtime?.resumeFrames(false);
    this.scheduler.interval = Math.max(FRAME_INTERVAL, this.runtime?.getMinFrameTime() ?? 0);
    this.scheduler.requestFrame();
  }

  /** As `requestFrame`, when playing starts. */
  startPlaying(): void {
    this.scheduler.restartSchedule();
    this.runtime?.resumeFrames(false);
    this.requestFrame();
  }

  /** As `requestFrame`, but runs the frame before returning when the runtime is ready for one. */
  flushFrame(): void {
    if (!this.canRun || !this.runtime || this.isInFrame) return this.requestFrame();
    this.scheduler.cancelFrame();
    this.runFrame();
  }

  dispose(): void {
    this.scheduler.cancelFrame();
    this.loader?.dispose();
    this.loader = null;
    this.runtime = null;
  }

  private runFrame(): void {
    this.isInFrame = true;
    try {
      this.host.onFrameStart();
      if (!this.runtime) this.continueLoading();
      else if (!this.runtime.runFrame()) return;
      this.requestFrame();
    } catch (error) {
      this.hasFailed = true;
      this.scheduler.cancelFrame();
      this.host.onFailure(error);
    } finally {
      this.isInFrame = false;
    }
  }

  private continueLoading(): void {
    const engine = this.loader?.continueLoading();
    if (!engine) return;
    this.runtime = new Runtime(engine, this.clock, this.host);
    this.host.onReady(engine.solver.gridSize);
  }
}
