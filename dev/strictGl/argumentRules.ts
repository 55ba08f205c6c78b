import { rejectCalls, type CallHook } from './hooks';

const OFFSET_REASON = 'expo-gl ignores or rejects offset and length arguments; pass a subarray';
const ARRAY_TYPE_REASON = 'expo-gl requires the typed array that matches the method suffix';

function hasSuffixType(values: unknown, method: string): boolean {
  if (method.endsWith('uiv')) return values instanceof Uint32Array;
  return values instanceof (method.endsWith('iv') ? Int32Array : Float32Array);
}

/** Rejects the arguments that WebGL accepts and expo-gl mishandles. */
export function createArgumentRules(gl: WebGL2RenderingContext): CallHook[] {
  const bindingNames = new Set<unknown>([gl.CURRENT_PROGRAM]);
  for (const key in gl) if (key.includes('_BINDING') && !key.startsWith('MAX_')) bindingNames.add(Reflect.get(gl, key));

  return [
    rejectCalls(/^uniform(Matrix)?\d/, 'expo-gl writes a null location to location 0', (args) => !args[0]),
    rejectCalls(/^uniform\d.*v$/, OFFSET_REASON, (args) => args.length > 2),
    rejectCalls(/^(uniformMatrix.*|clearBuffer.*v|buffer(Sub)?Data)$/, OFFSET_REASON, (args) => args.length > 3),
    rejectCalls(/^(tex(Sub)?Image\dD|readPixels)$/, OFFSET_REASON, (args) => typeof args.at(-1) === 'number'),
    rejectCalls(
      /^uniform(Matrix)?\d.*v$/,
      ARRAY_TYPE_REASON,
      (args, method) => !hasSuffixType(args.at(-1), method) && !Array.isArray(args.at(-1)),
    ),
    rejectCalls(/^clearBuffer.*v$/, ARRAY_TYPE_REASON, (args, method) => !hasSuffixType(args[2], method)),
    rejectCalls(/^texSubImage/, 'null pixels corrupt the heap in expo-gl', (args) => args.at(-1) === null),
    rejectCalls(['getParameter'], 'expo-gl cannot query object bindings', ([name]) => bindingNames.has(name)),
    rejectCalls(
      ['getExtension'],
      'expo-gl reports OES_texture_float_linear even where the driver lacks it',
      ([name]) => name === 'OES_texture_float_linear',
    ),
    rejectCalls(
      ['pixelStorei'],
      'expo-gl supports only UNPACK_ALIGNMENT and UNPACK_FLIP_Y_WEBGL',
      ([name]) => name !== gl.UNPACK_ALIGNMENT && name !== gl.UNPACK_FLIP_Y_WEBGL,
    ),
    rejectCalls(
      ['bindBuffer'],
      'expo-gl does not support pixel buffers',
      ([target]) => target === gl.PIXEL_PACK_BUFFER || target === gl.PIXEL_UNPACK_BUFFER,
    ),
    rejectCalls(['drawBuffers'], 'expo-gl requires a plain Array', ([buffers]) => !Array.isArray(buffers)),
    rejectCalls(['drawBuffers', 'readBuffer'], 'BACK is invalid on iOS', (args) => args.flat().includes(gl.BACK)),
    rejectCalls(['activeTexture'], 'phones guarantee 16 texture units', (args) => Number(args[0]) > gl.TEXTURE15),
    rejectCalls(
      ['readPixels'],
      'expo-gl reads only RGBA and UNSIGNED_BYTE, into a Uint8Array of 4 * width * height bytes',
      ([, , width, height, format, type, pixels]) =>
        format !== gl.RGBA ||
        type !== gl.UNSIGNED_BYTE ||
        !(pixels instanceof Uint8Array) ||
        pixels.length !== 4 * Number(width) * Number(height),
    ),
    rejectCalls(
      ['readPixels'],
      'the view is not readable on phones; read an RGBA8 framebuffer',
      () => !gl.isContextLost() && gl.getParameter(gl.READ_FRAMEBUFFER_BINDING) === null,
    ),
  ];
}
