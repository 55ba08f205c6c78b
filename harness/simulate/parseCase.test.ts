import { SCENES } from '../../src/content/scenes';
import { parseCase, parseCaseFile } from './parseCase';

const MINIMAL_CASE = { gridSize: 32, scene: 'dam', sampleTimes: [1] };
const POOL = { shape: 'box', min: [0, 0, 0], max: [1, 0.5, 1] };
const FLOOD = { ...POOL, max: [1, 1, 1] };
const POUR = { type: 'pour', target: [0.5, 0.5, 0.5], startTime: 0, endTime: 1 };
const INFLOW = { type: 'inflow', speed: 1 };

test.each(Object.entries(SCENES))('accepts the scene %s as an id and as a definition', (sceneId, definition) => {
  for (const scene of [sceneId, definition]) expect(parseCase({ ...MINIMAL_CASE, scene }).scene).toEqual(scene);
});

test.each([
  ['gridSize must be 32, 48 or 64, received 40', { gridSize: 40 }],
  [/^scene must be .*"dam".*, received 'lake'$/, { scene: 'lake' }],
  ['sampleTimes[1] must be in ascending order, at least 2, received 1', { sampleTimes: [2, 1] }],
  ['sampleTimes must be non-empty, received []', { sampleTimes: [] }],
  ['sampleTimes[0] must be at most 600, received 3600', { sampleTimes: [3600] }],
  ["viscosity must be a number, received '1e-3'", { viscosity: '1e-3' }],
  ['viscosity must be at least 0.000001, received -1', { viscosity: -1 }],
  ['viscocity is not a known key, received 0.001', { viscocity: 1e-3 }],
  ['gravity must be an array, received 9.81', { gravity: 9.81 }],
  [
    /^events\[0].gravity must be .* at most 20 m\/s², received \[ 0, -30, 0 ]$/,
    { events: [{ time: 1, gravity: [0, -30, 0] }] },
  ],
  ['events[0].time is required', { events: [{ pressureOn: false }] }],
  ['probes[0][1] must be at most 1, received 16', { probes: [[0, 16, 0]] }],
])('reports %s', (expectedMessage, changes) => {
  expect(() => parseCase({ ...MINIMAL_CASE, ...changes })).toThrow(expectedMessage);
});

test.each([
  ['liquid[0].shape', "'cube'", { liquid: [{ shape: 'cube' }] }],
  ['liquid[0].max', '[ 1, 0, 1 ]', { liquid: [{ ...POOL, max: [1, 0, 1] }] }],
  ['liquid', '5 more items', { liquid: Array(9).fill(POOL) }],
  ['solids[0].normal', '[ 0, 0, 0 ]', { solids: [{ shape: 'halfSpace', point: [0, 0, 0], normal: [0, 0, 0] }] }],
  ['walls.xMax.type', "'noSlip'", { walls: { xMin: { type: 'periodic' } } }],
  ['walls.yMax.velocity', '[ 0, 1, 0 ]', { walls: { yMax: { type: 'moving', velocity: [0, 1, 0] } } }],
  ['walls.xMax.type', "'outflow'", { walls: { xMax: { type: 'outflow' } } }],
  ['walls.xMin.type', "'inflow'", { liquid: [FLOOD], walls: { xMin: INFLOW } }],
  [
    'walls.zMin.type',
    "'inflow'",
    { liquid: [FLOOD], walls: { xMin: INFLOW, zMin: INFLOW, xMax: { type: 'outflow' } } },
  ],
  ['commands[0].startTime', '0.5', { commands: [{ ...POUR, startTime: 0.5 }, POUR] }],
  ['commands[0].endTime', '1', { commands: [{ ...POUR, startTime: 2 }] }],
  ['commands[0].type', "'pour'", { liquid: [FLOOD], commands: [POUR] }],
])('rejects scene.%s with the value %s', (key, value, changes) => {
  const parseScene = () => parseCase({ ...MINIMAL_CASE, scene: { liquid: [POOL], ...changes } });
  expect(parseScene).toThrow(`scene.${key} must be`);
  expect(parseScene).toThrow(value);
});

test('reads a file with a byte order mark and CRLF line ends', () => {
  const text = `\uFEFF${JSON.stringify(MINIMAL_CASE, null, 2).replaceAll('\n', '\r\n')}\r\n`;
  expect(parseCaseFile(Buffer.from(text))).toEqual(MINIMAL_CASE);
});

test.each([
  ['truncated', Buffer.from('{ "gridSize": 32,')],
  ['UTF-16', Buffer.from(`\uFEFF${JSON.stringify(MINIMAL_CASE)}`, 'utf16le')],
])('rejects a %s file', (_, bytes) => {
  expect(() => parseCaseFile(bytes)).toThrow('the case file must be JSON in UTF-8');
});
