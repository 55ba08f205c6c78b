// Runs in the browser page.
import { createStrictContext } from '../../dev/strictGl/createStrictContext';
import { createDevice, type Device } from '../../src/engine/gpu/device';
import type { Solver } from '../../src/engine/simulationTypes';
import { createSolver } from '../../src/engine/solver/createSolver';
import type { GridSize } from '../../src/model/physics';
import { createCanvasContext } from '../browser/canvasContext';
import { runFrameTasks } from './frameTask';
import { createCaseSimulation, sampleSimulation, type FrameTask } from '../../src/validation/runCase';
import type { Sample, SimulationCase } from '../../src/validation/simulationCase';
import { createSliceReader, type SliceReader } from './sliceReader';

let sharedDevice: Device | undefined;
/** Kept between cases, because shader compilation is slow. */
const engines = new Map<GridSize, { solver: Solver; readSlice: SliceReader }>();

function* runCase(device: Device, simulationCase: SimulationCase): FrameTask<Sample[]> {
  let engine = engines.get(simulationCase.gridSize);
  if (!engine) {
    const solver = createSolver(device, simulationCase.gridSize);
    engine = { solver, readSlice: createSliceReader(device, solver) };
    engines.set(solver.gridSize, engine);
  }
  const simulation = createCaseSimulation(engine.solver, simulationCase);
  try {
    return yield* sampleSimulation(simulation, simulationCase, engine.readSlice);
  } finally {
    simulation.dispose();
  }
}

/** Runs the cases in the same frames, as a lesson's comparison does, and returns the samples of each. */
export function runCases(simulationCases: readonly SimulationCase[]): Sample[][] {
  const device = (sharedDevice ??= createDevice(createStrictContext(createCanvasContext())));
  const tasks = simulationCases.map((simulationCase) => runCase(device, simulationCase));
  return runFrameTasks(device, tasks);
}
