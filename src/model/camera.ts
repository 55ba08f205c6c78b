import { clampNumber, combineVectors, type Vec3 } from './vector';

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

/** The screen's axes as unit vectors in tank coordinates. `forward` points into the screen. */
export interface CameraBasis {
  readonly right: Vec3;
  readonly up: Vec3;
  readonly forward: Vec3;
}

export const DEFAULT_CAMERA: Camera = { yaw: 0.5, pitch: 0.38, zoom: 1 };
/** Keeps the eye above the ground. */
export const MIN_PITCH = -0.1;
export const MAX_PITCH = 1.5;
export const MIN_ZOOM = 0.6;
export const MAX_ZOOM = 3;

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

export function computeCameraBasis({ yaw, pitch, roll = 0 }: Camera): CameraBasis {
  const right: Vec3 = [Math.cos(yaw), 0, -Math.sin(yaw)];
  const up: Vec3 = [-Math.sin(yaw) * Math.sin(pitch), Math.cos(pitch), -Math.cos(yaw) * Math.sin(pitch)];
  return {
    right: combineVectors(right, Math.cos(roll), up, Math.sin(roll)),
    up: combineVectors(up, Math.cos(roll), right, -Math.sin(roll)),
    forward: [-Math.sin(yaw) * Math.cos(pitch), -Math.sin(pitch), -Math.cos(yaw) * Math.cos(pitch)],
  };
}
