import type { GridSize } from '../../../model/physics';
import type { PassDefinition } from '../../gpu/pass';
import { CLOCK_GLSL } from './clock';
import { COLUMNS_GLSL } from './columns';
import { TILE_MASKS_GLSL } from './tileMasks';

/** A tile is a box of cells that is drawn as one square point. */
export interface TileLayout {
  /** The layout of the target. Coarse columns are those of a grid of half the size. */
  readonly texels: keyof typeof TILE_SHAPES;
  /** GLSL: the tile's bit in its block's mask. */
  readonly maskBit: string;
  /** Uses the masks at the end of the step instead of those at its start. */
  readonly usesNextMask: boolean;
}

/** `size` is in cells of the fine grid, and `pointSize` in texels. In the GLSL, `cell` is the tile's first cell. */
const TILE_SHAPES = {
  cells: {
    size: [4, 2, 8],
    pointSize: 8,
    firstTexel: 'getLayerTexel(cell.y) + ivec2(2, 1) * cell.xz',
    texelSize: 'CELL_TEXEL_SIZE',
    texelCell: 'cell + ivec3(offset.x >> 1, offset.x & 1, offset.y)',
  },
  columns: {
    size: [8, 4, 8],
    pointSize: 8,
    firstTexel: 'cell.xz + ivec2(GRID_SIZE * cell.y / 4, 0)',
    texelSize: 'getColumnTexelSize(GRID_SIZE)',
    texelCell: 'cell + ivec3(offset.x, 0, offset.y)',
  },
  coarseColumns: {
    size: [8, 8, 8],
    pointSize: 4,
    firstTexel: 'cell.xz / 2 + ivec2(GRID_SIZE * cell.y / 16, 0)',
    texelSize: 'getColumnTexelSize(GRID_SIZE / 2)',
    texelCell: '(cell >> 1) + ivec3(offset.x, 0, offset.y)',
  },
} as const;

const CELL_TILE_BIT = '(1u << (((cell.x >> 2) & 1) | (cell.y & 2)))';

export const TILE_LAYOUTS = {
  /** Where a face has a velocity already, or the pour gives it one. */
  cells: { texels: 'cells', maskBit: CELL_TILE_BIT, usesNextMask: false },
  nextCells: { texels: 'cells', maskBit: CELL_TILE_BIT, usesNextMask: true },
  reachableColumns: { texels: 'columns', maskBit: 'REACHABLE_TILE', usesNextMask: false },
  liquidColumns: { texels: 'columns', maskBit: 'LIQUID_TILE', usesNextMask: true },
  coarseLiquidColumns: { texels: 'coarseColumns', maskBit: 'LIQUID_TILE', usesNextMask: true },
} as const satisfies Record<string, TileLayout>;

/** A tile that is neither shaded nor erased moves behind the far plane. `maskAge` selects the mask to erase. */
function createTileVertex({ texels, maskBit, usesNextMask }: TileLayout): string {
  const { size, pointSize, firstTexel, texelSize } = TILE_SHAPES[texels];
  return /* glsl */ `
${TILE_MASKS_GLSL}
${COLUMNS_GLSL}
const ivec3 TILE_SIZE = ivec3(${size.join()});
const ivec3 TILE_COUNT = GRID_SIZE / TILE_SIZE;
flat out vec4 tileOrigin;
flat out vec4 tileClock;

// The masks of the tiles to shade and to erase.
uvec2 fetchMasks(ivec3 origin) {
  uint erasedMask = (fetchTileMask(origin) << TILE_MASK_WIDTH) >> (TILE_MASK_WIDTH * (1 + int(maskAge)));
  return uvec2(${usesNextMask ? 'fetchNextTileMask' : 'fetchTileMask'}(origin), erasedMask);
}

void main() {
  ivec3 cell = TILE_SIZE * (gl_VertexID / ivec3(1, TILE_COUNT.x * TILE_COUNT.z, TILE_COUNT.x) % TILE_COUNT);
  uvec2 masks = fetchMasks(cell & -BLOCK_SIZE)${texels === 'coarseColumns' ? ' | fetchMasks(cell + 4 * STEP_Y)' : ''};
  bvec2 isDrawn = bvec2(masks & ${maskBit});
  vec2 center = vec2(${firstTexel} + ${pointSize / 2}) * ${texelSize};
  gl_Position = vec4(2.0 * center - 1.0, any(isDrawn) ? 0.0 : 4.0, 1.0);
  gl_PointSize = ${pointSize}.0;
  tileOrigin = vec4(cell, isDrawn.x);
  tileClock = CLOCK_STATE;
}`;
}

function createTileFragment({ texels }: TileLayout, glsl: string): string {
  const { pointSize, texelCell } = TILE_SHAPES[texels];
  const outputNames = Array.from(glsl.matchAll(/\bout uvec4 (\w+);/g), ([, name]) => name);
  return /* glsl */ `
flat in vec4 tileOrigin;
flat in vec4 tileClock;
#define CLOCK_STATE tileClock
${CLOCK_GLSL}
${glsl}

void main() {
  ivec2 offset = ivec2(gl_FragCoord.xy) & ${pointSize - 1};
  ivec3 cell = ivec3(tileOrigin.xyz);
  ${outputNames.join(' = ')} = uvec4(0);
  if (tileOrigin.w > 0.0) shadeTexel(${texelCell});
}`;
}

/** `glsl` declares its outputs and defines `shadeTexel`, which receives the cell or the base of the column. The outputs start at 0. */
export function createTileShaders(
  gridSize: GridSize,
  layout: TileLayout,
  glsl: string,
): Pick<PassDefinition, 'vertex' | 'fragment' | 'vertexCount' | 'primitive'> {
  return {
    vertex: createTileVertex(layout),
    fragment: createTileFragment(layout, glsl),
    vertexCount: TILE_SHAPES[layout.texels].size.reduce((count, edge) => (count * gridSize) / edge, 1),
    primitive: 'POINTS',
  };
}
