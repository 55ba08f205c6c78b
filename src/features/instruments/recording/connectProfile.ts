import type { Probe } from '../../../engine/runtime/runtimeTypes';
import { PROBE_CAPACITY } from '../../../engine/simulationTypes';
import { TANK_SIZE } from '../../../model/physics';
import type { Vec3 } from '../../../model/vector';
import { MAX_PROBE_COUNT, type SimulationController } from '../../simulation/controllerTypes';
import { createSample, type AxisIndex, type ProbeSample, type Sample } from './sample';

const BATCH_SIZE = PROBE_CAPACITY - MAX_PROBE_COUNT;

/** Crosses the tank along `axis`, through `position`. */
export interface ProfileLine {
  readonly position: Vec3;
  readonly axis: AxisIndex;
}

export function getLinePosition({ position: [x, y, z], axis }: ProfileLine, coordinate: number): Vec3 {
  return [axis === 0 ? coordinate : x, axis === 1 ? coordinate : y, axis === 2 ? coordinate : z];
}

/** One probe per cell face, in interleaved batches. The first batch reaches from wall to wall. */
function createBatches(line: ProfileLine, gridSize: number): Probe[][] {
  const batchCount = Math.ceil(gridSize / (BATCH_SIZE - 1));
  const probes = Array.from({ length: gridSize + 1 }, (_, index) => ({
    id: -1 - index,
    position: getLinePosition(line, (TANK_SIZE * index) / gridSize),
  }));
  return Array.from({ length: batchCount }, (_, batchIndex) =>
    probes.filter((_probe, index) => index % batchCount === batchIndex),
  );
}

/** Measures the first batch with each readout while playing, and one batch per frame while paused until all are read. */
export function connectProfile(
  { controls, readouts, subscribeToMeasurements }: SimulationController,
  line: ProfileLine,
  gridSize: number,
  onProfile: (profile: Sample) => void,
): () => void {
  const batches = createBatches(line, gridSize);
  const results = new Map<readonly Probe[], readonly ProbeSample[]>();
  let momentKey = '';

  function requestNextBatch(): void {
    const batch = controls.getState().isPlaying ? batches[0] : batches.find((candidate) => !results.has(candidate));
    if (batch && batch !== controls.getState().hiddenProbes) controls.setState({ hiddenProbes: batch });
  }

  function collectBatch(): void {
    const batch = batches.find((probes) => probes.at(-1) === readouts.getState().probes.at(-1));
    const sample = batch && createSample(controls.getState(), readouts.getState(), batch);
    if (!sample) return;
    const key = JSON.stringify([controls.getState().resetCount, sample.stepCount, sample.parameters, sample.gravity]);
    if (key !== momentKey) results.clear();
    momentKey = key;
    results.set(batch, sample.probes);
    onProfile({ ...sample, probes: [...results.values()].flat().sort((first, second) => second.id - first.id) });
    requestNextBatch();
  }

  const subscriptions = [subscribeToMeasurements(collectBatch), controls.subscribe(requestNextBatch)];
  requestNextBatch();
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    controls.setState({ hiddenProbes: [] });
  };
}
