import type { Graphics } from '../services/graphics';

export const graphics: Graphics = { prepareContext: (gl) => gl };
