import { unrollLoop } from '../../gpu/glsl';
import { createLevelGlsl, type LevelKind } from './levels';

/** Sums what the first sweep leaves of the bound level's residual into the next coarser level. */
function createRestrictionGlsl(kind: LevelKind): string {
  const addChild = 'addChild(getChildBase(base, childIndex), childIndex);';
  return /* glsl */ `
${createLevelGlsl(kind)}
// The exact factor is ½. The coarse sweeps over-correct slightly, which a smaller one offsets.
const float RESIDUAL_FACTOR = IS_FINE_LEVEL ? 0.5 : 0.46;
// The surface absorbs part of the residual of a cell next to it.
const float SURFACE_ABSORPTION = 0.3;
out uvec4 systemWords;

vec4 residualSum = vec4(0.0);
vec4 fractionSum = vec4(0.0);
vec4 areaSum = vec4(0.0);

vec4 sumIntoParent(vec4 values, int childIndex) {
  return alignWithParent(values.xz + values.yw, childIndex);
}

void addChild(ivec3 child, int childIndex) {
  uvec4 sides[6];
  vec4 apertures[6];
  mat3x4 sums;
  uvec4 words = fetchSystemStencil(levelSystem, levelApertures, child, LEVEL_SIZE, sides, apertures, sums);
  vec4 weightSum = sums[0], liquidWeightSum = sums[1], dirichlet = sums[2];
  vec4 residual = decodeResidual(words, weightSum, IS_FINE_LEVEL) / computeResidualShare(weightSum, IS_FINE_LEVEL);
  residual -= (liquidWeightSum + dirichlet) * decodeFirstError(words);
  ${unrollLoop('side', 6, 'residual += getLinkWeight(apertures[side]) * decodeFirstError(sides[side]);')}
  residualSum += sumIntoParent(maskLiquid(words, residual) / (1.0 + SURFACE_ABSORPTION * dirichlet), childIndex);
  areaSum += sumIntoParent(IS_FINE_LEVEL ? maskLiquid(words, min(dirichlet, 1.0)) : decodeSurface(words), childIndex);
  fractionSum += sumIntoParent(vec4(decodeFractionCode(words)), childIndex);
}

void shadeTexel(ivec3 base) {
  int size = LEVEL_SIZE >> 1;
  ${kind === 'fine' ? unrollLoop('childIndex', 8, addChild) : `for (int childIndex = 0; childIndex < 8; childIndex++) ${addChild}`}
  ivec4 fractionCode = ivec4(fractionSum / 8.0 + 0.5) * ivec4(lessThan(base.y + COLUMN_OFFSETS, ivec4(size)));
  vec4 apertures[6];
  fetchSideApertures(coarserApertures, base, size, apertures);
  systemWords = encodeSystem(RESIDUAL_FACTOR * residualSum, areaSum / 4.0, fractionCode, sumLinkWeights(apertures), false);
}`;
}

export const FINE_RESTRICTION_GLSL = createRestrictionGlsl('fine');

export const COARSE_RESTRICTION_FRAGMENT = /* glsl */ `
${createRestrictionGlsl('coarse')}

void main() {
  shadeTexel(getColumnBase(gl_FragCoord.xy, LEVEL_SIZE >> 1));
}`;
