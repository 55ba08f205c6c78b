import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { formatPercent } from '../../../i18n/format';
import { colors, Text } from '../../../ui';
import { useControl } from '../lessonContext';
import { useProgress } from './useProgress';

/** Covers the stale picture while the comparison runs without being drawn. */
export function MeasuringCover(): ReactElement | null {
  const { t } = useTranslation();
  const isHidden = useControl(({ experiment }) => experiment.isHidden);
  const label = t('lessons.measuring', { progress: formatPercent(useProgress().share) });
  if (!isHidden) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Text variant="label" color={colors.muted} isNumeric>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
});
