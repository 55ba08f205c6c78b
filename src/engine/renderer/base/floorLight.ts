import type { RenderTarget } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import type { SceneModule } from '../sceneModule';
import { RIPPLE_GLSL } from '../shaders/ripples';

/** Texels per side of the floor light map. */
export const FLOOR_LIGHT_SIZE = 192;
const COLUMN_MAP_SIZE = 32;

const COLUMN_FRAGMENT = /* glsl */ `
out vec4 column;
void main() {
  vec2 position = gl_FragCoord.xy * (VOXEL_COUNT / ${COLUMN_MAP_SIZE}.0); // cells
  float depth = 0.0; // m
  float openness = 1.0;
  for (float layer = 0.0; layer < VOXEL_COUNT; layer += 3.0) {
    vec2 texel = position + 0.5 + vec2(layer / 3.0 * (VOXEL_COUNT + 1.0), 0);
    depth += VOXEL_SIZE * dot(textureLod(smoothVolume, texel * VOLUME_TEXEL, 0.0), vec4(0.5, 1, 1, 0.5));
    openness -= 15.0 * VOXEL_SIZE * (1.0 - readOpenVolume(ivec3(position.x, layer, position.y)));
  }
  vec3 surfacePosition = vec3(VOXEL_SIZE * position, depth - 0.03).xzy;
  column = vec4(depth, computeRippleStrength(sampleFoam(surfacePosition).y), max(openness, 0.0), 0);
}`;

const CURVATURE_FRAGMENT = /* glsl */ `
out vec4 curvature;

float readDepth(int x, int z) {
  return texture(columnMap, (gl_FragCoord.xy + vec2(x, z)) / ${COLUMN_MAP_SIZE}.0).x;
}

void main() {
  const float SPACING = TANK_EDGE / ${COLUMN_MAP_SIZE}.0;
  float xx = readDepth(1, 0) + readDepth(-1, 0) - 2.0 * readDepth(0, 0);
  float zz = readDepth(0, 1) + readDepth(0, -1) - 2.0 * readDepth(0, 0);
  float xz = 0.25 * (readDepth(1, 1) + readDepth(-1, -1) - readDepth(1, -1) - readDepth(-1, 1));
  curvature = vec4(xx, zz, xz, 0) / (SPACING * SPACING); // 1/m
}`;

const LIGHT_FRAGMENT = /* glsl */ `
out vec4 light;
void main() {
  vec2 coordinate = gl_FragCoord.xy / ${FLOOR_LIGHT_SIZE}.0;
  vec4 column = texture(columnMap, coordinate);
  vec3 curvature = 0.45 * texture(curvatureMap, coordinate).xyz;
  // The warp hides the lattice that a few plane waves would form.
  vec2 position = TANK_EDGE * coordinate + 0.035 * sin(vec2(9, 11) * coordinate.yx + vec2(4, -3) * coordinate);
  curvature += 52.0 * column.y * computeRippleCurvature(vec3(position, 0).xzy);
  // Refraction moves vertical light by (1 - 1/n) * depth * slope. Brightness is the inverse of that map's Jacobian.
  vec3 jacobian = vec3(1, 1, 0) + 0.25 * min(column.x, 0.16) * curvature;
  float areaRatio = jacobian.x * jacobian.y - jacobian.z * jacobian.z;
  float brightness = inversesqrt(areaRatio * areaRatio + 0.0625 + 0.2 * pow(fwidth(areaRatio), 2.0));
  float wetness = smoothstep(0.15, 0.6, sampleSurface(TANK_EDGE * vec3(coordinate, 0).xzy));
  light = vec4(0.25 * brightness, column.x / TANK_EDGE, column.z, wetness);
}`;

/**
 * Returns a function that maps the light from above onto the floor. The RGBA8 target gets a quarter of the caustic
 * brightness, the depth of the water column in tank edges, the share of light that solids let pass, and wetness.
 */
export function createFloorLightStage({ device, solver, glsl, ...scene }: SceneModule): (target: RenderTarget) => void {
  const columns = device.createTarget(COLUMN_MAP_SIZE, COLUMN_MAP_SIZE, 'RGBA16F');
  const curvatures = device.createTarget(COLUMN_MAP_SIZE, COLUMN_MAP_SIZE, 'RGBA16F');
  const uniforms = { ...scene.uniforms, ...createUniforms({ columnMap: 'sampler2D', curvatureMap: 'sampler2D' }) };
  uniforms.columnMap.texture = columns.texture;
  uniforms.curvatureMap.texture = curvatures.texture;
  const columnPass = device.createPass({
    name: 'sumWaterColumns',
    uniforms: { ...solver.fields.uniforms, ...uniforms },
    fragment: solver.fields.glsl + glsl + RIPPLE_GLSL + COLUMN_FRAGMENT,
  });
  const curvaturePass = device.createPass({ name: 'computeCurvature', uniforms, fragment: glsl + CURVATURE_FRAGMENT });
  const lightPass = device.createPass({ name: 'lightFloor', uniforms, fragment: glsl + RIPPLE_GLSL + LIGHT_FRAGMENT });
  return (target) => {
    columnPass.draw(columns);
    curvaturePass.draw(curvatures);
    lightPass.draw(target);
  };
}
