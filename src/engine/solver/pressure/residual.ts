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
bvec4 canSeparate(ivec3 base) {
  vec4 narrowest = vec4(1.0);
  for (int side = 0; side < 6; side++) narrowest = min(narrowest, fetchSideApertures(base, side));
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
  uvec4 levelWords = fetchColumn(nextLevelSetField, base, GRID_SIZE);
  vec4 level = uintBitsToFloat(levelWords);
  vec4 fraction = fetchColumnValues(nextFractionField, base, GRID_SIZE);
  vec4 capacity = fetchCapacity(base);

  // m/s: what must leave the cell, minus what does.
  vec4 imbalance = CELL_SIZE * (capacity * computeVolumeCorrection(fraction, levelWords) + computeColumnSourceRate(base));
  ${repeatForAxes(
    (_, step, index) => /* glsl */ `
  imbalance += fetchSideApertures(base, ${2 * index}) * (fetchColumnVelocity(stageField, base)[${index}] + readTimeStep() * appliedGravity[${index}])
    - fetchSideApertures(base, ${2 * index + 1}) * (fetchNextColumnVelocity(stageField, base, ${step})[${index}] + readTimeStep() * appliedGravity[${index}]);`,
  )}

  vec4 guess = transformGuess(fetchColumn(pressureGuess, base, GRID_SIZE));
  uvec4 sideGuesses[6];
  uvec4 sideLevels[6];
  fetchSides(pressureGuess, base, GRID_SIZE, sideGuesses);
  fetchSides(nextLevelSetField, base, GRID_SIZE, sideLevels);
  vec4 residual = imbalance * CELL_SIZE / readTimeStep();
  vec4 dirichlet = vec4(0.0);
  vec4 liquidLinks = vec4(0.0);
  ${unrollLoop(
    'side',
    6,
    /* glsl */ `
    vec4 aperture = fetchSideApertures(base, side);
    vec4 liquidAperture = aperture * vec4(ivec4(sideLevels[side] >> 31));
    liquidLinks += liquidAperture;
    residual += liquidAperture * (transformGuess(sideGuesses[side]) - guess);
    dirichlet += (aperture - liquidAperture) * computeGhostFactor(level, uintBitsToFloat(sideLevels[side]), vec4(getHeightAxis()[side >> 1]));`,
  )}
  residual -= dirichlet * guess;

  vec4 isLiquid = vec4(ivec4(levelWords >> 31));
  vec4 liquidShare = floodedFlag > 0.0 ? isLiquid : clamp(fraction, 0.5 * isLiquid, max(isLiquid, 0.499));
  ivec4 fractionCode = ivec4(float(FRACTION_MASK) * liquidShare + 0.5);
  uvec4 words = encodeSystem(residual, dirichlet, fractionCode, sumLinkWeights(apertureField, base, GRID_SIZE), true);
  // A cell separates when solving its own equation would make its pressure negative. For this cycle it is then an air
  // cell, whose error is known.
  bvec4 isSeparating = lessThan(isLiquid * vec4(canSeparate(base)) * ((liquidLinks + dirichlet) * guess + residual), vec4(0.0));
  systemWords = selectWords(words, encodeFirstError(-guess) | (LIQUID_BIT - 1u), isSeparating);
}`;
