import { createChangeDetector } from '../changeDetector';
import type { Layer, LayerFactory } from '../layer';
import type { ArrowScales } from '../rendererTypes';
import type { SceneModule } from '../sceneModule';
import { createArrowGlyphStage } from './arrowGlyphs';
import {
  ARROW_COUNT,
  createArrowSampleStage,
  getArrowFields,
  MAX_ARROW_FIELD_COUNT,
  type ArrowField,
} from './arrowSamples';
import { createArrowScaleStage } from './arrowScales';

export interface ArrowLayer extends Layer {
  getScales(): ArrowScales;
  dispose(): void;
}

export function createArrowLayerFactory(scene: SceneModule): LayerFactory<ArrowLayer> {
  const sampleArrows = createArrowSampleStage(scene);
  const chooseScales = createArrowScaleStage(scene);
  const drawGlyphs = createArrowGlyphStage(scene);
  return (simulation, pool) => {
    const samples = pool.createTarget(ARROW_COUNT, MAX_ARROW_FIELD_COUNT, 'RGBA32UI');
    const scales = pool.createPair(1, 1, 'RGBA32UI');
    const channel = scene.device.readback.createChannel(1);
    const hasChanged = createChangeDetector();
    let fields: readonly ArrowField[] = [];
    const readScale = (index: number): number | null =>
      (fields.length > 0 && Number(channel.values[index]?.toPrecision(1))) || null;
    return {
      update({ display, forceVersion }) {
        fields = getArrowFields(display);
        if (!hasChanged(forceVersion, display.slice, ...fields) || fields.length === 0) return;
        sampleArrows(simulation, fields, samples);
        chooseScales(samples.texture, fields, simulation.parameters.viscosity, display.slice !== null, scales);
        channel.copyFrom(scales.current.texture);
      },
      draw({ region }) {
        if (fields.length > 0) drawGlyphs(samples.texture, scales.current.texture, fields, region);
      },
      getScales: () => ({ velocity: readScale(0), acceleration: readScale(1) }),
      dispose: () => channel.dispose(),
    };
  };
}
