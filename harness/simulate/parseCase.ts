import { type, type ArkError } from 'arktype';
import { inspect, TextDecoder } from 'node:util';
import { MAX_STEPS_PER_FRAME } from '../../src/engine/simulationTypes';
import { GRID_SIZES, TANK_SIZE } from '../../src/model/physics';
import { AXES } from '../../src/model/sceneDefinition';
import { SCENE_IDS } from '../../src/model/sceneId';
import {
  createRangeSchema,
  eventsSchema,
  MAX_LIST_LENGTH,
  parametersSchema,
  rejectValue,
  tankPointSchema,
  timeSchema,
} from './parameterSchema';
import { sceneDefinitionSchema } from './sceneSchema';
import { SLICE_FIELDS, type SimulationCase } from '../../src/validation/simulationCase';

const MAX_REPORTED_ERROR_COUNT = 10;
const MAX_SLICE_COUNT = 64;

const sampleTimesSchema = timeSchema
  .array()
  .atLeastLength(1)
  .atMostLength(MAX_LIST_LENGTH)
  .narrow((times, traversal) => {
    const index = times.findIndex((time, timeIndex) => time < (times[timeIndex - 1] ?? 0));
    return (
      index < 0 || rejectValue(traversal, [index], `in ascending order, at least ${times[index - 1]}`, times[index])
    );
  });

const sliceSchema = type({
  field: type.enumerated(...SLICE_FIELDS),
  axis: type.enumerated(...AXES),
  'position?': createRangeSchema({ min: 0, max: TANK_SIZE }),
});

const caseSchema = parametersSchema
  .and({
    gridSize: type.enumerated(...GRID_SIZES),
    scene: type.enumerated(...SCENE_IDS).or(sceneDefinitionSchema),
    sampleTimes: sampleTimesSchema,
    'events?': eventsSchema,
    'probes?': tankPointSchema.array(),
    'slices?': sliceSchema.array().atMostLength(MAX_SLICE_COUNT),
    'trackExtremes?': 'boolean',
    'stepsPerFrame?': createRangeSchema({ min: 1, max: MAX_STEPS_PER_FRAME }).divisibleBy(1),
    'trialSteps?': 'boolean',
    'rewinds?': 'boolean',
  })
  .onDeepUndeclaredKey('reject');

/** arktype's own message gives only the type or the length of some values. */
function formatError(error: ArkError): string {
  const key = error.propString || 'the case';
  if (error.code === 'required') return `${key} is required`;
  const received = inspect(error.data, { depth: 2, maxArrayLength: 4, maxStringLength: 80, breakLength: Infinity });
  if (error.expected === 'removed') return `${key} is not a known key, received ${received}`;
  return `${key} must be ${error.expected}, received ${received}`;
}

/** Throws an error that names the key and the value of each invalid entry, one per line. */
export function parseCase(input: unknown): SimulationCase {
  const result = caseSchema(input);
  if (!(result instanceof type.errors)) return result;
  throw new Error([...result].slice(0, MAX_REPORTED_ERROR_COUNT).map(formatError).join('\n'));
}

export function parseCaseFile(bytes: Uint8Array): SimulationCase {
  let input: unknown;
  try {
    input = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`the case file must be JSON in UTF-8: ${(error as Error).message}`, { cause: error });
  }
  return parseCase(input);
}
