import type { GridSize } from '../../model/physics';
import type { Device } from '../gpu/device';
import type { Pass } from '../gpu/pass';
import type { RenderTarget } from '../gpu/target';
import type { Uniforms } from '../gpu/uniforms';
import { createGridGlsl } from './grid/cells';
import { countTiles, createTileVertex, TILE_FRAGMENT_GLSL, type TileLayout } from './grid/tiles';
import { createSolverUniforms, type SolverUniforms } from './uniforms';

/** Clears `target` and shades the tiles near liquid. */
export type DrawTiles = (target: RenderTarget) => void;

/** What every stage needs to create its passes. */
export interface SolverContext {
  readonly device: Device;
  readonly gridSize: GridSize;
  readonly uniforms: SolverUniforms;
  /** A pass over its whole target. */
  createPass(name: string, fragment: string, ownUniforms?: Uniforms): Pass;
  createTilePass(name: string, layout: TileLayout, fragment: string, ownUniforms?: Uniforms): DrawTiles;
}

export function createSolverContext(device: Device, gridSize: GridSize): SolverContext {
  const uniforms = createSolverUniforms();
  const gridGlsl = createGridGlsl(gridSize);
  return {
    device,
    gridSize,
    uniforms,
    createPass: (name, fragment, ownUniforms) =>
      device.createPass({ name, uniforms: { ...uniforms, ...ownUniforms }, fragment: gridGlsl + fragment }),
    createTilePass: (name, layout, fragment, ownUniforms) => {
      const pass = device.createPass({
        name,
        uniforms: { ...uniforms, ...ownUniforms },
        vertex: gridGlsl + createTileVertex(layout),
        fragment: gridGlsl + TILE_FRAGMENT_GLSL + fragment,
        vertexCount: countTiles(gridSize, layout),
        primitive: 'POINTS',
      });
      return (target) => {
        device.clearTarget(target);
        pass.draw(target);
      };
    },
  };
}
