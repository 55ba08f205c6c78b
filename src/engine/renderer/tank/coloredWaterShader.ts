import { LEGEND_GLSL } from '../shaders/legend';

/** Needs RAY_MARCH_GLSL and STUDIO_GLSL. Field values run from 0 to 1 over the legend. */
export const COLORED_WATER_FRAGMENT = /* glsl */ `${LEGEND_GLSL}
const float FIELD_STEP = TANK_EDGE / 44.0;
const float FOCUS_WIDTH = 0.09; // m
out vec4 color;

// A weighted mean of the field along the ray, and the share of the ray that passes. Values are averaged, not colors, so
// every result is on the legend. Liquid counts by how much it differs from the ambient value, and most near the central
// plane that faces the camera.
vec2 averageField(vec3 origin, vec3 direction, float maxDistance) {
  vec3 inlet = TANK_MIDPOINT * (1.0 - ambientInflow);
  float ambient = ambientInflow == vec3(0) ? zeroValue : sampleCellVolume(fieldVolume, inlet);
  float stepLength = maxDistance / ceil(maxDistance / FIELD_STEP + 1e-3);
  vec2 sum = 1e-7 * vec2(sampleCellVolume(fieldVolume, origin), 1);
  float transmittance = 1.0;
  for (float travelled = 0.5 * stepLength; travelled < maxDistance && transmittance > 0.01; travelled += stepLength) {
    vec3 position = origin + travelled * direction;
    float value = sampleCellVolume(fieldVolume, position);
    float emphasis = extinctions.x * (value - ambient) * (value - ambient) + extinctions.y;
    float extinction = emphasis * (computeFocus(position, FOCUS_WIDTH) + extinctions.z);
    float liquidShare = clamp(5.0 * (sampleSurface(position) - SURFACE_LEVEL), 0.0, 1.0);
    float opacity = liquidShare * min(extinction * stepLength, 1.0);
    sum += transmittance * opacity * vec2(value, 1);
    transmittance *= 1.0 - opacity;
  }
  return vec2(sum.x / sum.y, transmittance);
}

void main() {
  vec3 direction = normalize(entry - eyePosition);
  vec2 solid = readSolid(direction);
  vec3 wallDistances = computeWallDistances(entry, direction);
  float chord = computeMinComponent(wallDistances);
  float maxDistance = min(chord, solid.x);
  float wallFraction = sampleSurface(entry);
  float hitDistance = marchToLiquid(direction, maxDistance, wallFraction);
  vec3 hit = entry + hitDistance * direction;
  vec3 level = direction - levelNormal * dot(direction, levelNormal);
  float levelLength = min(computeMinComponent(computeWallDistances(hit, level)), min(solid.x - hitDistance, TANK_EDGE));
  float pathLength = levelNormal == vec3(0) || hitDistance == maxDistance ? maxDistance - hitDistance : levelLength;
  vec2 field = averageField(hit, level, pathLength);
  float transparency = levelNormal == vec3(0) ? field.y : 0.0;
  float contours = computeContours(field.x, computeSampleSize());

  vec3 wallAxis = step(wallDistances, vec3(chord));
  vec3 farPosition = entry + chord * direction;
  float grid = computeGridLines(farPosition, wallAxis);
  float floorShare = wallAxis.y * step(direction.y, 0.0);
  vec3 result = BACKGROUND_COLOR + vec3(0.02, 0.035, 0.05) * (1.0 + grid) * (1.0 + 2.5 * floorShare);
  if (hitDistance < maxDistance) {
    // The far walls' grid and shaded corners show through uniform liquid, which would otherwise look flat.
    float cornerShade = exp(-14.0 * computeWallClearance(mix(farPosition, TANK_MIDPOINT, wallAxis)));
    result = applyColorMap(field.x) * (1.0 - transparency * (0.2 * cornerShade + dot(wallAxis, vec3(0.05, -0.04, 0))));
    result = mix(result, vec3(1), 0.13 * transparency * grid + 0.3 * contours);
    vec3 normal = wallFraction > SURFACE_LEVEL ? wallNormal : computeSurfaceNormal(hit, direction);
    vec3 reflection = 1.0 - exp(-0.4 * computeFresnel(direction, normal) * sampleStudio(reflect(direction, normal)));
    if (wallFraction <= SURFACE_LEVEL) result *= 1.0 + 0.3 * (dot(rotateToStudio(normal), KEY_LIGHT) - KEY_LIGHT.y);
    // The side walls reflect nothing, so that they show the legend's colors.
    result = mix(result, vec3(1), reflection.g * (wallFraction > SURFACE_LEVEL ? 0.3 * wallNormal.y : 0.8));
  }
  float tint = solidTint * (1.0 - exp(-14.0 * (maxDistance - hitDistance)));
  if (solid.x < chord) result = mix(getSolidColor(solid.y), result * (0.75 + 0.4 * solid.y), tint);
  color = vec4(mix(result, vec3(0.8, 0.92, 1), 0.75 * computeWaterline(wallFraction) * step(0.01, solid.x)), 1);
}`;
