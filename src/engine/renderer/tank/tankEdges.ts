import type { LayerFactory } from '../layer';
import type { SceneModule } from '../sceneModule';
import { QUAD_GLSL, QUAD_VERTEX_COUNT } from '../shaders/glslLibrary';

const EDGE_VERTEX = /* glsl */ `
const float QUAD_HALF_WIDTH = 2.5; // points
out vec3 weightedPosition;
out vec3 stroke;
void main() {
  int edgeIndex = getQuadIndex();
  vec2 corner = getQuadCorner();
  vec3 axis = vec3(equal(ivec3(edgeIndex >> 2), ivec3(0, 1, 2)));
  vec3 start = TANK_EDGE * (float(edgeIndex & 1) * axis.zxy + float((edgeIndex >> 1) & 1) * axis.yzx);
  vec3 position = start + corner.x * TANK_EDGE * axis;
  vec2 tangent = normalize(projectToPoints(start + TANK_EDGE * axis) - projectToPoints(start) + 1e-6);
  float offset = QUAD_HALF_WIDTH * (2.0 * corner.y - 1.0);
  // An edge is in front when one of its two walls faces the eye.
  bool isInFront = any(greaterThan((1.0 - axis) * (start - TANK_MIDPOINT) * (eyePosition - start), vec3(0)));
  // The quad is built in screen space, so the position is divided by its depth to interpolate in perspective.
  stroke = vec3(offset, isInFront, 1.0 / projectPosition(position, viewTransform).w);
  weightedPosition = position * stroke.z;
  vec2 cap = 0.8 * (corner.x - 0.5) * tangent;
  gl_Position = convertPointsToClip(projectToPoints(position) + cap + offset * vec2(-tangent.y, tangent.x));
}`;

const EDGE_FRAGMENT = /* glsl */ `
in vec3 weightedPosition;
in vec3 stroke;
out vec4 color;
void main() {
  vec3 position = weightedPosition / stroke.z;
  vec3 toEye = normalize(eyePosition - position);
  float chord = computeMinComponent(computeWallDistances(position, toEye));
  float cover = 0.0;
  for (float share = 0.02; share < 1.0; share += 0.24) cover += sampleSurface(position + share * chord * toEye);
  float rearOpacity = 0.3 * max(1.0 - cover, 0.0) * computeVisibility(position);
  float opacity = mix(rearOpacity, mix(0.35, 0.9, computeNearness(position)), stroke.y);
  float core = clamp((0.6 - abs(stroke.x)) * pixelRatio + 0.5, 0.0, 1.0);
  float halo = 0.14 * (1.0 - smoothstep(0.5, 2.5, abs(stroke.x)));
  color = vec4(0.72, 0.87, 1, 1) * opacity * max(core, halo);
}`;

/** The twelve edges of the glass, antialiased at the view's resolution. Rear edges fade behind the water. */
export function createEdgeLayerFactory({ device, uniforms, glsl }: SceneModule): LayerFactory {
  const pass = device.createPass({
    name: 'drawTankEdges',
    uniforms,
    vertex: glsl + QUAD_GLSL + EDGE_VERTEX,
    fragment: glsl + EDGE_FRAGMENT,
    vertexCount: 12 * QUAD_VERTEX_COUNT,
    blendMode: 'premultiplied',
  });
  return () => ({ update: () => {}, draw: ({ region }) => pass.draw(region) });
}
