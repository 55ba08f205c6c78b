import * as fc from 'fast-check';
import { formatEditable } from '../../../i18n/format';
import { parseNumber } from '../../../model/parseNumber';
import { setRangeLimit } from './colorRange';

test('a limit is refused when it would empty the range or is too large', () => {
  const range = { min: 0, max: 6000 };
  expect(setRangeLimit(range, 'min', -2.5)).toEqual({ min: -2.5, max: 6000 });
  expect(setRangeLimit(range, 'min', 6000)).toBe('order');
  expect(setRangeLimit(range, 'min', 5999.9999)).toBe('order');
  expect(setRangeLimit(range, 'max', 1e-40)).toBe('order');
  expect(setRangeLimit(range, 'max', 1e39)).toBe('magnitude');
});

test('the text of an accepted limit parses to the same limit', async () => {
  await fc.assert(
    fc.property(fc.double({ min: 1e-9, max: 1e6, noNaN: true }), (value) => {
      const { min } = setRangeLimit({ min: -1, max: 0 }, 'min', -value);
      expect(parseNumber(formatEditable(min))).toBe(min);
    }),
    { seed: 6 },
  );
});
