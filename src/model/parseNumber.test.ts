import * as fc from 'fast-check';
import { parseNumber } from './parseNumber';

test.each([
  ['9.81', 9.81],
  ['9,81', 9.81],
  ['1e-3', 1e-3],
  ['1,5E−3', 1.5e-3],
  ['−4', -4],
  [' \u00a02.5\t', 2.5],
  ['.5', 0.5],
  ['+3.', 3],
  ['1.20 × 10⁻³', 1.2e-3],
  ['2x10^-4', 2e-4],
  ['10⁻⁶', 1e-6],
  ['10²', 100],
  ['٩٫٨١', 9.81],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  'abc',
  '9.81 m/s²',
  '1,2,3',
  '1.000,5',
  '9 81',
  '0x10',
  'Infinity',
  '1e999',
  '1e',
  '--1',
  '2²',
  '1'.repeat(65),
])('rejects %j', (text) => {
  expect(parseNumber(text)).toBeNull();
});

test('round-trips every finite number, with either decimal separator', async () => {
  await fc.assert(
    fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), fc.constantFrom('.', ','), (value, separator) => {
      expect(parseNumber(` ${String(value).replace('.', separator).replaceAll('-', '−')} `)).toBe(value + 0);
    }),
    { seed: 1 },
  );
});

test('returns a finite number or null for any text', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'019.,e-−^×⁻³ ') }), (text) =>
      Number.isFinite(parseNumber(text) ?? 0),
    ),
    { seed: 2, numRuns: 1000 },
  );
});
