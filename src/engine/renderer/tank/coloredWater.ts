import { COLOR_MAPS, COLOR_STOP_COUNT } from '../../../model/colorMaps';
import type { ScalarField } from '../../../model/measurements';
import { normalizeVector, ZERO_VECTOR, type Vec3 } from '../../../model/vector';
import type { RenderTarget, Texture } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import type { Simulation } from '../../simulationTypes';
import { getInflowNormal } from '../openWalls';
import type { ColorField } from '../rendererTypes';
import type { SceneModule } from '../sceneModule';
import { parseColor } from '../shaders/glslLibrary';
import { STUDIO_GLSL } from '../shaders/studio';
import { COLORED_WATER_FRAGMENT } from './coloredWaterShader';
import { createFrontWallVertex, FRONT_WALL_VERTEX_COUNT, RAY_MARCH_GLSL } from './rayMarch';

/**
 * Extinction on the central plane in 1/m: per squared difference from the ambient value, and of ambient liquid. Then
 * the share of both that applies away from that plane.
 */
const EXTINCTIONS: Readonly<Record<ScalarField, Vec3>> = {
  speed: [12, 0.4, 0.006],
  pressure: [4, 0.01, 1],
  dynamicPressure: [30, 0.3, 0.02],
  vorticity: [20, 0.15, 0.05],
};

export type ColoredWaterStage = (
  colorField: ColorField,
  fieldVolume: Texture,
  simulation: Simulation,
  image: RenderTarget,
) => void;

/** Returns a function that ray-marches the water, colored by a field, into the image. */
export function createColoredWaterStage({ device, glsl, ...scene }: SceneModule): ColoredWaterStage {
  const uniforms = createUniforms({
    fieldVolume: 'sampler2D',
    colorStops: `vec3[${COLOR_STOP_COUNT}]`,
    extinctions: 'vec3',
    zeroValue: 'float',
    solidTint: 'float',
    ambientInflow: 'vec3',
    levelNormal: 'vec3',
  });
  const pass = device.createPass({
    name: 'drawColoredWater',
    uniforms: { ...scene.uniforms, ...uniforms },
    vertex: glsl + createFrontWallVertex('imageTransform'),
    fragment: glsl + RAY_MARCH_GLSL + STUDIO_GLSL + COLORED_WATER_FRAGMENT,
    vertexCount: FRONT_WALL_VERTEX_COUNT,
    isLazy: true,
  });
  return ({ field, min, max }, fieldVolume, { definition, parameters }, image) => {
    uniforms.fieldVolume.texture = fieldVolume;
    uniforms.colorStops.setVector(COLOR_MAPS[field].flatMap(parseColor));
    uniforms.extinctions.setVector(EXTINCTIONS[field]);
    uniforms.zeroValue.setScalar(-min / (max - min));
    // In a stream the ambient speed is that of the inflow, so the slow wake stands out.
    uniforms.ambientInflow.setVector(field === 'speed' ? getInflowNormal(definition) : ZERO_VECTOR);
    // Pressure is averaged at constant depth. Along a descending ray the hydrostatic part would color the surface.
    uniforms.levelNormal.setVector(field === 'pressure' ? normalizeVector(parameters.gravity) : ZERO_VECTOR);
    // A sphere stays distinct. Larger solids take the color of the liquid in front of them, which they would hide.
    uniforms.solidTint.setScalar(definition.solids?.every(({ shape }) => shape === 'sphere') ? 0.12 : 0.92);
    pass.draw(image);
  };
}
