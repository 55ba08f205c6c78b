import { type, type Traversal, type Type } from 'arktype';
import type { ValueRange } from '../../src/model/measurements';
import { TANK_SIZE } from '../../src/model/physics';
import { PARAM_RANGES } from '../../src/model/simParams';
import { computeLength, type Vec3 } from '../../src/model/vector';

/** Simulated seconds. */
const MAX_TIME = 600;
/** Largest prescribed speed in m/s. The step count grows in proportion to speed. */
export const MAX_SPEED = 10;
/** Largest length of `events`, `commands` and `sampleTimes`. */
export const MAX_LIST_LENGTH = 10_000;
/** Admits a vector of the largest length whose components are rounded to three digits. */
const ROUNDING_FACTOR = 1.005;

/** Records an error for the value at `relativePath` below the current key. */
export function rejectValue(
  traversal: Traversal,
  relativePath: (string | number)[],
  expected: string,
  data: unknown,
): false {
  return traversal.reject({ relativePath, expected, data });
}

export function createRangeSchema({ min, max }: ValueRange): Type<number> {
  return type.number.atLeast(min).atMost(max);
}

export function createPointSchema(range: ValueRange): Type<Vec3> {
  const coordinate = createRangeSchema(range);
  return type([coordinate, coordinate, coordinate]).readonly();
}

export function createVectorSchema(maxLength: number, unit: string): Type<Vec3> {
  return type(['number', 'number', 'number'])
    .readonly()
    .narrow(
      (vector, traversal) =>
        computeLength(vector) <= ROUNDING_FACTOR * maxLength ||
        traversal.mustBe(`a vector of magnitude at most ${maxLength} ${unit}`),
    );
}

export const timeSchema = createRangeSchema({ min: 0, max: MAX_TIME });
export const tankPointSchema = createPointSchema({ min: 0, max: TANK_SIZE });

export const parametersSchema = type({
  'gravity?': createVectorSchema(PARAM_RANGES.gravity.max, 'm/s²'),
  'viscosity?': createRangeSchema(PARAM_RANGES.viscosity),
  'pressureOn?': 'boolean',
  'stirStrength?': createRangeSchema(PARAM_RANGES.stirStrength),
  'streamSpeed?': createRangeSchema({ min: 0, max: MAX_SPEED }),
});

export const eventsSchema = parametersSchema.and({ time: timeSchema }).array().atMostLength(MAX_LIST_LENGTH);
