import { DEFAULT_PHYSICS, DENSITY } from '../model/physics';
import { addVectors, computeDotProduct, subtractVectors, type Vec3 } from '../model/vector';
import { checkAtMost, checkWorstError, type Check } from './check';
import { getPeakSpeed, getProbe, normalizeByGravity } from './samples';
import type { CaseSetup } from './simulationCase';
import type { ValidationContext } from './validationContext';

export interface RestVariant extends CaseSetup {
  /** Simulated seconds. */
  readonly duration: number;
  /** m/s. */
  readonly speedLimit: number;
  /** Two points at different depths, at which the hydrostatic balance is checked. */
  readonly probes?: readonly [Vec3, Vec3];
}

/** Checks that liquid in equilibrium stays at rest on every step, and ends with hydrostatic pressure. */
export async function checkRest(
  { simulateCase }: ValidationContext,
  { duration, speedLimit, ...setup }: RestVariant,
): Promise<Check[]> {
  const [sample] = await simulateCase({ ...setup, trackExtremes: true, sampleTimes: [duration] });
  const speedCheck = checkAtMost(`Max speed over ${duration} s`, getPeakSpeed(sample), speedLimit, 'm/s');
  if (!setup.probes) return [speedCheck];

  const gravity = setup.events?.findLast((event) => event.gravity)?.gravity ?? setup.gravity ?? DEFAULT_PHYSICS.gravity;
  const [first, second] = [getProbe(sample, 0), getProbe(sample, 1)];
  const expectedDifference = DENSITY * computeDotProduct(gravity, subtractVectors(...setup.probes));
  const residuals = [first, second].map(({ terms }) =>
    normalizeByGravity(addVectors(terms.pressure, terms.gravity), gravity),
  );
  return [
    speedCheck,
    checkWorstError('Δp against ρgΔh', [(first.pressure - second.pressure) / expectedDifference - 1], 0.5),
    checkWorstError('Pressure + gravity, over g', residuals, 0.5),
  ];
}
