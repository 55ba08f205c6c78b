import { unrollLoop } from '../../gpu/glsl';
import { createLevelGlsl } from './levels';
import { GUESS_GLSL } from './residual';

export const PARENT_COUNT = 9;

/**
 * Adds the coarser level's error to that of the first sweep, and sweeps again. A fine value is the mean of its parent and
 * of the parent's three nearest neighbours, which is exact for linear functions. Needs a level's GLSL.
 */
export const CORRECTION_GLSL = /* glsl */ `
const int PARENT_COUNT = ${PARENT_COUNT};

// A cell in each coarser column that a column and its neighbours interpolate from: the parent and its nearer neighbours
// along x and z; the cells below or above those three; the farther neighbours; and the diagonal one.
ivec3 getParentCell(ivec3 base, int size, int index) {
  ivec3 parent = base >> 1;
  int outerY = (parent.y & 2) == 0 ? parent.y - 1 : min(parent.y + 2, size >> 1);
  ivec2 steps = index < 6 ? ivec2(equal(ivec2(index % 3), ivec2(1, 2))) : index < 8 ? ivec2(index - 7, 6 - index) : ivec2(1);
  parent.xz += steps * (2 * (base.xz & 1) - 1);
  return wrapCell(ivec3(parent.x, index / 3 == 1 ? outerY : parent.y, parent.z), size >> 1);
}

// The two parents of a column, with the coarse cell below and the one above them.
vec4 alignParents(ivec3 base, int size, vec4 column, vec4 outerColumn) {
  bool isLowerPair = (base.y & 4) == 0;
  float outer = uintBitsToFloat(getCellWord(floatBitsToUint(outerColumn), getParentCell(base, size, 3).y));
  vec4 values = isLowerPair ? vec4(outer, column.xyz) : vec4(column.yzw, outer);
  values.z = base.y + 2 < size ? values.z : outer;
  values.w = isLowerPair && base.y + 4 >= size ? values.z : values.w;
  return values;
}

vec4 correctError(usampler2D system, usampler2D apertureWords, int size, ivec3 base, vec4 parents[PARENT_COUNT]) {
  vec4 own = 0.25 * alignParents(base, size, parents[0], parents[3]);
  vec4 nearParentX = 0.25 * alignParents(base, size, parents[1], parents[4]);
  vec4 nearParentZ = 0.25 * alignParents(base, size, parents[2], parents[5]);
  bool isLowerPair = (base.y & 4) == 0;
  vec4 oppositeX = 0.25 * (isLowerPair ? parents[6].xxyy : parents[6].zzww);
  vec4 oppositeZ = 0.25 * (isLowerPair ? parents[7].xxyy : parents[7].zzww);
  vec4 diagonal = 0.25 * (isLowerPair ? parents[8].xxyy : parents[8].zzww);

  vec4 vertical = own.yyzz + own.xzyw;
  vec4 error = vertical + nearParentX.yyzz + nearParentZ.yyzz;
  vec4 siblingX = vertical + oppositeX + nearParentZ.yyzz;
  vec4 siblingZ = vertical + nearParentX.yyzz + oppositeZ;
  vec4 outerX = nearParentX.yyzz + nearParentX.xzyw + own.yyzz + diagonal;
  vec4 outerZ = nearParentZ.yyzz + nearParentZ.xzyw + own.yyzz + diagonal;
  vec2 ends = own.xw + own.yz + nearParentX.xw + nearParentZ.xw;
  vec4 sideErrors[6];
  sideErrors[0] = (base.x & 1) == 0 ? outerX : siblingX;
  sideErrors[1] = (base.x & 1) == 0 ? siblingX : outerX;
  sideErrors[2] = vec4(ends.x, error.xyz);
  sideErrors[3] = vec4(error.yzw, ends.y);
  sideErrors[4] = (base.z & 1) == 0 ? outerZ : siblingZ;
  sideErrors[5] = (base.z & 1) == 0 ? siblingZ : outerZ;

  uvec4 sides[6];
  vec4 apertures[6];
  mat3x4 sums;
  uvec4 words = fetchSystemStencil(system, apertureWords, base, size, sides, apertures, sums);
  vec4 weightSum = sums[0], liquidWeightSum = sums[1], dirichlet = sums[2];
  error += decodeFirstError(words);
  vec4 residual = decodeResidual(words, weightSum, IS_FINE_LEVEL) - (liquidWeightSum + dirichlet) * error;
  ${unrollLoop(
    'side',
    6,
    /* glsl */ `
    vec4 sideError = maskLiquid(sides[side], sideErrors[side]) + decodeFirstError(sides[side]);
    residual += getLinkWeight(apertures[side]) * sideError;`,
  )}
  float sweepWeight = (IS_FINE_LEVEL ? FINE_SWEEP_WEIGHTS : COARSE_SWEEP_WEIGHTS).y;
  return maskLiquid(words, error + residual / max(liquidWeightSum / sweepWeight + dirichlet, 1e-3));
}`;

const BOUND_LEVEL_GLSL = /* glsl */ `
${CORRECTION_GLSL}

vec4 correctBoundLevel(ivec3 base) {
  vec4 parents[PARENT_COUNT];
  ${unrollLoop(
    'index',
    PARENT_COUNT,
    'parents[index] = fetchColumnValues(coarserErrors, getParentCell(base, LEVEL_SIZE, index), LEVEL_SIZE >> 1);',
  )}
  return correctError(levelSystem, levelApertures, LEVEL_SIZE, base, parents);
}`;

export const COARSE_CORRECTION_FRAGMENT = /* glsl */ `
${createLevelGlsl('coarse')}
${BOUND_LEVEL_GLSL}
out uvec4 errorWords;

void main() {
  errorWords = floatBitsToUint(correctBoundLevel(getColumnBase(gl_FragCoord.xy, LEVEL_SIZE)));
}`;

/** The last pass of a cycle adds the error to the guess, and makes the next guess. */
export const PRESSURE_CORRECTION_FRAGMENT = /* glsl */ `
${createLevelGlsl('fine')}
${BOUND_LEVEL_GLSL}
${GUESS_GLSL}
layout(location = 0) out uvec4 pressureWords;
layout(location = 1) out uvec4 guessWords;

uvec4 constrainPressure(vec4 pressure, vec4 isUnknown, vec4 apertures[6]) {
  return floatBitsToUint(isUnknown * mix(pressure, max(pressure, 0.0), canSeparate(apertures)));
}

void shadeTexel(ivec3 base) {
  vec4 apertures[6];
  fetchSideApertures(apertureField, base, GRID_SIZE, apertures);
  vec4 isUnknown = maskLiquid(fetchColumn(levelSystem, base, GRID_SIZE), step(1e-3, computeCapacity(base, apertures)));
  if (isUnknown == vec4(0.0)) return;
  vec4 guess = transformGuess(fetchColumn(pressureGuess, base, GRID_SIZE));
  vec4 error = correctBoundLevel(base);
  pressureWords = constrainPressure(guess + error, isUnknown, apertures);
  vec4 trend = guess + error - guessTrend.y * fetchColumnValues(pressureField, base, GRID_SIZE);
  vec4 largestTrend = rippleSpeed * rippleSpeed + 0.1 * abs(guess); // An impact does not repeat.
  trend = guessTrend.x * clamp(trend, -largestTrend, largestTrend);
  guessWords = constrainPressure(guess + guessGain * error + trend, isUnknown, apertures);
}`;
