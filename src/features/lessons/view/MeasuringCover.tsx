import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { colors, ProgressBar, spacing, Text } from '../../../ui';
import { useControl, useReadout } from '../../simulation/controllerContext';
import { useProgress } from './useProgress';

/** Covers the stale picture while the comparison runs without being drawn. */
export function MeasuringCover(): ReactElement | null {
  const { t } = useTranslation();
  const isHidden = useControl(({ experiment }) => experiment.isHidden);
  const { share } = useProgress();
  const isRunning = useReadout(({ status }) => status === 'running');
  if (!isHidden || !isRunning) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Text variant="label" color={colors.muted} maxFontScale={1.3}>
        {t('lessons.measuring')}
      </Text>
      <ProgressBar label={t('lessons.measuring')} fraction={share} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, backgroundColor: colors.background },
  bar: { width: 180 },
});
