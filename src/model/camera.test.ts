import * as fc from 'fast-check';
import {
  clampCamera,
  computeCameraBasis,
  DEFAULT_CAMERA,
  MAX_PITCH,
  MAX_ZOOM,
  MIN_PITCH,
  MIN_ZOOM,
  orbitCamera,
  zoomCamera,
} from './camera';
import { computeViewRay, createProjection, projectPosition } from './projection';
import { computeRayPosition, intersectTank } from './ray';
import { computeCrossProduct, computeLength, subtractVectors } from './vector';

const OPTIONS = { seed: 1, numRuns: 200 };
const FRAME = { x: 10, y: 80, width: 370, height: 500 };
const CORNERS = [0, 1].flatMap((x) => [0, 1].flatMap((y) => [0, 1].map((z) => [x, y, z])));

const generateNumber = (min, max) => fc.integer({ min: 0, max: 1000 }).map((step) => min + (step * (max - min)) / 1000);
const cameras = fc.record({
  yaw: generateNumber(-Math.PI, Math.PI),
  pitch: generateNumber(MIN_PITCH, MAX_PITCH),
  zoom: generateNumber(MIN_ZOOM, MAX_ZOOM),
  roll: generateNumber(-Math.PI, Math.PI),
});
const sizes = generateNumber(100, 1900);
const frames = fc.record({ x: sizes, y: sizes, width: sizes, height: sizes });
const coordinates = generateNumber(0.01, 0.99);

test('the ray through a projected position passes through it, inside the tank', async () => {
  const property = fc.property(
    cameras,
    frames,
    fc.tuple(coordinates, coordinates, coordinates),
    (camera, frame, position) => {
      const projection = createProjection(camera, frame);
      const ray = computeViewRay(projection, projectPosition(projection, position));
      const distance = computeLength(subtractVectors(position, ray.origin));
      expect(computeLength(subtractVectors(computeRayPosition(ray, distance), position))).toBeLessThan(1e-9);
      expect(intersectTank(ray).near).toBeLessThan(distance);
      expect(intersectTank(ray).far).toBeGreaterThan(distance);
    },
  );
  await fc.assert(property, OPTIONS);
});

test('the tank fits the frame at zoom 1', async () => {
  const property = fc.property(cameras, frames, (camera, frame) => {
    const projection = createProjection({ ...camera, zoom: 1 }, frame);
    for (const { x, y } of CORNERS.map((corner) => projectPosition(projection, corner))) {
      expect(Math.abs((x - frame.x) / frame.width - 0.5)).toBeLessThan(0.5);
      expect(Math.abs((y - frame.y) / frame.height - 0.5)).toBeLessThan(0.5);
    }
  });
  await fc.assert(property, OPTIONS);
});

test('the default camera fills nine tenths of the limiting side', () => {
  const measureSpan = (frame, axis) => {
    const values = CORNERS.map((corner) => projectPosition(createProjection(DEFAULT_CAMERA, frame), corner)[axis]);
    return Math.max(...values) - Math.min(...values);
  };
  expect(measureSpan(FRAME, 'x')).toBeGreaterThan(0.9 * FRAME.width);
  expect(measureSpan({ ...FRAME, height: 200 }, 'y')).toBeGreaterThan(0.9 * 200);
});

test('the basis is orthonormal and right-handed, and the eye is above the ground', async () => {
  const property = fc.property(cameras, (camera) => {
    const { right, up, forward, eye } = createProjection(camera, FRAME);
    expect([right, up, forward].map(computeLength)).toEqual(Array(3).fill(expect.closeTo(1, 9)));
    expect(computeLength(subtractVectors(computeCrossProduct(up, right), forward))).toBeLessThan(1e-9);
    expect(eye[1]).toBeGreaterThan(0);
  });
  await fc.assert(property, OPTIONS);
});

test('a quarter turn of roll points the top of the tank to the right', () => {
  expect(computeCameraBasis({ yaw: 0, pitch: 0, zoom: 1, roll: Math.PI / 2 }).right[1]).toBeCloseTo(1);
});

test('the near wall follows an orbit drag', () => {
  const projectWall = (camera) => projectPosition(createProjection(camera, FRAME), [0.5, 0.5, 1]);
  expect(projectWall(orbitCamera(DEFAULT_CAMERA, 20, 0)).x).toBeGreaterThan(projectWall(DEFAULT_CAMERA).x);
  expect(projectWall(orbitCamera(DEFAULT_CAMERA, 0, 20)).y).toBeGreaterThan(projectWall(DEFAULT_CAMERA).y);
});

test('clamping wraps yaw, limits pitch and zoom, and replaces non-finite values', () => {
  const expected = { yaw: expect.closeTo(1), pitch: MAX_PITCH, zoom: MIN_ZOOM };
  expect(clampCamera({ yaw: 1 + 4 * Math.PI, pitch: 9, zoom: -1 })).toEqual(expected);
  expect(clampCamera({ yaw: NaN, pitch: Infinity, zoom: NaN })).toEqual(DEFAULT_CAMERA);
  expect(zoomCamera(DEFAULT_CAMERA, 100).zoom).toBe(MAX_ZOOM);
});

test('intersectTank handles axis-parallel rays and misses', () => {
  expect(intersectTank({ origin: [0.5, 0.5, 3], direction: [0, 0, -1] })).toEqual({ near: 2, far: 3 });
  expect(intersectTank({ origin: [1.5, 0.5, 3], direction: [0, 0, -1] })).toBeNull();
  expect(intersectTank({ origin: [0.5, 0.5, 3], direction: [0, 0, 1] })).toBeNull();
});
