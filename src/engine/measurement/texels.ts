export type Texel = readonly [number, number, number, number];

export function getTexel(values: Float32Array, texelIndex: number): Texel {
  const offset = 4 * texelIndex;
  return [values[offset] ?? NaN, values[offset + 1] ?? NaN, values[offset + 2] ?? NaN, values[offset + 3] ?? NaN];
}
