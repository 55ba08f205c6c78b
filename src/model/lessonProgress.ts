import type { LessonId } from './lessonId';

export const LESSON_STATES = ['notStarted', 'inProgress', 'completed'] as const;
export type LessonState = (typeof LESSON_STATES)[number];

/** Predict, Watch, Compare and Explain. */
export const LESSON_STEPS = [0, 1, 2, 3] as const;
export type LessonStep = (typeof LESSON_STEPS)[number];

const PREDICT_STEP = 0;
const EXPLAIN_STEP = 3;

export interface LessonProgress {
  readonly lessonId: LessonId;
  readonly state: LessonState;
  readonly step: LessonStep;
  /** Index of the chosen option. */
  readonly predictionChoice: number | null;
  readonly predictionCorrect: boolean | null;
  /** ISO 8601 time of the first completion. */
  readonly completedAt: string | null;
}

export function createLessonProgress(lessonId: LessonId): LessonProgress {
  return {
    lessonId,
    state: 'notStarted',
    step: PREDICT_STEP,
    predictionChoice: null,
    predictionCorrect: null,
    completedAt: null,
  };
}

/** Starts the lesson. A completed lesson stays completed. */
export function choosePrediction(progress: LessonProgress, choiceIndex: number, isCorrect: boolean): LessonProgress {
  const state = progress.state === 'completed' ? 'completed' : 'inProgress';
  return { ...progress, state, predictionChoice: choiceIndex, predictionCorrect: isCorrect };
}

/** Returns `progress` unchanged while it has no prediction. */
export function goToStep(progress: LessonProgress, step: LessonStep): LessonProgress {
  return progress.predictionChoice === null ? progress : { ...progress, step };
}

/** Returns `progress` unchanged before the Explain step. */
export function completeLesson(progress: LessonProgress, timestamp: string): LessonProgress {
  if (progress.step !== EXPLAIN_STEP) return progress;
  return { ...progress, state: 'completed', completedAt: progress.completedAt ?? timestamp };
}

/** Returns to Predict without a prediction. A completed lesson stays completed. */
export function restartLesson(progress: LessonProgress): LessonProgress {
  return { ...progress, step: PREDICT_STEP, predictionChoice: null, predictionCorrect: null };
}
