import type { RenderTarget } from '../gpu/target';
import { createUniforms } from '../gpu/uniforms';
import type { SolverContext } from './context';
import { repeatForAxes } from './grid/cells';
import { FACES_GLSL } from './grid/faces';
import { SOLIDS_GLSL } from './scene/solids';
import { SOURCES_GLSL } from './sources';
import { SURFACE_GLSL } from './surface';

const FRAGMENT = /* glsl */ `
${FACES_GLSL}
${SURFACE_GLSL}
${SOLIDS_GLSL}
${SOURCES_GLSL}
const float SMALLEST_FRACTION = 1e-5;
out uvec4 fractionWords;

// The displacement in cells per m/s, which shadeTexel sets.
float cellsPerSpeed = 0.0;

// The area of the unit square behind a line whose normal has the components a and b, both positive. offset is the line's
// distance from the centre, times the length of the normal.
vec4 computeCutArea(vec4 offset, vec4 a, vec4 b) {
  vec4 smaller = min(a, b);
  vec4 depth = max(0.5 * (a + b) - abs(offset), 0.0);
  vec4 corner = min(depth, smaller);
  vec4 area = corner * (depth - 0.5 * corner) / (a * b);
  return mix(area, 1.0 - area, greaterThan(offset, vec4(0.0)));
}

// The inverse of computeCutArea.
vec4 computeCutOffset(vec4 area, vec4 a, vec4 b) {
  vec4 smaller = min(a, b);
  vec4 scaled = max(0.5 - abs(area - 0.5), 0.0) * (a + b - smaller);
  vec4 depth = mix(scaled + 0.5 * smaller, sqrt(2.0 * smaller * scaled), lessThan(scaled, 0.5 * smaller));
  vec4 offset = depth - 0.5 * (a + b);
  return mix(offset, -offset, greaterThan(area, vec4(0.5)));
}

// The liquid in the slab of a donor cell that leaves through a face, with the surface taken as a plane. The result has
// the sign of the displacement through the face.
vec4 computeSlabVolume(vec4 fraction, mat3x4 normal, int axisIndex, mat3x4 displacement) {
  vec4 direction = mix(vec4(-1.0), vec4(1.0), greaterThan(displacement[axisIndex], vec4(0.0)));
  vec4 width = abs(displacement[axisIndex]);
  int first = (axisIndex + 1) % 3;
  int second = (axisIndex + 2) % 3;
  vec4 alongWeight = abs(normal[axisIndex]) + 1e-4;
  vec4 acrossWeight = sqrt(normal[first] * normal[first] + normal[second] * normal[second]) + 1e-4;
  // The plane moves sideways during the step, and the slab's centre is not the cell's.
  vec4 shift = normal[first] * displacement[first] + normal[second] * displacement[second];
  shift -= normal[axisIndex] * (direction - displacement[axisIndex]);
  vec4 offset = computeCutOffset(fraction, alongWeight, acrossWeight) + 0.5 * shift;
  vec4 area = computeCutArea(offset, alongWeight * width + 1e-12, acrossWeight);
  return direction * min(max(width * area, width - (1.0 - fraction)), fraction);
}

// The wet share of a face that the pressure solve assumes: 1 in the liquid, 0 in the air, and on the surface the weight
// of the air cell's level. With it, the work of pressure equals the change of potential energy exactly.
vec4 computeConjugateArea(vec4 lowerLevel, vec4 upperLevel, int axisIndex) {
  vec4 deeper = min(lowerLevel, upperLevel);
  vec4 shallower = max(lowerLevel, upperLevel);
  vec4 area = getHeightAxis()[axisIndex] > 0.0 ? computeAirWeight(deeper, shallower) : deeper / min(deeper - shallower, -1e-9);
  return mix(area, vec4(1.0), lessThan(shallower, vec4(0.0))) * vec4(lessThan(deeper, vec4(0.0)));
}

// On a surface that steps across the grid, geometric fluxes let rounding noise grow into currents. The conjugate area
// replaces them there, below a speed of √(g·Δx)/10.
vec4 computeConjugateShare(mat3x4 velocity) {
  float obliqueness = min(float(GRID_SIZE) * (getLargestLevel() - 0.5), 1.0) * pressureFlag * (1.0 - floodedFlag);
  vec4 speedRatio = matrixCompMult(velocity, velocity) * vec3(100.0 / max(rippleSpeed * rippleSpeed, 1e-12));
  return obliqueness * max(1.0 - speedRatio, 0.0);
}

// Cell volumes that cross four faces, toward the upper cells. lower and upper hold the fractions and the levels on the
// two sides.
vec4 computeFlux(int axisIndex, mat3x4 velocity, mat2x4 lower, mat2x4 upper, uvec4 lowerWords, uvec4 upperWords) {
  mat3x4 displacement = velocity * cellsPerSpeed;
  // Spray just above the surface would hover in the extrapolated velocity: it sinks at the speed of a short fall.
  vec4 towardSurface = decodeFlags(upperWords, ATTACHED_SHIFT) - decodeFlags(lowerWords, ATTACHED_SHIFT);
  float settling = downDirection[axisIndex] * min(0.5 * rippleSpeed * cellsPerSpeed, 0.25);
  displacement[axisIndex] += towardSurface * max(towardSurface * settling, 0.0) * (1.0 - floodedFlag);
  vec4 courant = clamp(displacement[axisIndex], -0.75, 0.75);
  displacement[axisIndex] = courant;

  bvec4 isForward = greaterThan(courant, vec4(0.0));
  vec4 fraction = mix(upper[0], lower[0], isForward);
  uvec4 words = selectWords(upperWords, lowerWords, isForward);
  vec4 mixedness = decodeFlags(words, ATTACHED_SHIFT) * (0.5 - abs(fraction - 0.5));
  bvec4 isMixed = greaterThan(mixedness, vec4(SMALLEST_FRACTION));
  vec4 flux = fraction * courant;
  if (any(isMixed)) flux = mix(flux, computeSlabVolume(fraction, decodeNormals(words), axisIndex, displacement), isMixed);
#ifndef UPRIGHT_TANK
  if (getLargestLevel() > 0.5) {
    vec4 conjugateShare = decodeFlags(lowerWords & upperWords, ATTACHED_SHIFT) * computeConjugateShare(velocity);
    flux = mix(flux, courant * computeConjugateArea(lower[1], upper[1], axisIndex), conjugateShare);
  }
#endif

  // Mist falls one whole cell per step. Carried by the flow it would diffuse through the air, and no tile could be skipped.
  bool isFallingForward = downDirection[axisIndex] > 0.0;
  vec4 mist = isFallingForward ? decodeFlags(lowerWords, MIST_SHIFT) * lower[0] : -decodeFlags(upperWords, MIST_SHIFT) * upper[0];
  return (1.0 - decodeFlags(words, MIST_SHIFT)) * flux + getHeightAxis()[axisIndex] * mist;
}

void shadeTexel(ivec3 base) {
  uvec4 sideFractions[6], sideLevels[6], sideNormals[6];
  vec4 apertures[6];
  vec4 fraction = uintBitsToFloat(fetchColumnStencil(fractionField, base, GRID_SIZE, sideFractions));
  mat2x4 ownCells = mat2x4(fraction, uintBitsToFloat(fetchColumnStencil(levelSetField, base, GRID_SIZE, sideLevels)));
  uvec4 normal = fetchColumnStencil(normalField, base, GRID_SIZE, sideNormals);
  mat3x4 velocity = fetchColumnVelocity(velocityField, base);
  fetchSideApertures(apertureField, base, GRID_SIZE, apertures);

  // s. A sudden drop of dt would exceed the Courant limit, hence the bound.
  float driftTime = 0.5 * min(readPreviousTimeStep(), 2.0 * readTimeStep()) + stepShare * readTimeStep();
  cellsPerSpeed = driftTime / CELL_SIZE;
  vec4 gain = driftTime * computeColumnSourceRate(base, apertures);
  // Inside a solid the level continues horizontally, and an outflow cell copies the cell upstream, or refills it.
  vec4 continuation = vec4(0.0);
  vec4 upstream = vec4(0.0);
  vec4 outflowCount = vec4(0.0);
  ${repeatForAxes(
    (axis, step, index) => /* glsl */ `{
    vec4 lower = uintBitsToFloat(sideFractions[${2 * index}]);
    vec4 upper = uintBitsToFloat(sideFractions[${2 * index + 1}]);
    mat2x4 lowerCells = mat2x4(lower, uintBitsToFloat(sideLevels[${2 * index}]));
    mat2x4 upperCells = mat2x4(upper, uintBitsToFloat(sideLevels[${2 * index + 1}]));
    vec4 inflow = computeFlux(${index}, velocity, lowerCells, ownCells, sideNormals[${2 * index}], normal);
    vec4 outflow = computeFlux(${index}, fetchNextColumnVelocity(velocityField, base, ${step}, velocity), ownCells, upperCells, normal, sideNormals[${2 * index + 1}]);
    ${axis === 'y' ? 'outflow.xyz = inflow.yzw;' : ''}
    gain += apertures[${2 * index}] * inflow - apertures[${2 * index + 1}] * outflow;
    continuation += 0.2 * (1.0 - downDirection.${axis} * downDirection.${axis}) * (lower + upper - 2.0 * fraction);
    ivec4 indices = getColumnIndices(base, ${index});
    vec4 isLowerOutflow = outflowWalls[0].${axis} * vec4(equal(indices, ivec4(0)));
    vec4 isUpperOutflow = outflowWalls[1].${axis} * vec4(equal(indices, ivec4(GRID_SIZE - 1)));
    upstream += isLowerOutflow * upper + isUpperOutflow * lower;
    outflowCount += isLowerOutflow + isUpperOutflow;
  }`,
  )}
  vec4 capacity = computeCapacity(base, apertures);
  vec4 next = fraction + gain / max(capacity, 1e-3);
  next = mix(next, clamp(fraction + continuation, 0.0, 1.0), lessThan(capacity, vec4(1e-3)));
  next = mix(next, max(upstream / max(outflowCount, 1.0), pressureFlag), bvec4(outflowCount));
  fractionWords = floatBitsToUint(mix(next, vec4(0.0), lessThan(abs(next), vec4(SMALLEST_FRACTION))));
}`;

/**
 * Moves the volume fraction from the middle of the previous step to `stepShare` of the way through this one. Storing it
 * half a step apart from the velocity makes the scheme a leapfrog, which is second order and does not damp waves.
 */
export type AdvectFraction = (target: RenderTarget, stepShare: number) => void;

/** The fraction changes by face fluxes and is never clamped, so the liquid's mass is conserved. */
export function createFractionAdvection(context: SolverContext): AdvectFraction {
  const uniforms = createUniforms({ stepShare: 'float' });
  const drawFraction = context.createTilePass('advectFraction', 'reachableColumns', FRAGMENT, uniforms);
  return (target, stepShare) => {
    uniforms.stepShare.setScalar(stepShare);
    drawFraction(target);
  };
}
