import {
  checkAtLeast,
  checkAtMost,
  checkBetween,
  checkRelativeError,
  checkWorstError,
} from '../../../src/validation/check';
import type { LessonClaims } from './claimTypes';

/** The expected periods are 2π / √(g π tanh(π h)). */
export const checkSloshingClaims: LessonClaims<'sloshing'> = (results) => [
  checkRelativeError('Period, 0.25 m, g 9.81', results.shallowPeriod, 1.398, 2, 's'),
  checkRelativeError('Period, 0.5 m, g 9.81', results.deepPeriod, 1.182, 2, 's'),
  checkRelativeError('Period, 0.25 m, g 3.71', results.shallowMarsPeriod, 2.273, 2, 's'),
  checkRelativeError('Period, 0.5 m, g 3.71', results.deepMarsPeriod, 1.922, 2, 's'),
  checkWorstError('Quoted theory', [results.shallowTheory / 1.398 - 1, results.deepTheory / 1.182 - 1], 0.1),
  checkRelativeError('Mass, deep over shallow', results.massRatio, 2, 0.5),
  checkBetween('Frequency, deep over shallow', results.frequencyRatio, 1.1, 1.3),
];

/** ρ g V of a sphere 0.25 m in diameter, in N, and ρ g D, in Pa. */
const [BUOYANCY, PRESSURE_DIFFERENCE] = [80.26, 2452.5];

export const checkBuoyancyClaims: LessonClaims<'buoyancy'> = (results) => [
  checkRelativeError('Lift, 0.25 m deep', results.shallowLift, BUOYANCY, 5, 'N'),
  checkRelativeError('Lift, 0.5 m deep', results.deepLift, BUOYANCY, 5, 'N'),
  checkRelativeError('Lift, deep over shallow', results.deepLift / results.shallowLift, 1, 0.1),
  checkRelativeError('Quoted theory', results.theoryLift, BUOYANCY, 0.1, 'N'),
  checkWorstError(
    'Pressure differences against ρgD',
    [
      results.shallowBottom - results.shallowTop,
      results.shallowDifference,
      results.deepDifference,
      results.topIncrease,
      results.bottomIncrease,
    ].map((difference) => difference / PRESSURE_DIFFERENCE - 1),
    0.5,
  ),
];

/** The plate slides at 0.5 m/s. */
export const checkNoSlipClaims: LessonClaims<'noSlip'> = (results) => [
  checkAtMost('Profile error over the wall speed', 100 * results.profileError, 5, '%'),
  checkRelativeError('Speed in the middle', results.middleSpeed, 0.2112, 5, 'm/s'),
  checkRelativeError('Quoted theory', results.theoryMiddleSpeed, 0.2112, 0.5, 'm/s'),
  checkAtLeast('Speed near the sliding plate', results.topSpeed, 0.45, 'm/s'),
  checkAtLeast('The same in the thinner liquid', results.thinTopSpeed, 0.39, 'm/s'),
  checkBetween('Speed near the fixed plate', results.bottomSpeed, 0, 0.025, 'm/s'),
];

/** ½ρ (u₂² − u₁²) between the probes, for 0.25 m³/s through gaps of 0.4978 m and 0.2522 m, in Pa. */
const BERNOULLI_DROP = 365.1;

export const checkBernoulliClaims: LessonClaims<'bernoulli'> = (results) => [
  checkRelativeError('Pressure drop', results.pressureDrop, BERNOULLI_DROP, 10, 'Pa'),
  checkRelativeError('Quoted theory', results.theoryDrop, BERNOULLI_DROP, 0.1, 'Pa'),
  checkRelativeError('Speed, outlet over inlet', results.outletSpeed / results.inletSpeed, 0.4978 / 0.2522, 5),
  checkRelativeError('Flow rate, outlet over inlet', results.outletFlow / results.inletFlow, 1, 5),
  checkAtMost('Pressure change in the straight channel', results.straightChange, 1, 'Pa'),
];

export const checkSimilarityClaims: LessonClaims<'similarity'> = (results) => [
  checkRelativeError('Drag coefficient, fast over slow', results.fastCoefficient / results.slowCoefficient, 1, 5),
  checkRelativeError('Drag coefficient', results.slowCoefficient, results.theoryCoefficient, 25),
  checkRelativeError('Quoted theory', results.theoryCoefficient, 1.54, 0.5),
  checkRelativeError('Drag, fast over slow', results.dragRatio, 4, 5),
  checkRelativeError('Wake length, fast over slow', results.fastWakeLength / results.slowWakeLength, 1, 5),
  checkRelativeError('Wake speed over U, fast over slow', results.fastWakeShare / results.slowWakeShare, 1, 5),
];
