import { type } from 'arktype';
import { LESSON_IDS } from '../model/lessonId';
import { LESSON_STATES, LESSON_STEPS, type LessonProgress } from '../model/lessonProgress';
import type { TableCodec } from './tableCodec';
import { timestampSchema } from './timestampSchema';

const rowSchema = type({
  lesson_id: type.enumerated(...LESSON_IDS),
  state: type.enumerated(...LESSON_STATES),
  step: type.enumerated(...LESSON_STEPS),
  prediction_choice: 'number.integer >= 0 | null',
  prediction_correct: '0 | 1 | null',
  completed_at: timestampSchema.or('null'),
})
  .narrow(
    (row, context) =>
      row.step === 0 || row.prediction_choice !== null || context.mustBe('at step 0 without a prediction'),
  )
  .pipe((row): LessonProgress => ({
    lessonId: row.lesson_id,
    state: row.state,
    step: row.step,
    predictionChoice: row.prediction_choice,
    predictionCorrect: row.prediction_correct === null ? null : row.prediction_correct === 1,
    completedAt: row.completed_at,
  }));

export const PROGRESS_CODEC: TableCodec<LessonProgress> = {
  table: 'lesson_progress',
  keyColumn: 'lesson_id',
  parseRow: (row) => rowSchema(row),
  formatRow: (lessonId, progress) => ({
    lesson_id: lessonId,
    state: progress.state,
    step: progress.step,
    prediction_choice: progress.predictionChoice,
    prediction_correct: progress.predictionCorrect === null ? null : Number(progress.predictionCorrect),
    completed_at: progress.completedAt,
  }),
};
