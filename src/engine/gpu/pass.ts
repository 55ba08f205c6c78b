import type { Bindings, BlendMode } from './bindings';
import { assembleShader, FULL_VIEWPORT_VERTEX } from './glsl';
import { linkProgram } from './program';
import type { DrawRegion } from './target';
import { SamplerUniform, type Uniforms, type ValueUniform } from './uniforms';

export interface PassDefinition {
  readonly name: string;
  readonly uniforms: Uniforms;
  /** GLSL without the version, precision and uniform declarations. */
  readonly fragment: string;
  /** Builds its geometry from gl_VertexID. The default covers the viewport. */
  readonly vertex?: string;
  readonly vertexCount?: number;
  readonly primitive?: 'TRIANGLES' | 'POINTS' | 'LINES';
  readonly blendMode?: BlendMode;
  /** Compiles at the first draw instead of in `Device.compileNextPass`. */
  readonly isLazy?: boolean;
}

interface ValueBinding {
  readonly uniform: ValueUniform;
  readonly location: WebGLUniformLocation;
  uploadedVersion: number;
}

function uploadValues(gl: WebGL2RenderingContext, { uniform, location }: ValueBinding): void {
  if (uniform.componentCount === 1) gl.uniform1fv(location, uniform.values);
  else if (uniform.componentCount === 2) gl.uniform2fv(location, uniform.values);
  else if (uniform.componentCount === 3) gl.uniform3fv(location, uniform.values);
  else gl.uniform4fv(location, uniform.values);
}

/** A program with named inputs. Set the uniforms, then call `draw`. */
export class Pass {
  private program: WebGLProgram | null = null;
  private readonly values: ValueBinding[] = [];
  private readonly samplers: SamplerUniform[] = [];

  constructor(
    private readonly bindings: Bindings,
    readonly definition: PassDefinition,
  ) {}

  get isCompiled(): boolean {
    return this.program !== null;
  }

  compile(): WebGLProgram {
    const { gl } = this.bindings;
    const { name: passName, uniforms, vertex = FULL_VIEWPORT_VERTEX, fragment } = this.definition;
    const program = linkProgram(gl, passName, assembleShader(vertex, uniforms), assembleShader(fragment, uniforms));
    this.bindings.bindProgram(program);
    for (const [name, uniform] of Object.entries(uniforms)) {
      const location = vertex.includes(name) || fragment.includes(name) ? gl.getUniformLocation(program, name) : null;
      if (location === null) continue;
      if (uniform instanceof SamplerUniform) gl.uniform1i(location, this.samplers.push(uniform) - 1);
      else this.values.push({ uniform, location, uploadedVersion: -1 });
    }
    this.program = program;
    return program;
  }

  draw(region: DrawRegion, vertexCount = this.definition.vertexCount ?? 3): void {
    const { bindings, definition, values, samplers } = this;
    const { gl } = bindings;
    bindings.bindProgram(this.program ?? this.compile());
    // Indexed loops: an interpreter allocates an iterator for each for-of.
    for (let index = 0, value = values[0]; value; value = values[++index]) {
      if (value.uploadedVersion === value.uniform.version) continue;
      value.uploadedVersion = value.uniform.version;
      uploadValues(gl, value);
    }
    for (let unit = 0, sampler = samplers[0]; sampler; sampler = samplers[++unit]) {
      // A driver can keep a sampler that `main` never reads. Bound to an attachment, it would be a feedback loop.
      const { texture } = sampler;
      bindings.bindTexture(unit, texture && region.textures?.includes(texture) ? null : texture);
    }
    bindings.setBlendMode(definition.blendMode ?? 'none');
    bindings.bindRegion(region);
    gl.drawArrays(gl[definition.primitive ?? 'TRIANGLES'], 0, vertexCount);
  }

  dispose(): void {
    if (this.program) this.bindings.gl.deleteProgram(this.program);
  }
}
