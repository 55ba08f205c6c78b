/** A phone gives an app no way to ask before it is closed. */
export function UnloadGuard(): null {
  return null;
}
