import type { ScalarField } from '../../../model/measurements';
import type { Pass } from '../../gpu/pass';
import type { RenderTarget } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import type { ColorField } from '../rendererTypes';
import type { SceneModule } from '../sceneModule';

function createFieldFragment(expression: string): string {
  return /* glsl */ `
out vec4 layers;
void main() {
  layers = vec4(0);
  for (int layer = 0; layer < 4; layer++) {
    ivec3 cell = getVolumeCell(gl_FragCoord.xy) + ivec3(0, layer, 0);
    layers = vec4(layers.yzw, (${expression} - legendLimits.x) / (legendLimits.y - legendLimits.x));
  }
}`;
}

export type FieldVolumeStage = (colorField: ColorField, target: RenderTarget) => void;

/** Returns a function that fills an RGBA8 volume with each cell's position on the legend, from 0 to 1. */
export function createFieldVolumeStage({ device, solver, uniforms, glsl }: SceneModule): FieldVolumeStage {
  const { legendLimits } = createUniforms({ legendLimits: 'vec2' });
  const createFieldPass = (expression: string): Pass =>
    device.createPass({
      name: `storeField ${expression}`,
      uniforms: { ...solver.fields.uniforms, ...uniforms, legendLimits },
      fragment: solver.fields.glsl + glsl + createFieldFragment(expression),
      isLazy: true,
    });
  const passes: Record<ScalarField, Pass> = {
    speed: createFieldPass('length(readVelocity(cell))'),
    pressure: createFieldPass('readPressure(cell)'),
    dynamicPressure: createFieldPass('readDynamicPressure(cell)'),
    vorticity: createFieldPass('length(readVorticity(cell))'),
  };
  return ({ field, min, max }, target) => {
    legendLimits.setVector([min, max]);
    passes[field].draw(target);
  };
}
