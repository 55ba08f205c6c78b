import { createStore } from 'zustand/vanilla';
import { EMPTY_READOUTS, EMPTY_TIMELINE } from '../../engine/runtime/runtimeTypes';
import { DEFAULT_CAMERA } from '../../model/camera';
import type { Clock } from '../../services/clock';
import { capturePicture } from './capturePicture';
import type {
  Feedback,
  SimulationController,
  SimulationControls,
  SimulationReadouts,
  SimulationTimeline,
} from './controllerTypes';
import { createDelayedReadouts } from './delayedReadouts';
import { InputState } from './input/inputState';
import { PointerHandler } from './input/pointerHandler';
import { createPlaybackActions } from './playbackActions';
import { createProbeActions } from './probeActions';
import { createViewActions } from './viewActions';

const INITIAL_CONTROLS: SimulationControls = {
  experiment: { runs: [] },
  resetCount: 0,
  singleStepCount: 0,
  isPlaying: false,
  speed: 1,
  seekRequest: null,
  scrubTime: null,
  pictureRequest: null,
  tool: 'orbit',
  usedTools: [],
  isTiltEnabled: false,
  isHapticsEnabled: true,
  probes: [],
  hiddenProbes: [],
  selectedProbeId: null,
  viewSize: { width: 0, height: 0, pixelRatio: 1 },
  frames: [],
  camera: { ...DEFAULT_CAMERA, roll: 0 },
  display: {
    colorField: null,
    colorRange: null,
    velocityArrows: false,
    pressureArrows: false,
    tracers: false,
    termField: null,
    slice: null,
  },
};

const INITIAL_READOUTS: SimulationReadouts = {
  ...EMPTY_READOUTS,
  status: 'compiling',
  compileProgress: 0,
  gridSize: null,
};

export function createSimulationController(clock: Clock, { playTick, showNotice }: Feedback): SimulationController {
  const controls = createStore(() => INITIAL_CONTROLS);
  const readouts = createStore(() => INITIAL_READOUTS);
  const timeline = createStore<SimulationTimeline>(() => ({ ...EMPTY_TIMELINE, replayedSettings: null }));
  const input = new InputState(clock, controls.getState);
  const feedback: Feedback = {
    playTick: () => {
      if (controls.getState().isHapticsEnabled) playTick();
    },
    showNotice,
  };
  const state = { controls, readouts, timeline, input };
  const controller: Omit<SimulationController, 'pointer'> = {
    ...state,
    delayedReadouts: createDelayedReadouts(state),
    ...createPlaybackActions(state, feedback),
    ...createViewActions(controls),
    ...createProbeActions(state, feedback),
    capturePicture: (bounds) => capturePicture(state, bounds),
    setTool: (tool) => controls.setState({ tool }),
    setTiltEnabled: (isTiltEnabled) => controls.setState({ isTiltEnabled }),
    subscribeToMeasurements: (listener) =>
      readouts.subscribe(({ measurements }, previous) => {
        if (measurements !== previous.measurements && measurements.length > 0) listener(measurements);
      }),
  };
  const pointer = new PointerHandler(controller, clock, feedback);
  controller.subscribeToMeasurements(() => pointer.checkPourLimit());
  controls.subscribe(({ isPlaying }) => {
    if (!isPlaying) input.discardStroke();
  });
  return { ...controller, pointer };
}
