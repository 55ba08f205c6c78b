import { DEFAULT_PHYSICS, EARTH_GRAVITY } from '../model/physics';
import type { Check } from './check';
import { checkConservation } from './conservation';
import { checkRest } from './restChecks';
import { createPool, createTaylorGreenCell, SLAB_SCENE } from './scenes';
import { checkSloshing } from './sloshing';
import type { ValidationContext } from './validationContext';
import { checkViscousDecay } from './viscousDecay';

interface DeviceCaseDefinition {
  readonly key: string;
  /** Name the leading checks, in order. Any further checks apply only to a longer run. */
  readonly quantityKeys: readonly string[];
  readonly runChecks: (context: ValidationContext) => Promise<Check[]>;
}

/** The cases that run on the user's GPU. Together they cover every solver stage in about 10 simulated seconds. */
export const DEVICE_CASES = [
  {
    key: 'stillTank',
    quantityKeys: ['restSpeed', 'pressureError', 'balanceError'],
    runChecks: (context) =>
      checkRest(context, {
        scene: createPool(0.6),
        probes: [
          [0.4, 0.15, 0.7],
          [0.4, 0.45, 0.7],
        ],
        duration: 1,
        speedLimit: 1e-4,
      }),
  },
  {
    key: 'sloshing',
    quantityKeys: ['period', 'amplitude'],
    runChecks: (context) =>
      checkSloshing(context, {
        depth: 0.5,
        gravity: EARTH_GRAVITY,
        viscosity: DEFAULT_PHYSICS.viscosity,
        waveAxis: 'x',
      }),
  },
  {
    key: 'viscousDecay',
    quantityKeys: ['decayRate'],
    runChecks: (context) => checkViscousDecay(context, { scene: createTaylorGreenCell(0.5), sampleTimes: [0, 0.5] }),
  },
  {
    key: 'damBreak',
    quantityKeys: ['volumeError'],
    runChecks: (context) => checkConservation(context, { scene: SLAB_SCENE, duration: 1.5 }),
  },
] as const satisfies readonly DeviceCaseDefinition[];

export type DeviceCase = (typeof DEVICE_CASES)[number];

export async function runDeviceCase(
  { runChecks, quantityKeys }: DeviceCase,
  context: ValidationContext,
): Promise<Check[]> {
  return (await runChecks(context)).slice(0, quantityKeys.length);
}
