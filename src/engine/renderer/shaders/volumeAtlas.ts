/**
 * A display volume is a row of xz tiles. A texel holds four consecutive y layers, and adjacent tiles share one layer,
 * so one bilinear fetch interpolates trilinearly. A tile has room for the gridSize + 1 cell corners per axis.
 */
const LAYERS_PER_TILE = 3;

export function getAtlasSize(gridSize: number): readonly [width: number, height: number] {
  return [(gridSize + 1) * Math.ceil(gridSize / LAYERS_PER_TILE), gridSize + 1];
}

/** Needs TANK_GLSL. */
export function createAtlasGlsl(gridSize: number): string {
  return /* glsl */ `
const float VOXEL_COUNT = ${gridSize}.0;
const float VOXEL_SIZE = TANK_EDGE / VOXEL_COUNT; // m
const vec2 VOLUME_TEXEL = 1.0 / vec2(${getAtlasSize(gridSize).join(', ')});

// The cell of the texel's first component.
ivec3 getVolumeCell(vec2 fragmentCoordinate) {
  float tile = floor(fragmentCoordinate.x / (VOXEL_COUNT + 1.0));
  return ivec3(fragmentCoordinate.x - tile * (VOXEL_COUNT + 1.0), ${LAYERS_PER_TILE}.0 * tile, fragmentCoordinate.y);
}

float sampleVolume(sampler2D volume, vec3 index) {
  float tile = floor(index.y * (1.0 / ${LAYERS_PER_TILE}.0));
  vec2 texel = vec2(index.x + tile * (VOXEL_COUNT + 1.0), index.z) + 0.5;
  vec4 weights = max(1.0 - abs(index.y - ${LAYERS_PER_TILE}.0 * tile - vec4(0, 1, 2, 3)), 0.0);
  return dot(textureLod(volume, texel * VOLUME_TEXEL, 0.0), weights);
}

float sampleCellVolume(sampler2D volume, vec3 position) {
  return sampleVolume(volume, clamp(position * (1.0 / VOXEL_SIZE) - 0.5, 0.0, VOXEL_COUNT - 1.001));
}

float sampleCornerVolume(sampler2D volume, vec3 position) {
  return sampleVolume(volume, clamp(position * (1.0 / VOXEL_SIZE), 0.0, VOXEL_COUNT - 0.001));
}`;
}
