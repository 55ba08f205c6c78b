/** Home shows each group under its own heading, and numbers the lessons across groups. */
export const LESSON_GROUPS = [
  { key: 'basics', lessonIds: ['swirl', 'hydrostatic', 'sphere', 'incompressible'] },
  { key: 'advanced', lessonIds: ['sloshing', 'buoyancy', 'noSlip', 'bernoulli', 'similarity'] },
] as const;

export type LessonId = (typeof LESSON_GROUPS)[number]['lessonIds'][number];

export const LESSON_IDS: readonly LessonId[] = LESSON_GROUPS.flatMap((group) => group.lessonIds);

export function isLessonId(value: unknown): value is LessonId {
  return LESSON_IDS.includes(value as LessonId);
}
