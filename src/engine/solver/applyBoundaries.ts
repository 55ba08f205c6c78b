import { COURANT_NUMBER } from '../../model/physics';
import { formatFloat } from '../gpu/glsl';
import type { DrawTiles, SolverContext } from './context';
import { repeatForAxes } from './grid/cells';
import { FACES_GLSL } from './grid/faces';
import { SOLIDS_GLSL } from './scene/solids';
import { SURFACE_GLSL } from './surface';

const FRAGMENT = /* glsl */ `
${FACES_GLSL}
${SOLIDS_GLSL}
${SURFACE_GLSL}
out uvec4 faces;

// The velocity sum and the count of liquid faces, then the same for liquid and spray faces.
mat4x3 tallyFaces(ivec3 cell) {
  uvec4 neighbor = fetchCell(stageField, cell);
  vec3 velocity = decodeVelocity(neighbor);
  vec3 isLiquid = maskFaces(decodeFaceCodes(neighbor), FACE_LIQUID);
  vec3 isMoving = maskFaces(decodeFaceCodes(neighbor), FACE_SPRAY);
  return mat4x3(isLiquid * velocity, isLiquid, isMoving * velocity, isMoving);
}

void main() {
  ivec3 cell = getTileCell();
  uvec4 projected = fetchCell(stageField, cell);
  ivec3 projectedCodes = decodeFaceCodes(projected);
  faces = projected;
  bvec3 isLiquid = greaterThanEqual(projectedCodes, ivec3(FACE_LIQUID));
  if (all(isLiquid)) return;
  // Neighbours along the surface count least: they would shift its velocity profile sideways.
  vec3 normal = fetchNormal(nextNormalField, cell);
  vec3 weights = 1.0 + 100.0 * normal * normal;
  mat4x3 tally = mat4x3(0.0);
  ${repeatForAxes((axis, step) => `tally += weights.${axis} * (tallyFaces(cell - ${step}) + tallyFaces(cell + ${step}));`)}

  // Spray does not shorten the time step, so it is held to the Courant limit.
  vec3 spray = mix(tally[2] / max(tally[3], 1.0), uintBitsToFloat(projected.xyz), equal(projectedCodes, ivec3(FACE_SPRAY)));
  spray *= maskFaces(projectedCodes, FACE_PENDING);
  spray *= min(${formatFloat(COURANT_NUMBER)} * CELL_SIZE / (readTimeStep() * length(spray) + 1e-12), 1.0);
  bvec3 isNearLiquid = bvec3(tally[1]);
  vec3 velocity = mix(spray, tally[0] / max(tally[1], 1.0), isNearLiquid);
  ivec3 codes = selectCodes(FACE_SPRAY * min(projectedCodes, 1), ivec3(FACE_EXTRAPOLATED), isNearLiquid);

  // Closed faces move with their wall or solid. An outflow wall and a solid without friction keep the extrapolation.
  vec4 solidMotion = fetchSolidMotion(cell);
  bvec3 isWall = bvec3(vec3(equal(cell, ivec3(0))) * (1.0 - periodicAxes));
  vec3 isFixed = mix((1.0 - fetchOpenFaces(cell)) * solidMotion.w, 1.0 - outflowWalls[0], isWall);
  bvec3 isSolid = bvec3(isFixed * vec3(codes));
  velocity = mix(velocity, mix(solidMotion.xyz, getInflowSpeeds(0), isWall), isSolid);
  velocity = mix(velocity, min(velocity, 0.0), bvec3(vec3(isWall) * outflowWalls[0]));
  codes = selectCodes(codes, ivec3(FACE_SOLID), isSolid);

  faces = encodeFaces(mix(velocity, uintBitsToFloat(projected.xyz), isLiquid), selectCodes(codes, projectedCodes, isLiquid));
  faces.w |= projected.w & (31u << INCREMENT_EXPONENT_SHIFT);
}`;

/** Sets the faces on walls and solids, and extends the liquid's velocity one cell into the air. */
export function createBoundaryConditions(context: SolverContext): DrawTiles {
  return context.createTilePass('applyBoundaries', 'cells', FRAGMENT);
}
