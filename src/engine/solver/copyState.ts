import type { RenderTarget } from '../gpu/target';
import { createUniforms } from '../gpu/uniforms';
import type { SolverContext } from './context';
import { listStateTargets, type State } from './state';

const FRAGMENT = /* glsl */ `
layout(location = 0) out uvec4 firstWords;
layout(location = 1) out uvec4 secondWords;

void main() {
  firstWords = texelFetch(firstSource, ivec2(gl_FragCoord.xy), 0);
  secondWords = texelFetch(secondSource, ivec2(gl_FragCoord.xy), 0);
}`;

export type CopyState = (source: State, destination: State) => void;

export function createStateCopier({ device }: SolverContext): CopyState {
  const uniforms = createUniforms({ firstSource: 'usampler2D', secondSource: 'usampler2D' });
  const pass = device.createPass({ name: 'copyState', uniforms, fragment: FRAGMENT });
  return (source, destination) => {
    const sourceTargets = listStateTargets(source);
    listStateTargets(destination).forEach((target: RenderTarget, index) => {
      const [first = null, second = first] = sourceTargets[index]?.textures ?? [];
      uniforms.firstSource.texture = first;
      uniforms.secondSource.texture = second;
      pass.draw(target);
    });
  };
}
