import type { GridSize } from '../../model/physics';
import type { Device } from '../gpu/device';
import type { Pass, PassDefinition } from '../gpu/pass';
import type { DrawRegion, RenderTarget } from '../gpu/target';
import { createUniforms, type Uniforms } from '../gpu/uniforms';
import { createGridGlsl } from './grid/cells';
import { createTileShaders, TILE_LAYOUTS } from './grid/tiles';
import { SPECIALIZATION_GLSL, UPRIGHT_PASS_NAMES, type Specialization } from './specialization';
import { createSolverUniforms, type SolverUniforms } from './uniforms';

/** A state keeps the tile masks of this many steps before its own. */
const MAX_MASK_AGE = 2;

/** Shades the tiles near liquid, and leaves 0 in the other tiles of `target`. */
export type DrawTiles = (target: RenderTarget) => void;

export type DrawGrid = (region: DrawRegion) => void;

/** What every stage needs to create its passes. */
export interface SolverContext {
  readonly device: Device;
  readonly gridSize: GridSize;
  readonly uniforms: SolverUniforms;
  /** Selects among the programs of each tile pass and grid pass. */
  specialization: Specialization;
  /**
   * The step count of the tile masks that each target was last drawn with. The next draw erases only those tiles, because
   * a clear would write the whole target. Empty it unless the bound state follows from the step that was computed last.
   */
  readonly drawnMaskSteps: Map<RenderTarget, number>;
  /** A pass over its whole target. */
  createPass(name: string, fragment: string, ownUniforms?: Uniforms): Pass;
  /** As `createPass`, for a pass that is costly enough to be specialized. */
  createGridPass(name: string, fragment: string, ownUniforms?: Uniforms): DrawGrid;
  createTilePass(name: string, layoutName: keyof typeof TILE_LAYOUTS, glsl: string, ownUniforms?: Uniforms): DrawTiles;
}

export function createSolverContext(device: Device, gridSize: GridSize): SolverContext {
  const uniforms = createSolverUniforms();
  const gridGlsl = createGridGlsl(gridSize);

  function specializePass(definition: PassDefinition): DrawGrid {
    const createVariant = (specialization: Specialization): Pass => {
      const prelude = SPECIALIZATION_GLSL[specialization] + gridGlsl;
      return device.createPass({
        ...definition,
        uniforms: { ...uniforms, ...definition.uniforms },
        vertex: definition.vertex && prelude + definition.vertex,
        fragment: prelude + definition.fragment,
      });
    };
    const general = createVariant('general');
    const plain = createVariant('plain');
    const passes = {
      general,
      plain,
      upright: UPRIGHT_PASS_NAMES.includes(definition.name) ? createVariant('upright') : plain,
    };
    return (target) => passes[context.specialization].draw(target);
  }

  const context: SolverContext = {
    device,
    gridSize,
    uniforms,
    specialization: 'general',
    drawnMaskSteps: new Map(),
    createPass: (name, fragment, ownUniforms) =>
      device.createPass({ name, uniforms: { ...uniforms, ...ownUniforms }, fragment: gridGlsl + fragment }),
    createGridPass: (name, fragment, ownUniforms = {}) => specializePass({ name, uniforms: ownUniforms, fragment }),
    createTilePass: (name, layoutName, glsl, ownUniforms) => {
      const layout = TILE_LAYOUTS[layoutName];
      const { maskAge } = createUniforms({ maskAge: 'float' });
      const drawTiles = specializePass({
        name,
        uniforms: { ...ownUniforms, maskAge },
        ...createTileShaders(gridSize, layout, glsl),
      });
      return (target) => {
        const stepCount = uniforms.completedStepCount.values[0] ?? 0;
        const age = stepCount - (context.drawnMaskSteps.get(target) ?? -Infinity);
        if (age > MAX_MASK_AGE) device.clearTarget(target);
        // Age −1 is the mask at the end of this step, which leaves nothing to erase.
        maskAge.setScalar(age > MAX_MASK_AGE ? -1 : age);
        context.drawnMaskSteps.set(target, stepCount + Number(layout.usesNextMask));
        drawTiles(target);
      };
    },
  };
  return context;
}
