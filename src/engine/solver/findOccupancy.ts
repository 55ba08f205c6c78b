import type { DrawGrid, SolverContext } from './context';
import { TILE_MASKS_GLSL } from './grid/tileMasks';
import { SURFACE_GLSL } from './surface';

const FRAGMENT = /* glsl */ `
${TILE_MASKS_GLSL}
${SURFACE_GLSL}
// A row describes the eight cells of a block along x, with one bit per cell in each of these bytes.
const uint LIQUID_CELLS = 0xffu;
const uint WET_CELLS = 0xff00u;
const uint NONZERO_CELLS = 0xff0000u;
const uint FIRST_CELL = 0x10101u;
out uvec4 occupancy;

// The tiles that the cells of a row give a velocity to: the last of the block toward −x, the block's two, and the first
// of the next. A wet cell's upper face belongs to the next cell, and the liquid's velocity extends one cell further.
uvec4 findRowTiles(uint row) {
  uint liquid = (row & LIQUID_CELLS) << 4;
  uint cells = ((row & WET_CELLS) >> 4) | liquid | (liquid >> 1) | (liquid << 1);
  return min((cells | (cells << 1)) & uvec4(0xf, 0xf0, 0xf00, 0xf000), 1u);
}

// The same for the rows of four layers, by the same rule along y. Bit 0 is the lower tile, and bit 2 the upper one.
uvec4 findLayerTiles(uvec4 rows) {
  uvec4 liquid = rows & LIQUID_CELLS;
  return findRowTiles(rows.x | rows.y | liquid.z) | (findRowTiles(liquid.x | rows.y | rows.z | rows.w) << 2);
}

uint getBlockTiles(uvec4 tiles) {
  return tiles.y | (tiles.z << 1);
}

uint mergeRows(uvec4 rows) {
  return rows.x | rows.y | rows.z | rows.w;
}

// Mist leaves a block only by falling.
uint encodeSideMask(int side, uint cellTiles, uint edgeCells) {
  bool canLeave = (edgeCells & (side == getDownSide() ? NONZERO_CELLS : WET_CELLS)) != 0u;
  return (cellTiles | (canLeave ? REACHABLE_TILE : 0u)) << (SIDE_MASK_WIDTH * side);
}

void main() {
  ivec3 origin = getBlockOrigin(ivec2(gl_FragCoord.xy));
  uvec4 own = uvec4(0), back = own, front = own;
  uint liquidRows = 0u;
  vec4 fractionSum = vec4(0.0);
  int rowCount = (fetchTileMask(origin) & REACHABLE_TILE) != 0u ? BLOCK_SIZE.z : 0;
  for (int z = 0; z < rowCount; z++) {
    uvec4 rows = uvec4(0);
    for (int x = 0; x < BLOCK_SIZE.x; x++) {
      uvec4 levelWords = fetchColumn(nextLevelSetField, origin + ivec3(x, 0, z), GRID_SIZE);
      uvec4 fractionWords = fetchColumn(nextFractionField, origin + ivec3(x, 0, z), GRID_SIZE);
      rows |= ((levelWords >> 31) | ((levelWords & WET_FLAG) << 8) | (min(fractionWords, 1u) << 16)) << x;
      fractionSum += uintBitsToFloat(fractionWords);
    }
    own |= rows;
    back |= rows & (z == 0 ? ~0u : 0u);
    front |= rows & (z == 7 ? ~0u : z == 6 ? LIQUID_CELLS : 0u);
    liquidRows |= min(mergeRows(rows) & LIQUID_CELLS, 1u) << z;
  }

  uvec4 tiles = findLayerTiles(own);
  uint cells = mergeRows(own);
  uint mask = getBlockTiles(tiles) | ((cells & NONZERO_CELLS) != 0u ? REACHABLE_TILE : 0u) | (liquidRows != 0u ? LIQUID_TILE : 0u);
  uint sideMasks = encodeSideMask(0, tiles.x << 1, cells & FIRST_CELL) | encodeSideMask(1, tiles.w, cells & (FIRST_CELL << 7));
  sideMasks |= encodeSideMask(2, getBlockTiles(findRowTiles(own.x & LIQUID_CELLS)) << 2, own.x);
  sideMasks |= encodeSideMask(3, getBlockTiles(findRowTiles((own.z & LIQUID_CELLS) | own.w)), own.w);
  sideMasks |= encodeSideMask(4, getBlockTiles(findLayerTiles(back & LIQUID_CELLS)), mergeRows(back));
  sideMasks |= encodeSideMask(5, getBlockTiles(findLayerTiles(front)), mergeRows(front));
  occupancy = uvec4(mask, sideMasks, floatBitsToUint(dot(fractionSum, vec4(1.0))), (cells & LIQUID_CELLS) | (liquidRows << 8));
}`;

/** Writes the occupancy of each block after the step: the tiles that the rest of the step must shade. */
export function createOccupancyFinder(context: SolverContext): DrawGrid {
  return context.createGridPass('findOccupancy', FRAGMENT);
}
