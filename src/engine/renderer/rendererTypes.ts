import type { Camera } from '../../model/camera';
import type { ScalarField, TermKey, ValueRange } from '../../model/measurements';
import type { ViewRectangle } from '../../model/projection';
import type { Ray } from '../../model/ray';
import type { PourInput, StirInput } from '../../model/sceneDefinition';
import type { Slice } from '../../model/slice';
import type { Vec3 } from '../../model/vector';
import type { Viewport } from '../gpu/target';
import type { Simulation } from '../simulationTypes';

/** Water samples per layout point, along each axis. Draw a paused view at MAX_RENDER_SCALE. */
export const MIN_RENDER_SCALE = 0.5;
export const MAX_RENDER_SCALE = 2;
/** Length of a field arrow whose magnitude equals its scale, in m: one square of the floor grid. */
export const ARROW_UNIT_LENGTH = 0.1;

export interface ColorField extends ValueRange {
  readonly field: ScalarField;
}

export interface DisplayOptions {
  /** Null shows plain water. A LegendRange fits. */
  readonly colorField: ColorField | null;
  readonly velocityArrows: boolean;
  /** −∇p/ρ. */
  readonly pressureArrows: boolean;
  readonly tracers: boolean;
  readonly termField: TermKey | null;
  /** Confines the colors, arrows and tracers to a plane. */
  readonly slice: Slice | null;
  /** Live input, for the bubbles and spray that mark it. */
  readonly stir: StirInput | null;
  readonly pour: PourInput | null;
}

export const PLAIN_DISPLAY: DisplayOptions = {
  colorField: null,
  velocityArrows: false,
  pressureArrows: false,
  tracers: false,
  termField: null,
  slice: null,
  stir: null,
  pour: null,
};

export interface DrawOptions {
  /** The part of the GL view to draw into, in pixels. Nothing is drawn outside it. */
  readonly viewport: Viewport;
  /** Pixels per layout point. */
  readonly pixelRatio: number;
  readonly camera: Camera;
  /** The rectangle that the tank fills at zoom 1, in layout points from the top left corner of `viewport`. */
  readonly frame: ViewRectangle;
  readonly renderScale: number;
  readonly display: DisplayOptions;
}

/** The magnitude of an arrow of ARROW_UNIT_LENGTH: 1, 2 or 5 times a power of ten. Null while none is drawn. */
export interface ArrowScales {
  /** m/s. */
  readonly velocity: number | null;
  /** m/s², shared by the pressure arrows and the term field. */
  readonly acceleration: number | null;
}

export interface PickResult {
  /** The midpoint of the ray's path through the water in front of any solid, in m; null when the ray meets no water. */
  readonly position: Vec3 | null;
}

/** Opaque 8-bit RGBA pixels, top row first. */
export interface Picture {
  readonly width: number;
  readonly height: number;
  readonly data: Uint8Array;
}

/** The display state of one simulation: surface textures, tracers and foam. Only `readPicture` blocks. */
export interface RendererView {
  /** Detects steps and resets of the simulation by itself. Tracers and foam advance in simulated time. */
  draw(options: DrawOptions): void;
  /** As `draw`, into a picture of the viewport's size. It is the frame's one blocking call. Null on a lost context. */
  readPicture(options: DrawOptions): Picture | null;
  /** Needs no `draw`. Replaces a request that has not been collected. With `slice`, only liquid on it is picked. */
  requestPick(ray: Ray, slice?: Slice | null): void;
  /** Call after `device.readback.read`. Returns null unless a request was pending. */
  collectPick(): PickResult | null;
  /** The scales that the GPU chose in the last `draw` before `device.readback.read`. */
  getArrowScales(): ArrowScales;
  dispose(): void;
}

/** The programs and scratch textures that the views of one solver share. Create it before `compileNextPass` runs. */
export interface Renderer {
  createView(simulation: Simulation): RendererView;
  /** Fills the whole GL view with BACKGROUND_COLOR. Call once per frame, before the views draw. */
  clearFrame(): void;
}
