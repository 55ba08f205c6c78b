import { unrollLoop } from '../../gpu/glsl';
import { CORRECTION_GLSL, PARENT_COUNT } from './correction';
import { createLevelGlsl } from './levels';

/** Up to this edge, repeating the coarser levels' work in each fragment of a level costs less than a pass. */
export const MAX_SINGLE_PASS_SIZE = 12;

/** The indices wrap on both axes, so that they are constants: a link across a wall has no weight. */
function sumLateralSides(arrayName: string): string {
  return /* glsl */ `getWeights(index, 0) * ${arrayName}[index - index % SIZE + (index + SIZE - 1) % SIZE]
    + getWeights(index, 1) * ${arrayName}[index - index % SIZE + (index + 1) % SIZE]
    + getWeights(index, 4) * ${arrayName}[(index + SIZE * (SIZE - 1)) % (SIZE * SIZE)]
    + getWeights(index, 5) * ${arrayName}[(index + SIZE) % (SIZE * SIZE)]`;
}

/** Solves the coarsest level, of edge `size`, by over-relaxation, and corrects each level up to MAX_SINGLE_PASS_SIZE. */
export function createCoarsestFragment(size: number): string {
  const repeatForColumns = (body: string): string => unrollLoop('index', size ** 2, body);
  return /* glsl */ `
${createLevelGlsl('coarse')}
${CORRECTION_GLSL}
const int SIZE = ${size};
const int SWEEP_COUNT = 10;
const float OVER_RELAXATION = 1.45;
out uvec4 errorWords;

uvec4 coarsestApertureWords[SIZE * SIZE];
vec4 solvedErrors[SIZE * SIZE];

ivec3 getBase(int index) {
  return ivec3(index % SIZE, 0, index / SIZE);
}

vec4 getWeights(int index, int side) {
  return getLinkWeight(getSideApertures(coarsestApertureWords[index], getBase(index), SIZE, side));
}

vec4 sumVerticalSides(int index, vec4 values) {
  vec4 above = values.yzwx;
  above[SIZE - 1] = values.x;
  return getWeights(index, 2) * vec4(values[SIZE - 1], values.xyz) + getWeights(index, 3) * above;
}

// Updates the even cells of a column, and then the odd ones.
vec4 relaxColumn(int index, vec4 error, vec4 source, vec4 inverseDiagonal) {
  error.xz += OVER_RELAXATION * ((source + sumVerticalSides(index, error)) * inverseDiagonal - error).xz;
  error.yw += OVER_RELAXATION * ((source + sumVerticalSides(index, error)) * inverseDiagonal - error).yw;
  return error;
}

void solveCoarsestLevel() {
  vec4 isLiquid[SIZE * SIZE], residuals[SIZE * SIZE], inverseDiagonals[SIZE * SIZE], errors[SIZE * SIZE];
  uvec4 words[SIZE * SIZE];
  vec4 residualSum = vec4(0.0);
  ${repeatForColumns(/* glsl */ `
    words[index] = fetchColumn(coarsestSystem, getBase(index), SIZE);
    coarsestApertureWords[index] = fetchColumn(coarsestApertures, getBase(index), SIZE);
    isLiquid[index] = maskLiquid(words[index], vec4(1.0));`)}
  ${repeatForColumns(/* glsl */ `
    vec4 weightSum = vec4(0.0);
    ${unrollLoop('side', 6, 'weightSum += getWeights(index, side);')}
    vec4 liquidWeightSum = ${sumLateralSides('isLiquid')} + sumVerticalSides(index, isLiquid[index]);
    vec4 diagonal = liquidWeightSum + computeDirichlet(words[index], weightSum - liquidWeightSum, false);
    inverseDiagonals[index] = isLiquid[index] / diagonal;
    residuals[index] = decodeResidual(words[index], weightSum, false);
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
}

vec4 correctSecondLevel(usampler2D system, usampler2D apertureWords, ivec3 base) {
  vec4 parents[PARENT_COUNT];
  ${unrollLoop(
    'index',
    PARENT_COUNT,
    /* glsl */ `
    ivec3 cell = getParentCell(base, 2 * SIZE, index);
    parents[index] = solvedErrors[cell.x + SIZE * cell.z];`,
  )}
  return correctError(system, apertureWords, 2 * SIZE, base, parents);
}

vec4 correctThirdLevel(ivec3 base) {
  vec4 parents[PARENT_COUNT];
  ${unrollLoop('index', PARENT_COUNT, 'parents[index] = vec4(0.0);')}
  int parentCount = min(LEVEL_SIZE, PARENT_COUNT); // Not a constant, so that the compiler keeps the loop.
  for (int index = 0; index < parentCount; index++) {
    parents[index] = correctSecondLevel(coarserSystem, coarserApertures, getParentCell(base, 4 * SIZE, index) & ivec3(-1, -4, -1));
  }
  return correctError(levelSystem, levelApertures, 4 * SIZE, base, parents);
}

void main() {
  solveCoarsestLevel();
  ivec3 base = getColumnBase(gl_FragCoord.xy, LEVEL_SIZE);
  errorWords = floatBitsToUint(${4 * size <= MAX_SINGLE_PASS_SIZE ? 'correctThirdLevel(base)' : 'correctSecondLevel(levelSystem, levelApertures, base)'});
}`;
}
