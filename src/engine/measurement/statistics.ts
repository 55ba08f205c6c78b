import type { Measurements, ValueRange } from '../../model/measurements';
import { scaleVector, ZERO_VECTOR } from '../../model/vector';
import { BLOCKS_GLSL } from '../solver/grid/blocks';
import { TILE_MASKS_GLSL } from '../solver/grid/tileMasks';
import { FIELDS_GLSL } from './fields';
import { decodeSolidForce } from './solidForce';
import { getTexel } from './texels';

/**
 * Each block pass gives two texels. Mass: sums of [first moments, volume] and maxima of [−p, p, −p′, p′], where p′ is
 * the dynamic pressure. Motion: the kinetic energy and maxima of [−speed, speed, −vorticity, vorticity]. Then the force
 * on the solids.
 */
export const STATISTICS_TEXEL_COUNT = 6;

const BLOCK_LOOP_GLSL = /* glsl */ `
${FIELDS_GLSL}
${TILE_MASKS_GLSL}
layout(location = 0) out uvec4 sumWords;
layout(location = 1) out uvec4 maximumWords;

vec4 computeSummands(ivec3 cell);
vec2 computeRangeValues(ivec3 cell);

void main() {
  ivec3 origin = getBlockOrigin(ivec2(gl_FragCoord.xy));
  int cellCount = (fetchTileMask(origin) & REACHABLE_TILE) != 0u ? 256 : 0;
  vec4 sums = vec4(0.0);
  vec4 maxima = vec4(-1e30);
  for (int index = 0; index < cellCount; index++) {
    ivec3 cell = getBlockCell(origin, index);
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
  // In a cell on the surface, the liquid lies to one side.
  vec3 offset = 0.5 * CELL_SIZE * (1.0 - readFraction(cell)) * fetchNormal(normalField, cell);
  return vec4(getCellPosition(cell) - offset, 1.0);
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

/** Reduces the two outputs of a block pass to two texels. */
export const TOTALS_FRAGMENT = /* glsl */ `
${BLOCKS_GLSL}
out uvec4 totalWords;

void main() {
  bool isFirst = (int(gl_FragCoord.x) & 1) == 0;
  vec4 sum = vec4(0.0);
  vec4 maximum = vec4(-1e30);
  for (int row = 0; row < BLOCK_IMAGE_SIZE.y; row++) {
    vec4 rowSum = vec4(0.0); // Partial sums limit rounding.
    for (int column = 0; column < BLOCK_IMAGE_SIZE.x; column++) {
      ivec2 texel = ivec2(column, row);
      vec4 value = uintBitsToFloat(isFirst ? texelFetch(firstBlocks, texel, 0) : texelFetch(secondBlocks, texel, 0));
      rowSum += value;
      maximum = max(maximum, value);
    }
    sum += rowSum;
  }
  totalWords = floatBitsToUint(!isFirst && maximumFlag > 0.0 ? maximum : sum);
}`;

function decodeRange(negatedMin: number, max: number): ValueRange {
  return -negatedMin > max ? { min: 0, max: 0 } : { min: 0 - negatedMin, max };
}

export function decodeStatistics(
  values: Float32Array,
): Pick<Measurements, 'volume' | 'kineticEnergy' | 'centerOfMass' | 'solidForce' | 'ranges'> {
  const [momentX, momentY, momentZ, volume] = getTexel(values, 0);
  const pressures = getTexel(values, 1);
  const motions = getTexel(values, 3);
  return {
    volume,
    kineticEnergy: getTexel(values, 2)[0],
    solidForce: decodeSolidForce(values, 4),
    centerOfMass: volume > 0 ? scaleVector([momentX, momentY, momentZ], 1 / volume) : ZERO_VECTOR,
    ranges: {
      pressure: decodeRange(pressures[0], pressures[1]),
      dynamicPressure: decodeRange(pressures[2], pressures[3]),
      speed: decodeRange(motions[0], motions[1]),
      vorticity: decodeRange(motions[2], motions[3]),
    },
  };
}
