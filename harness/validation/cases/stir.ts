import { MAX_STIR_SPEED } from '../../../src/model/physics';
import type { TimedCommand } from '../../../src/model/sceneDefinition';
import { computeDotProduct, computeLength, normalizeVector, type Vec3 } from '../../../src/model/vector';
import { checkAtLeast, checkAtMost, checkBetween, type Check } from '../../../src/validation/check';
import { checkRest } from '../../../src/validation/restChecks';
import { getProbe } from '../../../src/validation/samples';
import { createPool } from '../../../src/validation/scenes';
import { defineCases, type ValidationContext } from '../validationCase';

const INTERVAL = { startTime: 0, endTime: 0.3 };
const PROBE: Vec3 = [0.6, 0.25, 0.5];
const STIR_ALONG_X: TimedCommand = {
  type: 'stir',
  ...INTERVAL,
  from: [0.4, 0.25, 0.5],
  to: [0.8, 0.25, 0.5],
  velocity: [2, 0, 0],
};

interface Variant {
  readonly command: TimedCommand;
  readonly stirStrength: number;
  /** The velocity toward which the command relaxes the liquid at PROBE, in m/s. */
  readonly targetVelocity: Vec3;
}

async function checkStir(
  context: ValidationContext,
  { command, stirStrength, targetVelocity }: Variant,
): Promise<Check[]> {
  const [start, during, after] = await context.simulateCase({
    scene: { ...createPool(0.5), commands: [command] },
    stirStrength,
    probes: [PROBE],
    sampleTimes: [0, INTERVAL.endTime - 0.05, INTERVAL.endTime + 0.02],
  });
  const computeAlignment = (vector: Vec3): number =>
    computeDotProduct(normalizeVector(vector), normalizeVector(targetVelocity));
  const { velocity, speed } = getProbe(during, 0);
  return [
    checkAtLeast('Cosine of first force and target', computeAlignment(getProbe(start, 0).stir), 0.99),
    checkAtLeast('Cosine of velocity and target', computeAlignment(velocity), 0.95),
    checkBetween('Speed over target speed', speed / computeLength(targetVelocity), 0.5, 1.05),
    checkAtMost('Force after the end', computeLength(getProbe(after, 0).stir), 0, 'm/s²'),
  ];
}

export const STIR_CASES = [
  ...defineCases('Stir', checkStir, [
    {
      name: 'along x, strength 0.5',
      command: STIR_ALONG_X,
      stirStrength: 0.5,
      targetVelocity: [1, 0, 0],
      isQuick: true,
    },
    {
      name: 'along −z, past the speed limit',
      command: { type: 'stir', ...INTERVAL, from: [0.6, 0.25, 0.7], to: [0.6, 0.25, 0.3], velocity: [0, 0, -10] },
      stirStrength: 1,
      targetVelocity: [0, 0, -MAX_STIR_SPEED],
    },
    {
      name: 'swirl',
      command: { type: 'swirl', ...INTERVAL, center: [0.45, 0, 0.5], radius: 0.3, speed: 2 },
      stirStrength: 0.5,
      targetVelocity: [0, 0, -0.5],
      isQuick: true,
    },
  ]),
  ...defineCases('Stir', checkRest, [
    {
      name: 'strength 0',
      scene: { ...createPool(0.5), commands: [STIR_ALONG_X] },
      stirStrength: 0,
      duration: 0.3,
      speedLimit: 1e-4,
    },
  ]),
];
