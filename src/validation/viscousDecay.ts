import { checkRelativeError, type Check } from './check';
import { TAYLOR_GREEN_EIGENVALUE } from './scenes';
import type { CaseSetup } from './simulationCase';
import type { ValidationContext } from './validationContext';

interface DecayInput extends CaseSetup {
  readonly sampleTimes: readonly [start: number, end: number];
}

/** The decay rate of speed in 1/s, which is half that of kinetic energy. */
async function measureDecayRate(context: ValidationContext, input: DecayInput): Promise<number> {
  const [start, end] = await context.simulateCase(input);
  return Math.log(start.kineticEnergy / end.kineticEnergy) / (2 * (end.time - start.time));
}

interface DecayVariant extends DecayInput {
  readonly eigenvalue?: number;
}

export async function checkViscousDecay(
  context: ValidationContext,
  { eigenvalue = TAYLOR_GREEN_EIGENVALUE, viscosity = 1e-2, ...input }: DecayVariant,
): Promise<Check[]> {
  const rate = await measureDecayRate(context, { ...input, viscosity });
  return [checkRelativeError('Decay rate', rate, eigenvalue * viscosity, 5, '/s')];
}
