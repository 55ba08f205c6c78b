import type { StoreApi } from 'zustand';
import type { Picture } from '../../engine/renderer/rendererTypes';
import type {
  DisplaySettings,
  Experiment,
  PlaybackSpeed,
  Readouts,
  RecordedSettings,
  RuntimeControls,
  TimelineStatus,
  ViewSize,
} from '../../engine/runtime/runtimeTypes';
import type { Camera } from '../../model/camera';
import type { Measurements } from '../../model/measurements';
import type { GridSize, PhysicsParameters } from '../../model/physics';
import type { ViewRectangle } from '../../model/projection';
import type { Vec3 } from '../../model/vector';
import type { DelayedReadouts } from './delayedReadouts';
import type { InputState } from './input/inputState';
import type { PointerHandler } from './input/pointerHandler';

export const TOOLS = ['orbit', 'stir', 'pour'] as const;
export type Tool = (typeof TOOLS)[number];

/** Most probes that a user may place. */
export const MAX_PROBE_COUNT = 3;

/** What the screen and the gestures have set. `isPlaying` also turns false in the background and at `stopTime`. */
export interface SimulationControls extends RuntimeControls {
  readonly tool: Tool;
  /** A tool joins when its gesture first acts. */
  readonly usedTools: readonly Tool[];
  /** The time of the last `seekTime`, until playing, a single step or a restart moves on from it. */
  readonly scrubTime: number | null;
  readonly isHapticsEnabled: boolean;
  /** The probe that was placed or touched last. Null without probes. */
  readonly selectedProbeId: number | null;
}

export type SimulationStatus = 'compiling' | 'running' | 'failed';

/** What the engine has measured. Published about 10 times per second. */
export interface SimulationReadouts extends Readouts {
  readonly status: SimulationStatus;
  /** 0 to 1. */
  readonly compileProgress: number;
  /** Null until `status` is `running`. */
  readonly gridSize: GridSize | null;
}

export interface SimulationTimeline extends TimelineStatus {
  /** A new object each time that a replay has changed the parameters or the tank's rotation in the controls. */
  readonly replayedSettings: RecordedSettings | null;
}

export type Notice = 'probeLimit' | 'noFreeWater' | 'tankFull' | 'flooded' | 'nonFinite' | 'contextLost';

export interface Feedback {
  readonly playTick: () => void;
  readonly showNotice: (notice: Notice) => void;
}

/** Drives a `SimulationView`. Every method may be called at any time, also before the view has a context. */
export interface SimulationController {
  readonly controls: StoreApi<SimulationControls>;
  readonly readouts: StoreApi<SimulationReadouts>;
  readonly delayedReadouts: DelayedReadouts;
  readonly timeline: StoreApi<SimulationTimeline>;
  /** Starts `experiment` at t = 0. Keeps every other control, including `isPlaying` and the probes. */
  readonly loadExperiment: (experiment: Experiment) => void;
  /** Returns to t = 0 with the current parameters. */
  readonly resetExperiment: () => void;
  /** Playing a finished experiment replays it. To continue instead, call `setStopTime` first. */
  readonly setPlaying: (isPlaying: boolean) => void;
  /** Pauses, and advances each run by one dt, with a haptic tick. */
  readonly advanceStep: () => void;
  /** Pauses, and goes to the recorded step nearest to `time`. Measurements then report that step's time. */
  readonly seekTime: (time: number) => void;
  /** Pauses, and draws the part of the view within `bounds`. Rejects when the graphics stop first. */
  readonly capturePicture: (bounds: ViewRectangle) => Promise<Picture>;
  readonly setSpeed: (speed: PlaybackSpeed) => void;
  readonly setStopTime: (stopTime: number | undefined) => void;
  /** Changes the experiment's `isHidden` without a restart. */
  readonly setHidden: (isHidden: boolean) => void;
  /** Applies to every run. While the tank is tipped or follows the sensor, only the length of `gravity` is used. */
  readonly setParameters: (changes: Partial<PhysicsParameters>) => void;
  /** Tips the tank clockwise on the screen, in degrees. Gravity keeps pointing down the screen. */
  readonly setTankRotation: (degrees: number) => void;
  /** Makes gravity follow the motion sensor. See `useTiltAccess`. */
  readonly setTiltEnabled: (isEnabled: boolean) => void;
  /** A new `colorField` clears `colorRange`, whose unit no longer fits, unless `changes` has one. */
  readonly setDisplay: (changes: Partial<DisplaySettings>) => void;
  /** Clamps yaw, pitch and zoom. `roll` comes from `setTankRotation`. */
  readonly setCamera: (camera: Camera) => void;
  /** Per run, the rectangle that panels leave free, in layout points from the view's corner. Null divides the view. */
  readonly setFrames: (frames: readonly ViewRectangle[] | null) => void;
  readonly setTool: (tool: Tool) => void;
  /** Replaces all probes, and selects the first. Positions in m. */
  readonly setProbes: (positions: readonly Vec3[]) => void;
  /** Adds a probe at `position`, or at a free position in the water. Past the limit it shows a message instead. */
  readonly addProbe: (position?: Vec3) => void;
  /** Clamps `position` to the tank. */
  readonly moveProbe: (id: number, position: Vec3) => void;
  readonly removeProbe: (id: number) => void;
  readonly selectProbe: (id: number) => void;
  /** Calls `listener` with every set of measurements, one entry per run. The first set after a restart is at t = 0. */
  readonly subscribeToMeasurements: (listener: (measurements: readonly Measurements[]) => void) => () => void;
  /** The remaining members are for `SimulationView`. */
  readonly input: InputState;
  readonly pointer: PointerHandler;
  readonly setViewSize: (viewSize: ViewSize) => void;
}
