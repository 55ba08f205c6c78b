import { TANK_SIZE } from '../../../model/physics';
import { computeReynoldsNumber, MIN_REYNOLDS_SPEED } from '../../../model/reynolds';

export type ReynoldsRegime = 'atRest' | 'gridLimited' | 'resolved';

/** Diameter of the smallest eddies, in Kolmogorov lengths L · Re^(−3/4). */
const SMALLEST_EDDY_DIAMETER = 10;
const MIN_CELLS_PER_EDDY = 2;

/** `maxSpeed` in m/s, `length` in m, `viscosity` in m²/s. */
export function classifyReynoldsRegime(
  maxSpeed: number,
  length: number,
  viscosity: number,
  gridSize: number,
): ReynoldsRegime {
  if (maxSpeed <= MIN_REYNOLDS_SPEED) return 'atRest';
  const eddyDiameter = SMALLEST_EDDY_DIAMETER * length * computeReynoldsNumber(maxSpeed, length, viscosity) ** -0.75;
  return eddyDiameter < (MIN_CELLS_PER_EDDY * TANK_SIZE) / gridSize ? 'gridLimited' : 'resolved';
}
