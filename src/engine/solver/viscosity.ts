import { guardGlsl } from '../gpu/glsl';
import { repeatForAxes } from './grid/cells';
import { FACES_GLSL } from './grid/faces';
import { SOLIDS_GLSL } from './scene/solids';

/** ν∇²u with its boundary conditions: friction on walls and solids, and no stress on the free surface. */
export const VISCOSITY_GLSL = guardGlsl(
  'VISCOSITY_GLSL',
  /* glsl */ `
${FACES_GLSL}
${SOLIDS_GLSL}

// ν·dt/Δx².
float getDiffusionNumber() {
  return kinematicViscosity * readTimeStep() / (CELL_SIZE * CELL_SIZE);
}

// Row 0 of a stencil is Δx²·∇²u, and row 1 is the sum of its link weights.
mat2x3 linkTo(vec3 weight, vec3 neighbor, vec3 center) {
  return mat2x3(weight * (neighbor - center), weight);
}

// A wall is half a cell from the faces along it. Closed faces act from one cell away, and a solid that is nearer adds the
// rest. boundaryScale is 1 for a velocity, and 0 for an increment, which vanishes on every boundary.
mat2x3 linkToBoundaries(ivec3 cell, vec3 center, float boundaryScale) {
  vec4 motion = fetchSolidMotion(cell);
  mat2x3 stencil = linkTo(motion.w * (1.0 / fetchSolidDistances(cell) - 1.0), boundaryScale * motion.xyz, center);
  ${repeatForAxes(
    (axis, step, index) => /* glsl */ `{
    int touchedWalls = int(cell.${axis} == 0) | (int(cell.${axis} == GRID_SIZE - 1) << 1);
    float weight = ((int(frictionWalls) >> ${2 * index}) & touchedWalls) != 0 ? 2.0 : 0.0;
    vec3 wallVelocity = IS_PLAIN_TANK ? vec3(0.0) : cell.${axis} == 0 ? wallVelocities[${2 * index}] : wallVelocities[${2 * index + 1}];
    stencil += linkTo(weight * vec3(1 - ${step}), boundaryScale * wallVelocity, center);
  }`,
  )}
  return stencil;
}

// Beyond a wall the fetch returns the cell itself, so a face along the wall has no flux through it.
mat2x3 linkToVelocity(usampler2D field, ivec3 neighbor, vec3 center) {
  return linkTo(maskFaces(fetchFaceCodes(field, neighbor), FACE_SOLID), fetchVelocity(field, neighbor), center);
}

mat2x3 computeViscousStencil(usampler2D field, ivec3 cell) {
  vec3 center = fetchVelocity(field, cell);
  mat2x3 stencil = linkToBoundaries(cell, center, 1.0);
  ${repeatForAxes(
    (_, step) =>
      `stencil += linkToVelocity(field, cell - ${step}, center) + linkToVelocity(field, cell + ${step}, center);`,
  )}
  return stencil;
}

// m/s². One Jacobi sweep of the implicit system, which is converged at a small diffusion number.
vec3 computeFusedViscosity(ivec3 cell) {
  mat2x3 stencil = computeViscousStencil(velocityField, cell);
  vec3 laplacian = stencil[0] / ((1.0 + getDiffusionNumber() * stencil[1]) * (CELL_SIZE * CELL_SIZE));
  return fusedDiffusionFlag * kinematicViscosity * laplacian;
}`,
);
