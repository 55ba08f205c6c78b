import { chooseCycleCounts, computeGuessScale, countCycles, countDiffusionSweeps } from './stepPlan';

test.each([
  [1e-6, 64, 0],
  [1e-3, 32, 2],
  [1e-2, 32, 5],
  [1e-2, 64, 8],
])('viscosity %d on gridSize %d needs %d diffusion sweeps at the longest step', (viscosity, gridSize, expected) => {
  expect(countDiffusionSweeps(viscosity, 1 / 60, gridSize)).toBe(expected);
});

test.each([
  ['a slider change', [0, -10, 0], [0, -15, 0], 1.5],
  ['a small tilt', [0, -10, 0], [2.8, -9.6, 0], 1],
  ['no gravity', [0, 0, 0], [0, 0, 0], 1],
  ['gravity switched on', [0, 0, 0], [0, -10, 0], 0],
  ['a large increase', [0, -1, 0], [0, -20, 0], 0],
  ['an inversion', [0, -10, 0], [0, 10, 0], 0],
])('scales the pressure guess for %s', (_name, previousGravity, gravity, expected) => {
  expect(computeGuessScale(previousGravity, gravity)).toBeCloseTo(expected, 12);
});

test.each([
  [9.81, 0.004, 64, 1],
  [9.81, 1 / 60, 32, 2],
  [9.81, 1 / 60, 48, 2],
  [9.81, 1 / 60, 64, 3],
  [20, 1 / 60, 64, 4],
])('gravity %d with timeStep %d on gridSize %d needs %d cycles', (gravity, timeStep, gridSize, expected) => {
  expect(countCycles(chooseCycleCounts({ liquid: [] }), [0, -gravity, 0], timeStep, gridSize)).toBe(expected);
});
