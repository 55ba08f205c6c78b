import { FrameLoop, type FrameLoopHost } from '../../engine/runtime/frameLoop';
import { EMPTY_READOUTS, type Engine } from '../../engine/runtime/runtimeTypes';
import type { GridSize } from '../../model/physics';
import type { Clock } from '../../services/clock';
import type { SimulationController } from './controllerTypes';

export type LoopListener = Pick<
  FrameLoopHost,
  'onFailure' | 'onGridSizeMeasured' | 'onNonFiniteField' | 'onSlowFrames'
>;

export interface LoopConnection {
  readonly loop: FrameLoop;
  readonly disconnect: () => void;
}

/** Creates a frame loop that follows the controller's controls and fills its readouts. */
export function connectFrameLoop(
  { controls, readouts, delayedReadouts, timeline, input, resetExperiment }: SimulationController,
  createEngine: (gridSize: GridSize) => Engine,
  clock: Clock,
  listener: LoopListener,
): LoopConnection {
  const loop = new FrameLoop(createEngine, clock, {
    ...listener,
    input,
    getControls: controls.getState,
    onCompileProgress: (compileProgress) =>
      readouts.setState({ ...EMPTY_READOUTS, status: 'compiling', compileProgress, gridSize: null }),
    onReady: (gridSize) => readouts.setState({ status: 'running', gridSize }),
    onFrameStart: delayedReadouts.advanceFrame,
    onReadouts: (published) => readouts.setState(published),
    onTimelineStatus: (status) => timeline.setState(status),
    onSettingsReplayed: ({ parameters, roll }) => {
      controls.setState(({ experiment, camera }) => ({
        experiment: { ...experiment, runs: experiment.runs.map((run) => ({ ...run, parameters })) },
        camera: { ...camera, roll },
      }));
      timeline.setState({ replayedSettings: { parameters, roll } });
    },
    onNonFiniteField: () => {
      resetExperiment();
      listener.onNonFiniteField();
    },
  });
  input.setPickListener(() => loop.requestFrame());
  const unsubscribe = controls.subscribe(({ isPlaying }, previous) => {
    // Pausing measures at once, so that the readouts are final when the Play button appears.
    if (previous.isPlaying && !isPlaying) loop.flushFrame();
    else if (isPlaying && !previous.isPlaying) loop.startPlaying();
    else loop.requestFrame();
  });
  return {
    loop,
    disconnect: () => {
      unsubscribe();
      input.setPickListener(null);
      loop.dispose();
    },
  };
}
