import type { GridSize } from '../../model/physics';
import type { SceneDefinition } from '../../model/sceneDefinition';
import type { Clock } from '../../services/clock';
import { COARSEST_GRID_SIZE, measureGridSize } from './deviceMeasurement';
import type { Engine } from './runtimeTypes';

/** A frame starts no further compilation after this many ms. */
const COMPILE_TIME_PER_FRAME = 30;

/** A grid size, or the scene by whose cost on this device to choose one. */
export type GridRequest = GridSize | SceneDefinition;

export interface LoaderListener {
  /** `progress` runs from 0 to 1. */
  onCompileProgress(progress: number): void;
  onGridSizeMeasured(gridSize: GridSize): void;
}

/** Builds an engine across frames, and owns it. */
export class EngineLoader {
  private engine: Engine | null = null;
  private readonly steps = this.loadEngine();

  constructor(
    /** Becomes the chosen grid size once the device has been measured. */
    public request: GridRequest,
    private readonly createEngine: (gridSize: GridSize) => Engine,
    private readonly clock: Clock,
    private readonly listener: LoaderListener,
  ) {}

  /** Does one frame's share of the work. Returns the engine when it is ready. Throws when graphics fail. */
  continueLoading(): Engine | null {
    const result = this.steps.next();
    return result.done ? result.value : null;
  }

  dispose(): void {
    this.engine?.device.dispose();
    this.engine = null;
  }

  private *loadEngine(): Generator<void, Engine> {
    if (typeof this.request !== 'number') {
      const engine = yield* this.compileEngine(COARSEST_GRID_SIZE);
      const gridSize = yield* measureGridSize(engine, this.request, this.clock);
      this.request = gridSize;
      this.listener.onGridSizeMeasured(gridSize);
      if (gridSize === COARSEST_GRID_SIZE) return engine;
      this.dispose();
    }
    return yield* this.compileEngine(this.request);
  }

  private *compileEngine(gridSize: GridSize): Generator<void, Engine> {
    const engine = this.createEngine(gridSize);
    this.engine = engine;
    for (let progress = 0; progress < 1; yield) {
      const endTime = this.clock.getTime() + COMPILE_TIME_PER_FRAME;
      do progress = engine.device.compileNextPass();
      while (progress < 1 && this.clock.getTime() < endTime);
      this.listener.onCompileProgress(progress);
    }
    return engine;
  }
}
