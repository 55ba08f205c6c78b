/** The camera of src/model/projection.ts, from the scene module's uniforms. */
export const PROJECTION_GLSL = /* glsl */ `
const vec4 CULLED_POSITION = vec4(2, 2, 2, 1);

vec4 projectPosition(vec3 position, vec4 transform) {
  vec3 offset = (position - eyePosition) * mat3(cameraAxes[0], cameraAxes[1], cameraAxes[2]);
  return vec4(offset.xy * transform.xy + offset.z * transform.zw, 0.0, offset.z);
}

// Layout points from the centre of the view, y up.
vec2 projectToPoints(vec3 position) {
  vec4 clipPosition = projectPosition(position, viewTransform);
  return 0.5 * viewSize * clipPosition.xy / clipPosition.w;
}

float computePointsPerMetre(vec3 position) {
  return 0.5 * viewSize.x * viewTransform.x / dot(position - eyePosition, cameraAxes[2]);
}

vec4 convertPointsToClip(vec2 points) {
  return vec4(2.0 * points / viewSize, 0.0, 1.0);
}

// Exceeds the tank's diagonal, in m.
const float NEARNESS_SPAN = 1.8 * TANK_EDGE;
const float NEARNESS_STEP = 1.0 / 255.0;

// Between 0 (behind the tank) and 1 (in front of it).
float computeNearness(vec3 position) {
  return 0.5 - dot(position - TANK_MIDPOINT, cameraAxes[2]) / NEARNESS_SPAN;
}

// 1 on a slice, or on the tank's central plane that faces the camera most, falling to 1/e at the distance width.
float computeFocus(vec3 position, float width) {
  vec3 normal = sign(cameraAxes[2]) * pow(abs(cameraAxes[2]) + 1e-3, vec3(7));
  float offset = dot(position - TANK_MIDPOINT, normalize(normal)) / width;
  return hasSlice() ? 1.0 : exp(-offset * offset);
}`;
