import type { Measurements } from '../model/measurements';
import type { GridSize, PhysicsParameters } from '../model/physics';
import type { Axis, ParameterEvent, SceneDefinition } from '../model/sceneDefinition';
import type { SceneId } from '../model/sceneId';
import type { Vec3 } from '../model/vector';

export const SLICE_FIELDS = [
  'fraction',
  'openVolume',
  'velocityX',
  'velocityY',
  'velocityZ',
  'vorticity',
  'pressure',
  'dynamicPressure',
  'depth',
] as const;
export type SliceField = (typeof SLICE_FIELDS)[number];

/** The layer of cells normal to `axis` that contains `position`, in m. `depth` sums the liquid along `axis`. */
export interface SliceRequest {
  readonly field: SliceField;
  readonly axis: Axis;
  readonly position?: number;
}

/** The input of `npm run simulate`; see docs/simulate.md. */
export interface SimulationCase extends Partial<PhysicsParameters> {
  readonly gridSize: GridSize;
  readonly scene: SceneId | SceneDefinition;
  readonly sampleTimes: readonly number[];
  readonly events?: readonly ParameterEvent[];
  readonly probes?: readonly Vec3[];
  readonly slices?: readonly SliceRequest[];
  /** Measures after every step, and adds `extremes` to each sample. */
  readonly trackExtremes?: boolean;
  /** Most steps between two readbacks. Must not change any result. */
  readonly stepsPerFrame?: number;
  /** Runs the trial step of the term arrow field in every frame. Must not change any result. */
  readonly trialSteps?: boolean;
  /** Runs the interval before each sample twice, from a snapshot. Must not change any result. */
  readonly rewinds?: boolean;
}

export type CaseSetup = Omit<SimulationCase, 'gridSize' | 'sampleTimes'>;

/** Over every step from the previous sample to this one, both included. */
export interface Extremes {
  readonly minVolume: number;
  readonly maxVolume: number;
  readonly maxSpeed: number;
}

export interface Sample extends Omit<Measurements, 'probeMedia' | 'isFinite'> {
  /** One matrix per request. Rows follow y (z for axis y), and columns follow x (z for axis x). */
  readonly slices?: readonly number[][][];
  readonly extremes?: Extremes;
}
