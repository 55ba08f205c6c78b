import { useMemo } from 'react';
import { createDefaultSettings, type AppSettings, type Quality } from '../model/appSettings';
import { useServices } from '../services/services';
import { useUserData } from './userDataContext';

export interface SettingsActions {
  readonly updateSettings: (changes: Partial<AppSettings>) => void;
  /** Stores the device's default. Never replaces a quality that is already set, also in a database that opens later. */
  readonly setMeasuredQuality: (quality: Quality) => void;
}

export function useSettings(): AppSettings {
  const { deviceLocale } = useServices();
  const assignedSettings = useUserData((state) => state.data.settings);
  return useMemo(
    () => ({ ...createDefaultSettings(deviceLocale), ...assignedSettings }),
    [deviceLocale, assignedSettings],
  );
}

export function useSettingsActions(): SettingsActions {
  const updateData = useUserData((state) => state.updateData);
  return useMemo(
    () => ({
      updateSettings: (changes) =>
        void updateData(({ settings }) => {
          Object.assign(settings, changes);
        }),
      setMeasuredQuality: (quality) =>
        void updateData(
          ({ settings }) => {
            settings.quality ??= quality;
          },
          { isSilent: true },
        ),
    }),
    [updateData],
  );
}
