import { Readback } from './readback';
import { Resources } from './resources';
import { runSelfTest } from './selfTest';

/** A WebGL2 context. expo-gl adds `endFrameEXP`. */
export type GraphicsContext = WebGL2RenderingContext & { endFrameEXP(): void };

/** The engine's only access to the GPU. */
export class Device extends Resources {
  readonly readback = new Readback(this);

  constructor(private readonly context: GraphicsContext) {
    super(context);
  }

  /** Submits the queued calls and presents the view, without waiting. */
  endFrame(): void {
    this.context.endFrameEXP();
  }
}

/** Throws when the context cannot run the engine. The self-test makes the current frame's one blocking call. */
export function createDevice(gl: GraphicsContext): Device {
  runSelfTest(gl);
  return new Device(gl);
}

/** The driver's name for the GPU. Blocks, so call it before the first draw. Chromium masks it in `gl.RENDERER`. */
export function getRendererName(gl: WebGL2RenderingContext): string {
  return String(gl.getParameter(gl.getExtension('WEBGL_debug_renderer_info')?.UNMASKED_RENDERER_WEBGL ?? gl.RENDERER));
}
