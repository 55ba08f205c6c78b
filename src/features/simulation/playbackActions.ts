import { EMPTY_READOUTS, type Experiment } from '../../engine/runtime/runtimeTypes';
import type { Feedback, SimulationController } from './controllerTypes';

export type PlaybackActions = Pick<
  SimulationController,
  | 'loadExperiment'
  | 'resetExperiment'
  | 'setPlaying'
  | 'advanceStep'
  | 'seekTime'
  | 'setSpeed'
  | 'setStopTime'
  | 'setHidden'
  | 'setParameters'
>;

export function createPlaybackActions(
  { controls, readouts }: Pick<SimulationController, 'controls' | 'readouts'>,
  feedback: Feedback,
): PlaybackActions {
  const getExperiment = (): Experiment => controls.getState().experiment;
  const restartExperiment = (experiment: Experiment): void =>
    controls.setState(({ resetCount }) => ({
      experiment,
      resetCount: resetCount + 1,
      singleStepCount: 0,
      scrubTime: null,
    }));
  const resetExperiment = (): void => {
    // The measurements stay until the next frame replaces them, so that readouts do not blink.
    readouts.setState({ samples: [], isFinished: false });
    restartExperiment(getExperiment());
  };

  readouts.subscribe(({ isFinished, status }, previous) => {
    if (status !== previous.status) controls.setState({ scrubTime: null });
    if (isFinished && !previous.isFinished) controls.setState({ isPlaying: false });
  });

  return {
    loadExperiment: (experiment) => {
      readouts.setState(EMPTY_READOUTS);
      restartExperiment(experiment);
    },
    resetExperiment,
    setPlaying: (isPlaying) => {
      if (isPlaying && readouts.getState().isFinished) resetExperiment();
      controls.setState(isPlaying ? { isPlaying, scrubTime: null } : { isPlaying });
    },
    advanceStep: () => {
      controls.setState({ isPlaying: false });
      if (readouts.getState().isFinished) return;
      controls.setState(({ singleStepCount }) => ({ singleStepCount: singleStepCount + 1, scrubTime: null }));
      feedback.playTick();
    },
    seekTime: (time) => {
      controls.setState({ isPlaying: false });
      controls.setState({ seekRequest: { time }, scrubTime: time });
    },
    setSpeed: (speed) => controls.setState({ speed }),
    setStopTime: (stopTime) => {
      controls.setState({ experiment: { ...getExperiment(), stopTime } });
      const hasTimeLeft = readouts.getState().measurements.some(({ time }) => time < (stopTime ?? Infinity));
      if (hasTimeLeft) readouts.setState({ isFinished: false });
    },
    setHidden: (isHidden) => controls.setState({ experiment: { ...getExperiment(), isHidden } }),
    setParameters: (changes) => {
      const runs = getExperiment().runs.map((run) => ({ ...run, parameters: { ...run.parameters, ...changes } }));
      controls.setState({ experiment: { ...getExperiment(), runs } });
    },
  };
}
