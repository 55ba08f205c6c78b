import { Bindings } from './bindings';
import { Pass } from './pass';
import { createUniforms } from './uniforms';

const ATTACHMENT = { handle: {}, isInteger: true };

test.each([
  ['no texture', null],
  ['the texture being drawn', ATTACHMENT],
])('a pass unbinds an unread sampler that the driver keeps and that has %s', (_name, texture) => {
  // Every call succeeds, and every uniform has a location.
  const gl = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn(() => ({}))) });
  const uniforms = createUniforms({ unreadField: 'usampler2D' });
  uniforms.unreadField.texture = texture;
  const fragment = 'uvec4 readField() { return texelFetch(unreadField, ivec2(0), 0); } void main() {}';
  new Pass(new Bindings(gl), { name: 'test', uniforms, fragment }).draw({ framebuffer: {}, textures: [ATTACHMENT] });
  expect(gl.bindTexture.mock.calls).toEqual([[gl.TEXTURE_2D, null]]);
  expect(gl.drawArrays).toHaveBeenCalledTimes(1);
});
