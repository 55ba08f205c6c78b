/** `state` is React Native's AppState, which is `unknown` or null for a moment after launch. */
export function isInBackground(state: string | null | undefined): boolean {
  return state === 'background' || state === 'inactive';
}
