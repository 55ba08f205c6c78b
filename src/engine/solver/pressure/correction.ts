import { unrollLoop } from '../../gpu/glsl';
import { createLevelGlsl } from './levels';
import { GUESS_GLSL } from './residual';

/**
 * Adds the coarser level's error to that of the first sweep, and sweeps again. A fine value is the mean of its parent and
 * of the parent's three nearest neighbours, which is exact for linear functions. Needs a level's GLSL and
 * `fetchCoarserErrors`.
 */
export const CORRECTION_GLSL = /* glsl */ `
// The two parents of a fine column, with the coarse cell below and the one above them.
vec4 fetchParents(ivec3 parent) {
  int size = LEVEL_SIZE >> 1;
  bool isLowerPair = (parent.y & 2) == 0;
  vec4 column = fetchCoarserErrors(parent);
  ivec3 outerCell = ivec3(parent.x, isLowerPair ? parent.y - 1 : min(parent.y + 2, size), parent.z);
  float outer = uintBitsToFloat(getCellWord(floatBitsToUint(fetchCoarserErrors(outerCell)), wrapCell(outerCell, size).y));
  vec4 values = isLowerPair ? vec4(outer, column.xyz) : vec4(column.yzw, outer);
  values.z = parent.y + 1 < size ? values.z : outer;
  values.w = isLowerPair && parent.y + 2 >= size ? values.z : values.w;
  return values;
}

vec4 correctError(ivec3 base) {
  ivec3 parent = base >> 1;
  ivec3 nearX = (2 * (base.x & 1) - 1) * STEP_X;
  ivec3 nearZ = (2 * (base.z & 1) - 1) * STEP_Z;
  vec4 own = 0.25 * fetchParents(parent);
  vec4 besideX = 0.25 * fetchParents(parent + nearX);
  vec4 besideZ = 0.25 * fetchParents(parent + nearZ);
  bool isLowerPair = (parent.y & 2) == 0;
  mat3x4 others = 0.25 * mat3x4(
    fetchCoarserErrors(parent - nearX),
    fetchCoarserErrors(parent - nearZ),
    fetchCoarserErrors(parent + nearX + nearZ)
  );
  vec4 oppositeX = isLowerPair ? others[0].xxyy : others[0].zzww;
  vec4 oppositeZ = isLowerPair ? others[1].xxyy : others[1].zzww;
  vec4 diagonal = isLowerPair ? others[2].xxyy : others[2].zzww;

  vec4 vertical = own.yyzz + own.xzyw;
  vec4 error = vertical + besideX.yyzz + besideZ.yyzz;
  vec4 siblingX = vertical + oppositeX + besideZ.yyzz;
  vec4 siblingZ = vertical + besideX.yyzz + oppositeZ;
  vec4 outerX = besideX.yyzz + besideX.xzyw + own.yyzz + diagonal;
  vec4 outerZ = besideZ.yyzz + besideZ.xzyw + own.yyzz + diagonal;
  vec2 ends = own.xw + own.yz + besideX.xw + besideZ.xw;
  vec4 sideErrors[6];
  sideErrors[0] = nearX.x < 0 ? outerX : siblingX;
  sideErrors[1] = nearX.x < 0 ? siblingX : outerX;
  sideErrors[2] = vec4(ends.x, error.xyz);
  sideErrors[3] = vec4(error.yzw, ends.y);
  sideErrors[4] = nearZ.z < 0 ? outerZ : siblingZ;
  sideErrors[5] = nearZ.z < 0 ? siblingZ : outerZ;

  uvec4 words = fetchColumn(levelSystem, base, LEVEL_SIZE);
  uvec4 sides[6];
  fetchSides(levelSystem, base, LEVEL_SIZE, sides);
  vec4 weightSum = sumLinkWeights(levelApertures, base, LEVEL_SIZE);
  vec4 liquidWeightSum = sumLiquidWeights(base, sides);
  vec4 dirichlet = computeDirichlet(words, weightSum - liquidWeightSum, IS_FINE_LEVEL);
  error += decodeFirstError(words);
  vec4 residual = decodeResidual(words, weightSum, IS_FINE_LEVEL) - (liquidWeightSum + dirichlet) * error;
  ${unrollLoop(
    'side',
    6,
    /* glsl */ `
    vec4 sideError = maskLiquid(sides[side], sideErrors[side]) + decodeFirstError(sides[side]);
    residual += fetchLinkWeights(levelApertures, base, side, LEVEL_SIZE) * sideError;`,
  )}
  float sweepWeight = (IS_FINE_LEVEL ? FINE_SWEEP_WEIGHTS : COARSE_SWEEP_WEIGHTS).y;
  return maskLiquid(words, error + residual / max(liquidWeightSum / sweepWeight + dirichlet, 1e-3));
}`;

const STORED_ERRORS_GLSL = /* glsl */ `
vec4 fetchCoarserErrors(ivec3 cell) {
  return fetchColumnValues(coarserErrors, cell, LEVEL_SIZE >> 1);
}`;

export const COARSE_CORRECTION_FRAGMENT = /* glsl */ `
${createLevelGlsl('coarse')}
${STORED_ERRORS_GLSL}
${CORRECTION_GLSL}
out uvec4 errorWords;

void main() {
  errorWords = floatBitsToUint(correctError(getColumnBase(gl_FragCoord.xy, LEVEL_SIZE)));
}`;

/** The last pass of a cycle adds the error to the guess, and makes the next guess. */
export const PRESSURE_CORRECTION_FRAGMENT = /* glsl */ `
${createLevelGlsl('fine')}
${STORED_ERRORS_GLSL}
${CORRECTION_GLSL}
${GUESS_GLSL}
layout(location = 0) out uvec4 pressureWords;
layout(location = 1) out uvec4 guessWords;

uvec4 constrainPressure(ivec3 base, vec4 pressure) {
  vec4 isOpen = step(1e-3, fetchCapacity(base));
  vec4 isUnknown = maskLiquid(fetchColumn(levelSystem, base, GRID_SIZE), isOpen);
  return floatBitsToUint(isUnknown * mix(pressure, max(pressure, 0.0), canSeparate(base)));
}

void shadeTexel(ivec3 base) {
  vec4 guess = transformGuess(fetchColumn(pressureGuess, base, GRID_SIZE));
  vec4 error = correctError(base);
  pressureWords = constrainPressure(base, guess + error);
  vec4 trend = guess + error - guessTrend.y * fetchColumnValues(pressureField, base, GRID_SIZE);
  vec4 largestTrend = rippleSpeed * rippleSpeed + 0.1 * abs(guess); // An impact does not repeat.
  trend = guessTrend.x * clamp(trend, -largestTrend, largestTrend);
  guessWords = constrainPressure(base, guess + guessGain * error + trend);
}`;
