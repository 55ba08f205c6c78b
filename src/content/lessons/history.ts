import type { TermKey } from '../../model/measurements';
import { getElement, type Point } from '../../model/series';
import type { Vec3 } from '../../model/vector';
import type { History, LessonSample, LessonView } from './lessonTypes';

const MISSING_VECTOR: Vec3 = [NaN, NaN, NaN];

export function getLastSample(history: History): LessonSample {
  return getElement(history, -1);
}

/** The first sample at or after `time`, or the last one while the run has not reached it. */
export function findSample(history: History, time: number): LessonSample {
  return history.find((sample) => sample.time >= time - 1e-6) ?? getLastSample(history);
}

/** NaN while the probe is outside the liquid, as are the vectors below. */
export function readProbe(sample: LessonSample, probeIndex: number, field: LessonView['probeField']): number {
  return sample.probes[probeIndex]?.[field] ?? NaN;
}

export function readVelocity(sample: LessonSample, probeIndex: number): Vec3 {
  return sample.probes[probeIndex]?.velocity ?? MISSING_VECTOR;
}

export function readTerm(sample: LessonSample, probeIndex: number, term: TermKey): Vec3 {
  return sample.probes[probeIndex]?.terms[term] ?? MISSING_VECTOR;
}

/** One point per probe position, in ascending order of x. */
export function createProfile(
  positions: readonly Vec3[],
  createPoint: (position: Vec3, probeIndex: number) => Point,
): Point[] {
  return positions.map(createPoint).sort(([firstX], [secondX]) => firstX - secondX);
}
