import type { Pass } from '../../gpu/pass';
import type { SceneModule } from '../sceneModule';
import { QUAD_GLSL, QUAD_VERTEX_COUNT } from '../shaders/glslLibrary';
import { STUDIO_GLSL } from '../shaders/studio';

/** Distance from the tank at which the ground has faded into the background, in m. */
const GROUND_REACH = 0.6;

const GROUND_VERTEX = /* glsl */ `
out vec3 position;
void main() {
  // One trapezoid per wall.
  vec2 corner = getQuadCorner();
  int quadIndex = getQuadIndex();
  vec2 outward = (quadIndex < 2 ? 1.0 : -1.0) * vec2(quadIndex & 1, 1 - (quadIndex & 1));
  vec2 diagonal = outward + (2.0 * corner.x - 1.0) * outward.yx;
  position = vec3(TANK_MIDPOINT.xz + diagonal * (0.5 * TANK_EDGE + corner.y * ${GROUND_REACH}), 0).xzy;
  gl_Position = projectPosition(position, viewTransform);
}`;

const GROUND_FRAGMENT = /* glsl */ `
in vec3 position;
out vec4 color;
void main() {
  float glow = max(1.0 - distance(position, clamp(position, 0.0, TANK_EDGE)) / ${GROUND_REACH}, 0.0);
  glow *= glow;
  // The mirrored ray meets the nearest wall between the distances near and far.
  vec3 mirrored = (position - eyePosition) * vec3(1, -1, 1);
  vec2 toCenter = (TANK_MIDPOINT - position).xz / (mirrored.xz + 1e-6);
  vec2 halfSpan = TANK_MIDPOINT.xz / abs(mirrored.xz + 1e-6);
  float near = max(toCenter.x - halfSpan.x, toCenter.y - halfSpan.y);
  float far = min(toCenter.x + halfSpan.x, toCenter.y + halfSpan.y);
  vec3 wall = position + near * mirrored;
  float fade = clamp(1.0 - wall.y / 0.3, 0.0, 1.0) * step(-1e-3, near);
  float reflection = fade * fade * clamp(25.0 * (far - near), 0.0, 1.0) * sampleSurface(wall);
  float dither = fract(dot(gl_FragCoord.xy, vec2(0.754878, 0.56984))) - 0.5;
  vec3 light = vec3(0.035, 0.085, 0.14) + reflection * vec3(0.02, 0.17, 0.24);
  color = vec4(BACKGROUND_COLOR + glow * light + 0.9 * dither / 255.0, 1);
}`;

/** The glossy ground around the tank, at the view's resolution. */
export function createGroundPass({ device, uniforms, glsl }: SceneModule): Pass {
  return device.createPass({
    name: 'drawGround',
    uniforms,
    vertex: glsl + QUAD_GLSL + GROUND_VERTEX,
    fragment: glsl + STUDIO_GLSL + GROUND_FRAGMENT,
    vertexCount: 4 * QUAD_VERTEX_COUNT,
  });
}
