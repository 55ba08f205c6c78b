import { POUR_RADIUS } from './physics';
import { findPourEntry } from './pour';

test.each([
  [
    [0, -9.81, 0],
    [0.3, 1, 0.6],
    [0, -1, 0],
  ],
  [
    [0, 0, 0],
    [0.3, 1, 0.6],
    [0, -1, 0],
  ],
  [
    [0, 9.81, 0],
    [0.3, 0, 0.6],
    [0, 1, 0],
  ],
  [
    [-9.81, 0, 0],
    [1, 0.4, 0.6],
    [-1, 0, 0],
  ],
])('under gravity %j the stream enters above the target, from the opposite wall', (gravity, point, wallNormal) => {
  expect(findPourEntry([0.3, 0.4, 0.6], gravity)).toEqual({ point, wallNormal });
});

test('a stream aimed at a corner stays whole', () => {
  const { point } = findPourEntry([0, 0, 1], [0, -9.81, 0]);
  expect(point[0]).toBeGreaterThan(POUR_RADIUS);
  expect(point[2]).toBeLessThan(1 - POUR_RADIUS);
});
