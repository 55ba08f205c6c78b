import type { LessonId } from '../../model/lessonId';
import { BERNOULLI_LESSON } from './bernoulli';
import { BUOYANCY_LESSON } from './buoyancy';
import { HYDROSTATIC_LESSON } from './hydrostatic';
import { INCOMPRESSIBLE_LESSON } from './incompressible';
import type { Lesson } from './lessonTypes';
import { NO_SLIP_LESSON } from './noSlip';
import { SIMILARITY_LESSON } from './similarity';
import { SLOSHING_LESSON } from './sloshing';
import { SPHERE_LESSON } from './sphere';
import { SWIRL_LESSON } from './swirl';

const LESSON_DATA = {
  swirl: SWIRL_LESSON,
  hydrostatic: HYDROSTATIC_LESSON,
  sphere: SPHERE_LESSON,
  incompressible: INCOMPRESSIBLE_LESSON,
  sloshing: SLOSHING_LESSON,
  buoyancy: BUOYANCY_LESSON,
  noSlip: NO_SLIP_LESSON,
  bernoulli: BERNOULLI_LESSON,
  similarity: SIMILARITY_LESSON,
};

export const LESSONS: Readonly<Record<LessonId, Lesson>> = LESSON_DATA;

export type ResultName<Id extends LessonId> = keyof ReturnType<(typeof LESSON_DATA)[Id]['deriveResults']>;
