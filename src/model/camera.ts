import { TANK_CENTER, TANK_SIZE } from './physics';
import {
  addVectors,
  clampNumber,
  computeDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vec3,
} from './vector';

/** Orbits the tank's centre. At yaw 0 it looks along −z, with +x to the right; positive pitch looks down. */
export interface Camera {
  /** rad. */
  readonly yaw: number;
  readonly pitch: number;
  /** Magnification. At 1 the tank fits the framing rectangle. */
  readonly zoom: number;
  /** Clockwise rotation of the tank on the screen, in rad. The default is 0. */
  readonly roll?: number;
}

/** Layout points, from the top left corner of the view. */
export interface ViewPoint {
  readonly x: number;
  readonly y: number;
}

export interface ViewRectangle extends ViewPoint {
  readonly width: number;
  readonly height: number;
}

/** The screen's axes as unit vectors in tank coordinates. `forward` points into the screen. */
export interface CameraBasis {
  readonly right: Vec3;
  readonly up: Vec3;
  readonly forward: Vec3;
}

export interface Projection extends CameraBasis {
  readonly eye: Vec3;
  /** Where the tank's centre appears. */
  readonly center: ViewPoint;
  /** In layout points: at a given depth, 1 m spans focalLength / depth points. */
  readonly focalLength: number;
}

/** `direction` is a unit vector. */
export interface Ray {
  readonly origin: Vec3;
  readonly direction: Vec3;
}

export const DEFAULT_CAMERA: Camera = { yaw: 0.5, pitch: 0.38, zoom: 1 };
/** Keeps the eye above the ground. */
export const MIN_PITCH = -0.1;
export const MAX_PITCH = 1.5;
export const MIN_ZOOM = 0.6;
export const MAX_ZOOM = 3;

/** Zoom changes the focal length only, so the eye never enters the tank. */
const EYE_DISTANCE = 3.4 * TANK_SIZE;
/** Share of the framing rectangle that the tank may cover at zoom 1. */
const FRAME_FILL = 0.97;

/** Wraps yaw into [−π, π] and clamps pitch and zoom. A non-finite value becomes its default. */
export function clampCamera(camera: Camera): Camera {
  const getFinite = (key: 'yaw' | 'pitch' | 'zoom'): number =>
    Number.isFinite(camera[key]) ? camera[key] : DEFAULT_CAMERA[key];
  const yaw = getFinite('yaw');
  return {
    ...camera,
    yaw: Math.abs(yaw) <= Math.PI ? yaw : Math.atan2(Math.sin(yaw), Math.cos(yaw)),
    pitch: clampNumber(getFinite('pitch'), MIN_PITCH, MAX_PITCH),
    zoom: clampNumber(getFinite('zoom'), MIN_ZOOM, MAX_ZOOM),
  };
}

/** rad per layout point. */
const ORBIT_RATE = 0.008;

/** Turns the tank with a drag of (deltaX, deltaY) layout points. */
export function orbitCamera(camera: Camera, deltaX: number, deltaY: number): Camera {
  return clampCamera({ ...camera, yaw: camera.yaw - ORBIT_RATE * deltaX, pitch: camera.pitch + ORBIT_RATE * deltaY });
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  return clampCamera({ ...camera, zoom: camera.zoom * factor });
}

function combineVectors(a: Vec3, weightA: number, b: Vec3, weightB: number): Vec3 {
  return addVectors(scaleVector(a, weightA), scaleVector(b, weightB));
}

export function computeCameraBasis({ yaw, pitch, roll = 0 }: Camera): CameraBasis {
  const right: Vec3 = [Math.cos(yaw), 0, -Math.sin(yaw)];
  const up: Vec3 = [-Math.sin(yaw) * Math.sin(pitch), Math.cos(pitch), -Math.cos(yaw) * Math.sin(pitch)];
  return {
    right: combineVectors(right, Math.cos(roll), up, Math.sin(roll)),
    up: combineVectors(up, Math.cos(roll), right, -Math.sin(roll)),
    forward: [-Math.sin(yaw) * Math.cos(pitch), -Math.sin(pitch), -Math.cos(yaw) * Math.cos(pitch)],
  };
}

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

export function computeRayPosition({ origin, direction }: Ray, distance: number): Vec3 {
  return combineVectors(origin, 1, direction, distance);
}

/** The distances in m at which `ray` enters and leaves the tank, or null when it misses. */
export function intersectTank({ origin, direction }: Ray): { readonly near: number; readonly far: number } | null {
  let near = 0;
  let far = Infinity;
  for (const axis of [0, 1, 2] as const) {
    if (direction[axis] === 0) {
      if (origin[axis] < 0 || origin[axis] > TANK_SIZE) return null;
      continue;
    }
    const distances = [-origin[axis] / direction[axis], (TANK_SIZE - origin[axis]) / direction[axis]];
    near = Math.max(near, Math.min(...distances));
    far = Math.min(far, Math.max(...distances));
  }
  return near < far ? { near, far } : null;
}
