import { shallow } from 'zustand/vanilla/shallow';
import type { ViewSize } from '../../engine/runtime/runtimeTypes';
import { clampCamera } from '../../model/camera';
import type { ViewRectangle } from '../../model/projection';
import { toRadians } from '../../model/rotation';
import type { SimulationController, SimulationControls } from './controllerTypes';

export type ViewActions = Pick<
  SimulationController,
  'setDisplay' | 'setCamera' | 'setTankRotation' | 'setFrames' | 'setViewSize'
>;

function divideView({ width, height }: ViewSize, count: number): ViewRectangle[] {
  return Array.from({ length: count }, (_, index) => ({
    x: (index * width) / count,
    y: 0,
    width: width / count,
    height,
  }));
}

/** The runtime redraws when a view setting has a new identity, so an equal value never replaces the current one. */
export function createViewActions(controls: SimulationController['controls']): ViewActions {
  let assignedFrames: readonly ViewRectangle[] | null = null;

  function mergeSetting<Key extends 'display' | 'camera' | 'viewSize'>(
    key: Key,
    changes: Partial<SimulationControls[Key]>,
  ): void {
    const current = controls.getState()[key];
    const merged = { ...current, ...changes };
    if (!shallow(merged, current)) controls.setState({ [key]: merged });
  }

  function updateFrames(): void {
    const { viewSize, experiment, frames: current } = controls.getState();
    const runCount = experiment.runs.length;
    const frames = divideView(viewSize, Math.max(1, runCount)).map((frame, index) => assignedFrames?.[index] ?? frame);
    const isEqual = frames.length === current.length && frames.every((frame, index) => shallow(frame, current[index]));
    if (!isEqual) controls.setState({ frames });
  }

  updateFrames();
  controls.subscribe(({ viewSize, experiment }, previous) => {
    if (viewSize !== previous.viewSize || experiment.runs.length !== previous.experiment.runs.length) updateFrames();
  });

  return {
    setDisplay: (changes) => {
      const { colorField } = controls.getState().display;
      const isSameField = changes.colorField === undefined || changes.colorField === colorField;
      mergeSetting('display', isSameField ? changes : { colorRange: null, ...changes });
    },
    setCamera: ({ yaw, pitch, zoom }) => mergeSetting('camera', clampCamera({ yaw, pitch, zoom })),
    setTankRotation: (degrees) => mergeSetting('camera', { roll: toRadians(degrees) }),
    setViewSize: (viewSize) => mergeSetting('viewSize', viewSize),
    setFrames: (frames) => {
      assignedFrames = frames;
      updateFrames();
    },
  };
}
