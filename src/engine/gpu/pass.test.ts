import { Bindings } from './bindings';
import { Pass } from './pass';
import { createUniforms } from './uniforms';

test('a pass draws when the driver keeps an unread sampler that has no texture', () => {
  // Every call succeeds, and every uniform has a location.
  const gl = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn(() => ({}))) });
  const uniforms = createUniforms({ unreadField: 'usampler2D' });
  const fragment = 'uvec4 readField() { return texelFetch(unreadField, ivec2(0), 0); } void main() {}';
  new Pass(new Bindings(gl), { name: 'test', uniforms, fragment }).draw({ framebuffer: null });
  expect(gl.bindTexture.mock.calls).toEqual([[gl.TEXTURE_2D, null]]);
  expect(gl.drawArrays).toHaveBeenCalledTimes(1);
});
