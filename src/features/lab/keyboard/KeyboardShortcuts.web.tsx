import { useFocusEffect } from 'expo-router';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useCallback, useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from '../../../i18n';
import { IconButton, useLayout } from '../../../ui';
import { useController } from '../../simulation/controllerContext';
import { createKeyBindings, type KeyBindings } from './keyBindings';
import { ShortcutsDialog } from './ShortcutsDialog';

/** True from a press of Tab to the next pointer press, also while another screen covers the Lab. */
function useTabNavigationRef(): RefObject<boolean> {
  const isTabNavigationRef = useRef(false);
  useEffect(() => {
    const abortController = new AbortController();
    const options = { capture: true, signal: abortController.signal };
    document.addEventListener('keydown', ({ key }) => (isTabNavigationRef.current ||= key === 'Tab'), options);
    document.addEventListener('pointerdown', () => (isTabNavigationRef.current = false), options);
    return () => abortController.abort();
  }, []);
  return isTabNavigationRef;
}

/** Returns a function that removes the listener. */
function listenForKeys(bindings: KeyBindings, isTabNavigationRef: RefObject<boolean>): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    // A control that was clicked keeps the focus, but only one that was reached with Tab takes Space and the arrow keys.
    const isTabNavigation = isTabNavigationRef.current;
    const binding = bindings[event.key.toLowerCase()];
    const target = event.target as HTMLElement;
    if (!binding || event.ctrlKey || event.metaKey || event.altKey) return;
    if (target.matches('input:not([type=range])') || document.querySelector('[aria-modal=true]')) return;
    if (event.key.startsWith('Arrow') && target.matches(isTabNavigation ? 'input, [role=radio]' : 'input')) return;
    if (event.key === ' ' && isTabNavigation && target.matches('button, [role=radio], [role=switch], [role=tab]'))
      return;
    event.preventDefault();
    event.stopPropagation();
    if (!isTabNavigation) target.blur();
    if (binding.isRepeatable || !event.repeat) binding.runCommand();
  }

  document.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
}

/** Handles the Lab's keys while it has focus. The wide layout also gets a button that lists them. */
export function KeyboardShortcuts(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const controller = useController();
  const [isListOpen, setIsListOpen] = useState(false);
  const isTabNavigationRef = useTabNavigationRef();
  useFocusEffect(
    useCallback(
      () =>
        listenForKeys(
          createKeyBindings(controller, () => setIsListOpen(true)),
          isTabNavigationRef,
        ),
      [controller, isTabNavigationRef],
    ),
  );
  return (
    <>
      {isWide && <IconButton label={t('lab.keys.title')} icon={KeyboardIcon} onPress={() => setIsListOpen(true)} />}
      {isListOpen && <ShortcutsDialog onClose={() => setIsListOpen(false)} />}
    </>
  );
}
