import type { Graphics, ViewContext } from '../../src/services/graphics';
import { createStrictContext } from '../strictGl/createStrictContext';
import { wrapContext } from '../strictGl/wrapContext';

/** Readbacks that a context answers before `destroyed` stops it: enough for the self-test and the first frames. */
const READBACK_COUNT_BEFORE_DESTRUCTION = 6;

function overrideMembers(gl: ViewContext, overrides: Partial<Record<keyof ViewContext, unknown>>): ViewContext {
  return { ...wrapContext(gl, []), ...overrides } as ViewContext;
}

function hideExtensions(...hiddenNames: string[]): Graphics['prepareContext'] {
  return (gl) =>
    overrideMembers(gl, {
      getExtension: (name: string): unknown => (hiddenNames.includes(name) ? null : gl.getExtension(name)),
    });
}

/** As on a phone, a failed `readPixels` raises nothing and leaves its array unchanged. */
function limitReadbacks(maxCount: number): Graphics['prepareContext'] {
  return (gl) => {
    let count = 0;
    return overrideMembers(gl, {
      readPixels: (...args: Parameters<ViewContext['readPixels']>) => {
        if (count++ < maxCount) gl.readPixels(...args);
      },
    });
  };
}

export const GRAPHICS_STAND_INS = {
  strict: createStrictContext,
  noWebGl: () => {
    throw new Error('Browser does not support WebGL');
  },
  webGl1: (gl) => overrideMembers(gl, { texStorage2D: undefined }),
  noFloat: hideExtensions('EXT_color_buffer_float'),
  noHalfFloat: hideExtensions('EXT_color_buffer_half_float'),
  noFloatExtensions: hideExtensions('EXT_color_buffer_float', 'EXT_color_buffer_half_float'),
  emptyReadback: limitReadbacks(0),
  destroyed: limitReadbacks(READBACK_COUNT_BEFORE_DESTRUCTION),
} satisfies Record<string, Graphics['prepareContext']>;
