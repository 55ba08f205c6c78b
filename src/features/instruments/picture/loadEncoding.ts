import type * as encoding from './encoding';

/** A browser downloads the picture libraries at the first call. */
export function loadEncoding(): Promise<typeof encoding> {
  return import('./encoding');
}
