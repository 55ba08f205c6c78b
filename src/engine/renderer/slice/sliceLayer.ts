import { createChangeDetector } from '../changeDetector';
import type { LayerFactory } from '../layer';
import type { SceneModule } from '../sceneModule';
import { countSliceSamples, createSliceSampleStage } from './sliceSamples';
import { createSliceSurfaceStage } from './sliceSurface';

/** The cutting plane. Without a slice it compiles and draws nothing. */
export function createSliceLayerFactory(scene: SceneModule): LayerFactory {
  const sampleSlice = createSliceSampleStage(scene);
  const drawSlice = createSliceSurfaceStage(scene);
  const size = countSliceSamples(scene.solver.gridSize);
  return (simulation, pool) => {
    let samples = pool.createTarget(1, 1, 'RG16F');
    const hasChanged = createChangeDetector();
    return {
      update({ display: { slice, colorField }, forceVersion }) {
        if (!slice || !hasChanged(forceVersion, slice, colorField?.field, colorField?.min, colorField?.max)) return;
        samples = pool.resizeTarget(samples, size, size, 'RG16F');
        sampleSlice(simulation, colorField, samples);
      },
      draw({ display: { slice, colorField }, region }) {
        if (slice) drawSlice(samples.texture, colorField, simulation.definition.solids ?? [], region);
      },
    };
  };
}
