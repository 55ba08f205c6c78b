import { shallow } from 'zustand/vanilla/shallow';
import { SCENES } from '../../content/scenes';
import { DEFAULT_CAMERA } from '../../model/camera';
import type { PhysicsParameters } from '../../model/physics';
import { getColorField, getSlice, type SimParams } from '../../model/simParams';
import { useLabStore, type LabPreset } from '../../state/labStore';
import type { SimulationController } from '../simulation/controllerTypes';
import { followRewind } from './followRewind';
import { SCENE_STARTUP } from './sceneStartup';

function getPhysicsParameters({
  gravity,
  viscosity,
  pressureOn,
  stirStrength,
  streamSpeed,
}: SimParams): PhysicsParameters {
  return { gravity: [0, -gravity, 0], viscosity, pressureOn, stirStrength, streamSpeed };
}

/** Makes `controller` follow the Lab's store until the returned function is called. */
export function connectController(controller: SimulationController): () => void {
  function applyViewParams(params: SimParams): void {
    controller.setSpeed(params.speed);
    controller.setTankRotation(params.tankRotation);
    controller.setDisplay({
      colorField: getColorField(params),
      velocityArrows: params.showVel,
      pressureArrows: params.showPress,
      tracers: params.tracers,
      termField: params.termField === 'none' ? null : params.termField,
    });
    const slice = getSlice(params);
    if (!shallow(slice, controller.controls.getState().display.slice)) controller.setDisplay({ slice });
  }

  function startScene(params: SimParams, stopTime?: number): void {
    controller.loadExperiment({
      runs: [{ definition: SCENES[params.scene], parameters: getPhysicsParameters(params) }],
      stopTime,
      isRecorded: true,
    });
    controller.setTool(SCENE_STARTUP[params.scene].tool);
  }

  function startPreset(preset: LabPreset, params: SimParams): void {
    controller.setCamera(preset.camera ?? DEFAULT_CAMERA);
    controller.setDisplay({ colorRange: null });
    startScene(params, preset.pauseTime);
    controller.setProbes(preset.probes ?? []);
    controller.setPlaying(true);
  }

  const initialState = useLabStore.getState();
  applyViewParams(initialState.params);
  startPreset(initialState.preset, initialState.params);

  const unsubscribeFromStore = useLabStore.subscribe(({ preset, params }, previous) => {
    if (params !== previous.params) applyViewParams(params);
    if (preset !== previous.preset) startPreset(preset, params);
    else if (params.scene !== previous.params.scene) startScene(params);
    else if (params !== previous.params) controller.setParameters(getPhysicsParameters(params));
  });
  // `pauseTime` applies once: Play then continues instead of replaying.
  const unsubscribeFromReadouts = controller.readouts.subscribe(({ isFinished }, previous) => {
    if (isFinished && !previous.isFinished) controller.setStopTime(undefined);
  });
  const unsubscribeFromTimeline = followRewind(controller);
  return () => {
    unsubscribeFromTimeline();
    unsubscribeFromStore();
    unsubscribeFromReadouts();
  };
}
