import { createChangeDetector } from '../changeDetector';
import type { Frame, LayerFactory } from '../layer';
import type { ColorField } from '../rendererTypes';
import type { SceneModule } from '../sceneModule';
import { getAtlasSize } from '../shaders/volumeAtlas';
import { createColoredWaterStage } from './coloredWater';
import { createFieldVolumeStage } from './fieldVolume';
import { createPlainWaterStage } from './plainWater';
import { createSolidStage } from './solids';
import { createUpscaleStage } from './upscale';

const OPACITY_AROUND_SLICE = 0.3;

/** Ray-marches the water and the solids into an image at the render scale, and draws it into the view. */
export function createTankLayerFactory(scene: SceneModule): LayerFactory {
  const { device, solver, uniforms } = scene;
  const drawSolids = createSolidStage(scene);
  const drawPlainWater = createPlainWaterStage(scene);
  const storeField = createFieldVolumeStage(scene);
  const drawColoredWater = createColoredWaterStage(scene);
  const upscaleImage = createUpscaleStage(scene);
  return (simulation, pool) => {
    let image = pool.createTarget(1, 1, 'RGBA8');
    let solidImage = pool.createTarget(1, 1, 'RG8');
    let fieldVolume = pool.createTarget(1, 1, 'RGBA8');
    const haveSolidsChanged = createChangeDetector();
    const hasFieldChanged = createChangeDetector();

    const updateSolids = (): void => {
      const solids = simulation.definition.solids ?? [];
      const camera = [...uniforms.cameraAxes.values, ...uniforms.imageTransform.values];
      if (haveSolidsChanged(simulation.resetCount, image, ...camera)) {
        const { width, height } = solids.length > 0 ? image : { width: 1, height: 1 };
        solidImage = pool.resizeTarget(solidImage, width, height, 'RG8');
        drawSolids(solids, solidImage);
      }
      uniforms.solidImage.texture = solidImage.texture;
    };

    const updateField = (colorField: ColorField, { forceVersion }: Frame): void => {
      if (!hasFieldChanged(forceVersion, colorField.field, colorField.min, colorField.max)) return;
      fieldVolume = pool.resizeTarget(fieldVolume, ...getAtlasSize(solver.gridSize), 'RGBA8');
      simulation.bindFields();
      storeField(colorField, fieldVolume);
    };

    return {
      update(frame) {
        const colorField = frame.display.slice ? null : frame.display.colorField;
        image = pool.resizeTarget(image, frame.layout.imageWidth, frame.layout.imageHeight, 'RGBA8');
        updateSolids();
        if (colorField) updateField(colorField, frame);
        device.clearTarget(image);
        if (colorField) drawColoredWater(colorField, fieldVolume.texture, simulation, image);
        else drawPlainWater(frame.display, image);
      },
      draw: ({ display, region }) => upscaleImage(image.texture, display.slice ? OPACITY_AROUND_SLICE : 1, region),
    };
  };
}
