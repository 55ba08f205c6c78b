import { DEFAULT_PHYSICS } from '../../../src/model/physics';
import { addVectors, scaleVector, subtractVectors, type Vec3 } from '../../../src/model/vector';
import { checkAtLeast, checkWorstError, type Check } from '../../../src/validation/check';
import { getProbe, normalizeByGravity } from '../../../src/validation/samples';
import { createGravity, SLAB_SCENE } from '../../../src/validation/scenes';
import { defineCases, type CaseSetup, type ValidationContext } from '../validationCase';

const PROBES = [0.05, 0.19, 0.52, 0.83].flatMap((x) =>
  [0.04, 0.21, 0.44].flatMap((y) => [0.23, 0.52].map((z): Vec3 => [x, y, z])),
);

async function checkTermBalance(context: ValidationContext, setup: CaseSetup): Promise<Check[]> {
  const { gravity = DEFAULT_PHYSICS.gravity } = setup;
  const samples = await context.simulateCase({ ...setup, probes: PROBES, sampleTimes: [0.1, 0.25, 0.5] });
  const readings = samples.flatMap(({ probes }) => probes).filter((reading) => reading !== null);
  const residuals = readings.map(({ terms, stir }) => {
    const sum = [terms.advection, terms.pressure, terms.viscosity, terms.gravity, stir].reduce(addVectors);
    return normalizeByGravity(subtractVectors(sum, terms.dudt), gravity);
  });
  return [
    checkWorstError('Sum of terms minus dudt, over g', residuals, 2),
    checkAtLeast('Readings above 0.05 m/s', readings.filter(({ speed }) => speed > 0.05).length, 10),
  ];
}

/** Compares dudt with the velocities that the probes report before and after the step. */
async function checkMeasuredChange(context: ValidationContext, setup: CaseSetup): Promise<Check[]> {
  const { gravity = DEFAULT_PHYSICS.gravity, probes = [] } = setup;
  const [{ time, timeStep }] = await context.simulateCase({ ...setup, sampleTimes: [0.1] });
  const [before, after] = await context.simulateCase({ ...setup, sampleTimes: [0.1, time + timeStep / 2] });
  const errors = probes.map((_, index) => {
    const { velocity, terms } = getProbe(before, index);
    const rate = scaleVector(
      subtractVectors(getProbe(after, index).velocity, velocity),
      1 / (after.time - before.time),
    );
    return normalizeByGravity(subtractVectors(rate, terms.dudt), gravity);
  });
  return [checkWorstError('Δu/Δt minus dudt, over g', errors, 2)];
}

const INTERIOR_PROBES: readonly Vec3[] = [
  [0.38, 0.15, 0.45],
  [0.2, 0.35, 0.3],
];

export const TERM_BALANCE_CASES = [
  ...defineCases('Term balance', checkTermBalance, [
    { name: 'column in a pool', scene: 'dam', isQuick: true },
    { name: 'dam break, g 20, ν 1e-2', scene: SLAB_SCENE, gravity: createGravity(20), viscosity: 1e-2 },
    { name: 'swirl, ν 1e-2', scene: 'stir', viscosity: 1e-2, isQuick: true },
    { name: 'swirl, g 0', scene: 'stir', gravity: createGravity(0) },
    { name: 'flow past a sphere, ν 1e-3', scene: 'sphere', viscosity: 1e-3 },
  ]),
  ...defineCases('Velocity change', checkMeasuredChange, [
    { name: 'column in a pool', scene: 'dam', probes: INTERIOR_PROBES, isQuick: true },
    { name: 'swirl, ν 1e-2', scene: 'stir', viscosity: 1e-2, probes: INTERIOR_PROBES },
  ]),
];
