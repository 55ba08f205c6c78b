import { expect, test } from '@playwright/test';
import { createCaseRunner } from '../simulate/caseRunner';
import { VALIDATION_CASES } from './cases';
import { createValidationContext } from './validationCase';

let context;
test.beforeAll(async ({ browser }) => {
  context = createValidationContext(await createCaseRunner(browser), 32);
});

for (const { name, runChecks } of VALIDATION_CASES.filter(({ isQuick }) => isQuick)) {
  test(name, async () => {
    const checks = await runChecks(context);
    expect(checks.length).toBeGreaterThan(0);
    expect(checks.filter((check) => !check.isPassed)).toEqual([]);
  });
}
