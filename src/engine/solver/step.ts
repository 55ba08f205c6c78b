import type { SceneDefinition } from '../../model/sceneDefinition';
import { createClockStage } from './advanceClock';
import { createFractionAdvection } from './advectFraction';
import { createVelocityAdvection } from './advectVelocity';
import { createBoundaryConditions } from './applyBoundaries';
import { createForcing } from './applyForces';
import { createSurfaceBuilder } from './buildSurface';
import type { SolverContext } from './context';
import { createDiffusion } from './diffuseVelocity';
import { createOccupancyFinder } from './findOccupancy';
import { createCellTarget } from './grid/cells';
import { createColumnTarget } from './grid/columns';
import { createPressureSolver } from './pressure/solvePressure';
import { createProjection } from './projectVelocity';
import { createGeometryBuilder, type Geometry } from './scene/buildGeometry';
import { createTankFiller } from './scene/fillTank';
import { bindNextState, type State } from './state';
import { COLD_CYCLE_COUNT, type StepPlan } from './stepPlan';

/** Each method expects `state` and the simulation's uniforms to be bound. A step reads `state` and writes `next`. */
export interface Stepper {
  computeStep(state: State, next: State, geometry: Geometry, plan: StepPlan): void;
  computeInitialState(state: State, next: State, geometry: Geometry, definition: SceneDefinition): void;
  /** Brings the fraction to the state's own time, in `currentFractionField`. */
  synchronizeFraction(): void;
}

/** ∂u/∂t = −(u·∇)u + g + ν∇²u − ∇p/ρ, with ∇·u = 0. */
export function createStepper(context: SolverContext): Stepper {
  const { device, gridSize, uniforms } = context;
  const buildGeometry = createGeometryBuilder(context);
  const fillTank = createTankFiller(context);
  const advectFraction = createFractionAdvection(context);
  const buildSurface = createSurfaceBuilder(context);
  const findOccupancy = createOccupancyFinder(context);
  const advectVelocity = createVelocityAdvection(context);
  const applyForces = createForcing(context);
  const diffuseVelocity = createDiffusion(context);
  const solvePressure = createPressureSolver(context);
  const projectVelocity = createProjection(context);
  const applyBoundaries = createBoundaryConditions(context);
  const clockStage = createClockStage(context);

  const undiffused = createCellTarget(device, gridSize);
  const diffused = createCellTarget(device, gridSize);
  const scratch = createCellTarget(device, gridSize);
  const currentFraction = createColumnTarget(device, gridSize);
  uniforms.currentFractionField.texture = currentFraction.texture;
  uniforms.undiffusedField.texture = undiffused.texture;
  uniforms.occupancyBlocks.texture = undiffused.texture;
  uniforms.diffusedField.texture = diffused.texture;

  /** Projects `stageField`, applies the boundary conditions and chooses the next dt. */
  function finishStep(
    state: State,
    { motion }: State,
    geometry: Geometry,
    cycleCount: number,
    guessScale: number,
  ): void {
    if (cycleCount > 0) solvePressure(geometry, state.motion.pressure, motion.pressure, cycleCount, guessScale);
    else device.clearTarget(motion.pressure);
    projectVelocity(scratch);
    uniforms.stageField.texture = scratch.texture;
    applyBoundaries(motion.velocity);
    clockStage.summarizeBlocks(motion.velocity.blocks);
    clockStage.advanceClock(motion.clock);
  }

  return {
    computeStep(state, next, geometry, plan) {
      bindNextState(uniforms, (plan.movesLiquid ? next : state).liquid, next.motion);
      if (plan.movesLiquid) {
        advectFraction(next.liquid.fraction, 0.5);
        buildSurface(next.liquid.surface);
      }
      advectVelocity(plan.hasForces ? scratch : undiffused);
      uniforms.stageField.texture = scratch.texture;
      if (plan.hasForces) applyForces(undiffused);
      findOccupancy(undiffused.blocks);
      uniforms.stageField.texture = undiffused.texture;
      if (plan.sweepCount > 0) diffuseVelocity(plan.sweepCount, diffused, scratch, next.motion.velocity);
      finishStep(state, next, geometry, plan.cycleCount, plan.guessScale);
    },

    synchronizeFraction() {
      // The last draw may have had other inputs, and so other tiles.
      context.drawnMaskSteps.delete(currentFraction);
      advectFraction(currentFraction, 0);
    },

    computeInitialState(state, next, geometry, definition) {
      // The projection needs a dt: a clock over empty blocks gives the largest one.
      bindNextState(uniforms, next.liquid, next.motion);
      device.clearTarget(next.motion.velocity);
      device.clearTarget(state.motion.pressure);
      uniforms.clockField.texture = next.motion.clock.texture;
      clockStage.advanceClock(state.motion.clock);
      uniforms.clockField.texture = state.motion.clock.texture;

      buildGeometry(definition.solids ?? [], geometry);
      fillTank(definition, next.liquid.fraction, undiffused);
      buildSurface(next.liquid.surface);
      findOccupancy(undiffused.blocks);
      uniforms.stageField.texture = undiffused.texture;
      const hasInflow = Object.values(definition.walls ?? {}).some((wall) => wall.type === 'inflow');
      finishStep(state, next, geometry, definition.initialVelocity || hasInflow ? COLD_CYCLE_COUNT : 0, 0);
      device.clearTarget(next.motion.pressure);
    },
  };
}
