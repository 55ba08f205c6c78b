import { guardGlsl } from '../../gpu/glsl';
import { SOLIDS_GLSL } from './solids';
import { WALLS_GLSL } from './walls';

/** Closed faces move with their wall or solid. Those on an outflow wall, or in a solid without friction, are not fixed. */
export const CLOSED_FACES_GLSL = guardGlsl(
  'CLOSED_FACES_GLSL',
  /* glsl */ `
${SOLIDS_GLSL}
${WALLS_GLSL}

bvec3 findWallFaces(ivec3 cell) {
  return bvec3(vec3(equal(cell, ivec3(0))) * (1.0 - periodicAxes));
}

vec3 maskFixedFaces(ivec3 cell) {
  return mix((1.0 - fetchOpenFaces(cell)) * fetchSolidMotion(cell).w, 1.0 - outflowWalls[0], findWallFaces(cell));
}

vec3 applyFixedFaces(vec3 velocity, ivec3 cell) {
  vec3 fixedVelocity = mix(fetchSolidMotion(cell).xyz, getInflowSpeeds(0), findWallFaces(cell));
  return mix(velocity, fixedVelocity, bvec3(maskFixedFaces(cell)));
}`,
);
