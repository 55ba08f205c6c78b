import { Readback } from './readback';
import { Resources } from './resources';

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

/** Throws when the context cannot run the engine. */
export function createDevice(gl: GraphicsContext): Device {
  gl.getExtension('EXT_color_buffer_float');
  return new Device(gl);
}
