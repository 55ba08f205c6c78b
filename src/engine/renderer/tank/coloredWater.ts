import { COLOR_MAPS, COLOR_STOP_COUNT } from '../../../model/colorMaps';
import type { ScalarField } from '../../../model/measurements';
import type { SceneDefinition } from '../../../model/sceneDefinition';
import type { RenderTarget, Texture } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import { getInflowNormal } from '../openWalls';
import type { ColorField } from '../rendererTypes';
import type { SceneModule } from '../sceneModule';
import { parseColor } from '../shaders/glslLibrary';
import { STUDIO_GLSL } from '../shaders/studio';
import { createFrontWallVertex, FRONT_WALL_VERTEX_COUNT, RAY_MARCH_GLSL } from './rayMarch';

const COLOR_FRAGMENT = /* glsl */ `
const float FIELD_STEP = TANK_EDGE / 44.0;
const float FOCUS_WIDTH = 0.09; // m
out vec4 color;

vec3 applyColorMap(float value) {
  float index = clamp(value, 0.0, 0.9999) * ${COLOR_STOP_COUNT - 1}.0;
  return mix(colorStops[int(index)], colorStops[int(index) + 1], fract(index));
}

// A weighted mean of the field along the ray. Values are averaged, not colors, so every result is on the legend.
// Liquid counts by how much it differs from the ambient value, and most on the central plane that faces the camera.
float averageField(vec3 origin, vec3 direction, float maxDistance) {
  vec3 inlet = TANK_MIDPOINT * (1.0 - ambientInflow);
  float ambient = ambientInflow == vec3(0) ? zeroValue : sampleCellVolume(fieldVolume, inlet);
  float stepLength = maxDistance / ceil(maxDistance / FIELD_STEP + 1e-3);
  vec2 sum = 1e-7 * vec2(sampleCellVolume(fieldVolume, origin), 1);
  float transmittance = 1.0;
  for (float travelled = 0.5 * stepLength; travelled < maxDistance && transmittance > 0.01; travelled += stepLength) {
    vec3 position = origin + travelled * direction;
    float value = sampleCellVolume(fieldVolume, position);
    float contrast = (value - ambient) * (value - ambient);
    float extinction = extinctions.x + (extinctions.y * contrast + extinctions.z) * (computeFocus(position, FOCUS_WIDTH) + extinctions.w);
    float opacity = min(extinction * stepLength, 1.0) * clamp(5.0 * (sampleSurface(position) - SURFACE_LEVEL), 0.0, 1.0);
    sum += transmittance * opacity * vec2(value, 1);
    transmittance *= 1.0 - opacity;
  }
  return sum.x / sum.y;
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
  float value = averageField(hit, direction, maxDistance - hitDistance);

  vec3 wallAxis = step(wallDistances, vec3(chord));
  float grid = computeGridLines(entry + chord * direction, wallAxis);
  vec3 result = BACKGROUND_COLOR + vec3(0.02, 0.035, 0.05) * (1.0 + grid) * (1.0 + 2.5 * wallAxis.y * step(direction.y, 0.0));
  if (hitDistance < maxDistance) {
    result = applyColorMap(value);
    if (wallFraction <= SURFACE_LEVEL) {
      // Only a sloping surface is shaded: through the glass and through level water the legend's colors are exact.
      vec3 normal = computeSurfaceNormal(hit, direction);
      float slope = smoothstep(0.0, 0.03, 1.0 - normal.y);
      vec3 reflection = applyToneMap(0.4 * computeFresnel(direction, normal) * sampleStudio(reflect(direction, normal)));
      result *= 1.0 + 0.3 * (dot(rotateToStudio(normal), KEY_LIGHT) - KEY_LIGHT.y);
      result += (1.0 - result) * slope * reflection * reflection;
    }
  }
  if (solid.x < chord) result = getSolidColor(solid.y);
  color = vec4(mix(result, vec3(0.8, 0.92, 1), 0.75 * computeWaterline(wallFraction) * step(0.01, solid.x)), 1);
}`;

/**
 * Extinction in 1/m: of all liquid; per squared difference from the ambient value; on the central plane; and the share
 * of the last two that applies away from that plane.
 */
const EXTINCTIONS: Readonly<Record<ScalarField, readonly number[]>> = {
  speed: [0, 6, 0.5, 0.01],
  pressure: [12, 0, 0, 0],
  dynamicPressure: [0, 30, 0.3, 0.02],
  vorticity: [0, 20, 0.15, 0.05],
};

export type ColoredWaterStage = (
  colorField: ColorField,
  fieldVolume: Texture,
  definition: SceneDefinition,
  image: RenderTarget,
) => void;

/** Returns a function that ray-marches the water, colored by a field, into the image. */
export function createColoredWaterStage({ device, glsl, ...scene }: SceneModule): ColoredWaterStage {
  const uniforms = createUniforms({
    fieldVolume: 'sampler2D',
    colorStops: `vec3[${COLOR_STOP_COUNT}]`,
    extinctions: 'vec4',
    zeroValue: 'float',
    ambientInflow: 'vec3',
  });
  const pass = device.createPass({
    name: 'drawColoredWater',
    uniforms: { ...scene.uniforms, ...uniforms },
    vertex: glsl + createFrontWallVertex('imageTransform'),
    fragment: glsl + RAY_MARCH_GLSL + STUDIO_GLSL + COLOR_FRAGMENT,
    vertexCount: FRONT_WALL_VERTEX_COUNT,
    isLazy: true,
  });
  return ({ field, min, max }, fieldVolume, definition, image) => {
    uniforms.fieldVolume.texture = fieldVolume;
    uniforms.colorStops.setVector(COLOR_MAPS[field].flatMap(parseColor));
    uniforms.extinctions.setVector(EXTINCTIONS[field]);
    uniforms.zeroValue.setScalar(-min / (max - min));
    // In a stream the ambient speed is that of the inflow, so the slow wake stands out.
    uniforms.ambientInflow.setVector(field === 'speed' ? getInflowNormal(definition) : [0, 0, 0]);
    pass.draw(image);
  };
}
