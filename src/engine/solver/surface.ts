import { guardGlsl } from '../gpu/glsl';
import { COLUMNS_GLSL } from './grid/columns';
import { HEIGHT_AXIS_GLSL } from './grid/heightAxis';

/**
 * A word of the level set is the cell centre's height, in cells, above the level plane that holds the cell's
 * volume fraction, with two flags in its lowest bits. A word of `normalField` holds the outward normal in 10 bits per axis, and two flags.
 */
export const SURFACE_GLSL = guardGlsl(
  'SURFACE_GLSL',
  /* glsl */ `
${COLUMNS_GLSL}
${HEIGHT_AXIS_GLSL}
const uint WET_FLAG = 1u; // The volume fraction is not 0, and is not mist.
const uint SUBMERGED_FLAG = 2u; // Every cell of the 19-point stencil is liquid.
const int ATTACHED_SHIFT = 30; // A cell of the 19-point stencil is liquid.
const int MIST_SHIFT = 31; // A trace of liquid that is not attached, and can fall.
// Cells, added to every level: a cell is liquid only when its centre is this deep, so θ needs no inexact lower bound.
const float LEVEL_OFFSET = 1e-3;
const float VOLUME_CORRECTION_RATE = 10.0; // 1/s

uvec4 encodeNormalComponent(vec4 component, int axisIndex) {
  return uvec4(ivec4(511.0 * component) & 1023) << (10 * axisIndex);
}

vec4 decodeFlags(uvec4 words, int shift) {
  return vec4((ivec4(words) >> shift) & 1);
}

mat3x4 decodeNormals(uvec4 words) {
  ivec4 bits = ivec4(words);
  return mat3x4(vec4((bits << 22) >> 22), vec4((bits << 12) >> 22), vec4((bits << 2) >> 22)) * (1.0 / 511.0);
}

vec3 fetchNormal(usampler2D field, ivec3 cell) {
  return transpose(decodeNormals(uvec4(fetchWord(field, cell, GRID_SIZE))))[0];
}

// The change of level over one cell along each axis, for a level surface: 1 along the height axis.
vec3 getLevelSlopes() {
  return abs(downDirection) / dot(abs(downDirection), getHeightAxis());
}

// The level of an empty cell. A full cell has its negative.
float getLargestLevel() {
  return dot(getLevelSlopes(), vec3(0.5));
}

// How far to trust the air cell's level against the liquid cell's, from 0 to 1. The level of a full or empty cell is only
// a bound, and near a corner of the cell it is a root of the fraction, which magnifies every error.
vec4 computeAirWeight(vec4 liquidLevel, vec4 airLevel) {
  float trustedLevel = mix(getLargestLevel(), 0.5, 0.6);
  vec4 airMargin = max(trustedLevel - airLevel, 1e-7);
  return airMargin / (airMargin + max(trustedLevel + liquidLevel, 1e-7));
}

// 1/θ, where θ is the share of the way from a liquid cell's centre to an air cell's centre that lies in the liquid.
// Exact for liquid at rest under any gravity vector.
vec4 computeGhostFactor(vec4 liquidLevel, vec4 airLevel, vec4 isHeightAxis) {
  vec4 depth = max(-liquidLevel, 0.0) + LEVEL_OFFSET;
  vec4 height = max(airLevel, 0.0) - LEVEL_OFFSET;
  // Along the height axis the two levels should differ by one cell. Across it, that holds only for a surface that is
  // steeper than a level one can be.
  vec3 sideSlopes = getLevelSlopes() - getHeightAxis();
  float restMargin = max(getLargestLevel() - max(sideSlopes.x, max(sideSlopes.y, sideSlopes.z)), 1e-6);
  vec4 steepness = clamp(1.0 - 2.0 * (getLargestLevel() - max(depth, height)) / restMargin, 0.0, 1.0);
  vec4 mismatch = 1.0 - depth - height;
  mismatch = mix(steepness * max(mismatch, 0.0), mismatch, isHeightAxis);
  vec4 depthChange = mismatch * computeAirWeight(-depth, height);
  vec4 factor = 1.0 + max(height + (mismatch - depthChange), min(height, 0.5 * height)) / max(depth + depthChange, 0.5 * depth);
  return mix(factor, vec4(1.0), lessThan(airLevel, vec4(0.0)));
}

// The divergence, in 1/s, that empties overfilled cells and closes voids inside the liquid.
vec4 computeVolumeCorrection(vec4 fraction, uvec4 levelWords) {
  vec4 isSubmerged = vec4(notEqual(levelWords & SUBMERGED_FLAG, uvec4(0)));
  // A compressed pile must spread as it expands, not rise and collapse. A flooded scene's void can span the tank.
  vec2 bounds = floodedFlag > 0.0 ? vec2(-0.1, 0.1) : vec2(-0.4, 0.15);
  return VOLUME_CORRECTION_RATE * clamp(fraction - 1.0, bounds.x * isSubmerged, bounds.yyyy);
}`,
);
