import type { Device } from '../gpu/device';
import type { DrawRegion, Viewport } from '../gpu/target';
import type { Picture } from './rendererTypes';

const OPAQUE_ALPHA = 255;

/**
 * Runs `draw` on a temporary RGBA8 target, and blocks until its pixels have arrived. `draw` must leave the target
 * opaque: a failed read yields zeros, and the result is then null.
 */
export function readPicture(
  device: Device,
  { width, height }: Viewport,
  draw: (region: DrawRegion) => void,
): Picture | null {
  const { gl } = device;
  const target = device.createTarget(width, height, 'RGBA8');
  const rowLength = 4 * width;
  const pixels = new Uint8Array(rowLength * height);
  draw(target);
  device.bindings.bindRegion(target);
  gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
  device.deleteTarget(target);
  if (pixels[3] !== OPAQUE_ALPHA) return null;
  const data = new Uint8Array(pixels.length);
  for (let row = 0; row < height; row++) {
    data.set(pixels.subarray(row * rowLength, (row + 1) * rowLength), (height - 1 - row) * rowLength);
  }
  return { width, height, data };
}
