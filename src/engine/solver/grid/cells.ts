import { TANK_SIZE, type GridSize } from '../../../model/physics';
import { AXES, type Axis } from '../../../model/sceneDefinition';
import type { Device } from '../../gpu/device';
import { formatFloat, guardGlsl } from '../../gpu/glsl';
import type { RenderTarget } from '../../gpu/target';

/** A target with one texel per cell: the horizontal slices of the grid, eight to a row. */
export function createCellTarget(device: Device, gridSize: GridSize): RenderTarget {
  return device.createTarget(8 * gridSize, (gridSize * gridSize) / 8, 'RGBA32UI');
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

// Wraps along periodic axes and clamps along the others.
ivec3 wrapCell(ivec3 cell, int size) {
  ivec3 period = size * ivec3(periodicAxes);
  ivec3 belowMask = cell >> 31;
  ivec3 aboveMask = (size - 1 - cell) >> 31;
  return clamp(cell + (period & belowMask) - (period & aboveMask), 0, size - 1);
}

uvec4 fetchCell(usampler2D field, ivec3 cell) {
  ivec3 wrapped = wrapCell(cell, GRID_SIZE);
  return texelFetch(field, wrapped.xz + GRID_SIZE * ivec2(wrapped.y & 7, wrapped.y >> 3), 0);
}

vec3 getCellPosition(ivec3 cell) {
  return (vec3(cell) + 0.5) * CELL_SIZE;
}`,
  );
}
