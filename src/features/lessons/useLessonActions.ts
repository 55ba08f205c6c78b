import { LESSONS } from '../../content/lessons';
import type { LessonId } from '../../model/lessonId';
import { choosePrediction, completeLesson, goToStep, restartLesson, type LessonStep } from '../../model/lessonProgress';
import { useProgressActions } from '../../state/progressStore';

export interface LessonActions {
  readonly chooseOption: (optionIndex: number) => void;
  /** Opening Explain completes the lesson, so that every way of leaving it counts. */
  readonly openStep: (step: LessonStep) => void;
  readonly restartLesson: () => void;
}

export function useLessonActions(lessonId: LessonId): LessonActions {
  const { updateProgress } = useProgressActions();
  const { correctOptionIndex } = LESSONS[lessonId];
  return {
    chooseOption: (optionIndex) =>
      updateProgress(lessonId, (progress) =>
        choosePrediction(progress, optionIndex, optionIndex === correctOptionIndex),
      ),
    openStep: (step) => {
      const timestamp = new Date().toISOString();
      updateProgress(lessonId, (progress) => completeLesson(goToStep(progress, step), timestamp));
    },
    restartLesson: () => updateProgress(lessonId, restartLesson),
  };
}
