import { createLevelGlsl } from './levels';

/** The coarsest level is at most 16 columns. Each fragment solves all of it by over-relaxation and keeps its own. */
export function createCoarsestFragment(size: number): string {
  return /* glsl */ `
${createLevelGlsl('coarse')}
const int SIZE = ${size};
const int COLUMN_COUNT = SIZE * SIZE;
const int SWEEP_COUNT = 10;
const float OVER_RELAXATION = 1.45;
out uvec4 errorWords;

ivec3 getBase(int index) {
  return ivec3(index % SIZE, 0, index / SIZE);
}

int getIndex(ivec3 base) {
  ivec3 wrapped = wrapCell(base, SIZE);
  return wrapped.x + SIZE * wrapped.z;
}

void main() {
  vec4 errors[COLUMN_COUNT];
  vec4 inverseDiagonals[COLUMN_COUNT];
  float residualSum = 0.0;
  int columnCount = LEVEL_SIZE * LEVEL_SIZE; // Not a constant, so that the compiler keeps the loops.
  for (int index = 0; index < columnCount; index++) {
    vec4 weights[6];
    errors[index] = vec4(0.0);
    inverseDiagonals[index] = buildStencil(getBase(index), weights);
    residualSum += dot(fetchSweepResidual(getBase(index)), vec4(1.0));
  }
  // Without a surface or an outflow the system is singular, and has a solution only for a residual of mean 0.
  float meanResidual = sealedFlag * residualSum / float(SIZE * COLUMN_COUNT);

  for (int update = 0; update < SWEEP_COUNT * columnCount; update++) {
    int index = update % COLUMN_COUNT;
    ivec3 base = getBase(index);
    vec4 inverseDiagonal = inverseDiagonals[index];
    vec4 lateral = fetchSweepResidual(base) - meanResidual * step(inverseDiagonal, vec4(1.0));
    lateral += fetchLinkWeights(base, 0) * errors[getIndex(base - STEP_X)];
    lateral += fetchLinkWeights(base, 1) * errors[getIndex(base + STEP_X)];
    lateral += fetchLinkWeights(base, 4) * errors[getIndex(base - STEP_Z)];
    lateral += fetchLinkWeights(base, 5) * errors[getIndex(base + STEP_Z)];
    vec4 error = errors[index];
    for (int parity = 0; parity < 2; parity++) {
      vec2 ends = periodicAxes.y > 0.0 ? vec2(error[SIZE - 1], error.x) : vec2(error.x, error[SIZE - 1]);
      vec4 above = error.yzww;
      above[SIZE - 1] = ends.y;
      vec4 sum = lateral + fetchLinkWeights(base, 2) * vec4(ends.x, error.xyz) + fetchLinkWeights(base, 3) * above;
      error += vec4(equal(COLUMN_OFFSETS & 1, ivec4(parity))) * OVER_RELAXATION * (sum * inverseDiagonal - error);
    }
    errors[index] = error;
  }
  errorWords = floatBitsToUint(errors[getIndex(getColumnBase(gl_FragCoord.xy, SIZE))]);
}`;
}
