import * as fc from 'fast-check';
import { clampCamera, DEFAULT_CAMERA, MAX_ZOOM } from './camera';
import { parseLabLink } from './labLink';
import { SCENE_IDS } from './sceneId';
import { COLOR_MODES, DEFAULT_SIM_PARAMS, PARAM_RANGES, simParamsSchema, SLICE_AXES, TERM_FIELDS } from './simParams';

test('clamps parameters and camera', () => {
  expect(parseLabLink({ scene: ' Sphere', gravity: '99', viscosity: '1e-3', cameraZoom: '40' })).toEqual({
    params: { scene: 'sphere', gravity: 20, viscosity: 1e-3 },
    camera: { ...DEFAULT_CAMERA, zoom: MAX_ZOOM },
    invalidKeys: [],
  });
});

test('names each invalid key and keeps the valid ones', () => {
  expect(
    parseLabLink({ scene: 'ocean', gravity: '1,62', viscosity: '', tilt: 'maybe', speed: '2', cameraYaw: 'NaN' }),
  ).toEqual({
    params: { gravity: 1.62 },
    camera: DEFAULT_CAMERA,
    invalidKeys: ['scene', 'viscosity', 'tilt', 'speed', 'cameraYaw'],
  });
});

test('ignores unknown keys and takes the last value of a repeated key', () => {
  expect(parseLabLink({ utm_source: 'class' })).toBeNull();
  expect(parseLabLink({ gravity: ['1', '2'] })?.params).toEqual({ gravity: 2 });
});

test('round-trips every SimParams value', async () => {
  const paramsArbitrary = fc.record({
    ...Object.fromEntries(Object.keys(DEFAULT_SIM_PARAMS).map((key) => [key, fc.boolean()])),
    ...Object.fromEntries(
      Object.entries(PARAM_RANGES).map(([key, range]) => [
        key,
        fc.double({ ...range, noNaN: true }).map((value) => value + 0),
      ]),
    ),
    scene: fc.constantFrom(...SCENE_IDS),
    colorMode: fc.constantFrom(...COLOR_MODES),
    termField: fc.constantFrom(...TERM_FIELDS),
    sliceAxis: fc.constantFrom(...SLICE_AXES),
    slicePosition: fc.double({ min: 0, max: 1, noNaN: true }),
    speed: fc.constantFrom(1, 0.5),
  });
  await fc.assert(
    fc.property(paramsArbitrary, (params) => {
      const query = Object.fromEntries(Object.entries(params).map(([key, value]) => [key, String(value)]));
      expect(parseLabLink(query)?.params).toEqual(params);
    }),
    { seed: 3 },
  );
});

test('any query gives valid parameters and a valid camera', async () => {
  const keyArbitrary = fc.constantFrom(...Object.keys(DEFAULT_SIM_PARAMS), 'cameraYaw', 'cameraPitch', 'cameraZoom');
  await fc.assert(
    fc.property(
      fc.dictionary(keyArbitrary, fc.oneof(fc.string(), fc.double().map(String)), { minKeys: 1 }),
      (query) => {
        const link = parseLabLink(query)!;
        const params = { ...DEFAULT_SIM_PARAMS, ...link.params };
        expect(simParamsSchema.assert(params)).toEqual(params);
        expect(clampCamera(link.camera)).toEqual(link.camera);
      },
    ),
    { seed: 4 },
  );
});
