import { orbitCamera, zoomCamera } from '../../../model/camera';
import type { SimulationController } from '../../simulation/controllerTypes';

/** The drag distance that one key press equals, in points. */
const ORBIT_DISTANCE = 12;
const ZOOM_FACTOR = 1.1;

interface KeyBinding {
  readonly runCommand: () => void;
  /** A held key repeats the command. */
  readonly isRepeatable?: boolean;
}

/** Indexed by the lowercase `KeyboardEvent.key`. */
export type KeyBindings = Readonly<Record<string, KeyBinding>>;

export function createKeyBindings(controller: SimulationController, showShortcuts: () => void): KeyBindings {
  const { controls, setCamera } = controller;
  const bindOrbit = (directionX: number, directionY: number): KeyBinding => ({
    runCommand: () =>
      setCamera(orbitCamera(controls.getState().camera, ORBIT_DISTANCE * directionX, ORBIT_DISTANCE * directionY)),
    isRepeatable: true,
  });
  const bindZoom = (factor: number): KeyBinding => ({
    runCommand: () => setCamera(zoomCamera(controls.getState().camera, factor)),
    isRepeatable: true,
  });
  function removeSelectedProbe(): void {
    const { selectedProbeId } = controls.getState();
    if (selectedProbeId !== null) controller.removeProbe(selectedProbeId);
  }
  return {
    ' ': { runCommand: () => controller.setPlaying(!controls.getState().isPlaying) },
    '.': { runCommand: controller.advanceStep, isRepeatable: true },
    r: { runCommand: controller.resetExperiment },
    p: { runCommand: controller.addProbe },
    delete: { runCommand: removeSelectedProbe },
    backspace: { runCommand: removeSelectedProbe },
    '?': { runCommand: showShortcuts },
    arrowleft: bindOrbit(-1, 0),
    arrowright: bindOrbit(1, 0),
    arrowup: bindOrbit(0, -1),
    arrowdown: bindOrbit(0, 1),
    '+': bindZoom(ZOOM_FACTOR),
    '=': bindZoom(ZOOM_FACTOR),
    '-': bindZoom(1 / ZOOM_FACTOR),
  };
}
