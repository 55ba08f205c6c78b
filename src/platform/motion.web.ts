import { EARTH_GRAVITY } from '../model/physics';
import { rotateAboutZ, toRadians } from '../model/rotation';
import { scaleVector, type Vec3 } from '../model/vector';
import type { GravityListener, Motion } from '../services/motion';

/** Longest wait for a first event, in ms. Chromium reports a missing sensor at once; other browsers send nothing. */
const AVAILABILITY_TIMEOUT = 5000;

/** `requestPermission` exists on Safari. The whole interface is absent on plain http. */
function getOrientationApi(): { requestPermission?: () => Promise<PermissionState> } | undefined {
  return window.DeviceOrientationEvent as ReturnType<typeof getOrientationApi>;
}

/** Null when the event reports that there is no sensor. `devicemotion` is avoided: browsers disagree on its sign. */
function computeGravity(event: DeviceOrientationEvent): Vec3 | null {
  if (event.beta === null || event.gamma === null) return null;
  const beta = toRadians(event.beta);
  const gamma = toRadians(event.gamma);
  const direction: Vec3 = [Math.cos(beta) * Math.sin(gamma), -Math.sin(beta), -Math.cos(beta) * Math.cos(gamma)];
  return rotateAboutZ(scaleVector(direction, EARTH_GRAVITY), toRadians(window.screen.orientation.angle));
}

function subscribeToOrientation(listener: (gravity: Vec3 | null) => void): () => void {
  const handleEvent = (event: DeviceOrientationEvent): void => listener(computeGravity(event));
  window.addEventListener('deviceorientation', handleEvent);
  return () => window.removeEventListener('deviceorientation', handleEvent);
}

/** Resolves to whether the first event holds a reading, or to `timeoutResult` when none arrives in `timeout` ms. */
function waitForReading(timeout: number, timeoutResult: boolean): Promise<boolean> {
  return new Promise((resolve) => {
    const finishWaiting = (hasReading: boolean): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve(hasReading);
    };
    const timer = setTimeout(() => finishWaiting(timeoutResult), timeout);
    const unsubscribe = subscribeToOrientation((gravity) => finishWaiting(gravity !== null));
  });
}

export const motion: Motion = {
  checkAvailability: () => waitForReading(AVAILABILITY_TIMEOUT, getOrientationApi()?.requestPermission !== undefined),
  async requestAccess() {
    const permission = await getOrientationApi()
      ?.requestPermission?.()
      .catch(() => 'denied');
    return permission !== 'denied' && waitForReading(AVAILABILITY_TIMEOUT, false);
  },
  subscribeToGravity: (listener: GravityListener) =>
    subscribeToOrientation((gravity) => {
      if (gravity) listener(gravity);
    }),
};
