import type { History, Lesson, Quantities } from '../../content/lessons/lessonTypes';
import type { Readouts } from '../../engine/runtime/runtimeTypes';

/** The samples of the controller's run at `index`, then its current state. Null before its first measurement. */
export function getHistory({ samples, measurements }: Readouts, index: number): History | null {
  const [runSamples, current] = [samples[index] ?? [], measurements[index]];
  if (!current) return null;
  return runSamples.at(-1)?.time === current.time ? runSamples : [...runSamples, current];
}

/** Null until both runs have reached every sample time. */
export function deriveResults(lesson: Lesson, [first, second]: Readouts['samples']): Quantities | null {
  const sampleCount = lesson.sampleTimes.length;
  return first?.length === sampleCount && second?.length === sampleCount ? lesson.deriveResults(first, second) : null;
}
