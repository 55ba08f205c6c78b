import { TERM_KEYS } from './measurements';

/** The five terms of the momentum equation, and the constraint ∇·u = 0. Each has the route `/terms/<key>`. */
export const TERM_PAGE_KEYS = [...TERM_KEYS, 'divergence'] as const;
export type TermPageKey = (typeof TERM_PAGE_KEYS)[number];

export function isTermPageKey(value: unknown): value is TermPageKey {
  return TERM_PAGE_KEYS.includes(value as TermPageKey);
}
