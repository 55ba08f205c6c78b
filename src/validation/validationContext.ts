import type { GridSize } from '../model/physics';
import type { CaseSetup, Sample, SimulationCase } from './simulationCase';

export type CaseInput = Omit<SimulationCase, 'gridSize'>;

/** The real engine at one grid size. */
export interface ValidationContext {
  readonly gridSize: GridSize;
  readonly simulateCase: <const Times extends readonly number[]>(
    input: CaseSetup & { readonly sampleTimes: Times },
  ) => Promise<{ readonly [Index in keyof Times]: Sample }>;
}

/** `simulateCase` must return one sample per sample time. */
export function createContext(
  gridSize: GridSize,
  simulateCase: (input: CaseInput) => Promise<readonly Sample[]>,
): ValidationContext {
  return { gridSize, simulateCase: simulateCase as ValidationContext['simulateCase'] };
}
