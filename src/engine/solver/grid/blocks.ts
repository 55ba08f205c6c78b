import type { GridSize } from '../../../model/physics';
import { guardGlsl } from '../../gpu/glsl';

/** In texels: one per block of 8 × 4 × 8 cells, with the horizontal layers side by side. */
export function getBlockImageSize(gridSize: GridSize): [width: number, height: number] {
  return [gridSize ** 2 / 32, gridSize / 8];
}

export const BLOCKS_GLSL = guardGlsl(
  'BLOCKS_GLSL',
  /* glsl */ `
const ivec3 BLOCK_SIZE = ivec3(8, 4, 8);
const ivec3 BLOCK_COUNT = GRID_SIZE / BLOCK_SIZE;
const ivec2 BLOCK_IMAGE_SIZE = ivec2(BLOCK_COUNT.x * BLOCK_COUNT.y, BLOCK_COUNT.z);

ivec3 getBlockOrigin(ivec2 texel) {
  return BLOCK_SIZE * ivec3(texel.x % BLOCK_COUNT.x, texel.x / BLOCK_COUNT.x, texel.y % BLOCK_COUNT.z);
}

// Cell 0 to 255 of a block.
ivec3 getBlockCell(ivec3 origin, int index) {
  return origin + ivec3(index & 7, index >> 6, (index >> 3) & 7);
}

// A texel of the block image of a cell target.
uvec4 fetchBlockTexel(usampler2D field, ivec2 texel) {
  return textureLod(field, (vec2(texel) + vec2(0.5, float(CELL_IMAGE_SIZE.y) + 0.5)) * CELL_TEXEL_SIZE, 0.0);
}

// The block that contains a cell.
uvec4 fetchBlock(usampler2D field, ivec3 cell) {
  ivec3 block = wrapCell(cell, GRID_SIZE) >> ivec3(3, 2, 3);
  return fetchBlockTexel(field, ivec2(block.x + BLOCK_COUNT.x * block.y, block.z));
}`,
);
