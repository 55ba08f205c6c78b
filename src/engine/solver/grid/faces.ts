import { guardGlsl } from '../../gpu/glsl';
import { WALLS_GLSL } from '../scene/walls';
import { repeatForAxes } from './cells';

/**
 * A velocity texel describes the −x, −y and −z faces of its cell. Channels xyz hold the midpoint velocity, which is
 * u + ½·(the last step's gravity and pressure increment), because advection reads that 25 times. Channel w holds a
 * 9-bit code per face and a 5-bit exponent. A code below FACE_INTERIOR is a status; any other is the mantissa of the
 * half increment.
 */
export const FACES_GLSL = guardGlsl(
  'FACES_GLSL',
  /* glsl */ `
${WALLS_GLSL}
const int FACE_EMPTY = 0; // No liquid nearby; the velocity is 0.
const int FACE_PENDING = 1; // Touches spray, and takes its velocity from its neighbours.
const int FACE_SPRAY = 2; // Touches only cells less than half full, and falls ballistically.
const int FACE_EXTRAPOLATED = 3;
const int FACE_SOLID = 4;
const int FACE_LIQUID = 5; // Touches a liquid cell. Exactly this code means that the other cell is air.
const int FACE_INTERIOR = 6;
const int ZERO_INCREMENT_CODE = 258;
const ivec3 FACE_CODE_SHIFTS = ivec3(0, 9, 18);
const int INCREMENT_EXPONENT_SHIFT = 27;
const int INCREMENT_EXPONENT_BIAS = 95;

ivec3 decodeFaceCodes(uvec4 faces) {
  return (ivec3(faces.w) >> FACE_CODE_SHIFTS) & 511;
}

float decodeIncrementUnit(int exponent) {
  return exponent == 0 ? 0.0 : intBitsToFloat((exponent + INCREMENT_EXPONENT_BIAS) << 23);
}

// True for each face whose code is at least minCode.
bvec3 findFaces(ivec3 codes, int minCode) {
  return greaterThanEqual(vec3(codes), vec3(minCode));
}

vec3 maskFaces(ivec3 codes, int minCode) {
  return vec3(findFaces(codes, minCode));
}

ivec3 selectCodes(ivec3 whenFalse, ivec3 whenTrue, bvec3 condition) {
  ivec3 mask = -ivec3(condition);
  return (whenFalse & ~mask) | (whenTrue & mask);
}

vec3 decodeHalfIncrement(uvec4 faces) {
  ivec3 codes = decodeFaceCodes(faces);
  float unit = decodeIncrementUnit(int(faces.w >> INCREMENT_EXPONENT_SHIFT));
  return mix(vec3(0.0), (vec3(codes) - float(ZERO_INCREMENT_CODE)) * unit, findFaces(codes, FACE_INTERIOR));
}

vec3 decodeVelocity(uvec4 faces) {
  return uintBitsToFloat(faces.xyz) - decodeHalfIncrement(faces);
}

// Encodes faces with a half increment of 0.
uvec4 encodeFaces(vec3 velocity, ivec3 codes) {
  ivec3 shifted = codes << FACE_CODE_SHIFTS;
  return uvec4(floatBitsToUint(velocity), shifted.x | shifted.y | shifted.z);
}

// halfIncrement must be 0 on faces that are not interior.
uvec4 encodeMidpointFaces(vec3 velocity, vec3 halfIncrement, ivec3 codes) {
  vec3 magnitude = abs(halfIncrement);
  float smallestUnit = max(magnitude.x, max(magnitude.y, magnitude.z)) * (1.0 / 252.0);
  int exponent = clamp((floatBitsToInt(smallestUnit) >> 23) + 1 - INCREMENT_EXPONENT_BIAS, 1, 31);
  float unit = decodeIncrementUnit(exponent);
  vec3 mantissa = clamp(floor(halfIncrement * (1.0 / unit) + 0.5), -252.0, 252.0);
  bvec3 isInterior = findFaces(codes, FACE_INTERIOR);
  ivec3 mantissaCodes = selectCodes(codes, ivec3(mantissa) + ZERO_INCREMENT_CODE, isInterior);
  uvec4 faces = encodeFaces(velocity + mantissa * unit, mantissaCodes);
  return uvec4(faces.xyz, faces.w | (uint(exponent) << INCREMENT_EXPONENT_SHIFT));
}

ivec3 fetchFaceCodes(usampler2D field, ivec3 cell) {
  return decodeFaceCodes(fetchCell(field, cell));
}

// Returns the cell's own faces.
uvec4 fetchCellStencil(usampler2D field, ivec3 cell, out uvec4 sides[6]) {
  ${repeatForAxes(
    (_, step, index) => `sides[${2 * index}] = fetchCell(field, cell - ${step});
  sides[${2 * index + 1}] = fetchCell(field, cell + ${step});`,
  )}
  return fetchCell(field, cell);
}

// m/s.
vec3 fetchVelocity(usampler2D field, ivec3 cell) {
  return applyUpperWalls(decodeVelocity(fetchCell(field, cell)), cell);
}

// m/s on the +x, +y and +z faces.
vec3 fetchUpperVelocity(usampler2D field, ivec3 cell) {
  return vec3(
    fetchVelocity(field, cell + STEP_X).x,
    fetchVelocity(field, cell + STEP_Y).y,
    fetchVelocity(field, cell + STEP_Z).z
  );
}

vec3 fetchCenterVelocity(usampler2D field, ivec3 cell) {
  return 0.5 * (fetchVelocity(field, cell) + fetchUpperVelocity(field, cell));
}

// One vec4 per axis for the cells of a column. Faces on an upper wall are meaningless: their aperture is 0.
mat3x4 fetchColumnVelocity(usampler2D field, ivec3 base) {
  return transpose(mat4x3(
    decodeVelocity(fetchCell(field, base)),
    decodeVelocity(fetchCell(field, base + STEP_Y)),
    decodeVelocity(fetchCell(field, base + 2 * STEP_Y)),
    decodeVelocity(fetchCell(field, base + 3 * STEP_Y))
  ));
}

// The same for the next cell along an axis, after each cell of the column whose velocity is own.
mat3x4 fetchNextColumnVelocity(usampler2D field, ivec3 base, ivec3 axis, mat3x4 own) {
  if (axis != STEP_Y) return fetchColumnVelocity(field, base + axis);
  vec3 top = decodeVelocity(fetchCell(field, base + 4 * STEP_Y));
  return mat3x4(own[0].yzw, top.x, own[1].yzw, top.y, own[2].yzw, top.z);
}`,
);
