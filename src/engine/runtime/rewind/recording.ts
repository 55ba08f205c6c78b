import type { ClockReading } from '../../../model/measurements';
import type { PhysicsParameters } from '../../../model/physics';
import type { PourInput } from '../../../model/sceneDefinition';
import type { Simulation, Snapshot } from '../../simulationTypes';
import type { RecordedSettings } from '../runtimeTypes';
import type { FrameStroke } from '../stirSweep';

/** Least simulated seconds between snapshots. */
const SNAPSHOT_INTERVAL = 1;
/** Five whole intervals. At 64³ a snapshot takes 9 MiB. */
const SNAPSHOT_CAPACITY = 6;

/** Everything from outside that decides a step. */
export interface StepInput {
  readonly parameters: PhysicsParameters;
  readonly stroke: FrameStroke | null;
  readonly pour: PourInput | null;
  readonly settings: RecordedSettings;
}

type Moment = Pick<ClockReading, 'time' | 'stepCount'>;
type StepEntry = Pick<ClockReading, 'stepCount'>;

const INITIAL_MOMENT: Moment = { time: 0, stepCount: 0 };

/** The index of the last entry at or before `stepCount`, or −1. */
function findEntryIndex(entries: readonly StepEntry[], stepCount: number): number {
  return entries.findLastIndex((entry) => entry.stepCount <= stepCount);
}

/** The snapshots of a simulation's last seconds, and the input of every step since the oldest. All lists ascend. */
export class Recording {
  /** Includes the steps that no readback has shown yet. */
  endStepCount = 0;
  private readonly snapshots: (Snapshot & StepEntry)[] = [];
  /** An entry applies from the step that starts at its `stepCount` until the next entry. */
  private readonly inputs: (StepInput & StepEntry)[] = [];
  /** The clock at each readback. */
  private readonly moments: Moment[] = [];

  get start(): Moment {
    return this.moments[0] ?? INITIAL_MOMENT;
  }

  get end(): Moment {
    return this.moments.at(-1) ?? INITIAL_MOMENT;
  }

  /** Call when the simulation's clock shows every issued step. */
  recordMoment(simulation: Simulation): void {
    const { snapshots, inputs, moments } = this;
    const { time, stepCount } = simulation.clock;
    if (moments.length > 0 && stepCount <= this.end.stepCount) return;
    moments.push({ time, stepCount });
    if (time < (snapshots.at(-1)?.clock.time ?? -Infinity) + SNAPSHOT_INTERVAL) return;
    if (snapshots.length === SNAPSHOT_CAPACITY) snapshots.shift()?.dispose();
    snapshots.push({ ...simulation.saveSnapshot(), stepCount });
    const startStepCount = snapshots[0]?.stepCount ?? 0;
    moments.splice(0, findEntryIndex(moments, startStepCount));
    inputs.splice(0, findEntryIndex(inputs, startStepCount - 1));
  }

  /** Appends a step. */
  recordStep(input: StepInput): void {
    const { parameters, stroke, pour, settings } = input;
    const last = this.inputs.at(-1);
    const stepCount = this.endStepCount++;
    if (parameters === last?.parameters && stroke === last.stroke && pour === last.pour && settings === last.settings)
      return;
    this.inputs.push({ ...input, stepCount });
  }

  /** Discards everything after `stepCount` steps. */
  truncate(stepCount: number): void {
    const { snapshots, inputs, moments } = this;
    for (const snapshot of snapshots.splice(findEntryIndex(snapshots, stepCount) + 1)) snapshot.dispose();
    moments.splice(findEntryIndex(moments, stepCount) + 1);
    inputs.splice(findEntryIndex(inputs, stepCount - 1) + 1);
    this.endStepCount = stepCount;
  }

  /** The input of the step that starts at `stepCount`. */
  findInput(stepCount: number): StepInput | undefined {
    return this.inputs[findEntryIndex(this.inputs, stepCount)];
  }

  /** The last snapshot at or before `stepCount`. */
  findSnapshot(stepCount: number): Snapshot | undefined {
    return this.snapshots[findEntryIndex(this.snapshots, stepCount)];
  }

  /** Exact for the time of a readback, interpolated between two, and clamped to the recording. */
  findStepCount(time: number): number {
    const index = this.moments.findLastIndex((moment) => moment.time <= time);
    const [before, after] = [this.moments[index], this.moments[index + 1]];
    if (!before || !after) return (before ?? this.start).stepCount;
    const share = (time - before.time) / (after.time - before.time);
    return before.stepCount + Math.round(share * (after.stepCount - before.stepCount));
  }

  dispose(): void {
    for (const snapshot of this.snapshots.splice(0)) snapshot.dispose();
  }
}
