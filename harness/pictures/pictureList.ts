import { LESSONS } from '../../src/content/lessons';
import type { RunIndex } from '../../src/content/lessons/lessonTypes';
import { SCENES } from '../../src/content/scenes';
import type { LessonId } from '../../src/model/lessonId';
import type { ViewRectangle } from '../../src/model/projection';
import type { Picture, PictureGroup } from './pictureTypes';

function createCenteredFrame(share: number): ViewRectangle {
  return { x: (1 - share) / 2, y: (1 - share) / 2, width: share, height: share };
}

/** The color offset turns the view's background into a card's. */
function createCardPicture(name: string, options: Partial<Picture> = {}): Picture {
  const [path, frame] = [`assets/pictures/${name}.jpg`, createCenteredFrame(0.94)];
  return { path, width: 490, height: 280, pixelRatio: 1.4, frame, colorOffset: '#0A0D13', ...options };
}

function createIcon(name: string, size: number, tankShare: number): Picture {
  const pixelRatio = Math.max(1, (size * tankShare) / 130);
  return { path: `assets/${name}.png`, width: size, height: size, pixelRatio, frame: createCenteredFrame(tankShare) };
}

function createDocumentPicture(name: string, display: Picture['display']): Picture {
  const frame = { x: 0.05, y: 0.03, width: 0.9, height: 0.9 };
  return { path: `docs/images/${name}.jpg`, width: 640, height: 640, pixelRatio: 1.5, frame, display };
}

/** One of a lesson's own runs at `time`, with the lesson's colors and tracers. */
function createLessonGroup(id: LessonId, runIndex: RunIndex, time: number, options: Partial<Picture>): PictureGroup {
  const { runs, view } = LESSONS[id];
  const { definition: scene, parameters } = runs[runIndex];
  const display = { tracers: view.tracers ?? false, colorField: view.color ?? null };
  return { scene, parameters, time, pictures: [createCardPicture(id, { display, ...options })] };
}

/** Moves the given share of the picture's height, at the tank's empty top, out of the picture. */
function createCroppedFrame(share: number): ViewRectangle {
  return { x: 0, y: -share, width: 1, height: 0.98 + share };
}

const FRONT_CAMERA = { yaw: 0, pitch: 0, zoom: 2.2 };
const LOW_CAMERA = { yaw: 0.3, pitch: 0.25, zoom: 1 };

export const PICTURE_GROUPS: readonly PictureGroup[] = [
  {
    scene: SCENES.dam,
    gridSize: 48,
    time: 1.3,
    pictures: [
      createCardPicture('lab', { width: 930, height: 520, frame: { x: 0.38, y: 0.01, width: 0.6, height: 1 } }),
      createIcon('icon', 1024, 0.8),
      // Android's mask keeps a circle of 61% of the size.
      createIcon('adaptive-icon', 512, 0.52),
      createIcon('splash-icon', 512, 0.5),
      createIcon('favicon', 48, 1),
      createDocumentPicture('water', {}),
    ],
  },
  {
    scene: SCENES.stir,
    time: 1.2,
    pictures: [
      createCardPicture('swirl', { display: { tracers: true }, frame: createCroppedFrame(0.3) }),
      createDocumentPicture('tracers', { tracers: true }),
    ],
  },
  {
    scene: SCENES.still,
    time: 0,
    display: { colorField: { field: 'pressure', min: 0, max: 6000 } },
    pictures: [createCardPicture('hydrostatic', { frame: createCroppedFrame(0.25) })],
  },
  {
    scene: SCENES.sphere,
    time: 1.8,
    parameters: { viscosity: 1.25e-3 },
    pictures: [
      createCardPicture('sphere', { display: { tracers: true }, camera: { ...FRONT_CAMERA, zoom: 2.4 } }),
      createDocumentPicture('wake', { colorField: { field: 'vorticity', min: 0, max: 10 } }),
      createDocumentPicture('slice', {
        slice: { axis: 'z', position: 0.5 },
        colorField: { field: 'speed', min: 0, max: 0.8 },
        velocityArrows: true,
      }),
    ],
  },
  {
    scene: SCENES.dam,
    time: 0.22,
    pictures: [createCardPicture('incompressible', { frame: createCroppedFrame(0.2) })],
  },
  createLessonGroup('sloshing', 0, 0.55, { camera: LOW_CAMERA, frame: createCroppedFrame(0.55) }),
  createLessonGroup('buoyancy', 0, 1.6, { camera: LOW_CAMERA, frame: createCroppedFrame(0.15) }),
  createLessonGroup('noSlip', 1, 1.2, { camera: FRONT_CAMERA }),
  createLessonGroup('bernoulli', 0, 1, { camera: FRONT_CAMERA }),
  createLessonGroup('similarity', 0, 1.6, { camera: FRONT_CAMERA }),
];
