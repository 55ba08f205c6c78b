import type { Uniforms } from './uniforms';

/** GLSL functions and the uniforms that they read, for inclusion in a pass. */
export interface ShaderModule {
  readonly glsl: string;
  readonly uniforms: Uniforms;
}

/** Phones narrow every type that is not declared highp to 16 bits. */
const SHADER_HEADER = `#version 300 es
precision highp float;
precision highp int;
precision highp sampler2D;
precision highp usampler2D;
`;

/** One triangle that covers the viewport. */
export const FULL_VIEWPORT_VERTEX = /* glsl */ `
void main() {
  gl_Position = vec4(vec2(gl_VertexID & 1, gl_VertexID >> 1) * 4.0 - 1.0, 0.0, 1.0);
}`;

/** Wraps GLSL in an include guard, so that a shader may reach it through several modules. */
export function guardGlsl(guardName: string, glsl: string): string {
  return `\n#ifndef ${guardName}\n#define ${guardName}\n${glsl}\n#endif\n`;
}

/** Repeats `body` with `indexName` as a constant. Compilers keep a loop with a large body, and then index arrays in memory. */
export function unrollLoop(indexName: string, count: number, body: string): string {
  return Array.from({ length: count }, (_, index) => `{ const int ${indexName} = ${index}; ${body}\n}`).join('\n');
}

export function formatFloat(value: number): string {
  return value.toExponential(9);
}

/**
 * Prefixes `source` with the header and a declaration of each uniform that it names. Removes line comments: they hold
 * non-ASCII units, and expo-gl passes the text to the driver unchanged.
 */
export function assembleShader(source: string, uniforms: Uniforms): string {
  const body = source.replace(/\/\/.*/g, '');
  const declarations = Object.entries(uniforms)
    .filter(([name]) => body.includes(name))
    .map(([name, { type }]) => `uniform ${type.replace(/^\w+/, `$& ${name}`)};\n`);
  return SHADER_HEADER + declarations.join('') + body;
}
