// Runs in the browser page.
import { Pass } from '../../src/engine/gpu/pass';
import type { RenderTarget } from '../../src/engine/gpu/target';
import { createUniforms } from '../../src/engine/gpu/uniforms';
import { TRACER_COUNT, TRAIL_POINT_COUNT } from '../../src/engine/renderer/overlays/tracers';
import { PROBE_CAPACITY } from '../../src/engine/simulationTypes';
import type { Camera } from '../../src/model/camera';
import { createProjection, projectPosition } from '../../src/model/projection';
import type { Ray } from '../../src/model/ray';
import type { Vec3 } from '../../src/model/vector';
import { SceneRun, type SceneSetup } from './sceneRun';

const IMAGE_SIZE = 200;

const TRAIL_FRAGMENT = /* glsl */ `
out vec4 bytes;
void main() {
  bytes = uintBitsToFloat(texelFetch(tracerState, ivec2(gl_FragCoord.yx), 0));
}`;

const trailUniforms = createUniforms({ tracerState: 'usampler2D' });
let trailReader: { readonly pass: Pass; readonly target: RenderTarget } | undefined;
let drawnPassNames: string[] = [];

const originalDraw = Reflect.get(Pass.prototype, 'draw');
Pass.prototype.draw = function (region, vertexCount) {
  drawnPassNames.push(this.definition.name);
  if (this.definition.name === 'advanceTracers') trailUniforms.tracerState.texture = (region as RenderTarget).texture;
  originalDraw.call(this, region, vertexCount);
};

export function startRun(setup: SceneSetup): SceneRun {
  return new SceneRun(setup);
}

/** The names of the passes that one frame draws. */
export function listFramePasses(run: SceneRun, camera: Camera): string[] {
  drawnPassNames = [];
  run.renderFrame(IMAGE_SIZE, IMAGE_SIZE, { camera });
  return drawnPassNames;
}

export function pickPosition(run: SceneRun, ray: Ray): Vec3 | null | undefined {
  run.view.requestPick(ray, run.display.slice);
  run.finishFrame();
  return run.view.collectPick()?.position;
}

/** Draws a frame, and returns the RGB bytes of the pixel at which each position appears. */
export function readColors(run: SceneRun, camera: Camera, positions: readonly Vec3[]): number[][] {
  const context = run.renderFrame(IMAGE_SIZE, IMAGE_SIZE, { camera });
  const projection = createProjection(camera, { x: 0, y: 0, width: IMAGE_SIZE, height: IMAGE_SIZE });
  return positions.map((position) => {
    const { x, y } = projectPosition(projection, position);
    return [...context.getImageData(x, y, 1, 1).data.subarray(0, 3)];
  });
}

/** Draws a frame, and returns the points of each tracer's trail, head first, rounded to 1/255 m. */
export function readTrails(run: SceneRun): number[][][] {
  const { device } = run;
  const { gl } = device;
  trailReader ??= {
    pass: device.createPass({ name: 'readTrails', uniforms: trailUniforms, fragment: TRAIL_FRAGMENT }),
    target: device.createTarget(TRAIL_POINT_COUNT, TRACER_COUNT, 'RGBA8'),
  };
  run.drawView(1, 1);
  trailReader.pass.draw(trailReader.target);
  device.endFrame();
  const bytes = new Uint8Array(4 * TRAIL_POINT_COUNT * TRACER_COUNT);
  gl.readPixels(0, 0, TRAIL_POINT_COUNT, TRACER_COUNT, gl.RGBA, gl.UNSIGNED_BYTE, bytes);
  const readPoint = (index: number): number[] =>
    [...bytes.subarray(4 * index, 4 * index + 3)].map((byte) => byte / 255);
  return Array.from({ length: TRACER_COUNT }, (_, tracerIndex) =>
    Array.from({ length: TRAIL_POINT_COUNT }, (_, pointIndex) =>
      readPoint(tracerIndex * TRAIL_POINT_COUNT + pointIndex),
    ),
  );
}

/** The solver's verdict on each position. */
export function readMedia(run: SceneRun, positions: readonly Vec3[]): string[] {
  const media = [];
  for (let index = 0; index < positions.length; index += PROBE_CAPACITY) {
    run.simulation.setProbes(positions.slice(index, index + PROBE_CAPACITY));
    run.simulation.requestMeasurements('full');
    media.push(...(run.finishFrame()?.probeMedia ?? []));
  }
  return media;
}
