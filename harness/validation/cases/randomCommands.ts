import * as fc from 'fast-check';
import { DENSITY, EARTH_GRAVITY, POUR_RADIUS, POUR_SPEED } from '../../../src/model/physics';
import type { ParameterEvent, TimedCommand } from '../../../src/model/sceneDefinition';
import { computeMean } from '../../../src/model/series';
import { normalizeVector, scaleVector, type Vec3 } from '../../../src/model/vector';
import { checkRelativeError, type Check } from '../../../src/validation/check';
import { getProbe } from '../../../src/validation/samples';
import { createGravity, createPool } from '../../../src/validation/scenes';
import { defineCases, type ValidationContext } from '../validationCase';

const INITIAL_DEPTH = 0.15;
/** Simulated seconds at the highest viscosity, and those at their end over which the remaining waves are averaged. */
const SETTLING_TIME = 6;
const AVERAGING_TIME = 1.5;
const SAMPLE_COUNT = 12;
/** Simulated seconds of pouring in all, as a bound that keeps a long sequence below the 90% limit. */
const MAX_POUR_TIME = 15;
/** The mean over these points cancels the longest waves. */
const FLOOR_PROBES = [1, 3, 5].flatMap((x) => [1, 3, 5].map((z): Vec3 => [x / 6, 0, z / 6]));

function createNumbers(min: number, max: number): fc.Arbitrary<number> {
  return fc.noBias(fc.nat(1000)).map((index) => min + ((max - min) * index) / 1000);
}

function createVectors(min: number, max: number): fc.Arbitrary<Vec3> {
  return fc.tuple(createNumbers(min, max), createNumbers(min, max), createNumbers(min, max));
}

/** What happens in one interval. Every command is in each, from a random start. */
const ACTIONS = fc.record({
  direction: createVectors(-1, 1),
  gravity: fc.oneof(fc.constantFrom(0, 20), createNumbers(0, 20), createNumbers(0, 10)),
  viscosityExponent: createNumbers(-6, -2),
  stirStrength: createNumbers(0, 1),
  stir: fc.record({ from: createVectors(0, 1), to: createVectors(0, 1), velocity: createVectors(-4, 4) }),
  swirl: fc.record({ center: createVectors(0.2, 0.8), radius: createNumbers(0.1, 0.4), speed: createNumbers(-3, 3) }),
  pour: fc.record({ target: createVectors(0, 1) }),
  startShares: createVectors(0, 0.5),
});

interface Variant {
  readonly seed: number;
  readonly intervalCount: number;
  /** Simulated seconds. */
  readonly intervalTime: number;
  /** Also runs everything twice, from snapshots. */
  readonly rewinds?: boolean;
}

async function checkRandomCommands(
  context: ValidationContext,
  { seed, intervalCount, intervalTime, rewinds = false }: Variant,
): Promise<Check[]> {
  const actions = await fc.sample(ACTIONS, { seed, numRuns: intervalCount });
  const duration = intervalCount * intervalTime;
  const pourTime = Math.min(intervalTime / 2, MAX_POUR_TIME / intervalCount);
  const commands = actions.flatMap(({ stir, swirl, pour, startShares }, index): TimedCommand[] => {
    const [stirStart, swirlStart, pourStart] = scaleVector(startShares, intervalTime);
    const time = index * intervalTime;
    return [
      { type: 'stir', ...stir, startTime: time + stirStart, endTime: time + stirStart + intervalTime / 3 },
      { type: 'swirl', ...swirl, startTime: time + swirlStart, endTime: time + swirlStart + intervalTime / 6 },
      { type: 'pour', ...pour, startTime: time + pourStart, endTime: time + pourStart + pourTime },
    ];
  });
  const events = actions.map(({ direction, gravity, viscosityExponent, stirStrength }, index): ParameterEvent => ({
    time: index * intervalTime,
    gravity: scaleVector(normalizeVector(direction), gravity),
    viscosity: 10 ** viscosityExponent,
    stirStrength,
    pressureOn: index % 7 !== 2,
  }));
  const samples = await context.simulateCase({
    scene: { ...createPool(INITIAL_DEPTH), commands },
    events: [...events, { time: duration, gravity: createGravity(EARTH_GRAVITY), viscosity: 1e-2, pressureOn: true }],
    probes: FLOOR_PROBES,
    trialSteps: true,
    rewinds,
    sampleTimes: Array.from(
      { length: SAMPLE_COUNT },
      (_, index) => duration + SETTLING_TIME - AVERAGING_TIME * (1 - (index + 1) / SAMPLE_COUNT),
    ),
  });
  const expectedLevel = INITIAL_DEPTH + intervalCount * pourTime * Math.PI * POUR_RADIUS ** 2 * POUR_SPEED;
  const level = computeMean(samples.map(({ centerOfMass }) => 2 * centerOfMass[1]));
  const pressure = computeMean(
    samples.flatMap((sample) => FLOOR_PROBES.map((_, index) => getProbe(sample, index).pressure)),
  );
  return [
    checkRelativeError('Settled level', level, expectedLevel, 1, 'm'),
    checkRelativeError('Floor pressure', pressure, DENSITY * EARTH_GRAVITY * expectedLevel, 1, 'Pa'),
  ];
}

export const RANDOM_COMMAND_CASES = defineCases('Random commands', checkRandomCommands, [
  { name: '1.5 s', seed: 1, intervalCount: 5, intervalTime: 0.3, isQuick: true },
  { name: '4 s, with rewinds', seed: 2, intervalCount: 8, intervalTime: 0.5, rewinds: true, gridSizes: [32] },
  { name: '5 minutes', seed: 3, intervalCount: 100, intervalTime: 3, gridSizes: [32] },
]);
