import type { ResultName } from '../../../src/content/lessons';
import type { LessonId } from '../../../src/model/lessonId';
import type { Check } from '../../../src/validation/check';

/** Checks what a lesson's text claims about the results that its Explain step quotes, given in SI units. */
export type LessonClaims<Id extends LessonId> = (results: Readonly<Record<ResultName<Id>, number>>) => Check[];
