import { LESSONS } from '../../../src/content/lessons';
import type { ValueRange } from '../../../src/model/measurements';
import { LESSON_GROUPS, type LessonId } from '../../../src/model/lessonId';
import { getElement } from '../../../src/model/series';
import { checkAtMost, type Check } from '../../../src/validation/check';
import { checkLessonClaims } from '../lessons/claims';
import { defineCases, type ValidationContext } from '../validationCase';

/** The graph's margin shows about 2% more than the range. False for NaN. */
function isVisible(value: number, { min, max }: ValueRange): boolean {
  return Math.abs(value - (min + max) / 2) <= 0.52 * (max - min);
}

/** Runs the comparison and derives its results as the Lesson Player does. */
async function checkLesson(
  context: ValidationContext,
  { lessonId }: { readonly lessonId: LessonId },
): Promise<Check[]> {
  const { runs, probes, sampleTimes, graph, deriveResults } = LESSONS[lessonId];
  const histories = await context.simulateCases(
    runs.map(({ definition, parameters }) => ({ scene: definition, ...parameters, probes, sampleTimes })),
  );
  const results = Object.entries(deriveResults(getElement(histories, 0), getElement(histories, 1)));
  const clippedPoints = runs
    .flatMap((run, runIndex) => run.measureCurve(getElement(histories, runIndex)))
    .filter(([x, y]) => !isVisible(x, graph.x) || !isVisible(y, graph.y));
  return [
    ...checkLessonClaims(lessonId, Object.fromEntries(results.map(([name, [value]]) => [name, value]))),
    checkAtMost('Points outside the graph', clippedPoints.length, 0),
  ];
}

/** `npm test` checks the claims of the `basics` group in e2e/lessons.spec.ts, which already runs them at 32³. */
export const LESSON_CASES = defineCases(
  'Lesson',
  checkLesson,
  LESSON_GROUPS.flatMap(({ key, lessonIds }) =>
    lessonIds.map((lessonId) => ({ name: lessonId, lessonId, isQuick: key !== 'basics' })),
  ),
);
