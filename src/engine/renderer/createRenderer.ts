import { BACKGROUND_COLOR } from '../../model/colorMaps';
import type { Device } from '../gpu/device';
import type { Simulation, Solver } from '../simulationTypes';
import { createBaseLayerFactory } from './base/baseLayer';
import { createArrowLayerFactory } from './overlays/arrowLayer';
import { createSprayLayerFactory } from './overlays/sprayLayer';
import { createTracerLayerFactory } from './overlays/tracerLayer';
import { createPickStage, decodePick } from './picking';
import type { Renderer, RendererView } from './rendererTypes';
import { bindInputMarkers, bindScreenLayout, createSceneModule } from './sceneModule';
import { computeScreenLayout } from './screenLayout';
import { parseColor } from './shaders/glslLibrary';
import { RIPPLE_PERIOD } from './shaders/ripples';
import { createStateTracker } from './stateTracker';
import { createTankLayerFactory } from './tank/tankLayer';
import { TargetPool } from './targetPool';

export function createRenderer(device: Device, solver: Solver): Renderer {
  const scene = createSceneModule(device, solver);
  const { uniforms } = scene;
  // Back to front.
  const layerFactories = [
    createBaseLayerFactory(scene),
    createTankLayerFactory(scene),
    createSprayLayerFactory(scene),
    createTracerLayerFactory(scene),
  ];
  const createArrowLayer = createArrowLayerFactory(scene);
  const pickLiquid = createPickStage(scene);

  const createView = (simulation: Simulation): RendererView => {
    const pool = new TargetPool(device);
    const arrowLayer = createArrowLayer(simulation, pool);
    const layers = [...layerFactories.map((createLayer) => createLayer(simulation, pool)), arrowLayer];
    const trackState = createStateTracker(simulation);
    const pickChannel = device.readback.createChannel(1);
    let isPickPending = false;
    return {
      draw(options) {
        const { viewport, pixelRatio, display } = options;
        if (viewport.width < 1 || viewport.height < 1) return;
        const state = trackState();
        const layout = computeScreenLayout(options);
        const frame = { ...state, display, layout, region: { ...viewport, framebuffer: null } };
        if (state.isReset) pool.clearTargets();
        bindScreenLayout(scene, layout);
        bindInputMarkers(scene, display, simulation.parameters);
        uniforms.pixelRatio.setScalar(pixelRatio);
        uniforms.rippleTime.setScalar(state.time % RIPPLE_PERIOD);
        uniforms.elapsedTime.setScalar(state.elapsedTime);
        uniforms.randomSeed.setScalar(simulation.issuedStepCount);
        for (const layer of layers) layer.update(frame);
        for (const layer of layers) layer.draw(frame);
      },
      requestPick(ray) {
        pickLiquid(simulation, ray, pickChannel);
        isPickPending = true;
      },
      collectPick() {
        const result = isPickPending ? decodePick(pickChannel) : null;
        isPickPending = false;
        return result;
      },
      getArrowScales: () => arrowLayer.getScales(),
      dispose() {
        pool.dispose();
        arrowLayer.dispose();
        pickChannel.dispose();
      },
    };
  };

  const clearFrame = (): void => {
    const { gl } = device;
    gl.bindFramebuffer(gl.FRAMEBUFFER, null);
    gl.clearColor(...parseColor(BACKGROUND_COLOR), 1);
    gl.clear(gl.COLOR_BUFFER_BIT);
  };

  return { createView, clearFrame };
}
