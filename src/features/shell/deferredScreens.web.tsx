import type { ComponentType } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { useTranslation } from '../../i18n';
import { colors } from '../../ui';
import { CrashScreen } from './CrashScreen';
import type * as SimulationScreens from './simulationScreens';

type Screens = typeof SimulationScreens;

const useDownload = create<{ readonly screens?: Screens; readonly error?: Error }>(() => ({}));

/** Downloads the engine and its screens, which Home does not wait for. Never rejects. */
export async function loadDeferredScreens(): Promise<void> {
  useDownload.setState({ error: undefined });
  try {
    useDownload.setState({ screens: await import('./simulationScreens') });
  } catch (error) {
    useDownload.setState({ error: error as Error });
  }
}

function deferScreen(name: keyof Screens): ComponentType {
  return function DeferredScreen() {
    const { t } = useTranslation();
    const { screens, error } = useDownload();
    const Screen = screens?.[name];
    if (Screen) return <Screen />;
    if (error) return <CrashScreen error={error} retry={loadDeferredScreens} />;
    return (
      <ActivityIndicator aria-label={t('simulation.preparing')} color={colors.accent} style={StyleSheet.absoluteFill} />
    );
  };
}

export const DeviceTestScreen = deferScreen('DeviceTestScreen');
export const LabScreen = deferScreen('LabScreen');
export const LessonScreen = deferScreen('LessonScreen');
