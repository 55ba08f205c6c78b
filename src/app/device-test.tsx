export { DeviceTestScreen as default } from '../features/shell/deferredScreens';
