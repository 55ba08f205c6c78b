import type { RenderTarget } from '../../gpu/target';
import type { SolverContext } from '../context';
import { createColumnPairTarget, createColumnTarget, type ColumnPairTarget } from '../grid/columns';
import type { Geometry } from '../scene/buildGeometry';
import { createCoarsestFragment } from './coarsest';
import { createLevelUniforms, listCoarseSizes } from './levels';
import { RESIDUAL_FRAGMENT } from './residual';
import { createRestrictionFragment } from './restriction';
import {
  COARSE_SMOOTHING_FRAGMENT,
  CORRECTION_FRAGMENT,
  createProlongationFragment,
  SMALL_LEVEL_FRAGMENT,
} from './smoothing';

/**
 * The next step sees this step's error twice: in the guess and in the leftover divergence. After a single cycle, keeping
 * only this share of the correction in the guess makes that stable for modes that the cycle over-corrects by up to a
 * half. After two cycles no mode is over-corrected, and the guess is extrapolated in time: one that lags makes waves grow.
 */
const SINGLE_CYCLE_GAIN = 0.6;
/**
 * Solids can leave pockets that converge slowly, and extrapolating a half or more of the last change makes the error in
 * them grow. A plain tank has none, and extrapolates all of it.
 */
const SAFE_TREND_SHARE = 0.4;
const MAX_SMALL_LEVEL_SIZE = 12;

interface Level {
  readonly size: number;
  /** Index into `Geometry.coarse`; −1 for the fine level. */
  readonly coarseIndex: number;
  /** Residuals and coefficients. */
  readonly system: ColumnPairTarget;
  readonly firstSweep: RenderTarget;
  readonly coarser: CoarseLevel | null;
}

interface CoarseLevel extends Level {
  readonly error: RenderTarget;
}

/** Solves for the pressure that makes `stageField` divergence-free, starting from `guessScale` times the last guess. */
export type SolvePressure = (
  geometry: Geometry,
  previous: ColumnPairTarget,
  output: ColumnPairTarget,
  cycleCount: number,
  guessScale: number,
) => void;

/** Geometric multigrid: V-cycles with no sweep on the way down and two on the way up. */
export function createPressureSolver(context: SolverContext): SolvePressure {
  const { device, gridSize } = context;
  const coarseSizes = listCoarseSizes(gridSize);
  const createLevel = (size: number, coarseIndex: number): Level => {
    const coarserSize = coarseSizes[coarseIndex + 1];
    return {
      size,
      coarseIndex,
      system: createColumnPairTarget(device, size),
      firstSweep: createColumnTarget(device, size),
      coarser: coarserSize
        ? { ...createLevel(coarserSize, coarseIndex + 1), error: createColumnTarget(device, coarserSize) }
        : null,
    };
  };
  const fine = createLevel(gridSize, -1);
  const intermediate = createColumnPairTarget(device, gridSize);

  const uniforms = createLevelUniforms();
  const drawResidual = context.createTilePass('computeResidual', 'liquidColumns', RESIDUAL_FRAGMENT, uniforms);
  const restrictFine = context.createPass('restrictFine', createRestrictionFragment('fine'), uniforms);
  const restrictCoarse = context.createPass('restrictCoarse', createRestrictionFragment('coarse'), uniforms);
  const solveCoarsest = context.createPass('solveCoarsest', createCoarsestFragment(Math.min(...coarseSizes)), uniforms);
  const solveSmallLevel = context.createPass('solveSmallLevel', SMALL_LEVEL_FRAGMENT, uniforms);
  const prolongCoarse = context.createPass('prolongCoarse', createProlongationFragment('coarse'), uniforms);
  const smoothCoarse = context.createPass('smoothCoarse', COARSE_SMOOTHING_FRAGMENT, uniforms);
  const drawFineError = context.createTilePass(
    'prolongFine',
    'liquidColumns',
    createProlongationFragment('fine'),
    uniforms,
  );
  const drawCorrection = context.createTilePass('correctPressure', 'liquidColumns', CORRECTION_FRAGMENT, uniforms);

  function bindLevel(level: Level, geometry: Geometry): void {
    uniforms.levelSize.setScalar(level.size);
    uniforms.levelResiduals.texture = level.system.texture;
    uniforms.levelCoefficients.texture = level.system.secondTexture;
    uniforms.levelApertures.texture = (geometry.coarse[level.coarseIndex] ?? geometry.fine).texture;
  }

  function smoothLevel(level: CoarseLevel): void {
    if (level.size <= MAX_SMALL_LEVEL_SIZE) {
      solveSmallLevel.draw(level.error);
      return;
    }
    prolongCoarse.draw(level.firstSweep);
    uniforms.levelErrors.texture = level.firstSweep.texture;
    smoothCoarse.draw(level.error);
  }

  /** Leaves `level` bound, with the error of the next coarser level in `levelErrors`. */
  function solveCoarser(level: Level, coarser: CoarseLevel, geometry: Geometry): void {
    bindLevel(level, geometry);
    (level === fine ? restrictFine : restrictCoarse).draw(coarser.system);
    if (coarser.coarser) {
      solveCoarser(coarser, coarser.coarser, geometry);
      smoothLevel(coarser);
    } else {
      bindLevel(coarser, geometry);
      solveCoarsest.draw(coarser.error);
    }
    bindLevel(level, geometry);
    uniforms.levelErrors.texture = coarser.error.texture;
  }

  return (geometry, previous, output, cycleCount, guessScale) => {
    const trendShare = context.specialization === 'general' ? SAFE_TREND_SHARE : 1;
    uniforms.pressureGuess.texture = previous.secondTexture;
    uniforms.guessTrend.setScalar(guessScale, 1);
    for (let cycle = 0; cycle < cycleCount; cycle++) {
      const target = (cycleCount - cycle) % 2 === 1 ? output : intermediate;
      uniforms.guessScale.setScalar(cycle === 0 ? guessScale : 1);
      uniforms.firstCycleFlag.setScalar(Number(cycle === 0));
      uniforms.guessGain.setScalar(cycleCount === 1 ? SINGLE_CYCLE_GAIN : 1);
      uniforms.guessTrend.setScalar(cycle > 0 && cycle === cycleCount - 1 && guessScale > 0 ? trendShare : 0);
      drawResidual(fine.system);
      if (fine.coarser) solveCoarser(fine, fine.coarser, geometry);
      drawFineError(fine.firstSweep);
      uniforms.levelErrors.texture = fine.firstSweep.texture;
      drawCorrection(target);
      uniforms.pressureGuess.texture = target.secondTexture;
    }
  };
}
