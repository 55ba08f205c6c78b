import { EARTH_GRAVITY } from '../../src/model/physics';
import { rotateAboutZ, toRadians } from '../../src/model/rotation';
import type { Clock } from '../../src/services/clock';
import type { Motion } from '../../src/services/motion';

const SAMPLE_INTERVAL = 1000 / 60;

/** Clockwise rotation of an upright device in degrees, by time in s. */
export const MOTION_SCRIPTS = {
  left: () => -90,
  rocking: (time: number) => 25 * Math.sin(2 * time),
};

export function createScriptedMotion(getRotation: (time: number) => number, clock: Clock): Motion {
  return {
    checkAvailability: () => Promise.resolve(true),
    requestAccess: () => Promise.resolve(true),
    subscribeToGravity(listener) {
      const timer = setInterval(() => {
        listener(rotateAboutZ([0, -EARTH_GRAVITY, 0], toRadians(getRotation(clock.getTime() / 1000))));
      }, SAMPLE_INTERVAL);
      return () => clearInterval(timer);
    },
  };
}
