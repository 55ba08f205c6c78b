import { choosePrediction, completeLesson, createLessonProgress, goToStep, restartLesson } from './lessonProgress';

const FIRST_TIMESTAMP = '2027-01-07T12:00:00.000Z';
const initial = createLessonProgress('swirl');
const predicted = choosePrediction(initial, 2, false);
const completed = completeLesson(goToStep(predicted, 3), FIRST_TIMESTAMP);

test('a lesson cannot leave Predict without a prediction', () => {
  expect(goToStep(initial, 1)).toMatchObject({ state: 'notStarted', step: 0 });
  expect(goToStep(predicted, 1)).toMatchObject({ state: 'inProgress', step: 1, predictionChoice: 2 });
});

test('only the Explain step completes a lesson, whatever the prediction', () => {
  expect(completeLesson(goToStep(predicted, 2), FIRST_TIMESTAMP).state).toBe('inProgress');
  expect(completed).toMatchObject({ state: 'completed', predictionCorrect: false, completedAt: FIRST_TIMESTAMP });
});

test('a replay asks for a new prediction and keeps the first completion', () => {
  const restarted = restartLesson(completed);
  expect(restarted).toMatchObject({ state: 'completed', step: 0, predictionChoice: null, predictionCorrect: null });
  const replayed = goToStep(choosePrediction(restarted, 0, true), 3);
  expect(replayed.state).toBe('completed');
  expect(completeLesson(replayed, '2027-02-01T12:00:00.000Z').completedAt).toBe(FIRST_TIMESTAMP);
});
