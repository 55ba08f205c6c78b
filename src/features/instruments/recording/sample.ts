import type { Probe, Readouts, RunDefinition } from '../../../engine/runtime/runtimeTypes';
import type { Measurements, ProbeReading } from '../../../model/measurements';
import type { Vec3 } from '../../../model/vector';
import { selectReading } from '../../lab/probes/probeSelectors';
import type { SimulationControls } from '../../simulation/controllerTypes';

export const AXIS_INDICES = [0, 1, 2] as const;
export type AxisIndex = (typeof AXIS_INDICES)[number];

export interface ProbeSample extends Probe {
  /** Null in air and in a solid. */
  readonly reading: ProbeReading | null;
}

/** One measured moment, with the scene and the parameters from which its theory values follow. */
export interface Sample extends RunDefinition, Omit<Measurements, 'probes' | 'probeMedia' | 'ranges'> {
  readonly probes: readonly ProbeSample[];
  /** In tank coordinates, in m/s². */
  readonly gravity: Vec3;
}

/** Null before the first measurement. `probes` is a subset of `readouts.probes`. */
export function createSample(
  controls: SimulationControls,
  readouts: Readouts,
  probes: readonly Probe[],
): Sample | null {
  const [run] = controls.experiment.runs;
  if (!run || !readouts.measurements[0]) return null;
  const { probeMedia, ranges, ...measurements } = readouts.measurements[0];
  return {
    ...measurements,
    ...run,
    probes: probes.map((probe) => ({ ...probe, reading: selectReading(readouts, probe.id) })),
    gravity: readouts.gravity,
  };
}

export function findProbe({ probes }: Sample, probeId: number): ProbeSample | undefined {
  return probes.find(({ id }) => id === probeId);
}
