import { POUR_RADIUS } from '../../../model/physics';
import { formatFloat, guardGlsl } from '../../gpu/glsl';
import { BLOCKS_GLSL } from './blocks';
import { repeatForAxes } from './cells';
import { CLOCK_GLSL } from './clock';

/**
 * The tile mask of a block says which of its tiles to shade. The channels of an occupancy texel are: the mask that the
 * block's liquid needs in the block itself; five bits of the mask that it needs in the block on each side; the sum of
 * its fractions; and one bit for each x and each z at which it has a liquid cell.
 */
export const TILE_MASKS_GLSL = guardGlsl(
  'TILE_MASKS_GLSL',
  /* glsl */ `
${BLOCKS_GLSL}
${CLOCK_GLSL}
const uint CELL_TILES = 15u; // One bit per tile of 4 × 2 × 8 cells: a face has a velocity.
const uint REACHABLE_TILE = 16u; // The volume fraction can be other than 0 after the following step.
const uint LIQUID_TILE = 32u; // A cell is liquid.
const int TILE_MASK_WIDTH = 6;
const int SIDE_MASK_WIDTH = 5;

bool isBlockRequired(ivec3 origin) {
  vec3 nearest = clamp(pourEntry, vec3(origin) * CELL_SIZE, vec3(origin + BLOCK_SIZE) * CELL_SIZE);
  float reach = 2.0 * (${formatFloat(POUR_RADIUS)} + CELL_SIZE);
  bool isNearPour = computeActiveShare(pourInterval) > 0.0 && distance(nearest, pourEntry) < reach;
  return isNearPour || resetFlag + floodedFlag > 0.0;
}

// At the start of the step. The masks of earlier steps follow in the higher bits.
uint fetchTileMask(ivec3 origin) {
  return fetchBlock(summaryBlocks, origin).x | (isBlockRequired(origin) ? CELL_TILES | REACHABLE_TILE : 0u);
}

uvec4 fetchOccupancy(ivec3 origin) {
  return fetchBlock(occupancyBlocks, origin);
}

// The mask that the adjacent block on a side needs in this one.
uint fetchSideMask(ivec3 origin, ivec3 direction, int side) {
  ivec3 neighbor = origin + BLOCK_SIZE * direction;
  bool isBeyondWall = (wrapCell(neighbor, GRID_SIZE) & -BLOCK_SIZE) == origin;
  return isBeyondWall ? 0u : fetchOccupancy(neighbor).y >> (SIDE_MASK_WIDTH * (side ^ 1));
}

// At the end of the step.
uint fetchNextTileMask(ivec3 origin) {
  uint sideMask = 0u;
  ${repeatForAxes(
    (_, step, index) =>
      `sideMask |= fetchSideMask(origin, -${step}, ${2 * index}) | fetchSideMask(origin, ${step}, ${2 * index + 1});`,
  )}
  return fetchOccupancy(origin).x | (sideMask & (CELL_TILES | REACHABLE_TILE));
}`,
);
