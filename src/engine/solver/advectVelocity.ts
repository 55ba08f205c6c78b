import { guardGlsl, unrollLoop } from '../gpu/glsl';
import type { DrawTiles, SolverContext } from './context';
import { repeatForAxes } from './grid/cells';
import { FACES_GLSL } from './grid/faces';
import { VISCOSITY_GLSL } from './viscosity';

/** −(u·∇)u: third-order upwind with cross terms and a min/max limiter, applied to the midpoint velocity. */
export const ADVECTION_GLSL = guardGlsl(
  'ADVECTION_GLSL',
  /* glsl */ `
${FACES_GLSL}
// Together with upwinding and a long step's gravity, twice this weight overshoots into a checkerboard.
const float MAX_RIPPLE_WEIGHT = 0.015;

// What estimateIncrement returned for the cell being advected.
vec3 localIncrement = vec3(0.0);

// The half increment of each face, and 1 where it has one.
mat2x3 weighIncrement(uvec4 faces) {
  return mat2x3(decodeHalfIncrement(faces), maskFaces(decodeFaceCodes(faces), FACE_INTERIOR));
}

// Only interior faces store a half increment. The others copy it, up to what gravity can add, or a body in free fall
// would be sheared. A wider bound would slow a spreading front, whose velocity is extrapolated as a constant. The bound
// has both signs: a one-sided one makes waves grow.
vec3 estimateIncrement(uvec4 faces, uvec4 sides[6]) {
  mat2x3 own = weighIncrement(faces);
  mat2x3 sum = mat2x3(0.0);
  ${unrollLoop('side', 6, 'sum += weighIncrement(sides[side]);')}
  vec3 bound = readTimeStep() * abs(appliedGravity);
  vec3 isAlongGravity = abs(sign(downDirection)); // A constant in an upright tank.
  return isAlongGravity * clamp(mix(sum[0] / max(sum[1], 1.0), own[0], bvec3(own[1])), -bound, bound);
}

// For the faces of cell + offset. Those whose code is below minCodes hold no usable velocity, and take the fallback.
vec3 getMidpointVelocity(uvec4 faces, ivec3 cell, ivec3 offset, ivec3 minCodes, vec3 fallback) {
  ivec3 codes = decodeFaceCodes(faces);
  // FACE_SOLID ^ 1 is FACE_LIQUID, so this selects every status but FACE_SOLID.
  vec3 increment = mix(vec3(0.0), localIncrement, not(findFaces(codes ^ 1, FACE_LIQUID)));
  vec3 velocity = mix(fallback, uintBitsToFloat(faces.xyz) + increment, greaterThanEqual(vec3(codes), vec3(minCodes)));
  return mix(velocity, applyUpperWalls(velocity, cell + offset), greaterThan(offset, ivec3(0)));
}

vec3 fetchMidpointVelocity(ivec3 cell, ivec3 offset, ivec3 minCodes, vec3 fallback) {
  return getMidpointVelocity(fetchCell(velocityField, cell + offset), cell, offset, minCodes, fallback);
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
    fetchMidpointVelocity(cell, -a - b, minCodes, sidesA[0] + sidesB[0] - center),
    fetchMidpointVelocity(cell, a - b, minCodes, sidesA[1] + sidesB[0] - center),
    fetchMidpointVelocity(cell, b - a, minCodes, sidesA[0] + sidesB[1] - center),
    fetchMidpointVelocity(cell, a + b, minCodes, sidesA[1] + sidesB[1] - center)
  );
}

// The second difference of three liquid faces in a row, scaled for one step, when one of them is on the surface.
vec3 weighRipple(vec3 second, uvec4 facesA, uvec4 facesB, uvec4 facesC) {
  bvec3 isOnSurface = equal(min(decodeFaceCodes(facesA), min(decodeFaceCodes(facesB), decodeFaceCodes(facesC))), ivec3(FACE_LIQUID));
  vec3 speed = rippleSpeed + abs(second);
  return mix(vec3(0.0), min(speed * (readTimeStep() * (0.1 / CELL_SIZE)), MAX_RIPPLE_WEIGHT) * second, isOnSurface);
}

// Upwinding dissipates in proportion to the flow speed, but a cell-sized ripple moves at √(g·Δx) even in still liquid,
// and would grow on a surface that crosses the grid obliquely. This fourth difference is 0 for any linear field.
vec3 filterRipples(uvec4 row[5], vec3 lowerSecond, vec3 second, vec3 upperSecond) {
  vec3 change = 2.0 * weighRipple(second, row[1], row[2], row[3]);
  return change - weighRipple(lowerSecond, row[0], row[1], row[2]) - weighRipple(upperSecond, row[2], row[3], row[4]);
}

// m/s² on the three faces of a cell.
vec3 computeAdvection(ivec3 cell, uvec4 faces, uvec4 sides[6]) {
  localIncrement = estimateIncrement(faces, sides);
  vec3 center = getMidpointVelocity(faces, cell, ivec3(0), ivec3(FACE_EMPTY), vec3(0.0));
  ivec3 minCodes = clamp(decodeFaceCodes(faces), FACE_SPRAY, FACE_EXTRAPOLATED); // Liquid ignores spray.
  ${repeatForAxes(
    (axis, step, index) => `mat2x3 ${axis}Sides = mat2x3(
    getMidpointVelocity(sides[${2 * index}], cell, -${step}, minCodes, center),
    getMidpointVelocity(sides[${2 * index + 1}], cell, ${step}, minCodes, center)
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

  float cellsPerSpeed = readTimeStep() / CELL_SIZE;
  // A parcel moves with the velocity at its departure point, which differs from that at the face by this much.
  vec3 departureChange = vec3(0.0);
  ${repeatForAxes((axis) => `departureChange += 0.125 * cellsPerSpeed * ${axis}Sums * (${axis}Sides[0] - ${axis}Sides[1]);`)}

  // The half increment lags by a step, so a short wave on a current grows in proportion to g·dt²/Δx and to the Courant
  // number. A second difference at the departure point, on surface faces only, offsets that.
  float rippleCourant = rippleSpeed * cellsPerSpeed;
  vec3 lagDamping = vec3(equal(decodeFaceCodes(faces), ivec3(FACE_LIQUID))) * (rippleCourant * rippleCourant);

  vec3 change = vec3(0.0);
  vec3 smallest = center;
  vec3 largest = center;
  vec3 undershoot = vec3(0.0);
  vec3 overshoot = vec3(0.0);
  ${repeatForAxes(
    (axis, step, index) => /* glsl */ `
  vec3 ${axis}Courant = clamp(cellsPerSpeed * (0.25 * ${axis}Sums + departureChange.${axis}), -0.6, 0.6);
  {
    vec3 courant = ${axis}Courant;
    vec3 lower = ${axis}Sides[0];
    vec3 upper = ${axis}Sides[1];
    uvec4 row[5];
    row[0] = fetchCell(velocityField, cell - 2 * ${step});
    row[1] = sides[${2 * index}];
    row[2] = faces;
    row[3] = sides[${2 * index + 1}];
    row[4] = fetchCell(velocityField, cell + 2 * ${step});
    vec3 farLower = getMidpointVelocity(row[0], cell, -2 * ${step}, minCodes, lower);
    vec3 farUpper = getMidpointVelocity(row[4], cell, 2 * ${step}, minCodes, upper);
    // Beyond a wall, the normal component continues linearly and the others are mirrored.
    vec3 isAtWall = (1.0 - periodicAxes.${axis}) * vec3(equal(ivec3(cell.${axis}), ivec3(0, 1, GRID_SIZE - 1)));
    vec3 isNormal = vec3(${step});
    farLower += mix(isAtWall.x * (upper - center), isAtWall.y * (lower - center), isNormal);
    farUpper += isAtWall.z * (mix(lower, upper, isNormal) - center);
    vec3 second = (upper - center) - (center - lower);
    vec3 forwardThird = (farUpper - upper) - (upper - center) - second;
    vec3 backwardThird = second - (center - lower) + (lower - farLower);
    vec3 third = mix(backwardThird, forwardThird, lessThan(courant, vec3(0.0)));
    change += courant * (0.5 * (lower - upper + courant * second) + (1.0 - courant * courant) * third * (1.0 / 6.0));
    change += lagDamping * abs(courant) * (second - courant * third);
    change += filterRipples(row, second - backwardThird, second, second + forwardThird);
    // A smooth extremum may lie between two samples, beyond them by up to 1/8 of the second difference.
    undershoot += max(second + min(min(forwardThird, -backwardThird), 0.0), 0.0);
    overshoot -= min(second + max(max(forwardThird, -backwardThird), 0.0), 0.0);
    smallest = min(smallest, min(lower, upper));
    largest = max(largest, max(lower, upper));
  }`,
  )}
  change += computeCrossTerm(center, xCourant, yCourant, xSides, ySides, xyCorners);
  change += computeCrossTerm(center, xCourant, zCourant, xSides, zSides, xzCorners);
  change += computeCrossTerm(center, yCourant, zCourant, ySides, zSides, yzCorners);
  return clamp(change, smallest - center - 0.125 * undershoot, largest - center + 0.125 * overshoot) * (1.0 / readTimeStep());
}`,
);

const FRAGMENT = /* glsl */ `
${ADVECTION_GLSL}
${VISCOSITY_GLSL}
out uvec4 faces;

void shadeTexel(ivec3 cell) {
  uvec4 sides[6];
  uvec4 own = fetchCellStencil(velocityField, cell, sides);
  ivec3 codes = decodeFaceCodes(own);
  if (codes == ivec3(FACE_EMPTY)) return;
  vec3 isFree = vec3(notEqual(codes, ivec3(FACE_SOLID)));
  vec3 acceleration = computeFusedViscosity(cell, own, sides) + computeAdvection(cell, own, sides);
  faces = encodeFaces(decodeVelocity(own) + isFree * readTimeStep() * acceleration, codes);
}`;

export function createVelocityAdvection(context: SolverContext): DrawTiles {
  return context.createTilePass('advectVelocity', 'cells', FRAGMENT);
}
