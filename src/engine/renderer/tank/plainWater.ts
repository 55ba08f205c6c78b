import type { Pass } from '../../gpu/pass';
import type { SceneModule } from '../sceneModule';
import { RIPPLE_GLSL } from '../shaders/ripples';
import { STUDIO_GLSL } from '../shaders/studio';
import { createFrontWallVertex, FRONT_WALL_VERTEX_COUNT, RAY_MARCH_GLSL } from './rayMarch';

const WATER_FRAGMENT = /* glsl */ `
const vec3 ABSORPTION = vec3(7.5, 1.75, 0.8); // 1/m
const float SURFACE_INDEX_RATIO = 0.75;
// Near 1, so that the floor seen through a wall stays aligned with the probes and arrows, which use straight rays.
const float WALL_INDEX_RATIO = 0.97;
out vec4 color;

// The floor or the far wall at which a ray from inside the tank ends.
vec3 shadeBackdrop(vec3 origin, vec3 direction, float wetness) {
  vec3 wallDistances = computeWallDistances(origin, direction);
  float wallDistance = computeMinComponent(wallDistances);
  vec3 wallAxis = step(wallDistances, vec3(wallDistance));
  vec3 position = origin + wallDistance * direction;
  vec3 light = textureLod(floorLight, position.xz / TANK_EDGE, 0.0).xyz;
  float grid = computeGridLines(position, wallAxis);
  float depth = max(light.y * TANK_EDGE - position.y, 0.0);
  vec3 irradiance = exp(-0.45 * ABSORPTION * depth) * (0.5 + 1.2 * light.x + 2.6 * light.x * light.x);
  vec3 floorColor = mix(vec3(0.035, 0.06, 0.1), vec3(0.16, 0.37, 0.47), smoothstep(0.0, 0.03, light.y));
  floorColor *= irradiance * (1.0 + 1.8 * grid) * mix(0.4, 1.0, light.z);
  vec3 wallColor = BACKGROUND_RADIANCE + vec3(0.002, 0.006, 0.013) * (1.6 - position.y + 3.0 * grid);
  wallColor += wetness * smoothstep(0.0, 0.05, depth) * irradiance * vec3(0.03, 0.1, 0.17) * (1.0 + 2.5 * grid);
  return mix(wallColor, floorColor, wallAxis.y * step(direction.y, 0.0));
}

// The light that the liquid scatters toward the eye: turquoise near the surface, deep blue far below it.
vec3 computeScattering(vec3 position, float thickness) {
  float depth = max(textureLod(floorLight, position.xz / TANK_EDGE, 0.0).y * TANK_EDGE - position.y, 0.0);
  vec3 scattering = mix(vec3(0.001, 0.02, 0.11), vec3(0.004, 0.15, 0.44), exp(-3.2 * depth));
  return scattering * (1.0 - exp(-3.5 * thickness));
}

void main() {
  vec3 direction = normalize(entry - eyePosition);
  vec2 solid = readSolid(direction);
  float chord = computeMinComponent(computeWallDistances(entry, direction));
  float maxDistance = min(chord, solid.x);
  float wallFraction = sampleSurface(entry);
  bool isWallWet = wallFraction > SURFACE_LEVEL;
  float hitDistance = marchToLiquid(direction, maxDistance, wallFraction);
  bool isLiquid = hitDistance < maxDistance;
  float freeSurface = float(isLiquid && !isWallWet);

  vec3 hit = entry + hitDistance * direction;
  vec2 foam = sampleFoam(hit + 0.015 * direction);
  vec4 ripples = computeRipples(hit);
  vec3 normal = computeSurfaceNormal(hit, direction) + 0.075 * computeRippleStrength(foam.y) * ripples.xyz;
  normal = isWallWet ? wallNormal : normalize(normal);
  vec3 refracted = refract(direction, normal, isWallWet ? WALL_INDEX_RATIO : SURFACE_INDEX_RATIO);
  refracted = isLiquid ? refracted : direction;
  vec3 origin = isLiquid ? hit : entry;
  float maxThickness = isLiquid ? computeMinComponent(computeWallDistances(hit, refracted)) : 0.0;
  float thickness = marchToSurface(hit, refracted, maxThickness, FROM_LIQUID, 0.0);

  vec3 radiance = shadeBackdrop(origin, refracted, float(isLiquid));
  if (solid.x < chord) {
    vec3 solidColor = getSolidColor(solid.y);
    radiance = 2.2 * solidColor * solidColor * solidColor;
    // Far less than the real path, so that a solid in the middle of the tank stays distinct.
    thickness = 0.12 * (maxDistance - hitDistance);
  }
  if (isLiquid) {
    float diffuse = 0.5 + 0.5 * dot(rotateToStudio(normal), KEY_LIGHT);
    radiance *= exp(-ABSORPTION * (thickness + 0.02));
    radiance += computeScattering(hit + min(0.5 * thickness, 0.1) * refracted, thickness) * (0.4 + 0.9 * diffuse);
    radiance += freeSurface * vec3(0.02, 0.2, 0.3) * diffuse * exp(-7.0 * thickness);
    radiance += vec3(0.12, 0.4, 0.5) * foam.x * foam.x;
    float fresnel = computeFresnel(direction, normal) * (isWallWet ? 0.35 : 1.0);
    radiance = mix(radiance, sampleStudio(reflect(direction, normal)), fresnel);
    float lace = abs(ripples.w) + 0.35 * abs(computeRipples(3.1 * hit.zxy).w);
    float foamCover = freeSurface * smoothstep(0.0, 0.55, foam.x - 0.12 - 0.7 * lace);
    radiance = mix(radiance, vec3(1.5, 1.9, 2.2) * (0.3 + diffuse), foamCover);
  }
  radiance += vec3(0.45, 1.0, 1.3) * computeWaterline(wallFraction) * step(0.01, solid.x);
  color = vec4(applyToneMap(radiance), 1);
}`;

/** Ray-marches plain water into the image. Alpha is 1 within the tank's silhouette. */
export function createPlainWaterPass({ device, uniforms, glsl }: SceneModule): Pass {
  return device.createPass({
    name: 'drawWater',
    uniforms,
    vertex: glsl + createFrontWallVertex('imageTransform'),
    fragment: glsl + RAY_MARCH_GLSL + STUDIO_GLSL + RIPPLE_GLSL + WATER_FRAGMENT,
    vertexCount: FRONT_WALL_VERTEX_COUNT,
  });
}
