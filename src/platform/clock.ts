import type { Clock } from '../services/clock';

/** React Native's requestAnimationFrame is a zero-delay timer, so waiting for a frame with it would poll. */
export const clock: Clock = {
  getTime: () => performance.now(),
  requestFrame(callback, fallbackDelay) {
    const timer = setTimeout(callback, fallbackDelay);
    return () => clearTimeout(timer);
  },
};
