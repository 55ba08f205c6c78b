import { COURANT_NUMBER } from '../../model/physics';
import { formatFloat } from '../gpu/glsl';
import type { DrawTiles, SolverContext } from './context';
import { repeatForAxes } from './grid/cells';
import { FACES_GLSL } from './grid/faces';
import { CLOSED_FACES_GLSL } from './scene/closedFaces';
import { SURFACE_GLSL } from './surface';

const FRAGMENT = /* glsl */ `
${FACES_GLSL}
${CLOSED_FACES_GLSL}
${SURFACE_GLSL}
out uvec4 faces;

// Spray counts only where no neighbour is liquid.
const float SPRAY_WEIGHT = 1e-12;

// The weighted velocity of each face, and its weight.
mat2x3 weighFaces(ivec3 cell, float axisWeight) {
  uvec4 neighbor = fetchCell(stageField, cell);
  ivec3 codes = decodeFaceCodes(neighbor);
  vec3 weight = mix(vec3(0.0), vec3(SPRAY_WEIGHT * axisWeight), findFaces(codes, FACE_SPRAY));
  weight = mix(weight, vec3(axisWeight), findFaces(codes, FACE_LIQUID));
  return mat2x3(weight * decodeVelocity(neighbor), weight);
}

void shadeTexel(ivec3 cell) {
  uvec4 projected = fetchCell(stageField, cell);
  ivec3 projectedCodes = decodeFaceCodes(projected);
  faces = projected;
  bvec3 isLiquid = findFaces(projectedCodes, FACE_LIQUID);
  if (all(isLiquid)) return;
  // Neighbours along the surface count least: they would shift its velocity profile sideways.
  vec3 normal = fetchNormal(nextNormalField, cell);
  vec3 weights = 1.0 + 100.0 * normal * normal;
  mat2x3 weightedSum = mat2x3(0.0);
  ${repeatForAxes((axis, step) => `weightedSum += weighFaces(cell - ${step}, weights.${axis}) + weighFaces(cell + ${step}, weights.${axis});`)}
  vec3 mean = weightedSum[0] / max(weightedSum[1], SPRAY_WEIGHT);
  bvec3 isNearLiquid = greaterThan(weightedSum[1], vec3(0.5));

  // Spray does not shorten the time step, so it is held to the Courant limit.
  vec3 spray = mix(mean, uintBitsToFloat(projected.xyz), equal(projectedCodes, ivec3(FACE_SPRAY)));
  spray *= maskFaces(projectedCodes, FACE_PENDING);
  spray *= min(${formatFloat(COURANT_NUMBER)} * CELL_SIZE / (readTimeStep() * length(spray) + 1e-12), 1.0);
  vec3 velocity = mix(spray, mean, isNearLiquid);
  ivec3 codes = selectCodes(FACE_SPRAY * min(projectedCodes, 1), ivec3(FACE_EXTRAPOLATED), isNearLiquid);

  bvec3 isSolid = bvec3(maskFixedFaces(cell) * vec3(codes));
  velocity = mix(velocity, uintBitsToFloat(projected.xyz), isSolid);
  velocity = mix(velocity, min(velocity, 0.0), bvec3(vec3(findWallFaces(cell)) * outflowWalls[0]));
  codes = selectCodes(codes, ivec3(FACE_SOLID), isSolid);

  faces = encodeFaces(mix(velocity, uintBitsToFloat(projected.xyz), isLiquid), selectCodes(codes, projectedCodes, isLiquid));
  faces.w |= projected.w & (31u << INCREMENT_EXPONENT_SHIFT);
}`;

/** Marks the faces on walls and solids, and extends the liquid's velocity one cell into the air. */
export function createBoundaryConditions(context: SolverContext): DrawTiles {
  return context.createTilePass('applyBoundaries', 'nextCells', FRAGMENT);
}
