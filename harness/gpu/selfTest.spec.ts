import { expect, test } from '@playwright/test';
import { openModulePage } from '../browser/modulePage';

let page;
test.beforeAll(async ({ browser }) => {
  ({ page } = await openModulePage(browser, require.resolve('./gpuPage')));
});
test.afterAll(() => page.close());

/** Creates a device on a strict context with the methods that `createOverrides` returns, and reads back once. */
async function startDevice(createOverrides, argument = undefined) {
  const context = await page.evaluateHandle(() => pageModule.createStrictContext(pageModule.createCanvasContext()));
  const overrides = await context.evaluateHandle(createOverrides, argument);
  return context.evaluate((gl, methods) => {
    const device = pageModule.createDevice({ ...gl, ...methods });
    device.endFrame();
    return device.readback.read();
  }, overrides);
}

const hideExtensions = (gl, names) => ({
  getExtension: (name) => (names.includes(name) ? null : gl.getExtension(name)),
});

const editShaders = (gl, [searchText, replacement]) => ({
  shaderSource: (shader, source) => gl.shaderSource(shader, source.replace(searchText, replacement)),
});

test('passes with either color buffer extension, and fails with neither', async () => {
  const names = ['EXT_color_buffer_float', 'EXT_color_buffer_half_float'];
  for (const name of names) expect(await startDevice(hideExtensions, [name])).toBe(true);
  await expect(startDevice(hideExtensions, names)).rejects.toThrow('are both missing');
});

test('passes on a context whose previous device was disposed', async () => {
  expect(await startDevice((gl) => pageModule.createDevice(gl).dispose())).toBe(true);
});

test('fails on WebGL 1', async () => {
  const result = page.evaluate(() => pageModule.createDevice(document.createElement('canvas').getContext('webgl')));
  await expect(result).rejects.toThrow('the context is not WebGL2');
});

test('fails on an incomplete framebuffer', async () => {
  const result = startDevice((gl) => ({ checkFramebufferStatus: () => gl.FRAMEBUFFER_UNSUPPORTED }));
  await expect(result).rejects.toThrow('R32UI framebuffer is incomplete');
});

test('fails when readPixels returns nothing', async () => {
  await expect(startDevice(() => ({ readPixels: () => {} }))).rejects.toThrow('readPixels returned no data');
});

for (const [fault, subject, ...edit] of [
  ['24-bit integers', 'R32UI target', '* factor;', '* factor & 0xffffffu;'],
  ['an unwritten second attachment', 'second RGBA32UI attachment', 'uvec4(5, 6, 7, 8)', 'uvec4(0)'],
  ['a short mantissa', '32-bit float arithmetic', '+ leastSignificantBit', ''],
  ['a point size limit of 1', 'point coverage', 'gl_PointSize = 8.0', 'gl_PointSize = 1.0'],
  ['a failing vertex texture fetch', 'point coverage', 'texelFetch(rWords, ivec2(gl_VertexID, 0), 0).x', '0u'],
]) {
  test(`fails on a GPU with ${fault}`, async () => {
    await expect(startDevice(editShaders, edit)).rejects.toThrow(`self-test failed: ${subject} must be`);
  });
}
