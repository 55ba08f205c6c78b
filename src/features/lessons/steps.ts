import { RUN_INDICES, type Lesson, type RunIndex } from '../../content/lessons/lessonTypes';
import type { Experiment } from '../../engine/runtime/runtimeTypes';
import type { LessonStep } from '../../model/lessonProgress';
import { getElement } from '../../model/series';
import type { SimulationController } from '../simulation/controllerTypes';

export const STEP_KEYS = ['predict', 'watch', 'compare', 'explain'] as const;
export type StepKey = (typeof STEP_KEYS)[LessonStep];

export function getRunIndices(lesson: Lesson, step: StepKey): readonly RunIndex[] {
  return step === 'predict' || step === 'watch' ? [lesson.watch.runIndex] : RUN_INDICES;
}

function createExperiment(lesson: Lesson, step: StepKey): Experiment {
  const { runs, sampleTimes, watch } = lesson;
  return {
    runs: getRunIndices(lesson, step).map((runIndex) => runs[runIndex]),
    sampleTimes,
    stopTime: (step === 'watch' ? watch.stopTime : undefined) ?? getElement(sampleTimes, -1),
  };
}

/** Predict shows plain water, so that the picture does not reveal the answer. */
function loadStep(controller: SimulationController, lesson: Lesson, step: StepKey): void {
  const { camera, slowSpeed = 1 } = lesson.view;
  const { color, tracers = false } = step === 'predict' ? {} : lesson.view;
  controller.loadExperiment(createExperiment(lesson, step));
  controller.setProbes(lesson.probes);
  controller.setCamera(camera);
  controller.setDisplay({ colorField: color?.field ?? null, colorRange: color ?? null, tracers });
  controller.setSpeed(slowSpeed);
  controller.setPlaying(step !== 'predict');
}

/** Runs the comparison to its end without drawing it, and again if a lost context discards its samples. */
function finishComparison(controller: SimulationController): () => void {
  const updatePlayback = (isFinished: boolean): void => {
    controller.setHidden(!isFinished);
    if (!isFinished) controller.setPlaying(true);
  };
  updatePlayback(controller.readouts.getState().isFinished);
  return controller.readouts.subscribe(({ isFinished }, previous) => {
    if (isFinished !== previous.isFinished) updatePlayback(isFinished);
  });
}

/** Explain continues a comparison that is already loaded. Call the returned function, if any, when the step ends. */
export function startStep(controller: SimulationController, lesson: Lesson, step: StepKey): (() => void) | undefined {
  const hasComparison = controller.controls.getState().experiment.runs.length === lesson.runs.length;
  if (step !== 'explain' || !hasComparison) loadStep(controller, lesson, step);
  return step === 'explain' ? finishComparison(controller) : undefined;
}
