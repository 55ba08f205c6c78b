/** Cells per axis of the foam volume, at every grid size. */
export const FOAM_GRID_SIZE = 24;

/** Reads the display textures of the view that is being drawn. */
export const SAMPLING_GLSL = /* glsl */ `
// Below one half, so that a sheet one cell thick stays visible after the blur.
const float SURFACE_LEVEL = 0.4;
const float FOAM_GRID_SIZE = ${FOAM_GRID_SIZE}.0;

// The lightly blurred volume fraction.
float sampleSurface(vec3 position) {
  return sampleCellVolume(surfaceVolume, position);
}

// Foam density from 0 to 1, and the liquid's speed in m/s.
vec2 sampleFoam(vec3 position) {
  vec3 index = clamp(position * (FOAM_GRID_SIZE / TANK_EDGE) - 0.5, 0.0, FOAM_GRID_SIZE - 1.001);
  vec2 texel = vec2(index.x + FOAM_GRID_SIZE * floor(index.y), index.z) + 0.5;
  vec2 coordinate = texel / vec2(FOAM_GRID_SIZE * FOAM_GRID_SIZE, FOAM_GRID_SIZE);
  vec2 lower = textureLod(foamVolume, coordinate, 0.0).xy;
  vec2 upper = textureLod(foamVolume, coordinate + vec2(1.0 / FOAM_GRID_SIZE, 0), 0.0).xy;
  return mix(lower, upper, fract(index.y));
}

// 0 where a solid hides the position, otherwise 1. Nothing hides a slice.
float computeVisibility(vec3 position) {
  vec4 clipPosition = projectPosition(position, imageTransform);
  float solidNearness = textureLod(solidImage, 0.5 + 0.5 * clipPosition.xy / clipPosition.w, 0.0).x;
  return hasSlice() ? 1.0 : step(solidNearness, computeNearness(position) + NEARNESS_STEP);
}`;
