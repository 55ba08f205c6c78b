import { setLocale } from '../../i18n';
import { formatQuantity } from './quantityText';

afterEach(() => setLocale('en'));

test.each([
  [[2943, 'pressure'], false, '2,940 Pa'],
  [[-0.2, 'pressure'], false, '0 Pa'],
  [[3e-7, 'speed'], false, '0.00 m/s'],
  [[0.3137, 'length'], false, '31.4 cm'],
  [[0.15, 'length'], true, '15 cm'],
  [[0.25, 'flowRate'], false, '250 L/s'],
  [[0.0625, 'fraction'], false, '6%'],
  [[1e4, 'number'], true, '10,000'],
  [[1e-6, 'viscosity'], true, '10⁻⁶ m²/s'],
  [[4.23e-4, 'viscosity'], false, '4.2 × 10⁻⁴ m²/s'],
  [[NaN, 'speed'], false, '–'],
])('%j with isExact %s reads "%s"', (quantity, isExact, expected) => {
  expect(formatQuantity(quantity, isExact)).toBe(expected.replaceAll(' ', '\u00A0'));
});

test('numbers follow the locale', () => {
  setLocale('de');
  expect(formatQuantity([9.81, 'acceleration'])).toBe('9,81\u00A0m/s²');
  expect(formatQuantity([1e-2, 'viscosity'])).toBe('10⁻²\u00A0m²/s');
});
