// Runs in the browser page.
import { DEFAULT_CAMERA } from '../../src/model/camera';
import { SceneRun } from '../renderer/sceneRun';
import type { Picture, PictureGroup } from './pictureTypes';

const JPEG_QUALITY = 0.74;

function encodePicture(run: SceneRun, picture: Picture): string {
  const { width, height, pixelRatio, frame, camera = DEFAULT_CAMERA, colorOffset = 'black' } = picture;
  const [viewWidth, viewHeight] = [width / pixelRatio, height / pixelRatio];
  const context = run.renderFrame(width, height, {
    pixelRatio,
    camera,
    frame: {
      x: frame.x * viewWidth,
      y: frame.y * viewHeight,
      width: frame.width * viewWidth,
      height: frame.height * viewHeight,
    },
    renderScale: 2 * pixelRatio,
    display: { ...run.display, ...picture.display },
  });
  context.globalCompositeOperation = 'lighter';
  context.fillStyle = colorOffset;
  context.fillRect(0, 0, width, height);
  const dataUrl = context.canvas.toDataURL(picture.path.endsWith('.png') ? 'image/png' : 'image/jpeg', JPEG_QUALITY);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

export function renderPictures(group: PictureGroup): { readonly path: string; readonly base64: string }[] {
  const run = new SceneRun(group);
  run.advanceTo(group.time);
  const files = group.pictures.map((picture) => ({ path: picture.path, base64: encodePicture(run, picture) }));
  run.dispose();
  return files;
}
