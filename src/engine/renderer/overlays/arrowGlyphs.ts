import { BACKGROUND_COLOR, TERM_COLORS, VELOCITY_COLOR } from '../../../model/colorMaps';
import { formatFloat } from '../../gpu/glsl';
import type { DrawRegion, Texture } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import { ARROW_UNIT_LENGTH } from '../rendererTypes';
import type { SceneModule } from '../sceneModule';
import { formatColor, parseColor, QUAD_GLSL, QUAD_VERTEX_COUNT } from '../shaders/glslLibrary';
import { ARROW_COUNT, LATTICE_GLSL, MAX_ARROW_FIELD_COUNT, type ArrowField } from './arrowSamples';

const ARROW_VERTEX = /* glsl */ `
const float MAX_ARROW_UNITS = 2.5;
out vec3 position;
// Points along and across the arrow, from its tail.
out vec2 glyphPoint;
// The arrow's length, the head's length and the shaft's radius, in points.
out vec3 glyphSize;
out vec4 tint;

void main() {
  int field = getQuadIndex() % int(fieldCount);
  ivec3 node = getLatticeNode(getQuadIndex() / int(fieldCount));
  // Far arrows first, because there is no depth buffer.
  node += ivec3(lessThan(eyePosition, TANK_MIDPOINT)) * (LATTICE_SIZE - 1 - 2 * node);
  int arrowIndex = node.x + LATTICE_SIZE * (node.y + LATTICE_SIZE * node.z);
  vec4 arrow = uintBitsToFloat(texelFetch(arrowSamples, ivec2(arrowIndex, field), 0));
  vec2 scales = uintBitsToFloat(texelFetch(arrowScales, ivec2(0), 0).xy);
  vec3 units = arrow.xyz / (fieldStyles[field].w > 0.0 ? scales.y : scales.x);
  vec3 tail = getArrowPosition(arrowIndex);
  vec3 shaft = ${formatFloat(ARROW_UNIT_LENGTH)} * units / max(length(units) / MAX_ARROW_UNITS, 1.0);

  vec2 span = projectToPoints(tail + shaft) - projectToPoints(tail) + vec2(1e-3, 0);
  vec2 tangent = normalize(span);
  float focus = computeFocus(tail, 0.1);
  float weight = sqrt(computePointsPerMetre(tail)) * (hasSlice() ? 0.75 : mix(0.7, 1.0, focus));
  glyphSize = vec3(length(span), min(0.5 * weight, 0.7 * length(span)), 0.06 * weight);
  vec2 corner = getQuadCorner();
  float margin = glyphSize.z + 1.5;
  glyphPoint.x = mix(-margin, glyphSize.x + margin, corner.x);
  glyphPoint.y = (2.0 * corner.y - 1.0) * (0.4 * glyphSize.y + margin);
  position = tail + corner.x * shaft;
  tint = vec4(fieldStyles[field].rgb, mix(0.25 + 0.5 * computeNearness(tail), 1.0, focus));
  vec2 point = projectToPoints(tail) + glyphPoint.x * tangent + glyphPoint.y * vec2(-tangent.y, tangent.x);
  gl_Position = arrow.w > 0.0 ? convertPointsToClip(point) : CULLED_POSITION;
}`;

const ARROW_FRAGMENT = /* glsl */ `
const float OUTLINE_WIDTH = 0.8; // points
in vec3 position;
in vec2 glyphPoint;
in vec3 glyphSize;
in vec4 tint;
out vec4 color;
void main() {
  float neck = glyphSize.x - glyphSize.y;
  float shaftDistance = distance(glyphPoint, vec2(clamp(glyphPoint.x, 0.0, neck), 0)) - glyphSize.z;
  float headDistance = max(neck - glyphPoint.x, 0.4 * (glyphPoint.x - glyphSize.x) + 0.917 * abs(glyphPoint.y));
  vec2 coverage = clamp((vec2(0, OUTLINE_WIDTH) - min(shaftDistance, headDistance)) * pixelRatio + 0.5, 0.0, 1.0);
  vec4 outline = 0.5 * coverage.y * vec4(${formatColor(BACKGROUND_COLOR)}, 1);
  color = mix(outline, vec4(tint.rgb, 1), coverage.x) * tint.a * computeVisibility(position);
}`;

export type ArrowGlyphStage = (
  samples: Texture,
  scales: Texture,
  fields: readonly ArrowField[],
  region: DrawRegion,
) => void;

/** Returns a function that draws the sampled arrows. Those on the central plane that faces the camera are boldest. */
export function createArrowGlyphStage({ device, glsl, ...scene }: SceneModule): ArrowGlyphStage {
  const uniforms = createUniforms({
    arrowSamples: 'usampler2D',
    arrowScales: 'usampler2D',
    fieldCount: 'float',
    /** The color, and 1 in w for an acceleration. */
    fieldStyles: `vec4[${MAX_ARROW_FIELD_COUNT}]`,
  });
  const pass = device.createPass({
    name: 'drawArrows',
    uniforms: { ...scene.uniforms, ...uniforms },
    vertex: glsl + QUAD_GLSL + LATTICE_GLSL + ARROW_VERTEX,
    fragment: glsl + ARROW_FRAGMENT,
    blendMode: 'premultiplied',
    isLazy: true,
  });
  return (samples, scales, fields, region) => {
    uniforms.arrowSamples.texture = samples;
    uniforms.arrowScales.texture = scales;
    uniforms.fieldCount.setScalar(fields.length);
    uniforms.fieldStyles.setVector(
      fields.flatMap((field) =>
        field === 'velocity' ? [...parseColor(VELOCITY_COLOR), 0] : [...parseColor(TERM_COLORS[field]), 1],
      ),
    );
    pass.draw(region, fields.length * ARROW_COUNT * QUAD_VERTEX_COUNT);
  };
}
