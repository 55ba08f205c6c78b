import type { Vec3 } from './vector';

/** Edge of the cubic tank in m. The origin is a bottom corner and y points up. */
export const TANK_SIZE = 1;
export const TANK_CENTER: Vec3 = [TANK_SIZE / 2, TANK_SIZE / 2, TANK_SIZE / 2];
export const LITRES_PER_CUBIC_METRE = 1000;
/** kg/m³, for every liquid. */
export const DENSITY = 1000;
/** m/s². */
export const EARTH_GRAVITY = 9.81;
/** Of the stream past the sphere, in m/s. */
export const DEFAULT_STREAM_SPEED = 0.5;
/** dt = min(MAX_TIME_STEP, COURANT_NUMBER · Δx / maxSpeed), in s. */
export const MAX_TIME_STEP = 1 / 60;
export const COURANT_NUMBER = 0.5;
/** Largest target speed of a stir at strength 1, in m/s. */
export const MAX_STIR_SPEED = 3;
/** Distance from the stir path at which the force ends, in m. */
export const STIR_RADIUS = 0.12;
/** Entry speed of the pour stream in m/s. */
export const POUR_SPEED = 1;
/** Radius of the pour stream in m: 3.8 cells wide on the coarsest grid. */
export const POUR_RADIUS = 0.06;
/** Liquid volume in m³ at which pouring stops. */
export const MAX_POUR_VOLUME = 0.9;

export const GRID_SIZES = [32, 48, 64] as const;
export type GridSize = (typeof GRID_SIZES)[number];

/** The values that may change while a simulation runs. */
export interface PhysicsParameters {
  /** m/s², in tank coordinates. */
  readonly gravity: Vec3;
  /** Kinematic viscosity in m²/s. */
  readonly viscosity: number;
  readonly pressureOn: boolean;
  /** 0 to 1. Scales the target velocity of live and scripted stirring. */
  readonly stirStrength: number;
  /** m/s. Replaces the speed of the scene's inflow wall, and scales a uniform initial velocity to match. */
  readonly streamSpeed?: number;
}

export const DEFAULT_PHYSICS: PhysicsParameters = {
  gravity: [0, -EARTH_GRAVITY, 0],
  viscosity: 1e-6,
  pressureOn: true,
  stirStrength: 0.5,
};
