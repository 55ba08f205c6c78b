import type { DrawTiles, SolverContext } from './context';
import { PLANE_CUT_GLSL } from './grid/planeCut';
import { SOLIDS_GLSL } from './scene/solids';
import { WALLS_GLSL } from './scene/walls';
import { SURFACE_GLSL } from './surface';

const FRAGMENT = /* glsl */ `
${SURFACE_GLSL}
${PLANE_CUT_GLSL}
${SOLIDS_GLSL}
${WALLS_GLSL}
const float MIST_FRACTION = 0.02;
layout(location = 0) out uvec4 levelWords;
layout(location = 1) out uvec4 normalWords;

vec4 fetchClampedFraction(ivec3 base) {
  return clamp(fetchColumnValues(nextFractionField, base, GRID_SIZE), 0.0, 1.0);
}

// The fractions below, in and above each cell of a column.
mat3x4 fetchFractions(ivec3 base) {
  vec4 own = fetchClampedFraction(base);
  vec2 ends = clamp(vec2(fetchScalar(nextFractionField, base - STEP_Y), fetchScalar(nextFractionField, base + 4 * STEP_Y)), 0.0, 1.0);
  return mat3x4(vec4(ends.x, own.xyz), own, vec4(own.yzw, ends.y));
}

vec4 getLargest(mat3x4 values) {
  return max(values[0], max(values[1], values[2]));
}

vec4 getSmallest(mat3x4 values) {
  return min(values[0], min(values[1], values[2]));
}

void shadeTexel(ivec3 base) {
  mat3x4 center = fetchFractions(base);
  mat3x4 left = fetchFractions(base - STEP_X);
  mat3x4 right = fetchFractions(base + STEP_X);
  mat3x4 back = fetchFractions(base - STEP_Z);
  mat3x4 front = fetchFractions(base + STEP_Z);
  vec4 leftBack = fetchClampedFraction(base - STEP_X - STEP_Z);
  vec4 leftFront = fetchClampedFraction(base - STEP_X + STEP_Z);
  vec4 rightBack = fetchClampedFraction(base + STEP_X - STEP_Z);
  vec4 rightFront = fetchClampedFraction(base + STEP_X + STEP_Z);

  const vec3 SMOOTHING = vec3(1.0, 2.0, 1.0);
  vec4 normalX = (left - right) * SMOOTHING + (leftBack - rightBack) + (leftFront - rightFront);
  vec4 normalY = (2.0 * center + left + right + back + front) * vec3(1.0, 0.0, -1.0);
  vec4 normalZ = (back - front) * SMOOTHING + (leftBack - leftFront) + (rightBack - rightFront);
  vec4 scale = inversesqrt(normalX * normalX + normalY * normalY + normalZ * normalZ + 1e-12);
  vec4 largest = getLargest(mat3x4(getLargest(center), getLargest(left), getLargest(right)));
  largest = getLargest(mat3x4(largest, getLargest(back), getLargest(front)));
  largest = getLargest(mat3x4(largest, max(leftBack, leftFront), max(rightBack, rightFront)));
  vec4 smallest = getSmallest(mat3x4(getSmallest(center), getSmallest(left), getSmallest(right)));
  smallest = getSmallest(mat3x4(smallest, getSmallest(back), getSmallest(front)));
  smallest = getSmallest(mat3x4(smallest, min(leftBack, leftFront), min(rightBack, rightFront)));
  vec4 amount = abs(fetchColumnValues(nextFractionField, base, GRID_SIZE));
  vec4 isAttached = step(0.5, largest);
  vec4 isMist = (1.0 - isAttached) * step(amount, vec4(MIST_FRACTION));
  isMist *= step(0.99, getSideApertures(fetchColumn(apertureField, base, GRID_SIZE), base, GRID_SIZE, getDownSide()));
  isMist *= sign(rippleSpeed) * (1.0 - floodedFlag);
  normalWords = uvec4((ivec4(isAttached) << ATTACHED_SHIFT) | (ivec4(isMist) << MIST_SHIFT));
  normalWords |= encodeNormalComponent(scale * normalX, 0);
  normalWords |= encodeNormalComponent(scale * normalY, 1);
  normalWords |= encodeNormalComponent(scale * normalZ, 2);

  vec4 level = computeCutDistance(center[1], downDirection) / dot(abs(downDirection), getHeightAxis()) + LEVEL_OFFSET;
  if (floodedFlag > 0.0) {
    bool isMiddleOutflow = isOutflowCell(base + STEP_Y);
    level = vec4(isOutflowCell(base), isMiddleOutflow, isMiddleOutflow, isOutflowCell(base + 3 * STEP_Y)) - 0.5;
    smallest = 0.5 - level;
  }
  levelWords = floatBitsToUint(level) & ~(WET_FLAG | SUBMERGED_FLAG);
  levelWords |= WET_FLAG * uvec4(greaterThan(amount, isMist));
  levelWords |= SUBMERGED_FLAG * uvec4(greaterThanEqual(smallest, vec4(0.5)));
}`;

/** Rebuilds the level set and the surface normals from `nextFractionField`. */
export function createSurfaceBuilder(context: SolverContext): DrawTiles {
  return context.createTilePass('buildSurface', 'reachableColumns', FRAGMENT);
}
