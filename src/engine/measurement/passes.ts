import type { Solid } from '../../model/sceneDefinition';
import type { Vec3 } from '../../model/vector';
import type { Pass } from '../gpu/pass';
import type { Texture } from '../gpu/target';
import { createUniforms } from '../gpu/uniforms';
import { PROBE_CAPACITY } from '../simulationTypes';
import type { SolverContext } from '../solver/context';
import { getBlockImageSize } from '../solver/grid/blocks';
import { createShapeModule } from '../solver/shapes';
import { PROBES_FRAGMENT, TEXELS_PER_PROBE } from './probes';
import { SOLID_FORCE_FRAGMENT } from './solidForce';
import { MASS_FRAGMENT, MOTION_FRAGMENT, STATISTICS_TEXEL_COUNT, TOTALS_FRAGMENT } from './statistics';

/** Each measures the bound simulation, and returns a texture that holds until the next call. */
export interface MeasurementPasses {
  measureStatistics(solids: readonly Solid[]): Texture;
  measureProbes(positions: readonly Vec3[], solids: readonly Solid[]): Texture;
}

export function createMeasurementPasses(context: SolverContext): MeasurementPasses {
  const { device, gridSize } = context;
  const shapes = createShapeModule();
  const blocks = device.createTarget(...getBlockImageSize(gridSize), 'RGBA32UI', 'RGBA32UI');
  const totals = device.createTarget(STATISTICS_TEXEL_COUNT, 1, 'RGBA32UI');
  const totalsUniforms = createUniforms({
    firstBlocks: 'usampler2D',
    secondBlocks: 'usampler2D',
    maximumFlag: 'float',
  });
  [totalsUniforms.firstBlocks.texture = null, totalsUniforms.secondBlocks.texture = null] = blocks.textures;
  const totalsPass = context.createPass('measureTotals', TOTALS_FRAGMENT, totalsUniforms);
  const createReduction = (blockPass: Pass, firstTexel: number, hasMaxima: boolean): (() => void) => {
    const region = { ...totals, x: firstTexel, width: 2 };
    return () => {
      blockPass.draw(blocks);
      totalsUniforms.maximumFlag.setScalar(Number(hasMaxima));
      totalsPass.draw(region);
    };
  };
  const measureMass = createReduction(context.createPass('measureMass', MASS_FRAGMENT), 0, true);
  const measureMotion = createReduction(context.createPass('measureMotion', MOTION_FRAGMENT), 2, true);
  const forcePass = context.createPass('measureSolidForce', shapes.glsl + SOLID_FORCE_FRAGMENT, shapes.uniforms);
  const measureSolidForce = createReduction(forcePass, 4, false);

  const readings = device.createTarget(PROBE_CAPACITY * TEXELS_PER_PROBE, 1, 'RGBA32UI');
  const probeUniforms = createUniforms({ probePositions: `vec3[${PROBE_CAPACITY}]`, probeCount: 'float' });
  const probesPass = context.createPass('measureProbes', shapes.glsl + PROBES_FRAGMENT, {
    ...shapes.uniforms,
    ...probeUniforms,
  });

  return {
    measureStatistics(solids) {
      device.clearTarget(totals);
      measureMass();
      measureMotion();
      shapes.setShapes(solids);
      if (solids.length > 0) measureSolidForce();
      return totals.texture;
    },
    measureProbes(positions, solids) {
      shapes.setShapes(solids);
      probeUniforms.probePositions.setVector(positions.flat());
      probeUniforms.probeCount.setScalar(positions.length);
      probesPass.draw(readings);
      return readings.texture;
    },
  };
}
