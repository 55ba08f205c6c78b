export type Vec3 = readonly [x: number, y: number, z: number];

export const ZERO_VECTOR: Vec3 = [0, 0, 0];

export function addVectors(a: Vec3, b: Vec3): Vec3 {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a: Vec3, b: Vec3): Vec3 {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector: Vec3, factor: number): Vec3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function combineVectors(a: Vec3, weightA: number, b: Vec3, weightB: number): Vec3 {
  return addVectors(scaleVector(a, weightA), scaleVector(b, weightB));
}

export function computeDotProduct(a: Vec3, b: Vec3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function computeCrossProduct(a: Vec3, b: Vec3): Vec3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function computeLength(vector: Vec3): number {
  return Math.hypot(vector[0], vector[1], vector[2]);
}

/** Returns the unit vector, or the zero vector when `vector` has length 0. */
export function normalizeVector(vector: Vec3): Vec3 {
  const length = computeLength(vector);
  return length === 0 ? ZERO_VECTOR : scaleVector(vector, 1 / length);
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
