import { createChangeDetector } from '../changeDetector';
import type { LayerFactory } from '../layer';
import type { SceneModule } from '../sceneModule';
import { getArrowFields } from './arrowSamples';
import { createTracerStage, TRACER_COUNT, TRAIL_POINT_COUNT } from './tracers';
import { createTrailStage } from './tracerTrails';

const OPACITY_UNDER_ARROWS = 0.4;
/** More would cover the plane's colors. */
const SLICE_TRACER_COUNT = 160;

/** Tracers cost nothing while hidden, and are seeded anew when they are shown. */
export function createTracerLayerFactory(scene: SceneModule): LayerFactory {
  const advanceTracers = createTracerStage(scene);
  const drawTrails = createTrailStage(scene);
  return (simulation, pool) => {
    const state = pool.createPair(TRACER_COUNT, TRAIL_POINT_COUNT, 'RGBA32UI');
    const hasRestarted = createChangeDetector();
    const hasAdvanced = createChangeDetector();
    let stateTime = 0;
    return {
      update({ display, time, stateVersion }) {
        const isRestart = hasRestarted(display.tracers, display.slice, simulation.resetCount);
        if (!display.tracers || !(hasAdvanced(stateVersion) || isRestart)) return;
        if (isRestart) scene.device.clearTarget(state.current);
        simulation.bindFields();
        advanceTracers(state, simulation.definition, stateTime, time);
        stateTime = time;
      },
      draw({ display, region }) {
        if (!display.tracers) return;
        const opacity = getArrowFields(display).length > 0 ? OPACITY_UNDER_ARROWS : 1;
        drawTrails(
          state.current.texture,
          display.slice ? SLICE_TRACER_COUNT : TRACER_COUNT,
          stateTime,
          opacity,
          region,
        );
      },
    };
  };
}
