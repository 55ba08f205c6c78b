import { StrictGlError, type CallHook } from './hooks';

/** In expo-gl these wait until the GL thread has drained its queue. */
export const BLOCKING_METHODS = /^(get|is)[A-Z]|^checkFramebufferStatus$|^readPixels$/;

const ERROR_NAMES = [
  'INVALID_ENUM',
  'INVALID_VALUE',
  'INVALID_OPERATION',
  'INVALID_FRAMEBUFFER_OPERATION',
  'OUT_OF_MEMORY',
] as const;

export interface FrameRules {
  readonly hooks: readonly CallHook[];
  readonly endFrame: () => void;
}

/**
 * Allows one blocking call per frame, and reports GL errors. A frame ends at `endFrame`, or when JavaScript yields,
 * because a frame that draws nothing to the view is not presented.
 */
export function createFrameRules(gl: WebGL2RenderingContext): FrameRules {
  /** The programs and framebuffers that a draw call has used. */
  const usedObjects = new WeakSet<object>();
  let program: unknown = null;
  let framebuffer: unknown = null;
  let hasDrawn = false;
  let isExtensionListCached = false;
  let blockingMethod: string | null = null;

  function isSetupQuery(method: string, subject: unknown): boolean {
    if (method.includes('Extension')) {
      const isExempt = isExtensionListCached || !hasDrawn;
      isExtensionListCached = true;
      return isExempt;
    }
    if (method === 'checkFramebufferStatus') return framebuffer !== null && !usedObjects.has(framebuffer as object);
    if (subject instanceof WebGLProgram) return !usedObjects.has(subject);
    return subject instanceof WebGLShader || (!hasDrawn && method !== 'readPixels');
  }

  function countBlockingCall([subject]: readonly unknown[], method: string): void {
    if (isSetupQuery(method, subject)) return;
    if (blockingMethod) throw new StrictGlError(method, `second blocking call in one frame, after ${blockingMethod}`);
    blockingMethod = method;
    queueMicrotask(() => (blockingMethod = null));
  }

  function recordDraw(): void {
    hasDrawn = true;
    if (program) usedObjects.add(program);
    if (framebuffer) usedObjects.add(framebuffer);
  }

  // A lost context is not an error: expo-gl reports none, and the engine detects the loss by its readback.
  function assertNoError(method: string): void {
    const code = gl.getError();
    const errorName = ERROR_NAMES.find((name) => gl[name] === code);
    if (errorName) throw new StrictGlError(method, `an earlier call raised ${errorName}`);
  }

  return {
    hooks: [
      { methods: BLOCKING_METHODS, before: countBlockingCall },
      { methods: ['readPixels'], after: (_, method) => assertNoError(method) },
      { methods: ['useProgram'], before: (args) => (program = args[0]) },
      { methods: ['bindFramebuffer'], before: (args) => (framebuffer = args[1]) },
      { methods: /^draw(Arrays|Elements|RangeElements)/, before: recordDraw },
    ],
    endFrame: () => {
      blockingMethod = null;
      if (gl.isEnabled(gl.SCISSOR_TEST)) throw new StrictGlError('endFrameEXP', 'SCISSOR_TEST clips the view on iOS');
      assertNoError('endFrameEXP');
    },
  };
}
