import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { formatFixed } from '../../i18n/format';
import { GRID_SIZE_BY_QUALITY, QUALITIES, type Quality } from '../../model/appSettings';
import { TANK_SIZE } from '../../model/physics';
import { colors, RadioCard, spacing, Text } from '../../ui';

interface QualityPickerProps {
  readonly value: Quality | null;
  readonly onChange: (quality: Quality) => void;
}

export function QualityPicker({ value, onChange }: QualityPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('settings.quality.title')} style={styles.group}>
      {QUALITIES.map((quality) => {
        const gridSize = GRID_SIZE_BY_QUALITY[quality];
        return (
          <RadioCard key={quality} isSelected={quality === value} onPress={() => onChange(quality)}>
            <View style={styles.heading}>
              <Text isBold>{t(`settings.quality.${quality}.name`)}</Text>
              <Text variant="caption" color={colors.muted} isNumeric>
                {t('settings.quality.grid', { gridSize, cellSize: formatFixed((100 * TANK_SIZE) / gridSize, 1) })}
              </Text>
            </View>
            <Text variant="label" color={colors.muted}>
              {t(`settings.quality.${quality}.description`)}
            </Text>
          </RadioCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
