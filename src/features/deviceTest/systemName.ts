import { Platform } from 'react-native';

export const SYSTEM_NAME =
  Platform.OS === 'android'
    ? `Android ${Platform.constants.Release}, ${Platform.constants.Model}`
    : `iOS ${Platform.Version}`;
