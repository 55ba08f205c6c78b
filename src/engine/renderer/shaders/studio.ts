import { BACKGROUND_COLOR } from '../../../model/colorMaps';
import { formatColor } from './glslLibrary';

/** The lights, in linear radiance. They turn with the camera's yaw, so that the water is well lit from every side. */
export const STUDIO_GLSL = /* glsl */ `
const vec3 BACKGROUND_COLOR = ${formatColor(BACKGROUND_COLOR)};
const vec3 BACKGROUND_RADIANCE = -log(1.0 - BACKGROUND_COLOR * BACKGROUND_COLOR);

vec3 applyToneMap(vec3 radiance) {
  return sqrt(1.0 - exp(-max(radiance, 0.0)));
}

// x points to the right of the screen, y up and z toward the camera.
vec3 rotateToStudio(vec3 direction) {
  vec2 backward = -normalize(cameraAxes[2].xz);
  return vec3(direction.x * backward.y - direction.z * backward.x, direction.y, dot(direction.xz, backward));
}

// In studio axes.
const vec3 KEY_LIGHT = normalize(vec3(-0.55, 0.75, 0.4));
const vec3 BACK_LIGHT = normalize(vec3(0.42, 0.62, -0.66));

float computeBand(float value, float center, float halfWidth, float softness) {
  return clamp((halfWidth - abs(value - center)) / softness + 0.5, 0.0, 1.0);
}

vec3 sampleStudio(vec3 direction) {
  vec3 ray = rotateToStudio(direction);
  vec3 radiance = mix(vec3(0.01, 0.07, 0.16), vec3(0.35, 0.75, 1.3), smoothstep(0.0, 0.7, ray.y));
  float backdrop = smoothstep(0.1, 0.3, ray.y) * smoothstep(0.6, 1.0, -0.85 * ray.z - 0.5 * ray.x);
  radiance += vec3(0.9, 1.9, 2.8) * backdrop;
  radiance += vec3(22, 23, 24) * smoothstep(0.945, 0.975, dot(ray, KEY_LIGHT));
  radiance += vec3(26, 25, 23) * smoothstep(0.972, 0.99, dot(ray, BACK_LIGHT));
  float strips = computeBand(ray.z, -0.35, 0.12, 0.1) * computeBand(ray.y, 0.3, 0.4, 0.3);
  return radiance + vec3(3.5, 6, 8) * strips;
}

// Schlick's approximation for water, with a lower exponent that widens the bright rim.
float computeFresnel(vec3 direction, vec3 normal) {
  float grazing = 1.0 - abs(dot(direction, normal));
  grazing *= grazing;
  return 0.025 + 0.8 * grazing * grazing;
}`;
