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
  levelResiduals: 'usampler2D',
  levelCoefficients: 'usampler2D',
  levelApertures: 'usampler2D',
  levelErrors: 'usampler2D',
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
 * The operator of the bound level. A coefficient word holds the cell's liquid fraction in its low 16 bits. Its high 16
 * bits are the upper half of a float: the surface's Dirichlet coefficient on the fine level, and the surface area
 * inside the cell on a coarse one.
 */
export function createLevelGlsl(kind: LevelKind): string {
  return guardGlsl(
    'LEVEL_GLSL',
    /* glsl */ `
${SOLIDS_GLSL}
#define LEVEL_SIZE ${kind === 'fine' ? 'GRID_SIZE' : 'int(levelSize)'}
const bool IS_FINE_LEVEL = ${kind === 'fine'};

uvec4 encodeCoefficients(vec4 fraction, vec4 surface) {
  return (floatBitsToUint(surface) & 0xffff0000u) | uvec4(ivec4(32768.0 * fraction));
}

vec4 decodeFraction(uvec4 coefficients) {
  return vec4(ivec4(coefficients & 0xffffu)) / 32768.0;
}

vec4 decodeSurface(uvec4 coefficients) {
  return uintBitsToFloat(coefficients & 0xffff0000u);
}

vec4 maskLiquid(uvec4 coefficients) {
  return step(0.5, decodeFraction(coefficients));
}

// Closed faces keep a small weight, which extends the error smoothly into solids for prolongation.
vec4 fetchLinkWeights(ivec3 base, int side) {
  if (IS_FINE_LEVEL) return max(fetchSideApertures(base, side), 1e-3);
  return max(decodeApertures(fetchColumn(levelApertures, base, LEVEL_SIZE), side), 1e-3);
}

// A coarse cell that is nearly closed would answer its residual with a large error, which prolongation then spreads to
// open neighbours. It takes a share in proportion to its apertures.
vec4 fetchSweepResidual(ivec3 base) {
  vec4 openness = vec4(0.0);
  for (int side = 0; side < 6; side++) openness += fetchLinkWeights(base, side) / 3.0;
  return fetchColumnValues(levelResiduals, base, LEVEL_SIZE) * (IS_FINE_LEVEL ? vec4(1.0) : min(openness, 1.0));
}

// The part of the diagonal that ties a cell to p = 0. On a coarse level, surface hidden inside the cell counts too.
vec4 computeDirichlet(ivec3 base) {
  uvec4 own = fetchColumn(levelCoefficients, base, LEVEL_SIZE);
  vec4 surface = decodeSurface(own);
  if (IS_FINE_LEVEL) return surface;
  uvec4 sides[6];
  fetchSides(levelCoefficients, base, LEVEL_SIZE, sides);
  vec4 sum = vec4(0.0);
  ${unrollLoop(
    'side',
    6,
    /* glsl */ `
    vec4 liquidShare = max(decodeFraction(own) - 0.5 + decodeFraction(sides[side]), 0.02);
    sum += (1.0 - maskLiquid(sides[side])) * fetchLinkWeights(base, side) / liquidShare;`,
  )}
  return max(sum, 2.0 * max(surface, sqrt(surface)));
}

// Returns the inverse diagonal, which is 0 outside the liquid, and the weight of each liquid neighbour.
vec4 buildStencil(ivec3 base, out vec4 weights[6]) {
  uvec4 sides[6];
  fetchSides(levelCoefficients, base, LEVEL_SIZE, sides);
  vec4 diagonal = computeDirichlet(base);
  ${unrollLoop(
    'side',
    6,
    /* glsl */ `
    weights[side] = maskLiquid(sides[side]) * fetchLinkWeights(base, side);
    diagonal += weights[side];`,
  )}
  return maskLiquid(fetchColumn(levelCoefficients, base, LEVEL_SIZE)) / max(diagonal, 1e-3);
}`,
  );
}
