/** Returns a function that is true at its first call, and whenever its arguments differ from those of the last call. */
export function createChangeDetector(): (...values: readonly unknown[]) => boolean {
  let previous: readonly unknown[] | null = null;
  return (...values) => {
    const hasChanged = previous?.length !== values.length || previous.some((value, index) => value !== values[index]);
    previous = values;
    return hasChanged;
  };
}
