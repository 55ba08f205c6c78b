import { Accelerometer, DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';
import { motion } from './motion';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({ isAvailableAsync: jest.fn(), setUpdateInterval: jest.fn(), addListener: jest.fn() });
  return { Accelerometer: createSensor(), DeviceMotion: createSensor() };
});

/** Readings at rest. DeviceMotion reports `gravity` itself on both platforms; the accelerometer reads in g. */
const POSES = [
  { pose: 'flat', gravity: [0, 0, -9.81], ios: [0, 0, -1], android: [0, 0, 1] },
  { pose: 'upright', gravity: [0, -9.81, 0], ios: [0, -1, 0], android: [0, 1, 0] },
  { pose: 'on its left side', gravity: [-9.81, 0, 0], ios: [-1, 0, 0], android: [1, 0, 0] },
];
const toReading = ([x, y, z]) => ({ x, y, z });
const matchVector = (vector) => vector.map((value) => expect.closeTo(value));
const remove = jest.fn();

function installSensors(...sensors) {
  jest.clearAllMocks();
  for (const sensor of [DeviceMotion, Accelerometer]) {
    sensor.isAvailableAsync.mockResolvedValue(sensors.includes(sensor));
    sensor.addListener.mockReturnValue({ remove });
  }
}

async function collectSamples(sensor, events) {
  const samples = [];
  const unsubscribe = motion.subscribeToGravity((gravity) => samples.push(gravity));
  expect(await motion.checkAvailability()).toBe(true);
  for (const event of events) sensor.addListener.mock.calls[0][0](event);
  unsubscribe();
  expect(sensor.setUpdateInterval).toHaveBeenCalledWith(15);
  expect(remove).toHaveBeenCalledTimes(1);
  return samples;
}

test.each(POSES)('DeviceMotion gives gravity $pose, without shaking or incomplete events', async ({ gravity }) => {
  installSensors(DeviceMotion, Accelerometer);
  const samples = await collectSamples(DeviceMotion, [
    { accelerationIncludingGravity: toReading(gravity), acceleration: null },
    { acceleration: toReading([0, 0, 0]) },
    { accelerationIncludingGravity: toReading(gravity.map((value) => value + 2)), acceleration: toReading([2, 2, 2]) },
  ]);
  expect(samples).toEqual([matchVector(gravity)]);
});

test.each([
  { orientation: 90, gravity: [-9.81, 0, 0] },
  { orientation: 180, gravity: [0, 9.81, 0] },
  { orientation: -90, gravity: [9.81, 0, 0] },
])('orientation $orientation rotates gravity to screen axes on Android only', async ({ orientation, gravity }) => {
  installSensors(DeviceMotion);
  const samples = await collectSamples(DeviceMotion, [
    { accelerationIncludingGravity: toReading(gravity), acceleration: toReading([0, 0, 0]), orientation },
  ]);
  expect(samples).toEqual([matchVector(Platform.OS === 'android' ? [0, -9.81, 0] : gravity)]);
});

test.each(POSES)('the accelerometer gives gravity $pose on a device without DeviceMotion', async (pose) => {
  installSensors(Accelerometer);
  expect(await collectSamples(Accelerometer, [toReading(pose[Platform.OS])])).toEqual([matchVector(pose.gravity)]);
});

test('a device without either sensor is unavailable', async () => {
  installSensors();
  expect(await motion.checkAvailability()).toBe(false);
});

test('unsubscribing before the sensor is chosen leaves no listener', async () => {
  installSensors(DeviceMotion);
  motion.subscribeToGravity(jest.fn())();
  await motion.checkAvailability();
  expect(DeviceMotion.addListener).not.toHaveBeenCalled();
});
