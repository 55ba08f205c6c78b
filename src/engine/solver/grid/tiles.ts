import { POUR_RADIUS, type GridSize } from '../../../model/physics';
import type { Device } from '../../gpu/device';
import { formatFloat, guardGlsl } from '../../gpu/glsl';
import type { RenderTarget, TargetFormats } from '../../gpu/target';
import { CLOCK_GLSL } from './clock';

/** A tile is 8 × 8 texels: one layer of cells in a cell target, or four layers in a column target. */
const TILE_LAYOUTS = {
  cells: { layerCount: 1, condition: 'hasLayer(findActiveLayers(origin & -BLOCK_SIZE), origin)' },
  /** Only where a face has a velocity already. */
  movingCells: { layerCount: 1, condition: 'hasLayer(fetchOccupancy(origin), origin)' },
  columns: { layerCount: 4, condition: 'isColumnTileActive(origin)' },
  /** Leaves out the columns that hold only spray and mist. */
  liquidColumns: { layerCount: 4, condition: 'isBlockRequired(origin) || hasLiquid(fetchOccupancy(origin))' },
} as const;

export type TileLayout = keyof typeof TILE_LAYOUTS;

export function countTiles(gridSize: GridSize, layout: TileLayout): number {
  return gridSize ** 3 / (64 * TILE_LAYOUTS[layout].layerCount);
}

/** A target with one texel per block of 8 × 4 × 8 cells. */
export function createBlockTarget(device: Device, gridSize: GridSize, ...formats: TargetFormats): RenderTarget {
  return device.createTarget((gridSize / 8) ** 2, gridSize / 4, ...formats);
}

/**
 * Channel x of a block texel is its occupancy. Bits 0 to 19 are five groups of one bit per layer, set when a face is
 * not empty: anywhere, and on the block's −x, +x, −z and +z edges. Bits 20 to 26 are set when a cell holds liquid:
 * anywhere, and on the −x, +x, −z, +z, −y and +y edges. Bit 27 is set when a face is within one cell of the liquid.
 */
export const BLOCKS_GLSL = guardGlsl(
  'BLOCKS_GLSL',
  /* glsl */ `
const ivec3 BLOCK_SIZE = ivec3(8, 4, 8);
const ivec3 BLOCK_COUNT = GRID_SIZE / BLOCK_SIZE;
const int BLOCKS_PER_LAYER = BLOCK_COUNT.x * BLOCK_COUNT.z;
const int WET_SHIFT = 20;
const int NEAR_LIQUID_SHIFT = 27;

ivec3 getBlockOrigin(ivec2 texel) {
  return BLOCK_SIZE * ivec3(texel.x % BLOCK_COUNT.x, texel.y, texel.x / BLOCK_COUNT.x);
}

// Cell 0 to 255 of a block.
ivec3 getBlockCell(ivec3 origin, int index) {
  return origin + ivec3(index & 7, index >> 6, (index >> 3) & 7);
}

uint fetchOccupancy(ivec3 cell) {
  ivec3 block = wrapCell(cell, GRID_SIZE) >> ivec3(3, 2, 3);
  return texelFetch(blockField, ivec2(block.x + BLOCK_COUNT.x * block.z, block.y), 0).x;
}`,
);

/** Which parts of the block at `origin` liquid can reach in this step. */
export const TILE_ACTIVITY_GLSL = guardGlsl(
  'TILE_ACTIVITY_GLSL',
  /* glsl */ `
${BLOCKS_GLSL}
${CLOCK_GLSL}

bool isBlockRequired(ivec3 origin) {
  vec3 nearest = clamp(pourEntry, vec3(origin) * CELL_SIZE, vec3(origin + BLOCK_SIZE) * CELL_SIZE);
  float reach = 2.0 * (${formatFloat(POUR_RADIUS)} + CELL_SIZE);
  bool isNearPour = computeActiveShare(pourInterval) > 0.0 && distance(nearest, pourEntry) < reach;
  return isNearPour || resetFlag + floodedFlag > 0.0;
}

// The occupancy of an adjacent block, or 0 beyond a wall.
uint fetchSideOccupancy(ivec3 origin, ivec3 direction) {
  ivec3 neighbor = origin + BLOCK_SIZE * direction;
  return (wrapCell(neighbor, GRID_SIZE) & -BLOCK_SIZE) == origin ? 0u : fetchOccupancy(neighbor);
}

// One bit per layer, set when a face within one cell of the layer is not empty.
uint findActiveLayers(ivec3 origin) {
  uint own = fetchOccupancy(origin) & 15u;
  uint bits = own | (own << 1) | (own >> 1);
  bits |= (fetchSideOccupancy(origin, STEP_X) >> 4) | (fetchSideOccupancy(origin, -STEP_X) >> 8);
  bits |= (fetchSideOccupancy(origin, STEP_Z) >> 12) | (fetchSideOccupancy(origin, -STEP_Z) >> 16);
  bits |= (fetchSideOccupancy(origin, STEP_Y) << 3) | ((fetchSideOccupancy(origin, -STEP_Y) >> 3) & 1u);
  return isBlockRequired(origin) ? 15u : bits & 15u;
}

// True when a cell within one cell of the block holds liquid.
bool isColumnTileActive(ivec3 origin) {
  uint bits = fetchOccupancy(origin);
  bits |= (fetchSideOccupancy(origin, STEP_X) >> 1) | (fetchSideOccupancy(origin, -STEP_X) >> 2);
  bits |= (fetchSideOccupancy(origin, STEP_Z) >> 3) | (fetchSideOccupancy(origin, -STEP_Z) >> 4);
  bits |= (fetchSideOccupancy(origin, STEP_Y) >> 5) | (fetchSideOccupancy(origin, -STEP_Y) >> 6);
  return isBlockRequired(origin) || ((bits >> WET_SHIFT) & 1u) != 0u;
}`,
);

/** Draws each tile as a point, and moves it outside the viewport unless it is active. */
export function createTileVertex(layout: TileLayout): string {
  const { layerCount, condition } = TILE_LAYOUTS[layout];
  const isCellLayout = layerCount === 1;
  return /* glsl */ `
${TILE_ACTIVITY_GLSL}
flat out vec4 tileOrigin;
flat out vec4 tileClock;

bool hasLayer(uint layerBits, ivec3 origin) {
  return ((layerBits >> (origin.y & 3)) & 1u) != 0u;
}

bool hasLiquid(uint occupancy) {
  return ((occupancy >> WET_SHIFT) & (occupancy >> NEAR_LIQUID_SHIFT)) != 0u;
}

void main() {
  ivec3 origin = getBlockOrigin(ivec2(gl_VertexID % BLOCKS_PER_LAYER, 0));
  int layer = gl_VertexID / BLOCKS_PER_LAYER;
  origin.y = layer * ${layerCount};
  ivec2 slice = ${isCellLayout ? 'ivec2(layer & 7, layer >> 3)' : 'ivec2(layer, 0)'};
  ivec2 sliceCount = ${isCellLayout ? 'ivec2(8, GRID_SIZE / 8)' : 'ivec2(GRID_SIZE / 4, 1)'};
  vec2 center = vec2(origin.xz + 4 + GRID_SIZE * slice) / vec2(GRID_SIZE * sliceCount);
  bool isActive = ${condition};
  gl_Position = vec4(isActive ? 2.0 * center - 1.0 : vec2(-4.0), 0.0, 1.0);
  gl_PointSize = 8.0;
  tileOrigin = vec4(origin, 0.0);
  tileClock = CLOCK_STATE;
}`;
}

export const TILE_FRAGMENT_GLSL = /* glsl */ `
flat in vec4 tileOrigin;
flat in vec4 tileClock;
#define CLOCK_STATE tileClock
${CLOCK_GLSL}

// The fragment's cell, or the base of its column.
ivec3 getTileCell() {
  ivec2 offset = ivec2(gl_FragCoord.xy) & 7;
  return ivec3(tileOrigin.xyz) + ivec3(offset.x, 0, offset.y);
}
`;
