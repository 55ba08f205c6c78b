import { fromByteArray, toByteArray } from 'base64-js';
import { encode } from 'fast-png';
import type { ViewInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Picture } from '../../../engine/renderer/rendererTypes';

/** Uncompressed, because deflate is slow in an interpreter and only an Image reads the result. */
export function encodeDataUri(picture: Picture): string {
  return `data:image/png;base64,${fromByteArray(encode(picture, { zlib: { level: 0 } }))}`;
}

/** The bytes of a PNG file of `view`, which the platform compresses. */
export async function captureView(view: ViewInstance): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(toByteArray(await captureRef(view, { format: 'png', result: 'base64' })));
}
