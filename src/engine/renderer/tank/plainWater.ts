import type { RenderTarget } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import type { DisplayOptions } from '../rendererTypes';
import type { SceneModule } from '../sceneModule';
import { RIPPLE_GLSL } from '../shaders/ripples';
import { STUDIO_GLSL } from '../shaders/studio';
import { createFrontWallVertex, FRONT_WALL_VERTEX_COUNT, RAY_MARCH_GLSL } from './rayMarch';

const WATER_FRAGMENT = /* glsl */ `
const vec3 ABSORPTION = vec3(7.5, 1.6, 0.62); // 1/m
const float REFRACTIVE_INDEX = 1.33;
// Near 1, so that the floor seen through a wall stays aligned with the probes and arrows, which use straight rays.
const float WALL_REFRACTIVE_INDEX = 1.03;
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
  float caustic = mix(0.25, light.x, decorationStrength * max(wallAxis.y, min(2.5 * depth, 0.7)));
  vec3 irradiance = exp(-0.4 * ABSORPTION * depth) * (0.62 + 0.5 * caustic + 2.8 * caustic * caustic);
  vec3 floorColor = mix(vec3(0.02, 0.045, 0.09), vec3(0.1, 0.42, 0.6), smoothstep(0.0, 0.03, light.y));
  floorColor *= irradiance * (1.0 + 1.8 * grid) * mix(0.3, 1.0, light.z);
  floorColor *= 1.15 - 1.5 * dot(position.xz / TANK_EDGE - 0.5, position.xz / TANK_EDGE - 0.5);
  vec3 wallColor = BACKGROUND_RADIANCE + vec3(0.002, 0.006, 0.014) * (1.6 - position.y + 3.0 * grid);
  wallColor += wetness * irradiance * vec3(0.008, 0.06, 0.16) * (1.0 + 2.5 * grid);
  return mix(wallColor, floorColor, wallAxis.y * step(direction.y, 0.0));
}

// The light that the liquid scatters toward the eye: turquoise near the surface, deep blue far below it.
vec3 computeScattering(vec3 position, float thickness) {
  float depth = max(textureLod(floorLight, position.xz / TANK_EDGE, 0.0).y * TANK_EDGE - position.y, 0.0);
  vec3 scattering = mix(vec3(0.001, 0.015, 0.1), vec3(0.004, 0.17, 0.52), exp(-3.5 * depth));
  return scattering * (1.0 - exp(-4.0 * thickness));
}

// The direction after the far surface: refracted into the air, or totally reflected. The blend avoids a jagged border.
vec3 bendAtExit(vec3 direction, vec3 outwardNormal, out float reflectance) {
  float cosine = max(dot(direction, outwardNormal), 0.0);
  float exitCosineSquared = 1.0 - REFRACTIVE_INDEX * REFRACTIVE_INDEX * (1.0 - cosine * cosine);
  vec3 tangential = direction - cosine * outwardNormal;
  vec3 refracted = REFRACTIVE_INDEX * tangential + sqrt(max(exitCosineSquared, 0.0)) * outwardNormal;
  reflectance = 1.0 - smoothstep(-0.15, 0.2, exitCosineSquared);
  return normalize(mix(refracted, tangential - cosine * outwardNormal, reflectance));
}

void main() {
  vec3 direction = normalize(entry - eyePosition);
  vec2 solid = readSolid(direction);
  float chord = computeMinComponent(computeWallDistances(entry, direction));
  float maxDistance = min(chord, solid.x);
  float wallFraction = sampleSurface(entry);
  float hitDistance = marchToLiquid(direction, maxDistance, wallFraction);
  bool isWallWet = wallFraction > SURFACE_LEVEL;
  bool isLiquid = hitDistance < maxDistance;

  vec3 hit = entry + hitDistance * direction;
  vec2 foam = sampleFoam(hit + 0.015 * direction);
  vec4 ripples = computeRipples(hit);
  vec4 fineRipples = computeRipples(2.9 * hit.zxy);
  vec3 roughness = decorationStrength * computeRippleStrength(foam.y) * (0.06 * ripples.xyz + (0.018 + 0.2 * foam.x) * fineRipples.yzx);
  vec3 normal = isWallWet ? wallNormal : normalize(computeSurfaceNormal(hit, direction) + roughness);
  vec3 refracted = refract(direction, normal, 1.0 / (isWallWet ? WALL_REFRACTIVE_INDEX : REFRACTIVE_INDEX));
  float maxThickness = isLiquid ? computeMinComponent(computeWallDistances(hit, refracted)) : 0.0;
  float thickness = marchToSurface(hit, refracted, maxThickness, FROM_LIQUID, 0.0);

  vec3 origin = isLiquid ? hit : entry;
  vec3 onward = isLiquid ? refracted : direction;
  float wetness = float(isLiquid);
  vec3 radiance = vec3(0);
  if (thickness < maxThickness) {
    origin += thickness * refracted;
    onward = bendAtExit(refracted, normalize(computeSurfaceNormal(origin, -refracted) + roughness), wetness);
    thickness += 0.12 * wetness;
    radiance = min(0.12 * sampleStudio(onward), 1.2);
  }
  radiance += shadeBackdrop(origin, onward, wetness);
  if (solid.x < chord) {
    vec3 solidColor = getSolidColor(solid.y);
    radiance = vec3(3.4, 2.4, 2.2) * solidColor * solidColor * solidColor;
    // Far less than the real path, so that a solid in the middle of the tank stays distinct.
    thickness = 0.12 * (maxDistance - hitDistance);
  }
  if (isLiquid) {
    float diffuse = 0.5 + 0.499 * dot(rotateToStudio(normal), KEY_LIGHT);
    radiance *= exp(-ABSORPTION * (thickness + 0.04));
    radiance += computeScattering(hit + min(0.5 * thickness, 0.1) * refracted, thickness) * (0.25 + 1.2 * diffuse * diffuse);
    radiance += vec3(0.01, 0.36, 0.55) * pow(diffuse, 4.0) * exp(-6.0 * thickness) * step(chord, solid.x);
    radiance += vec3(0.08, 0.4, 0.5) * foam.x * foam.x;
    // The waterline on the far walls.
    radiance += isWallWet ? vec3(0) : vec3(0.12, 0.4, 0.55) * exp(-45.0 * (chord - hitDistance));
    float fresnel = computeFresnel(direction, normal) * (isWallWet ? 0.35 : 1.0);
    radiance = mix(radiance, sampleStudio(reflect(direction, normal)), fresnel);
    float lace = 0.6 * abs(ripples.w + 0.3 * fineRipples.x) + 0.5 * abs(fineRipples.w);
    float foamCover = (isWallWet ? 0.15 : 1.0) * smoothstep(0.0, 0.8, foam.x - 0.05 - lace);
    radiance = mix(radiance, vec3(1.5, 2.1, 2.5) * (0.3 + diffuse), foamCover) * mix(0.4, 1.0, decorationStrength);
  }
  radiance += vec3(0.5, 1.3, 1.8) * computeWaterline(wallFraction) * step(0.01, solid.x);
  color = vec4(applyToneMap(radiance), 1);
}`;

/** Ripples, caustics and brightness are reduced to this share while arrows or tracers need the contrast. */
const OVERLAY_DECORATION_STRENGTH = 0.3;

export type PlainWaterStage = (display: DisplayOptions, image: RenderTarget) => void;

/** Returns a function that ray-marches plain water into the image. Alpha is 1 within the tank's silhouette. */
export function createPlainWaterStage({ device, uniforms, glsl }: SceneModule): PlainWaterStage {
  const { decorationStrength } = createUniforms({ decorationStrength: 'float' });
  const pass = device.createPass({
    name: 'drawPlainWater',
    uniforms: { ...uniforms, decorationStrength },
    vertex: glsl + createFrontWallVertex('imageTransform'),
    fragment: glsl + RAY_MARCH_GLSL + STUDIO_GLSL + RIPPLE_GLSL + WATER_FRAGMENT,
    vertexCount: FRONT_WALL_VERTEX_COUNT,
  });
  return ({ tracers, velocityArrows, pressureArrows, termField }, image) => {
    const hasOverlay = tracers || velocityArrows || pressureArrows || termField !== null;
    decorationStrength.setScalar(hasOverlay ? OVERLAY_DECORATION_STRENGTH : 1);
    pass.draw(image);
  };
}
