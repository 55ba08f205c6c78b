import * as fc from 'fast-check';
import { createProjection, projectPosition } from '../../../model/projection';
import { addVectors, scaleVector } from '../../../model/vector';
import { MIN_ARROW_SCALE, projectTerms, updateArrowScale } from './arrowGeometry';
import { layOutArrows, layOutLabels } from './markerLayout';
import { layOutSum } from './sumLayout';

const layOutMarker = (arrows, metrics) => layOutLabels(layOutArrows(arrows, metrics), metrics);
const createNumberArbitrary = (min, max) => fc.integer({ min: 100 * min, max: 100 * max }).map((value) => value / 100);
const createVectorArbitrary = (min, max) => fc.array(createNumberArbitrary(min, max), { minLength: 3, maxLength: 3 });
const forceArbitrary = createVectorArbitrary(-20, 20);
const caseArbitrary = fc.record({
  position: createVectorArbitrary(0, 1),
  projection: fc
    .record({
      yaw: createNumberArbitrary(-3, 3),
      pitch: createNumberArbitrary(0, 1.5),
      roll: createNumberArbitrary(-3, 3),
      zoom: fc.constant(1),
    })
    .map((camera) => createProjection(camera, { x: 0, y: 0, width: 400, height: 400 })),
  reading: fc.tuple(forceArbitrary, forceArbitrary, forceArbitrary, forceArbitrary).map((forces) => {
    const [advection, pressure, viscosity, stir] = forces;
    const gravity = [0, -9.81, 0];
    return { stir, terms: { advection, pressure, viscosity, gravity, dudt: forces.reduce(addVectors, gravity) } };
  }),
});

test('an arrow points where a small displacement along its term appears', async () => {
  await fc.assert(
    fc.property(caseArbitrary, ({ reading, position, projection }) => {
      const { vector } = projectTerms(reading, position, projection).find(({ key }) => key === 'gravity')!;
      const start = projectPosition(projection, position);
      const end = projectPosition(projection, addVectors(position, scaleVector(reading.terms.gravity, 1e-7)));
      const factor = start.depth / projection.focalLength / 1e-7;
      expect(vector.x).toBeCloseTo(factor * (end.x - start.x), 3);
      expect(vector.y).toBeCloseTo(factor * (end.y - start.y), 3);
    }),
    { seed: 6 },
  );
});

test('the head-to-tail chain closes on ∂u/∂t and fits its box', async () => {
  await fc.assert(
    fc.property(caseArbitrary, ({ reading, position, projection }) => {
      const segments = layOutSum(projectTerms(reading, position, projection), 60, 100);
      const [lastForce, sum] = segments.slice(-2);
      expect(sum.from).toEqual(segments[0].from);
      expect(Math.hypot(sum.to.x - lastForce.to.x, sum.to.y - lastForce.to.y)).toBeLessThan(1e-6);
      expect(segments.filter(({ to }) => Math.abs(to.x) > 30.001 || Math.abs(to.y) > 50.001)).toEqual([]);
    }),
    { seed: 7 },
  );
});

test('the arrow scale is round, ignores fluctuation and does not magnify noise', () => {
  expect(updateArrowScale(MIN_ARROW_SCALE, 9.81)).toBe(10);
  expect([5.5, 13].map((magnitude) => updateArrowScale(10, magnitude))).toEqual([10, 10]);
  expect(updateArrowScale(10, 1e-6)).toBe(MIN_ARROW_SCALE);
});

test('the arrow scale reaches a fixed point in one update', async () => {
  await fc.assert(
    fc.property(fc.constantFrom(0.05, 2, 500), fc.double({ min: 0 }), (previousScale, magnitude) => {
      const scale = updateArrowScale(previousScale, magnitude);
      expect(updateArrowScale(scale, magnitude)).toBe(scale);
    }),
    { seed: 8 },
  );
});

const METRICS = {
  markerRadius: 12,
  unitLength: 10,
  maxLength: 90,
  fontSize: 14,
  markerPoints: [{ x: 0, y: 0 }],
  bounds: { x: -200, y: -200, width: 400, height: 400 },
};

test('marker arrows share one scale, and a longer one than the limit is marked as truncated', () => {
  const arrows = [
    { key: 'gravity', vector: { x: 0, y: 50 } },
    { key: 'pressure', vector: { x: 4, y: 0 } },
    { key: 'advection', vector: { x: -2, y: 0 } },
    { key: 'viscosity', vector: { x: 0.01, y: 0 } },
  ];
  const layout = layOutMarker(arrows, { ...METRICS, maxLength: 60 });
  expect(
    layout.map(({ key, from, to, isTruncated }) => [
      key,
      Math.round(Math.hypot(to.x - from.x, to.y - from.y)),
      isTruncated,
    ]),
  ).toEqual([
    ['gravity', 60, true],
    ['pressure', 40, false],
    ['advection', 20, false],
  ]);
});

test('the label of a short arrow lies beside a longer parallel arrow', () => {
  const arrows = [
    { key: 'gravity', vector: { x: 0, y: 6 } },
    { key: 'dudt', vector: { x: 0, y: 2 } },
  ];
  const { label } = layOutMarker(arrows, METRICS)[1];
  expect(Math.abs(label.x + label.width / 2)).toBeGreaterThan(label.width / 2);
});

test('a label stays inside the bounds when its arrow points at their edge', () => {
  const bounds = { ...METRICS.bounds, x: -50 };
  const [{ label }] = layOutMarker([{ key: 'advection', vector: { x: -3, y: 0 } }], { ...METRICS, bounds });
  expect(label.x).toBeGreaterThanOrEqual(bounds.x);
});

test('a label does not lie under the marker that its arrow points at', () => {
  const markerPoints = [...METRICS.markerPoints, { x: 80, y: 0 }];
  const [{ label }] = layOutMarker([{ key: 'pressure', vector: { x: 2, y: 0 } }], { ...METRICS, markerPoints });
  const gapX = Math.max(0, 80 - label.x - label.width);
  const gapY = Math.max(0, label.y, -label.y - label.height);
  expect(Math.hypot(gapX, gapY)).toBeGreaterThanOrEqual(METRICS.markerRadius);
});
