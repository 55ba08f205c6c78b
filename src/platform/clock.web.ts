import type { Clock } from '../services/clock';

export const clock: Clock = {
  getTime: () => performance.now(),
  requestFrame(callback) {
    const handle = requestAnimationFrame(callback);
    return () => cancelAnimationFrame(handle);
  },
};
