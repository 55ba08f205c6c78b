const CHANNEL_LAYOUTS = [
  ['R', 'RED'],
  ['RG', 'RG'],
  ['RGBA', 'RGBA'],
] as const;

const CHANNEL_TYPES = [
  ['8', 'UNSIGNED_BYTE', Uint8Array],
  ['16F', 'HALF_FLOAT', Uint16Array],
  ['32F', 'FLOAT', Float32Array],
  ['32UI', 'UNSIGNED_INT', Uint32Array],
] as const;

export interface FormatDescription {
  readonly name: string;
  /** The `format` and `type` arguments of an upload, and the matching array type. */
  readonly format: GLenum;
  readonly type: GLenum;
  readonly ArrayType: new (buffer: ArrayBuffer) => ArrayBufferView;
  readonly bytesPerTexel: number;
}

/** Describes a sized color format. Undefined for a format that the project does not use. */
export function describeFormat(gl: WebGL2RenderingContext, internalFormat: unknown): FormatDescription | undefined {
  for (const [channels, format] of CHANNEL_LAYOUTS) {
    for (const [suffix, type, ArrayType] of CHANNEL_TYPES) {
      const name = `${channels}${suffix}` as const;
      if (gl[name] !== internalFormat) continue;
      return {
        name,
        format: suffix === '32UI' ? gl[`${format}_INTEGER`] : gl[format],
        type: gl[type],
        ArrayType,
        bytesPerTexel: channels.length * ArrayType.BYTES_PER_ELEMENT,
      };
    }
  }
  return undefined;
}
