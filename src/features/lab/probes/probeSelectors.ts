import type { Measurements, ProbeReading } from '../../../model/measurements';
import type { MeasuredReadouts } from '../memoizeByMeasurement';

export function getProbeLetter(probeId: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + probeId);
}

function findProbeIndex({ probes }: MeasuredReadouts, probeId: number): number {
  return probes.findIndex(({ id }) => id === probeId);
}

/** Null in air, in a solid and before the probe's first measurement. */
export function selectReading(readouts: MeasuredReadouts, probeId: number): ProbeReading | null {
  return readouts.measurements[0]?.probes[findProbeIndex(readouts, probeId)] ?? null;
}

/** The readings of the user's probes that are in the water. */
export function selectVisibleReadings(readouts: MeasuredReadouts): ProbeReading[] {
  return readouts.probes.flatMap(({ id }) => (id < 0 ? [] : (selectReading(readouts, id) ?? [])));
}

export function selectMedium(
  readouts: MeasuredReadouts,
  probeId: number,
): Measurements['probeMedia'][number] | 'pending' {
  return readouts.measurements[0]?.probeMedia[findProbeIndex(readouts, probeId)] ?? 'pending';
}
