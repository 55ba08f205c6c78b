import type { RenderTarget } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import type { SceneModule } from '../sceneModule';
import { getAtlasSize } from '../shaders/volumeAtlas';

/** Weight of each neighbor in the light blur, per axis. */
const NEIGHBOR_WEIGHT = 0.17;

const VERTICAL_BLUR_FRAGMENT = /* glsl */ `
layout(location = 0) out vec4 cellLayers;
layout(location = 1) out vec4 cornerLayers;
void main() {
  ivec3 cell = getVolumeCell(gl_FragCoord.xy);
  float fractions[7];
  for (int index = 0; index < 7; index++) fractions[index] = readFraction(cell + ivec3(0, index - 2, 0));
  vec4 secondBelow = vec4(fractions[0], fractions[1], fractions[2], fractions[3]);
  vec4 below = vec4(secondBelow.yzw, fractions[4]);
  vec4 center = vec4(below.yzw, fractions[5]);
  vec4 above = vec4(center.yzw, fractions[6]);
  cellLayers = center + ${NEIGHBOR_WEIGHT} * (below + above - 2.0 * center);
  cornerLayers = (secondBelow + 3.0 * (below + center) + above) / 8.0;
}`;

const HORIZONTAL_BLUR_FRAGMENT = /* glsl */ `
layout(location = 0) out vec4 cellLayers;
layout(location = 1) out vec4 cornerLayers;

// The mean of four bilinear fetches around center, in texels within the tile.
vec4 blurTile(sampler2D source, vec2 tileOrigin, vec2 center, float radius) {
  vec4 corners = clamp(center.xyxy + radius * vec4(-1, -1, 1, 1), 0.5, VOXEL_COUNT - 0.5);
  corners = (corners + tileOrigin.xyxy) * VOLUME_TEXEL.xyxy;
  vec4 sum = texture(source, corners.xy) + texture(source, corners.zy);
  return 0.25 * (sum + texture(source, corners.xw) + texture(source, corners.zw));
}

void main() {
  vec2 corner = vec2(getVolumeCell(gl_FragCoord.xy).xz);
  vec2 tileOrigin = floor(gl_FragCoord.xy) - corner;
  cellLayers = blurTile(cellSource, tileOrigin, corner + 0.5, 2.0 * ${NEIGHBOR_WEIGHT});
  cornerLayers = blurTile(cornerSource, tileOrigin, corner, 0.75);
}`;

/** The lightly blurred fraction at cell centres, and for normals a 1-3-3-1 blur at cell corners. */
export const SURFACE_FORMATS = ['RGBA8', 'RGBA16F'] as const;

/** Returns a function that rebuilds a view's surface volumes from `Solver.fields`. */
export function createSurfaceStage({ device, solver, uniforms, glsl }: SceneModule): (target: RenderTarget) => void {
  const scratch = device.createTarget(...getAtlasSize(solver.gridSize), ...SURFACE_FORMATS);
  const sources = createUniforms({ cellSource: 'sampler2D', cornerSource: 'sampler2D' });
  sources.cellSource.texture = scratch.texture;
  sources.cornerSource.texture = scratch.textures[1] ?? null;
  const verticalPass = device.createPass({
    name: 'blurSurfaceVertically',
    uniforms: { ...solver.fields.uniforms, ...uniforms },
    fragment: solver.fields.glsl + glsl + VERTICAL_BLUR_FRAGMENT,
  });
  const horizontalPass = device.createPass({
    name: 'blurSurfaceHorizontally',
    uniforms: { ...uniforms, ...sources },
    fragment: glsl + HORIZONTAL_BLUR_FRAGMENT,
  });
  return (target) => {
    verticalPass.draw(scratch);
    horizontalPass.draw(target);
  };
}
