import { checkSloshing } from '../../../src/validation/sloshing';
import { defineCases } from '../validationCase';

export const SLOSHING_CASES = defineCases('Sloshing', checkSloshing, [
  { name: '0.5 m', depth: 0.5, gravity: 9.81, viscosity: 1e-6, waveAxis: 'x', isQuick: true },
  { name: '0.27 m, ν 1e-4', depth: 0.27, gravity: 9.81, viscosity: 1e-4, waveAxis: 'x' },
  { name: '0.39 m, g 20, along z', depth: 0.39, gravity: 20, viscosity: 1e-6, waveAxis: 'z' },
  { name: '0.7 m, g 3.71', depth: 0.7, gravity: 3.71, viscosity: 1e-6, waveAxis: 'x' },
  { name: '0.7 m, g 20', depth: 0.7, gravity: 20, viscosity: 1e-6, waveAxis: 'x' },
]);
