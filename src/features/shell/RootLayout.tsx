import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { setLocale } from '../../i18n';
import { useSettings } from '../../state/settingsStore';
import { useUserData } from '../../state/userDataContext';
import { colors, ToastHost, useAppFonts } from '../../ui';
import { loadDeferredScreens } from './deferredScreens';
import { UnloadGuard } from './UnloadGuard';

export { CrashScreen as ErrorBoundary } from './CrashScreen';

/** Puts Home under every deep link, so that Back always has a target. */
export const routerSettings = { anchor: 'index' };

const THEME: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

/** Android destroys the GL context of a screen that an opaque screen covers, and the water with it. */
const TERM_PRESENTATION = Platform.OS === 'android' ? 'transparentModal' : 'card';

export function RootLayout(): ReactElement | null {
  const areFontsLoaded = useAppFonts();
  const { locale } = useSettings();
  const loadData = useUserData((state) => state.loadData);
  useEffect(() => setLocale(locale), [locale]);
  useEffect(() => {
    if (!areFontsLoaded) return;
    // In a browser both are large downloads, which must follow the fonts and the first screen's render.
    const timer = setTimeout(() => {
      void loadData();
      void loadDeferredScreens();
    });
    return () => clearTimeout(timer);
  }, [areFontsLoaded, loadData]);
  if (!areFontsLoaded) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={THEME}>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="index" />
          {/* On iOS the back swipe would capture drags that orbit and stir. */}
          <Stack.Screen name="lab" dangerouslySingular options={{ gestureEnabled: false }} />
          {/* From iOS 26 that swipe starts anywhere on the screen by default. */}
          <Stack.Screen name="lessons/[id]" options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="terms/[key]" options={{ presentation: TERM_PRESENTATION }} />
        </Stack>
        <ToastHost />
        <UnloadGuard />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
