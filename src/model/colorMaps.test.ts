import * as fc from 'fast-check';
import { COLOR_MAPS, COLOR_STOP_COUNT, updateLegendRange } from './colorMaps';

/** CIE L* of an sRGB color. */
function computeLightness(color) {
  const [red, green, blue] = [1, 3, 5].map(
    (index) => ((parseInt(color.slice(index, index + 2), 16) / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 116 * Math.cbrt(0.2126 * red + 0.7152 * green + 0.0722 * blue) - 16;
}

/** The legend's maximum after each measurement, at 10 per simulated second. */
function traceMaxima(duration, getMaxSpeed) {
  let range = null;
  return Array.from({ length: 10 * duration }, (_, index) => {
    range = updateLegendRange(range, 'speed', { min: 0, max: getMaxSpeed(index / 10) }, index / 10);
    return range.max;
  });
}

test.each([
  ['speed', COLOR_MAPS.speed],
  ['pressure', COLOR_MAPS.pressure],
  ['vorticity', COLOR_MAPS.vorticity],
  ['positive dynamicPressure', COLOR_MAPS.dynamicPressure.slice(4)],
  ['negative dynamicPressure', COLOR_MAPS.dynamicPressure.slice(0, 5).reverse()],
])('lightness rises evenly along the %s map', (_, stops) => {
  const values = stops.map(computeLightness);
  const meanIncrement = (values.at(-1) - values[0]) / (values.length - 1);
  expect(meanIncrement).toBeGreaterThan(8);
  values.slice(1).forEach((value, index) => {
    expect(Math.abs((value - values[index]) / meanIncrement - 1)).toBeLessThan(0.25);
  });
});

test('every map has the stop count that the shader declares', () => {
  for (const stops of Object.values(COLOR_MAPS)) expect(stops).toHaveLength(COLOR_STOP_COUNT);
});

test('noise in still water stays at the zero color', () => {
  expect(new Set(traceMaxima(5, (time) => 1e-4 * Math.abs(Math.sin(9 * time))))).toEqual(new Set([0.05]));
  expect(updateLegendRange(null, 'dynamicPressure', { min: -0.02, max: 0.1 }, 0)).toMatchObject({ min: -20, max: 20 });
});

test('sloshing, or jitter around a round limit, does not move the range', () => {
  const sloshing = traceMaxima(20, (time) => 0.9 * Math.abs(Math.sin((2 * Math.PI * time) / 1.3)));
  expect(new Set(sloshing.slice(10))).toEqual(new Set([1]));
  expect(new Set(traceMaxima(20, (time) => 1 + 0.02 * Math.cos(time)))).toEqual(new Set([1.5]));
});

test('the range shrinks within 3 s of a drop, and at once after a reset or for another field', () => {
  const maxima = traceMaxima(5, (time) => (time < 1 ? 4.5 : 0.25));
  expect([maxima[15], maxima[40]]).toEqual([5, 0.3]);
  const previous = updateLegendRange(null, 'speed', { min: 0, max: 4.5 }, 2);
  expect(updateLegendRange(previous, 'speed', { min: 0, max: 0.25 }, 0).max).toBe(0.3);
  expect(updateLegendRange(previous, 'vorticity', { min: 0, max: 1.8 }, 2).max).toBe(2);
});

test('pressure starts at 0 unless suction is significant', () => {
  expect(updateLegendRange(null, 'pressure', { min: -40, max: 5800 }, 0)).toMatchObject({ min: 0, max: 6000 });
  expect(updateLegendRange(null, 'pressure', { min: -140, max: 120 }, 0)).toMatchObject({ min: -150, max: 150 });
});

test('a signed range is symmetric and contains every measurement', async () => {
  const values = fc.integer({ min: -50_000, max: 50_000 });
  const property = fc.property(fc.array(fc.tuple(values, values)), (pairs) => {
    let range = null;
    pairs.forEach((pair, index) => {
      range = updateLegendRange(range, 'dynamicPressure', { min: Math.min(...pair), max: Math.max(...pair) }, index);
      expect(range.min).toBe(-range.max);
      expect(range.max).toBeGreaterThanOrEqual(Math.max(...pair.map(Math.abs)));
    });
  });
  await fc.assert(property, { seed: 1 });
});
