import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { useSettings, useSettingsActions } from '../../state/settingsStore';
import { useStorageStatus } from '../../state/userDataContext';
import { Card, colors, Screen, spacing, Text, Toggle } from '../../ui';
import { DeviceTestCard } from '../deviceTest/DeviceTestCard';
import { Section } from '../shell/Section';
import { StorageNotice } from '../shell/StorageNotice';
import { QualityPicker } from './QualityPicker';
import { ResetProgress } from './ResetProgress';

const TOGGLE_KEYS = ['haptics', 'keepAwake'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const isLoading = useStorageStatus() === 'loading';
  const { updateSettings } = useSettingsActions();
  return (
    <Screen title={t('settings.title')} maxWidth={620}>
      <StorageNotice />
      <Section title={t('settings.quality.title')}>
        <QualityPicker value={settings.quality} onChange={(quality) => updateSettings({ quality })} />
        {settings.quality === null && !isLoading && (
          <Text variant="label" color={colors.muted}>
            {t('settings.quality.unmeasured')}
          </Text>
        )}
      </Section>
      <Section title={t('settings.device')}>
        <DeviceTestCard />
        <Card style={styles.toggles}>
          {TOGGLE_KEYS.map((key) => (
            <Toggle
              key={key}
              label={t(`settings.${key}.name`)}
              isBold
              description={t(`settings.${key}.description`)}
              value={settings[key]}
              onChange={(value) => updateSettings({ [key]: value })}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('settings.reset.title')}>
        <ResetProgress />
      </Section>
      <Text variant="caption" color={colors.muted} style={styles.about}>
        {t('settings.about', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toggles: { gap: spacing.sm, paddingVertical: spacing.md },
  about: { marginTop: spacing.md, textAlign: 'center' },
});
