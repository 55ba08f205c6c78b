import type { Vec3 } from '../model/vector';

/** Receives gravity in m/s², in screen axes: x right, y toward the top of the picture, z out of the screen. */
export type GravityListener = (gravity: Vec3) => void;

export interface Motion {
  /** True when the device has a sensor, or may have one that needs `requestAccess`. */
  checkAvailability(): Promise<boolean>;
  /** Resolves to false when access is refused. Safari requires the call to be made inside a tap handler. */
  requestAccess(): Promise<boolean>;
  /** Samples at about 60 Hz until the returned function is called. */
  subscribeToGravity(listener: GravityListener): () => void;
}
