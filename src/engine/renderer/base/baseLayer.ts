import { isFlooded } from '../../../model/sceneDefinition';
import { createChangeDetector } from '../changeDetector';
import type { LayerFactory } from '../layer';
import type { SceneModule } from '../sceneModule';
import { FOAM_GRID_SIZE } from '../shaders/sampling';
import { getAtlasSize } from '../shaders/volumeAtlas';
import { createFloorLightStage, FLOOR_LIGHT_SIZE } from './floorLight';
import { createFoamPass } from './foam';
import { createGroundPass } from './ground';
import { createSurfaceStage, SURFACE_FORMATS } from './surfaceVolume';

/** Builds and binds the surface, foam and floor light textures that the later layers read, and draws the ground. */
export function createBaseLayerFactory(scene: SceneModule): LayerFactory {
  const { uniforms, solver } = scene;
  const buildSurface = createSurfaceStage(scene);
  const foamPass = createFoamPass(scene);
  const lightFloor = createFloorLightStage(scene);
  const groundPass = createGroundPass(scene);
  return (simulation, pool) => {
    const surface = pool.createTarget(...getAtlasSize(solver.gridSize), ...SURFACE_FORMATS);
    const foam = pool.createPair(FOAM_GRID_SIZE ** 2, FOAM_GRID_SIZE, 'RG16F');
    const floorLight = pool.createTarget(FLOOR_LIGHT_SIZE, FLOOR_LIGHT_SIZE, 'RGBA8');
    const hasChanged = createChangeDetector();
    const hasRestarted = createChangeDetector();
    const hasSceneChanged = createChangeDetector();
    // A flooded scene has no surface to rebuild, until its liquid collapses without pressure. A rewind can
    // return to such a state, so only a new scene sets this again.
    let isTankFull = false;
    return {
      update({ stateVersion }) {
        uniforms.surfaceVolume.texture = surface.texture;
        uniforms.smoothVolume.texture = surface.textures[1] ?? null;
        uniforms.foamVolume.texture = foam.current.texture;
        uniforms.floorLight.texture = floorLight.texture;
        if (!hasChanged(stateVersion)) return;
        simulation.bindFields();
        const { definition, parameters, resetCount } = simulation;
        const isRestart = hasRestarted(resetCount);
        if (hasSceneChanged(definition)) isTankFull = isFlooded(definition) && !definition.events?.length;
        isTankFull &&= parameters.pressureOn;
        if (isRestart || !isTankFull) buildSurface(surface);
        foamPass.draw(foam.swap());
        uniforms.foamVolume.texture = foam.current.texture;
        lightFloor(floorLight);
      },
      draw: ({ region }) => groundPass.draw(region),
    };
  };
}
