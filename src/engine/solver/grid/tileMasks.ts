import { POUR_RADIUS } from '../../../model/physics';
import { formatFloat, guardGlsl, unrollLoop } from '../../gpu/glsl';
import { BLOCKS_GLSL } from './blocks';
import { CLOCK_GLSL } from './clock';
import { HEIGHT_AXIS_GLSL } from './heightAxis';

/**
 * The tile mask of a block says which of its tiles to shade. It follows from the occupancy of the block and of those
 * around it. A tile grid has 4 × 4 bits, for the block's cell tiles along x and y and a border of its neighbours' tiles.
 *
 * | Channel | Occupancy                                                                                           |
 * | ------- | --------------------------------------------------------------------------------------------------- |
 * | x       | From bit 0, the sides that liquid can leave by; from 8, the block's own mask; from 16, its tile grid |
 * | y       | The tile grids in the blocks toward −z and +z                                                       |
 * | z       | The sum of the fractions                                                                            |
 * | w       | One bit for each x, and then each z, at which a cell is liquid                                      |
 */
export const TILE_MASKS_GLSL = guardGlsl(
  'TILE_MASKS_GLSL',
  /* glsl */ `
${BLOCKS_GLSL}
${CLOCK_GLSL}
${HEIGHT_AXIS_GLSL}
const uint CELL_TILES = 15u; // One bit per tile of 4 × 2 × 8 cells: a face has a velocity.
const uint REACHABLE_TILE = 16u; // The volume fraction can be other than 0 after the following step.
const uint LIQUID_TILE = 32u; // A cell is liquid.
const int TILE_MASK_WIDTH = 6;
const int DOWN_SIDE_SHIFT = 3 * TILE_MASK_WIDTH; // Above three steps' masks: the side that the latest lets mist fall to.

bool isBlockRequired(ivec3 origin) {
  vec3 nearest = clamp(pourEntry, vec3(origin) * CELL_SIZE, vec3(origin + BLOCK_SIZE) * CELL_SIZE);
  float reach = 2.0 * (${formatFloat(POUR_RADIUS)} + CELL_SIZE);
  bool isNearPour = computeActiveShare(pourInterval) > 0.0 && distance(nearest, pourEntry) < reach;
  return isNearPour || resetFlag + floodedFlag > 0.0;
}

// At the start of the step. The masks of earlier steps follow in the higher bits.
uint fetchTileMask(ivec3 origin) {
  uint masks = fetchBlock(summaryBlocks, origin).x;
  masks |= int(masks >> DOWN_SIDE_SHIFT) != getDownSide() ? REACHABLE_TILE : 0u;
  return masks | (isBlockRequired(origin) ? CELL_TILES | REACHABLE_TILE : 0u);
}

uvec4 fetchOccupancy(ivec3 origin) {
  return fetchBlock(occupancyBlocks, origin);
}

uint getCellTiles(uint grid) {
  return ((grid >> 5) & 3u) | ((grid >> 7) & 12u);
}

// The mask that the block at an offset needs in this one. It reaches this one if liquid can leave it by a side in sideBits.
uint fetchNeighborMask(ivec3 origin, ivec3 offset, uint sideBits) {
  ivec3 neighbor = origin + BLOCK_SIZE * offset;
  uvec4 occupancy = fetchOccupancy(neighbor) * uint(isCellInTank(neighbor));
  uint grid = offset.z == 0 ? occupancy.x >> 16 : offset.z > 0 ? occupancy.y : occupancy.y >> 16;
  grid &= offset.x == 0 ? 0x6666u : offset.x > 0 ? 0x1111u : 0x8888u;
  grid = (grid << 10) >> (10 - 2 * offset.x - 8 * offset.y);
  return getCellTiles(grid) | ((occupancy.x & sideBits) != 0u ? REACHABLE_TILE : 0u);
}

// At the end of the step.
uint fetchNextTileMask(ivec3 origin) {
  uint mask = (fetchOccupancy(origin).x >> 8) & 255u;
  ${unrollLoop(
    'axisIndex',
    3,
    /* glsl */ `
    const ivec3 axis = ivec3(equal(ivec3(axisIndex), ivec3(0, 1, 2)));
    mask |= fetchNeighborMask(origin, axis, 1u << (2 * axisIndex)) | fetchNeighborMask(origin, -axis, 2u << (2 * axisIndex));
    // A cell holds its lower faces, so none needs a tile that is lower on two axes.
    mask |= fetchNeighborMask(origin, axis - axis.zxy, 0u) | fetchNeighborMask(origin, axis.zxy - axis, 0u);
    mask |= fetchNeighborMask(origin, -axis - axis.zxy, 0u);`,
  )}
  return mask;
}

// What fetchTileMask returns in the following step.
uint encodeNextTileMasks(ivec3 origin) {
  uint earlierMasks = (fetchTileMask(origin) << TILE_MASK_WIDTH) & ((1u << DOWN_SIDE_SHIFT) - 1u);
  return fetchNextTileMask(origin) | earlierMasks | uint(getDownSide() << DOWN_SIDE_SHIFT);
}`,
);
