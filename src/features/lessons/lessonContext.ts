import { createContext, use } from 'react';
import type { Lesson, RunIndex } from '../../content/lessons/lessonTypes';
import type { LessonText } from '../../i18n/en/lessons/lessonText';
import { colors } from '../../ui';

export const RUN_COLORS = [colors.accent, colors.warning] as const;

export interface LessonSession {
  readonly lesson: Lesson;
  readonly text: LessonText;
  /** The lesson's runs that the current step shows, in the order of the controller's runs. */
  readonly runIndices: readonly RunIndex[];
}

export const LessonContext = createContext<LessonSession | null>(null);

export function useLesson(): LessonSession {
  const session = use(LessonContext);
  if (!session) throw new Error('useLesson requires a LessonContext provider');
  return session;
}
