import { DEFAULT_PHYSICS } from '../../model/physics';
import { applyEvents, findScriptPosition } from './script';

const createPour = (startTime, endTime) => ({ type: 'pour', startTime, endTime, target: [0.5, 0, 0.5] });
const SWIRL = { type: 'swirl', startTime: 0.5, endTime: 1, center: [0.5, 0, 0.5], radius: 0.3, speed: 1 };
const SCENE = { liquid: [], commands: [createPour(3, 4), SWIRL, createPour(1, 2)] };

test('loads the first unfinished command of each type', () => {
  expect(findScriptPosition(SCENE, 0).commands).toEqual([SWIRL, createPour(1, 2)]);
  expect(findScriptPosition(SCENE, 2).commands).toEqual([createPour(3, 4)]);
  expect(findScriptPosition(SCENE, 4).commands).toEqual([]);
});

test('only an event or a command with a successor is a barrier', () => {
  expect(findScriptPosition(SCENE, 0)).toMatchObject({ firstStartTime: 0.5, expiryTime: 1, barrierTime: 2 });
  expect(findScriptPosition(SCENE, 2).barrierTime).toBe(Infinity);
  expect(findScriptPosition({ ...SCENE, events: [{ time: 0 }, { time: 0.25 }] }, 0).barrierTime).toBe(0.25);
});

test('applies each event once, in time order', () => {
  const events = [
    { time: 2, viscosity: 1e-2 },
    { time: 1, viscosity: 1e-3, pressureOn: false },
    { time: 0, stirStrength: 1 },
    { time: 3, viscosity: 1e-4 },
  ];
  const expected = { ...DEFAULT_PHYSICS, viscosity: 1e-2, pressureOn: false };
  expect(applyEvents({ liquid: [], events }, DEFAULT_PHYSICS, 0, 2)).toEqual(expected);
});
