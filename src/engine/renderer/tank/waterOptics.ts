/** Plain water's shading, in linear radiance. Needs RAY_MARCH_GLSL, STUDIO_GLSL and `decorationStrength`. */
export const WATER_OPTICS_GLSL = /* glsl */ `
const vec3 ABSORPTION = vec3(7.5, 1.5, 0.55); // 1/m
const float REFRACTIVE_INDEX = 1.33;
// Near 1, so that the floor seen through a wall stays aligned with the probes and arrows, which use straight rays.
const float WALL_REFRACTIVE_INDEX = 1.03;

// The floor or the far wall at which a ray from inside the tank ends. Under water the walls mirror the floor.
vec3 shadeBackdrop(vec3 origin, vec3 direction, float wetness) {
  vec3 wallDistances = computeWallDistances(origin, direction);
  float wallDistance = computeMinComponent(wallDistances);
  vec3 wallAxis = step(wallDistances, vec3(wallDistance));
  vec3 position = origin + wallDistance * direction;
  float grid = computeGridLines(position, wallAxis);
  float floorShare = wallAxis.y * step(direction.y, 0.0);

  float mirrorDistance = min(position.y / max(-direction.y, 1e-3), 2.0 * TANK_EDGE);
  vec2 coordinate = abs(mod((position + mirrorDistance * direction).xz / TANK_EDGE + 1.0, 2.0) - 1.0);
  vec4 light = textureLod(floorLight, coordinate, 0.0);
  float caustic = mix(0.25, light.x, decorationStrength);
  vec3 floorColor = mix(vec3(0.016, 0.045, 0.1), vec3(0.09, 0.42, 0.72), light.w);
  floorColor *= exp(-ABSORPTION * (0.25 * light.y * TANK_EDGE + mirrorDistance));
  floorColor *= (0.42 + 1.7 * caustic + 1.5 * caustic * caustic) * mix(0.3, 1.0, light.z);
  floorColor *= 1.15 - 0.8 * dot(coordinate - 0.5, coordinate - 0.5);

  vec3 wallColor = BACKGROUND_RADIANCE + vec3(0.002, 0.006, 0.014) * (1.6 - position.y + 3.0 * grid);
  wallColor += wetness * (0.5 * exp(-1.3 * mirrorDistance) * floorColor + grid * vec3(0.01, 0.1, 0.25));
  return mix(wallColor, floorColor * (1.0 + 3.0 * grid), floorShare);
}

// The light that the liquid scatters toward the eye: turquoise in thin crests, deep blue far below the surface.
vec3 computeScattering(vec3 position, float thickness, float diffuse) {
  float depth = max(textureLod(floorLight, position.xz / TANK_EDGE, 0.0).y * TANK_EDGE - position.y, 0.0);
  vec3 body = mix(vec3(0.001, 0.012, 0.09), vec3(0.002, 0.11, 0.42), exp(-3.5 * depth));
  vec3 crest = vec3(0.02, 0.52, 0.85) * (exp(-6.0 * thickness) - 0.85 * exp(-16.0 * thickness));
  float lighting = diffuse * diffuse * diffuse;
  return crest * (0.15 + 0.8 * lighting) + body * (1.0 - exp(-4.5 * thickness)) * (0.55 + 1.15 * lighting);
}

vec3 applyReflection(vec3 radiance, vec3 direction, vec3 normal, float gloss) {
  float fresnel = computeFresnel(direction, normal);
  // A rim light outlines droplets and crests against the dark background.
  vec3 rim = vec3(0.9, 3, 4) * fresnel * (1.0 - normal.y * normal.y * normal.y * normal.y);
  return mix(radiance, sampleStudio(reflect(direction, normal)) + rim, gloss * fresnel);
}

// lace is a pattern from 0 to 1: thin foam covers only its lowest parts.
vec3 applyFoam(vec3 radiance, float density, float lace, float diffuse, bool isOnGlass) {
  float cover = (isOnGlass ? 0.3 : 1.0) * smoothstep(0.0, 0.95, density - 0.05 - lace);
  return mix(radiance + vec3(0.22, 0.8, 1.1) * density * density, vec3(1.8, 2.8, 3.5) * (0.3 + diffuse), cover);
}

float getExposure() {
  return mix(0.4, 1.0, decorationStrength);
}

// The direction after the far surface: refracted into the air, or totally reflected. The blend avoids a jagged border.
vec3 bendAtExit(vec3 direction, vec3 outwardNormal, out float reflectance) {
  float cosine = max(dot(direction, outwardNormal), 0.0);
  float exitCosineSquared = 1.0 - REFRACTIVE_INDEX * REFRACTIVE_INDEX * (1.0 - cosine * cosine);
  vec3 tangential = direction - cosine * outwardNormal;
  vec3 refracted = REFRACTIVE_INDEX * tangential + sqrt(max(exitCosineSquared, 0.0)) * outwardNormal;
  reflectance = 1.0 - smoothstep(-0.15, 0.2, exitCosineSquared);
  return normalize(mix(refracted, tangential - cosine * outwardNormal, reflectance));
}`;
