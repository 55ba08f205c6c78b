import type { Picture } from '../../engine/renderer/rendererTypes';
import type { ViewRectangle } from '../../model/projection';
import type { SimulationController } from './controllerTypes';

export function capturePicture(
  { controls, readouts }: Pick<SimulationController, 'controls' | 'readouts'>,
  bounds: ViewRectangle,
): Promise<Picture> {
  // Pausing runs a frame of its own, which measures the state that the picture shows.
  controls.setState({ isPlaying: false });
  return new Promise((resolve, reject) => {
    const { width, height } = bounds;
    if (!(width >= 1 && height >= 1))
      throw new RangeError(`bounds must be at least 1 × 1, received ${width} × ${height}`);
    const unsubscribe = readouts.subscribe(({ status }) => {
      if (status === 'running') return;
      clearRequest();
      reject(new Error(`capturePicture needs status running, received ${status}`));
    });
    function clearRequest(): void {
      unsubscribe();
      controls.setState({ pictureRequest: null });
    }
    function onResult(picture: Picture): void {
      clearRequest();
      resolve(picture);
    }
    controls.setState({ pictureRequest: { bounds, onResult } });
  });
}
