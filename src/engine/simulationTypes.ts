import type { ClockReading, Measurements } from '../model/measurements';
import type { GridSize, PhysicsParameters } from '../model/physics';
import type { PourInput, SceneDefinition, StirInput } from '../model/sceneDefinition';
import type { Vec3 } from '../model/vector';
import type { ShaderModule } from './gpu/glsl';

/** Most steps that may be issued between two readbacks. */
export const MAX_STEPS_PER_FRAME = 16;
/** Most positions that `setProbes` accepts. */
export const PROBE_CAPACITY = 12;

/** The programs and scratch textures of one grid size, shared by its simulations. */
export interface Solver {
  readonly gridSize: GridSize;
  /**
   * Reads the simulation whose `bindFields` ran last, in vertex or fragment shaders. Cells are clamped to the grid.
   *
   *     const int GRID_SIZE; const float CELL_SIZE;
   *     float readTime();                       // s
   *     float readFraction(ivec3 cell);         // 0 to 1; continues into solids
   *     float readOpenVolume(ivec3 cell);       // 0 inside a solid, 1 outside
   *     vec3 readVelocity(ivec3 cell);          // m/s at the cell centre
   *     vec3 sampleVelocity(vec3 position);     // m/s at a position in m, interpolated from the faces
   *     vec3 readVorticity(ivec3 cell);         // 1/s
   *     float readPressure(ivec3 cell);         // Pa
   *     float readDynamicPressure(ivec3 cell);  // Pa, hydrostatic part removed
   */
  readonly fields: ShaderModule;
  /**
   * Everything in `fields`, for the simulation whose `bindTerms` ran last, and:
   *
   *     vec3 readTerm(int termIndex, ivec3 cell);  // m/s²; termIndex indexes TERM_KEYS; 0 outside the liquid
   *
   * `readTerm` costs about 100 fetches: evaluate it once per arrow, into a small texture.
   */
  readonly terms: ShaderModule;
  createSimulation(definition: SceneDefinition, parameters: PhysicsParameters): Simulation;
}

/** A copy of a simulation's state, parameters and pour, which holds GPU memory until it is disposed. */
export interface Snapshot {
  readonly clock: ClockReading;
  /** Returns the simulation that saved it to this moment, without stir. Its scene must not have changed since. */
  restore(): void;
  dispose(): void;
}

/** `clock` copies the step history only. `full` also runs the statistics and probe passes. */
export type MeasurementDetail = 'clock' | 'full';

/**
 * One body of liquid. No method blocks. A frame calls `device.readback.read`, `collectMeasurements`, `advanceStep`
 * while `canAdvance` allows, `requestMeasurements`, the renderer and `device.endFrame`, in that order.
 */
export interface Simulation {
  readonly definition: SceneDefinition;
  /** Includes the changes made by the definition's events. */
  readonly parameters: PhysicsParameters;
  /** As of the last `collectMeasurements`. The object is updated in place. */
  readonly clock: ClockReading;
  /** Steps issued since the reset, including those that `clock` does not show yet. */
  readonly issuedStepCount: number;
  /** Increases with each reset and each restored snapshot. */
  readonly resetCount: number;
  /** Restarts at t = 0. Keeps the probes, and clears stir, pour and any pending measurement request. */
  reset(definition: SceneDefinition, parameters: PhysicsParameters): void;
  setParameters(changes: Partial<PhysicsParameters>): void;
  /** Acts on every following step, until it is replaced or set to null. After changing `stir`, pass it again. */
  setStir(stir: StirInput | null): void;
  setPour(pour: PourInput | null): void;
  /** Positions in m. */
  setProbes(positions: readonly Vec3[]): void;
  /**
   * False when the next step needs a readback first, or when it might start at or after `stopTime`. A caller that obeys
   * it stops exactly at the first step that ends at or after `stopTime`.
   */
  canAdvance(stopTime?: number): boolean;
  advanceStep(): void;
  requestMeasurements(detail: MeasurementDetail): void;
  /** Call after `device.readback.read`. Updates `clock`; returns null unless a `full` request was pending. */
  collectMeasurements(): Measurements | null;
  /** Points `Solver.fields` at this simulation, until any simulation's next call. May draw into scratch targets. */
  bindFields(): void;
  /** As `bindFields`, for `Solver.terms`. Runs a trial step, which the next `advanceStep` reuses if it still holds. */
  bindTerms(): void;
  /** Call when `clock` shows every issued step, as it does after `collectMeasurements`. */
  saveSnapshot(): Snapshot;
  dispose(): void;
}
