import { countGraphemes } from 'unicode-segmenter/grapheme';

/** In grapheme clusters: a flag, a family emoji or a letter with its accents counts as one. */
export const MAX_SETUP_NAME_LENGTH = 40;
/** In UTF-16 code units. Bounds a name whose few graphemes carry thousands of combining marks. */
const MAX_CODE_UNIT_COUNT = 1000;

export type SetupNameError = 'empty' | 'tooLong' | 'controlCharacter';
export type SetupNameResult = { readonly name: string } | { readonly error: SetupNameError };

/** SQLite truncates text at NUL in browsers, and UTF-8 cannot encode a lone surrogate. */
const UNSTORABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Trims the text, and replaces the tabs and line breaks of pasted text with one space. */
function normalizeWhitespace(text: string): string {
  return text.trim().replace(/[\t\r\n]+/g, ' ');
}

export function countNameLength(text: string): number {
  return countGraphemes(normalizeWhitespace(text));
}

export function parseSetupName(text: string): SetupNameResult {
  const name = normalizeWhitespace(text);
  if (!VISIBLE_CHARACTER.test(name)) return { error: 'empty' };
  if (name.length > MAX_CODE_UNIT_COUNT || countGraphemes(name) > MAX_SETUP_NAME_LENGTH) return { error: 'tooLong' };
  if (UNSTORABLE_CHARACTER.test(name)) return { error: 'controlCharacter' };
  return { name };
}
