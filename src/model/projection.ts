import { computeCameraBasis, type Camera, type CameraBasis } from './camera';
import { TANK_CENTER, TANK_SIZE } from './physics';
import type { Ray } from './ray';
import { combineVectors, computeDotProduct, normalizeVector, subtractVectors, type Vec3 } from './vector';

/** Layout points, from the top left corner of the view. */
export interface ViewPoint {
  readonly x: number;
  readonly y: number;
}

export interface ViewRectangle extends ViewPoint {
  readonly width: number;
  readonly height: number;
}

export interface Projection extends CameraBasis {
  readonly eye: Vec3;
  /** Where the tank's centre appears. */
  readonly center: ViewPoint;
  /** In layout points: at a given depth, 1 m spans focalLength / depth points. */
  readonly focalLength: number;
}

/** Zoom changes the focal length only, so the eye never enters the tank. */
const EYE_DISTANCE = 3.4 * TANK_SIZE;
/** Share of the framing rectangle that the tank may cover at zoom 1. */
const FRAME_FILL = 0.97;

/** Fits the cylinder around the tank into `frame`, so that the scale does not change with yaw. */
export function createProjection(camera: Camera, frame: ViewRectangle): Projection {
  const { pitch, zoom, roll = 0 } = camera;
  const halfSize = TANK_SIZE / 2;
  const radius = Math.SQRT2 * halfSize;
  const [sine, cosine] = [Math.sin(pitch), Math.cos(pitch)];
  // Extents are tangents of the angle from the view axis.
  const heights = [-halfSize, halfSize].flatMap((y) =>
    [-radius, radius].map((offset) => (y * cosine - offset * sine) / (EYE_DISTANCE - y * sine - offset * cosine)),
  );
  const height = Math.max(...heights) - Math.min(...heights);
  const width = (2 * radius) / Math.sqrt((EYE_DISTANCE - halfSize * Math.abs(sine)) ** 2 - (radius * cosine) ** 2);
  const [rollSine, rollCosine] = [Math.abs(Math.sin(roll)), Math.abs(Math.cos(roll))];
  const fit = Math.min(
    frame.width / (width * rollCosine + height * rollSine),
    frame.height / (height * rollCosine + width * rollSine),
  );
  const focalLength = Math.max(1, zoom * FRAME_FILL * fit);
  const shift = (focalLength / zoom) * (Math.max(...heights) - height / 2);
  const basis = computeCameraBasis(camera);
  return {
    ...basis,
    eye: combineVectors(TANK_CENTER, 1, basis.forward, -EYE_DISTANCE),
    center: {
      x: frame.x + frame.width / 2 - shift * Math.sin(roll),
      y: frame.y + frame.height / 2 + shift * Math.cos(roll),
    },
    focalLength,
  };
}

/** `depth` is the distance from the eye along `forward`, in m. */
export function projectPosition(projection: Projection, position: Vec3): ViewPoint & { readonly depth: number } {
  const { eye, right, up, forward, center, focalLength } = projection;
  const offset = subtractVectors(position, eye);
  const depth = computeDotProduct(offset, forward);
  return {
    x: center.x + (focalLength * computeDotProduct(offset, right)) / depth,
    y: center.y - (focalLength * computeDotProduct(offset, up)) / depth,
    depth,
  };
}

/** The straight ray from the eye through `point`. */
export function computeViewRay({ eye, right, up, forward, center, focalLength }: Projection, point: ViewPoint): Ray {
  const offset = combineVectors(right, point.x - center.x, up, center.y - point.y);
  return { origin: eye, direction: normalizeVector(combineVectors(forward, focalLength, offset, 1)) };
}
