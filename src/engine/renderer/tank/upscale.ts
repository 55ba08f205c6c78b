import { BACKGROUND_COLOR } from '../../../model/colorMaps';
import type { DrawRegion, Texture } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import type { SceneModule } from '../sceneModule';
import { formatColor } from '../shaders/glslLibrary';
import { createFrontWallVertex, FRONT_WALL_VERTEX_COUNT } from './rayMarch';

const UPSCALE_FRAGMENT = /* glsl */ `
in vec3 imageCoordinate;
out vec4 color;

void main() {
  vec2 center = imageCoordinate.xy / imageCoordinate.z;
  vec2 texel = 1.0 / vec2(textureSize(waterImage, 0));
  // Smoothing along an edge, and not across it, removes its stair steps. Three samples give the edge's direction.
  float above = texture(waterImage, center + texel * vec2(0, 0.9)).g;
  float left = texture(waterImage, center + texel * vec2(-0.78, -0.45)).g;
  float right = texture(waterImage, center + texel * vec2(0.78, -0.45)).g;
  vec2 tangent = vec2(0.577 * (left + right - 2.0 * above), right - left);
  vec2 offset = 0.7 * texel * tangent / (length(tangent) + 0.05);
  // Dividing by the coverage removes the cleared texels beyond the silhouette from the filter.
  vec4 sum = texture(waterImage, center - offset) + texture(waterImage, center + offset);
  sum += 1e-3 * vec4(${formatColor(BACKGROUND_COLOR)}, 1);
  color = vec4(mix(${formatColor(BACKGROUND_COLOR)}, sum.rgb / sum.a, waterOpacity), 1);
}`;

/** Returns a function that copies the ray-marched image into the view, with the silhouette at the view's resolution. */
export function createUpscaleStage(scene: SceneModule): (image: Texture, opacity: number, region: DrawRegion) => void {
  const uniforms = { ...scene.uniforms, ...createUniforms({ waterImage: 'sampler2D', waterOpacity: 'float' }) };
  const pass = scene.device.createPass({
    name: 'upscaleImage',
    uniforms,
    vertex: scene.glsl + createFrontWallVertex('viewTransform'),
    fragment: UPSCALE_FRAGMENT,
    vertexCount: FRONT_WALL_VERTEX_COUNT,
  });
  return (image, opacity, region) => {
    uniforms.waterOpacity.setScalar(opacity);
    uniforms.waterImage.texture = image;
    pass.draw(region);
  };
}
