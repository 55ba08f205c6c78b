import type { WaveMode } from '../../../src/model/sceneDefinition';
import { createRange, findZeroCrossings, getElement, type Point } from '../../../src/model/series';
import { checkBetween, checkRelativeError, type Check } from '../check';
import { createGravity, FREE_SLIP_WALLS } from '../scenes';
import { defineCases, type ValidationContext } from '../validationCase';

const PERIOD_COUNT = 5;
/** Amplitude over depth: small enough for linear theory. */
const RELATIVE_AMPLITUDE = 0.04;

interface Variant {
  readonly depth: number;
  readonly gravity: number;
  readonly viscosity: number;
  readonly waveAxis: 'x' | 'z';
}

/** The first mode has ω² = g k tanh(k h), k = π / L. The centre of mass is displaced in proportion to its amplitude. */
async function checkSloshing(
  context: ValidationContext,
  { depth, gravity, viscosity, waveAxis }: Variant,
): Promise<Check[]> {
  const expectedPeriod = (2 * Math.PI) / Math.sqrt(gravity * Math.PI * Math.tanh(Math.PI * depth));
  const isAlongX = waveAxis === 'x';
  const mode: WaveMode = { amplitude: RELATIVE_AMPLITUDE * depth, wavenumber: isAlongX ? [Math.PI, 0] : [0, Math.PI] };
  const samples = await context.simulateCase({
    scene: { liquid: [{ shape: 'wave', depth, modes: [mode] }], walls: FREE_SLIP_WALLS },
    gravity: createGravity(gravity),
    viscosity,
    sampleTimes: createRange(0, (PERIOD_COUNT + 0.2) * expectedPeriod, expectedPeriod / 64),
  });
  const offsets = samples.map(({ time, centerOfMass }): Point => [time, centerOfMass[isAlongX ? 0 : 2] - 0.5]);
  const crossings = findZeroCrossings(offsets);
  const period = (2 * (getElement(crossings, -1) - getElement(crossings, 0))) / (crossings.length - 1);
  const [, initialOffset] = getElement(offsets, 0);
  const finalRatios = offsets
    .filter(([time]) => time > (PERIOD_COUNT - 0.5) * expectedPeriod)
    .map(([, offset]) => offset / initialOffset);
  return [
    checkRelativeError('Period', period, expectedPeriod, 1, 's'),
    checkBetween(`Amplitude after ${PERIOD_COUNT} periods`, Math.max(...finalRatios), 0.9, 1.01),
  ];
}

export const SLOSHING_CASES = defineCases('Sloshing', checkSloshing, [
  { name: '0.5 m', depth: 0.5, gravity: 9.81, viscosity: 1e-6, waveAxis: 'x', isQuick: true },
  { name: '0.27 m, ν 1e-4', depth: 0.27, gravity: 9.81, viscosity: 1e-4, waveAxis: 'x' },
  { name: '0.39 m, g 20, along z', depth: 0.39, gravity: 20, viscosity: 1e-6, waveAxis: 'z' },
  { name: '0.7 m, g 3.71', depth: 0.7, gravity: 3.71, viscosity: 1e-6, waveAxis: 'x' },
]);
