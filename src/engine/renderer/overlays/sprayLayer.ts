import { isFlooded } from '../../../model/sceneDefinition';
import { createUniforms } from '../../gpu/uniforms';
import { createChangeDetector } from '../changeDetector';
import type { LayerFactory } from '../layer';
import type { SceneModule } from '../sceneModule';
import { RANDOM_GLSL } from '../shaders/glslLibrary';

/** Texels per side of the RGBA32UI particle texture. */
const SPRAY_TEXTURE_SIZE = 64;

const PARTICLE_GLSL = /* glsl */ `
// The position in m, and the remaining share of the lifetime: 0 for an unused particle.
vec4 unpackParticle(uvec4 words) {
  return vec4(unpackUnorm2x16(words.x), unpackUnorm2x16(words.y)) * vec4(vec3(TANK_EDGE), 1);
}`;

const UPDATE_FRAGMENT = /* glsl */ `
const float SPRAY_LIFETIME = 1.5; // s
const float SPAWN_RATE = 30.0; // 1/s, per unused particle in fast mist
const float STIR_SPAWN_RATE = 1.2; // 1/s
const float BUBBLE_RISE_TIME = 0.025; // s; times g it is the terminal speed
out uvec4 nextWords;

// Four random values, of which xyz is most often a position near the surface, in tank edges.
vec4 generateCandidate(ivec3 seed) {
  vec4 candidate = vec4(0);
  for (int attempt = 0; attempt < 6; attempt++) {
    candidate = generateRandom(ivec4(seed, -attempt));
    if (abs(sampleSurface(TANK_EDGE * candidate.xyz) - 0.5) < 0.47) break;
  }
  return candidate;
}

void main() {
  ivec3 seed = ivec3(gl_FragCoord.xy, randomSeed);
  uvec4 words = texelFetch(sprayState, seed.xy, 0);
  vec4 particle = unpackParticle(words);
  vec3 velocity = vec3(unpackHalf2x16(words.z), uintBitsToFloat(words.w));
  bool isUnused = particle.w == 0.0;
  vec4 candidate = generateCandidate(seed);
  vec4 variation = generateRandom(ivec4(seed, 1));
  // While the user stirs, a quarter of the particles start on the stir path.
  float stirWeight = (seed.y & 3) == 0 ? stirMarker[0].w : 0.0;
  vec3 stirPosition = mix(stirMarker[0].xyz, stirMarker[1].xyz, variation.w) + 0.05 * (candidate - variation).xyz;
  vec3 position = !isUnused ? particle.xyz : stirWeight > 0.0 ? stirPosition : TANK_EDGE * candidate.xyz;
  vec3 liquidVelocity = sampleVelocity(position);
  float fraction = sampleSurface(position);
  if (isUnused) {
    float speed = length(liquidVelocity);
    // The blur removes most of a sheet or a drop that is thinner than a cell.
    ivec3 cell = ivec3(position / CELL_SIZE);
    float mist = smoothstep(0.0, 0.05, 0.78 * readFraction(cell) - sampleSurface((vec3(cell) + 0.5) * CELL_SIZE));
    float source = 0.5 * smoothstep(0.1, 0.7, sampleFoam(position).x) + mist * smoothstep(0.5, 1.5, speed);
    float rate = stirWeight > 0.0 ? STIR_SPAWN_RATE * stirWeight : SPAWN_RATE * source + ambientSpawnRate * speed;
    bool isSpawned = fraction > 0.01 && candidate.w < rate * elapsedTime;
    particle = vec4(position, isSpawned ? mix(0.4, 1.0, variation.w) : 0.0);
    velocity = 1.1 * liquidVelocity + 0.5 * speed * (variation.xyz - 0.5);
  } else {
    // A particle is a bubble in the liquid and a droplet in the air.
    bool isBubble = fraction > 0.6;
    vec3 fall = isBubble ? vec3(0) : elapsedTime * sprayGravity;
    velocity = isBubble ? liquidVelocity - BUBBLE_RISE_TIME * sprayGravity : velocity + fall;
    particle += elapsedTime * vec4(velocity - 0.5 * fall, -1.0 / SPRAY_LIFETIME);
    particle.w *= step(0.0, computeWallClearance(particle.xyz));
  }
  particle.xyz /= TANK_EDGE;
  nextWords.xy = uvec2(packUnorm2x16(particle.xy), packUnorm2x16(particle.zw));
  nextWords.zw = uvec2(packHalf2x16(velocity.xy), floatBitsToUint(velocity.z));
}`;

const DRAW_VERTEX = /* glsl */ `
out vec4 tint;
void main() {
  ivec2 texel = ivec2(gl_VertexID % ${SPRAY_TEXTURE_SIZE}, gl_VertexID / ${SPRAY_TEXTURE_SIZE});
  vec4 particle = unpackParticle(texelFetch(sprayState, texel, 0));
  vec3 toEye = normalize(eyePosition - particle.xyz);
  float submersion = 0.5 * (sampleSurface(particle.xyz + 0.04 * toEye) + sampleSurface(particle.xyz + 0.2 * toEye));
  float opacity = smoothstep(0.0, 0.3, particle.w) * computeVisibility(particle.xyz) * mix(0.85, 0.5, submersion);
  float size = mix(0.004, 0.011, pow(fract(0.618034 * float(gl_VertexID)), 4.0)); // m
  float diameter = size * computePointsPerMetre(particle.xyz) * pixelRatio; // pixels
  gl_PointSize = max(diameter, 2.0);
  tint = opacity * min(0.5 * diameter, 1.0) * vec4(mix(vec3(0.9, 0.97, 1), vec3(0.6, 0.9, 1), submersion), 1);
  gl_Position = opacity > 0.0 ? projectPosition(particle.xyz, viewTransform) : CULLED_POSITION;
}`;

const DRAW_FRAGMENT = /* glsl */ `
in vec4 tint;
out vec4 color;
void main() {
  color = tint * (1.0 - smoothstep(0.25, 0.55, length(gl_PointCoord - 0.5)));
}`;

/** Bubbles per unused particle and metre travelled, which show that a flooded scene is flowing. */
const FLOODED_SPAWN_RATE = 0.35;

/** Droplets and bubbles that dense foam and fast mist release. They follow the liquid and never act on it. */
export function createSprayLayerFactory({ device, solver, glsl, ...scene }: SceneModule): LayerFactory {
  const uniforms = {
    ...scene.uniforms,
    ...createUniforms({ sprayState: 'usampler2D', sprayGravity: 'vec3', ambientSpawnRate: 'float' }),
  };
  const updatePass = device.createPass({
    name: 'advanceSpray',
    uniforms: { ...solver.fields.uniforms, ...uniforms },
    fragment: solver.fields.glsl + glsl + RANDOM_GLSL + PARTICLE_GLSL + UPDATE_FRAGMENT,
  });
  const drawPass = device.createPass({
    name: 'drawSpray',
    uniforms,
    vertex: glsl + PARTICLE_GLSL + DRAW_VERTEX,
    fragment: DRAW_FRAGMENT,
    vertexCount: SPRAY_TEXTURE_SIZE ** 2,
    primitive: 'POINTS',
    blendMode: 'premultiplied',
  });
  return (simulation, pool) => {
    const state = pool.createPair(SPRAY_TEXTURE_SIZE, SPRAY_TEXTURE_SIZE, 'RGBA32UI');
    const hasChanged = createChangeDetector();
    return {
      update({ stateVersion }) {
        if (!hasChanged(stateVersion)) return;
        const hasSurface = !isFlooded(simulation.definition);
        simulation.bindFields();
        uniforms.sprayState.texture = state.current.texture;
        // Rising bubbles would misstate the direction of a flooded stream.
        uniforms.sprayGravity.setVector(hasSurface ? simulation.parameters.gravity : [0, 0, 0]);
        uniforms.ambientSpawnRate.setScalar(hasSurface ? 0 : FLOODED_SPAWN_RATE);
        updatePass.draw(state.swap());
      },
      draw({ display, region }) {
        uniforms.sprayState.texture = state.current.texture;
        if (!display.colorField && !display.slice) drawPass.draw(region);
      },
    };
  };
}
