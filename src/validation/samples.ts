import type { ProbeReading } from '../model/measurements';
import { computeLength, type Vec3 } from '../model/vector';
import type { Sample } from './simulationCase';

/** Throws when the probe is outside the liquid. */
export function getProbe(sample: Sample, index: number): ProbeReading {
  const reading = sample.probes[index];
  if (!reading) throw new Error(`probe ${index} has no reading at time ${sample.time} s`);
  return reading;
}

/** The largest speed of any step since the previous sample, in m/s. NaN without `trackExtremes`. */
export function getPeakSpeed(sample: Sample): number {
  return sample.extremes?.maxSpeed ?? NaN;
}

/** |acceleration| / max(|gravity|, 1 m/s²). */
export function normalizeByGravity(acceleration: Vec3, gravity: Vec3): number {
  return computeLength(acceleration) / Math.max(computeLength(gravity), 1);
}
