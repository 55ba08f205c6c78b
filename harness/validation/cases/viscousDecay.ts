import { DEFAULT_PHYSICS, DENSITY, TANK_SIZE } from '../../../src/model/physics';
import type { WaveMode } from '../../../src/model/sceneDefinition';
import { checkBetween, type Check } from '../../../src/validation/check';
import {
  createGravity,
  createTaylorGreenCell,
  FREE_SLIP,
  TAYLOR_GREEN_EIGENVALUE,
} from '../../../src/validation/scenes';
import type { Sample } from '../../../src/validation/simulationCase';
import { checkViscousDecay } from '../../../src/validation/viscousDecay';
import { defineCases, type CaseSetup, type ValidationContext } from '../validationCase';

/** The lowest Stokes eigenvalue of a unit square with no-slip sides, in 1/m². */
const STOKES_EIGENVALUE = 52.345;

/** The cell at 0.5 m/s under a free surface, whose shape matches the pressure ρU² (cos 2πx + cos 2πz) / 4. */
function createOpenCell(depth: number, gravity: number): CaseSetup {
  const speed = 0.5;
  const amplitude = speed ** 2 / (4 * gravity);
  const modes: WaveMode[] = [
    { amplitude, wavenumber: [2 * Math.PI, 0] },
    { amplitude, wavenumber: [0, 2 * Math.PI] },
  ];
  return {
    scene: { ...createTaylorGreenCell(speed), liquid: [{ shape: 'wave', depth, modes }] },
    gravity: createGravity(gravity),
  };
}

async function checkNumericalViscosity(context: ValidationContext, setup: CaseSetup): Promise<Check[]> {
  const { viscosity, gravity } = { ...DEFAULT_PHYSICS, ...setup };
  // Standing waves exchange 0.1% of the kinetic energy with the surface's potential energy, which is more than is lost.
  const computeEnergy = ({ kineticEnergy, volume, centerOfMass }: Sample): number =>
    kineticEnergy - DENSITY * gravity[1] * volume * (centerOfMass[1] - volume / (2 * TANK_SIZE ** 2));
  const [start, end] = await context.simulateCase({ ...setup, viscosity, sampleTimes: [0, 3] });
  const rate = Math.log(computeEnergy(start) / computeEnergy(end)) / (2 * end.time);
  // Below −viscosity, the energy would grow.
  return [checkBetween('Apparent ν minus set ν', rate / TAYLOR_GREEN_EIGENVALUE - viscosity, -viscosity, 1e-4, 'm²/s')];
}

export const VISCOUS_DECAY_CASES = [
  ...defineCases('Numerical viscosity', checkNumericalViscosity, [
    { name: '0.5 m deep', ...createOpenCell(0.5, 9.81), isQuick: true },
    { name: '0.27 m deep, g 20', ...createOpenCell(0.27, 20) },
    { name: 'flooded', scene: createTaylorGreenCell(0.5) },
  ]),
  ...defineCases('Viscous decay', checkViscousDecay, [
    { name: 'flooded, ν 1e-2', scene: createTaylorGreenCell(0.5), sampleTimes: [0, 0.5], isQuick: true },
    { name: '0.6 m deep, ν 1e-2', ...createOpenCell(0.6, 9.81), sampleTimes: [0, 3] },
    { name: '0.35 m deep, g 20, ν 3e-3', ...createOpenCell(0.35, 20), viscosity: 3e-3, sampleTimes: [0, 3] },
    {
      name: 'no-slip sides, ν 1e-2',
      scene: { ...createTaylorGreenCell(0.02), walls: { yMin: FREE_SLIP, yMax: FREE_SLIP } },
      eigenvalue: STOKES_EIGENVALUE,
      // The higher modes have decayed by then.
      sampleTimes: [2, 3],
    },
  ]),
];
