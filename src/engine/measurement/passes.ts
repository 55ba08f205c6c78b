import type { Solid } from '../../model/sceneDefinition';
import type { Vec3 } from '../../model/vector';
import type { Texture } from '../gpu/target';
import { createUniforms } from '../gpu/uniforms';
import { PROBE_CAPACITY } from '../simulationTypes';
import type { SolverContext } from '../solver/context';
import { createBlockTarget } from '../solver/grid/tiles';
import { createShapeModule } from '../solver/shapes';
import { PROBES_FRAGMENT, TEXELS_PER_PROBE } from './probes';
import { MASS_FRAGMENT, MOTION_FRAGMENT, STATISTICS_TEXEL_COUNT, TOTALS_FRAGMENT } from './statistics';

/** Each measures the bound simulation, and returns a texture that holds until the next call. */
export interface MeasurementPasses {
  measureStatistics(): Texture;
  measureProbes(positions: readonly Vec3[], solids: readonly Solid[]): Texture;
}

export function createMeasurementPasses(context: SolverContext): MeasurementPasses {
  const { device, gridSize } = context;
  const massBlocks = createBlockTarget(device, gridSize, 'RGBA32UI', 'RGBA32UI');
  const motionBlocks = createBlockTarget(device, gridSize, 'RGBA32UI', 'RGBA32UI');
  const totals = device.createTarget(STATISTICS_TEXEL_COUNT, 1, 'RGBA32UI');
  const totalsUniforms = createUniforms({
    massSums: 'usampler2D',
    massMaxima: 'usampler2D',
    motionSums: 'usampler2D',
    motionMaxima: 'usampler2D',
  });
  [totalsUniforms.massSums.texture = null, totalsUniforms.massMaxima.texture = null] = massBlocks.textures;
  [totalsUniforms.motionSums.texture = null, totalsUniforms.motionMaxima.texture = null] = motionBlocks.textures;
  const massPass = context.createPass('measureMass', MASS_FRAGMENT);
  const motionPass = context.createPass('measureMotion', MOTION_FRAGMENT);
  const totalsPass = context.createPass('measureTotals', TOTALS_FRAGMENT, totalsUniforms);

  const readings = device.createTarget(PROBE_CAPACITY * TEXELS_PER_PROBE, 1, 'RGBA32UI');
  const shapes = createShapeModule();
  const probeUniforms = createUniforms({ probePositions: `vec3[${PROBE_CAPACITY}]`, probeCount: 'float' });
  const probesPass = context.createPass('measureProbes', shapes.glsl + PROBES_FRAGMENT, {
    ...shapes.uniforms,
    ...probeUniforms,
  });

  return {
    measureStatistics() {
      massPass.draw(massBlocks);
      motionPass.draw(motionBlocks);
      totalsPass.draw(totals);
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
