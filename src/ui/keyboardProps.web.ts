import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const FOCUS_OFFSETS: Readonly<Record<string, number>> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** react-native-web handles Space for buttons only, and has no arrow-key navigation in a radio group. */
export function getKeyboardProps(role: Role, onPress?: () => void): object {
  if (role === 'button') return {};
  return {
    onKeyDown: (event: KeyboardEvent<HTMLElement>): void => {
      if (event.key === ' ') {
        event.preventDefault();
        if (!event.repeat) onPress?.();
      }
      const offset = FOCUS_OFFSETS[event.key];
      const group = event.currentTarget.closest('[role=radiogroup]');
      if (offset === undefined || !group) return;
      event.preventDefault();
      const radios = [...group.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled=true])')];
      radios.at((radios.indexOf(event.currentTarget) + offset) % radios.length)?.focus();
    },
  };
}
