import type { DrawRegion, Texture } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import type { SceneModule } from '../sceneModule';
import { STUDIO_GLSL } from '../shaders/studio';
import { createFrontWallVertex, FRONT_WALL_VERTEX_COUNT } from './rayMarch';

const UPSCALE_FRAGMENT = /* glsl */ `
in vec3 imageCoordinate;
out vec4 color;
void main() {
  // Dividing by the coverage removes the cleared texels beyond the silhouette from the filter.
  vec4 filtered = textureProj(waterImage, imageCoordinate) + 1e-3 * vec4(BACKGROUND_COLOR, 1);
  color = vec4(filtered.rgb / filtered.a, 1);
}`;

/** Returns a function that copies the ray-marched image into the view, with the silhouette at the view's resolution. */
export function createUpscaleStage(scene: SceneModule): (image: Texture, region: DrawRegion) => void {
  const uniforms = { ...scene.uniforms, ...createUniforms({ waterImage: 'sampler2D' }) };
  const pass = scene.device.createPass({
    name: 'upscaleImage',
    uniforms,
    vertex: scene.glsl + createFrontWallVertex('viewTransform'),
    fragment: STUDIO_GLSL + UPSCALE_FRAGMENT,
    vertexCount: FRONT_WALL_VERTEX_COUNT,
  });
  return (image, region) => {
    uniforms.waterImage.texture = image;
    pass.draw(region);
  };
}
