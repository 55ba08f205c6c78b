import type { GridSize } from '../../model/physics';
import type { Device } from '../gpu/device';
import { FIELDS_GLSL } from '../measurement/fields';
import { createMeasurementPasses } from '../measurement/passes';
import { TERMS_GLSL } from '../measurement/terms';
import type { Solver } from '../simulationTypes';
import { createSolverContext } from './context';
import { createStateCopier } from './copyState';
import { createGridGlsl } from './grid/cells';
import { GpuSimulation, type Workspace } from './simulation';
import { createState } from './state';
import { createStepper } from './step';

/** Registers the solver's passes with `device`, which compiles them on request or at their first draw. */
export function createSolver(device: Device, gridSize: GridSize): Solver {
  const context = createSolverContext(device, gridSize);
  const workspace: Workspace = {
    context,
    stepper: createStepper(context),
    copyState: createStateCopier(context),
    measurementPasses: createMeasurementPasses(context),
    next: createState(context),
    trialInputs: null,
    synchronizedInputs: null,
    loadedInputs: null,
  };
  return {
    gridSize,
    fields: { glsl: createGridGlsl(gridSize) + FIELDS_GLSL, uniforms: context.uniforms },
    terms: { glsl: createGridGlsl(gridSize) + TERMS_GLSL, uniforms: context.uniforms },
    createSimulation: (definition, parameters) => new GpuSimulation(workspace, definition, parameters),
  };
}
