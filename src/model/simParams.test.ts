import { DEFAULT_SIM_PARAMS, getColorField, simParamsSchema } from './simParams';

test('fills the optional keys, clamps the numbers and drops unknown keys', () => {
  const { tankRotation, termField, dynamicPressure, streamSpeed, ...requiredParams } = DEFAULT_SIM_PARAMS;
  expect(simParamsSchema.assert({ ...requiredParams, gravity: 50, viscosity: 0, stirStrength: -1, extra: 1 })).toEqual({
    ...DEFAULT_SIM_PARAMS,
    gravity: 20,
    viscosity: 1e-6,
    stirStrength: 0,
  });
});

test.each([{ gravity: NaN }, { gravity: '9.81' }, { scene: 'ocean' }, { speed: 2 }, { tilt: 1 }])(
  'rejects %j',
  (changes) => {
    expect(simParamsSchema.allows({ ...DEFAULT_SIM_PARAMS, ...changes })).toBe(false);
  },
);

test('dynamicPressure affects the pressure color mode only', () => {
  expect(getColorField({ colorMode: 'pressure', dynamicPressure: true })).toBe('dynamicPressure');
  expect(getColorField({ colorMode: 'speed', dynamicPressure: true })).toBe('speed');
  expect(getColorField({ colorMode: 'none', dynamicPressure: true })).toBeNull();
});
