export { DeviceTestScreen as default } from '../features/deviceTest/DeviceTestScreen';
