export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

const MAX_TEXT_LENGTH = 64;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** Code points of zero in the Arabic-Indic, Persian, Devanagari, Bengali and fullwidth digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

function normalizeDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint < candidate + 10);
  if (zero !== undefined) return String(codePoint - zero);
  return SUPERSCRIPT_DIGITS.includes(character) ? String(SUPERSCRIPT_DIGITS.indexOf(character)) : character;
}

/**
 * Parses `9.81`, `9,81`, `1e-3`, `2 × 10⁻³` and `10^-3`, with a Unicode minus and surrounding spaces. A comma is always
 * the decimal separator. Returns null for any other text, and for a value that is not finite.
 */
export function parseNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) return null;
  const normalizedText = trimmedText
    .replace(/[⁻⁰¹²³⁴-⁹]+$/, '^$&')
    .replace(/./g, normalizeDigit)
    .replace(/[\u061c\u200e\u200f]/g, '')
    .replace(/[−–⁻]/g, '-')
    .replace(/[,٫]/, '.')
    .replace(/^10\^/, '1e')
    .replace(/\s*[×x*·]\s*10\^/i, 'e');
  const value = Number(normalizedText);
  return DECIMAL_PATTERN.test(normalizedText) && Number.isFinite(value) ? value : null;
}
