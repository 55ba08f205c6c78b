import { TERM_KEYS } from '../../model/measurements';
import { guardGlsl } from '../gpu/glsl';
import { ADVECTION_GLSL } from '../solver/advectVelocity';
import { PRESSURE_GRADIENT_GLSL } from '../solver/projectVelocity';
import { VISCOSITY_GLSL } from '../solver/viscosity';
import { FIELDS_GLSL } from './fields';

/** The functions of `Solver.terms`. Each term calls the code of the stage that applied it in the trial step. */
export const TERMS_GLSL = guardGlsl(
  'TERMS_GLSL',
  /* glsl */ `
${FIELDS_GLSL}
${ADVECTION_GLSL}
${VISCOSITY_GLSL}
${PRESSURE_GRADIENT_GLSL}

vec3 computeAdvectionTerm(ivec3 cell) {
  uvec4 sides[6];
  uvec4 faces = fetchCellStencil(velocityField, cell, sides);
  return computeAdvection(cell, faces, sides);
}

vec3 computeFusedViscousTerm(ivec3 cell) {
  uvec4 sides[6];
  uvec4 faces = fetchCellStencil(velocityField, cell, sides);
  return computeFusedViscosity(cell, faces, sides);
}

vec3 computePressureTerm(ivec3 cell) {
  return computePressureAcceleration(cell, fetchFaceWords(nextLevelSetField, cell)) + (appliedGravity - gravityVector);
}

vec3 computeViscousTerm(ivec3 cell) {
  if (fusedDiffusionFlag > 0.0) return computeFusedViscousTerm(cell);
  return (fetchVelocity(diffusedField, cell) - fetchVelocity(undiffusedField, cell)) / readTimeStep();
}

// m/s² on the three faces of a cell.
vec3 computeFaceTerm(int termIndex, ivec3 cell) {
  if (termIndex == ${TERM_KEYS.indexOf('advection')}) return computeAdvectionTerm(cell);
  if (termIndex == ${TERM_KEYS.indexOf('pressure')}) return computePressureTerm(cell);
  if (termIndex == ${TERM_KEYS.indexOf('viscosity')}) return computeViscousTerm(cell);
  if (termIndex == ${TERM_KEYS.indexOf('gravity')}) return gravityVector;
  return (fetchVelocity(nextVelocityField, cell) - fetchVelocity(velocityField, cell)) / readTimeStep();
}

// 1 for each face that the trial step solved the momentum equation on.
vec3 maskSolvedFaces(ivec3 cell) {
  vec3 isStored = max(vec3(lessThan(cell, ivec3(GRID_SIZE))), periodicAxes);
  return isStored * maskFaces(fetchFaceCodes(nextVelocityField, cell), FACE_LIQUID);
}

vec3 readTerm(int termIndex, ivec3 cell) {
  vec3 sum = vec3(0.0);
  vec3 count = vec3(0.0);
  int faceCount = readFraction(cell) >= 0.5 ? 4 : 0;
  for (int index = 0; index < faceCount; index++) {
    ivec3 offset = ivec3(equal(ivec3(index), ivec3(1, 2, 3)));
    vec3 weight = maskSolvedFaces(cell + offset) * (index == 0 ? vec3(1.0) : vec3(offset));
    sum += weight * computeFaceTerm(termIndex, wrapCell(cell + offset, GRID_SIZE));
    count += weight;
  }
  return sum / max(count, 1.0);
}`,
);
