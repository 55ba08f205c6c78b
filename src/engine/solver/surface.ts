import { guardGlsl } from '../gpu/glsl';
import { COLUMNS_GLSL } from './grid/columns';

/**
 * A word of the level set is the cell centre's height above the surface, in cells, negative in the liquid, with two
 * flags in its lowest bits. A word of `normalField` holds the outward normal in 10 bits per axis, and one flag.
 */
export const SURFACE_GLSL = guardGlsl(
  'SURFACE_GLSL',
  /* glsl */ `
${COLUMNS_GLSL}
const uint WET_FLAG = 1u; // The volume fraction is not 0.
const uint SUBMERGED_FLAG = 2u; // The cell and its six neighbours are liquid.
const int ATTACHED_SHIFT = 30; // A cell of the 19-point stencil is liquid.
const float VOLUME_CORRECTION_RATE = 10.0; // 1/s

uvec4 encodeNormalComponent(vec4 component, int axisIndex) {
  return uvec4(ivec4(511.0 * component) & 1023) << (10 * axisIndex);
}

mat3x4 decodeNormals(uvec4 words) {
  ivec4 bits = ivec4(words);
  return mat3x4(vec4((bits << 22) >> 22), vec4((bits << 12) >> 22), vec4((bits << 2) >> 22)) / 511.0;
}

// 1/θ, where θ is the share of the way from a liquid cell's centre to an air cell's centre that lies in the liquid.
vec4 computeGhostFactor(vec4 liquidLevel, vec4 airLevel) {
  return min(1.0 + max(airLevel, 0.0) / max(-liquidLevel, 1e-9), 1e3);
}

// The divergence, in 1/s, that empties overfilled cells and closes voids inside the liquid.
vec4 computeVolumeCorrection(vec4 fraction, uvec4 levelWords) {
  vec4 isSubmerged = vec4(notEqual(levelWords & SUBMERGED_FLAG, uvec4(0)));
  return VOLUME_CORRECTION_RATE * clamp(fraction - 1.0, -0.4 * isSubmerged, vec4(0.4));
}`,
);
