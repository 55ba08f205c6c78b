import { ClockHistory } from './clockHistory';

test.each([
  [31, 1 / 64],
  [32, 1 / 512],
])('%d short steps among long ones give a lagged time step of %d s', (shortStepCount, expected) => {
  const history = new ClockHistory();
  const lastShortStep = 100;
  for (let step = 1; step <= lastShortStep + 16; step++) {
    const isShort = step > lastShortStep - shortStepCount && step <= lastShortStep;
    history.update(new Float32Array(68).fill(isShort ? 1 / 512 : 1 / 64), step);
  }
  expect(history.getLaggedTimeStep(lastShortStep + 16)).toBe(expected);
});
