import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { LESSONS } from '../../content/lessons';
import { useTranslation } from '../../i18n';
import type { LessonId } from '../../model/lessonId';
import { LESSON_STEPS } from '../../model/lessonProgress';
import { useLessonProgress } from '../../state/progressStore';
import { colors, Screen, Text, useLayout } from '../../ui';
import { ControllerContext } from '../simulation/controllerContext';
import { useSimulationController } from '../simulation/useSimulationController';
import { LessonContext, type LessonSession } from './lessonContext';
import { LessonFooter } from './LessonFooter';
import { LessonLayout } from './LessonLayout';
import { Captions } from './panels/Captions';
import { Explanation } from './panels/Explanation';
import { LessonGraph } from './panels/LessonGraph';
import { PredictionOptions } from './panels/PredictionOptions';
import { StepHeading } from './panels/StepHeading';
import { Verdict } from './panels/Verdict';
import { StepBar } from './StepBar';
import { getRunIndices, startStep, STEP_KEYS, type StepKey } from './steps';
import { useLessonActions } from './useLessonActions';
import { ExperimentCard } from './view/ExperimentCard';

function useLessonSession(lessonId: LessonId, step: StepKey): LessonSession {
  const { t } = useTranslation();
  return useMemo(() => {
    const lesson = LESSONS[lessonId];
    const text = t(`lessons.pages.${lessonId}`, { returnObjects: true, skipInterpolation: true });
    return { lesson, text, runIndices: getRunIndices(lesson, step) };
  }, [t, lessonId, step]);
}

export function LessonPlayer({ lessonId }: { readonly lessonId: LessonId }): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const progress = useLessonProgress(lessonId);
  const { chooseOption, openStep, finishLesson, restartLesson } = useLessonActions(lessonId);
  const step = STEP_KEYS[progress.step];
  const session = useLessonSession(lessonId, step);
  const controller = useSimulationController();
  // A layout effect, so that no frame shows this step's labels beside the previous step's measurements.
  useLayoutEffect(() => startStep(controller, session.lesson, step), [controller, session.lesson, step]);
  const choiceIndex = progress.predictionChoice;
  const nextStep = LESSON_STEPS[progress.step + 1] ?? progress.step;
  return (
    <ControllerContext value={controller}>
      <LessonContext value={session}>
        <Screen
          title={t(`home.lessonTitles.${lessonId}`)}
          isScrollable={false}
          maxWidth={isWide ? 1400 : 720}
          headerAction={
            <Text testID="lesson-step" variant="label" color={colors.muted} isNumeric maxFontScale={1.2}>
              {t('lessons.stepCounter', { number: progress.step + 1, total: LESSON_STEPS.length })}
            </Text>
          }
          footer={
            <LessonFooter
              step={step}
              canContinue={choiceIndex !== null}
              onContinue={() => openStep(nextStep)}
              onFinish={finishLesson}
            />
          }
        >
          <StepBar progress={progress} onSelect={openStep} />
          <LessonLayout
            step={step}
            heading={step === 'explain' ? <Verdict choiceIndex={choiceIndex} /> : <StepHeading step={step} />}
            experiment={<ExperimentCard step={step} />}
          >
            {step === 'predict' && <PredictionOptions choiceIndex={choiceIndex} onChoose={chooseOption} />}
            {step === 'watch' && <Captions />}
            {step === 'compare' && <LessonGraph />}
            {step === 'explain' && (
              <Explanation
                lessonId={lessonId}
                choiceIndex={choiceIndex}
                onFinish={finishLesson}
                onRestart={restartLesson}
              />
            )}
          </LessonLayout>
        </Screen>
      </LessonContext>
    </ControllerContext>
  );
}
