import type { Texture } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import type { SceneModule } from '../sceneModule';
import type { TargetPair } from '../targetPool';
import { ARROW_COUNT, type ArrowField } from './arrowSamples';

/** The smallest scales, in m/s and m/s²: the noise of still water stays far shorter than an arrowhead. */
const MIN_VELOCITY_SCALE = 0.02;
const MIN_ACCELERATION_SCALE = 0.05;
/** Times the viscosity, the smallest scale of the viscous term shown alone. In 1/(m·s). */
const MIN_LAPLACIAN_SCALE = 2;
/** The arrows of a slice stand closer together, and are shorter by this factor. */
const SLICE_SCALE_FACTOR = 1.8;

const SCALE_FRAGMENT = /* glsl */ `
out uvec4 scales;

// The mean magnitude in a row, weighted by magnitude: neither liquid at rest nor one impact decides it.
float measureField(int row) {
  vec2 sum = vec2(0, 1e-20);
  for (int index = 0; index < ${ARROW_COUNT}; index++) {
    float magnitude = length(uintBitsToFloat(texelFetch(arrowSamples, ivec2(index, row), 0).xyz));
    sum += magnitude * vec2(magnitude, 1);
  }
  return scaleFactor * sum.x / sum.y;
}

// Keeps previous while the mean arrow is 0.45 to 1.7 units long; otherwise the next 1, 2 or 5 that fits.
float chooseScale(float magnitude, float minScale, float previous) {
  if (previous >= minScale && magnitude > 0.45 * previous && magnitude < 1.7 * previous) return previous;
  float required = max(magnitude / 1.4, 0.99 * minScale);
  float decade = pow(10.0, floor(log(required) / log(10.0)));
  float mantissa = required / decade;
  return decade * (mantissa <= 2.0 ? 2.0 : mantissa <= 5.0 ? 5.0 : 10.0);
}

void main() {
  vec2 magnitudes = vec2(0);
  for (int row = 0; row < int(fieldCounts.x + fieldCounts.y); row++) {
    magnitudes = max(magnitudes, measureField(row) * (row < int(fieldCounts.x) ? vec2(1, 0) : vec2(0, 1)));
  }
  vec2 previous = uintBitsToFloat(texelFetch(previousScales, ivec2(0), 0).xy);
  float velocityScale = chooseScale(magnitudes.x, minScales.x, previous.x);
  float accelerationScale = chooseScale(magnitudes.y, minScales.y, previous.y);
  scales = floatBitsToUint(vec4(vec2(velocityScale, accelerationScale) * sign(fieldCounts), 0, 0));
}`;

export type ArrowScaleStage = (
  samples: Texture,
  fields: readonly ArrowField[],
  viscosity: number,
  hasSlice: boolean,
  scales: TargetPair,
) => void;

/** Returns a function that updates a 1×1 RGBA32UI pair: the velocity and acceleration scales, each 0 when unused. */
export function createArrowScaleStage({ device }: SceneModule): ArrowScaleStage {
  const uniforms = createUniforms({
    arrowSamples: 'usampler2D',
    previousScales: 'usampler2D',
    fieldCounts: 'vec2',
    minScales: 'vec2',
    scaleFactor: 'float',
  });
  const pass = device.createPass({ name: 'chooseArrowScales', uniforms, fragment: SCALE_FRAGMENT, isLazy: true });
  return (samples, fields, viscosity, hasSlice, scales) => {
    const terms = fields.filter((field) => field !== 'velocity');
    const isViscousOnly = viscosity > 0 && terms.every((term) => term === 'viscosity');
    uniforms.arrowSamples.texture = samples;
    uniforms.previousScales.texture = scales.current.texture;
    uniforms.fieldCounts.setVector([fields.length - terms.length, terms.length]);
    uniforms.minScales.setVector([
      MIN_VELOCITY_SCALE,
      isViscousOnly ? MIN_LAPLACIAN_SCALE * viscosity : MIN_ACCELERATION_SCALE,
    ]);
    uniforms.scaleFactor.setScalar(hasSlice ? SLICE_SCALE_FACTOR : 1);
    pass.draw(scales.swap());
  };
}
