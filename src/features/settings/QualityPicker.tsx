import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { formatFixed } from '../../i18n/format';
import { GRID_SIZE_BY_QUALITY, QUALITIES, type Quality } from '../../model/appSettings';
import { TANK_SIZE } from '../../model/physics';
import { colors, Icon, radii, spacing, Text, Touchable } from '../../ui';

interface QualityPickerProps {
  readonly value: Quality | null;
  readonly onChange: (quality: Quality) => void;
}

export function QualityPicker({ value, onChange }: QualityPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('settings.quality.title')} style={styles.group}>
      {QUALITIES.map((quality) => {
        const isSelected = quality === value;
        const gridSize = GRID_SIZE_BY_QUALITY[quality];
        return (
          <Touchable
            key={quality}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(quality)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? colors.accent : colors.muted} />
            <View style={styles.labels}>
              <View style={styles.heading}>
                <Text isBold>{t(`settings.quality.${quality}.name`)}</Text>
                <Text variant="caption" color={colors.muted} isNumeric>
                  {t('settings.quality.grid', { gridSize, cellSize: formatFixed((100 * TANK_SIZE) / gridSize, 1) })}
                </Text>
              </View>
              <Text variant="label" color={colors.muted}>
                {t(`settings.quality.${quality}.description`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  labels: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
