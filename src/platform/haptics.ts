import { Platform, TurboModuleRegistry } from 'react-native';
import type * as HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../services/haptics';

export const haptics: Haptics = {
  playTick() {
    // The package throws on import where its native module is missing, as in Expo Go.
    if (Platform.OS !== 'web' && !TurboModuleRegistry.get('RNHapticFeedback')) return;
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require('react-native-haptic-feedback') as typeof HapticFeedback).trigger('impactLight');
  },
};
