import { guardGlsl, unrollLoop } from '../../gpu/glsl';
import { repeatForAxes } from '../grid/cells';
import { FACES_GLSL } from '../grid/faces';
import { SOLIDS_GLSL } from '../scene/solids';
import { SOURCES_GLSL } from '../sources';
import { SURFACE_GLSL } from '../surface';
import { createLevelGlsl } from './levels';

export const GUESS_GLSL = guardGlsl(
  'GUESS_GLSL',
  /* glsl */ `
${SOLIDS_GLSL}

// In a sealed tank the pressure is defined up to a constant, and its mean is removed.
vec4 transformGuess(uvec4 words) {
  return guessScale * (uintBitsToFloat(words) - firstCycleFlag * sealedFlag * readMeanPressure());
}

// Liquid separates from a wall or solid rather than pulling on it, so p ≥ 0 in the cells that touch one.
bvec4 canSeparate(vec4 apertures[6]) {
  vec4 narrowest = vec4(1.0);
  ${unrollLoop('side', 6, 'narrowest = min(narrowest, apertures[side]);')}
  return lessThan(narrowest + floodedFlag, vec4(0.99));
}`,
);

/** The fine level's system: the residual of Δx²·∇²(p/ρ) = Δx²·(∇·u − source)/dt for the guess, and its coefficients. */
export const RESIDUAL_FRAGMENT = /* glsl */ `
${createLevelGlsl('fine')}
${GUESS_GLSL}
${FACES_GLSL}
${SOURCES_GLSL}
${SURFACE_GLSL}
out uvec4 systemWords;

void shadeTexel(ivec3 base) {
  uvec4 sideLevels[6], sideGuesses[6];
  uvec4 levelWords = fetchColumnStencil(nextLevelSetField, base, GRID_SIZE, sideLevels);
  vec4 level = uintBitsToFloat(levelWords);
  vec4 fraction = fetchColumnValues(nextFractionField, base, GRID_SIZE);
  vec4 isLiquid = vec4(ivec4(levelWords >> 31));
  vec4 liquidShare = floodedFlag > 0.0 ? isLiquid : clamp(fraction, 0.5 * isLiquid, max(isLiquid, 0.499));
  ivec4 fractionCode = ivec4(float(FRACTION_MASK) * liquidShare + 0.5);
  systemWords = uvec4(fractionCode);
  if (isLiquid == vec4(0.0)) return;

  vec4 apertures[6];
  fetchSideApertures(apertureField, base, GRID_SIZE, apertures);
  mat3x4 velocity = fetchColumnVelocity(stageField, base);
  // m/s: what must leave the cell, minus what does.
  vec4 imbalance = CELL_SIZE * (computeCapacity(base, apertures) * computeVolumeCorrection(fraction, levelWords) + computeColumnSourceRate(base, apertures));
  ${repeatForAxes(
    (_, step, index) => /* glsl */ `
  imbalance += apertures[${2 * index}] * (velocity[${index}] + readTimeStep() * appliedGravity[${index}])
    - apertures[${2 * index + 1}] * (fetchNextColumnVelocity(stageField, base, ${step}, velocity)[${index}] + readTimeStep() * appliedGravity[${index}]);`,
  )}

  vec4 guess = transformGuess(fetchColumnStencil(pressureGuess, base, GRID_SIZE, sideGuesses));
  vec4 residual = imbalance * CELL_SIZE / readTimeStep();
  vec4 dirichlet = vec4(0.0);
  vec4 liquidLinks = vec4(0.0);
  ${unrollLoop(
    'side',
    6,
    /* glsl */ `
    vec4 aperture = apertures[side];
    vec4 liquidAperture = aperture * vec4(ivec4(sideLevels[side] >> 31));
    liquidLinks += liquidAperture;
    residual += liquidAperture * (transformGuess(sideGuesses[side]) - guess);
    if (isLiquid * (aperture - liquidAperture) != vec4(0.0)) dirichlet += (aperture - liquidAperture) * computeGhostFactor(level, uintBitsToFloat(sideLevels[side]), vec4(getHeightAxis()[side >> 1]));`,
  )}
  residual -= dirichlet * guess;

  uvec4 words = encodeSystem(residual, dirichlet, fractionCode, sumLinkWeights(apertures), true);
  // A cell separates when solving its own equation would make its pressure negative. For this cycle it is then an air
  // cell, whose error is known.
  bvec4 isSeparating = lessThan(isLiquid * vec4(canSeparate(apertures)) * ((liquidLinks + dirichlet) * guess + residual), vec4(0.0));
  systemWords = selectWords(words, encodeFirstError(-guess) | (LIQUID_BIT - 1u), isSeparating);
}`;
