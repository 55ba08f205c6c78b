import type { DrawRegion } from '../gpu/target';
import type { Simulation } from '../simulationTypes';
import type { DisplayOptions } from './rendererTypes';
import type { ScreenLayout } from './screenLayout';
import type { TargetPool } from './targetPool';

export interface Frame {
  readonly display: DisplayOptions;
  readonly layout: ScreenLayout;
  readonly region: DrawRegion;
  /** Simulated seconds. */
  readonly time: number;
  /** Increases with each frame that follows a step or a reset. */
  readonly stateVersion: number;
  /** Increases with `stateVersion`, and with each change of the physics parameters. */
  readonly forceVersion: number;
}

/**
 * One part of a view's picture. Every layer updates before any draws, so that a tile-based GPU renders the view in
 * one pass.
 */
export interface Layer {
  /** Draws into the layer's own targets. */
  update(frame: Frame): void;
  /** Draws into `frame.region`. */
  draw(frame: Frame): void;
}

/** Creates the layer of one view. `pool` clears the layer's targets at each reset, and deletes them with the view. */
export type LayerFactory<Result extends Layer = Layer> = (simulation: Simulation, pool: TargetPool) => Result;
