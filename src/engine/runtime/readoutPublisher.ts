import { updateLegendRange, type LegendRange } from '../../model/colorMaps';
import type { Measurements } from '../../model/measurements';
import type { Clock } from '../../services/clock';
import type { RunSet } from './runSet';
import { EMPTY_READOUTS, type DisplaySettings, type Probe, type Readouts, type RuntimeControls } from './runtimeTypes';

/** In ms: just under six frames at 60 Hz. */
const READOUT_INTERVAL = 95;

function computeLegend(
  previous: LegendRange | null,
  { colorField: field, colorRange }: DisplaySettings,
  measurements: readonly Measurements[],
): LegendRange | null {
  if (!field || !measurements[0]) return null;
  if (colorRange) return { ...colorRange, field, recent: colorRange, windowStartTime: measurements[0].time };
  const min = Math.min(...measurements.map(({ ranges }) => ranges[field].min));
  const max = Math.max(...measurements.map(({ ranges }) => ranges[field].max));
  return updateLegendRange(previous, field, { min, max }, measurements[0].time);
}

/** Requests full measurements at the readout rate, and publishes them when a readback has delivered them. */
export class ReadoutPublisher {
  readouts = EMPTY_READOUTS;
  /** True when the runs have changed since the last full request. */
  isStale = true;
  private colorRange: DisplaySettings['colorRange'] = null;
  private requestTime = -Infinity;
  private requestedProbes: readonly Probe[] = [];
  private requestedGravity = EMPTY_READOUTS.gravity;

  constructor(
    private readonly runSet: RunSet,
    private readonly clock: Clock,
    private readonly onReadouts: (readouts: Readouts) => void,
  ) {}

  get isDue(): boolean {
    return this.isStale && this.clock.getTime() >= this.requestTime + READOUT_INTERVAL;
  }

  clearReadouts(): void {
    this.readouts = EMPTY_READOUTS;
  }

  requestFullMeasurements(): void {
    for (const { simulation } of this.runSet.runs) simulation.requestMeasurements('full');
    this.isStale = false;
    this.requestTime = this.clock.getTime();
    this.requestedProbes = this.runSet.probes;
    this.requestedGravity = (this.runSet.runs[0]?.simulation.parameters ?? EMPTY_READOUTS).gravity;
  }

  /** Call after a readback. Returns false, and publishes nothing, when a field is not finite. */
  publishReadouts({ experiment, display }: RuntimeControls, realTimeFactor: number | null): boolean {
    const { runs } = this.runSet;
    const collected = runs.flatMap((run) => run.collectMeasurements(experiment) ?? []);
    if (!runs.every(({ simulation }) => simulation.clock.isFinite) || collected.some(({ isFinite }) => !isFinite)) {
      return false;
    }
    const previous = this.readouts;
    const isMeasured = collected.length > 0;
    const measurements = isMeasured ? collected : previous.measurements;
    const arrowScales = runs[0]?.view.getArrowScales() ?? previous.arrowScales;
    const isFinished = runs.length > 0 && !this.isStale && this.runSet.hasFinished(experiment);
    const isRangeChanged = display.colorRange !== this.colorRange;
    this.colorRange = display.colorRange;
    const hasChanged =
      isMeasured ||
      isFinished !== previous.isFinished ||
      realTimeFactor !== previous.realTimeFactor ||
      isRangeChanged ||
      display.colorField !== (previous.legend?.field ?? null) ||
      arrowScales.velocity !== previous.arrowScales.velocity ||
      arrowScales.acceleration !== previous.arrowScales.acceleration;
    if (!hasChanged) return true;
    const hasNewSamples = runs.some((run, index) => run.samples !== previous.samples[index]);
    this.readouts = {
      measurements,
      probes: isMeasured ? this.requestedProbes : previous.probes,
      gravity: isMeasured ? this.requestedGravity : previous.gravity,
      samples: hasNewSamples ? runs.map((run) => run.samples) : previous.samples,
      legend: computeLegend(isRangeChanged ? null : previous.legend, display, measurements),
      arrowScales: { ...arrowScales },
      realTimeFactor,
      isFinished,
    };
    this.onReadouts(this.readouts);
    return true;
  }
}
