import { MAX_POUR_VOLUME, POUR_RADIUS, POUR_SPEED } from '../../model/physics';
import { formatFloat, guardGlsl } from '../gpu/glsl';
import { SOLIDS_GLSL } from './scene/solids';
import { WALLS_GLSL } from './scene/walls';

/** Liquid that enters through a wall, by pouring or inflow, is a volume source in the cells on that wall. */
export const SOURCES_GLSL = guardGlsl(
  'SOURCES_GLSL',
  /* glsl */ `
${SOLIDS_GLSL}
${WALLS_GLSL}
const float POUR_ENTRY_SPEED = ${formatFloat(POUR_SPEED)}; // m/s

// The share of this step in which the stream runs.
float computePourShare() {
  return readFillRatio() < ${formatFloat(MAX_POUR_VOLUME)} ? computeActiveShare(pourInterval) : 0.0;
}

// Cells from the stream's edge, positive inside.
float computeStreamDepth(vec3 position) {
  // The edge is a ramp one cell wide, which adds Δx²/12 to the squared radius.
  float radius = sqrt(${formatFloat(POUR_RADIUS ** 2)} - CELL_SIZE * CELL_SIZE / 12.0);
  return (radius - length(cross(position - pourEntry, downDirection))) / CELL_SIZE;
}

// Cell volumes per second, through the cell's wall on each axis.
vec3 computeSourceRates(ivec3 cell) {
  vec3 wallPoint = getCellPosition(cell) - 0.5 * CELL_SIZE * pourWallNormal;
  float isOnPourWall = step(dot(wallPoint - pourEntry, pourWallNormal), 0.5 * CELL_SIZE);
  float coverage = isOnPourWall * clamp(0.5 + computeStreamDepth(wallPoint), 0.0, 1.0);
  float pourSpeed = coverage * computePourShare() * POUR_ENTRY_SPEED * dot(downDirection, pourWallNormal);
  vec3 wallSpeeds = vec3(equal(cell, ivec3(0))) * getInflowSpeeds(0);
  wallSpeeds += vec3(equal(cell, ivec3(GRID_SIZE - 1))) * getInflowSpeeds(1);
  return (pourSpeed * abs(pourWallNormal) + wallSpeeds) / CELL_SIZE;
}

// A solid that covers a wall blocks the source.
vec4 computeColumnSourceRate(ivec3 base, vec4 apertures[6]) {
  if (computePourShare() + dot(inflowSpeeds[0] + inflowSpeeds[1], vec3(1.0)) == 0.0) return vec4(0.0);
  mat3x4 rates = transpose(mat4x3(
    computeSourceRates(base),
    computeSourceRates(base + STEP_Y),
    computeSourceRates(base + 2 * STEP_Y),
    computeSourceRates(base + 3 * STEP_Y)
  ));
  return matrixCompMult(rates, computeSections(base, apertures)) * vec3(1.0);
}`,
);
