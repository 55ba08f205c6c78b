import type { ScalarField } from '../../../model/measurements';
import { DENSITY } from '../../../model/physics';
import { scaleVector } from '../../../model/vector';
import type { Pass } from '../../gpu/pass';
import type { RenderTarget } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import type { Simulation } from '../../simulationTypes';
import type { ColorField } from '../rendererTypes';
import type { SceneModule } from '../sceneModule';

/** Per axis: one sample on every cell centre and every cell face. */
export function countSliceSamples(gridSize: number): number {
  return 2 * gridSize + 1;
}

/** The value is `pointExpression`, plus `cellExpression` interpolated over the surrounding cells that hold liquid. */
function createSampleFragment(cellExpression: string, pointExpression: string): string {
  return /* glsl */ `
// In legend lengths. Keeps a value far outside a narrow range finite as a 16-bit float.
const float MAX_LEGEND_POSITION = 1e4;
out vec4 sliceSample;

void main() {
  vec3 position = getSlicePosition(floor(gl_FragCoord.xy) / float(2 * GRID_SIZE));
  vec3 index = clamp(position / CELL_SIZE - 0.5, 0.0, float(GRID_SIZE - 1));
  vec2 sum = vec2(0);
  float fraction = 0.0;
  for (int corner = 0; corner < 8; corner++) {
    ivec3 cell = ivec3(index) + ((ivec3(corner) >> ivec3(0, 1, 2)) & 1);
    vec3 offset = position - (vec3(cell) + 0.5) * CELL_SIZE;
    vec3 weights = 1.0 - abs(index - vec3(cell));
    float weight = weights.x * weights.y * weights.z;
    float cellFraction = readFraction(cell);
    fraction += weight * cellFraction;
    sum += weight * (readOpenVolume(cell) * step(0.5, cellFraction) + 1e-6) * vec2(${cellExpression}, 1);
  }
  float value = sum.x / sum.y + ${pointExpression};
  float legendPosition = (value - legendLimits.x) / (legendLimits.y - legendLimits.x);
  sliceSample = vec4(clamp(legendPosition, -MAX_LEGEND_POSITION, MAX_LEGEND_POSITION), fraction, 0, 0);
}`;
}

export type SliceSampleStage = (simulation: Simulation, colorField: ColorField | null, target: RenderTarget) => void;

/** Returns a function that fills an RG16F target with the position on the legend and the volume fraction. */
export function createSliceSampleStage({ device, solver, glsl, ...scene }: SceneModule): SliceSampleStage {
  const uniforms = createUniforms({
    legendLimits: 'vec2',
    /** Pa/m. */
    hydrostaticGradient: 'vec3',
  });
  const createSamplePass = (name: string, cellExpression: string, pointExpression = '0.0'): Pass =>
    device.createPass({
      name: `sampleSlice ${name}`,
      uniforms: { ...solver.fields.uniforms, ...scene.uniforms, ...uniforms },
      fragment: solver.fields.glsl + glsl + createSampleFragment(cellExpression, pointExpression),
      isLazy: true,
    });
  const passes: Record<ScalarField, Pass> = {
    speed: createSamplePass('speed', '0.0', 'length(sampleVelocity(position))'),
    // Beside a wall or the surface all liquid cells lie to one side. The gradient extrapolates from them.
    pressure: createSamplePass('pressure', 'readPressure(cell) + dot(hydrostaticGradient, offset)'),
    dynamicPressure: createSamplePass('dynamicPressure', 'readDynamicPressure(cell)'),
    vorticity: createSamplePass('vorticity', 'length(readVorticity(cell))'),
  };
  return (simulation, colorField, target) => {
    const { gravity, pressureOn } = simulation.parameters;
    const { field, min, max } = colorField ?? { field: 'speed', min: 0, max: 1 };
    simulation.bindFields();
    uniforms.legendLimits.setVector([min, max]);
    uniforms.hydrostaticGradient.setVector(scaleVector(gravity, pressureOn ? DENSITY : 0));
    passes[field].draw(target);
  };
}
