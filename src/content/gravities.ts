import { EARTH_GRAVITY } from '../model/physics';

/** m/s². */
export const NAMED_GRAVITIES = { weightless: 0, moon: 1.62, mars: 3.71, earth: EARTH_GRAVITY } as const;
