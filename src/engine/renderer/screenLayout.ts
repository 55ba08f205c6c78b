import { TANK_SIZE } from '../../model/physics';
import { createProjection, projectPosition, type Projection, type ViewRectangle } from '../../model/projection';
import { clampNumber, type Vec3 } from '../../model/vector';
import type { DrawOptions } from './rendererTypes';

/** The image size changes in these increments, so that an orbit rarely reallocates it. */
const IMAGE_SIZE_INCREMENT = 32;
/** With the margin and the rounding, an image side stays within the 2,048 texels that OpenGL ES 3.0 guarantees. */
const MAX_IMAGE_SIDE = 2000;
const MAX_SAMPLE_COUNT = 2_200_000;
/** Samples per layout point of the dimmed water. The slice itself has the view's resolution. */
const MAX_SCALE_AROUND_SLICE = 1;

const TANK_CORNERS = [0, TANK_SIZE].flatMap((x) =>
  [0, TANK_SIZE].flatMap((y) => [0, TANK_SIZE].map((z): Vec3 => [x, y, z])),
);

/** Where the ray-marched image lies in the view. Rectangles are in layout points. */
export interface ScreenLayout {
  readonly projection: Projection;
  readonly view: ViewRectangle;
  /** Covers the visible part of the tank. */
  readonly image: ViewRectangle;
  /** In samples. */
  readonly imageWidth: number;
  readonly imageHeight: number;
}

export function computeScreenLayout(options: DrawOptions): ScreenLayout {
  const { viewport, pixelRatio, camera, frame, renderScale, display } = options;
  const projection = createProjection(camera, frame);
  const view = { x: 0, y: 0, width: viewport.width / pixelRatio, height: viewport.height / pixelRatio };
  const corners = TANK_CORNERS.map((corner) => projectPosition(projection, corner));
  const xValues = corners.map(({ x }) => clampNumber(x, 0, view.width));
  const yValues = corners.map(({ y }) => clampNumber(y, 0, view.height));
  const [left, top] = [Math.min(...xValues), Math.min(...yValues)];
  const [width, height] = [Math.max(...xValues) - left, Math.max(...yValues) - top];
  const scale = Math.min(
    renderScale,
    display.slice ? MAX_SCALE_AROUND_SLICE : Infinity,
    MAX_IMAGE_SIDE / Math.max(width, height),
    Math.sqrt(MAX_SAMPLE_COUNT / (width * height)),
  );
  // The origin moves up to one point, onto the layout grid.
  const countSamples = (length: number): number =>
    IMAGE_SIZE_INCREMENT * Math.ceil(((length + 1) * scale) / IMAGE_SIZE_INCREMENT);
  const [imageWidth, imageHeight] = [countSamples(width), countSamples(height)];
  const image = { x: Math.floor(left), y: Math.floor(top), width: imageWidth / scale, height: imageHeight / scale };
  return { projection, view, image, imageWidth, imageHeight };
}
