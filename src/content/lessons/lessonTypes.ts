import type { ArrowKey } from '../../model/balance';
import type { Camera } from '../../model/camera';
import type { Measurements, ScalarField, TermKey, ValueRange } from '../../model/measurements';
import type { PhysicsParameters } from '../../model/physics';
import type { SceneDefinition } from '../../model/sceneDefinition';
import type { Point } from '../../model/series';
import type { Vec3 } from '../../model/vector';
import type { TryPreset } from '../terms';

export const RUN_INDICES = [0, 1] as const;
export type RunIndex = (typeof RUN_INDICES)[number];
export const OPTION_INDICES = [0, 1, 2, 3] as const;
export type OptionIndex = (typeof OPTION_INDICES)[number];
export const CAPTION_INDICES = [0, 1, 2] as const;

/** `fraction` is shown as a percentage, and `number` without a unit. */
export type Dimension =
  | 'acceleration'
  | 'energy'
  | 'flowRate'
  | 'force'
  | 'fraction'
  | 'length'
  | 'number'
  | 'pressure'
  | 'speed'
  | 'time'
  | 'viscosity';

/** `value` is in SI units. */
export type Quantity = readonly [value: number, dimension: Dimension];
/** Keyed by the names of the placeholders in the lesson's text. */
export type Quantities = Readonly<Record<string, Quantity>>;

export type LessonSample = Pick<
  Measurements,
  'time' | 'volume' | 'maxSpeed' | 'kineticEnergy' | 'centerOfMass' | 'solidForce' | 'probes'
>;
/** The samples of one run in time order. The last is the current state. */
export type History = readonly LessonSample[];

/** Draws the force on the solids as an arrow from `origin`. Lengths are in m. */
export interface ForceMarker {
  readonly origin: Vec3;
  readonly lengthPerNewton: number;
}

export interface LessonRun {
  readonly definition: SceneDefinition;
  readonly parameters: PhysicsParameters;
  /** What distinguishes the run, shown beside its name. */
  readonly setting?: Quantity;
  /** The indices of the lesson's probes that are drawn, lettered and read out. */
  readonly markerIndices: readonly number[];
  readonly forceMarker?: ForceMarker;
  /** The main readout. */
  readonly measureValue: (history: History) => number;
  readonly computeTheoryValue?: (history: History) => number;
  /** The run's series in the graph. */
  readonly measureCurve: (history: History) => readonly Point[];
  readonly computeTheoryCurve?: (history: History) => readonly Point[];
}

export interface LessonAxis extends ValueRange {
  readonly dimension: Dimension;
}

export interface LessonView {
  readonly camera: Camera;
  /** One fixed scale for both runs. With `dynamicPressure`, the pressure arrow also omits its hydrostatic part. */
  readonly color?: ValueRange & { readonly field: ScalarField };
  readonly tracers?: boolean;
  /** One per entry of the text's `sceneLabels`. */
  readonly labelPositions?: readonly Vec3[];
  /** The terms drawn at each marker, and the magnitude of the reference arrow in m/s². */
  readonly arrows?: { readonly keys: readonly ArrowKey[]; readonly scale: number };
  /** What each marker reads. */
  readonly probeField: 'speed' | 'pressure' | 'dynamicPressure';
  /** The initial playback speed, for an effect that is too brief to follow in real time. */
  readonly slowSpeed?: number;
}

/** Everything about a lesson except its text, which the catalog holds under `lessons.<id>`. All values are SI. */
export interface Lesson {
  /** Stored predictions are indices, so the options of a released lesson keep their order. */
  readonly correctOptionIndex: OptionIndex;
  /** Compare and Explain use both runs. */
  readonly runs: readonly [LessonRun, LessonRun];
  /** Predict shows the first frame of this run, and Watch plays it. `stopTime` defaults to the last sample time. */
  readonly watch: {
    readonly runIndex: RunIndex;
    readonly captionTimes: readonly [number, number, number];
    readonly stopTime?: number;
  };
  /** Ascending. Compare stops at the last. */
  readonly sampleTimes: readonly number[];
  /** Measured in both runs. */
  readonly probes: readonly Vec3[];
  readonly view: LessonView;
  readonly valueDimension: Dimension;
  /** A profile has one point per probe. */
  readonly graph: { readonly x: LessonAxis; readonly y: LessonAxis; readonly isProfile?: boolean };
  /** The inputs of the experiment that the text quotes. */
  readonly constants: Quantities;
  /** The measurements that Explain quotes, from the complete history of each run. */
  readonly deriveResults: (first: History, second: History) => Quantities;
  /** Highlighted in the equation on Explain. */
  readonly terms: readonly TermKey[];
  readonly labPreset: TryPreset;
}
