import type { GridSize } from '../../model/physics';
import type { Device } from '../gpu/device';
import { FIELDS_GLSL } from '../measurement/fields';
import { TERMS_GLSL } from '../measurement/terms';
import type { Solver } from '../simulationTypes';
import { createSolverContext } from './context';
import { createGridGlsl } from './grid/cells';
import { GpuSimulation } from './simulation';
import { Workspace } from './workspace';

/** Registers the solver's passes with `device`, which compiles them on request or at their first draw. */
export function createSolver(device: Device, gridSize: GridSize): Solver {
  const context = createSolverContext(device, gridSize);
  const workspace = new Workspace(context);
  return {
    gridSize,
    fields: { glsl: createGridGlsl(gridSize) + FIELDS_GLSL, uniforms: context.uniforms },
    terms: { glsl: createGridGlsl(gridSize) + TERMS_GLSL, uniforms: context.uniforms },
    createSimulation: (definition, parameters) => new GpuSimulation(workspace, definition, parameters),
  };
}
