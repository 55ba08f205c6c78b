import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, Icon, radii, spacing, Touchable, useLayout } from '../../../ui';
import { useLesson } from '../lessonContext';
import { TemplateText } from '../TemplateText';

interface PredictionOptionsProps {
  readonly choiceIndex: number | null;
  readonly onChoose: (optionIndex: number) => void;
}

export function PredictionOptions({ choiceIndex, onChoose }: PredictionOptionsProps): ReactElement {
  const { isWide, controlSize } = useLayout();
  const { predict, options } = useLesson().text;
  return (
    <View role="radiogroup" aria-label={predict.title} style={styles.group}>
      {options.map(({ text }, optionIndex) => {
        const isSelected = optionIndex === choiceIndex;
        return (
          <Touchable
            key={text}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChoose(optionIndex)}
            style={[styles.option, { minHeight: controlSize + spacing.lg }, isSelected && styles.selected]}
          >
            <Icon icon={isSelected ? CircleDot : Circle} color={isSelected ? colors.accent : colors.muted} />
            <TemplateText template={text} variant={isWide ? 'body' : 'label'} style={styles.label} />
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
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  label: { flex: 1 },
});
