import { parseLabLink, type LabLink, type LinkQuery } from './labLink';
import { END_KEY, findLinkError, FORMAT_KEY, MAX_QUERY_LENGTH, type LinkError } from './sharedLink';

/** In UTF-16 code units. */
export const MAX_PASTED_LENGTH = 20_000;

export type PastedLinkError = LinkError | 'noLink' | 'textTooLong';
export type PastedLinkResult = { readonly link: LabLink } | { readonly error: PastedLinkError };

/** A line may wrap after any character. */
const PATH_PATTERN = /\/\s*l\s*a\s*b\s*(?:\/\s*)?(?:\?|$)/i;
const SHARED_QUERY_PATTERN = new RegExp(`^${FORMAT_KEY}=[^?]*?&${END_KEY}=1`);
const QUERY_PATTERN = /^[^\s#"'<>()[\]{}“”‘’«»*`]*/;
const TRAILING_PUNCTUATION = /[.,;:!?。…]{1,9}$/;

/** Removes what mail and chat programs insert: invisible break points, quote marks of a reply and HTML escapes. */
function removeMarkup(text: string): string {
  return text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/^[> ]+/gm, '')
    .replaceAll('&amp;', '&');
}

function parseQuery(queryText: string): LinkQuery {
  return Object.fromEntries(new URLSearchParams(queryText.replace(TRAILING_PUNCTUATION, '')));
}

function countInvalidKeys(queryText: string): number {
  return parseLabLink(parseQuery(queryText))?.invalidKeys.length ?? 0;
}

function endsWithoutValue(queryText: string): boolean {
  return !/=./.test(queryText.slice(queryText.lastIndexOf('&') + 1));
}

/** A hand-written query has no end mark: it continues past whitespace only where the next word belongs to it. */
function joinQueryWords(text: string): string {
  let queryText = '';
  for (const [, separator = '', word = '', lineEnd] of text.trim().matchAll(/(\s*)(\S+)(?=( *(?:\r|\n|$))|)/g)) {
    const part = QUERY_PATTERN.exec(word)?.[0] ?? '';
    const isWrappedNumber = separator.includes('\n') && lineEnd !== undefined && /^[\d.]+$/.test(part);
    const isContinuation =
      endsWithoutValue(queryText) ||
      /[=&]/.test(part) ||
      countInvalidKeys(queryText + part) < countInvalidKeys(queryText) + Number(isWrappedNumber);
    if (!isContinuation || part.includes('/lab?')) break;
    queryText += part;
    if (part !== word || queryText.length > MAX_QUERY_LENGTH) break;
  }
  return queryText;
}

/** Reads the first Lab link in `pastedText`, whatever its scheme, host and base path. */
export function parsePastedLink(pastedText: string): PastedLinkResult {
  const text = removeMarkup(pastedText.slice(0, MAX_PASTED_LENGTH));
  const path = PATH_PATTERN.exec(text);
  const remainder = path ? text.slice(path.index + path[0].length) : '';
  const queryText = SHARED_QUERY_PATTERN.exec(remainder.replace(/\s/g, ''))?.[0] ?? joinQueryWords(remainder);
  if (queryText.length > MAX_QUERY_LENGTH) return { error: 'tooLong' };
  if (pastedText.length > MAX_PASTED_LENGTH) return { error: 'textTooLong' };
  if (!path) return { error: 'noLink' };
  const query = parseQuery(queryText);
  const error = endsWithoutValue(queryText.replace(TRAILING_PUNCTUATION, '')) ? 'truncated' : findLinkError(query);
  if (error) return { error };
  const link = parseLabLink(query);
  return link ? { link } : { error: 'noLink' };
}
