import { checkAtLeast, checkAtMost, checkBetween, checkRelativeError, checkWorstError } from './check';

test('a value that is NaN or missing fails every kind of check', () => {
  const checks = [
    checkAtMost('value', NaN, 1),
    checkAtLeast('value', NaN, 1),
    checkBetween('value', NaN, 0, 1),
    checkRelativeError('value', NaN, 1, 5),
    checkWorstError('value', [0, NaN], 5),
    checkWorstError('value', [], 5),
  ];
  expect(checks.filter((check) => check.isPassed)).toEqual([]);
});

test('relative errors count in both directions', () => {
  const results = [0.94, 0.96, 1.04, 1.06].map((value) => checkRelativeError('value', value, 1, 5).isPassed);
  expect(results).toEqual([false, true, true, false]);
  expect(checkWorstError('value', [0.01, -0.06], 5)).toMatchObject({ value: 6, unit: '%', isPassed: false });
});
