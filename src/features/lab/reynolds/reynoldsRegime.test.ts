import { classifyReynoldsRegime } from './reynoldsRegime';

test.each([
  { speed: 1e-5, length: 1, viscosity: 1e-6, gridSize: 32, expected: 'atRest' },
  { speed: 2, length: 1, viscosity: 1e-6, gridSize: 64, expected: 'gridLimited' },
  { speed: 0.5, length: 0.25, viscosity: 1.25e-3, gridSize: 32, expected: 'resolved' },
  { speed: 1.2, length: 1, viscosity: 1e-3, gridSize: 32, expected: 'gridLimited' },
  { speed: 1.2, length: 1, viscosity: 1e-3, gridSize: 64, expected: 'resolved' },
])(
  '$speed m/s, L = $length m, ν = $viscosity at grid $gridSize is $expected',
  ({ speed, length, viscosity, gridSize, expected }) => {
    expect(classifyReynoldsRegime(speed, length, viscosity, gridSize)).toBe(expected);
  },
);
