export type Point = readonly [x: number, y: number];

/** Evenly spaced values from `start` to `end`, both included, at most `interval` apart. */
export function createRange(start: number, end: number, interval: number): number[] {
  const intervalCount = Math.ceil((end - start) / interval - 1e-9);
  return Array.from({ length: intervalCount + 1 }, (_, index) => start + ((end - start) * index) / intervalCount);
}

/** As `Array.at`, but throws when `index` is out of range. */
export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements.at(index);
  if (element === undefined) throw new Error(`index ${index} is out of range for length ${elements.length}`);
  return element;
}

/** The x of each sign change of the polyline through `points`. */
export function findZeroCrossings(points: readonly Point[]): number[] {
  return points.slice(1).flatMap(([x, y], index) => {
    const [previousX, previousY] = getElement(points, index);
    return previousY < 0 === y < 0 ? [] : [previousX + ((x - previousX) * previousY) / (previousY - y)];
  });
}

/** The y of the polyline through `points` at `x`, or NaN outside its range. */
export function interpolatePoints(points: readonly Point[], x: number): number {
  return findZeroCrossings(points.map(([pointX, pointY]) => [pointY, pointX - x]))[0] ?? NaN;
}

/** The upper median. Throws when `values` is empty. */
export function computeMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return getElement(sortedValues, Math.floor(values.length / 2));
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
