import type { SceneDefinition } from '../../../model/sceneDefinition';
import { formatFloat } from '../../gpu/glsl';
import { createUniforms } from '../../gpu/uniforms';
import { getExitWalls, getInflowNormal } from '../openWalls';
import type { SceneModule } from '../sceneModule';
import { RANDOM_GLSL } from '../shaders/glslLibrary';
import type { TargetPair } from '../targetPool';

/**
 * The RGBA32UI state has one column per tracer. Row 0 is its position, and each further row its position one
 * TRAIL_INTERVAL earlier. Every texel's w is the tracer's age in s, or 0 while the tracer is unused.
 */
export const TRACER_COUNT = 640;
export const TRAIL_POINT_COUNT = 11;
/** Simulated seconds. */
export const TRAIL_INTERVAL = 0.035;
/** Reseeding after this many simulated seconds keeps integration errors from gathering the tracers. */
export const TRACER_LIFETIME = 4;

const TRACER_FRAGMENT = /* glsl */ `
const float TRAIL_INTERVAL = ${formatFloat(TRAIL_INTERVAL)};
const float TRACER_LIFETIME = ${formatFloat(TRACER_LIFETIME)};
const float WALL_MARGIN = 0.25 * CELL_SIZE;
out uvec4 nextPoint;

vec4 readTrailPoint(int tracerIndex, int pointIndex) {
  return uintBitsToFloat(texelFetch(tracerState, ivec2(tracerIndex, pointIndex), 0));
}

// The midpoint rule, one velocity sample per iteration. duration is in s and may be negative.
vec3 integratePath(vec3 position, float duration) {
  float stepCount = min(ceil(abs(duration) / (0.6 * TRAIL_INTERVAL)), 20.0);
  vec3 samplePosition = position;
  for (int index = 0; index < 2 * int(stepCount); index++) {
    bool isFullStep = (index & 1) == 1;
    samplePosition = position + sampleVelocity(samplePosition) * duration / stepCount * (isFullStep ? 1.0 : 0.5);
    samplePosition = projectOntoSlice(samplePosition);
    if (isFullStep) position = samplePosition;
  }
  return position;
}

bool isInLiquid(vec3 position, float minFraction) {
  return sampleSurface(position) > minFraction && readOpenVolume(ivec3(position / CELL_SIZE)) > minFraction;
}

// A uniformly distributed position in the liquid with a random share in w, or zeros when none was found.
vec4 findSeed(int tracerIndex, int attemptCount) {
  for (int attempt = 0; attempt < attemptCount; attempt++) {
    vec4 candidate = generateRandom(ivec4(tracerIndex, attempt, randomSeed, 2));
    vec3 position = projectOntoSlice(TANK_EDGE * candidate.xyz);
    if (isInLiquid(position, 0.6)) return vec4(position, 1.0 - candidate.w);
  }
  return vec4(0);
}

void main() {
  int tracerIndex = int(gl_FragCoord.x);
  int pointIndex = int(gl_FragCoord.y);
  vec4 head = readTrailPoint(tracerIndex, 0);
  bool isExpired = head.w == 0.0 || head.w + elapsedTime > TRACER_LIFETIME;
  vec3 lowerLimit = WALL_MARGIN - TANK_EDGE * exitWalls[0];
  vec3 upperLimit = TANK_EDGE - WALL_MARGIN + TANK_EDGE * exitWalls[1];
  vec3 position = clamp(integratePath(head.xyz, isExpired ? 0.0 : elapsedTime), lowerLimit, upperLimit);
  float age = head.w + elapsedTime;

  // A tracer that leaves enters again: through the opposite periodic wall, or anywhere on the inflow wall.
  float overshoot = -computeWallClearance(position);
  if (overshoot > 0.0) {
    vec3 lateral = TANK_EDGE * generateRandom(ivec4(tracerIndex, 0, randomSeed, 3)).xyz;
    vec3 inlet = mix(lateral, TANK_MIDPOINT + inflowNormal * (overshoot - TANK_MIDPOINT), abs(inflowNormal));
    position = inflowNormal == vec3(0) ? mod(position, TANK_EDGE) : inlet;
  }
  bool isReseeded = isExpired || !isInLiquid(position, SURFACE_LEVEL);
  vec4 seed = findSeed(tracerIndex, isReseeded ? 24 : 0);
  if (isReseeded) {
    position = seed.xyz;
    // The first ages are spread over the lifetime, so that the tracers never expire together.
    age = seed.w * (head.w == 0.0 ? TRACER_LIFETIME : elapsedTime);
  }

  // A new tracer gets its trail by integrating backward; the others shift their recorded points.
  bool isRecorded = !isReseeded && overshoot <= 0.0 && pointIndex > int(trailShift);
  float pointAge = pointIndex == 0 ? 0.0 : TRAIL_INTERVAL * (float(pointIndex - 1) + trailPhase);
  position = integratePath(position, isRecorded ? 0.0 : -pointAge);
  if (isRecorded) position = readTrailPoint(tracerIndex, max(pointIndex - int(trailShift), 0)).xyz;
  nextPoint = floatBitsToUint(vec4(projectOntoSlice(position), age));
}`;

/** The time since the newest recorded trail point, in trail intervals. */
export function computeTrailPhase(time: number): number {
  return (time / TRAIL_INTERVAL) % 1;
}

export type TracerStage = (state: TargetPair, definition: SceneDefinition, startTime: number, endTime: number) => void;

/** Returns a function that moves a view's tracers with the liquid. It seeds a cleared state, trails included. */
export function createTracerStage({ device, solver, glsl, ...scene }: SceneModule): TracerStage {
  const uniforms = createUniforms({
    tracerState: 'usampler2D',
    trailShift: 'float',
    trailPhase: 'float',
    inflowNormal: 'vec3',
    exitWalls: 'vec3[2]',
  });
  const pass = device.createPass({
    name: 'advanceTracers',
    uniforms: { ...solver.fields.uniforms, ...scene.uniforms, ...uniforms },
    fragment: solver.fields.glsl + glsl + RANDOM_GLSL + TRACER_FRAGMENT,
  });
  return (state, definition, startTime, endTime) => {
    uniforms.tracerState.texture = state.current.texture;
    uniforms.trailShift.setScalar(Math.floor(endTime / TRAIL_INTERVAL) - Math.floor(startTime / TRAIL_INTERVAL));
    uniforms.trailPhase.setScalar(computeTrailPhase(endTime));
    uniforms.inflowNormal.setVector(getInflowNormal(definition));
    uniforms.exitWalls.setVector([...getExitWalls(definition, 'Min'), ...getExitWalls(definition, 'Max')]);
    pass.draw(state.swap());
  };
}
