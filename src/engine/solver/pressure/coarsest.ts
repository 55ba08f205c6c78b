import { unrollLoop } from '../../gpu/glsl';
import { createLevelGlsl } from './levels';
import { CORRECTION_GLSL } from './correction';

/** The indices wrap on both axes, so that they are constants: a link across a wall has no weight. */
function sumLateralSides(arrayName: string): string {
  return /* glsl */ `fetchWeights(index, 0) * ${arrayName}[index - index % SIZE + (index + SIZE - 1) % SIZE]
    + fetchWeights(index, 1) * ${arrayName}[index - index % SIZE + (index + 1) % SIZE]
    + fetchWeights(index, 4) * ${arrayName}[(index + SIZE * (SIZE - 1)) % (SIZE * SIZE)]
    + fetchWeights(index, 5) * ${arrayName}[(index + SIZE) % (SIZE * SIZE)]`;
}

/**
 * Corrects the level above the coarsest. The coarsest is at most 16 columns, so each fragment solves all of it by
 * over-relaxation, which costs less than a pass.
 */
export function createCoarsestFragment(size: number): string {
  const repeatForColumns = (body: string): string => unrollLoop('index', size ** 2, body);
  return /* glsl */ `
${createLevelGlsl('coarse')}
const int SIZE = ${size};
const int SWEEP_COUNT = 10;
const float OVER_RELAXATION = 1.45;
out uvec4 errorWords;

vec4 solvedErrors[SIZE * SIZE];

ivec3 getBase(int index) {
  return ivec3(index % SIZE, 0, index / SIZE);
}

vec4 fetchCoarserErrors(ivec3 cell) {
  ivec3 wrapped = wrapCell(cell, SIZE);
  return solvedErrors[wrapped.x + SIZE * wrapped.z];
}
${CORRECTION_GLSL}

vec4 fetchWeights(int index, int side) {
  return fetchLinkWeights(coarserApertures, getBase(index), side, SIZE);
}

vec4 sumVerticalSides(int index, vec4 values) {
  vec4 above = values.yzwx;
  above[SIZE - 1] = values.x;
  return fetchWeights(index, 2) * vec4(values[SIZE - 1], values.xyz) + fetchWeights(index, 3) * above;
}

uvec4 fetchWords(int index) {
  return fetchColumn(coarserSystem, getBase(index), SIZE);
}

// Updates the even cells of a column, and then the odd ones.
vec4 relaxColumn(int index, vec4 error, vec4 source, vec4 inverseDiagonal) {
  error.xz += OVER_RELAXATION * ((source + sumVerticalSides(index, error)) * inverseDiagonal - error).xz;
  error.yw += OVER_RELAXATION * ((source + sumVerticalSides(index, error)) * inverseDiagonal - error).yw;
  return error;
}

void main() {
  vec4 isLiquid[SIZE * SIZE], residuals[SIZE * SIZE], inverseDiagonals[SIZE * SIZE], errors[SIZE * SIZE];
  vec4 residualSum = vec4(0.0);
  ${repeatForColumns('isLiquid[index] = maskLiquid(fetchWords(index), vec4(1.0));')}
  ${repeatForColumns(/* glsl */ `
    vec4 weightSum = sumLinkWeights(coarserApertures, getBase(index), SIZE);
    vec4 liquidWeightSum = ${sumLateralSides('isLiquid')} + sumVerticalSides(index, isLiquid[index]);
    vec4 diagonal = liquidWeightSum + computeDirichlet(fetchWords(index), weightSum - liquidWeightSum, false);
    inverseDiagonals[index] = isLiquid[index] / diagonal;
    residuals[index] = decodeResidual(fetchWords(index), weightSum, false);
    residualSum += residuals[index];
    errors[index] = vec4(0.0);`)}
  // Without a surface or an outflow the system is singular, and has a solution only for a residual of mean 0.
  float meanResidual = sealedFlag * dot(residualSum, vec4(1.0 / float(SIZE * SIZE * SIZE)));
  ${repeatForColumns('residuals[index] -= meanResidual * step(inverseDiagonals[index], vec4(1.0));')}

  for (int sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    ${repeatForColumns(
      `errors[index] = relaxColumn(index, errors[index], residuals[index] + ${sumLateralSides('errors')}, inverseDiagonals[index]);`,
    )}
  }
  solvedErrors = errors;
  errorWords = floatBitsToUint(correctError(getColumnBase(gl_FragCoord.xy, LEVEL_SIZE)));
}`;
}
