import { createLevelGlsl, type LevelKind } from './levels';

/** Sums the bound level into the next coarser one. The surface absorbs part of the residual of a cell next to it. */
export function createRestrictionFragment(kind: LevelKind): string {
  return /* glsl */ `
${createLevelGlsl(kind)}
layout(location = 0) out uvec4 residualWords;
layout(location = 1) out uvec4 coefficientWords;

vec4 sumIntoParent(vec4 values, int childIndex) {
  return alignWithParent(values.xz + values.yw, childIndex);
}

void main() {
  ivec3 base = getColumnBase(gl_FragCoord.xy, LEVEL_SIZE >> 1);
  vec4 residual = vec4(0.0);
  vec4 fraction = vec4(0.0);
  vec4 area = vec4(0.0);
  for (int childIndex = 0; childIndex < 8; childIndex++) {
    ivec3 child = getChildBase(base, childIndex);
    uvec4 coefficients = fetchColumn(levelCoefficients, child, LEVEL_SIZE);
    vec4 childResidual = fetchColumnValues(levelResiduals, child, LEVEL_SIZE) / (1.0 + 0.5 * computeDirichlet(child));
    vec4 surface = decodeSurface(coefficients);
    residual += sumIntoParent(childResidual, childIndex) / 2.0;
    area += sumIntoParent(IS_FINE_LEVEL ? min(surface, 1.0) : surface, childIndex) / 4.0;
    fraction += sumIntoParent(decodeFraction(coefficients), childIndex) / 8.0;
  }
  fraction *= vec4(lessThan(base.y + COLUMN_OFFSETS, ivec4(LEVEL_SIZE >> 1)));
  residualWords = floatBitsToUint(step(0.5, fraction) * residual);
  coefficientWords = encodeCoefficients(fraction, area);
}`;
}
