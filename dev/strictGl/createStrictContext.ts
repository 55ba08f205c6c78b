import type { GraphicsContext } from '../../src/engine/gpu/device';
import { createArgumentRules } from './argumentRules';
import { createFrameRules } from './frameRules';
import { METHOD_RULES } from './methodRules';
import { SHADER_RULE } from './shaderRules';
import { createTextureRules } from './textureRules';
import { wrapContext } from './wrapContext';

/** Wraps a browser's context, so that a call that would fail or misbehave in expo-gl on a phone throws. */
export function createStrictContext(gl: WebGL2RenderingContext): GraphicsContext {
  const frameRules = createFrameRules(gl);
  const hooks = [
    ...METHOD_RULES,
    ...createArgumentRules(gl),
    SHADER_RULE,
    ...createTextureRules(gl),
    ...frameRules.hooks,
  ];
  return Object.assign(wrapContext(gl, hooks), { endFrameEXP: frameRules.endFrame });
}
