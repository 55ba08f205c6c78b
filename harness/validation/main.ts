import { parseArgs } from 'node:util';
import { FILTER_OPTIONS, filterByName, parseGridSizes } from '../browser/filters';
import { runCommand, runInBrowser } from '../browser/runCommand';
import { createCaseRunner, type CaseRunner } from '../simulate/caseRunner';
import { VALIDATION_CASES } from './cases';
import { formatCheck } from './checkText';
import { NAVIGATION_CASE } from './navigationCase';
import { formatResultTable, type CheckResult } from './table';
import { createValidationContext, type ValidationCase, type ValidationContext } from './validationCase';

/** Reports progress on standard error. An exception becomes a failed check, so that the other cases still run. */
async function runValidationCase(
  { name, runChecks }: ValidationCase,
  context: ValidationContext,
): Promise<CheckResult[]> {
  const startTime = performance.now();
  const checks = await runChecks(context)
    .then((results) => results.map(formatCheck))
    .catch((error: Error) => {
      console.error(error.message);
      return [{ quantity: 'Run', limit: 'no error', measured: 'error', isPassed: false }];
    });
  console.error(`${name}, ${context.gridSize}³ (${((performance.now() - startTime) / 1000).toFixed(1)} s)`);
  for (const { isPassed, quantity, measured, limit } of checks) {
    console.error(`  ${isPassed ? 'ok    ' : 'FAILED'} ${quantity}: ${measured}, limit ${limit}`);
  }
  return checks.map((check) => ({ ...check, caseName: name, gridSize: context.gridSize }));
}

runCommand(async () => {
  const { values: options } = parseArgs({
    options: { ...FILTER_OPTIONS, quick: { type: 'boolean' }, 'print-input': { type: 'boolean' } },
  });
  const gridSizes = parseGridSizes(options.grid);
  const runs = filterByName([...VALIDATION_CASES, NAVIGATION_CASE], options.case)
    .filter(({ isQuick }) => isQuick || !options.quick)
    .flatMap((validationCase) => gridSizes.map((gridSize) => ({ validationCase, gridSize })))
    .filter(({ validationCase, gridSize }) => validationCase.gridSizes?.includes(gridSize) ?? true);
  if (runs.length === 0) throw new Error(`no case matches ${process.argv.slice(2).join(' ')}`);

  const results: CheckResult[] = [];
  await runInBrowser(async (browser) => {
    const runCases = await createCaseRunner(browser);
    const runLoggedCases: CaseRunner = (inputs) => {
      if (options['print-input']) for (const input of inputs) console.error(JSON.stringify(input));
      return runCases(inputs);
    };
    for (const { validationCase, gridSize } of runs) {
      results.push(...(await runValidationCase(validationCase, createValidationContext(runLoggedCases, gridSize))));
    }
  });

  console.log(formatResultTable(results, gridSizes));
  const failureCount = results.filter((result) => !result.isPassed).length;
  if (failureCount > 0) throw new Error(`${failureCount} of ${results.length} checks failed`);
});
