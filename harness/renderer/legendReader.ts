import type { JSHandle } from '@playwright/test';
import type { ColorField } from '../../src/engine/renderer/rendererTypes';
import { parseColor } from '../../src/engine/renderer/shaders/glslLibrary';
import { DEFAULT_CAMERA } from '../../src/model/camera';
import { COLOR_MAPS } from '../../src/model/colorMaps';
import { getElement } from '../../src/model/series';
import { addVectors, scaleVector, type Vec3 } from '../../src/model/vector';
import type * as RendererPage from './rendererPage';
import type { SceneRun } from './sceneRun';

declare const pageModule: typeof RendererPage;

const LEVEL_COUNT = 1000;

/** Reads the RGB bytes of a pixel against the legend, as a user does. */
export function decodeColor(color: readonly number[], { field, min, max }: ColorField): number {
  const stops = COLOR_MAPS[field].map(parseColor);
  const distances = Array.from({ length: LEVEL_COUNT }, (_, level) => {
    const position = (level / LEVEL_COUNT) * (stops.length - 1);
    const [index, share] = [Math.floor(position), position % 1];
    const expected = addVectors(
      scaleVector(getElement(stops, index), 1 - share),
      scaleVector(getElement(stops, index + 1), share),
    );
    return Math.hypot(...expected.map((value, channel) => 255 * value - getElement(color, channel)));
  });
  return min + ((max - min) * distances.indexOf(Math.min(...distances))) / LEVEL_COUNT;
}

/** Draws `colorField`, and returns the value that the picture shows at each position. */
export async function readValues(
  run: JSHandle<SceneRun>,
  colorField: ColorField,
  positions: readonly Vec3[],
  camera = DEFAULT_CAMERA,
): Promise<number[]> {
  const colors = await run.evaluate(
    (sceneRun, view) => {
      sceneRun.display = { ...sceneRun.display, colorField: view.colorField };
      return pageModule.readColors(sceneRun, view.camera, view.positions);
    },
    { colorField, camera, positions },
  );
  return colors.map((color) => decodeColor(color, colorField));
}
