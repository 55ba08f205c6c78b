import type { Measurements, ValueRange } from '../../model/measurements';
import { scaleVector, ZERO_VECTOR } from '../../model/vector';
import { BLOCKS_GLSL } from '../solver/grid/tiles';
import { FIELDS_GLSL } from './fields';
import { getTexel } from './texels';

/**
 * Texel 0 sums [first moments, volume] and texel 1 sums [kinetic energy]. Texels 2 and 3 are maxima, of [−p, p, −p′, p′]
 * and [−speed, speed, −vorticity, vorticity], where p′ is the dynamic pressure.
 */
export const STATISTICS_TEXEL_COUNT = 4;

const BLOCK_LOOP_GLSL = /* glsl */ `
${FIELDS_GLSL}
${BLOCKS_GLSL}
layout(location = 0) out uvec4 sumWords;
layout(location = 1) out uvec4 maximumWords;

vec4 computeSummands(ivec3 cell);
vec2 computeRangeValues(ivec3 cell);

void main() {
  ivec3 origin = getBlockOrigin(ivec2(gl_FragCoord.xy));
  int cellCount = 256 * int((fetchOccupancy(origin) >> WET_SHIFT) & 1u);
  vec4 sums = vec4(0.0);
  vec4 maxima = vec4(-1e30);
  for (int index = 0; index < cellCount; index++) {
    ivec3 cell = origin + ivec3(index & 7, index >> 6, (index >> 3) & 7);
    float openVolume = readOpenVolume(cell);
    sums += openVolume * readFraction(cell) * computeSummands(cell);
    vec4 candidates = computeRangeValues(cell).xxyy * vec4(-1.0, 1.0, -1.0, 1.0);
    maxima = openVolume >= 0.5 && readFraction(cell) >= 0.5 ? max(maxima, candidates) : maxima;
  }
  sumWords = floatBitsToUint(sums * (CELL_SIZE * CELL_SIZE * CELL_SIZE));
  maximumWords = floatBitsToUint(maxima);
}`;

export const MASS_FRAGMENT = /* glsl */ `
${BLOCK_LOOP_GLSL}
vec4 computeSummands(ivec3 cell) {
  return vec4(getCellPosition(cell), 1.0);
}

vec2 computeRangeValues(ivec3 cell) {
  return vec2(readPressure(cell), readDynamicPressure(cell));
}`;

export const MOTION_FRAGMENT = /* glsl */ `
${BLOCK_LOOP_GLSL}
vec4 computeSummands(ivec3 cell) {
  vec3 lower = fetchVelocity(velocityField, cell);
  vec3 upper = fetchUpperVelocity(velocityField, cell);
  return vec4(0.25 * LIQUID_DENSITY * (dot(lower, lower) + dot(upper, upper)), 0.0, 0.0, 0.0);
}

vec2 computeRangeValues(ivec3 cell) {
  return vec2(length(readVelocity(cell)), length(readVorticity(cell)));
}`;

export const TOTALS_FRAGMENT = /* glsl */ `
${BLOCKS_GLSL}
out uvec4 totalWords;

void main() {
  mat4 totals = mat4(vec4(0.0), vec4(0.0), vec4(-1e30), vec4(-1e30));
  for (int layer = 0; layer < BLOCK_COUNT.y; layer++) {
    mat2x4 layerSums = mat2x4(0.0); // Partial sums limit rounding.
    for (int index = 0; index < BLOCKS_PER_LAYER; index++) {
      ivec2 texel = ivec2(index, layer);
      layerSums[0] += uintBitsToFloat(texelFetch(massSums, texel, 0));
      layerSums[1] += uintBitsToFloat(texelFetch(motionSums, texel, 0));
      totals[2] = max(totals[2], uintBitsToFloat(texelFetch(massMaxima, texel, 0)));
      totals[3] = max(totals[3], uintBitsToFloat(texelFetch(motionMaxima, texel, 0)));
    }
    totals[0] += layerSums[0];
    totals[1] += layerSums[1];
  }
  totalWords = floatBitsToUint(totals[int(gl_FragCoord.x)]);
}`;

function decodeRange(negatedMin: number, max: number): ValueRange {
  return -negatedMin > max ? { min: 0, max: 0 } : { min: 0 - negatedMin, max };
}

export function decodeStatistics(
  values: Float32Array,
): Pick<Measurements, 'volume' | 'kineticEnergy' | 'centerOfMass' | 'ranges'> {
  const [momentX, momentY, momentZ, volume] = getTexel(values, 0);
  const pressures = getTexel(values, 2);
  const motions = getTexel(values, 3);
  return {
    volume,
    kineticEnergy: getTexel(values, 1)[0],
    centerOfMass: volume > 0 ? scaleVector([momentX, momentY, momentZ], 1 / volume) : ZERO_VECTOR,
    ranges: {
      pressure: decodeRange(pressures[0], pressures[1]),
      dynamicPressure: decodeRange(pressures[2], pressures[3]),
      speed: decodeRange(motions[0], motions[1]),
      vorticity: decodeRange(motions[2], motions[3]),
    },
  };
}
