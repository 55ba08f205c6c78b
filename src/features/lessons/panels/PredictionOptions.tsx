import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioCard, spacing, useLayout } from '../../../ui';
import { useLesson } from '../lessonContext';
import { TemplateText } from '../TemplateText';

interface PredictionOptionsProps {
  readonly choiceIndex: number | null;
  readonly onChoose: (optionIndex: number) => void;
}

export function PredictionOptions({ choiceIndex, onChoose }: PredictionOptionsProps): ReactElement {
  const { isWide } = useLayout();
  const { predict, options } = useLesson().text;
  return (
    <View role="radiogroup" aria-label={predict.title} style={styles.group}>
      {options.map(({ text }, optionIndex) => (
        <RadioCard key={text} isSelected={optionIndex === choiceIndex} onPress={() => onChoose(optionIndex)}>
          <TemplateText template={text} variant={isWide ? 'title' : 'label'} isBold={false} />
        </RadioCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
