import { useFocusEffect } from 'expo-router';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { IconButton, useLayout } from '../../../ui';
import { useController } from '../../simulation/controllerContext';
import { createKeyBindings, type KeyBindings } from './keyBindings';
import { ShortcutsDialog } from './ShortcutsDialog';

/** Returns a function that removes the listeners. */
function listenForKeys(bindings: KeyBindings): () => void {
  // A control that was clicked keeps the focus, but only one that was reached with Tab takes Space and the arrow keys.
  let isTabNavigation = false;

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Tab') isTabNavigation = true;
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

  const abortController = new AbortController();
  const options = { capture: true, signal: abortController.signal };
  document.addEventListener('keydown', handleKeyDown, options);
  document.addEventListener('pointerdown', () => (isTabNavigation = false), options);
  return () => abortController.abort();
}

/** Handles the Lab's keys while it has focus. The wide layout also gets a button that lists them. */
export function KeyboardShortcuts(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const controller = useController();
  const [isListOpen, setIsListOpen] = useState(false);
  useFocusEffect(
    useCallback(() => listenForKeys(createKeyBindings(controller, () => setIsListOpen(true))), [controller]),
  );
  return (
    <>
      {isWide && <IconButton label={t('lab.keys.title')} icon={KeyboardIcon} onPress={() => setIsListOpen(true)} />}
      {isListOpen && <ShortcutsDialog onClose={() => setIsListOpen(false)} />}
    </>
  );
}
