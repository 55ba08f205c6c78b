import type { Browser } from '@playwright/test';
import { openModulePage } from '../browser/modulePage';
import type * as enginePage from './enginePage';
import type { Sample, SimulationCase } from '../../src/validation/simulationCase';

/** Runs cases in the same frames on the real engine, behind the strict context, and returns the samples of each. */
export type CaseRunner = (simulationCases: readonly SimulationCase[]) => Promise<Sample[][]>;

export async function createCaseRunner(browser: Browser): Promise<CaseRunner> {
  const { callExport } = await openModulePage<typeof enginePage>(browser, require.resolve('./enginePage'));
  return (simulationCases) => callExport('runCases', simulationCases);
}
