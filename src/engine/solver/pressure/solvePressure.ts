import type { RenderTarget } from '../../gpu/target';
import type { SolverContext } from '../context';
import { createColumnPairTarget, createColumnTarget, type ColumnPairTarget } from '../grid/columns';
import type { Geometry } from '../scene/buildGeometry';
import { createCoarsestFragment, MAX_SINGLE_PASS_SIZE } from './coarsest';
import { createLevelUniforms, listCoarseSizes } from './levels';
import { RESIDUAL_FRAGMENT } from './residual';
import { COARSE_RESTRICTION_FRAGMENT, FINE_RESTRICTION_GLSL } from './restriction';
import { COARSE_CORRECTION_FRAGMENT, PRESSURE_CORRECTION_FRAGMENT } from './correction';

/**
 * The next step sees this step's error twice: in the guess and in the leftover divergence. After a single cycle, keeping
 * only this share of the correction in the guess makes that stable for modes that the cycle over-corrects by up to a
 * half. After two or more, little error is left, and the guess is extrapolated in time: one that lags makes waves grow.
 */
const SINGLE_CYCLE_GAIN = 0.6;
/**
 * Solids can leave pockets that converge slowly, and extrapolating a half or more of the last change makes the error in
 * them grow. A plain tank has none, and extrapolates all of it.
 */
const SAFE_TREND_SHARE = 0.4;

interface Level {
  readonly size: number;
  /** Index into `Geometry.coarse`; −1 for the fine level. */
  readonly coarseIndex: number;
  readonly system: RenderTarget;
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

/** Geometric multigrid: V-cycles with one Jacobi sweep before the coarser level's correction and one after it. */
export function createPressureSolver(context: SolverContext): SolvePressure {
  const { device, gridSize } = context;
  const coarseSizes = listCoarseSizes(gridSize);
  const createLevel = (size: number, coarseIndex: number): Level => {
    const coarserSize = coarseSizes[coarseIndex + 1];
    return {
      size,
      coarseIndex,
      system: createColumnTarget(device, size),
      coarser: coarserSize
        ? { ...createLevel(coarserSize, coarseIndex + 1), error: createColumnTarget(device, coarserSize) }
        : null,
    };
  };
  const fine = createLevel(gridSize, -1);
  const intermediate = createColumnPairTarget(device, gridSize);

  const uniforms = createLevelUniforms();
  const drawResidual = context.createTilePass('computeResidual', 'liquidColumns', RESIDUAL_FRAGMENT, uniforms);
  const restrictFine = context.createTilePass('restrictFine', 'coarseLiquidColumns', FINE_RESTRICTION_GLSL, uniforms);
  const restrictCoarse = context.createGridPass('restrictCoarse', COARSE_RESTRICTION_FRAGMENT, uniforms);
  const solveCoarsest = context.createGridPass(
    'solveCoarsest',
    createCoarsestFragment(Math.min(...coarseSizes)),
    uniforms,
  );
  const correctCoarse = context.createGridPass('correctCoarse', COARSE_CORRECTION_FRAGMENT, uniforms);
  const correctPressure = context.createTilePass(
    'correctPressure',
    'liquidColumns',
    PRESSURE_CORRECTION_FRAGMENT,
    uniforms,
  );

  function bindLevels(level: Level, coarser: CoarseLevel, { fine: fineGeometry, coarse }: Geometry): void {
    uniforms.levelSize.setScalar(level.size);
    uniforms.levelSystem.texture = level.system.texture;
    uniforms.levelApertures.texture = (coarse[level.coarseIndex] ?? fineGeometry).texture;
    uniforms.coarserSystem.texture = coarser.system.texture;
    uniforms.coarserApertures.texture = coarse[coarser.coarseIndex]?.texture ?? null;
    uniforms.coarserErrors.texture = coarser.error.texture;
  }

  /** Leaves `level` and `coarser` bound. One pass finds the errors of all levels up to MAX_SINGLE_PASS_SIZE. */
  function solveCoarser(level: Level, coarser: CoarseLevel, geometry: Geometry): void {
    bindLevels(level, coarser, geometry);
    (level === fine ? restrictFine : restrictCoarse)(coarser.system);
    if (!coarser.coarser) {
      uniforms.coarsestSystem.texture = uniforms.coarserSystem.texture;
      uniforms.coarsestApertures.texture = uniforms.coarserApertures.texture;
      return;
    }
    solveCoarser(coarser, coarser.coarser, geometry);
    if (coarser.size > MAX_SINGLE_PASS_SIZE) correctCoarse(coarser.error);
    else if (level.size > MAX_SINGLE_PASS_SIZE) solveCoarsest(coarser.error);
    bindLevels(level, coarser, geometry);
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
      correctPressure(target);
      uniforms.pressureGuess.texture = target.secondTexture;
    }
  };
}
