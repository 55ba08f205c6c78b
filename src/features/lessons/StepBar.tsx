import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { LESSON_STEPS, type LessonProgress, type LessonStep } from '../../model/lessonProgress';
import { colors, radii, Text, Touchable, useLayout } from '../../ui';

interface StepBarProps {
  readonly progress: LessonProgress;
  readonly onSelect: (step: LessonStep) => void;
}

/** Earlier steps can be reopened, and in a completed lesson later ones too. */
export function StepBar({ progress, onSelect }: StepBarProps): ReactElement {
  const { t } = useTranslation();
  const stepStyle = [styles.step, { minHeight: useLayout().controlSize }];
  const canSkip = progress.state === 'completed' && progress.predictionChoice !== null;
  return (
    <View role="navigation" aria-label={t('lessons.stepList')} style={styles.bar}>
      {LESSON_STEPS.map((step) => {
        const isCurrent = step === progress.step;
        const name = t(`lessons.steps.${step}`);
        const content = (
          <>
            <View style={[styles.track, step <= progress.step && styles.reached]} />
            <Text
              variant="caption"
              isBold={isCurrent}
              color={isCurrent ? colors.text : colors.muted}
              maxFontScale={1.2}
            >
              {name}
            </Text>
          </>
        );
        return step < progress.step || (canSkip && !isCurrent) ? (
          <Touchable
            key={step}
            aria-label={t('lessons.stepName', { name })}
            onPress={() => onSelect(step)}
            style={stepStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View key={step} style={stepStyle}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6, marginTop: -6 },
  step: { flex: 1, justifyContent: 'center', gap: 6 },
  track: { height: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
});
