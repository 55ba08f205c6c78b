import { EARTH_GRAVITY, TANK_SIZE, type GridSize } from '../../model/physics';
import { isFlooded, type SceneDefinition } from '../../model/sceneDefinition';
import { computeDotProduct, computeLength, type Vec3 } from '../../model/vector';
import { isPlainTank } from './specialization';

/** What JavaScript decides for one step. */
export interface StepPlan {
  /** False while a flooded scene has never been compressed: every cell is then full. */
  movesLiquid: boolean;
  hasForces: boolean;
  /** 0 when diffusion runs inside the advection pass. */
  sweepCount: number;
  /** 0 when pressure is off. */
  cycleCount: number;
  guessScale: number;
}

/** V-cycles for a solve that has no useful guess. */
export const COLD_CYCLE_COUNT = 16;
/** Above this g·dt²/Δx, the divergence that one cycle leaves makes waves grow. */
const MAX_SINGLE_CYCLE_FALL = 0.016;
/** For the same reason, a step gets further cycles for each whole multiple of this g·dt²/Δx. */
const FALL_PER_INCREMENT = 0.15;
/** Below this ν·dt/Δx², one sweep leaves about 1% of the viscous increment unresolved. */
const MAX_FUSED_DIFFUSION_NUMBER = 0.002;
const DIFFUSION_TOLERANCE = 0.01;
/** The cosine of the largest turn of gravity that the last pressure still serves as a guess for. */
const MIN_GRAVITY_ALIGNMENT = 0.9;
/** Scaling the guess also scales its dynamic part, which a larger ratio would turn into a kick. */
const MAX_GUESS_SCALE = 2;

export interface CycleCounts {
  readonly shortStep: number;
  readonly longStep: number;
  readonly increment: number;
}

/** Around solids the guess is only partly extrapolated, so a free surface needs more cycles to keep its waves from growing. */
export function chooseCycleCounts(definition: SceneDefinition): CycleCounts {
  if (isPlainTank(definition)) return { shortStep: 1, longStep: 2, increment: 1 };
  if (isFlooded(definition)) return { shortStep: 2, longStep: 2, increment: 0 };
  return { shortStep: 2, longStep: 4, increment: 2 };
}

/** Weak gravity counts as Earth's: the long steps of a slow flow need the second cycle for its dynamic pressure. */
export function countCycles(counts: CycleCounts, gravity: Vec3, timeStep: number, gridSize: GridSize): number {
  const fall = (Math.max(computeLength(gravity), EARTH_GRAVITY) * timeStep ** 2 * gridSize) / TANK_SIZE;
  if (fall <= MAX_SINGLE_CYCLE_FALL) return counts.shortStep;
  return counts.longStep + counts.increment * Math.floor(fall / FALL_PER_INCREMENT);
}

/** Chebyshev sweeps that bring the error of the implicit diffusion below DIFFUSION_TOLERANCE of its increment. */
export function countDiffusionSweeps(viscosity: number, timeStep: number, gridSize: GridSize): number {
  const diffusionNumber = viscosity * timeStep * (gridSize / TANK_SIZE) ** 2;
  if (diffusionNumber < MAX_FUSED_DIFFUSION_NUMBER) return 0;
  return Math.ceil(Math.acosh(1 / DIFFUSION_TOLERANCE) / Math.acosh(1 + 1 / (6 * diffusionNumber)));
}

/** The factor that turns the pressure under `previousGravity` into a guess under `gravity`; 0 when it is no use. */
export function computeGuessScale(previousGravity: Vec3, gravity: Vec3): number {
  const previousLength = computeLength(previousGravity);
  const length = computeLength(gravity);
  if (previousLength === 0) return length === 0 ? 1 : 0;
  const isAligned = computeDotProduct(previousGravity, gravity) >= MIN_GRAVITY_ALIGNMENT * previousLength * length;
  return isAligned && length <= MAX_GUESS_SCALE * previousLength ? length / previousLength : 0;
}
