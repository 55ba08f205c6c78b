/** Seconds after which the ripples repeat: every angular frequency is a multiple of 0.1 rad/s. */
export const RIPPLE_PERIOD = 20 * Math.PI;

/**
 * Eight plane waves, 6 to 17 cm long, that stand for the ripples too small for the grid. They bend normals and light
 * only, in proportion to the local speed: water at rest has none.
 */
export const RIPPLE_GLSL = /* glsl */ `
// Columns are the x, y and z components of four wavenumbers, in rad/m.
const mat3x4 LONG_RIPPLES = mat3x4(39, -13, 23, -37, 11, 23, -19, -29, 9, 41, 38, 27);
const mat3x4 SHORT_RIPPLES = mat3x4(52, -71, -23, 83, -31, 17, 53, 41, 43, 13, 69, -47);

vec4 computeLongPhases(vec3 position) {
  return LONG_RIPPLES * position + rippleTime * vec4(4.1, -4.7, 5.3, -5.9);
}

vec4 computeShortPhases(vec3 position, vec4 longWaves) {
  return SHORT_RIPPLES * position + rippleTime * vec4(-6.7, 7.1, -7.9, 8.3) + longWaves;
}

// From 0 at rest to 1 in fast flow; speed is in m/s.
float computeRippleStrength(float speed) {
  return speed / (speed + 0.35);
}

// A slope of order 1 in xyz, and a noise value from -1 to 1 in w.
vec4 computeRipples(vec3 position) {
  vec4 longWaves = cos(computeLongPhases(position));
  vec4 shortWaves = cos(computeShortPhases(position, longWaves));
  vec3 slope = longWaves * LONG_RIPPLES / 100.0 + shortWaves * SHORT_RIPPLES / 260.0;
  return vec4(slope, dot(shortWaves, vec4(0.25)));
}

// The xx, zz and xz second derivatives of the ripple height, of order 1.
vec3 computeRippleCurvature(vec3 position) {
  vec4 longWaves = sin(computeLongPhases(position));
  vec4 shortWaves = sin(computeShortPhases(position, longWaves)) / 15000.0;
  longWaves /= 3600.0;
  vec3 alongX = (longWaves * LONG_RIPPLES[0]) * LONG_RIPPLES + (shortWaves * SHORT_RIPPLES[0]) * SHORT_RIPPLES;
  vec3 alongZ = (longWaves * LONG_RIPPLES[2]) * LONG_RIPPLES + (shortWaves * SHORT_RIPPLES[2]) * SHORT_RIPPLES;
  return vec3(alongX.x, alongZ.z, alongX.z);
}`;
