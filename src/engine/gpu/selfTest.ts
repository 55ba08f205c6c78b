import { Readback } from './readback';
import { Resources } from './resources';
import type { RenderTarget, TargetFormats } from './target';
import { createUniforms } from './uniforms';

/** Odd and above 2³¹, so its multiples exercise all 32 bits. */
const PATTERN_FACTOR = 0x9e3779b1;
const POINT_SIZE = 8;

const PATTERN_FRAGMENT = /* glsl */ `
layout(location = 0) out uvec4 firstWords;
layout(location = 1) out uvec4 secondWords;
void main() {
  // gl_FragCoord prevents constant folding; its integer part is 0.
  uint factor = ${PATTERN_FACTOR}u + uint(gl_FragCoord.x);
  firstWords = uvec4(1, 2, 3, 4) * factor;
  secondWords = uvec4(5, 6, 7, 8) * factor;
}`;

const HALF_FLOAT_FRAGMENT = /* glsl */ `
out vec4 color;
void main() {
  color = vec4(-2.5);
}`;

/** Covers the right half of the target if the vertex stage reads the pattern intact, and the left half otherwise. */
const POINT_VERTEX = /* glsl */ `
void main() {
  bool isIntact = texelFetch(rWords, ivec2(gl_VertexID, 0), 0).x == ${PATTERN_FACTOR}u;
  gl_Position = vec4(isIntact ? 0.5 : -0.5, 0.0, 0.0, 1.0);
  gl_PointSize = ${POINT_SIZE}.0;
}`;

const POINT_FRAGMENT = /* glsl */ `
out uvec4 words;
void main() {
  words = uvec4(1);
}`;

/** Writes one texel per entry of EXPECTED_WORDS. */
const GATHER_FRAGMENT = /* glsl */ `
out uvec4 words;
uint countCoverage(int firstColumn) {
  uint count = 0u;
  for (int index = 0; index < ${POINT_SIZE ** 2}; index++) {
    count += texelFetch(coverage, ivec2(firstColumn + index % ${POINT_SIZE}, index / ${POINT_SIZE}), 0).x;
  }
  return count;
}
void main() {
  int index = int(gl_FragCoord.x);
  float leastSignificantBit = floor(gl_FragCoord.y + 1.0) / 8388608.0;
  if (index == 0) words = uvec4(texelFetch(rWords, ivec2(0), 0).x, 0, 0, 0);
  else if (index == 1) words = uvec4(texelFetch(rgWords, ivec2(0), 0).xy, 0, 0);
  else if (index == 2) words = texelFetch(firstAttachment, ivec2(0), 0);
  else if (index == 3) words = texelFetch(secondAttachment, ivec2(0), 0);
  else if (index == 4) words = uvec4(floatBitsToUint(1.0 + leastSignificantBit), 0, 0, 0);
  else if (index == 5) words = uvec4(floatBitsToUint(texelFetch(halfFloats, ivec2(0), 0).x), 0, 0, 0);
  else words = uvec4(countCoverage(0), countCoverage(${POINT_SIZE}), 0, 0);
}`;

const PATTERN = Array.from({ length: 8 }, (_, index) => Math.imul(index + 1, PATTERN_FACTOR) >>> 0);

const EXPECTED_WORDS = Object.entries({
  'R32UI target': PATTERN.slice(0, 1),
  'RG32UI target': PATTERN.slice(0, 2),
  'first RGBA32UI attachment': PATTERN.slice(0, 4),
  'second RGBA32UI attachment': PATTERN.slice(4),
  '32-bit float arithmetic': [0x3f800001], // 1 + 2⁻²³
  'RGBA16F target': [0xc0200000], // −2.5
  'point coverage': [0, POINT_SIZE ** 2],
});

function drawResults(resources: Resources): RenderTarget {
  const { gl } = resources;
  const createCompleteTarget = (width: number, height: number, ...formats: TargetFormats): RenderTarget => {
    const target = resources.createTarget(width, height, ...formats);
    const status = gl.checkFramebufferStatus(gl.FRAMEBUFFER);
    if (status === gl.FRAMEBUFFER_COMPLETE) return target;
    throw new Error(`self-test failed: ${formats.join(' + ')} framebuffer is incomplete, status ${status}`);
  };
  const rTarget = createCompleteTarget(1, 1, 'R32UI');
  const rgTarget = createCompleteTarget(1, 1, 'RG32UI');
  const pairTarget = createCompleteTarget(1, 1, 'RGBA32UI', 'RGBA32UI');
  const halfFloatTarget = createCompleteTarget(1, 1, 'RGBA16F');
  const pointTarget = createCompleteTarget(2 * POINT_SIZE, POINT_SIZE, 'R32UI');
  const resultTarget = createCompleteTarget(EXPECTED_WORDS.length, 1, 'RGBA32UI');

  const uniforms = createUniforms({
    rWords: 'usampler2D',
    rgWords: 'usampler2D',
    firstAttachment: 'usampler2D',
    secondAttachment: 'usampler2D',
    halfFloats: 'sampler2D',
    coverage: 'usampler2D',
  });
  uniforms.rWords.texture = rTarget.texture;
  uniforms.rgWords.texture = rgTarget.texture;
  uniforms.firstAttachment.texture = pairTarget.texture;
  uniforms.secondAttachment.texture = pairTarget.textures[1] ?? null;
  uniforms.halfFloats.texture = halfFloatTarget.texture;
  uniforms.coverage.texture = pointTarget.texture;

  const patternPass = resources.createPass({ name: 'selfTestPattern', uniforms, fragment: PATTERN_FRAGMENT });
  for (const target of [rTarget, rgTarget, pairTarget]) patternPass.draw(target);
  resources.createPass({ name: 'selfTestHalfFloat', uniforms, fragment: HALF_FLOAT_FRAGMENT }).draw(halfFloatTarget);
  resources
    .createPass({
      name: 'selfTestPoint',
      uniforms,
      vertex: POINT_VERTEX,
      fragment: POINT_FRAGMENT,
      primitive: 'POINTS',
    })
    .draw(pointTarget, 1);
  resources.createPass({ name: 'selfTestGather', uniforms, fragment: GATHER_FRAGMENT }).draw(resultTarget);
  return resultTarget;
}

function verifyResults(resources: Resources, results: RenderTarget): void {
  const readback = new Readback(resources);
  const channel = readback.createChannel(results.width);
  channel.copyFrom(results.texture);
  if (!readback.read()) throw new Error('self-test failed: readPixels returned no data');
  const { buffer, byteOffset } = channel.values;
  EXPECTED_WORDS.forEach(([subject, expectedWords], index) => {
    const expected = expectedWords.join();
    const received = new Uint32Array(buffer, byteOffset + 16 * index, expectedWords.length).join();
    if (received !== expected)
      throw new Error(`self-test failed: ${subject} must be ${expected}, received ${received}`);
  });
}

/** Throws unless `gl` has every capability that the engine relies on. Makes one readback, and leaves no GL object. */
export function runSelfTest(gl: WebGL2RenderingContext): void {
  if (typeof gl.texStorage2D !== 'function') throw new Error('self-test failed: the context is not WebGL2');
  if (!gl.getExtension('EXT_color_buffer_float') && !gl.getExtension('EXT_color_buffer_half_float')) {
    throw new Error('self-test failed: EXT_color_buffer_float and EXT_color_buffer_half_float are both missing');
  }
  const resources = new Resources(gl);
  try {
    verifyResults(resources, drawResults(resources));
  } finally {
    resources.dispose();
  }
}
