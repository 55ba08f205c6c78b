import { TANK_SIZE, type PhysicsParameters } from './physics';
import type { Vec3 } from './vector';

export const AXES = ['x', 'y', 'z'] as const;
export type Axis = (typeof AXES)[number];

/** Largest length of `liquid`, and of `solids`. */
export const MAX_SHAPE_COUNT = 8;
/** Largest length of a wave's `modes`. */
export const MAX_WAVE_MODE_COUNT = 2;

/** Adds amplitude · cos(kx · x) · cos(kz · z) to the depth; `wavenumber` is [kx, kz] in rad/m. */
export interface WaveMode {
  readonly amplitude: number;
  readonly wavenumber: readonly [number, number];
}

/** A region of the tank, in m. A cylinder is unbounded along `axis`; `normal` points out of a half space. */
export type Shape =
  | { readonly shape: 'box'; readonly min: Vec3; readonly max: Vec3 }
  | { readonly shape: 'sphere'; readonly center: Vec3; readonly radius: number }
  | { readonly shape: 'cylinder'; readonly center: Vec3; readonly axis: Axis; readonly radius: number }
  | { readonly shape: 'halfSpace'; readonly point: Vec3; readonly normal: Vec3 }
  | { readonly shape: 'wave'; readonly depth: number; readonly modes: readonly WaveMode[] };

/** A solid keeps its position. Its surface may slide, and then drags the liquid through viscosity. */
export type Solid = Shape & {
  /** The solid is everything outside the shape. */
  readonly inverted?: boolean;
  /** The surface exerts no friction. */
  readonly freeSlip?: boolean;
  /** Surface velocity in m/s. */
  readonly velocity?: Vec3;
  /** rad/s, about the shape's `center`, or about the tank's centre for a shape without one. */
  readonly angularVelocity?: Vec3;
};

/** From t = 0 the inflow rises linearly for `rampTime`, holds for `holdTime` and falls for `rampTime`, in s. */
export interface InflowPulse {
  readonly rampTime: number;
  readonly holdTime: number;
}

/**
 * `periodic` must be set on both walls of an axis. `inflow` and `outflow` need a flooded scene; a scene has at most
 * one `inflow`, and then at least one `outflow`. A `moving` wall slides in its own plane.
 */
export type WallCondition =
  | { readonly type: 'noSlip' | 'freeSlip' | 'periodic' | 'outflow' }
  | { readonly type: 'moving'; readonly velocity: Vec3 }
  | { readonly type: 'inflow'; readonly speed: number; readonly pulse?: InflowPulse };

export type WallName = `${Axis}${'Min' | 'Max'}`;

/** `taylorGreen` is u = speed · sin πx · cos πz, w = −speed · cos πx · sin πz. */
export type InitialVelocity =
  { readonly type: 'uniform'; readonly velocity: Vec3 } | { readonly type: 'taylorGreen'; readonly speed: number };

/** Relaxes the liquid near the segment toward stirStrength · `velocity`, with `velocity` limited to MAX_STIR_SPEED. */
export interface StirInput {
  readonly from: Vec3;
  readonly to: Vec3;
  /** m/s. */
  readonly velocity: Vec3;
}

/** The stream enters from the wall opposite gravity, on the line along gravity through `target`. */
export interface PourInput {
  readonly target: Vec3;
}

/** Relaxes the liquid toward a vortex about the vertical line through `center`: rigid within `radius`, 1/r outside. */
export interface SwirlInput {
  readonly center: Vec3;
  readonly radius: number;
  /** Target speed at `radius` for stirStrength 1, in m/s; positive is counterclockwise from above. */
  readonly speed: number;
}

/** Simulated seconds. */
export interface TimeInterval {
  readonly startTime: number;
  readonly endTime: number;
}

/** Commands of one type must not overlap in time. */
export type TimedCommand = TimeInterval &
  (
    | ({ readonly type: 'stir' } & StirInput)
    | ({ readonly type: 'swirl' } & SwirlInput)
    | ({ readonly type: 'pour' } & PourInput)
  );

/** Changes parameters from the first step that starts at or after `time`. */
export type ParameterEvent = { readonly time: number } & Partial<PhysicsParameters>;

export interface SceneDefinition {
  /** The liquid at t = 0 is the union of these shapes. */
  readonly liquid: readonly Shape[];
  readonly solids?: readonly Solid[];
  /** A wall that is not listed is `noSlip`. */
  readonly walls?: Readonly<Partial<Record<WallName, WallCondition>>>;
  readonly initialVelocity?: InitialVelocity;
  readonly commands?: readonly TimedCommand[];
  readonly events?: readonly ParameterEvent[];
}

/** A scene is flooded when one liquid box covers the tank: it has no free surface, no wall separation and no pour. */
export function isFlooded(definition: SceneDefinition): boolean {
  return definition.liquid.some(
    (liquid) =>
      liquid.shape === 'box' &&
      liquid.min.every((value) => value <= 0) &&
      liquid.max.every((value) => value >= TANK_SIZE),
  );
}
