import { DEFAULT_PHYSICS, DENSITY } from '../../../src/model/physics';
import { createRange, getElement } from '../../../src/model/series';
import { computeDotProduct } from '../../../src/model/vector';
import { checkWorstError, type Check } from '../check';
import { createBlock, createGravity, SLAB_SCENE } from '../scenes';
import { defineCases, type CaseSetup, type ValidationContext } from '../validationCase';

interface Variant extends CaseSetup {
  /** Simulated seconds. */
  readonly duration?: number;
}

async function checkConservation(context: ValidationContext, { duration = 10, ...setup }: Variant): Promise<Check[]> {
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

export const CONSERVATION_CASES = defineCases('Conservation', checkConservation, [
  { name: 'dam break', scene: SLAB_SCENE, isQuick: true },
  { name: 'dam break, ν 1e-2', scene: SLAB_SCENE, viscosity: 1e-2 },
  { name: 'column in a pool', scene: 'dam' },
  {
    name: 'column on a dry floor, g 20',
    scene: { liquid: [createBlock([0.37, 0.7, 0.52])] },
    gravity: createGravity(20),
  },
  {
    name: 'falling sphere, g 1.62, ν 1e-4',
    scene: { liquid: [createBlock([1, 0.15, 1]), { shape: 'sphere', center: [0.45, 0.65, 0.55], radius: 0.22 }] },
    gravity: createGravity(1.62),
    viscosity: 1e-4,
  },
  {
    name: 'steep standing wave',
    scene: { liquid: [{ shape: 'wave', depth: 0.3, modes: [{ amplitude: 0.08, wavenumber: [Math.PI, Math.PI] }] }] },
    duration: 30,
  },
]);
