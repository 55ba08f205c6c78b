import type { Pass } from './pass';
import type { Resources } from './resources';
import type { RenderTarget, Texture } from './target';
import { createUniforms } from './uniforms';

/** One RGBA8 texel holds one float, so the whole readback is 4,096 bytes. */
const ROW_LENGTH = 16;
const ROW_COUNT = 64;
/** Fills row 0. A failed read yields zeros or leaves the array unchanged. */
const SENTINEL = 0xa5c3961e;

const ENCODE_FRAGMENT = /* glsl */ `
out vec4 bytes;
void main() {
  ivec2 texel = ivec2(gl_FragCoord.xy);
  int index = texel.x + ${ROW_LENGTH} * (texel.y - int(firstRow));
  int column = min(index >> 2, textureSize(source, 0).x - 1);
  uvec4 words = texelFetch(source, ivec2(column, 0), 0);
  uvec2 pair = (index & 2) == 0 ? words.xy : words.zw;
  uint word = (index & 1) == 0 ? pair.x : pair.y;
  bytes = vec4((uvec4(word) >> uvec4(0, 8, 16, 24)) & 255u) / 255.0;
}`;

const SENTINEL_FRAGMENT = /* glsl */ `
out vec4 bytes;
void main() {
  bytes = vec4((uvec4(${SENTINEL}u) >> uvec4(0, 8, 16, 24)) & 255u) / 255.0;
}`;

/** A reserved part of the readback. */
export interface ReadbackChannel {
  /** Four floats per source texel, as of the last `Readback.read`. */
  readonly values: Float32Array;
  /** Queues a copy of row 0 of `source`, an RGBA32UI texture of float bit patterns. */
  copyFrom(source: Texture): void;
  dispose(): void;
}

/** Gathers every value that JavaScript needs from the GPU, so that a frame makes one blocking call. */
export class Readback {
  private readonly bytes = new Uint8Array(4 * ROW_LENGTH * ROW_COUNT);
  private readonly words = new Uint32Array(this.bytes.buffer);
  private readonly isRowFree = Array.from({ length: ROW_COUNT }, (_, row) => row > 0);
  private readonly uniforms = createUniforms({ source: 'usampler2D', firstRow: 'float' });
  private readonly target: RenderTarget;
  private readonly encodePass: Pass;

  constructor(private readonly resources: Resources) {
    this.target = resources.createTarget(ROW_LENGTH, ROW_COUNT, 'RGBA8');
    this.encodePass = resources.createPass({ name: 'readback', uniforms: this.uniforms, fragment: ENCODE_FRAGMENT });
    resources
      .createPass({ name: 'sentinel', uniforms: {}, fragment: SENTINEL_FRAGMENT })
      .draw({ ...this.target, height: 1 });
  }

  createChannel(texelCount: number): ReadbackChannel {
    const { isRowFree, uniforms } = this;
    const rowCount = Math.ceil((4 * texelCount) / ROW_LENGTH);
    const firstRow = isRowFree.findIndex(
      (_, row) => row + rowCount <= ROW_COUNT && isRowFree.slice(row, row + rowCount).every(Boolean),
    );
    if (firstRow < 0) throw new Error(`readback has no free range for texelCount ${texelCount}`);
    isRowFree.fill(false, firstRow, firstRow + rowCount);
    const region = { ...this.target, y: firstRow, height: rowCount };
    return {
      values: new Float32Array(this.bytes.buffer, 4 * ROW_LENGTH * firstRow, 4 * texelCount),
      copyFrom: (source) => {
        uniforms.source.texture = source;
        uniforms.firstRow.setScalar(firstRow);
        this.encodePass.draw(region);
      },
      dispose: () => {
        isRowFree.fill(true, firstRow, firstRow + rowCount);
      },
    };
  }

  /** Blocks until the GPU has run every queued call, and updates all channels. False when the context is lost. */
  read(): boolean {
    const { gl, bindings } = this.resources;
    this.words[0] = 0;
    bindings.bindRegion(this.target);
    gl.readPixels(0, 0, ROW_LENGTH, ROW_COUNT, gl.RGBA, gl.UNSIGNED_BYTE, this.bytes);
    return this.words[0] === SENTINEL;
  }
}
