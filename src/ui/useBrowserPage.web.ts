import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type Ref } from 'react';
import type { ViewInstance } from 'react-native';
import { useTranslation } from '../i18n';

/**
 * Titles the browser's tab while the calling screen is on top, and restores the screen's keyboard focus when it returns
 * there: a covered screen is not displayed, which drops the focus. Returns the ref for the screen's root view.
 */
export function useBrowserPage(title: string): Ref<ViewInstance> {
  const { t } = useTranslation();
  const appName = t('shell.appName');
  const tabTitle = title === appName ? title : t('shell.tabTitle', { title, appName });
  useFocusEffect(
    useCallback(() => {
      document.title = tabTitle;
    }, [tabTitle]),
  );

  const rootRef = useRef<ViewInstance>(null);
  const focusedElementRef = useRef<HTMLElement | null>(null);
  useFocusEffect(
    useCallback(() => {
      const root: unknown = rootRef.current;
      if (!(root instanceof HTMLElement)) return;
      focusedElementRef.current?.focus({ preventScroll: true });
      function recordFocus({ target }: FocusEvent): void {
        // Focusing an input could open the on-screen keyboard.
        if (target instanceof HTMLElement && !target.matches('input')) focusedElementRef.current = target;
      }
      root.addEventListener('focusin', recordFocus);
      return () => root.removeEventListener('focusin', recordFocus);
    }, []),
  );
  return rootRef;
}
