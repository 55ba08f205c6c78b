import { addVectors, computeLength } from '../../../model/vector';
import { describeBalance, describeReading, formatMeasurement, formatPressure } from './probeText';

const ZERO = [0, 0, 0];

function createReading({ velocity = [1, 0, 0], stir = ZERO, ...changes }) {
  const forces = { advection: ZERO, pressure: [0, 9.81, 0], viscosity: ZERO, gravity: [0, -9.81, 0], ...changes };
  const dudt = Object.values(forces).reduce(addVectors, stir);
  return { velocity, speed: computeLength(velocity), pressure: 2943, stir, terms: { dudt, ...forces } };
}

test.each([
  ['Pressure balances gravity (residual 0.0%).', {}],
  ['Pressure balances gravity (residual 1.0%).', { pressure: [0.098, 9.81, 0] }],
  ['Falling freely.', { pressure: ZERO, advection: [0, 4, 0] }],
  ['Nothing changes the flow here.', { pressure: [1e-6, 0, 0], gravity: ZERO }],
  ['The stir is pushing the water.', { stir: [5, 0, 0], pressure: [-2, 9.81, 0] }],
  ['Pressure balances gravity and advection.', { pressure: [0, 9.81, -4], advection: [0, 0, 4] }],
  ['Pressure balances advection.', { gravity: ZERO, pressure: [0, 0, -4], advection: [0, 0, 4.1] }],
  ['Viscosity balances advection.', { viscosity: [-1, 0, 0], advection: [0.9, 0, 0] }],
  [
    'Pressure balances gravity, viscosity and advection.',
    { pressure: [0.5, 9.81, -0.7], viscosity: [-1, 0, 0], advection: [0.5, 0, 0.7] },
  ],
  ['Viscosity slows the flow here.', { viscosity: [-0.6, 0, 0] }],
  ['Pressure turns the flow here.', { pressure: [0, 9.81, 3] }],
  ['Pressure speeds up the flow here.', { velocity: ZERO, pressure: [6, 9.81, 0] }],
  ['Gravity speeds up the flow here.', { velocity: [0, -1, 0], pressure: [0, 2, 0] }],
  ['Pressure slows the flow here.', { velocity: [0, -1, 0], pressure: [0, 50, 0] }],
  ['Pressure plus gravity slows the flow here.', { velocity: [0, -1, 0], pressure: [0, 14, 0] }],
  ['Pressure nearly balances gravity (3.2% off).', { velocity: [0.2, -0.1, 0], pressure: [0.3, 9.71, 0] }],
  // Gravity is the larger term, but has no component along a horizontal flow.
  ['Pressure slows the flow here.', { pressure: [-5, 7, 0] }],
  // Pressure is the largest part of ∂u/∂t, but is perpendicular to the flow.
  ['Advection speeds up the flow here.', { pressure: [0, 9.81, 3], advection: [2.5, 0, 0] }],
  [
    'Pressure plus gravity speeds up the flow here.',
    { velocity: [0, -1, 0], pressure: [5, 7, 0], advection: [-4.5, 0, 0] },
  ],
  ['Gravity balances pressure and advection.', { pressure: [0, 8, 0], advection: [0, 1.81, 0] }],
  ['Gravity is the largest term.', { pressure: ZERO, dudt: ZERO }],
])('%s', (expected, changes) => {
  expect(describeBalance(createReading(changes))).toBe(expected);
});

test('the spoken reading has every value with its unit', () => {
  expect(describeReading(createReading({}))).toMatch(
    /^Speed 1.00 m\/s\. Pressure 2,940 Pa\. .*Gravity term 9.81 m\/s²\. Pressure balances/,
  );
});

test('measurements have at most 3 significant figures, and noise reads as 0', () => {
  expect([-3e-4, 0.126, 9.81, 123.4].map(formatMeasurement)).toEqual(['0.00', '0.13', '9.81', '123']);
  expect([-0.2, -75.4, 2943].map(formatPressure)).toEqual(['0', '−75', '2,940']);
});
