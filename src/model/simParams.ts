import { type } from 'arktype';
import { TERM_KEYS, type ScalarField, type ValueRange } from './measurements';
import { DEFAULT_PHYSICS, DEFAULT_STREAM_SPEED, EARTH_GRAVITY, TANK_SIZE } from './physics';
import { AXES } from './sceneDefinition';
import { SCENE_IDS } from './sceneId';
import type { Slice } from './slice';
import { clampNumber } from './vector';

export const COLOR_MODES = ['none', 'speed', 'pressure', 'vorticity'] as const;
export const TERM_FIELDS = ['none', ...TERM_KEYS] as const;
export const SLICE_AXES = ['none', ...AXES] as const;
const DEFAULT_SLICE_POSITION = TANK_SIZE / 2;

export const PARAM_RANGES = {
  gravity: { min: 0, max: 20 },
  viscosity: { min: 1e-6, max: 1e-2 },
  stirStrength: { min: 0, max: 1 },
  tankRotation: { min: -180, max: 180 },
  streamSpeed: { min: 0, max: 2 },
} as const satisfies Record<string, ValueRange>;
export type RangedParamKey = keyof typeof PARAM_RANGES;

function clampParam(key: RangedParamKey, value: number): number {
  return clampNumber(value, PARAM_RANGES[key].min, PARAM_RANGES[key].max);
}

/** Clamps the numbers and drops unknown keys. A key added after the first release must have a default. */
export const simParamsSchema = type({
  '+': 'delete',
  scene: type.enumerated(...SCENE_IDS),
  /** m/s². */
  gravity: type.number.pipe((value) => clampParam('gravity', value)),
  /** Kinematic viscosity in m²/s. */
  viscosity: type.number.pipe((value) => clampParam('viscosity', value)),
  stirStrength: type.number.pipe((value) => clampParam('stirStrength', value)),
  tilt: 'boolean',
  colorMode: type.enumerated(...COLOR_MODES),
  showVel: 'boolean',
  showPress: 'boolean',
  tracers: 'boolean',
  pressureOn: 'boolean',
  speed: '1 | 0.5',
  /** Clockwise rotation of the tank on the screen, in degrees. */
  tankRotation: type.number.pipe((value) => clampParam('tankRotation', value)).default(0),
  /** The term that is drawn as an arrow field. */
  termField: type.enumerated(...TERM_FIELDS).default('none'),
  /** The `pressure` color mode omits the hydrostatic part. */
  dynamicPressure: 'boolean = false',
  /** m/s. Applies to a scene with an inflow. */
  streamSpeed: type.number.pipe((value) => clampParam('streamSpeed', value)).default(DEFAULT_STREAM_SPEED),
  /** The normal of the cutting plane. */
  sliceAxis: type.enumerated(...SLICE_AXES).default('none'),
  /** The plane's coordinate on `sliceAxis`, in m. */
  slicePosition: type.number.pipe((value) => clampNumber(value, 0, TANK_SIZE)).default(DEFAULT_SLICE_POSITION),
});

export type SimParams = Readonly<typeof simParamsSchema.infer>;

export const DEFAULT_SIM_PARAMS: SimParams = {
  scene: 'dam',
  gravity: EARTH_GRAVITY,
  viscosity: DEFAULT_PHYSICS.viscosity,
  stirStrength: DEFAULT_PHYSICS.stirStrength,
  tilt: false,
  colorMode: 'none',
  showVel: false,
  showPress: false,
  tracers: false,
  pressureOn: true,
  speed: 1,
  tankRotation: 0,
  termField: 'none',
  dynamicPressure: false,
  streamSpeed: DEFAULT_STREAM_SPEED,
  sliceAxis: 'none',
  slicePosition: DEFAULT_SLICE_POSITION,
};

export function getSlice({ sliceAxis, slicePosition }: SimParams): Slice | null {
  return sliceAxis === 'none' ? null : { axis: sliceAxis, position: slicePosition };
}

/** The field that colors the water, or null for plain water. */
export function getColorField(params: Pick<SimParams, 'colorMode' | 'dynamicPressure'>): ScalarField | null {
  if (params.colorMode === 'none') return null;
  return params.colorMode === 'pressure' && params.dynamicPressure ? 'dynamicPressure' : params.colorMode;
}
