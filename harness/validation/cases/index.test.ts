import { createValidationContext } from '../validationCase';
import { VALIDATION_CASES } from '.';

test('case names are unique', () => {
  expect(new Set(VALIDATION_CASES.map(({ name }) => name)).size).toBe(VALIDATION_CASES.length);
});

// `npm test` simulates only the quick cases, so an invalid input in another would otherwise go unnoticed.
test('every case passes valid input to the runner', async () => {
  for (const { name, runChecks } of VALIDATION_CASES) {
    const context = createValidationContext(() => Promise.reject(new Error(`valid input: ${name}`)), 32);
    await expect(runChecks(context)).rejects.toThrow(`valid input: ${name}`);
  }
});
