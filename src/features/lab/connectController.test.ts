import { SCENES } from '../../content/scenes';
import { loadPreset, registerOpenLab, updateParams, useLabStore } from '../../state/labStore';
import { createSimulationController } from '../simulation/createSimulationController';
import { connectController } from './connectController';
import { getSceneChanges } from './sceneStartup';

let controller;
let cleanups;
beforeEach(() => {
  controller = createSimulationController({}, {});
  cleanups = [connectController(controller), registerOpenLab()];
});
afterEach(() => cleanups.forEach((runCleanup) => runCleanup()));

const getControls = () => controller.controls.getState();
const selectScene = (scene) => updateParams(getSceneChanges(useLabStore.getState().params, scene));

test('a parameter change is clamped and does not restart the simulation', () => {
  const { resetCount } = getControls();
  updateParams({ gravity: 50, speed: 0.5 });
  expect(getControls()).toMatchObject({
    resetCount,
    speed: 0.5,
    experiment: { runs: [{ parameters: { gravity: [0, -20, 0] } }] },
  });
});

test('Stir Tank selects its tool and tracers, and only tracers that the user enabled outlast a scene', () => {
  selectScene('stir');
  expect(getControls()).toMatchObject({
    tool: 'stir',
    display: { tracers: true },
    experiment: { runs: [{ definition: SCENES.stir }] },
  });
  selectScene('still');
  expect(getControls()).toMatchObject({ tool: 'orbit', display: { tracers: false } });
  updateParams({ tracers: true });
  selectScene('dam');
  expect(getControls().display.tracers).toBe(true);
});

test('loading the same preset again restarts with its camera and probes', () => {
  const preset = { params: { scene: 'still' }, camera: { yaw: 1, pitch: 0.2, zoom: 2 }, probes: [[0.5, 0.3, 0.5]] };
  loadPreset(preset);
  const { resetCount } = getControls();
  controller.removeProbe(0);
  controller.setPlaying(false);
  loadPreset(preset);
  expect(getControls()).toMatchObject({
    resetCount: resetCount + 1,
    isPlaying: true,
    camera: preset.camera,
    probes: [{ position: preset.probes[0] }],
  });
});

test('a preset sets the slice, another parameter keeps its identity, and a preset without one removes it', () => {
  loadPreset({ params: { sliceAxis: 'y', slicePosition: 7 } });
  const { slice } = getControls().display;
  expect(slice).toEqual({ axis: 'y', position: 1 });
  updateParams({ gravity: 2 });
  expect(getControls().display.slice).toBe(slice);
  loadPreset({ params: { scene: 'still' } });
  expect(getControls().display.slice).toBeNull();
});

test('Play continues after pauseTime instead of replaying', () => {
  loadPreset({ params: {}, pauseTime: 0.2 });
  const { resetCount, experiment } = getControls();
  expect(experiment.stopTime).toBe(0.2);
  controller.readouts.setState({ isFinished: true, measurements: [{ time: 0.21 }] });
  expect(getControls().isPlaying).toBe(false);
  controller.setPlaying(true);
  expect(getControls()).toMatchObject({ resetCount, isPlaying: true, experiment: { stopTime: undefined } });
});
