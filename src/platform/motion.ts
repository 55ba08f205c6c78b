import { Accelerometer, DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';
import { EARTH_GRAVITY } from '../model/physics';
import { rotateAboutZ, toRadians } from '../model/rotation';
import { scaleVector } from '../model/vector';
import type { GravityListener, Motion } from '../services/motion';

/** ms. Android emits when the elapsed whole milliseconds exceed the interval, so 16 would give 40 Hz. */
const UPDATE_INTERVAL = 15;

interface Subscription {
  remove(): void;
}

function subscribeToDeviceMotion(listener: GravityListener): Subscription {
  DeviceMotion.setUpdateInterval(UPDATE_INTERVAL);
  return DeviceMotion.addListener((measurement: Partial<DeviceMotionMeasurement>) => {
    const { accelerationIncludingGravity: total, acceleration: linear, orientation = 0 } = measurement;
    // Android's first events can lack either field.
    if (!total || !linear) return;
    // On Android `orientation` is the display's rotation in degrees, which is not 0 on a tablet that is built for
    // landscape or that ignores the portrait lock. On iOS it is the device's pose, which does not turn the screen.
    const screenAngle = Platform.OS === 'android' ? toRadians(orientation) : 0;
    listener(rotateAboutZ([total.x - linear.x, total.y - linear.y, total.z - linear.z], screenAngle));
  });
}

/** The accelerometer reads in g: along gravity on iOS, against it on Android. */
function subscribeToAccelerometer(listener: GravityListener): Subscription {
  const factor = Platform.OS === 'ios' ? EARTH_GRAVITY : -EARTH_GRAVITY;
  Accelerometer.setUpdateInterval(UPDATE_INTERVAL);
  return Accelerometer.addListener(({ x, y, z }) => listener(scaleVector([x, y, z], factor)));
}

/** Android has no DeviceMotion without a gyroscope. */
export const motion: Motion = {
  checkAvailability: async () => (await DeviceMotion.isAvailableAsync()) || Accelerometer.isAvailableAsync(),
  // Listening needs no permission, and requestPermissionsAsync would prompt for fitness data.
  requestAccess: () => Promise.resolve(true),
  subscribeToGravity(listener) {
    let isCancelled = false;
    let subscription: Subscription | undefined;
    void DeviceMotion.isAvailableAsync().then((hasDeviceMotion) => {
      if (isCancelled) return;
      subscription = hasDeviceMotion ? subscribeToDeviceMotion(listener) : subscribeToAccelerometer(listener);
    });
    return () => {
      isCancelled = true;
      subscription?.remove();
    };
  },
};
