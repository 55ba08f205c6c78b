import { checkAtMost, checkRelativeError } from '../../validation/check';
import { DEVICE_CASES } from '../../validation/deviceCases';
import { formatReport } from './reportText';
import { recommendQuality } from './testResults';

const PASSED_CASES = Object.fromEntries(DEVICE_CASES.map(({ key }) => [key, { checks: [checkAtMost('', 0, 1)] }]));

function formatCases(cases) {
  return formatReport(
    { cases: { ...PASSED_CASES, ...cases }, stepTimes: {} },
    { version: '1.0.0', systemName: 'iOS 26' },
  );
}

test.each([
  [{ low: 20, medium: 60, high: 150 }, 'low'],
  [{ low: 1, medium: 3, high: 7 }, 'low'],
  [{ low: 0.6, medium: 1.2, high: 2.4 }, 'medium'],
  [{ low: 0.2, medium: 0.4, high: 0.8 }, 'high'],
])('step times of %j ms recommend %s', (stepTimes, expectedQuality) => {
  expect(recommendQuality({ cases: {}, stepTimes })).toBe(expectedQuality);
});

test('one failed check makes the verdict negative, and is quoted with its limit', () => {
  expect(formatCases({})).toContain('The water comes out right');
  const report = formatCases({ sloshing: { checks: [checkRelativeError('', 1.25, 1.182, 1, 's')] } });
  expect(report).toContain('Some results are wrong');
  expect(report).toContain('Sloshing: Failed\n- Period: 1.250 s (Expected: 1.182 s ± 1%)');
});

test('a case that threw counts as failed, and its error is quoted', () => {
  const report = formatCases({ damBreak: { checks: [], errorMessage: 'the state is not finite' } });
  expect(report).toContain('Some results are wrong');
  expect(report).toContain('Dam break: Failed\n- the state is not finite');
});
