import { TANK_CENTER } from '../../../model/physics';
import type { Solid } from '../../../model/sceneDefinition';
import { computeCrossProduct, subtractVectors, ZERO_VECTOR } from '../../../model/vector';
import { guardGlsl, unrollLoop } from '../../gpu/glsl';
import { COLUMNS_GLSL } from '../grid/columns';
import type { SolverUniforms } from '../uniforms';

/**
 * An aperture is the open share of a face: 0 on a wall or inside a solid. A word of `apertureField` holds the six
 * apertures of a cell in 5 bits each. A word of `solidField` holds, in 8 bits each, the distance in cells from the
 * liquid on the −x, −y and −z faces to the nearest solid, up to 1, and that solid's index.
 */
export const SOLIDS_GLSL = guardGlsl(
  'SOLIDS_GLSL',
  /* glsl */ `
${COLUMNS_GLSL}

vec4 decodeApertures(uvec4 words, int side) {
  return vec4((ivec4(words) >> (5 * side)) & 31) * (1.0 / 31.0);
}

uvec4 encodeApertures(vec4 apertures, int side) {
  return uvec4(31.0 * apertures + 0.5) << (5 * side);
}

// words are those of the column at base, on a grid of the given size.
vec4 getSideApertures(uvec4 words, ivec3 base, int size, int side) {
  if (!IS_PLAIN_TANK) return decodeApertures(words, side);
  return vec4(notEqual(getColumnIndices(base, side >> 1), ivec4((side & 1) * (size - 1))));
}

void fetchSideApertures(usampler2D field, ivec3 base, int size, out vec4 apertures[6]) {
  uvec4 words = fetchColumn(field, base, size);
  ${unrollLoop('side', 6, 'apertures[side] = getSideApertures(words, base, size, side);')}
}

// The open share of each cell's cross-section along each axis: the mean aperture of the faces that are not on a wall.
mat3x4 computeSections(ivec3 base, vec4 apertures[6]) {
  if (IS_PLAIN_TANK) return mat3x4(vec4(1.0), vec4(1.0), vec4(1.0));
  mat3x4 sections = mat3x4(0.0);
  ${unrollLoop(
    'axisIndex',
    3,
    /* glsl */ `
    ivec4 indices = getColumnIndices(base, axisIndex);
    vec4 isOnWall = (1.0 - periodicAxes[axisIndex]) * vec4(equal(min(indices, GRID_SIZE - 1 - indices), ivec4(0)));
    sections[axisIndex] = (0.5 + 0.5 * isOnWall) * (apertures[2 * axisIndex] + apertures[2 * axisIndex + 1]);`,
  )}
  return sections;
}

// The share of each cell that liquid can fill. At least half its widest aperture, so that a step cannot overfill it.
vec4 computeCapacity(ivec3 base, vec4 apertures[6]) {
  mat3x4 sections = computeSections(base, apertures);
  return max(sections[0], max(sections[1], sections[2]));
}

vec4 fetchCapacity(ivec3 base) {
  vec4 apertures[6];
  fetchSideApertures(apertureField, base, GRID_SIZE, apertures);
  return computeCapacity(base, apertures);
}

// Row 0 holds the −x, −y and −z faces of one cell, and row 1 the opposite ones.
mat2x3 fetchApertures(ivec3 cell) {
  if (IS_PLAIN_TANK) return mat2x3(greaterThan(cell, ivec3(0)), lessThan(cell, ivec3(GRID_SIZE - 1)));
  ivec3 pairs = ivec3(fetchWord(apertureField, cell, GRID_SIZE)) >> ivec3(0, 10, 20);
  return mat2x3(vec3(pairs & 31), vec3((pairs >> 5) & 31)) / 31.0;
}

// 1 for each of the −x, −y and −z faces that liquid can cross.
vec3 fetchOpenFaces(ivec3 cell) {
  return step(1e-3, fetchApertures(cell)[0]);
}

vec3 fetchSolidDistances(ivec3 cell) {
  if (IS_PLAIN_TANK) return vec3(1.0);
  int word = int(fetchWord(solidField, cell, GRID_SIZE));
  return vec3((ivec3(word) >> ivec3(0, 8, 16)) & 255) / 255.0;
}

// The nearest solid's velocity in m/s, and 1 when it has friction. A rigid motion's component does not vary along its
// own axis, so the value at the cell centre holds on the faces.
vec4 fetchSolidMotion(ivec3 cell) {
  if (IS_PLAIN_TANK) return vec4(0.0);
  int index = int(fetchWord(solidField, cell, GRID_SIZE) >> 24);
  return solidVelocities[index] + vec4(cross(solidRotations[index], getCellPosition(cell)), 0.0);
}`,
);

export function loadSolidMotions(uniforms: SolverUniforms, solids: readonly Solid[]): void {
  solids.forEach((solid, index) => {
    const { velocity = ZERO_VECTOR, angularVelocity = ZERO_VECTOR } = solid;
    const center = 'center' in solid ? solid.center : TANK_CENTER;
    const originVelocity = subtractVectors(velocity, computeCrossProduct(angularVelocity, center));
    uniforms.solidVelocities.setVector([...originVelocity, solid.freeSlip ? 0 : 1], 4 * index);
    uniforms.solidRotations.setVector(angularVelocity, 3 * index);
  });
}
