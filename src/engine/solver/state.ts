import type { RenderTarget } from '../gpu/target';
import { CLOCK_TEXEL_COUNT } from './advanceClock';
import type { SolverContext } from './context';
import { createCellTarget, type CellTarget } from './grid/cells';
import { createColumnPairTarget, createColumnTarget, type ColumnPairTarget } from './grid/columns';
import type { SolverUniforms } from './uniforms';

export interface LiquidState {
  readonly fraction: RenderTarget;
  /** The level set and the normals. */
  readonly surface: ColumnPairTarget;
}

export interface MotionState {
  /** With the block summaries. */
  readonly velocity: CellTarget;
  /** The solved pressure and the next step's guess. */
  readonly pressure: ColumnPairTarget;
  readonly clock: RenderTarget;
}

/** Everything on the GPU that one step hands to the next. */
export interface State {
  liquid: LiquidState;
  motion: MotionState;
}

export function createState({ device, gridSize }: SolverContext): State {
  return {
    liquid: { fraction: createColumnTarget(device, gridSize), surface: createColumnPairTarget(device, gridSize) },
    motion: {
      velocity: createCellTarget(device, gridSize),
      pressure: createColumnPairTarget(device, gridSize),
      clock: device.createTarget(CLOCK_TEXEL_COUNT, 1, 'RGBA32UI'),
    },
  };
}

export function listStateTargets({ liquid, motion }: State): RenderTarget[] {
  return [liquid.fraction, liquid.surface, motion.velocity, motion.pressure, motion.clock];
}

export function bindState(uniforms: SolverUniforms, { liquid, motion }: State): void {
  uniforms.fractionField.texture = liquid.fraction.texture;
  uniforms.levelSetField.texture = liquid.surface.texture;
  uniforms.normalField.texture = liquid.surface.secondTexture;
  uniforms.velocityField.texture = motion.velocity.texture;
  uniforms.pressureField.texture = motion.pressure.texture;
  uniforms.summaryBlocks.texture = motion.velocity.texture;
  uniforms.clockField.texture = motion.clock.texture;
}

export function bindNextState(uniforms: SolverUniforms, liquid: LiquidState, motion: MotionState): void {
  uniforms.nextFractionField.texture = liquid.fraction.texture;
  uniforms.nextLevelSetField.texture = liquid.surface.texture;
  uniforms.nextNormalField.texture = liquid.surface.secondTexture;
  uniforms.nextVelocityField.texture = motion.velocity.texture;
  uniforms.nextPressureField.texture = motion.pressure.texture;
  uniforms.nextSummaryBlocks.texture = motion.velocity.texture;
}
