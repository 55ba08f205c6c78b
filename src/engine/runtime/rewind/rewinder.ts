import { findParameterChanges } from '../parameterChanges';
import type { Run } from '../run';
import type { RecordedSettings, RuntimeControls, RuntimeHost } from '../runtimeTypes';
import type { Timeline } from './timeline';

function areSettingsEqual(first: RecordedSettings, second: RecordedSettings): boolean {
  return first.roll === second.roll && !findParameterChanges(first.parameters, second.parameters);
}

/** Connects a recorded run to the controls: it serves their seek requests, and tells replayed settings from new ones. */
export class Rewinder {
  private servedRequest: RuntimeControls['seekRequest'];
  private targetStepCount: number | null = null;
  private replayedSettings: RecordedSettings | undefined;
  private isTiltEnabled: boolean;

  constructor(
    private readonly run: Run,
    private readonly timeline: Timeline,
    private readonly host: RuntimeHost,
  ) {
    const controls = host.getControls();
    this.servedRequest = controls.seekRequest;
    this.isTiltEnabled = controls.isTiltEnabled;
  }

  get isSeeking(): boolean {
    return this.targetStepCount !== null || this.host.getControls().seekRequest !== this.servedRequest;
  }

  /** Call after a readback. Issues one frame's share of a seek, and returns whether it has arrived. */
  continueSeek({ seekRequest }: RuntimeControls, stepBudget: number): boolean {
    const { timeline } = this;
    const requestedStepCount = timeline.recording.findStepCount(seekRequest?.time ?? Infinity);
    // A new request waits unless it lies on the way, so that a drag of the slider keeps showing results.
    if (
      this.targetStepCount === null ||
      (requestedStepCount >= timeline.stepCount && requestedStepCount <= this.targetStepCount)
    ) {
      this.targetStepCount = requestedStepCount;
      this.servedRequest = seekRequest;
    }
    const hasArrived = timeline.seekStep(this.targetStepCount, stepBudget);
    if (hasArrived) this.targetStepCount = null;
    else this.run.simulation.requestMeasurements('clock');
    // The seek ends for the host when the next readback has published the new state.
    this.publishStatus(true);
    return hasArrived;
  }

  /** A setting that the user has changed ends a replay. Returns whether it did. */
  applySettings(controls: RuntimeControls): boolean {
    const hasChanged = this.readSettings(controls) || controls.isTiltEnabled !== this.isTiltEnabled;
    this.isTiltEnabled = controls.isTiltEnabled;
    if (hasChanged) this.replayedSettings = undefined;
    return hasChanged && this.run.stopReplay();
  }

  /** Makes the controls show the settings of the replayed step. Call last in a frame, because it changes them. */
  publishSettings(): void {
    const settings = this.timeline.replayedInput?.settings;
    if (this.targetStepCount !== null || settings === this.replayedSettings) return;
    this.replayedSettings = settings;
    if (!settings || areSettingsEqual(settings, this.run.settings)) return;
    this.host.onSettingsReplayed(settings);
    this.readSettings(this.host.getControls());
  }

  publishStatus(isSeeking = this.isSeeking): void {
    const { start, end } = this.timeline.recording;
    this.host.onTimelineStatus({ startTime: start.time, endTime: end.time, isSeeking });
  }

  private readSettings({ experiment, camera }: RuntimeControls): boolean {
    const { run } = this;
    const settings = { parameters: experiment.runs[0]?.parameters ?? run.settings.parameters, roll: camera.roll ?? 0 };
    const hasChanged = !areSettingsEqual(run.settings, settings);
    if (hasChanged) run.settings = settings;
    return hasChanged;
  }
}
