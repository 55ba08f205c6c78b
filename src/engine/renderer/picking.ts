import { TANK_SIZE } from '../../model/physics';
import { computeRayPosition, intersectTank, type Ray } from '../../model/ray';
import { computeSliceDistance, projectOntoSlice, type Slice } from '../../model/slice';
import type { ReadbackChannel } from '../gpu/readback';
import { createUniforms } from '../gpu/uniforms';
import type { Simulation } from '../simulationTypes';
import type { PickResult } from './rendererTypes';
import type { SceneModule } from './sceneModule';
import { createSolidModule } from './tank/solids';

const CELLS_PER_STEP = 0.25;

const PICK_FRAGMENT = /* glsl */ `
const float PICK_STEP = ${CELLS_PER_STEP} * CELL_SIZE;
// A shorter path through the liquid is spray, and is picked only when the ray has no longer one.
const float MIN_BODY_LENGTH = 2.0 * CELL_SIZE;
out uvec4 result;

float interpolatePickFraction(vec3 position) {
  vec3 index = position / CELL_SIZE - 0.5;
  float fraction = 0.0;
  for (int corner = 0; corner < 8; corner++) {
    ivec3 offset = (ivec3(corner) >> ivec3(0, 1, 2)) & 1;
    vec3 weights = mix(1.0 - fract(index), fract(index), vec3(offset));
    fraction += weights.x * weights.y * weights.z * readFraction(ivec3(floor(index)) + offset);
  }
  return fraction;
}

void main() {
  float maxDistance = min(traceSolids(pickOrigin, pickDirection, pickChord), pickChord);
  float pathStart = 0.0;
  vec2 longest = vec2(0); // start and length in m
  for (float end = PICK_STEP; end < maxDistance; end += PICK_STEP) {
    vec3 position = pickOrigin + (end - 0.5 * PICK_STEP) * pickDirection;
    if (interpolatePickFraction(position) < 0.5 || computeUnionDistance(position) < 0.0) {
      if (longest.y >= MIN_BODY_LENGTH) break;
      pathStart = end;
    }
    if (end - pathStart > longest.y) longest = vec2(pathStart, end - pathStart);
  }
  result = floatBitsToUint(vec4(pickOrigin + (longest.x + 0.5 * longest.y) * pickDirection, longest.y));
}`;

export type PickStage = (simulation: Simulation, ray: Ray, slice: Slice | null, channel: ReadbackChannel) => void;

const EMPTY_PATH = { near: 0, far: 0 };

/** The distances in m between which the ray is searched. On a slice they hold one sample, which lies on the plane. */
function findSearchPath(ray: Ray, slice: Slice | null, stepLength: number): typeof EMPTY_PATH {
  const path = intersectTank(ray) ?? EMPTY_PATH;
  if (!slice) return path;
  const distance = computeSliceDistance(ray, slice);
  const isInTank = distance >= path.near && distance <= path.far;
  return isInTank ? { near: distance - stepLength / 2, far: distance + stepLength } : EMPTY_PATH;
}

/** Returns a function that queues a pick into a channel of one texel: the midpoint and the length of the path. */
export function createPickStage({ device, solver }: SceneModule): PickStage {
  const solidModule = createSolidModule();
  const uniforms = createUniforms({ pickOrigin: 'vec3', pickDirection: 'vec3', pickChord: 'float' });
  const target = device.createTarget(1, 1, 'RGBA32UI');
  const pass = device.createPass({
    name: 'pickLiquid',
    uniforms: { ...solver.fields.uniforms, ...solidModule.uniforms, ...uniforms },
    fragment: solver.fields.glsl + solidModule.glsl + PICK_FRAGMENT,
  });
  return (simulation, ray, slice, channel) => {
    const { near, far } = findSearchPath(ray, slice, (CELLS_PER_STEP * TANK_SIZE) / solver.gridSize);
    simulation.bindFields();
    solidModule.setShapes(simulation.definition.solids ?? []);
    uniforms.pickOrigin.setVector(computeRayPosition(ray, near));
    uniforms.pickDirection.setVector(ray.direction);
    uniforms.pickChord.setScalar(far - near);
    pass.draw(target);
    channel.copyFrom(target.texture);
  };
}

export function decodePick({ values }: ReadbackChannel, slice: Slice | null): PickResult {
  const [x = 0, y = 0, z = 0, pathLength = 0] = values;
  if (!(pathLength > 0)) return { position: null };
  return { position: slice ? projectOntoSlice([x, y, z], slice) : [x, y, z] };
}
