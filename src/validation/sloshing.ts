import type { WaveMode } from '../model/sceneDefinition';
import { createRange, findZeroCrossings, getElement, type Point } from '../model/series';
import { checkBetween, checkRelativeError, type Check } from './check';
import { createGravity, FREE_SLIP_WALLS } from './scenes';
import type { ValidationContext } from './validationContext';

const PERIOD_COUNT = 5;
/** Amplitude over depth: small enough for linear theory. */
const RELATIVE_AMPLITUDE = 0.04;

interface SloshingVariant {
  readonly depth: number;
  readonly gravity: number;
  readonly viscosity: number;
  readonly waveAxis: 'x' | 'z';
}

/** The first mode has ω² = g k tanh(k h), k = π / L. The centre of mass is displaced in proportion to its amplitude. */
export async function checkSloshing(
  context: ValidationContext,
  { depth, gravity, viscosity, waveAxis }: SloshingVariant,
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
