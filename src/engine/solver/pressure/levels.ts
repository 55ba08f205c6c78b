import type { GridSize } from '../../../model/physics';
import { guardGlsl, unrollLoop } from '../../gpu/glsl';
import { createUniforms, type UniformsOf } from '../../gpu/uniforms';
import { SOLIDS_GLSL } from '../scene/solids';

/** The edge of each coarse multigrid level, from the finest to the coarsest, which is 4 or 3. */
export function listCoarseSizes(gridSize: GridSize): number[] {
  return Array.from({ length: Math.ceil(Math.log2(gridSize / 4)) }, (_, index) => gridSize >> (index + 1));
}

const UNIFORM_TYPES = {
  levelSize: 'float',
  levelSystem: 'usampler2D',
  levelApertures: 'usampler2D',
  coarserSystem: 'usampler2D',
  coarserApertures: 'usampler2D',
  coarserErrors: 'usampler2D',
  coarsestSystem: 'usampler2D',
  coarsestApertures: 'usampler2D',
  pressureGuess: 'usampler2D',
  guessScale: 'float',
  firstCycleFlag: 'float',
  guessGain: 'float',
  /** [share of the change since the previous step to add to the next guess, scale of the previous pressure]. */
  guessTrend: 'vec2',
} as const;

export type LevelUniforms = UniformsOf<typeof UNIFORM_TYPES>;

export function createLevelUniforms(): LevelUniforms {
  return createUniforms(UNIFORM_TYPES);
}

export type LevelKind = 'fine' | 'coarse';

/**
 * The linear system of a level, in one word per cell. Bits 0 to 5 are the liquid fraction. Bits 6 to 13 are a small
 * float: the surface's Dirichlet coefficient on the fine level, and the surface area inside the cell on a coarse one.
 * The rest is the upper part of a float: the error after the first Jacobi sweep. That sweep starts from 0, so its result
 * is the residual over a divisor, and needs no pass of its own.
 */
export function createLevelGlsl(kind: LevelKind): string {
  return guardGlsl(
    'LEVEL_GLSL',
    /* glsl */ `
${SOLIDS_GLSL}
#define LEVEL_SIZE ${kind === 'fine' ? 'GRID_SIZE' : 'int(levelSize)'}
const bool IS_FINE_LEVEL = ${kind === 'fine'};
// The weights of the Jacobi sweeps before and after the coarser level's correction.
const vec2 FINE_SWEEP_WEIGHTS = vec2(1.5, 0.6);
const vec2 COARSE_SWEEP_WEIGHTS = vec2(2.8, 0.95);
const uint FRACTION_MASK = 63u;
const uint LIQUID_BIT = 32u;
const uint ERROR_MASK = 0xffffc000u;
const float SURFACE_OFFSET = 0.0625;

ivec4 decodeFractionCode(uvec4 words) {
  return ivec4(words & FRACTION_MASK);
}

// values in liquid cells, and 0 in the others.
vec4 maskLiquid(uvec4 words, vec4 values) {
  return mix(values, vec4(0.0), equal(words & LIQUID_BIT, uvec4(0)));
}

vec4 decodeSurface(uvec4 words) {
  return uintBitsToFloat(((words & 0x3fc0u) << 13) + floatBitsToUint(SURFACE_OFFSET)) - SURFACE_OFFSET;
}

uvec4 encodeFirstError(vec4 error) {
  return (floatBitsToUint(error) + (~ERROR_MASK >> 1)) & ERROR_MASK;
}

vec4 decodeFirstError(uvec4 words) {
  return uintBitsToFloat(words & ERROR_MASK);
}

// The part of the diagonal that ties a cell to p = 0. On a coarse level, surface hidden inside the cell counts too.
vec4 decodeDirichlet(uvec4 words, bool isFine) {
  vec4 surface = decodeSurface(words);
  if (isFine) return surface;
  vec4 fraction = vec4(decodeFractionCode(words | LIQUID_BIT)) / float(FRACTION_MASK);
  return 1.2 * max(surface, sqrt(surface)) / (fraction - 0.4);
}

// Closed faces keep a small weight, which extends the error smoothly into solids for prolongation.
vec4 getLinkWeight(vec4 aperture) {
  return IS_PLAIN_TANK ? aperture : max(aperture, 1e-3);
}

vec4 sumLinkWeights(vec4 apertures[6]) {
  vec4 sum = vec4(0.0);
  ${unrollLoop('side', 6, 'sum += getLinkWeight(apertures[side]);')}
  return sum;
}

// A coarse cell that is nearly closed would answer its residual with a large error, which prolongation then spreads to
// open neighbours. It takes a share in proportion to its apertures.
vec4 computeResidualShare(vec4 weightSum, bool isFine) {
  return isFine || IS_PLAIN_TANK ? vec4(1.0) : min(weightSum / 3.0, 1.0);
}

vec4 computeFirstDivisor(uvec4 words, vec4 weightSum, bool isFine) {
  return weightSum / (isFine ? FINE_SWEEP_WEIGHTS : COARSE_SWEEP_WEIGHTS).x + decodeDirichlet(words, isFine);
}

// The cell's share of its residual.
vec4 decodeResidual(uvec4 words, vec4 weightSum, bool isFine) {
  return decodeFirstError(words) * computeFirstDivisor(words, weightSum, isFine);
}

uvec4 encodeSystem(vec4 residual, vec4 surface, ivec4 fractionCode, vec4 weightSum, bool isFine) {
  ivec4 surfaceCode = (floatBitsToInt(surface + SURFACE_OFFSET) - floatBitsToInt(SURFACE_OFFSET) + (1 << 18)) >> 19;
  uvec4 words = uvec4((min(surfaceCode, 255) << 6) | fractionCode);
  vec4 error = residual * computeResidualShare(weightSum, isFine) / computeFirstDivisor(words, weightSum, isFine);
  return words | encodeFirstError(maskLiquid(words, error));
}

// Each air neighbour adds at least its link: it may be a separating cell, or hold a coarse level's surface.
vec4 computeDirichlet(uvec4 words, vec4 airWeightSum, bool isFine) {
  return max(decodeDirichlet(words, isFine), airWeightSum);
}

// Returns a column's words. sums holds the weight of all its links, that of the links to liquid, and its Dirichlet part.
uvec4 fetchSystemStencil(usampler2D system, usampler2D apertureWords, ivec3 base, int size, out uvec4 sides[6], out vec4 apertures[6], out mat3x4 sums) {
  uvec4 words = fetchColumnStencil(system, base, size, sides);
  fetchSideApertures(apertureWords, base, size, apertures);
  vec4 weightSum = sumLinkWeights(apertures);
  vec4 liquidWeightSum = vec4(0.0);
  ${unrollLoop('side', 6, 'liquidWeightSum += maskLiquid(sides[side], getLinkWeight(apertures[side]));')}
  sums = mat3x4(weightSum, liquidWeightSum, computeDirichlet(words, weightSum - liquidWeightSum, IS_FINE_LEVEL));
  return words;
}`,
  );
}
