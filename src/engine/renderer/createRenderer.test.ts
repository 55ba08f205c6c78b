import { SCENES } from '../../content/scenes';
import { DEFAULT_CAMERA, MAX_ZOOM } from '../../model/camera';
import { DEFAULT_PHYSICS } from '../../model/physics';
import { createRenderer } from './createRenderer';
import { MAX_RENDER_SCALE, MIN_RENDER_SCALE, PLAIN_DISPLAY } from './rendererTypes';

const BYTES_PER_TEXEL = { RG8: 2, RGBA8: 4, RG16F: 4, RGBA16F: 8, RGBA32UI: 16 };
const DISPLAY = {
  ...PLAIN_DISPLAY,
  tracers: true,
  velocityArrows: true,
  colorField: { field: 'speed', min: 0, max: 1 },
};

/** A renderer at 64³, on a device that only records its live render targets. */
function createRecordingRenderer() {
  const targets = new Set();
  const device = {
    createTarget: (width, height, ...formats) => {
      const target = { width, height, formats, textures: [] };
      targets.add(target);
      return target;
    },
    deleteTarget: (target) => targets.delete(target),
    clearTarget: jest.fn(),
    createPass: () => ({ draw: jest.fn() }),
    readback: { createChannel: () => ({ copyFrom: jest.fn(), dispose: jest.fn() }) },
  };
  const shaderModule = { glsl: '', uniforms: {} };
  const renderer = createRenderer(device, { gridSize: 64, fields: shaderModule, terms: shaderModule });
  const createView = () =>
    renderer.createView({
      definition: SCENES.sphere,
      parameters: DEFAULT_PHYSICS,
      clock: { time: 0, stepCount: 0, timeStep: 1 / 60 },
      issuedStepCount: 0,
      resetCount: 1,
      bindFields: jest.fn(),
    });
  const sumMebibytes = () =>
    [...targets]
      .flatMap(({ width, height, formats }) => formats.map((format) => width * height * BYTES_PER_TEXEL[format]))
      .reduce((sum, byteCount) => Number(sum) + byteCount / 2 ** 20, 0);
  return { targets, createView, sumMebibytes };
}

function drawView(view, width, height, zoom, renderScale) {
  view.draw({
    viewport: { x: 0, y: 0, width: 3 * width, height: 3 * height },
    pixelRatio: 3,
    frame: { x: 0, y: 0, width, height },
    camera: { ...DEFAULT_CAMERA, zoom },
    renderScale,
    display: DISPLAY,
  });
}

test.each([
  [1, 7.5],
  [MAX_ZOOM, 12],
])('a phone view at zoom %d and full quality needs less than %d MiB', (zoom, limit) => {
  const { createView, sumMebibytes } = createRecordingRenderer();
  drawView(createView(), 390, 844, zoom, MAX_RENDER_SCALE);
  expect(sumMebibytes()).toBeLessThan(limit);
});

test('resizing and disposing a view release its targets', () => {
  const { createView, sumMebibytes } = createRecordingRenderer();
  const sharedSize = sumMebibytes();
  const view = createView();
  drawView(view, 390, 844, 1, 1);
  const viewSize = sumMebibytes();
  drawView(view, 800, 600, 2, MIN_RENDER_SCALE);
  drawView(view, 390, 844, 1, 1);
  expect(sumMebibytes()).toBe(viewSize);
  view.dispose();
  expect(sumMebibytes()).toBe(sharedSize);
});

test.each([
  [3840, 2160],
  [5000, 400],
  [1, 1],
  [0, 0],
])('every target of a view of %d by %d points has a size that OpenGL ES 3.0 guarantees', (width, height) => {
  const { targets, createView } = createRecordingRenderer();
  drawView(createView(), width, height, MAX_ZOOM, MAX_RENDER_SCALE);
  const sides = [...targets].flatMap((target) => [target.width, target.height]);
  expect(sides.filter((side) => !(Number.isInteger(side) && side >= 1 && side <= 2048))).toEqual([]);
});
