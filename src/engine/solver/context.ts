import type { GridSize } from '../../model/physics';
import type { Device } from '../gpu/device';
import type { Pass, PassDefinition } from '../gpu/pass';
import type { RenderTarget } from '../gpu/target';
import type { Uniforms } from '../gpu/uniforms';
import { createGridGlsl } from './grid/cells';
import { countTiles, createTileVertex, TILE_FRAGMENT_GLSL, type TileLayout } from './grid/tiles';
import { SPECIALIZATION_GLSL, UPRIGHT_PASS_NAMES, type Specialization } from './specialization';
import { createSolverUniforms, type SolverUniforms } from './uniforms';

/** Clears `target` and shades the tiles near liquid. */
export type DrawTiles = (target: RenderTarget) => void;

/** What every stage needs to create its passes. */
export interface SolverContext {
  readonly device: Device;
  readonly gridSize: GridSize;
  readonly uniforms: SolverUniforms;
  /** Selects among the programs of each tile pass and grid pass. */
  specialization: Specialization;
  /** A pass over its whole target. */
  createPass(name: string, fragment: string, ownUniforms?: Uniforms): Pass;
  /** As `createPass`, for a pass that is costly enough to be specialized. */
  createGridPass(name: string, fragment: string): DrawTiles;
  createTilePass(name: string, layout: TileLayout, fragment: string, ownUniforms?: Uniforms): DrawTiles;
}

export function createSolverContext(device: Device, gridSize: GridSize): SolverContext {
  const uniforms = createSolverUniforms();
  const gridGlsl = createGridGlsl(gridSize);

  function specializePass(definition: PassDefinition): DrawTiles {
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
    createPass: (name, fragment, ownUniforms) =>
      device.createPass({ name, uniforms: { ...uniforms, ...ownUniforms }, fragment: gridGlsl + fragment }),
    createGridPass: (name, fragment) => specializePass({ name, uniforms: {}, fragment }),
    createTilePass: (name, layout, fragment, ownUniforms = {}) => {
      const drawTiles = specializePass({
        name,
        uniforms: ownUniforms,
        vertex: createTileVertex(layout),
        fragment: TILE_FRAGMENT_GLSL + fragment,
        vertexCount: countTiles(gridSize, layout),
        primitive: 'POINTS',
      });
      return (target) => {
        device.clearTarget(target);
        drawTiles(target);
      };
    },
  };
  return context;
}
