/** Creates a WebGL2 context on a detached canvas of the given size in pixels. Runs in the page. */
export function createCanvasContext(width = 1, height = 1): WebGL2RenderingContext {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const gl = canvas.getContext('webgl2', { antialias: false, depth: false });
  if (!gl) throw new Error('Chromium has no WebGL2; a machine without a GPU needs Mesa (EGL, GLES and llvmpipe)');
  return gl;
}
