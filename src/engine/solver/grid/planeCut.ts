import { guardGlsl } from '../../gpu/glsl';

/**
 * The exact relation between a plane and the share of a unit cube behind it. `centerDistance` is the signed distance
 * of the cube's centre from the plane, in cube edges, positive on the side that the unit `normal` points to.
 */
export const PLANE_CUT_GLSL = guardGlsl(
  'PLANE_CUT_GLSL',
  /* glsl */ `
// The magnitudes of the components in ascending order, kept above 0.
vec3 sortNormal(vec3 normal) {
  vec3 n = max(abs(normal), 1e-6);
  return vec3(min(n.x, min(n.y, n.z)), clamp(n.x, min(n.y, n.z), max(n.y, n.z)), max(n.x, max(n.y, n.z)));
}

// The area of the unit square where n.x·x + n.y·y < depth, and its integral over depth.
void cutSquare(vec4 depth, vec2 n, out vec4 area, out vec4 integral) {
  vec4 firstCorner = clamp(depth, 0.0, n.x);
  vec4 band = clamp(depth, n.x, n.y) - n.x;
  vec4 lastCorner = clamp(depth - n.y, 0.0, n.x);
  vec4 firstArea = firstCorner * firstCorner / (2.0 * n.x);
  vec4 lastDeficit = lastCorner * lastCorner / (2.0 * n.x);
  vec4 linear = band + lastCorner;
  area = (firstArea + linear - lastDeficit) / n.y;
  integral = (firstArea * firstCorner - lastDeficit * lastCorner) / 3.0 + 0.5 * linear * (n.x + linear);
  integral = integral / n.y + max(depth - n.x - n.y, 0.0);
}

// The volume within depth of the cube's deepest corner, and its derivative.
void cutCube(vec4 depth, vec3 n, out vec4 volume, out vec4 derivative) {
  vec4 nearArea, nearIntegral, farArea, farIntegral;
  cutSquare(depth, n.xy, nearArea, nearIntegral);
  cutSquare(depth - n.z, n.xy, farArea, farIntegral);
  volume = (nearIntegral - farIntegral) / n.z;
  derivative = (nearArea - farArea) / n.z;
}

float computeCutFraction(float centerDistance, vec3 normal) {
  vec3 n = sortNormal(normal);
  vec4 volume, derivative;
  cutCube(vec4(0.5 * (n.x + n.y + n.z) - abs(centerDistance)), n, volume, derivative);
  return centerDistance > 0.0 ? volume.x : 1.0 - volume.x;
}

// The inverse of computeCutFraction: closed forms near the corner, refined by Newton's method.
vec4 computeCutDistance(vec4 fraction, vec3 normal) {
  vec3 n = sortNormal(normal);
  if (n.y <= 1e-6) return 0.5 - fraction;
  vec4 target = max(min(fraction, 1.0 - fraction), 1e-20);
  vec4 tetrahedron = pow(6.0 * n.x * n.y * n.z * target, vec4(1.0 / 3.0));
  vec4 wedge = 0.5 * n.x + sqrt(max(2.0 * n.y * n.z * target - n.x * n.x / 12.0, 0.0));
  vec4 depth = mix(wedge, tetrahedron, lessThan(tetrahedron, n.xxxx));
  int iterationCount = n.x > 1e-6 ? 3 : 1; // With a component of 0, all that is left is linear.
  for (int iteration = 0; iteration < iterationCount; iteration++) {
    vec4 volume, derivative;
    cutCube(depth, n, volume, derivative);
    depth += (target - volume) / max(derivative, 1e-3);
  }
  return (0.5 * (n.x + n.y + n.z) - depth) * sign(0.5 - fraction);
}`,
);
