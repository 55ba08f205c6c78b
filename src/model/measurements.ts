import type { Vec3 } from './vector';

export const TERM_KEYS = ['dudt', 'advection', 'pressure', 'viscosity', 'gravity'] as const;
export type TermKey = (typeof TERM_KEYS)[number];

export interface ProbeReading {
  /** m/s. */
  readonly speed: number;
  readonly velocity: Vec3;
  /** Pa, relative to the air. */
  readonly pressure: number;
  /** `pressure` minus its hydrostatic part, in Pa. */
  readonly dynamicPressure: number;
  /** Accelerations in m/s². `dudt` is measured; the others are what each solver stage applies. */
  readonly terms: Readonly<Record<TermKey, Vec3>>;
  /** Acceleration by live or scripted stirring, in m/s². */
  readonly stir: Vec3;
  /** ∇·u in 1/s. */
  readonly divergence: number;
  /** The part of ∇·u that the solver prescribes to restore the liquid's volume, in 1/s. */
  readonly volumeCorrection: number;
  /** `speed` · characteristic length / viscosity. */
  readonly reynolds: number;
}

export type ScalarField = 'speed' | 'pressure' | 'dynamicPressure' | 'vorticity';

export interface ValueRange {
  readonly min: number;
  readonly max: number;
}

/** The liquid's force on all solids together, in N. Zero when the scene has none. */
export interface SolidForce {
  readonly pressure: Vec3;
  readonly viscous: Vec3;
  /** The component against gravity of the part of `pressure` that is hydrostatic. */
  readonly buoyancy: number;
}

export interface ClockReading {
  /** Simulated seconds. */
  readonly time: number;
  readonly stepCount: number;
  /** dt of the next step, in s. */
  readonly timeStep: number;
  /** m/s, over the liquid. */
  readonly maxSpeed: number;
  /** False when a velocity or volume fraction is NaN or infinite. */
  readonly isFinite: boolean;
}

export interface Measurements extends ClockReading {
  /** Occupied volume in m³. */
  readonly volume: number;
  /** True when pouring has stopped at MAX_POUR_VOLUME. */
  readonly isFull: boolean;
  /** J. */
  readonly kineticEnergy: number;
  readonly centerOfMass: Vec3;
  readonly solidForce: SolidForce;
  /** Extremes over the liquid, in m/s, Pa, Pa and 1/s. */
  readonly ranges: Readonly<Record<ScalarField, ValueRange>>;
  /** One entry per probe position; null in air or in a solid. */
  readonly probes: readonly (ProbeReading | null)[];
  /** One entry per probe position. */
  readonly probeMedia: readonly ('liquid' | 'air' | 'solid')[];
}
