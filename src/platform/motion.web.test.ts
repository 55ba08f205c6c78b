import { motion } from './motion.web';

const target = new EventTarget();
const emitOrientation = (beta, gamma) =>
  target.dispatchEvent(Object.assign(new Event('deviceorientation'), { beta, gamma }));

function installBrowser({ angle = 0, requestPermission = undefined } = {}) {
  Object.assign(window, {
    addEventListener: target.addEventListener.bind(target),
    removeEventListener: target.removeEventListener.bind(target),
    screen: { orientation: { angle } },
    DeviceOrientationEvent: { requestPermission },
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  { pose: 'flat', beta: 0, gamma: 0, angle: 0, gravity: [0, 0, -9.81] },
  { pose: 'upright', beta: 90, gamma: 0, angle: 0, gravity: [0, -9.81, 0] },
  { pose: 'on its left side', beta: 0, gamma: -90, angle: 0, gravity: [-9.81, 0, 0] },
  { pose: 'on its left side in landscape', beta: 0, gamma: -90, angle: 90, gravity: [0, -9.81, 0] },
  { pose: 'on its right side in landscape', beta: 0, gamma: 90, angle: 270, gravity: [0, -9.81, 0] },
])('deviceorientation gives gravity $pose', ({ beta, gamma, angle, gravity }) => {
  installBrowser({ angle });
  const listener = jest.fn();
  const unsubscribe = motion.subscribeToGravity(listener);
  emitOrientation(null, null);
  emitOrientation(beta, gamma);
  unsubscribe();
  emitOrientation(beta, gamma);
  expect(listener.mock.calls).toEqual([[gravity.map((value) => expect.closeTo(value))]]);
});

test.each([
  { browser: 'with a sensor', angles: [10, 0], isAvailable: true },
  { browser: 'that sends null angles', angles: [null, null], isAvailable: false },
  { browser: 'that sends nothing', isAvailable: false },
  { browser: 'that waits for permission', requestPermission: jest.fn(), isAvailable: true },
])('a browser $browser has availability $isAvailable', async ({ angles, requestPermission, isAvailable }) => {
  installBrowser({ requestPermission });
  const result = motion.checkAvailability();
  if (angles) emitOrientation(...angles);
  jest.runAllTimers();
  expect(await result).toBe(isAvailable);
});

test.each(['granted', 'denied'])('access follows a %s permission, which is requested synchronously', async (state) => {
  const requestPermission = jest.fn().mockResolvedValue(state);
  installBrowser({ requestPermission });
  const result = motion.requestAccess();
  expect(requestPermission).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(10);
  emitOrientation(90, 0);
  expect(await result).toBe(state === 'granted');
});
