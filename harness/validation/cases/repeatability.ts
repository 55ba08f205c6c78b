import { isDeepStrictEqual } from 'node:util';
import { createRange, getElement } from '../../../src/model/series';
import { checkAtMost, type Check } from '../../../src/validation/check';
import { createBlock } from '../../../src/validation/scenes';
import { defineCases, type CaseInput, type ValidationContext } from '../validationCase';

const END_TIME = 0.4;

/** Includes each kind of scripted input, and changes the viscosity, on which the sweep count depends. */
const BASELINE: CaseInput = {
  scene: {
    liquid: [createBlock([1, 0.12, 1]), createBlock([0.3, 0.45, 0.6])],
    commands: [
      { type: 'stir', startTime: 0.05, endTime: 0.22, from: [0.2, 0.1, 0.2], to: [0.7, 0.1, 0.6], velocity: [1, 0, 1] },
      { type: 'pour', startTime: 0.11, endTime: 0.3, target: [0.7, 0.1, 0.7] },
    ],
  },
  events: [
    { time: 0.13, gravity: [2, -8, 1] },
    { time: 0.27, viscosity: 5e-3 },
  ],
  slices: [
    { field: 'fraction', axis: 'z' },
    { field: 'velocityX', axis: 'y', position: 0.05 },
  ],
  sampleTimes: [END_TIME],
};

interface Variant {
  /** Changes to BASELINE that must not affect the final state. */
  readonly changes?: Partial<CaseInput>;
  /** Simulations that share the solver and the frames. */
  readonly otherInputs?: readonly CaseInput[];
}

async function checkRepeatability(
  context: ValidationContext,
  { changes, otherInputs = [] }: Variant,
): Promise<Check[]> {
  // The baseline sets the probes after its last step, so they cannot affect it.
  const [expected] = await context.simulateCase({
    ...BASELINE,
    probes: changes?.probes ?? [],
    sampleTimes: [END_TIME],
  });
  const results = await context.simulateCases([{ ...BASELINE, ...changes }, ...otherInputs]);
  const received = getElement(getElement(results, 0), -1);
  const differingKeys = Object.entries(expected)
    .filter(([key, value]) => !isDeepStrictEqual(Reflect.get(received, key), value))
    .map(([key]) => key);
  return [checkAtMost(['Readings that differ in any bit', ...differingKeys].join(', '), differingKeys.length, 0)];
}

const PROBES: CaseInput['probes'] = [
  [0.15, 0.08, 0.3],
  [0.6, 0.05, 0.5],
];

export const REPEATABILITY_CASES = defineCases('Repeatability', checkRepeatability, [
  { name: '1 step per frame', changes: { stepsPerFrame: 1, probes: PROBES }, isQuick: true },
  { name: '5 steps per frame', changes: { stepsPerFrame: 5, probes: PROBES } },
  {
    name: 'probes read throughout',
    changes: { probes: PROBES, sampleTimes: createRange(0, END_TIME, 0.025) },
    isQuick: true,
  },
  { name: 'a trial step in every frame', changes: { stepsPerFrame: 3, trialSteps: true }, isQuick: true },
  {
    name: 'replayed from snapshots',
    changes: { rewinds: true, probes: PROBES, sampleTimes: [0.07, 0.2, END_TIME] },
    isQuick: true,
  },
  {
    name: 'beside a second simulation',
    changes: { stepsPerFrame: 3, trialSteps: true, probes: PROBES },
    otherInputs: [{ scene: 'sphere', viscosity: 1e-2, stepsPerFrame: 2, trialSteps: true, sampleTimes: [END_TIME] }],
    isQuick: true,
  },
]);
