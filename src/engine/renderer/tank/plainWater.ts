import type { RenderTarget } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import { getArrowFields } from '../overlays/arrowSamples';
import type { DisplayOptions } from '../rendererTypes';
import type { SceneModule } from '../sceneModule';
import { RIPPLE_GLSL } from '../shaders/ripples';
import { STUDIO_GLSL } from '../shaders/studio';
import { createFrontWallVertex, FRONT_WALL_VERTEX_COUNT, RAY_MARCH_GLSL } from './rayMarch';
import { WATER_OPTICS_GLSL } from './waterOptics';

const WATER_FRAGMENT = /* glsl */ `
out vec4 color;
void main() {
  vec3 direction = normalize(entry - eyePosition);
  vec2 solid = readSolid(direction);
  float chord = computeMinComponent(computeWallDistances(entry, direction));
  float maxDistance = min(chord, solid.x);
  float wallFraction = sampleSurface(entry);
  float hitDistance = marchToLiquid(direction, maxDistance, wallFraction);
  bool isWallWet = wallFraction > SURFACE_LEVEL;
  bool isLiquid = hitDistance < maxDistance;

  vec3 hit = entry + hitDistance * direction;
  vec2 foam = sampleFoam(hit + 0.015 * direction);
  vec4 ripples = computeRipples(hit);
  vec4 fineRipples = computeRipples(2.9 * hit.zxy);
  vec3 roughness = 0.075 * ripples.xyz + (0.012 + 0.1 * foam.x) * fineRipples.yzx;
  roughness *= decorationStrength * computeRippleStrength(foam.y);
  vec3 normal = isWallWet ? wallNormal : normalize(computeSurfaceNormal(hit, direction) + roughness);
  vec3 refracted = refract(direction, normal, 1.0 / (isWallWet ? WALL_REFRACTIVE_INDEX : REFRACTIVE_INDEX));
  float maxThickness = isLiquid ? computeMinComponent(computeWallDistances(hit, refracted)) : 0.0;
  float thickness = marchToSurface(hit, refracted, maxThickness, FROM_LIQUID, 0.0);

  vec3 origin = isLiquid ? hit : entry;
  vec3 onward = isLiquid ? refracted : direction;
  float wetness = float(isLiquid);
  float gloss = isWallWet ? 0.6 * wallNormal.y : 1.0;
  vec3 radiance = vec3(0);
  if (thickness < maxThickness) {
    origin += thickness * refracted;
    vec3 exitNormal = normalize(computeSurfaceNormal(origin, -refracted) + roughness);
    onward = bendAtExit(refracted, exitNormal, wetness);
    radiance = min(0.14 * sampleStudio(onward), vec3(0.8, 1.3, 1.8));
    // Liquid on the glass shows its shape by its far surface.
    if (isWallWet && solid.x >= chord) {
      normal = -exitNormal;
      gloss = 0.65 * exp(-2.5 * thickness);
    }
    thickness += 0.12 * wetness;
  }
  radiance += shadeBackdrop(origin, onward, wetness);
  if (solid.x < chord) {
    radiance = pow(getSolidColor(solid.y), vec3(3)) * (isLiquid ? vec3(3, 2.5, 2.5) / getExposure() : vec3(2.5));
    // Far less than the real path, so that a solid in the middle of the tank stays distinct.
    thickness = 0.05 * (maxDistance - hitDistance);
  }
  if (isLiquid) {
    float diffuse = 0.5 + 0.499 * dot(rotateToStudio(normal), KEY_LIGHT);
    radiance *= exp(-ABSORPTION * (thickness + 0.04));
    // Slopes that face away from the light are darkened, so that the relief reads against the busy floor.
    vec3 relief = mix(vec3(0.2, 0.36, 0.6), vec3(1.3), smoothstep(0.62, 1.0, diffuse) * diffuse);
    if (!isWallWet && solid.x >= chord) radiance *= relief;
    radiance += computeScattering(hit + min(0.5 * thickness, 0.1) * refracted, thickness, diffuse);
    // The waterline on the far walls.
    radiance += isWallWet ? vec3(0) : vec3(0.1, 0.35, 0.5) * exp(-110.0 * (chord - hitDistance));
    radiance = applyReflection(radiance, direction, normal, gloss);
    float lace = 0.6 * abs(ripples.w + 0.3 * fineRipples.x) + 0.5 * abs(fineRipples.w);
    radiance = getExposure() * applyFoam(radiance, foam.x, lace, diffuse, isWallWet);
  }
  radiance += vec3(0.5, 1.3, 1.8) * computeWaterline(wallFraction) * step(0.01, solid.x);
  color = vec4(applyToneMap(radiance), 1);
}`;

/** Ripples, caustics and brightness are reduced to this share while arrows or tracers need the contrast. */
const OVERLAY_DECORATION_STRENGTH = 0.3;

export type PlainWaterStage = (display: DisplayOptions, image: RenderTarget) => void;

/** Returns a function that ray-marches plain water into the image. Alpha is 1 within the tank's silhouette. */
export function createPlainWaterStage({ device, uniforms, glsl }: SceneModule): PlainWaterStage {
  const { decorationStrength } = createUniforms({ decorationStrength: 'float' });
  const pass = device.createPass({
    name: 'drawPlainWater',
    uniforms: { ...uniforms, decorationStrength },
    vertex: glsl + createFrontWallVertex('imageTransform'),
    fragment: glsl + RAY_MARCH_GLSL + STUDIO_GLSL + RIPPLE_GLSL + WATER_OPTICS_GLSL + WATER_FRAGMENT,
    vertexCount: FRONT_WALL_VERTEX_COUNT,
  });
  return (display, image) => {
    const hasOverlay = display.tracers || getArrowFields(display).length > 0;
    decorationStrength.setScalar(hasOverlay ? OVERLAY_DECORATION_STRENGTH : 1);
    pass.draw(image);
  };
}
