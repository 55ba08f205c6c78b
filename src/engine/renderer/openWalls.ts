import type { Axis, SceneDefinition } from '../../model/sceneDefinition';
import type { Vec3 } from '../../model/vector';

function mapAxes(getComponent: (axis: Axis) => number): Vec3 {
  return [getComponent('x'), getComponent('y'), getComponent('z')];
}

/** The unit vector from the inflow wall into the tank, or the zero vector without an inflow. */
export function getInflowNormal({ walls = {} }: SceneDefinition): Vec3 {
  return mapAxes(
    (axis) => Number(walls[`${axis}Min`]?.type === 'inflow') - Number(walls[`${axis}Max`]?.type === 'inflow'),
  );
}

/** 1 for each axis on whose `side` liquid can leave the tank. */
export function getExitWalls({ walls = {} }: SceneDefinition, side: 'Min' | 'Max'): Vec3 {
  return mapAxes((axis) => Number(['outflow', 'periodic'].includes(walls[`${axis}${side}`]?.type ?? 'noSlip')));
}
