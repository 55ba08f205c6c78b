import { BACKGROUND_COLOR, COLOR_MAPS, COLOR_STOP_COUNT } from '../../../model/colorMaps';
import type { Solid } from '../../../model/sceneDefinition';
import type { DrawRegion, Texture } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import { createShapeModule } from '../../solver/shapes';
import type { ColorField } from '../rendererTypes';
import type { SceneModule } from '../sceneModule';
import { formatColor, parseColor, QUAD_GLSL, QUAD_VERTEX_COUNT } from '../shaders/glslLibrary';
import { LEGEND_GLSL } from '../shaders/legend';

const SLICE_VERTEX = /* glsl */ `
// Room for the outer half of the border, as a share of the tank's edge.
const float BORDER_MARGIN = 0.02;
out vec2 coordinates;
void main() {
  coordinates = mix(vec2(-BORDER_MARGIN), vec2(1.0 + BORDER_MARGIN), getQuadCorner());
  gl_Position = projectPosition(getSlicePosition(coordinates), viewTransform);
}`;

const SLICE_FRAGMENT = /* glsl */ `
// Premultiplied.
const vec4 AIR_COLOR = vec4(0.3 * ${formatColor(BACKGROUND_COLOR)} + vec3(0.035, 0.06, 0.09), 0.3);
const vec3 PLAIN_COLOR = vec3(0.1, 0.42, 0.62);
const vec4 SECTION_COLOR = vec4(0.2, 0.25, 0.35, 1);
const vec4 LINE_COLOR = vec4(0.8, 0.92, 1, 1);
in vec2 coordinates;
out vec4 color;

// The signed distance in pixels to where level is 0.
float computePixelDistance(float level) {
  return level / (length(vec2(dFdx(level), dFdy(level))) + 1e-6);
}

float computeFillCoverage(float pixelDistance) {
  return clamp(pixelDistance + 0.5, 0.0, 1.0);
}

// A line one layout point wide.
float computeLineCoverage(float pixelDistance) {
  return computeFillCoverage(0.5 * pixelRatio - abs(pixelDistance));
}

void main() {
  vec2 size = vec2(textureSize(sliceSamples, 0));
  vec2 sampled = texture(sliceSamples, (coordinates * (size - 1.0) + 0.5) / size).xy;
  vec3 position = getSlicePosition(coordinates);
  float contours = computeContours(sampled.x, min(length(dFdx(position)), length(dFdy(position))));
  vec3 liquidColor = mix(PLAIN_COLOR, mix(applyColorMap(sampled.x), vec3(1), 0.3 * contours), colorFlag);
  float liquidDistance = computePixelDistance(sampled.y - 0.5);
  float solidDistance = computePixelDistance(-computeUnionDistance(position));
  vec2 clearance = 0.5 - abs(coordinates - 0.5);
  vec2 borderDistances = clearance / (fwidth(coordinates) + 1e-6);
  float borderDistance = min(borderDistances.x, borderDistances.y);

  color = mix(AIR_COLOR, vec4(liquidColor, 1), computeFillCoverage(liquidDistance));
  color = mix(color, LINE_COLOR, 0.8 * computeLineCoverage(liquidDistance));
  color = mix(color, SECTION_COLOR, computeFillCoverage(solidDistance));
  color = mix(color, LINE_COLOR, 0.8 * computeLineCoverage(solidDistance));
  color = mix(color * computeFillCoverage(borderDistance), LINE_COLOR, computeLineCoverage(borderDistance));
}`;

export type SliceSurfaceStage = (
  samples: Texture,
  colorField: ColorField | null,
  solids: readonly Solid[],
  region: DrawRegion,
) => void;

/** Returns a function that draws the plane at the view's resolution, unlit, so that its colors are the legend's. */
export function createSliceSurfaceStage({ device, glsl, ...scene }: SceneModule): SliceSurfaceStage {
  const shapes = createShapeModule();
  const uniforms = createUniforms({
    sliceSamples: 'sampler2D',
    colorStops: `vec3[${COLOR_STOP_COUNT}]`,
    colorFlag: 'float',
  });
  const pass = device.createPass({
    name: 'drawSlice',
    uniforms: { ...shapes.uniforms, ...scene.uniforms, ...uniforms },
    vertex: glsl + QUAD_GLSL + SLICE_VERTEX,
    fragment: shapes.glsl + glsl + LEGEND_GLSL + SLICE_FRAGMENT,
    vertexCount: QUAD_VERTEX_COUNT,
    blendMode: 'premultiplied',
    isLazy: true,
  });
  return (samples, colorField, solids, region) => {
    shapes.setShapes(solids);
    uniforms.sliceSamples.texture = samples;
    uniforms.colorFlag.setScalar(Number(colorField !== null));
    if (colorField) uniforms.colorStops.setVector(COLOR_MAPS[colorField.field].flatMap(parseColor));
    pass.draw(region);
  };
}
