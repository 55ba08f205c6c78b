import { holdsRealTime } from '../../engine/runtime/deviceMeasurement';
import { GRID_SIZE_BY_QUALITY, QUALITIES, type Quality } from '../../model/appSettings';
import type { Check } from '../../validation/check';
import { DEVICE_CASES, type DeviceCase } from '../../validation/deviceCases';

export interface CaseResult {
  readonly checks: readonly Check[];
  /** Set when the case threw, as it does for a field that is not finite. */
  readonly errorMessage?: string;
}

/** Grows as the stages finish. */
export interface TestResults {
  readonly rendererName?: string;
  readonly cases: Readonly<Partial<Record<DeviceCase['key'], CaseResult>>>;
  /** ms per step of the Lab's dam break. */
  readonly stepTimes: Readonly<Partial<Record<Quality, number>>>;
}

export const EMPTY_RESULTS: TestResults = { cases: {}, stepTimes: {} };

export function isCasePassed(result: CaseResult | undefined): boolean {
  return result !== undefined && result.errorMessage === undefined && result.checks.every(({ isPassed }) => isPassed);
}

export function isAccurate({ cases }: TestResults): boolean {
  return DEVICE_CASES.every(({ key }) => isCasePassed(cases[key]));
}

export function isRealTime({ stepTimes }: TestResults, quality: Quality): boolean {
  return holdsRealTime(GRID_SIZE_BY_QUALITY[quality], stepTimes[quality] ?? Infinity);
}

export function recommendQuality(results: TestResults): Quality {
  return QUALITIES.findLast((quality) => isRealTime(results, quality)) ?? 'low';
}
