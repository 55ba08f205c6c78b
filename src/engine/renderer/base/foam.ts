import { POUR_RADIUS, STIR_RADIUS } from '../../../model/physics';
import { formatFloat } from '../../gpu/glsl';
import type { Pass } from '../../gpu/pass';
import type { SceneModule } from '../sceneModule';

const FOAM_FRAGMENT = /* glsl */ `
const float FOAM_LIFETIME = 0.7; // s
const float FOAM_GROWTH_RATE = 9.0; // 1/s
// Deformation rates at which entrainment starts and saturates, in 1/s.
const vec2 ENTRAINMENT_RATES = vec2(3, 13);
const float FOAM_CELL_SIZE = TANK_EDGE / FOAM_GRID_SIZE;
out vec4 foam;

// From 0 to 1: high where fast liquid next to air deforms quickly. Rigid motion does not count.
float computeEntrainment(ivec3 cell, float fraction, vec3 velocity) {
  const int REACH = GRID_SIZE / 24;
  float deformation = 0.0; // m/s
  float minFraction = fraction;
  for (int index = 0; index < 4; index++) {
    ivec3 offset = 2 * ivec3(index & 1, index >> 1, (index ^ (index >> 1)) & 1) - 1;
    float neighborFraction = readFraction(cell + REACH * offset);
    vec3 difference = readVelocity(cell + REACH * offset) - velocity;
    deformation = max(deformation, step(0.2, neighborFraction) * abs(dot(difference, vec3(offset))));
    minFraction = min(minFraction, neighborFraction);
  }
  float rate = deformation / (3.0 * float(REACH) * CELL_SIZE);
  float violence = smoothstep(ENTRAINMENT_RATES.x, ENTRAINMENT_RATES.y, rate) * smoothstep(0.4, 1.4, length(velocity));
  return violence * step(0.1, fraction) * (1.0 - minFraction);
}

// From 0 to 1: high along the live stir path and the pour stream.
float computeInputMarker(vec3 position, float speed) {
  vec3 path = stirMarker[1].xyz - stirMarker[0].xyz;
  vec3 offset = position - stirMarker[0].xyz;
  float pathDistance = length(offset - path * clamp(dot(offset, path) / max(dot(path, path), 1e-8), 0.0, 1.0));
  float streamDistance = length(cross(position - pourMarker[0].xyz, pourMarker[1].xyz));
  float stirWeight = 1.0 - smoothstep(0.2, 0.8, pathDistance / ${formatFloat(STIR_RADIUS)});
  float pourWeight = 1.0 - smoothstep(0.8, 1.6, streamDistance / ${formatFloat(POUR_RADIUS)});
  return stirMarker[0].w * stirWeight + pourMarker[0].w * pourWeight * smoothstep(0.3, 1.2, speed);
}

void main() {
  float layer = floor(gl_FragCoord.x / FOAM_GRID_SIZE);
  vec3 position = FOAM_CELL_SIZE * vec3(gl_FragCoord.x - FOAM_GRID_SIZE * layer, layer + 0.5, gl_FragCoord.y);
  ivec3 cell = ivec3(position / CELL_SIZE - 1e-3);
  float fraction = readFraction(cell);
  vec3 velocity = readVelocity(cell);
  float speed = length(velocity);
  float source = computeEntrainment(cell, fraction, velocity) + fraction * computeInputMarker(position, speed);
  float advected = sampleFoam(position - elapsedTime * velocity).x;
  // The exact solution of d(density)/dt = growth * (1 - density) - density / lifetime.
  float rate = FOAM_GROWTH_RATE * source + 1.0 / FOAM_LIFETIME;
  foam = vec4(mix(FOAM_GROWTH_RATE * source / rate, advected, exp(-rate * elapsedTime)), speed, 0, 0);
}`;

/** Advances the RG16F foam volume by `elapsedTime`. */
export function createFoamPass({ device, solver, uniforms, glsl }: SceneModule): Pass {
  return device.createPass({
    name: 'advanceFoam',
    uniforms: { ...solver.fields.uniforms, ...uniforms },
    fragment: solver.fields.glsl + glsl + FOAM_FRAGMENT,
  });
}
