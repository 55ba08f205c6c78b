import type { Clock } from '../../services/clock';
import { MAX_RENDER_SCALE } from '../renderer/rendererTypes';
import { FramePacer } from './framePacer';
import { Playback } from './playback';
import { Presenter, type Overlay } from './presenter';
import { ReadoutPublisher } from './readoutPublisher';
import { Rewinder } from './rewind/rewinder';
import { RunSet } from './runSet';
import type { Engine, PickRequest, PictureRequest, RuntimeControls, RuntimeHost } from './runtimeTypes';
import { SpeedMonitor } from './speedMonitor';

export class ContextLostError extends Error {
  constructor() {
    super('readback returned no sentinel: the GL context is lost');
  }
}

/** Runs the frames of one engine. Each frame makes at most one readback. */
export class Runtime {
  private readonly runSet: RunSet;
  private readonly playback: Playback;
  private readonly pacer: FramePacer;
  private readonly presenter: Presenter;
  private readonly publisher: ReadoutPublisher;
  private speedMonitor = new SpeedMonitor();
  /** Null unless the experiment is recorded. */
  private rewinder: Rewinder | null = null;
  private pickRequest: PickRequest | undefined;
  /** True when GL calls have been issued since the last readback. */
  private hasUnreadWork = false;

  constructor(
    private readonly engine: Engine,
    clock: Clock,
    private readonly host: RuntimeHost,
  ) {
    this.runSet = new RunSet(engine);
    this.playback = new Playback(host.input);
    this.pacer = new FramePacer(clock);
    this.presenter = new Presenter(engine, clock);
    this.publisher = new ReadoutPublisher(this.runSet, clock, (readouts) => host.onReadouts(readouts));
  }

  /** Call when frames resume after a gap. A suspended view may also have lost its picture. */
  resumeFrames(wasSuspended: boolean): void {
    this.pacer.restartTiming();
    if (wasSuspended) this.presenter.invalidatePicture();
  }

  /** In ms. On a device that cannot keep up, half speed keeps the frame rate of full speed. */
  getMinFrameTime(): number {
    const { isPlaying, speed, experiment } = this.host.getControls();
    return isPlaying && speed < 1 && !experiment.isHidden ? (this.pacer.stepBudget.fullSpeedPace?.frameTime ?? 0) : 0;
  }

  /** Returns whether another frame is needed while the controls stay unchanged. Throws ContextLostError. */
  runFrame(): boolean {
    const needsFrame = this.dispatchFrame(this.host.getControls());
    this.rewinder?.publishSettings();
    return needsFrame;
  }

  private dispatchFrame(controls: RuntimeControls): boolean {
    const { runSet } = this;
    if (runSet.needsRestart(controls)) this.runRestartFrame(controls);
    else if (this.rewinder?.isSeeking) this.runSeekFrame(controls, this.rewinder);
    else if (controls.pictureRequest) this.runPictureFrame(controls, controls.pictureRequest);
    else if (controls.isPlaying && !runSet.hasFinished(controls.experiment)) this.runPlayingFrame(controls);
    else {
      this.runPausedFrame(controls);
      return this.hasUnreadWork || this.presenter.hasDraft || runSet.hasPendingStep(controls);
    }
    return true;
  }

  /** Measures and draws t = 0. It is not timed: drivers finish compiling a program at its first use. */
  private runRestartFrame(controls: RuntimeControls): void {
    this.playback.stopRuns(this.runSet.runs);
    this.runSet.restartRuns(controls, this.host.input.sampleGravityDirection());
    const [run] = this.runSet.runs;
    this.rewinder = run?.timeline ? new Rewinder(run, run.timeline, this.host) : null;
    this.publisher.clearReadouts();
    this.publisher.requestFullMeasurements();
    if (!this.readResults(controls)) return;
    this.pacer.restartExperiment(controls.experiment);
    this.drawRuns(controls, this.pacer.renderScale.value);
  }

  /** Reads the previous frame's results first, so that the GPU works on this frame while JavaScript is free. */
  private runPlayingFrame(controls: RuntimeControls): void {
    const { runSet, playback, pacer, presenter, publisher } = this;
    const { experiment } = controls;
    if (!this.readResults(controls) || runSet.hasFinished(experiment)) return;
    const frameTime = pacer.startFrame(controls);
    this.applyControls(controls);
    runSet.discardPendingSteps(controls);

    const isRenderOnly = pacer.stepBudget.needsRenderTime && !experiment.isHidden;
    const stepBudget = isRenderOnly ? 0 : pacer.stepBudget.value;
    const stepCount = playback.advanceRuns(runSet.runs, controls, frameTime / 1000, stepBudget);
    if (stepCount > 0) this.markChanged();
    if (publisher.isDue || playback.hasReachedStop) publisher.requestFullMeasurements();
    else if (stepCount > 0) for (const { simulation } of runSet.runs) simulation.requestMeasurements('clock');
    this.requestPick();

    const isOutdated = isRenderOnly || presenter.isOutdated(controls, publisher.readouts.legend);
    const isDrawn = isOutdated && this.drawRuns(controls, pacer.renderScale.value);
    if (isDrawn || stepCount > 0) pacer.timeFrame(stepCount, playback.isLimited);
    this.hasUnreadWork = true;
    if (experiment.isHidden) return;
    this.speedMonitor.recordFrame(frameTime, playback.advancedTime, controls.speed);
    if (this.speedMonitor.isSlow) this.host.onSlowFrames();
  }

  /** Reads its own results, so that a probe or a single step shows in the same frame. */
  private runPausedFrame(controls: RuntimeControls): void {
    const { runSet, pacer, presenter, publisher } = this;
    this.speedMonitor = new SpeedMonitor();
    this.applyControls(controls);
    if (this.playback.stopRuns(runSet.runs)) this.markChanged();
    if (runSet.advanceSingleStep(controls)) this.markChanged();
    const isMeasured = publisher.isStale;
    if (isMeasured) publisher.requestFullMeasurements();
    this.requestPick();

    const needsReadback =
      isMeasured || this.hasUnreadWork || this.pickRequest || presenter.isOutdated(controls, publisher.readouts.legend);
    if (needsReadback && !this.readResults(controls)) return;
    if (isMeasured) pacer.restartTiming();
    else pacer.startFrame(controls);
    if (presenter.isOutdated(controls, publisher.readouts.legend)) {
      if (this.drawRuns(controls, pacer.renderScale.value)) pacer.timeFrame(0);
    } else if (presenter.isRefinementDue) this.drawRuns(controls, MAX_RENDER_SCALE);
  }

  /** Replays one frame's steps. States on the way are neither measured nor drawn, unless the view itself changes. */
  private runSeekFrame(controls: RuntimeControls, rewinder: Rewinder): void {
    const { pacer, publisher } = this;
    this.playback.stopRuns(this.runSet.runs);
    if (!this.readResults(controls)) return;
    this.applyControls(controls);
    if (rewinder.continueSeek(controls, pacer.stepBudget.value)) {
      this.markChanged();
      publisher.requestFullMeasurements();
    }
    if (this.presenter.isOutdated(controls, publisher.readouts.legend))
      this.drawRuns(controls, pacer.renderScale.value);
    this.hasUnreadWork = true;
    pacer.restartTiming();
  }

  /** The picture's pixels are this frame's one readback. Nothing is presented. */
  private runPictureFrame(controls: RuntimeControls, { bounds, onResult }: PictureRequest): void {
    const [run] = this.runSet.runs;
    const picture = run && this.presenter.readPicture(run, controls, this.getOverlay(), bounds);
    if (!picture) throw new ContextLostError();
    this.pacer.restartTiming();
    onResult(picture);
  }

  private applyControls(controls: RuntimeControls): void {
    if (this.rewinder?.applySettings(controls)) this.markChanged();
    if (this.runSet.updateParameters(controls.experiment, this.host.input.sampleGravityDirection())) this.markChanged();
    if (this.runSet.updateProbes(controls)) this.publisher.isStale = true;
  }

  private markChanged(): void {
    this.publisher.isStale = true;
    this.presenter.invalidatePicture();
  }

  private requestPick(): void {
    this.pickRequest ??= this.host.input.takePickRequest();
    if (this.pickRequest)
      this.runSet.runs[0]?.view.requestPick(this.pickRequest.ray, this.host.getControls().display.slice);
  }

  /** The frame's one blocking call. Returns false when a field is not finite. */
  private readResults(controls: RuntimeControls): boolean {
    if (!this.engine.device.readback.read()) throw new ContextLostError();
    this.hasUnreadWork = false;
    const { pickRequest } = this;
    this.pickRequest = undefined;
    pickRequest?.onResult(this.runSet.runs[0]?.view.collectPick()?.position ?? null);
    const { measurements } = this.publisher.readouts;
    const isFinite = this.publisher.publishReadouts(controls, this.speedMonitor.realTimeFactor);
    if (this.publisher.readouts.measurements !== measurements) this.rewinder?.publishStatus();
    if (!isFinite) this.host.onNonFiniteField();
    return isFinite;
  }

  private getOverlay(): Overlay {
    const timeline = this.runSet.runs[0]?.timeline;
    const stir = timeline?.replayedInput ? timeline.replayedStir : this.playback.stir;
    const { pour } = timeline?.replayedInput ?? this.playback;
    return { colorField: this.publisher.readouts.legend, stir, pour };
  }

  private drawRuns(controls: RuntimeControls, renderScale: number): boolean {
    const isDrawn = this.presenter.drawRuns(this.runSet.runs, controls, this.getOverlay(), renderScale);
    this.hasUnreadWork ||= isDrawn;
    return isDrawn;
  }
}
