import type { ParameterEvent } from '../../../src/model/sceneDefinition';
import { createRange } from '../../../src/model/series';
import { scaleVector } from '../../../src/model/vector';
import { checkRelativeError, checkWorstError, type Check } from '../../../src/validation/check';
import { createGravity, createPool } from '../../../src/validation/scenes';
import { defineCases, type CaseSetup, type ValidationContext } from '../validationCase';

interface Variant extends CaseSetup {
  readonly duration: number;
  /** The expected final y of the centre of mass, in m. */
  readonly finalHeight?: number;
}

/** The runner throws on a state that is not finite. */
async function checkRobustness(
  context: ValidationContext,
  { duration, finalHeight, ...setup }: Variant,
): Promise<Check[]> {
  const [start, end] = await context.simulateCase({ ...setup, sampleTimes: [0, duration] });
  const volumeCheck = checkWorstError(`Volume error after ${duration} s`, [end.volume / start.volume - 1], 1);
  if (finalHeight === undefined) return [volumeCheck];
  return [volumeCheck, checkRelativeError('Height of the centre of mass', end.centerOfMass[1], finalHeight, 5, 'm')];
}

/** Turns 20 m/s² of gravity about two axes for `rotationTime` s, then points it down for 2 s. */
function createRotatingGravity(depth: number, rotationTime: number): Variant {
  const events = createRange(0, rotationTime, 1 / 30).map((time): ParameterEvent => {
    const { sin, cos } = Math;
    const [roll, pitch] = time < rotationTime ? [3.5 * time, 1.2 * sin(1.7 * time)] : [0, 0];
    return { time, gravity: scaleVector([sin(roll) * cos(pitch), -cos(roll) * cos(pitch), sin(pitch)], 20) };
  });
  return { scene: createPool(depth), events, duration: rotationTime + 2 };
}

export const ROBUSTNESS_CASES = defineCases('Robustness', checkRobustness, [
  { name: 'rotating gravity for 1 s', ...createRotatingGravity(0.15, 1), isQuick: true },
  { name: 'rotating gravity for 20 s', ...createRotatingGravity(0.4, 20) },
  {
    name: 'mist when gravity turns',
    scene: { liquid: [{ shape: 'box', min: [0.4998, 0.3, 0.3], max: [0.5, 0.7, 0.7] }] },
    events: [{ time: 0.01, gravity: [9.81, 0, 0] }],
    duration: 0.1,
    isQuick: true,
  },
  { name: 'zero gravity, swirl', scene: 'stir', gravity: createGravity(0), duration: 10 },
  {
    name: 'zero gravity, splash',
    scene: 'dam',
    events: [{ time: 0.2, gravity: createGravity(0) }],
    duration: 1.5,
    isQuick: true,
  },
  {
    name: 'inverted tank',
    scene: createPool(0.2),
    events: [{ time: 0.1, gravity: [0, 9.81, 0] }],
    duration: 2,
    finalHeight: 0.9,
    isQuick: true,
  },
  {
    name: 'inverted tank, 0.6 m, ν 1e-2',
    scene: createPool(0.6),
    gravity: [0.5, 19.9, 0],
    viscosity: 1e-2,
    duration: 5,
    finalHeight: 0.7,
  },
  { name: '90% full, on its side', scene: createPool(0.9), gravity: [9.81, 0, 0], duration: 1.5, isQuick: true },
  { name: '90% full, rotating gravity for 5 s', ...createRotatingGravity(0.9, 5) },
]);
