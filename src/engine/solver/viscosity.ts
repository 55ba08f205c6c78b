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

// boundaryScale is 1 for a velocity, and 0 for an increment, which vanishes on every boundary.
mat2x3 linkToSide(ivec3 cell, int side, vec3 neighbor, vec3 isLinked, vec3 center, float boundaryScale) {
  int index = cell[side >> 1];
  bool isOnWall = index == (side & 1) * (GRID_SIZE - 1) && periodicAxes[side >> 1] == 0.0;
  bvec3 isTangential = bvec3(ivec3(isOnWall) & ivec3(notEqual(ivec3(side >> 1), ivec3(0, 1, 2))));
  vec4 wall = wallVelocities[side]; // The wall is half a cell away.
  vec3 weight = mix(isLinked, vec3(2.0 * wall.w), isTangential);
  return linkTo(weight, mix(neighbor, boundaryScale * wall.xyz, isTangential), center);
}

// Closed faces act from one cell away; this adds the rest for a solid that is nearer.
mat2x3 linkToSolid(ivec3 cell, vec3 center, float boundaryScale) {
  vec4 motion = fetchSolidMotion(cell);
  return linkTo(motion.w * (1.0 / fetchSolidDistances(cell) - 1.0), boundaryScale * motion.xyz, center);
}

mat2x3 linkToVelocity(usampler2D field, ivec3 cell, int side, ivec3 offset, vec3 center) {
  vec3 isLinked = maskFaces(fetchFaceCodes(field, cell + offset), FACE_SOLID);
  return linkToSide(cell, side, fetchVelocity(field, cell + offset), isLinked, center, 1.0);
}

mat2x3 computeViscousStencil(usampler2D field, ivec3 cell) {
  vec3 center = fetchVelocity(field, cell);
  mat2x3 stencil = linkToSolid(cell, center, 1.0);
  ${repeatForAxes(
    (_, step, index) => `stencil += linkToVelocity(field, cell, ${2 * index}, -${step}, center);
  stencil += linkToVelocity(field, cell, ${2 * index + 1}, ${step}, center);`,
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
