import { parseSetupName } from './setupName';

test.each(['true', '007', `"It's"`, '<b>', 'מים זורמים', 'می‌خواهم', '👩‍👩‍👧‍👦', 'a  b'])('%s is kept as typed', (name) => {
  expect(parseSetupName(`  ${name}\n`)).toEqual({ name });
});

test.each(['a', 'e\u0301', '🇯🇵', '👩‍👩‍👧‍👦', '👍🏽', 'नि', '\u1112\u1161\u11ab'])('%s counts as one character', (grapheme) => {
  expect(parseSetupName(grapheme.repeat(40))).toEqual({ name: grapheme.repeat(40) });
  expect(parseSetupName(grapheme.repeat(41))).toEqual({ error: 'tooLong' });
});

test('the tabs and line breaks of pasted text become spaces', () => {
  expect(parseSetupName('Year 9\tSlow\r\nstir')).toEqual({ name: 'Year 9 Slow stir' });
});

test.each([
  ['empty', ''],
  ['empty', ' \u00a0\u3000'],
  ['empty', '\u200b\u200d'],
  ['controlCharacter', 'a\0b'],
  ['controlCharacter', 'a\ud83d'],
  ['tooLong', `a${'\u0301'.repeat(100_000)}`],
])('an invalid name has the error %s (case %#)', (error, text) => {
  expect(parseSetupName(text)).toEqual({ error });
});
