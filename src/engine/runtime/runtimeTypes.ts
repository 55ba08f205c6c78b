import type { Camera } from '../../model/camera';
import type { LegendRange } from '../../model/colorMaps';
import type { Measurements, ScalarField, TermKey, ValueRange } from '../../model/measurements';
import type { PhysicsParameters } from '../../model/physics';
import type { ViewRectangle } from '../../model/projection';
import type { Ray } from '../../model/ray';
import type { PourInput, SceneDefinition, StirInput } from '../../model/sceneDefinition';
import type { Slice } from '../../model/slice';
import { ZERO_VECTOR, type Vec3 } from '../../model/vector';
import type { Device } from '../gpu/device';
import type { ArrowScales, Picture, Renderer } from '../renderer/rendererTypes';
import type { Solver } from '../simulationTypes';

/** The programs of one context and one grid size. */
export interface Engine {
  readonly device: Device;
  readonly solver: Solver;
  readonly renderer: Renderer;
}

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
  /** Keeps the last simulated seconds for `seekRequest`. Requires one run, whose scene has no events. */
  readonly isRecorded?: boolean;
}

/** Simulated seconds per real second: above 0, and at most 1. */
export type PlaybackSpeed = number;

export interface Probe {
  /** The smallest integer from 0 that was free when the probe was placed. */
  readonly id: number;
  /** m. */
  readonly position: Vec3;
}

export interface DisplaySettings {
  /** Null shows plain water. */
  readonly colorField: ScalarField | null;
  /** Replaces the range that follows the measurements. */
  readonly colorRange: ValueRange | null;
  readonly velocityArrows: boolean;
  readonly pressureArrows: boolean;
  readonly tracers: boolean;
  readonly termField: TermKey | null;
  /** Confines the colors, arrows, tracers and picks to a plane. */
  readonly slice: Slice | null;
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

export interface PictureRequest {
  /** The part of the view to draw, in layout points. */
  readonly bounds: ViewRectangle;
  readonly onResult: (picture: Picture) => void;
}

/** An immutable snapshot. Each frame applies what differs from the previous frame's snapshot. */
export interface RuntimeControls extends ViewSettings {
  /** Holds the current parameters. A change of definition takes effect with the next `resetCount`. */
  readonly experiment: Experiment;
  /** Each increase restarts the experiment. */
  readonly resetCount: number;
  /** Single steps requested since the last reset. */
  readonly singleStepCount: number;
  readonly isPlaying: boolean;
  readonly speed: PlaybackSpeed;
  readonly isTiltEnabled: boolean;
  /** Each new object moves a recorded experiment to the recorded step nearest to `time`, in simulated s. */
  readonly seekRequest: { readonly time: number } | null;
  /** Served by a frame of its own. `onResult` must clear it. */
  readonly pictureRequest: PictureRequest | null;
  /** Shared by all runs. */
  readonly probes: readonly Probe[];
  /** Measured after `probes`, without a marker. Their ids are negative. Both lists together fit PROBE_CAPACITY. */
  readonly hiddenProbes: readonly Probe[];
}

export interface PickRequest {
  readonly ray: Ray;
  /** Receives the midpoint of the ray's path through the first run's water, or null when it meets none. */
  readonly onResult: (position: Vec3 | null) => void;
}

/** Input that changes continuously. A frame calls each method at most once. */
export interface LiveInput {
  /** A vector of length at most 1 that replaces the direction of each run's gravity, or null to keep it. */
  sampleGravityDirection(): Vec3 | null;
  /** The stroke since the previous call. Called only by frames that run a step. */
  sampleStir(): StirInput | null;
  samplePour(): PourInput | null;
  takePickRequest(): PickRequest | undefined;
}

export interface Readouts {
  /** One entry per run. Empty until the experiment's first measurement. */
  readonly measurements: readonly Measurements[];
  /** The probes to which each measurement's `probes` belong, in the same order. */
  readonly probes: readonly Probe[];
  /** Under which the first run was measured, with its tilt. In tank coordinates, in m/s². */
  readonly gravity: Vec3;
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
  gravity: ZERO_VECTOR,
  samples: [],
  legend: null,
  arrowScales: { velocity: null, acceleration: null },
  realTimeFactor: null,
  isFinished: false,
};

/** The controls under which a step ran. */
export interface RecordedSettings {
  readonly parameters: PhysicsParameters;
  /** `Camera.roll`. */
  readonly roll: number;
}

/** The recorded interval, in simulated s. */
export interface TimelineStatus {
  readonly startTime: number;
  readonly endTime: number;
  /** True while steps are being replayed to reach a requested time. */
  readonly isSeeking: boolean;
}

export const EMPTY_TIMELINE: TimelineStatus = { startTime: 0, endTime: 0, isSeeking: false };

export interface RuntimeHost {
  readonly input: LiveInput;
  getControls(): RuntimeControls;
  /** About 10 times per second while playing, and once after each change while paused. */
  onReadouts(readouts: Readouts): void;
  /** After each measurement of a recorded experiment, and in each frame of a seek. */
  onTimelineStatus(status: TimelineStatus): void;
  /** A replay has reached a step that ran under other settings. The host must set its controls to them. */
  onSettingsReplayed(settings: RecordedSettings): void;
  /** A field held NaN or infinity. The host must restart the experiment. */
  onNonFiniteField(): void;
  /** Called repeatedly once frames have been too slow for 3 s. */
  onSlowFrames(): void;
}
