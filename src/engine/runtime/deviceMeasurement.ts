import { COURANT_NUMBER, DEFAULT_PHYSICS, GRID_SIZES, TANK_SIZE, type GridSize } from '../../model/physics';
import type { SceneDefinition } from '../../model/sceneDefinition';
import type { Clock } from '../../services/clock';
import { MAX_STEPS_PER_FRAME, type Simulation } from '../simulationTypes';
import { ContextLostError } from './runtime';
import type { Engine } from './runtimeTypes';

export const [COARSEST_GRID_SIZE] = GRID_SIZES;
/** Mean maximum speed in the first 2 s of the Lab's dam break, in m/s. It sets the steps per simulated second. */
const TYPICAL_MAX_SPEED = 5;
/** Share of real time that is left to the solver when the water is drawn at a reduced render scale. */
const SOLVER_TIME_SHARE = 2 / 3;
/** Steps at the largest dt, as at rest, run more multigrid cycles and cost about this many steps of fast flow. */
const REST_STEP_COST_RATIO = 2;
/** At least this share of a step is taken to grow with the cell count, whatever the timing noise says. */
const MIN_CELL_COST_SHARE = 0.15;

/** ms per step on the coarsest grid. */
export interface StepTimes {
  readonly scene: number;
  /** In an empty tank: the cost of issuing the passes, which does not grow with the cell count. */
  readonly empty: number;
}

/** The longest step on `gridSize`, in ms, that keeps a dam break near real time with rendering. */
export function computeStepTimeLimit(gridSize: GridSize): number {
  const stepRate = (TYPICAL_MAX_SPEED * gridSize) / (COURANT_NUMBER * TANK_SIZE);
  return (1000 * SOLVER_TIME_SHARE) / stepRate;
}

export function holdsRealTime(gridSize: GridSize, stepTime: number): boolean {
  return stepTime <= computeStepTimeLimit(gridSize);
}

function selectGridSize({ scene, empty }: StepTimes): GridSize {
  const cellTime = Math.max(scene - empty, MIN_CELL_COST_SHARE * scene);
  const predictStepTime = (gridSize: GridSize): number => scene + cellTime * ((gridSize / COARSEST_GRID_SIZE) ** 3 - 1);
  return GRID_SIZES.findLast((gridSize) => holdsRealTime(gridSize, predictStepTime(gridSize))) ?? COARSEST_GRID_SIZE;
}

/** Returns ms per step. The GPU must be idle, as it is after a readback. */
export function timeSteps({ device }: Engine, simulation: Simulation, stepCount: number, clock: Clock): number {
  const startTime = clock.getTime();
  for (let index = 0; index < stepCount; index++) simulation.advanceStep();
  simulation.requestMeasurements('clock');
  if (!device.readback.read()) throw new ContextLostError();
  simulation.collectMeasurements();
  return (clock.getTime() - startTime) / stepCount;
}

/**
 * Times `scene` on an engine with the coarsest grid, and returns the finest grid that the device is predicted to hold.
 * Yields after each readback. A slow device is recognized after five steps.
 */
export function* measureGridSize(engine: Engine, scene: SceneDefinition, clock: Clock): Generator<void, GridSize> {
  const simulation = engine.solver.createSimulation(scene, DEFAULT_PHYSICS);
  // Noise only adds time, so the fastest batch counts.
  function* timeFastestBatch(stepCounts: readonly number[]): Generator<void, number> {
    let stepTime = Infinity;
    for (const stepCount of stepCounts) {
      stepTime = Math.min(stepTime, timeSteps(engine, simulation, stepCount, clock));
      yield;
    }
    return stepTime;
  }
  const fullBatches = [MAX_STEPS_PER_FRAME, MAX_STEPS_PER_FRAME];
  try {
    const firstStepTime = yield* timeFastestBatch([1, 2, 2]);
    if (!holdsRealTime(GRID_SIZES[1], firstStepTime / REST_STEP_COST_RATIO)) return COARSEST_GRID_SIZE;
    const sceneTime = yield* timeFastestBatch([...fullBatches, MAX_STEPS_PER_FRAME]);
    simulation.reset({ liquid: [] }, DEFAULT_PHYSICS);
    return selectGridSize({ scene: sceneTime, empty: (yield* timeFastestBatch(fullBatches)) / REST_STEP_COST_RATIO });
  } finally {
    simulation.dispose();
  }
}
