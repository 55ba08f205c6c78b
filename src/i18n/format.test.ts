import * as fc from 'fast-check';
import { parseNumber } from '../model/parseNumber';
import { formatDate, formatFixed, formatPercent, formatRound, formatScientific, formatSignificant } from './format';
import { setLocale, translate } from './index';

afterEach(() => setLocale('en'));

test.each([
  [0, '0'],
  [0.5, '0.500'],
  [9.996, '10.0'],
  [999.9, '1,000'],
  [12_345, '12,300'],
  [99_960, '1.00 × 10⁵'],
  [3_123_456, '3.12 × 10⁶'],
  [-1.5e-12, '−1.50 × 10⁻¹²'],
  [NaN, '–'],
])('formats %d with 3 significant figures as %s', (value, expected) => {
  expect(formatSignificant(value)).toBe(expected);
});

test('noise reads as an unsigned 0', () => {
  expect(formatFixed(-1e-7, 2)).toBe('0.00');
  expect(formatPercent(-1e-7, 1)).toBe('0.0%');
  expect(formatSignificant(-1e-7, { noiseFloor: 1e-3 })).toBe('0');
});

test('numbers and dates follow the locale while text falls back to English', () => {
  setLocale('de-DE');
  expect([formatFixed(2940.5, 1), formatRound(0.05), formatScientific(1e-6)]).toEqual([
    '2.940,5',
    '0,05',
    '1,00 × 10⁻⁶',
  ]);
  expect(formatDate('2026-05-14T12:00:00')).toBe('14. Mai 2026');
  expect(translate('common.back')).toBe('Back');
});

test('a displayed value can be typed back in any locale', async () => {
  await fc.assert(
    fc.property(
      fc.constantFrom('en-US', 'de-DE', 'sv-SE', 'ar-EG', 'fa-IR', 'he-IL', 'bn-BD'),
      fc.double({ min: -180, max: 180, noNaN: true }),
      (locale, value) => {
        setLocale(locale);
        expect(parseNumber(formatScientific(value))).toBe(Number(value.toPrecision(3)));
        expect(parseNumber(formatFixed(value, 2))).toBe(Number(value.toFixed(2)) + 0);
      },
    ),
    { seed: 5 },
  );
});
