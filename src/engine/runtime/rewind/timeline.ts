import type { StirInput } from '../../../model/sceneDefinition';
import type { Simulation } from '../../simulationTypes';
import { StirSweep } from '../stirSweep';
import { Recording, type StepInput } from './recording';

/** Moves a simulation within its recording. The solver is deterministic, so a replayed step repeats bit for bit. */
export class Timeline {
  readonly recording = new Recording();
  /** The recorded input that the simulation holds. Null while it holds live input. */
  replayedInput: StepInput | null = null;
  /** The segment of `replayedInput.stroke` that the simulation holds. */
  replayedStir: StirInput | null = null;
  private readonly sweep = new StirSweep();

  constructor(private readonly simulation: Simulation) {}

  get stepCount(): number {
    return this.simulation.issuedStepCount;
  }

  /** True when the recording decides the next step. */
  get canReplay(): boolean {
    return this.replayedInput !== null && this.stepCount < this.recording.endStepCount;
  }

  get isReplayComplete(): boolean {
    return this.replayedInput !== null && !this.canReplay;
  }

  /** Call after a readback. */
  recordMoment(): void {
    if (this.simulation.clock.stepCount === this.stepCount) this.recording.recordMoment(this.simulation);
  }

  /** Call before a live step. In the past, that step replaces the recorded future. */
  recordStep(input: StepInput): void {
    if (this.stepCount < this.recording.endStepCount) this.recording.truncate(this.stepCount);
    this.recording.recordStep(input);
  }

  replayStep(): void {
    this.loadInput(this.stepCount);
    this.simulation.advanceStep();
  }

  /** Issues at most `stepBudget` steps toward `targetStepCount`, and returns whether they reach it. */
  seekStep(targetStepCount: number, stepBudget: number): boolean {
    const snapshot = this.recording.findSnapshot(targetStepCount);
    if (snapshot && (targetStepCount < this.stepCount || snapshot.clock.stepCount > this.stepCount)) {
      snapshot.restore();
      this.replayedInput = null;
    }
    const maxStepCount = Math.min(targetStepCount, this.stepCount + stepBudget);
    while (this.stepCount < maxStepCount && this.simulation.canAdvance()) this.replayStep();
    // While playing, a state is measured under the input of the step that led to it.
    this.loadInput(Math.max(0, this.stepCount - 1));
    return this.stepCount === targetStepCount;
  }

  private loadInput(stepCount: number): void {
    const input = this.recording.findInput(stepCount);
    if (!input) return;
    this.replayedStir = input.stroke && this.sweep.getSegment(input.stroke, stepCount);
    this.simulation.setStir(this.replayedStir);
    if (input === this.replayedInput) return;
    this.replayedInput = input;
    this.simulation.setParameters({ streamSpeed: undefined, ...input.parameters });
    this.simulation.setPour(input.pour);
  }
}
