import { checkAtLeast, checkAtMost, checkWorstError, type Check } from '../../../src/validation/check';
import { getPeakSpeed } from '../../../src/validation/samples';
import { createPool, SLAB_SCENE } from '../../../src/validation/scenes';
import { defineCases, type CaseSetup, type ValidationContext } from '../validationCase';

/** m/s. A fall through the whole tank reaches 4.4 m/s. */
const SPEED_LIMIT = 6;

interface Variant extends CaseSetup {
  /** Simulated seconds without pressure, and then with it. */
  readonly offTime: number;
  readonly recoveryTime: number;
}

async function checkPressureOff(
  context: ValidationContext,
  { offTime, recoveryTime, ...setup }: Variant,
): Promise<Check[]> {
  const [start, compressed, recovered] = await context.simulateCase({
    ...setup,
    pressureOn: false,
    events: [{ time: offTime, pressureOn: true }],
    trackExtremes: true,
    sampleTimes: [0, offTime, offTime + recoveryTime],
  });
  return [
    checkAtLeast('Volume lost while off', 100 * (1 - compressed.volume / start.volume), 10, '%'),
    checkAtMost('Max speed while off', getPeakSpeed(compressed), SPEED_LIMIT, 'm/s'),
    checkAtMost('Max speed of re-expansion', getPeakSpeed(recovered), SPEED_LIMIT, 'm/s'),
    checkWorstError(`Volume error ${recoveryTime} s later`, [recovered.volume / start.volume - 1], 1),
  ];
}

export const PRESSURE_OFF_CASES = defineCases('Pressure off', checkPressureOff, [
  { name: 'dam break, 1 s', scene: SLAB_SCENE, offTime: 1, recoveryTime: 3, isQuick: true },
  { name: 'column in a pool, 10 s', scene: 'dam', offTime: 10, recoveryTime: 5 },
  { name: 'flow past a sphere, 1.5 s', scene: 'sphere', offTime: 1.5, recoveryTime: 4 },
  { name: '0.9 m pool, ν 1e-2, 10 s', scene: createPool(0.9), viscosity: 1e-2, offTime: 10, recoveryTime: 5 },
]);
