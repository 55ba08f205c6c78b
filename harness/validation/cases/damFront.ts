import { findZeroCrossings, getElement, interpolatePoints, type Point } from '../../../src/model/series';
import { checkWorstError, type Check } from '../../../src/validation/check';
import { createBlock, createGravity, FREE_SLIP_WALLS } from '../../../src/validation/scenes';
import { defineCases, type ValidationContext } from '../validationCase';

/**
 * A column of width a and height 2a, released instantly between free-slip walls: T = t · √(2g / a), the last x / a with
 * depth a / 16, and the x / a of the centre of mass. Computed with Gerris (S. Popinet) at 64 cells per a.
 */
const REFERENCE = [
  [0, 1, 0.5],
  [0.41, 1.09, 0.511],
  [0.84, 1.35, 0.548],
  [1.19, 1.69, 0.606],
  [1.43, 1.93, 0.665],
  [1.63, 2.15, 0.727],
  [1.98, 2.57, 0.866],
  [2.32, 3.02, 1.034],
  [2.65, 3.48, 1.222],
] as const;
const REFERENCE_FRONT = REFERENCE.map(([time, front]): Point => [time, front]);
const REFERENCE_CENTER = REFERENCE.map(([time, , center]): Point => [time, center]);
const SCALED_TIMES = REFERENCE.map(([time]) => time).filter((time) => time > 0 && time <= 2.5);
/** ν / √(g a³) of the reference. */
const SCALED_VISCOSITY = 2.3e-5;

interface Variant {
  /** a, in m. */
  readonly width: number;
  readonly gravity: number;
  readonly flowAxis: 'x' | 'z';
}

/**
 * The last position, in m, where the band from the floor to 2 · `depth` is half full. That is where a thin tongue is
 * `depth` deep, and it also locates a steep front within its cell, which a column's total depth does not.
 */
function findFront(fractions: readonly number[][], depth: number): number {
  const gridSize = fractions.length;
  const bandRowCount = 2 * depth * gridSize;
  const bandRows = fractions.slice(0, Math.ceil(bandRowCount));
  const points = fractions.map((_, column): Point => {
    const filledRowCount = bandRows.reduce(
      (sum, values, row) => sum + getElement(values, column) * Math.min(1, bandRowCount - row),
      0,
    );
    return [(column + 0.5) / gridSize, filledRowCount / bandRowCount - 0.5];
  });
  return findZeroCrossings(points).at(-1) ?? NaN;
}

async function checkDamFront(context: ValidationContext, { width, gravity, flowAxis }: Variant): Promise<Check[]> {
  const timeScale = Math.sqrt(width / (2 * gravity));
  const isAlongX = flowAxis === 'x';
  const samples = await context.simulateCase({
    scene: { liquid: [createBlock(isAlongX ? [width, 2 * width, 1] : [1, 2 * width, width])], walls: FREE_SLIP_WALLS },
    gravity: createGravity(gravity),
    viscosity: SCALED_VISCOSITY * Math.sqrt(gravity * width ** 3),
    slices: [{ field: 'fraction', axis: isAlongX ? 'z' : 'x' }],
    sampleTimes: SCALED_TIMES.map((time) => time * timeScale),
  });
  const computeError = (position: number, reference: readonly Point[], time: number): number =>
    position / width / interpolatePoints(reference, time / timeScale) - 1;
  const frontErrors = samples.map(({ time, slices = [] }) =>
    computeError(findFront(getElement(slices, 0), width / 16), REFERENCE_FRONT, time),
  );
  const centerErrors = samples.map(({ time, centerOfMass }) =>
    computeError(centerOfMass[isAlongX ? 0 : 2], REFERENCE_CENTER, time),
  );
  return [
    checkWorstError('Front error, T ≤ 2.5', frontErrors, 4),
    checkWorstError('Centre of mass error', centerErrors, 4),
  ];
}

export const DAM_FRONT_CASES = defineCases('Dam front', checkDamFront, [
  { name: '0.25 m wide', width: 0.25, gravity: 9.81, flowAxis: 'x', isQuick: true },
  { name: '0.25 m wide, g 20, along z', width: 0.25, gravity: 20, flowAxis: 'z' },
  { name: '0.29 m wide, g 1.62', width: 0.29, gravity: 1.62, flowAxis: 'x' },
]);
