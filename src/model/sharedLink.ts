import type { LinkQuery } from './labLink';
import type { SetupContent } from './savedSetup';
import { DEFAULT_SIM_PARAMS, type SimParams } from './simParams';

/** A shared query starts with FORMAT_KEY and ends with END_KEY. One letter makes every nonempty prefix recognizable. */
export const FORMAT_KEY = 'f';
export const END_KEY = 'end';
/** In characters. A shared query has fewer than 500. */
export const MAX_QUERY_LENGTH = 2000;

export type LinkError = 'truncated' | 'tooLong';

/** Written even at their defaults: the first three for a reader of the link, `tracers` as its default varies by scene. */
const EXPLICIT_KEYS: readonly string[] = ['scene', 'gravity', 'viscosity', 'tracers'];

export function formatSharedLink(labUrl: string, { params, cameraYaw, cameraPitch, cameraZoom }: SetupContent): string {
  const paramPairs = (Object.keys(DEFAULT_SIM_PARAMS) as (keyof SimParams)[])
    .filter((key) => EXPLICIT_KEYS.includes(key) || params[key] !== DEFAULT_SIM_PARAMS[key])
    .map((key) => `${key}=${params[key]}`);
  const cameraPairs = Object.entries({ cameraYaw, cameraPitch, cameraZoom }).map(
    ([key, value]) => `${key}=${Number(value.toFixed(3))}`,
  );
  return `${labUrl}?${[`${FORMAT_KEY}=1`, ...paramPairs, ...cameraPairs, `${END_KEY}=1`].join('&')}`;
}

/** A hand-written query has no FORMAT_KEY, and so needs no END_KEY. */
export function findLinkError(query: LinkQuery): LinkError | null {
  if (Object.entries(query).flat(2).join('&').length > MAX_QUERY_LENGTH) return 'tooLong';
  // A messenger may include the punctuation that follows the link.
  const hasEnd = String(query[END_KEY]).startsWith('1');
  return FORMAT_KEY in query && !hasEnd ? 'truncated' : null;
}
