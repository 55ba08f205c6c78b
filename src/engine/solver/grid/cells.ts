import { TANK_SIZE, type GridSize } from '../../../model/physics';
import { AXES, type Axis } from '../../../model/sceneDefinition';
import type { Device } from '../../gpu/device';
import { formatFloat, guardGlsl } from '../../gpu/glsl';
import type { DrawRegion, RenderTarget } from '../../gpu/target';
import { getBlockImageSize } from './blocks';

/**
 * One texel per cell: the horizontal layers of the grid, eight to a row. The rows above them hold one texel per block,
 * so that a reduction needs no render pass of its own.
 */
export interface CellTarget extends RenderTarget {
  readonly blocks: DrawRegion;
}

export function createCellTarget(device: Device, gridSize: GridSize): CellTarget {
  const [width, height] = getBlockImageSize(gridSize);
  const cellRowCount = gridSize ** 2 / 8;
  const target = device.createTarget(8 * gridSize, cellRowCount + height, 'RGBA32UI');
  return Object.assign(target, {
    blocks: { ...target, y: cellRowCount, width, height },
  });
}

/** Repeats GLSL for each axis. `step` names the axis's unit ivec3. */
export function repeatForAxes(createGlsl: (axis: Axis, step: string, index: number) => string): string {
  return AXES.map((axis, index) => createGlsl(axis, `STEP_${axis.toUpperCase()}`, index)).join('\n');
}

export function createGridGlsl(gridSize: GridSize): string {
  return guardGlsl(
    'GRID_GLSL',
    /* glsl */ `
const int GRID_SIZE = ${gridSize};
const float CELL_SIZE = ${formatFloat(TANK_SIZE / gridSize)}; // m
const ivec3 STEP_X = ivec3(1, 0, 0);
const ivec3 STEP_Y = ivec3(0, 1, 0);
const ivec3 STEP_Z = ivec3(0, 0, 1);
const ivec2 CELL_IMAGE_SIZE = ivec2(8 * GRID_SIZE, GRID_SIZE * GRID_SIZE / 8);
const vec2 CELL_TEXEL_SIZE = 1.0 / vec2(CELL_IMAGE_SIZE + ivec2(0, ${getBlockImageSize(gridSize)[1]}));
#ifdef PLAIN_TANK
const bool IS_PLAIN_TANK = true;
#else
const bool IS_PLAIN_TANK = false;
#endif

// Wraps along periodic axes and clamps along the others.
ivec3 wrapCell(ivec3 cell, int size) {
  if (IS_PLAIN_TANK) return clamp(cell, 0, size - 1);
  ivec3 period = size * ivec3(periodicAxes);
  ivec3 belowMask = cell >> 31;
  ivec3 aboveMask = (size - 1 - cell) >> 31;
  return clamp(cell + (period & belowMask) - (period & aboveMask), 0, size - 1);
}

bool isCellInTank(ivec3 cell) {
  return (1.0 - periodicAxes) * vec3(cell - wrapCell(cell, GRID_SIZE)) == vec3(0.0);
}

// The first texel of a layer. Two layers share a slice, with their cells alternating along x.
ivec2 getLayerTexel(int layer) {
  return GRID_SIZE * ivec2(layer & 6, layer >> 3) + ivec2(layer & 1, 0);
}

// The x and z of the cell in a texel.
ivec2 getTexelColumn(ivec2 texel) {
  return (texel >> ivec2(1, 0)) % GRID_SIZE;
}

uvec4 fetchCell(usampler2D field, ivec3 cell) {
  ivec3 wrapped = wrapCell(cell, GRID_SIZE);
  vec2 layerOrigin = (vec2(getLayerTexel(wrapped.y)) + 0.5) * CELL_TEXEL_SIZE;
  return textureLod(field, layerOrigin + vec2(wrapped.xz) * (vec2(2.0, 1.0) * CELL_TEXEL_SIZE), 0.0);
}

vec3 getCellPosition(ivec3 cell) {
  return (vec3(cell) + 0.5) * CELL_SIZE;
}`,
  );
}
