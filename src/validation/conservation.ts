import { DEFAULT_PHYSICS, DENSITY } from '../model/physics';
import { createRange, getElement } from '../model/series';
import { computeDotProduct } from '../model/vector';
import { checkWorstError, type Check } from './check';
import type { CaseSetup } from './simulationCase';
import type { ValidationContext } from './validationContext';

interface ConservationVariant extends CaseSetup {
  /** Simulated seconds. */
  readonly duration?: number;
}

export async function checkConservation(
  context: ValidationContext,
  { duration = 10, ...setup }: ConservationVariant,
): Promise<Check[]> {
  const { gravity = DEFAULT_PHYSICS.gravity } = setup;
  const samples = await context.simulateCase({
    ...setup,
    trackExtremes: true,
    sampleTimes: createRange(0, duration, 0.5),
  });
  const computeVolumeError = (volume = NaN): number => volume / getElement(samples, 0).volume - 1;
  const volumeErrors = samples
    .flatMap(({ extremes }) => [extremes?.minVolume, extremes?.maxVolume])
    .map(computeVolumeError);
  // Kinetic plus potential energy in J, with the potential zero on the floor.
  const energies = samples.map(
    ({ kineticEnergy, volume, centerOfMass }) =>
      kineticEnergy - DENSITY * volume * computeDotProduct(gravity, centerOfMass),
  );
  const energyGains = energies.map(
    (energy, index) => (energy - Math.min(...energies.slice(0, index + 1))) / getElement(energies, 0),
  );
  return [
    checkWorstError(`Worst volume error over ${duration} s`, volumeErrors, 1),
    checkWorstError('Final volume error', [computeVolumeError(getElement(samples, -1).volume)], 0.2),
    // Potential energy grows with the square of a pool's volume, so this is the final volume limit as an energy.
    checkWorstError('Largest gain of mechanical energy', energyGains, 0.4),
  ];
}
