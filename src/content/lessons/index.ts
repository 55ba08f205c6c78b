import type { LessonId } from '../../model/lessonId';
import { HYDROSTATIC_LESSON } from './hydrostatic';
import { INCOMPRESSIBLE_LESSON } from './incompressible';
import type { Lesson } from './lessonTypes';
import { SPHERE_LESSON } from './sphere';
import { SWIRL_LESSON } from './swirl';

const LESSON_DATA = {
  swirl: SWIRL_LESSON,
  hydrostatic: HYDROSTATIC_LESSON,
  sphere: SPHERE_LESSON,
  incompressible: INCOMPRESSIBLE_LESSON,
};

export const LESSONS: Readonly<Record<LessonId, Lesson>> = LESSON_DATA;

export type ResultName<Id extends LessonId> = keyof ReturnType<(typeof LESSON_DATA)[Id]['deriveResults']>;
