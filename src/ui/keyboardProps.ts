import type { Role } from 'react-native';

/** Phones activate a focused control of any role by themselves. */
export function getKeyboardProps(_role: Role, _onPress?: () => void): object {
  return {};
}
