import type { GridSize } from '../../model/physics';
import { createDevice, type GraphicsContext } from '../gpu/device';
import { createRenderer } from '../renderer/createRenderer';
import { createSolver } from '../solver/createSolver';
import type { Engine } from './runtimeTypes';

/** Leaves the programs to `device.compileNextPass`. Throws when the context cannot run the engine. */
export function createEngine(gl: GraphicsContext, gridSize: GridSize): Engine {
  const device = createDevice(gl);
  const solver = createSolver(device, gridSize);
  return { device, solver, renderer: createRenderer(device, solver) };
}
