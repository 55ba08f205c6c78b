// Runs in the browser page: the modules that the tests in this directory call.
export { createStrictContext } from '../../dev/strictGl/createStrictContext';
export { createDevice } from '../../src/engine/gpu/device';
export { assembleShader } from '../../src/engine/gpu/glsl';
export { Resources } from '../../src/engine/gpu/resources';
export { allocateTarget } from '../../src/engine/gpu/target';
export { createCanvasContext } from '../browser/canvasContext';
