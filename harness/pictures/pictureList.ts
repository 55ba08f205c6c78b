import { SCENES } from '../../src/content/scenes';
import type { DisplayOptions } from '../../src/engine/renderer/rendererTypes';
import type { Camera, ViewRectangle } from '../../src/model/camera';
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

function createCenteredFrame(share: number): ViewRectangle {
  return { x: (1 - share) / 2, y: (1 - share) / 2, width: share, height: share };
}

/** The color offset turns the view's background into a card's. */
function createCardPicture(name: string, options: Partial<Picture> = {}): Picture {
  const [path, frame] = [`assets/pictures/${name}.jpg`, createCenteredFrame(0.94)];
  return { path, width: 560, height: 320, pixelRatio: 1.6, frame, colorOffset: '#0A0D13', ...options };
}

function createIcon(name: string, size: number, tankShare: number): Picture {
  const pixelRatio = Math.max(1, (size * tankShare) / 130);
  return { path: `assets/${name}.png`, width: size, height: size, pixelRatio, frame: createCenteredFrame(tankShare) };
}

/** Crops the empty top of a half-full tank. */
const LOWER_TANK_FRAME = { x: 0, y: -0.3, width: 1, height: 1.3 };

export const PICTURE_GROUPS: readonly PictureGroup[] = [
  {
    scene: SCENES.dam,
    gridSize: 48,
    time: 1.3,
    pictures: [
      createCardPicture('lab', { width: 1000, height: 560, frame: { x: 0.38, y: -0.06, width: 0.6, height: 1.08 } }),
      createIcon('icon', 1024, 0.8),
      // Android's mask keeps a circle of 61% of the size.
      createIcon('adaptive-icon', 512, 0.52),
      createIcon('splash-icon', 512, 0.5),
      createIcon('favicon', 48, 1),
    ],
  },
  {
    scene: SCENES.stir,
    time: 1.2,
    pictures: [createCardPicture('swirl', { display: { tracers: true }, frame: LOWER_TANK_FRAME })],
  },
  {
    scene: SCENES.still,
    time: 0,
    display: { colorField: { field: 'pressure', min: 0, max: 6000 } },
    pictures: [createCardPicture('hydrostatic', { frame: LOWER_TANK_FRAME })],
  },
  {
    scene: SCENES.sphere,
    time: 1.5,
    parameters: { viscosity: 1.25e-3 },
    pictures: [
      createCardPicture('sphere', { display: { tracers: true }, camera: { yaw: 0.3, pitch: 0.2, zoom: 1.5 } }),
    ],
  },
  {
    scene: SCENES.dam,
    time: 0.22,
    pictures: [createCardPicture('incompressible', { frame: { ...LOWER_TANK_FRAME, y: -0.2, height: 1.2 } })],
  },
];
