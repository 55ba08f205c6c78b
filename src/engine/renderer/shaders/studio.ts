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
const vec3 BACK_LIGHT = normalize(vec3(0.3, 0.8, -0.52));
const vec3 SIDE_LIGHT = normalize(vec3(0.9, 0.12, -0.4));

// 1 toward the light, falling off faster for a higher sharpness.
float computeLobe(vec3 ray, vec3 light, float sharpness) {
  return exp2(sharpness * (dot(ray, light) - 1.0));
}

// A thin ring around the light, at the given cosine. It draws the surface's contours as bright lines.
float computeRing(vec3 ray, vec3 light, float cosine) {
  float offset = (dot(ray, light) - cosine) / (1.0 - cosine);
  return exp2(-22.0 * offset * offset);
}

vec3 sampleStudio(vec3 direction) {
  vec3 ray = rotateToStudio(direction);
  // Lit water below, a dark horizon and a bright ceiling.
  vec3 radiance = vec3(0.002, 0.01, 0.04) + vec3(0.03, 0.5, 1) * smoothstep(0.0, 0.5, -ray.y);
  radiance += vec3(0.15, 0.8, 1.7) * smoothstep(0.3, 0.9, ray.y);
  // A wide panel behind the tank, which level water mirrors.
  float panel = smoothstep(0.12, 0.2, ray.y) * (1.0 - smoothstep(0.25, 0.62, ray.y));
  radiance += vec3(1.4, 4.8, 7) * panel * smoothstep(0.62, 1.0, -0.8 * ray.z - 0.6 * ray.x);
  radiance += vec3(0.3, 3, 5) * (computeLobe(ray, KEY_LIGHT, 14.0) + computeLobe(ray, BACK_LIGHT, 22.0));
  radiance += vec3(5, 22, 38) * computeRing(ray, KEY_LIGHT, 0.88) * smoothstep(0.2, 0.8, -ray.x);
  float sideRings = computeRing(vec3(abs(ray.x), ray.yz), SIDE_LIGHT, 0.86);
  radiance += vec3(2.5, 12, 22) * sideRings * smoothstep(-0.4, 0.3, ray.y);
  return radiance + 260.0 * (computeLobe(ray, KEY_LIGHT, 320.0) + computeLobe(ray, BACK_LIGHT, 900.0));
}

// Schlick's approximation for water, with a lower exponent that widens the bright rim.
float computeFresnel(vec3 direction, vec3 normal) {
  float grazing = 1.0 - abs(dot(direction, normal));
  grazing *= grazing;
  return 0.025 + 0.8 * grazing * grazing;
}`;
