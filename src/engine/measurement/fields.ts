import { DENSITY, TANK_SIZE } from '../../model/physics';
import { formatFloat, guardGlsl } from '../gpu/glsl';
import { repeatForAxes } from '../solver/grid/cells';
import { FACES_GLSL } from '../solver/grid/faces';
import { PLANE_CUT_GLSL } from '../solver/grid/planeCut';
import { SOLIDS_GLSL } from '../solver/scene/solids';
import { SURFACE_GLSL } from '../solver/surface';

/** The functions of `Solver.fields`. */
export const FIELDS_GLSL = guardGlsl(
  'FIELDS_GLSL',
  /* glsl */ `
${FACES_GLSL}
${SOLIDS_GLSL}
${SURFACE_GLSL}
${PLANE_CUT_GLSL}
const float LIQUID_DENSITY = ${formatFloat(DENSITY)}; // kg/m³

float readFraction(ivec3 cell) {
  return clamp(fetchScalar(currentFractionField, cell), 0.0, 1.0);
}

float readOpenVolume(ivec3 cell) {
  ivec3 wrapped = wrapCell(cell, GRID_SIZE);
  return dot(fetchCapacity(wrapped & ivec3(-1, -4, -1)), vec4(equal(COLUMN_OFFSETS, ivec4(wrapped.y & 3))));
}

vec3 readVelocity(ivec3 cell) {
  return fetchCenterVelocity(velocityField, wrapCell(cell, GRID_SIZE));
}

float sampleVelocityComponent(vec3 gridPosition, vec3 axis) {
  vec3 coordinate = gridPosition - 0.5 * (1.0 - axis);
  ivec3 origin = ivec3(floor(coordinate));
  float sum = 0.0;
  for (int corner = 0; corner < 8; corner++) {
    ivec3 cell = origin + ((ivec3(corner) >> ivec3(0, 1, 2)) & 1);
    vec3 weights = 1.0 - abs(coordinate - vec3(cell));
    sum += weights.x * weights.y * weights.z * dot(fetchVelocity(velocityField, cell), axis);
  }
  return sum;
}

vec3 sampleVelocity(vec3 position) {
  vec3 velocity = vec3(0.0);
  ${repeatForAxes((axis, step) => `velocity.${axis} = sampleVelocityComponent(position / CELL_SIZE, vec3(${step}));`)}
  return velocity;
}

// The velocity at a cell's centre, and 1 for each component whose two faces move with the liquid.
mat2x3 fetchKnownVelocity(ivec3 cell) {
  uvec4 lower = fetchCell(velocityField, cell);
  vec3 sum = decodeVelocity(lower);
  ivec3 codes = decodeFaceCodes(lower);
  ${repeatForAxes(
    (axis, step) => /* glsl */ `{
    uvec4 upper = fetchCell(velocityField, cell + ${step});
    sum.${axis} += applyUpperWalls(decodeVelocity(upper), cell + ${step}).${axis};
    codes.${axis} = min(codes.${axis}, decodeFaceCodes(upper).${axis});
  }`,
  )}
  return mat2x3(0.5 * sum, float(isCellInTank(cell)) * maskFaces(codes, FACE_EXTRAPOLATED));
}

// 1/s. One-sided on a wall and on the surface.
vec3 differentiateVelocity(ivec3 cell, ivec3 axis, mat2x3 own) {
  mat2x3 lower = fetchKnownVelocity(cell - axis);
  mat2x3 upper = fetchKnownVelocity(cell + axis);
  vec3 difference = upper[1] * (upper[0] - own[0]) + lower[1] * (own[0] - lower[0]);
  return own[1] * difference / (max(lower[1] + upper[1], 1.0) * CELL_SIZE);
}

vec3 readVorticity(ivec3 cell) {
  ivec3 wrapped = wrapCell(cell, GRID_SIZE);
  mat2x3 own = fetchKnownVelocity(wrapped);
  ${repeatForAxes((axis, step) => `vec3 ${axis}Slope = differentiateVelocity(wrapped, ${step}, own);`)}
  return vec3(ySlope.z - zSlope.y, zSlope.x - xSlope.z, xSlope.y - ySlope.x);
}

// p/ρ that a flooded scene keeps out of the solve: 0 at the tank's highest point.
float computeOmittedPressure(vec3 position) {
  vec3 balanced = gravityVector - appliedGravity;
  return dot(balanced, position) - ${formatFloat(TANK_SIZE)} * dot(min(balanced, 0.0), vec3(1.0));
}

// p/ρ of the same liquid at rest. Above the level at rest it is negative, so its gradient is g everywhere.
float computeHydrostaticPressure(vec3 position) {
  float centerHeight = ${formatFloat(TANK_SIZE)} * computeCutDistance(vec4(clamp(readFillRatio(), 0.0, 1.0)), downDirection).x;
  float depth = dot(downDirection, position - ${formatFloat(TANK_SIZE / 2)}) - centerHeight;
  return floodedFlag > 0.0 ? computeOmittedPressure(position) : pressureFlag * length(gravityVector) * depth;
}

float readPressure(ivec3 cell) {
  vec3 position = getCellPosition(wrapCell(cell, GRID_SIZE));
  return LIQUID_DENSITY * (fetchScalar(solvedPressureField, cell) + computeOmittedPressure(position));
}

// A cell whose centre is in the air reads the value on the surface below it.
float readDynamicPressure(ivec3 cell) {
  vec3 downStep = sign(downDirection) * getHeightAxis();
  float level = fetchScalar(levelSetField, cell);
  float deeperLevel = fetchScalar(levelSetField, cell + ivec3(downStep));
  float surfaceOffset = deeperLevel < 0.0 ? 1.0 / computeGhostFactor(vec4(deeperLevel), vec4(level), vec4(1.0)).x : -deeperLevel;
  float height = level < 0.0 ? 0.0 : (1.0 - surfaceOffset) * dot(downStep, downDirection);
  vec3 position = getCellPosition(wrapCell(cell, GRID_SIZE)) + (1.0 - floodedFlag) * height * CELL_SIZE * downDirection;
  return readPressure(cell) - LIQUID_DENSITY * computeHydrostaticPressure(position);
}`,
);
