import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OPTION_INDICES, type Quantities } from '../../../content/lessons/lessonTypes';
import { useTranslation } from '../../../i18n';
import { Card, colors, Icon, radii, spacing, Text } from '../../../ui';
import { useLesson } from '../lessonContext';
import { TemplateText } from '../TemplateText';

interface EvidenceProps {
  readonly choiceIndex: number | null;
  readonly results: Quantities;
}

/** Each option with the measurement that confirms or refutes it: the learner's first, then the correct one. */
export function Evidence({ choiceIndex, results }: EvidenceProps): ReactElement[] {
  const { t } = useTranslation();
  const { lesson, text } = useLesson();
  const getPriority = (index: number): number =>
    2 * Number(index === choiceIndex) + Number(index === lesson.correctOptionIndex);
  const sortedIndices = [...OPTION_INDICES].sort((first, second) => getPriority(second) - getPriority(first));
  return sortedIndices.map((index) => {
    const isCorrect = index === lesson.correctOptionIndex;
    const isChosen = index === choiceIndex;
    const wrongColor = isChosen ? colors.danger : colors.muted;
    const color = isCorrect ? colors.success : wrongColor;
    return (
      <Card key={index} testID={`evidence-${index}`} style={[styles.card, isChosen && { borderColor: color }]}>
        <View style={styles.marks}>
          <Icon icon={isCorrect ? Check : X} color={color} size={16} />
          <Text variant="caption" isBold color={color} style={styles.mark}>
            {t(isCorrect ? 'lessons.marks.correct' : 'lessons.marks.wrong')}
          </Text>
          {isChosen && (
            <Text variant="caption" color={color}>
              {t('lessons.marks.chosen')}
            </Text>
          )}
        </View>
        <TemplateText template={text.options[index].text} variant="label" isBold />
        <TemplateText template={text.options[index].evidence} results={results} variant="label" color={colors.muted} />
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.md, borderRadius: radii.md, borderWidth: 1, borderColor: colors.card },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  mark: { flexGrow: 1 },
});
