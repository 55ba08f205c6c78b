import type { Texture } from './target';

const COMPONENT_COUNTS = { float: 1, vec2: 2, vec3: 3, vec4: 4 } as const;

type VectorType = keyof typeof COMPONENT_COUNTS;
type SamplerType = 'sampler2D' | 'usampler2D';
export type UniformType = VectorType | `${VectorType}[${number}]` | SamplerType;

/** A float uniform that any number of passes may share. A pass uploads it only when `version` has changed. */
export class ValueUniform {
  readonly values: Float32Array;
  readonly componentCount: number;
  version = 0;

  constructor(readonly type: UniformType) {
    const [vectorType, arrayLength = '1'] = type.split(/[[\]]/);
    this.componentCount = COMPONENT_COUNTS[vectorType as VectorType];
    this.values = new Float32Array(this.componentCount * Number(arrayLength));
  }

  setScalar(value: number, offset = 0): void {
    if (this.values[offset] === Math.fround(value)) return;
    this.values[offset] = value;
    this.version++;
  }

  setVector(vector: ArrayLike<number>, offset = 0): void {
    for (let index = 0; index < vector.length; index++) this.setScalar(vector[index] ?? 0, offset + index);
  }
}

export class SamplerUniform {
  texture: Texture | null = null;

  constructor(readonly type: SamplerType) {}
}

export type Uniforms = Readonly<Record<string, ValueUniform | SamplerUniform>>;

export type UniformsOf<Types> = {
  readonly [Name in keyof Types]: Types[Name] extends SamplerType ? SamplerUniform : ValueUniform;
};

/** Creates one uniform per entry. Each key is the uniform's GLSL name; passes generate the declarations. */
export function createUniforms<const Types extends Record<string, UniformType>>(types: Types): UniformsOf<Types> {
  const entries = Object.entries(types).map(([name, type]) => [
    name,
    type === 'sampler2D' || type === 'usampler2D' ? new SamplerUniform(type) : new ValueUniform(type),
  ]);
  return Object.fromEntries(entries) as UniformsOf<Types>;
}
