import {
  checkAtLeast,
  checkAtMost,
  checkBetween,
  checkRelativeError,
  checkWorstError,
} from '../../../src/validation/check';
import type { LessonClaims } from './claimTypes';

export const checkSwirlClaims: LessonClaims<'swirl'> = (results) => [
  checkBetween('Energy left, thin', 100 * results.thinEnergy, 90, 100, '%'),
  checkAtMost('Energy left, thick', 100 * results.thickEnergy, 10, '%'),
  checkAtLeast('Final max speed, thin over thick', results.thinSpeed / results.thickSpeed, 3),
  checkRelativeError('Initial pressure, thick over thin', results.thickPressure / results.thinPressure, 1, 1),
  checkAtLeast('Viscous deceleration away from the walls', results.deceleration, 0.2, 'm/s²'),
  checkBetween('Effective viscosity of the thin liquid', results.effectiveViscosity, 1e-5, 2e-3, 'm²/s'),
];

export const checkHydrostaticClaims: LessonClaims<'hydrostatic'> = (results) => [
  checkRelativeError('B − A', results.difference, 1000 * 9.81 * 0.3, 0.5, 'Pa'),
  checkRelativeError('B − A over the quoted ρgΔh', results.difference / results.theoryDifference, 1, 0.5),
  checkRelativeError('B over A', results.pressureB / results.pressureA, 3, 0.5),
  checkRelativeError('C, under the ledge, over B', results.pressureC / results.pressureB, 1, 0.1),
  checkAtMost('B − A without gravity', Math.abs(results.weightlessDifference), 0.5, 'Pa'),
  checkWorstError(
    'Upward pressure term against g',
    [results.liftA, results.liftB, results.liftC].map((lift) => lift / 9.81 - 1),
    0.5,
  ),
];

/** ½ρU² in Pa. */
const STAGNATION_PRESSURE = 0.5 * 1000 * 0.5 ** 2;

export const checkSphereClaims: LessonClaims<'sphere'> = (results) => [
  checkBetween('Front pressure over ½ρU²', results.frontPressure / STAGNATION_PRESSURE, 0.9, 1.4),
  checkBetween('Side pressure over ½ρU²', results.sidePressure / STAGNATION_PRESSURE, -0.9, -0.3),
  checkBetween('Rear pressure over ½ρU²', results.rearPressure / STAGNATION_PRESSURE, -0.3, 0.1),
  checkAtMost('Pressure in the empty tunnel', Math.abs(results.referencePressure), 1, 'Pa'),
  checkAtMost('Speed at the front and the rear', Math.max(results.frontSpeed, results.rearSpeed), 0.1, 'm/s'),
  checkBetween('Speed one radius upstream over U', results.upstreamSpeed / results.referenceSpeed, 0.75, 0.93),
  checkRelativeError('Pressure below minus above', results.hydrostaticDifference, 1000 * 9.81 * 0.26, 1, 'Pa'),
];

export const checkIncompressibleClaims: LessonClaims<'incompressible'> = (results) => [
  checkRelativeError('Volume while falling', 100 * results.readingVolume, 100 * results.theoryVolume, 3, '%'),
  checkAtMost('Final volume, pressure off', 100 * results.offVolume, 7, '%'),
  checkRelativeError('Final volume, pressure on', 100 * results.onVolume, 100, 1, '%'),
  checkAtMost('Sideways displacement, pressure off', Math.abs(results.offDisplacement), 5e-4, 'm'),
  checkAtLeast('Sideways displacement, pressure on', results.onDisplacement, 0.2, 'm'),
  checkRelativeError('Downward acceleration, pressure off', results.downwardAcceleration, 9.81, 1, 'm/s²'),
  checkAtMost('Pressure term, pressure off', results.pressureTerm, 0, 'm/s²'),
];
