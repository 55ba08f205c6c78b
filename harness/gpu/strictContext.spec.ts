import { expect, test } from '@playwright/test';
import { openModulePage } from '../browser/modulePage';

let page;
test.beforeAll(async ({ browser }) => {
  ({ page } = await openModulePage(browser, require.resolve('./gpuPage')));
});
test.afterAll(() => page.close());

/** Calls `runCalls` in the page, with a new strict context that has drawn `pass` into the RGBA8 `target`. */
async function runOnStrictContext(runCalls, argument = undefined) {
  const fixture = await page.evaluateHandle(() => {
    const browserContext = pageModule.createCanvasContext();
    const gl = pageModule.createStrictContext(browserContext);
    const resources = new pageModule.Resources(gl);
    const target = resources.createTarget(1, 1, 'RGBA8');
    const fragment = 'out vec4 color; void main() { color = vec4(1, 0, 0, 1); }';
    const pass = resources.createPass({ name: 'red', uniforms: {}, fragment });
    const program = pass.compile();
    pass.draw(target);
    const readPixel = () => {
      const pixel = new Uint8Array(4);
      gl.readPixels(0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, pixel);
      return [...pixel];
    };
    return { browserContext, gl, resources, target, pass, program, readPixel };
  });
  try {
    return await fixture.evaluate(runCalls, argument);
  } finally {
    await fixture.evaluate(({ browserContext }) => browserContext.getExtension('WEBGL_lose_context')?.loseContext());
  }
}

const REJECTED_CALLS = [
  ['fenceSync: not implemented', ({ gl }) => gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0)],
  ['getTexParameter: not implemented', ({ gl }) => gl.getTexParameter(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER)],
  ['invalidateFramebuffer: has no effect', ({ gl }) => gl.invalidateFramebuffer(gl.FRAMEBUFFER, [])],
  ['finish: expo-gl neither submits', ({ gl }) => gl.finish()],
  ['isContextLost: expo-gl returns a constant', ({ gl }) => gl.isContextLost()],
  ['vertexAttrib2fv: expo-gl ignores index', ({ gl }) => gl.vertexAttrib2fv(1, [0, 0])],
  ['null location', ({ gl }) => gl.uniform1f(null, 1)],
  ['uniform1fv: expo-gl ignores or rejects offset', ({ gl }) => gl.uniform1fv({}, new Float32Array(2), 1)],
  ['uniform1fv: expo-gl requires the typed array', ({ gl }) => gl.uniform1fv({}, new Float64Array(1))],
  ['clearBufferfv: expo-gl requires the typed array', ({ gl }) => gl.clearBufferfv(gl.COLOR, 0, [0, 0, 0, 0])],
  ['null pixels', ({ gl }) => gl.texSubImage2D(gl.TEXTURE_2D, 0, 0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, null)],
  [
    'texSubImage2D: expo-gl ignores or rejects offset',
    ({ gl }) => gl.texSubImage2D(gl.TEXTURE_2D, 0, 0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, new Uint8Array(8), 4),
  ],
  ['cannot query object bindings', ({ gl }) => gl.getParameter(gl.FRAMEBUFFER_BINDING)],
  ['pixelStorei: expo-gl supports only', ({ gl }) => gl.pixelStorei(gl.PACK_ALIGNMENT, 1)],
  ['pixel buffers', ({ gl }) => gl.bindBuffer(gl.PIXEL_PACK_BUFFER, gl.createBuffer())],
  ['BACK is invalid', ({ gl }) => gl.drawBuffers([gl.BACK])],
  ['16 texture units', ({ gl }) => gl.activeTexture(gl.TEXTURE16)],
  ['OES_texture_float_linear', ({ gl }) => gl.getExtension('OES_texture_float_linear')],
  ['reads only RGBA', ({ gl }) => gl.readPixels(0, 0, 1, 1, gl.RGBA_INTEGER, gl.UNSIGNED_INT, new Uint32Array(4))],
  ['4 * width * height bytes', ({ gl }) => gl.readPixels(0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, new Uint8Array(8))],
  ['the view is not readable', ({ gl, readPixel }) => [gl.bindFramebuffer(gl.FRAMEBUFFER, null), readPixel()]],
  ['iOS cannot render to R32F', ({ resources }) => resources.createTarget(1, 1, 'R32F')],
  ['iOS cannot render to RGBA32F', ({ gl }) => gl.renderbufferStorage(gl.RENDERBUFFER, gl.RGBA32F, 1, 1)],
  ['below 4, received 4', ({ resources }) => resources.createTarget(1, 1, 'R8', 'R8', 'R8', 'R8', 'R8')],
  ['32 bytes, received 36', ({ resources }) => resources.createTarget(1, 1, 'RGBA32UI', 'RGBA32UI', 'R32UI')],
  ['readPixels: second blocking call', ({ readPixel }) => [readPixel(), readPixel()]],
  ['getParameter: second blocking call', ({ gl, readPixel }) => [readPixel(), gl.getParameter(gl.VIEWPORT)]],
  [
    'getUniformLocation: second blocking call',
    ({ gl, program, readPixel }) => [readPixel(), gl.getUniformLocation(program, 'name')],
  ],
  [
    'checkFramebufferStatus: second blocking call',
    ({ gl, readPixel }) => [readPixel(), gl.checkFramebufferStatus(gl.FRAMEBUFFER)],
  ],
  ['SCISSOR_TEST clips the view', ({ gl }) => [gl.enable(gl.SCISSOR_TEST), gl.endFrameEXP()]],
  ['endFrameEXP: an earlier call raised INVALID_ENUM', ({ gl }) => [gl.enable(0), gl.endFrameEXP()]],
  ['readPixels: an earlier call raised INVALID_VALUE', ({ gl, readPixel }) => [gl.viewport(0, 0, -1, 1), readPixel()]],
];

for (const [expectedMessage, runCalls] of REJECTED_CALLS) {
  test(`throws "${String(expectedMessage)}"`, async () => {
    await expect(runOnStrictContext(runCalls)).rejects.toThrow(expectedMessage);
  });
}

const REJECTED_SHADER_EDITS = [
  ['lacks "precision highp int;"', 'precision highp int;', ''],
  ['lacks "precision highp sampler3D;"', 'void', 'uniform sampler3D volume; void'],
  ['mediump has 16 bits', 'void', 'mediump float value; void'],
  ['struct members', 'void', 'struct Ray { vec3 origin; }; void'],
  ['texelFetchOffset fails', '{}', '{ texelFetchOffset(source, ivec2(0), 0, ivec2(1)); }'],
  ['isnan fails', '{}', '{ isnan(0.0); }'],
  ['non-ASCII character ²', '{}', '{} // m/s²'],
];

for (const [expectedMessage, ...edit] of REJECTED_SHADER_EDITS) {
  test(`rejects a shader with "${expectedMessage}"`, async () => {
    const setShaderSource = ({ gl }, [searchText, replacement]) => {
      const source = pageModule.assembleShader('void main() {}', {}).replace(searchText, replacement);
      gl.shaderSource(gl.createShader(gl.FRAGMENT_SHADER), source);
    };
    await expect(runOnStrictContext(setShaderSource, edit)).rejects.toThrow(expectedMessage);
  });
}

test('fills a new texture with garbage', async () => {
  const pixel = await runOnStrictContext(({ gl, readPixel }) => {
    pageModule.allocateTarget(gl, 3, 3, ['RGBA8']);
    return readPixel();
  });
  expect(pixel).toEqual([255, 255, 255, 255]);
});

test('allows one readback per frame, and the set-up queries of a new program and framebuffer', async () => {
  const pixels = await runOnStrictContext(async ({ gl, resources, pass, readPixel }) => {
    const firstPixel = readPixel();
    const target = resources.createTarget(1, 1, 'RGBA8');
    gl.checkFramebufferStatus(gl.FRAMEBUFFER);
    resources.createPass(pass.definition).draw(target);
    gl.endFrameEXP();
    const secondPixel = readPixel();
    await new Promise((resolve) => setTimeout(resolve));
    return [firstPixel, secondPixel, readPixel()];
  });
  expect(pixels).toEqual(Array(3).fill([255, 0, 0, 255]));
});

test('has no canvas, keeps its first drawing buffer size, and reads nothing after a context loss', async () => {
  const result = await runOnStrictContext(({ gl, browserContext, readPixel }) => {
    browserContext.canvas.width = 8;
    browserContext.getExtension('WEBGL_lose_context').loseContext();
    return { hasCanvas: 'canvas' in gl, width: gl.drawingBufferWidth, pixel: readPixel() };
  });
  expect(result).toEqual({ hasCanvas: false, width: 1, pixel: [0, 0, 0, 0] });
});
