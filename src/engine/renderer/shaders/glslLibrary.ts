import { TANK_SIZE } from '../../../model/physics';
import type { Vec3 } from '../../../model/vector';
import { formatFloat } from '../../gpu/glsl';

/** Converts `#RRGGBB` to sRGB components from 0 to 1. */
export function parseColor(color: string): Vec3 {
  const parseComponent = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16) / 255;
  return [parseComponent(1), parseComponent(3), parseComponent(5)];
}

export function formatColor(color: string): string {
  return `vec3(${parseColor(color).map(formatFloat).join(', ')})`;
}

export const TANK_GLSL = /* glsl */ `
const float TANK_EDGE = ${formatFloat(TANK_SIZE)}; // m
const vec3 TANK_MIDPOINT = vec3(0.5 * TANK_EDGE);

// The distance in m to each axis's far wall, from an origin inside the tank.
vec3 computeWallDistances(vec3 origin, vec3 direction) {
  return abs(TANK_EDGE * step(0.0, direction) - origin) / max(abs(direction), 1e-6);
}

float computeMinComponent(vec3 vector) {
  return min(vector.x, min(vector.y, vector.z));
}

// The distance in m to the nearest wall; negative outside the tank.
float computeWallClearance(vec3 position) {
  return computeMinComponent(TANK_MIDPOINT - abs(position - TANK_MIDPOINT));
}`;

/** Six consecutive vertices form a quad. */
export const QUAD_VERTEX_COUNT = 6;

export const QUAD_GLSL = /* glsl */ `
int getQuadIndex() {
  return gl_VertexID / ${QUAD_VERTEX_COUNT};
}

// Each coordinate is 0 or 1.
vec2 getQuadCorner() {
  int vertexIndex = gl_VertexID - ${QUAD_VERTEX_COUNT} * getQuadIndex();
  int cornerIndex = vertexIndex < 3 ? vertexIndex : vertexIndex - 2;
  return vec2(cornerIndex & 1, cornerIndex >> 1);
}`;

export const RANDOM_GLSL = /* glsl */ `
// Four uniform values in [0, 1): the pcg4d hash of Jarzynski and Olano (2020).
vec4 generateRandom(ivec4 seed) {
  uvec4 words = uvec4(seed) * 1664525u + 1013904223u;
  for (int roundIndex = 0; roundIndex < 2; roundIndex++) {
    words.x += words.y * words.w;
    words.y += words.z * words.x;
    words.z += words.x * words.y;
    words.w += words.y * words.z;
    words ^= words >> 16;
  }
  return vec4(words >> 8) / 16777216.0;
}`;
