import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Lesson, RunIndex } from '../../content/lessons/lessonTypes';
import type { LessonText } from '../../i18n/en/lessons/lessonText';
import { colors } from '../../ui';
import type { SimulationController, SimulationControls, SimulationReadouts } from '../simulation/controllerTypes';

export const RUN_COLORS = [colors.accent, colors.warning] as const;

export interface LessonSession {
  readonly lesson: Lesson;
  readonly text: LessonText;
  readonly controller: SimulationController;
  /** The lesson's runs that the current step shows, in the order of the controller's runs. */
  readonly runIndices: readonly RunIndex[];
}

export const LessonContext = createContext<LessonSession | null>(null);

export function useLesson(): LessonSession {
  const session = use(LessonContext);
  if (!session) throw new Error('useLesson requires a LessonContext provider');
  return session;
}

export function useControl<Selection>(selector: (controls: SimulationControls) => Selection): Selection {
  return useStore(useLesson().controller.controls, selector);
}

export function useReadout<Selection>(selector: (readouts: SimulationReadouts) => Selection): Selection {
  return useStore(useLesson().controller.readouts, selector);
}
