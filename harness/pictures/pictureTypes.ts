import type { DisplayOptions } from '../../src/engine/renderer/rendererTypes';
import type { Camera } from '../../src/model/camera';
import type { ViewRectangle } from '../../src/model/projection';
import type { SceneSetup } from '../renderer/sceneRun';

export interface Picture {
  /** From the project root; `.jpg` or `.png`. */
  readonly path: string;
  /** Pixels. */
  readonly width: number;
  readonly height: number;
  /** A higher ratio thickens edges, arrows and trails. */
  readonly pixelRatio: number;
  /** The tank's rectangle, in shares of the width and height. */
  readonly frame: ViewRectangle;
  readonly camera?: Camera;
  readonly display?: Partial<DisplayOptions>;
  /** Added to every pixel. */
  readonly colorOffset?: string;
}

/** One simulation, and the pictures of its state at `time` in simulated seconds. */
export interface PictureGroup extends SceneSetup {
  readonly time: number;
  readonly pictures: readonly Picture[];
}
