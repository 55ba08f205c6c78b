import type { Device } from '../../gpu/device';
import { guardGlsl } from '../../gpu/glsl';
import type { RenderTarget, Texture } from '../../gpu/target';

/** A column target with two color attachments. */
export interface ColumnPairTarget extends RenderTarget {
  readonly secondTexture: Texture;
}

/** A target for one scalar per cell. A texel is a column: four vertically adjacent cells, one per channel. */
export function createColumnTarget(device: Device, size: number): RenderTarget {
  return device.createTarget(size * Math.ceil(size / 4), size, 'RGBA32UI');
}

export function createColumnPairTarget(device: Device, size: number): ColumnPairTarget {
  const target = device.createTarget(size * Math.ceil(size / 4), size, 'RGBA32UI', 'RGBA32UI');
  return Object.assign(target, { secondTexture: target.textures[1] ?? target.texture });
}

/**
 * A column is named by its lowest cell, `base`. Arrays of six hold the sides in the order −x, +x, −y, +y, −z, +z.
 * When `size` is not a multiple of 4, the channels above the grid are padding.
 */
export const COLUMNS_GLSL = guardGlsl(
  'COLUMNS_GLSL',
  /* glsl */ `
const ivec4 COLUMN_OFFSETS = ivec4(0, 1, 2, 3);

ivec3 getColumnBase(vec2 fragmentCoordinate, int size) {
  int layer = int(fragmentCoordinate.x / float(size));
  return ivec3(int(fragmentCoordinate.x) - size * layer, 4 * layer, int(fragmentCoordinate.y));
}

// The coordinate of each cell of a column along one axis.
ivec4 getColumnIndices(ivec3 base, int axisIndex) {
  return base[axisIndex] + int(axisIndex == 1) * COLUMN_OFFSETS;
}

vec2 getColumnTexelSize(int size) {
  return 1.0 / vec2(size * ((size + 3) >> 2), size);
}

// The column that contains a cell.
uvec4 fetchColumn(usampler2D field, ivec3 cell, int size) {
  ivec3 wrapped = wrapCell(cell, size);
  vec2 texelSize = getColumnTexelSize(size);
  vec2 sliceOrigin = vec2(wrapped.y >> 2, 0) * (float(size) * texelSize) + 0.5 * texelSize;
  return textureLod(field, sliceOrigin + vec2(wrapped.xz) * texelSize, 0.0);
}

vec4 fetchColumnValues(usampler2D field, ivec3 cell, int size) {
  return uintBitsToFloat(fetchColumn(field, cell, size));
}

uvec4 selectWords(uvec4 whenFalse, uvec4 whenTrue, bvec4 condition) {
  uvec4 mask = uvec4(-ivec4(condition));
  return (whenFalse & ~mask) | (whenTrue & mask);
}

uint getCellWord(uvec4 words, int layerIndex) {
  uvec2 pair = (layerIndex & 2) == 0 ? words.xy : words.zw;
  return (layerIndex & 1) == 0 ? pair.x : pair.y;
}

uint fetchWord(usampler2D field, ivec3 cell, int size) {
  return getCellWord(fetchColumn(field, cell, size), wrapCell(cell, size).y);
}

float fetchScalar(usampler2D field, ivec3 cell) {
  return uintBitsToFloat(fetchWord(field, cell, GRID_SIZE));
}

// own is the column at base.
uvec4 fetchCellsAbove(usampler2D field, ivec3 base, int size, uvec4 own) {
  uint top = fetchWord(field, ivec3(base.x, min(base.y + 4, size), base.z), size);
  if ((size & 3) == 0) return uvec4(own.yzw, top);
  return selectWords(uvec4(top), own.yzww, lessThan(COLUMN_OFFSETS, ivec4(min(size - base.y, 4) - 1)));
}

// Returns the column itself.
uvec4 fetchColumnStencil(usampler2D field, ivec3 base, int size, out uvec4 sides[6]) {
  uvec4 own = fetchColumn(field, base, size);
  sides[0] = fetchColumn(field, base - STEP_X, size);
  sides[1] = fetchColumn(field, base + STEP_X, size);
  sides[2] = uvec4(fetchWord(field, base - STEP_Y, size), own.xyz);
  sides[3] = fetchCellsAbove(field, base, size, own);
  sides[4] = fetchColumn(field, base - STEP_Z, size);
  sides[5] = fetchColumn(field, base + STEP_Z, size);
  return own;
}

// One of the eight columns of the finer level that a coarse column covers.
ivec3 getChildBase(ivec3 base, int childIndex) {
  return 2 * base + ivec3(childIndex & 1, childIndex & 4, (childIndex >> 1) & 1);
}

// Moves two values of a child column into the channels of the coarse cells that contain them.
vec4 alignWithParent(vec2 values, int childIndex) {
  return (childIndex & 4) == 0 ? vec4(values, 0.0, 0.0) : vec4(0.0, 0.0, values);
}`,
);
