import { QUAD_GLSL, QUAD_VERTEX_COUNT } from '../shaders/glslLibrary';

/** One wall per axis can face the eye. */
export const FRONT_WALL_VERTEX_COUNT = 3 * QUAD_VERTEX_COUNT;

/** A vertex shader for the walls that face the eye, so that only the tank's silhouette is shaded. */
export function createFrontWallVertex(transform: 'viewTransform' | 'imageTransform'): string {
  return /* glsl */ `${QUAD_GLSL}
out vec3 entry;
out vec3 wallNormal;
out vec3 imageCoordinate;
void main() {
  vec3 axis = vec3(equal(ivec3(getQuadIndex()), ivec3(0, 1, 2)));
  vec2 corner = getQuadCorner();
  wallNormal = axis * (2.0 * step(TANK_MIDPOINT, eyePosition) - 1.0);
  entry = TANK_EDGE * (max(wallNormal, 0.0) + corner.x * axis.zxy + corner.y * axis.yzx);
  vec4 imagePosition = projectPosition(entry, imageTransform);
  imageCoordinate = 0.5 * (imagePosition.xyw + imagePosition.w);
  gl_Position = dot(eyePosition - entry, wallNormal) > 0.0 ? projectPosition(entry, ${transform}) : CULLED_POSITION;
}`;
}

export const RAY_MARCH_GLSL = /* glsl */ `
in vec3 entry;
in vec3 wallNormal;
in vec3 imageCoordinate;

const float FROM_AIR = 1.0 / SURFACE_LEVEL;
const float FROM_LIQUID = 1.0 / (SURFACE_LEVEL - 1.0);

// 1 far from the surface on the given side, 0 on the surface and negative beyond it.
float sampleClearance(vec3 position, float side) {
  return side * (SURFACE_LEVEL - sampleSurface(position));
}

// The distance in m to the surface, or maxDistance. The blur makes a sample of clearance 1 two cells away from it.
float marchToSurface(vec3 origin, vec3 direction, float maxDistance, float side, float originClearance) {
  vec2 before = vec2(0, max(originClearance, 0.02)); // distance and clearance
  vec2 after = before;
  for (int index = 0; index < 160; index++) {
    before = after;
    after.x = min(before.x + VOXEL_SIZE * (0.55 + 1.55 * before.y * before.y), maxDistance);
    after.y = sampleClearance(origin + after.x * direction, side);
    if (after.y < 0.0 || after.x >= maxDistance) break;
  }
  if (after.y >= 0.0) return maxDistance;
  vec2 middle = vec2(mix(before.x, after.x, before.y / (before.y - after.y)), 0);
  middle.y = sampleClearance(origin + middle.x * direction, side);
  if (middle.y < 0.0) after = middle;
  else before = middle;
  return mix(before.x, after.x, before.y / (before.y - after.y));
}

// The distance in m from entry to the first liquid, or maxDistance.
float marchToLiquid(vec3 direction, float maxDistance, float wallFraction) {
  float clearance = FROM_AIR * (SURFACE_LEVEL - wallFraction);
  return marchToSurface(entry, direction, clearance < 0.0 ? 0.0 : maxDistance, FROM_AIR, clearance);
}

float computeSmoothDifference(vec3 position, vec3 offset) {
  return sampleCornerVolume(smoothVolume, position - offset) - sampleCornerVolume(smoothVolume, position + offset);
}

// Points into the air, and never away from a ray that arrives along direction.
vec3 computeSurfaceNormal(vec3 position, vec3 direction) {
  const vec2 OFFSET = vec2(0.75 * VOXEL_SIZE, 0);
  vec3 normal = -1e-4 * direction;
  normal.x += computeSmoothDifference(position, OFFSET.xyy);
  normal.y += computeSmoothDifference(position, OFFSET.yxy);
  normal.z += computeSmoothDifference(position, OFFSET.yyx);
  normal = normalize(normal);
  return normalize(normal - direction * max(dot(normal, direction) + 0.05, 0.0));
}

// The distance in m from entry to the solid on this fragment's ray (beyond the tank without one), and its brightness.
vec2 readSolid(vec3 direction) {
  vec2 solid = texelFetch(solidImage, min(ivec2(gl_FragCoord.xy), textureSize(solidImage, 0) - 1), 0).xy;
  // Less one quantization step, so that a solid on the glass is at distance 0.
  float depth = NEARNESS_SPAN * max(computeNearness(entry) - solid.x - NEARNESS_STEP, 0.0);
  return vec2(depth / dot(direction, cameraAxes[2]), solid.y);
}

// sRGB.
vec3 getSolidColor(float brightness) {
  return mix(vec3(0.09, 0.15, 0.25), vec3(1.1, 1.07, 1.02), brightness);
}

// The distance in m between neighboring rays, on the glass.
float computeSampleSize() {
  return min(length(dFdx(entry)), length(dFdy(entry)));
}

// From 0 to 1: the coverage of the line, 6 mm wide, where the surface meets the glass.
float computeWaterline(float wallFraction) {
  float halfWidth = 0.003 / computeSampleSize(); // samples
  float slope = length(vec2(dFdx(wallFraction), dFdy(wallFraction))) + 1e-4;
  float offset = abs(wallFraction - SURFACE_LEVEL) / min(slope * max(halfWidth, 1.2), SURFACE_LEVEL);
  return min(halfWidth, 1.0) * (1.0 - smoothstep(0.0, 1.0, offset));
}

// From 0 to 1: the coverage of the 10 cm grid at a position on a wall. wallAxis is 1 on the wall's axis.
float computeGridLines(vec3 position, vec3 wallAxis) {
  const float HALF_WIDTH = 0.0022; // m
  vec3 footprint = max(0.9 * fwidth(position), HALF_WIDTH);
  vec3 lineDistance = 0.1 * abs(fract(10.0 * position + 0.5) - 0.5);
  vec3 coverage = (1.0 - wallAxis) * max(1.0 - lineDistance / footprint, 0.0) * HALF_WIDTH / footprint;
  return max(coverage.x, max(coverage.y, coverage.z));
}`;
