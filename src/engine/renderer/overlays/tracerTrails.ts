import { formatFloat } from '../../gpu/glsl';
import type { DrawRegion, Texture } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import type { SceneModule } from '../sceneModule';
import { QUAD_GLSL, QUAD_VERTEX_COUNT } from '../shaders/glslLibrary';
import { computeTrailPhase, TRACER_LIFETIME, TRAIL_POINT_COUNT } from './tracers';

const TRAIL_VERTEX = /* glsl */ `
const int POINT_COUNT = ${TRAIL_POINT_COUNT};
const float FADE_TIME = 0.25; // s
// The offset from the centre line in points, the radius in points, and the opacity.
out vec4 stroke;

vec4 readTrailPoint(int tracerIndex, int pointIndex) {
  return uintBitsToFloat(texelFetch(tracerState, ivec2(tracerIndex, clamp(pointIndex, 0, POINT_COUNT - 1)), 0));
}

void main() {
  int tracerIndex = getQuadIndex() / POINT_COUNT;
  int segmentIndex = getQuadIndex() - POINT_COUNT * tracerIndex;
  vec2 corner = getQuadCorner();
  // The last quad of a tracer is the dot at its head.
  bool isHead = segmentIndex == POINT_COUNT - 1;
  int pointIndex = isHead ? 0 : segmentIndex + int(corner.x);
  vec4 point = readTrailPoint(tracerIndex, pointIndex);
  vec2 newer = projectToPoints(readTrailPoint(tracerIndex, pointIndex - 1).xyz);
  vec2 older = projectToPoints(readTrailPoint(tracerIndex, max(pointIndex + 1, 2)).xyz);
  vec2 tangent = normalize(newer - older + vec2(1e-3, 0));

  float freshness = clamp(1.0 - (float(pointIndex - 1) + trailPhase) / float(POINT_COUNT - 2), 0.0, 1.0);
  float nearness = computeNearness(point.xyz);
  float opacity = clamp(min(point.w, ${formatFloat(TRACER_LIFETIME)} - point.w) / FADE_TIME, 0.0, 1.0);
  opacity *= (isHead ? 1.0 : 0.8 * freshness) * mix(0.1 + 0.55 * nearness, 1.0, computeFocus(point.xyz, 0.15));
  opacity *= smoothstep(0.25, 0.5, sampleSurface(point.xyz)) * computeVisibility(point.xyz);
  opacity *= trailOpacity * step(0.0, computeWallClearance(point.xyz));
  float radius = (isHead ? 0.021 : 0.006 + 0.007 * freshness) * pow(computePointsPerMetre(point.xyz), 0.7);
  vec2 offset = (radius + 0.5 / pixelRatio) * (2.0 * corner - 1.0) * vec2(isHead, 1);
  stroke = vec4(offset, radius, opacity);
  vec2 center = projectToPoints(clamp(point.xyz, 0.0, TANK_EDGE));
  gl_Position = convertPointsToClip(center + offset.x * tangent + offset.y * vec2(-tangent.y, tangent.x));
}`;

const TRAIL_FRAGMENT = /* glsl */ `
in vec4 stroke;
out vec4 color;
void main() {
  color = vec4(0.93, 0.98, 1, 1) * stroke.w * clamp((stroke.z - length(stroke.xy)) * pixelRatio + 0.5, 0.0, 1.0);
}`;

export type TrailStage = (
  state: Texture,
  tracerCount: number,
  time: number,
  opacity: number,
  region: DrawRegion,
) => void;

/** Returns a function that draws each tracer as a dot with a trail that narrows and fades behind it. */
export function createTrailStage({ device, glsl, ...scene }: SceneModule): TrailStage {
  const uniforms = createUniforms({ tracerState: 'usampler2D', trailPhase: 'float', trailOpacity: 'float' });
  const pass = device.createPass({
    name: 'drawTrails',
    uniforms: { ...scene.uniforms, ...uniforms },
    vertex: glsl + QUAD_GLSL + TRAIL_VERTEX,
    fragment: TRAIL_FRAGMENT,
    blendMode: 'premultiplied',
  });
  return (state, tracerCount, time, opacity, region) => {
    uniforms.tracerState.texture = state;
    uniforms.trailPhase.setScalar(computeTrailPhase(time));
    uniforms.trailOpacity.setScalar(opacity);
    pass.draw(region, tracerCount * TRAIL_POINT_COUNT * QUAD_VERTEX_COUNT);
  };
}
