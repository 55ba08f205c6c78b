import { StrictGlError, type CallHook } from './hooks';
import { describeFormat, type FormatDescription } from './textureFormats';

/** Limits of the Apple A8 GPU. */
const MAX_ATTACHMENT_COUNT = 4;
const MAX_BYTES_PER_PIXEL = 32;
/** Repeated, this byte is NaN as a 16-bit or 32-bit float, and 1 as a normalized value. */
const GARBAGE_BYTE = 0xff;
const MAX_UNPACK_ALIGNMENT = 8;

type AllocationArguments = readonly [
  target: GLenum,
  levelOrLevelCount: number,
  internalFormat: GLenum,
  width: number,
  height: number,
  depth: number,
];

function fillWithGarbage(
  gl: WebGL2RenderingContext,
  method: string,
  [target, levelOrLevelCount, , width, height, depth]: AllocationArguments,
  { format, type, ArrayType, bytesPerTexel }: FormatDescription,
): void {
  const isVolume = method.endsWith('3D');
  const level = method.startsWith('texStorage') ? 0 : levelOrLevelCount;
  const byteCount = (width * bytesPerTexel + MAX_UNPACK_ALIGNMENT) * height * (isVolume ? depth : 1);
  const pixels = new ArrayType(new Uint8Array(byteCount).fill(GARBAGE_BYTE).buffer);
  if (isVolume) gl.texSubImage3D(target, level, 0, 0, 0, width, height, depth, format, type, pixels);
  else gl.texSubImage2D(target, level, 0, 0, width, height, format, type, pixels);
}

function assertRenderable(method: string, description: FormatDescription | undefined): void {
  if (description?.name.endsWith('32F')) throw new StrictGlError(method, `iOS cannot render to ${description.name}`);
}

/** Fills new textures with garbage, as expo-gl does not zero them, and rejects the render targets that phones lack. */
export function createTextureRules(gl: WebGL2RenderingContext): CallHook[] {
  const textureFormats = new WeakMap<WebGLTexture, FormatDescription>();
  const attachmentSizes = new WeakMap<WebGLFramebuffer, number[]>();

  const allocationRule: CallHook = {
    methods: /^tex(Storage|Image)\dD$/,
    after: (args, method) => {
      const [target, , internalFormat] = args as AllocationArguments;
      const description = describeFormat(gl, internalFormat);
      if (!description) throw new StrictGlError(method, `unsupported internalformat 0x${internalFormat.toString(16)}`);
      const texture = gl.getParameter(gl.TEXTURE_BINDING_2D) as WebGLTexture | null;
      if (texture && target === gl.TEXTURE_2D) textureFormats.set(texture, description);
      const isUninitialized = method.startsWith('texStorage') || args.at(-1) === null;
      if (isUninitialized) fillWithGarbage(gl, method, args as AllocationArguments, description);
    },
  };

  const attachmentRule: CallHook = {
    methods: ['framebufferTexture2D'],
    before: ([, attachment, , texture], method) => {
      const description = textureFormats.get(texture as WebGLTexture);
      assertRenderable(method, description);
      const index = Number(attachment) - gl.COLOR_ATTACHMENT0;
      if (index >= MAX_ATTACHMENT_COUNT) {
        throw new StrictGlError(method, `attachment index must be below ${MAX_ATTACHMENT_COUNT}, received ${index}`);
      }
      const framebuffer = gl.getParameter(gl.FRAMEBUFFER_BINDING) as WebGLFramebuffer | null;
      if (!framebuffer) return;
      const sizes = attachmentSizes.get(framebuffer) ?? [];
      sizes[index] = description?.bytesPerTexel ?? 0;
      attachmentSizes.set(framebuffer, sizes);
      const byteCount = sizes.reduce((sum, size) => sum + size);
      if (byteCount > MAX_BYTES_PER_PIXEL) {
        throw new StrictGlError(
          method,
          `a pixel must have at most ${MAX_BYTES_PER_PIXEL} bytes, received ${byteCount}`,
        );
      }
    },
  };

  const renderbufferRule: CallHook = {
    methods: ['renderbufferStorage'],
    before: ([, internalFormat], method) => assertRenderable(method, describeFormat(gl, internalFormat)),
  };

  return [allocationRule, attachmentRule, renderbufferRule];
}
