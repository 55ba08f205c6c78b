import { LESSONS } from '../../content/lessons';
import type { LessonId } from '../../model/lessonId';
import { choosePrediction, completeLesson, goToStep, restartLesson, type LessonStep } from '../../model/lessonProgress';
import { useProgressActions } from '../../state/progressStore';

export interface LessonActions {
  readonly chooseOption: (optionIndex: number) => void;
  readonly openStep: (step: LessonStep) => void;
  /** For each button that moves on from Explain. Leaving with Back keeps the lesson in progress. */
  readonly finishLesson: () => void;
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
    openStep: (step) => updateProgress(lessonId, (progress) => goToStep(progress, step)),
    finishLesson: () => {
      const timestamp = new Date().toISOString();
      updateProgress(lessonId, (progress) => completeLesson(progress, timestamp));
    },
    restartLesson: () => updateProgress(lessonId, restartLesson),
  };
}
