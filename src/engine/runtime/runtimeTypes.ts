import type { Camera, ViewRectangle } from '../../model/camera';
import type { LegendRange } from '../../model/colorMaps';
import type { Measurements, ScalarField, TermKey } from '../../model/measurements';
import type { PhysicsParameters } from '../../model/physics';
import type { SceneDefinition } from '../../model/sceneDefinition';
import type { Vec3 } from '../../model/vector';
import type { ArrowScales } from '../renderer/rendererTypes';

export interface RunDefinition {
  readonly definition: SceneDefinition;
  readonly parameters: PhysicsParameters;
}

/** One or two simulations that advance on one clock. */
export interface Experiment {
  readonly runs: readonly RunDefinition[];
  /** Each run stops at its first step that ends at or after this time, in simulated s. */
  readonly stopTime?: number;
  /** Ascending. Each run is measured at its first step that ends at or after each time, so the samples repeat exactly. */
  readonly sampleTimes?: readonly number[];
  /** Draws nothing, and advances as fast as the device allows. */
  readonly isHidden?: boolean;
}

export type PlaybackSpeed = 1 | 0.5;

export interface Probe {
  /** The smallest integer from 0 that was free when the probe was placed. */
  readonly id: number;
  /** m. */
  readonly position: Vec3;
}

export interface DisplaySettings {
  /** Null shows plain water. */
  readonly colorField: ScalarField | null;
  readonly velocityArrows: boolean;
  readonly pressureArrows: boolean;
  readonly tracers: boolean;
  readonly termField: TermKey | null;
}

/** In layout points. */
export interface ViewSize {
  readonly width: number;
  readonly height: number;
  /** Pixels per layout point. */
  readonly pixelRatio: number;
}

export interface ViewSettings {
  readonly viewSize: ViewSize;
  /** Per run, the rectangle that its tank fills. With two runs, each is also clipped to its rectangle. */
  readonly frames: readonly ViewRectangle[];
  readonly camera: Camera;
  readonly display: DisplaySettings;
}

export interface Readouts {
  /** One entry per run. Empty until the experiment's first measurement. */
  readonly measurements: readonly Measurements[];
  /** The probes to which each measurement's `probes` belong, in the same order. */
  readonly probes: readonly Probe[];
  /** Per run, one entry for each sample time that it has reached. */
  readonly samples: readonly (readonly Measurements[])[];
  /** The color range of all runs. Null without a color field. */
  readonly legend: LegendRange | null;
  /** Of the first run. */
  readonly arrowScales: ArrowScales;
  /** Simulated seconds per real second while the device falls short of the playback speed, and otherwise null. */
  readonly realTimeFactor: number | null;
  /** True when every run has reached `stopTime`. */
  readonly isFinished: boolean;
}

export const EMPTY_READOUTS: Readouts = {
  measurements: [],
  probes: [],
  samples: [],
  legend: null,
  arrowScales: { velocity: null, acceleration: null },
  realTimeFactor: null,
  isFinished: false,
};

export interface RuntimeListener {
  /** About 10 times per second while playing, and once after each change while paused. */
  onReadouts(readouts: Readouts): void;
  /** A field held NaN or infinity, and the experiment has restarted. */
  onNonFiniteField(): void;
  /** Frames have been too slow for SLOW_DURATION. */
  onSlowFrames(): void;
}
