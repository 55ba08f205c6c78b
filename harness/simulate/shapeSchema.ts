import { type, type Traversal } from 'arktype';
import { TANK_SIZE } from '../../src/model/physics';
import { AXES, MAX_WAVE_MODE_COUNT, type Shape } from '../../src/model/sceneDefinition';
import { computeLength, subtractVectors } from '../../src/model/vector';
import { createPointSchema, createRangeSchema, createVectorSchema, MAX_SPEED, rejectValue } from './parameterSchema';

/** rad/s. */
const MAX_ANGULAR_SPEED = 20;
/** A shape may extend past the tank, to this coordinate in m. */
const MAX_EXTENT = 10 * TANK_SIZE;
/** rad/m: a wavelength of two cells on the finest grid. */
const MAX_WAVENUMBER = 200;

const pointSchema = createPointSchema({ min: -MAX_EXTENT, max: MAX_EXTENT });
const wavenumberSchema = createRangeSchema({ min: 0, max: MAX_WAVENUMBER });
export const radiusSchema = type.number.moreThan(0).atMost(MAX_EXTENT);
export const velocitySchema = createVectorSchema(MAX_SPEED, 'm/s');

const waveModeSchema = type({
  amplitude: createRangeSchema({ min: -TANK_SIZE, max: TANK_SIZE }),
  wavenumber: [wavenumberSchema, wavenumberSchema],
});

const geometrySchema = type.or(
  { shape: "'box'", min: pointSchema, max: pointSchema },
  { shape: "'sphere'", center: pointSchema, radius: radiusSchema },
  { shape: "'cylinder'", center: pointSchema, axis: type.enumerated(...AXES), radius: radiusSchema },
  { shape: "'halfSpace'", point: pointSchema, normal: createPointSchema({ min: -100, max: 100 }) },
  {
    shape: "'wave'",
    depth: createRangeSchema({ min: 0, max: TANK_SIZE }),
    modes: waveModeSchema.array().atMostLength(MAX_WAVE_MODE_COUNT),
  },
);

function checkGeometry(shape: Shape, traversal: Traversal): boolean {
  if (shape.shape === 'box' && Math.min(...subtractVectors(shape.max, shape.min)) <= 0) {
    return rejectValue(traversal, ['max'], `greater than min ${JSON.stringify(shape.min)} on every axis`, shape.max);
  }
  if (shape.shape === 'halfSpace' && computeLength(shape.normal) === 0) {
    return rejectValue(traversal, ['normal'], 'a non-zero vector', shape.normal);
  }
  return true;
}

export const shapeSchema = geometrySchema.narrow(checkGeometry);

export const solidSchema = geometrySchema
  .and({
    'inverted?': 'boolean',
    'freeSlip?': 'boolean',
    'velocity?': velocitySchema,
    'angularVelocity?': createVectorSchema(MAX_ANGULAR_SPEED, 'rad/s'),
  })
  .narrow(checkGeometry);
