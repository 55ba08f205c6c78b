import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { applyOpacity, colors, Icon, radii, spacing, Text } from '../../../ui';
import { useLesson } from '../lessonContext';
import { TemplateText } from '../TemplateText';

export function Verdict({ choiceIndex }: { readonly choiceIndex: number | null }): ReactElement | null {
  const { t } = useTranslation();
  const { lesson, text } = useLesson();
  const option = text.options[choiceIndex ?? -1];
  if (!option) return null;
  const isCorrect = choiceIndex === lesson.correctOptionIndex;
  const color = isCorrect ? colors.success : colors.danger;
  return (
    <View testID="verdict" style={[styles.verdict, { backgroundColor: applyOpacity(color, 0.12) }]}>
      <Icon icon={isCorrect ? CircleCheck : CircleX} color={color} size={24} />
      <View style={styles.text}>
        <Text role="heading" aria-level={2} variant="heading" color={color}>
          {t(isCorrect ? 'lessons.verdict.right' : 'lessons.verdict.wrong')}
        </Text>
        <TemplateText template={`${t('lessons.verdict.choice')} “${option.text}”`} variant="label" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.md },
  text: { flex: 1, gap: 2 },
});
