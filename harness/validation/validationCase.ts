import type { GridSize } from '../../src/model/physics';
import type { CaseRunner } from '../simulate/caseRunner';
import { parseCase } from '../simulate/parseCase';
import type { CaseSetup, Sample, SimulationCase } from '../simulate/simulationCase';
import type { Check } from './check';

export type CaseInput = Omit<SimulationCase, 'gridSize'>;
export type { CaseSetup };

/** The simulate command's runner, bound to one grid size. */
export interface ValidationContext {
  readonly gridSize: GridSize;
  readonly simulateCase: <const Times extends readonly number[]>(
    input: CaseSetup & { readonly sampleTimes: Times },
  ) => Promise<{ readonly [Index in keyof Times]: Sample }>;
  /** Runs several simulations on one solver, in the same frames. */
  readonly simulateCases: (inputs: readonly CaseInput[]) => Promise<Sample[][]>;
}

interface CaseOptions {
  readonly name: string;
  /** `npm test` also runs this case, at 32³. */
  readonly isQuick?: boolean;
  /** The default is every grid size. */
  readonly gridSizes?: readonly GridSize[];
}

export interface ValidationCase extends CaseOptions {
  readonly runChecks: (context: ValidationContext) => Promise<readonly Check[]>;
}

/** Creates one case per variant. `runChecks` receives the variant without its CaseOptions. */
export function defineCases<Variant>(
  familyName: string,
  runChecks: (context: ValidationContext, variant: Variant) => Promise<readonly Check[]>,
  variants: readonly (NoInfer<Variant> & CaseOptions)[],
): ValidationCase[] {
  return variants.map(({ name, isQuick, gridSizes, ...variant }) => ({
    name: `${familyName}: ${name}`,
    isQuick,
    gridSizes,
    runChecks: (context) => runChecks(context, variant as Variant),
  }));
}

export function createValidationContext(runCases: CaseRunner, gridSize: GridSize): ValidationContext {
  const simulateCases: ValidationContext['simulateCases'] = (inputs) =>
    runCases(inputs.map((input) => parseCase({ gridSize, ...input })));
  return { gridSize, simulateCases, simulateCase: async (input) => (await simulateCases([input]))[0] as never };
}
