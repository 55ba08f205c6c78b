import { type } from 'arktype';
import { MAX_SHAPE_COUNT } from '../../src/model/sceneDefinition';
import {
  createRangeSchema,
  eventsSchema,
  MAX_LIST_LENGTH,
  MAX_SPEED,
  rejectValue,
  tankPointSchema,
  timeSchema,
} from './parameterSchema';
import { findSceneViolations } from './sceneConstraints';
import { radiusSchema, shapeSchema, solidSchema, velocitySchema } from './shapeSchema';

const signedSpeedSchema = createRangeSchema({ min: -MAX_SPEED, max: MAX_SPEED });

const wallSchema = type.or(
  { type: "'noSlip' | 'freeSlip' | 'periodic' | 'outflow'" },
  { type: "'moving'", velocity: velocitySchema },
  {
    type: "'inflow'",
    speed: createRangeSchema({ min: 0, max: MAX_SPEED }),
    'pulse?': { rampTime: timeSchema.moreThan(0), holdTime: timeSchema },
  },
);

const commandSchema = type
  .or(
    { type: "'stir'", from: tankPointSchema, to: tankPointSchema, velocity: velocitySchema },
    { type: "'swirl'", center: tankPointSchema, radius: radiusSchema, speed: signedSpeedSchema },
    { type: "'pour'", target: tankPointSchema },
  )
  .and({ startTime: timeSchema, endTime: timeSchema });

export const sceneDefinitionSchema = type({
  liquid: shapeSchema.array().atMostLength(MAX_SHAPE_COUNT),
  'solids?': solidSchema.array().atMostLength(MAX_SHAPE_COUNT),
  'walls?': {
    'xMin?': wallSchema,
    'xMax?': wallSchema,
    'yMin?': wallSchema,
    'yMax?': wallSchema,
    'zMin?': wallSchema,
    'zMax?': wallSchema,
  },
  'initialVelocity?': type.or(
    { type: "'uniform'", velocity: velocitySchema },
    { type: "'taylorGreen'", speed: signedSpeedSchema },
  ),
  'commands?': commandSchema.array().atMostLength(MAX_LIST_LENGTH),
  'events?': eventsSchema,
}).narrow((definition, traversal) => {
  const violations = findSceneViolations(definition);
  for (const violation of violations) rejectValue(traversal, ...violation);
  return violations.length === 0;
});
