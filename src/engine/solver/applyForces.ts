import { MAX_STIR_SPEED, STIR_RADIUS } from '../../model/physics';
import { formatFloat, guardGlsl } from '../gpu/glsl';
import type { DrawTiles, SolverContext } from './context';
import { FACES_GLSL } from './grid/faces';
import { SOURCES_GLSL } from './sources';

/** Stir, swirl and pour each relax the velocity toward a target. Gravity is applied together with pressure. */
export const FORCES_GLSL = guardGlsl(
  'FORCES_GLSL',
  /* glsl */ `
${SOURCES_GLSL}
const float STIR_RATE = 30.0; // 1/s
const float MAX_STIR_SPEED = ${formatFloat(MAX_STIR_SPEED)}; // m/s
const float SWIRL_RATE = 5.0; // 1/s
const float SWIRL_REACH = 0.55; // m

// The share of the difference from the target velocity that this step removes. At strength 0 nothing is pushed.
float computeRelaxation(float rate, vec2 interval) {
  return 1.0 - exp(-rate * min(10.0 * stirStrength, 1.0) * computeActiveShare(interval) * readTimeStep());
}

vec3 applyStir(int index, vec3 position, vec3 velocity) {
  vec3 path = stirEnds[index] - stirStarts[index];
  vec3 offset = position - stirStarts[index];
  float pathDistance = length(offset - path * clamp(dot(offset, path) / max(dot(path, path), 1e-12), 0.0, 1.0));
  float weight = 1.0 - smoothstep(0.3, 1.0, pathDistance / ${formatFloat(STIR_RADIUS)});
  float relaxation = computeRelaxation(STIR_RATE * weight, stirIntervals[index]);
  vec3 target = stirVelocities[index] * (MAX_STIR_SPEED / max(length(stirVelocities[index]), MAX_STIR_SPEED));
  return velocity + relaxation * (stirStrength * target - velocity);
}

// swirlGeometry is [centre x, centre z, radius, speed]. Only the motion around the axis is driven.
vec3 applySwirl(vec3 position, vec3 velocity) {
  vec2 offset = (position.xz - swirlGeometry.xy) / max(swirlGeometry.z, 1e-6);
  float radius = max(length(offset), 1e-6);
  vec3 tangent = vec3(offset.y, 0.0, -offset.x) / radius;
  float weight = 1.0 - smoothstep(0.6, 1.0, radius * swirlGeometry.z / SWIRL_REACH);
  float relaxation = computeRelaxation(SWIRL_RATE * weight, swirlInterval);
  float targetSpeed = stirStrength * swirlGeometry.w * min(radius, 1.0 / radius);
  return velocity + relaxation * (targetSpeed - dot(velocity, tangent)) * tangent;
}

vec3 applyPour(vec3 position, vec3 velocity) {
  bool isAtEntry = computeStreamDepth(position) > -1.5 && dot(position - pourEntry, pourWallNormal) < 2.0 * CELL_SIZE;
  vec3 target = POUR_ENTRY_SPEED * downDirection - readTimeStep() * appliedGravity;
  return isAtEntry && computePourShare() > 0.0 ? target : velocity;
}

// m/s² on the three faces of a cell, given their advected velocity.
vec3 computeForcing(ivec3 cell, vec3 velocity) {
  vec3 position = getCellPosition(cell);
  vec3 forced = applyPour(position, applySwirl(position, applyStir(1, position, applyStir(0, position, velocity))));
  return (forced - velocity) / readTimeStep();
}`,
);

const FRAGMENT = /* glsl */ `
${FACES_GLSL}
${FORCES_GLSL}
out uvec4 faces;

void shadeTexel(ivec3 cell) {
  ivec3 codes = fetchFaceCodes(stageField, cell);
  vec3 velocity = fetchVelocity(stageField, cell);
  vec3 isFree = vec3(notEqual(codes, ivec3(FACE_SOLID)));
  faces = encodeFaces(velocity + isFree * readTimeStep() * computeForcing(cell, velocity), codes);
}`;

export function createForcing(context: SolverContext): DrawTiles {
  return context.createTilePass('applyForces', 'cells', FRAGMENT);
}
