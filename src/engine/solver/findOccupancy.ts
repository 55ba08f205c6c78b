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

uint mergeBits(uvec4 bits) {
  return bits.x | bits.y | bits.z | bits.w;
}

// The tiles that the cells of a row give a velocity to: the last of the block toward −x, the block's two, and the first
// of the next. A wet cell's upper face belongs to the next cell, and the liquid's velocity extends one cell further.
uint findRowTiles(uint row) {
  uint liquid = (row & LIQUID_CELLS) << 4;
  uint cells = ((row & WET_CELLS) >> 4) | liquid | (liquid >> 1) | (liquid << 1);
  uvec4 tiles = min((cells | (cells << 1)) & uvec4(0xf, 0xf0, 0xf00, 0xf000), 1u) << COLUMN_OFFSETS;
  return mergeBits(tiles);
}

// The same rule along y, for the rows of four layers.
uint findTileGrid(uvec4 rows) {
  uvec4 liquid = rows & LIQUID_CELLS;
  uint grid = findRowTiles(liquid.x) | (findRowTiles(rows.x | rows.y | liquid.z) << 4);
  return grid | (findRowTiles(liquid.x | rows.y | rows.z | rows.w) << 8) | (findRowTiles(liquid.z | rows.w) << 12);
}

// Mist leaves a block only by falling.
uint encodeExitSide(int side, uint edgeCells) {
  return min(edgeCells & (side == getDownSide() ? NONZERO_CELLS : WET_CELLS), 1u) << side;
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
    front |= rows & (z == BLOCK_SIZE.z - 1 ? ~0u : z == BLOCK_SIZE.z - 2 ? LIQUID_CELLS : 0u);
    liquidRows |= min(mergeBits(rows) & LIQUID_CELLS, 1u) << z;
  }

  uint grid = findTileGrid(own);
  uint cells = mergeBits(own);
  uint mask = getCellTiles(grid) | ((cells & NONZERO_CELLS) != 0u ? REACHABLE_TILE : 0u) | (liquidRows != 0u ? LIQUID_TILE : 0u);
  uint exitSides = encodeExitSide(0, cells & FIRST_CELL) | encodeExitSide(1, cells & (FIRST_CELL << (BLOCK_SIZE.x - 1)));
  exitSides |= encodeExitSide(2, own.x) | encodeExitSide(3, own.w);
  exitSides |= encodeExitSide(4, mergeBits(back)) | encodeExitSide(5, mergeBits(front));
  occupancy = uvec4(
    exitSides | (mask << 8) | (grid << 16),
    findTileGrid(back & LIQUID_CELLS) | (findTileGrid(front) << 16),
    floatBitsToUint(dot(fractionSum, vec4(1.0))),
    (cells & LIQUID_CELLS) | (liquidRows << 8)
  );
}`;

/** Writes the occupancy of each block after the step: the tiles that the rest of the step must shade. */
export function createOccupancyFinder(context: SolverContext): DrawGrid {
  return context.createGridPass('findOccupancy', FRAGMENT);
}
