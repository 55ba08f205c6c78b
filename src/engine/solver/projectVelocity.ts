import { guardGlsl } from '../gpu/glsl';
import type { DrawTiles, SolverContext } from './context';
import { FACES_GLSL } from './grid/faces';
import { CLOSED_FACES_GLSL } from './scene/closedFaces';
import { SURFACE_GLSL } from './surface';

/** −∇p/ρ, with p = 0 on the surface itself (the ghost-fluid method). Pressure fields hold p/ρ, and 0 in air. */
export const PRESSURE_GRADIENT_GLSL = guardGlsl(
  'PRESSURE_GRADIENT_GLSL',
  /* glsl */ `
${SURFACE_GLSL}

// The words of the cells beyond the −x, −y and −z faces, and of the cell itself.
uvec4 fetchFaceWords(usampler2D field, ivec3 cell) {
  return uvec4(
    fetchWord(field, cell - STEP_X, GRID_SIZE),
    fetchWord(field, cell - STEP_Y, GRID_SIZE),
    fetchWord(field, cell - STEP_Z, GRID_SIZE),
    fetchWord(field, cell, GRID_SIZE)
  );
}

// m/s² on the three faces of a cell. levelWords are the face words of nextLevelSetField.
vec3 computePressureAcceleration(ivec3 cell, uvec4 levelWords) {
  vec4 levels = uintBitsToFloat(levelWords);
  vec4 pressures = uintBitsToFloat(fetchFaceWords(nextPressureField, cell));
  vec3 ghostFactor = computeGhostFactor(min(levels, levels.w), max(levels, levels.w), getHeightAxis().xyzz).xyz;
  return ghostFactor * (pressures.xyz - pressures.w) / CELL_SIZE;
}`,
);

const FRAGMENT = /* glsl */ `
${FACES_GLSL}
${CLOSED_FACES_GLSL}
${PRESSURE_GRADIENT_GLSL}
out uvec4 faces;

void shadeTexel(ivec3 cell) {
  uvec4 levelWords = fetchFaceWords(nextLevelSetField, cell);
  vec3 acceleration = appliedGravity + computePressureAcceleration(cell, levelWords);
  uvec4 stageFaces = fetchCell(stageField, cell);
  vec3 velocity = decodeVelocity(stageFaces);
  // Without pressure, liquid that joins a falling stream inherits its speed. Gravity then stops adding to it at the
  // speed of a fall across the whole tank.
  vec3 isBelowFallSpeed = step(velocity * sign(appliedGravity), sqrt(2.0 * abs(appliedGravity) * float(GRID_SIZE) * CELL_SIZE));
  vec3 isOpen = fetchOpenFaces(cell);
  velocity = applyFixedFaces(velocity + isOpen * max(isBelowFallSpeed, pressureFlag) * readTimeStep() * acceleration, cell);

  vec3 liquidCount = vec3(ivec3((levelWords.xyz >> 31) + (levelWords.w >> 31)));
  vec3 isLowerWet = vec3(ivec3(levelWords.xyz & WET_FLAG));
  vec3 isOwnWet = vec3(int(levelWords.w & WET_FLAG));
  // A face whose upstream cell is empty carries no mass. Unless pressure holds it, it would accelerate without bound.
  vec3 carriesMass = mix(isOwnWet, isLowerWet, greaterThan(velocity, vec3(0.0)));
  vec3 isLiquid = isOpen * min(liquidCount, 1.0) * max(carriesMass, pressureFlag);
  vec3 isSpray = isOpen * carriesMass * maskFaces(decodeFaceCodes(stageFaces), FACE_SPRAY);

  vec3 isWet = min(isLowerWet + isOwnWet + liquidCount, 1.0);
  vec3 codes = max(isWet * float(FACE_PENDING), max(isSpray * float(FACE_SPRAY), isLiquid * float(FACE_LIQUID)));
  vec3 isInterior = isLiquid * max(liquidCount - 1.0, 0.0) * pressureFlag;
  vec3 halfIncrement = isInterior * (1.0 - resetFlag) * 0.5 * readTimeStep() * acceleration;
  faces = encodeMidpointFaces(velocity, halfIncrement, ivec3(max(codes, isInterior * float(FACE_INTERIOR))));
}`;

/** Adds gravity, subtracts the pressure gradient and classifies each face. */
export function createProjection(context: SolverContext): DrawTiles {
  return context.createTilePass('projectVelocity', 'nextCells', FRAGMENT);
}
