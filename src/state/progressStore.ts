import { useMemo } from 'react';
import type { LessonId } from '../model/lessonId';
import { createLessonProgress, type LessonProgress } from '../model/lessonProgress';
import { useUserData } from './userDataContext';

export interface ProgressActions {
  /** `transition` must be pure (create timestamps outside it): it is replayed on a database that opens later. */
  readonly updateProgress: (lessonId: LessonId, transition: (progress: LessonProgress) => LessonProgress) => void;
  /** Clears every lesson. Saved setups and settings are kept. */
  readonly resetProgress: () => Promise<boolean>;
}

export function useLessonProgress(lessonId: LessonId): LessonProgress {
  const progress = useUserData((state) => state.data.progress[lessonId]);
  return useMemo(() => progress ?? createLessonProgress(lessonId), [progress, lessonId]);
}

export function useProgressActions(): ProgressActions {
  const updateData = useUserData((state) => state.updateData);
  return useMemo(
    () => ({
      updateProgress: (lessonId, transition) =>
        void updateData(({ progress }) => {
          progress[lessonId] = transition(progress[lessonId] ?? createLessonProgress(lessonId));
        }),
      resetProgress: () =>
        updateData((data) => {
          data.progress = {};
        }),
    }),
    [updateData],
  );
}
