import { createLevelGlsl, type LevelKind } from './levels';
import { GUESS_GLSL } from './residual';

function createSweepGlsl(kind: LevelKind): string {
  return /* glsl */ `
${createLevelGlsl(kind)}
// Chebyshev weights for the eigenvalues from 1/3 to 2, which the coarser level cannot represent.
const float FIRST_SWEEP_WEIGHT = 1.7;
const float SECOND_SWEEP_WEIGHT = 0.57;

ivec3 getLevelBase() {
  return ${kind === 'fine' ? 'getTileCell()' : 'getColumnBase(gl_FragCoord.xy, LEVEL_SIZE)'};
}

// A weighted Jacobi sweep. A cell very near the surface is almost independent of its neighbours, and takes weight 1.
vec4 relaxError(ivec3 base, vec4 error, vec4 sideErrors[6], float sweepWeight) {
  vec4 weights[6];
  vec4 inverseDiagonal = buildStencil(base, weights);
  vec4 sum = fetchSweepResidual(base);
  for (int side = 0; side < 6; side++) sum += weights[side] * sideErrors[side];
  vec4 solved = sum * inverseDiagonal;
  return mix(error + sweepWeight * (solved - error), solved, lessThan(inverseDiagonal, vec4(0.1)));
}

vec4 smoothStoredError(ivec3 base) {
  uvec4 sideWords[6];
  fetchSides(levelErrors, base, LEVEL_SIZE, sideWords);
  vec4 sideErrors[6];
  for (int side = 0; side < 6; side++) sideErrors[side] = uintBitsToFloat(sideWords[side]);
  return relaxError(base, fetchColumnValues(levelErrors, base, LEVEL_SIZE), sideErrors, SECOND_SWEEP_WEIGHT);
}`;
}

/**
 * Interpolates the coarser level's error and sweeps once. A fine value is the mean of its parent and of the parent's
 * three nearest neighbours, which is exact for linear functions.
 */
function createProlongationGlsl(kind: LevelKind): string {
  return /* glsl */ `
${createSweepGlsl(kind)}

// The two parents of a fine column, with the coarse cell below and the one above them.
vec4 fetchParents(ivec3 parent) {
  int size = LEVEL_SIZE >> 1;
  bool isLowerPair = (parent.y & 2) == 0;
  vec4 column = fetchColumnValues(levelErrors, parent, size);
  ivec3 outerCell = ivec3(parent.x, isLowerPair ? parent.y - 1 : min(parent.y + 2, size), parent.z);
  float outer = uintBitsToFloat(fetchWord(levelErrors, outerCell, size));
  vec4 values = isLowerPair ? vec4(outer, column.xyz) : vec4(column.yzw, outer);
  values.z = parent.y + 1 < size ? values.z : outer;
  values.w = isLowerPair && parent.y + 2 >= size ? values.z : values.w;
  return values;
}

uvec4 prolongError(ivec3 base) {
  ivec3 parent = base >> 1;
  ivec3 nearX = (2 * (base.x & 1) - 1) * STEP_X;
  ivec3 nearZ = (2 * (base.z & 1) - 1) * STEP_Z;
  vec4 own = 0.25 * fetchParents(parent);
  vec4 besideX = 0.25 * fetchParents(parent + nearX);
  vec4 besideZ = 0.25 * fetchParents(parent + nearZ);
  bool isLowerPair = (parent.y & 2) == 0;
  mat3x4 others = 0.25 * mat3x4(
    fetchColumnValues(levelErrors, parent - nearX, LEVEL_SIZE >> 1),
    fetchColumnValues(levelErrors, parent - nearZ, LEVEL_SIZE >> 1),
    fetchColumnValues(levelErrors, parent + nearX + nearZ, LEVEL_SIZE >> 1)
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
  return floatBitsToUint(relaxError(base, error, sideErrors, FIRST_SWEEP_WEIGHT));
}`;
}

export function createProlongationFragment(kind: LevelKind): string {
  return /* glsl */ `
${createProlongationGlsl(kind)}
out uvec4 errorWords;

void main() {
  errorWords = prolongError(getLevelBase());
}`;
}

/** Prolongation and both sweeps. On a small level, repeating the first sweep for each neighbour costs less than a pass. */
export const SMALL_LEVEL_FRAGMENT = /* glsl */ `
${createProlongationGlsl('coarse')}
out uvec4 errorWords;

void main() {
  ivec3 base = getLevelBase();
  vec4 sideErrors[6];
  vec4 error = vec4(0.0);
  for (int side = 0; side < 6; side++) sideErrors[side] = error;
  int sideCount = min(LEVEL_SIZE, 6); // Not a constant, so that the compiler keeps the loop.
  for (int side = -1; side < sideCount; side++) {
    ivec3 offset = ivec3(equal(ivec3(side >> 1), ivec3(0, 1, 2))) * (2 * (side & 1) - 1);
    offset.y = side == 3 ? min(4, LEVEL_SIZE - base.y) : offset.y;
    ivec3 cell = wrapCell(base + offset, LEVEL_SIZE);
    vec4 column = uintBitsToFloat(prolongError(cell & ivec3(-1, -4, -1)));
    float nearest = column[cell.y & 3];
    vec4 above = mix(vec4(nearest), error.yzww, lessThan(COLUMN_OFFSETS + 1, ivec4(offset.y)));
    if (side < 0) error = column;
    else sideErrors[side] = side == 2 ? vec4(nearest, error.xyz) : side == 3 ? above : column;
  }
  errorWords = floatBitsToUint(relaxError(base, error, sideErrors, SECOND_SWEEP_WEIGHT));
}`;

export const COARSE_SMOOTHING_FRAGMENT = /* glsl */ `
${createSweepGlsl('coarse')}
out uvec4 errorWords;

void main() {
  errorWords = floatBitsToUint(smoothStoredError(getLevelBase()));
}`;

/** The last sweep of a cycle adds the error to the guess, and makes the next guess. */
export const CORRECTION_FRAGMENT = /* glsl */ `
${createSweepGlsl('fine')}
${GUESS_GLSL}
layout(location = 0) out uvec4 pressureWords;
layout(location = 1) out uvec4 guessWords;

uvec4 constrainPressure(ivec3 base, vec4 pressure) {
  vec4 isOpen = step(1e-3, fetchCapacity(base));
  vec4 isUnknown = isOpen * maskLiquid(fetchColumn(levelCoefficients, base, GRID_SIZE));
  return floatBitsToUint(isUnknown * mix(pressure, max(pressure, 0.0), canSeparate(base)));
}

void main() {
  ivec3 base = getLevelBase();
  vec4 guess = transformGuess(fetchColumn(pressureGuess, base, GRID_SIZE));
  vec4 error = smoothStoredError(base);
  pressureWords = constrainPressure(base, guess + error);
  vec4 trend = guess + error - guessTrend.y * fetchColumnValues(pressureField, base, GRID_SIZE);
  vec4 largestTrend = length(gravityVector) * CELL_SIZE + 0.1 * abs(guess); // An impact does not repeat.
  trend = guessTrend.x * clamp(trend, -largestTrend, largestTrend);
  guessWords = constrainPressure(base, guess + guessGain * error + trend);
}`;
