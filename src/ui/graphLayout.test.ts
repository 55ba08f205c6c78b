import { layOutGraph } from './graphLayout';

const AXIS = { label: '', unit: '' };
const SIZE = { width: 300, height: 140, fontSize: 11 };

function layOutValues(values, yAxis = {}) {
  return layOutGraph(
    values.map((value, index) => [index, value]),
    AXIS,
    { ...AXIS, ...yAxis },
    SIZE,
  );
}

test('a fixed range spans the plot, whatever the points', () => {
  const { plot, y } = layOutValues([0, 1000], { range: { min: -100, max: 200 } });
  expect(y.scale(200)).toBeCloseTo(plot.y);
  expect(y.scale(-100)).toBeCloseTo(plot.y + plot.height);
  expect(y.ticks.map(({ text }) => text)).toEqual(['−100', '0', '100', '200']);
});

test.each([[[]], [[5, 5]], [[NaN, -3, 7]], [[2943.1, 2943.4]]])(
  'the default range holds %j, with distinct ticks',
  (values) => {
    const { y } = layOutValues(values);
    const [min, max] = y.scale.domain();
    expect(values.filter((value) => value < min || value > max)).toEqual([]);
    expect(y.ticks.length).toBeGreaterThan(1);
    expect(new Set(y.ticks.map(({ text }) => text)).size).toBe(y.ticks.length);
  },
);

test('noise is not magnified', () => {
  const { y } = layOutValues([0, 1e-6], { minSpan: 0.1 });
  expect(y.scale(0) - y.scale(1e-6)).toBeLessThan(0.01);
});
