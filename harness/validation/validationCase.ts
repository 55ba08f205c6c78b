import type { GridSize } from '../../src/model/physics';
import type { Check } from '../../src/validation/check';
import type { CaseSetup, Sample } from '../../src/validation/simulationCase';
import {
  createContext,
  type CaseInput,
  type ValidationContext as BaseContext,
} from '../../src/validation/validationContext';
import type { CaseRunner } from '../simulate/caseRunner';
import { parseCase } from '../simulate/parseCase';

export type { CaseInput, CaseSetup };

/** The simulate command's runner, bound to one grid size. */
export interface ValidationContext extends BaseContext {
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
  return { ...createContext(gridSize, async (input) => (await simulateCases([input])).flat()), simulateCases };
}
