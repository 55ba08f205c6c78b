import { createRange } from '../../../src/model/series';
import { computeLength, scaleVector, subtractVectors, type Vec3 } from '../../../src/model/vector';
import { checkWorstError, type Check } from '../../../src/validation/check';
import { getProbe } from '../../../src/validation/samples';
import { createPool, FREE_SLIP, NO_SLIP, PERIODIC } from '../../../src/validation/scenes';
import { defineCases, type CaseSetup, type ValidationContext } from '../validationCase';

const MODE_NUMBERS = createRange(1, 200, 1).map(Math.round);
const WALLS_ALONG_X = { xMin: PERIODIC, xMax: PERIODIC, zMin: FREE_SLIP, zMax: FREE_SLIP };

/** Velocity in m/s at `position`, `time` s after the start from rest. */
type VelocityProfile = (position: Vec3, time: number, viscosity: number) => Vec3;

/** Σ coefficient(m) · sin(mπη) · exp(−m²π²s), for η = `scaledDistance` and s = `scaledTime`. */
function sumDecayingModes(
  scaledDistance: number,
  scaledTime: number,
  getCoefficient: (mode: number) => number,
): number {
  return MODE_NUMBERS.reduce((sum, mode) => {
    const wavenumber = mode * Math.PI;
    return sum + getCoefficient(mode) * Math.sin(wavenumber * scaledDistance) * Math.exp(-scaledTime * wavenumber ** 2);
  }, 0);
}

/** The wall at coordinate 1 of axis `axisIndex` slides at `wallVelocity`, and the wall at 0 is fixed. */
function createCouetteProfile(axisIndex: 0 | 1 | 2, wallVelocity: Vec3): VelocityProfile {
  return (position, time, viscosity) => {
    const distance = position[axisIndex];
    const transient = sumDecayingModes(distance, viscosity * time, (mode) => (2 * (-1) ** mode) / (mode * Math.PI));
    return scaleVector(wallVelocity, distance + transient);
  };
}

/** `acceleration`, in m/s² along x, drives the liquid between fixed walls at y = 0 and y = `gap`. */
function createPoiseuilleProfile(acceleration: number, gap: number): VelocityProfile {
  return ([, y], time, viscosity) => {
    const distance = y / gap;
    const transient = sumDecayingModes(
      distance,
      (viscosity * time) / gap ** 2,
      (mode) => (4 * (mode % 2)) / (mode * Math.PI) ** 3,
    );
    return [((acceleration * gap ** 2) / viscosity) * ((distance * (1 - distance)) / 2 - transient), 0, 0];
  };
}

interface Variant extends CaseSetup {
  readonly viscosity: number;
  readonly duration: number;
  /** Height of the liquid in m. */
  readonly depth?: number;
  readonly computeVelocity: VelocityProfile;
}

async function checkChannelFlow(
  context: ValidationContext,
  { duration, depth = 1, computeVelocity, ...setup }: Variant,
): Promise<Check[]> {
  // The diagonal crosses the gap along whichever axis it lies, and ends next to the periodic walls.
  const probes = createRange(0.03, 0.97, 0.07).map((distance): Vec3 => [distance, distance * depth, distance]);
  const [sample] = await context.simulateCase({ ...setup, probes, sampleTimes: [duration] });
  const expectedVelocities = probes.map((position) => computeVelocity(position, sample.time, setup.viscosity));
  const peakSpeed = Math.max(...expectedVelocities.map(computeLength));
  const errors = expectedVelocities.map(
    (expected, index) => computeLength(subtractVectors(getProbe(sample, index).velocity, expected)) / peakSpeed,
  );
  return [checkWorstError(`Profile error at ${duration} s, over peak speed`, errors, 5)];
}

export const CHANNEL_FLOW_CASES = defineCases('Channel flow', checkChannelFlow, [
  {
    name: 'Couette, ν 1e-2',
    scene: { ...createPool(1), walls: { ...WALLS_ALONG_X, yMax: { type: 'moving', velocity: [0.5, 0, 0] } } },
    viscosity: 1e-2,
    duration: 1,
    computeVelocity: createCouetteProfile(1, [0.5, 0, 0]),
    isQuick: true,
  },
  {
    name: 'Couette across x, ν 4e-3',
    scene: {
      ...createPool(1),
      walls: {
        xMin: NO_SLIP,
        xMax: { type: 'moving', velocity: [0, 0, -0.3] },
        yMin: FREE_SLIP,
        yMax: FREE_SLIP,
        zMin: PERIODIC,
        zMax: PERIODIC,
      },
    },
    viscosity: 4e-3,
    duration: 5,
    computeVelocity: createCouetteProfile(0, [0, 0, -0.3]),
  },
  {
    name: 'Poiseuille, ν 1e-2',
    scene: { ...createPool(1), walls: WALLS_ALONG_X },
    gravity: [0.2, -9.81, 0],
    viscosity: 1e-2,
    duration: 1.5,
    computeVelocity: createPoiseuilleProfile(0.2, 1),
    isQuick: true,
  },
  {
    // A free surface carries no shear stress, so the film is the lower half of a channel twice as deep.
    name: 'film on a slope, ν 1e-2',
    scene: { ...createPool(0.55), walls: WALLS_ALONG_X },
    gravity: [0.05, -3.71, 0],
    viscosity: 1e-2,
    duration: 10,
    depth: 0.55,
    computeVelocity: createPoiseuilleProfile(0.05, 1.1),
  },
]);
