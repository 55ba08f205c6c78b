import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { LESSON_IDS, type LessonId } from '../../../model/lessonId';
import { Button, colors, Equation, Text } from '../../../ui';
import { Section } from '../../shell/Section';
import { useReadout } from '../../simulation/controllerContext';
import { useLesson } from '../lessonContext';
import { deriveResults } from '../runHistory';
import { TemplateText } from '../TemplateText';
import { Evidence } from './Evidence';

interface ExplanationProps {
  readonly lessonId: LessonId;
  readonly choiceIndex: number | null;
  readonly onFinish: () => void;
  readonly onRestart: () => void;
}

export function Explanation({ lessonId, choiceIndex, onFinish, onRestart }: ExplanationProps): ReactElement {
  const { t } = useTranslation();
  const { lesson, text } = useLesson();
  const samples = useReadout((readouts) => (readouts.isFinished ? readouts.samples : null));
  const results = (samples && deriveResults(lesson, samples)) ?? undefined;
  const nextLessonId = LESSON_IDS[LESSON_IDS.indexOf(lessonId) + 1];
  return (
    <>
      <Section title={text.explain.title}>
        {text.explain.paragraphs.map((paragraph) => (
          <TemplateText key={paragraph} template={paragraph} />
        ))}
        <Equation highlightedTerms={lesson.terms} onPressTerm={(term) => router.push(`/terms/${term}`)} />
      </Section>
      <Section title={t('lessons.evidence')}>
        {results ? (
          <Evidence choiceIndex={choiceIndex} results={results} />
        ) : (
          <Text variant="label" color={colors.muted}>
            {t('lessons.unmeasured')}
          </Text>
        )}
      </Section>
      <Section title={t('lessons.limits')}>
        <TemplateText template={text.limits} results={results} variant="label" color={colors.muted} />
      </Section>
      <Section title={t('lessons.explore')}>
        <TemplateText template={text.labHint} variant="label" color={colors.muted} />
      </Section>
      {nextLessonId && (
        <Button
          label={t('lessons.next', { title: t(`home.lessonTitles.${nextLessonId}`) })}
          trailingIcon={ChevronRight}
          onPress={() => {
            onFinish();
            router.replace(`/lessons/${nextLessonId}`);
          }}
        />
      )}
      <Button
        label={t('lessons.restart')}
        variant="plain"
        icon={RotateCcw}
        onPress={() => {
          onFinish();
          onRestart();
        }}
      />
    </>
  );
}
