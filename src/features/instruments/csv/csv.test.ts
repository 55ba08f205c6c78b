import * as fc from 'fast-check';
import { SCENES } from '../../../content/scenes';
import { DEFAULT_PHYSICS } from '../../../model/physics';
import { createHistoryColumns, createProfileColumns } from './columns';
import { formatCsv } from './formatCsv';

const ZERO = [0, 0, 0];
const READING = {
  speed: 0,
  velocity: ZERO,
  pressure: 5000,
  dynamicPressure: 95,
  terms: { dudt: ZERO, advection: ZERO, pressure: [3, 4, 0], viscosity: ZERO, gravity: [0, -9.81, 0] },
  stir: ZERO,
  divergence: 0,
};
const SAMPLE = {
  time: 1,
  definition: SCENES.sphere,
  parameters: { ...DEFAULT_PHYSICS, viscosity: 2.5e-3, streamSpeed: 1 },
  gravity: DEFAULT_PHYSICS.gravity,
  volume: 0.5,
  kineticEnergy: 10,
  centerOfMass: [0.9, 0.2, 0.5],
  solidForce: { pressure: [20, 80, 0], viscous: [7, 0, 0], buoyancy: 80 },
  probes: [],
};

const indexColumns = (columns) => Object.fromEntries(columns.map(({ header, values }) => [header, values]));
const expectValues = (...values) => values.map((value) => (Number.isNaN(value) ? NaN : expect.closeTo(value, 1)));

test('the history has time first, empty cells for a missing probe, and the theory of each moment', () => {
  const probes = [{ id: 1, position: [0.1, 0.5, 0.5], reading: READING }];
  const laterSample = {
    ...SAMPLE,
    time: 2,
    probes,
    parameters: DEFAULT_PHYSICS,
    gravity: [9.81, 0, 0],
    solidForce: { ...SAMPLE.solidForce, pressure: [-70, 0, 0] },
  };
  const columns = createHistoryColumns([SAMPLE, laterSample]);
  expect(formatCsv(columns, 'en-US')).toMatch(
    /^time \(s\),B x \(m\),B y \(m\),B z \(m\),B pressure \(Pa\),.*\r\n1,,,,,/,
  );
  expect(indexColumns(columns)).toMatchObject({
    'B pressure theory (Pa)': [NaN, 4905],
    'B pressure term (m/s^2)': [NaN, 5],
    'drag (N)': [27, 17],
    // C_D = 1.092 at Re = 100.
    'drag theory (N)': expectValues(26.8, NaN),
    'buoyancy theory (N)': expectValues(80.26, 80.26),
    'potential energy (J)': expectValues(981, 490.5),
    'volume (L)': [500, 500],
  });
});

test('a profile has the potential-flow values at the front of the sphere, inside it and at its equator', () => {
  const positions = [
    [0.225 - 1e-9, 0.5, 0.5],
    [0.3, 0.5, 0.5],
    [0.35, 0.625, 0.5],
  ];
  const probes = positions.map((position, index) => ({ position, reading: index === 1 ? null : READING }));
  expect(indexColumns(createProfileColumns({ ...SAMPLE, probes }))).toMatchObject({
    'time (s)': [1, 1, 1],
    'pressure (Pa)': [5000, NaN, 5000],
    'speed theory (m/s)': expectValues(0, NaN, 1.5),
    'pressure from motion theory (Pa)': expectValues(500, NaN, -625),
  });
});

test('a scene without a sphere has no force or ideal-flow columns', () => {
  const probes = [{ id: 0, position: ZERO, reading: READING }];
  const text = formatCsv(createHistoryColumns([{ ...SAMPLE, definition: SCENES.still, probes }]), 'en');
  expect(text).toContain('A pressure theory');
  expect(text).not.toMatch(/drag|buoyancy|speed theory/);
});

test.each([
  ['en-US', ',', '.'],
  ['es-MX', ',', '.'],
  ['hi-IN-u-nu-deva', ',', '.'],
  ['de-DE', ';', ','],
  ['sv-SE', ';', ','],
  ['de-CH', ';', '.'],
])('in %s every cell is empty or a plain number', async (locale, delimiter, decimalMark) => {
  await fc.assert(
    fc.property(fc.float(), (value) => {
      const text = formatCsv(
        [
          { header: 'time (s)', values: [1234.5] },
          { header: 'x (m)', values: [value] },
        ],
        locale,
      );
      const [time, cell] = text.split('\r\n')[1].split(delimiter);
      expect(time).toBe(`1234${decimalMark}5`);
      if (!Number.isFinite(value)) return expect(cell).toBe('');
      expect(cell).toMatch(new RegExp(`^-?\\d+([${decimalMark}]\\d+)?(e[+-]\\d+)?$`));
      expect(Math.abs(Number(cell.replace(',', '.')) - value)).toBeLessThanOrEqual(1e-6 * Math.abs(value));
    }),
    { seed: 65, examples: [[NaN], [-Infinity], [-0], [-1.5e-9]] },
  );
});

test.each(['=1+1', '+x', '-x', '@x', 'a;b', 'a,b', 'a\nb'])('refuses the header %j', (header) => {
  expect(() => formatCsv([{ header, values: [] }], 'en')).toThrow('header must match');
});
