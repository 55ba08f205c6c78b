import { guardGlsl } from '../gpu/glsl';
import type { DrawTiles, SolverContext } from './context';
import { repeatForAxes } from './grid/cells';
import { FACES_GLSL } from './grid/faces';
import { VISCOSITY_GLSL } from './viscosity';

/** −(u·∇)u: third-order upwind with cross terms and a min/max limiter, applied to the midpoint velocity. */
export const ADVECTION_GLSL = guardGlsl(
  'ADVECTION_GLSL',
  /* glsl */ `
${FACES_GLSL}

// Faces whose code is below minCodes hold no usable velocity, and take the fallback.
vec3 fetchMidpointVelocity(ivec3 cell, ivec3 minCodes, vec3 fallback) {
  uvec4 faces = fetchCell(velocityField, cell);
  vec3 velocity = mix(fallback, uintBitsToFloat(faces.xyz), greaterThanEqual(decodeFaceCodes(faces), minCodes));
  return applyUpperWalls(velocity, cell);
}

// The mixed difference of two axes, on the upwind side of both.
vec3 computeCrossTerm(vec3 center, vec3 courantA, vec3 courantB, mat2x3 sidesA, mat2x3 sidesB, mat4x3 corners) {
  bvec3 isBackwardA = lessThan(courantA, vec3(0.0));
  bvec3 isBackwardB = lessThan(courantB, vec3(0.0));
  vec3 corner = mix(mix(corners[0], corners[1], isBackwardA), mix(corners[2], corners[3], isBackwardA), isBackwardB);
  vec3 upwindA = mix(sidesA[0], sidesA[1], isBackwardA);
  vec3 upwindB = mix(sidesB[0], sidesB[1], isBackwardB);
  return abs(courantA * courantB) * (center - upwindA - upwindB + corner);
}

// The order is (−a, −b), (+a, −b), (−a, +b), (+a, +b).
mat4x3 fetchCorners(ivec3 cell, ivec3 a, ivec3 b, ivec3 minCodes, vec3 center, mat2x3 sidesA, mat2x3 sidesB) {
  return mat4x3(
    fetchMidpointVelocity(cell - a - b, minCodes, sidesA[0] + sidesB[0] - center),
    fetchMidpointVelocity(cell + a - b, minCodes, sidesA[1] + sidesB[0] - center),
    fetchMidpointVelocity(cell - a + b, minCodes, sidesA[0] + sidesB[1] - center),
    fetchMidpointVelocity(cell + a + b, minCodes, sidesA[1] + sidesB[1] - center)
  );
}

// m/s² on the three faces of a cell.
vec3 computeAdvection(ivec3 cell) {
  uvec4 faces = fetchCell(velocityField, cell);
  vec3 center = uintBitsToFloat(faces.xyz);
  ivec3 minCodes = clamp(decodeFaceCodes(faces), FACE_SPRAY, FACE_EXTRAPOLATED); // Liquid ignores spray.
  ${repeatForAxes(
    (axis, step) => `mat2x3 ${axis}Sides = mat2x3(
    fetchMidpointVelocity(cell - ${step}, minCodes, center),
    fetchMidpointVelocity(cell + ${step}, minCodes, center)
  );`,
  )}
  mat4x3 xyCorners = fetchCorners(cell, STEP_X, STEP_Y, minCodes, center, xSides, ySides);
  mat4x3 xzCorners = fetchCorners(cell, STEP_X, STEP_Z, minCodes, center, xSides, zSides);
  mat4x3 yzCorners = fetchCorners(cell, STEP_Y, STEP_Z, minCodes, center, ySides, zSides);

  // Each velocity component on each of the three faces: its own value, or the mean of the four around the face.
  vec3 pairSum = center + vec3(xSides[1].x, ySides[1].y, zSides[1].z);
  vec3 xSums = vec3(4.0 * center.x, pairSum.x + vec2(ySides[0].x + xyCorners[1].x, zSides[0].x + xzCorners[1].x));
  vec3 ySums = vec3(4.0 * center.y, pairSum.y + vec2(xSides[0].y + xyCorners[2].y, zSides[0].y + yzCorners[1].y)).yxz;
  vec3 zSums = vec3(pairSum.z + vec2(xSides[0].z + xzCorners[2].z, ySides[0].z + yzCorners[2].z), 4.0 * center.z);

  vec3 change = vec3(0.0);
  vec3 smallest = center;
  vec3 largest = center;
  ${repeatForAxes(
    (axis, step) => /* glsl */ `
  vec3 ${axis}Courant = clamp(0.25 * readTimeStep() / CELL_SIZE * ${axis}Sums, -0.6, 0.6);
  {
    vec3 courant = ${axis}Courant;
    vec3 lower = ${axis}Sides[0];
    vec3 upper = ${axis}Sides[1];
    vec3 farLower = fetchMidpointVelocity(cell - 2 * ${step}, minCodes, lower);
    vec3 farUpper = fetchMidpointVelocity(cell + 2 * ${step}, minCodes, upper);
    // The normal component continues linearly through a wall.
    float hasWalls = 1.0 - periodicAxes.${axis};
    farLower.${axis} += cell.${axis} == 1 ? hasWalls * (lower.${axis} - center.${axis}) : 0.0;
    farUpper.${axis} += cell.${axis} == GRID_SIZE - 1 ? hasWalls * (upper.${axis} - center.${axis}) : 0.0;
    vec3 second = (upper - center) - (center - lower);
    vec3 forwardThird = (farUpper - upper) - (upper - center) - second;
    vec3 backwardThird = second - (center - lower) + (lower - farLower);
    vec3 third = mix(backwardThird, forwardThird, lessThan(courant, vec3(0.0)));
    change += courant * (0.5 * (lower - upper + courant * second) + (1.0 - courant * courant) * third / 6.0);
    smallest = min(smallest, min(lower, upper));
    largest = max(largest, max(lower, upper));
  }`,
  )}
  change += computeCrossTerm(center, xCourant, yCourant, xSides, ySides, xyCorners);
  change += computeCrossTerm(center, xCourant, zCourant, xSides, zSides, xzCorners);
  change += computeCrossTerm(center, yCourant, zCourant, ySides, zSides, yzCorners);
  return clamp(change, smallest - center, largest - center) / readTimeStep();
}`,
);

const FRAGMENT = /* glsl */ `
${ADVECTION_GLSL}
${VISCOSITY_GLSL}
out uvec4 faces;

void main() {
  ivec3 cell = getTileCell();
  ivec3 codes = fetchFaceCodes(velocityField, cell);
  vec3 isFree = vec3(notEqual(codes, ivec3(FACE_SOLID)));
  vec3 acceleration = computeAdvection(cell) + computeFusedViscosity(cell);
  faces = encodeFaces(fetchVelocity(velocityField, cell) + isFree * readTimeStep() * acceleration, codes);
}`;

export function createVelocityAdvection(context: SolverContext): DrawTiles {
  return context.createTilePass('advectVelocity', 'cells', FRAGMENT);
}
