import type { Measurements } from '../../model/measurements';
import { MAX_POUR_VOLUME } from '../../model/physics';
import type { Vec3 } from '../../model/vector';
import type { Readback, ReadbackChannel } from '../gpu/readback';
import type { RenderTarget } from '../gpu/target';
import { PROBE_CAPACITY } from '../simulationTypes';
import { CLOCK_TEXEL_COUNT } from '../solver/advanceClock';
import type { ClockHistory } from '../solver/clockHistory';
import type { Inputs } from '../solver/inputs';
import type { MeasurementPasses } from './passes';
import { decodeProbes, TEXELS_PER_PROBE } from './probes';
import { decodeStatistics, STATISTICS_TEXEL_COUNT } from './statistics';
import { getTexel } from './texels';

/** One simulation's part of the frame's readback. A request replaces the one before it. */
export class MeasurementChannels {
  private readonly clock: ReadbackChannel;
  private readonly statistics: ReadbackChannel;
  private readonly probes: ReadbackChannel;
  private requestedStepCount: number | null = null;
  private details: { readonly probeCount: number; readonly inputs: Inputs } | null = null;

  constructor(
    readback: Readback,
    private readonly passes: MeasurementPasses,
  ) {
    this.clock = readback.createChannel(CLOCK_TEXEL_COUNT);
    this.statistics = readback.createChannel(STATISTICS_TEXEL_COUNT);
    this.probes = readback.createChannel(PROBE_CAPACITY * TEXELS_PER_PROBE);
  }

  requestClock(clock: RenderTarget, stepCount: number): void {
    this.clock.copyFrom(clock.texture);
    this.requestedStepCount = stepCount;
    this.details = null;
  }

  /** Call after `requestClock`, with the simulation's fields bound, and its terms too when there are probes. */
  requestDetails(positions: readonly Vec3[], inputs: Inputs): void {
    const { solids = [] } = inputs.definition;
    this.statistics.copyFrom(this.passes.measureStatistics(solids));
    if (positions.length > 0) this.probes.copyFrom(this.passes.measureProbes(positions, solids));
    this.details = { probeCount: positions.length, inputs };
  }

  cancelRequest(): void {
    this.requestedStepCount = null;
  }

  /** Updates `history`, and returns the measurements when details were requested. */
  collectMeasurements(history: ClockHistory): Measurements | null {
    const { details, requestedStepCount } = this;
    if (requestedStepCount === null) return null;
    this.cancelRequest();
    history.update(this.clock.values, requestedStepCount);
    return (
      details && {
        ...history.reading,
        ...decodeStatistics(this.statistics.values),
        ...decodeProbes(this.probes.values, details.probeCount, details.inputs),
        isFull: getTexel(this.clock.values, 0)[2] >= Math.fround(MAX_POUR_VOLUME),
      }
    );
  }

  dispose(): void {
    for (const channel of [this.clock, this.statistics, this.probes]) channel.dispose();
  }
}
