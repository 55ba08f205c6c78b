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

mat2x3 linkToFaces(uvec4 faces, vec3 velocity, vec3 center) {
  return linkTo(maskFaces(decodeFaceCodes(faces), FACE_SOLID), velocity, center);
}

// The side beyond a wall is the cell itself, so a face along the wall has no flux through it.
mat2x3 computeViscousStencil(ivec3 cell, uvec4 faces, uvec4 sides[6]) {
  vec3 center = decodeVelocity(faces);
  mat2x3 stencil = linkToBoundaries(cell, center, 1.0);
  ${repeatForAxes(
    (_, step, index) => /* glsl */ `
  stencil += linkToFaces(sides[${2 * index}], decodeVelocity(sides[${2 * index}]), center)
    + linkToFaces(sides[${2 * index + 1}], applyUpperWalls(decodeVelocity(sides[${2 * index + 1}]), (cell + 1) * ${step}), center);`,
  )}
  return stencil;
}

// m/s². One Jacobi sweep of the implicit system, which is converged at a small diffusion number.
vec3 computeFusedViscosity(ivec3 cell, uvec4 faces, uvec4 sides[6]) {
  mat2x3 stencil = computeViscousStencil(cell, faces, sides);
  vec3 laplacian = stencil[0] / ((1.0 + getDiffusionNumber() * stencil[1]) * (CELL_SIZE * CELL_SIZE));
  return fusedDiffusionFlag * kinematicViscosity * laplacian;
}`,
);
