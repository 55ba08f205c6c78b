import type { SimParams } from '../../model/simParams';
import type { TermPageKey } from '../../model/termPageKey';
import type { Vec3 } from '../../model/vector';
import { LIQUID_VISCOSITIES } from '../liquids';

export interface TryPreset {
  readonly params: Partial<SimParams>;
  /** Positions in m. */
  readonly probes: readonly Vec3[];
  /** The simulated second at which a passing effect is held on screen. */
  readonly pauseTime?: number;
}

/** What "Try it" opens. The text catalog describes each experiment, and a validation case checks that description. */
export const TRY_PRESETS: Readonly<Record<TermPageKey, TryPreset>> = {
  dudt: { params: { scene: 'dam', speed: 0.5 }, probes: [[0.42, 0.17, 0.2]], pauseTime: 0.05 },
  advection: {
    params: { scene: 'stir', stirStrength: 0.7, tracers: true },
    probes: [[0.63, 0.15, 0.43]],
    pauseTime: 1.2,
  },
  pressure: {
    params: { scene: 'still', colorMode: 'pressure' },
    probes: [
      [0.3, 0.45, 0.6],
      [0.7, 0.15, 0.6],
    ],
  },
  viscosity: {
    params: { scene: 'sphere', gravity: 0, viscosity: LIQUID_VISCOSITIES.honey, tracers: true },
    probes: [[0.32, 0.66, 0.5]],
  },
  gravity: { params: { scene: 'dam', speed: 0.5 }, probes: [[0.38, 0.66, 0.48]], pauseTime: 0.1 },
  divergence: {
    params: { scene: 'dam', pressureOn: false, speed: 0.5 },
    probes: [[0.25, 0.01, 0.3]],
    pauseTime: 0.25,
  },
};
