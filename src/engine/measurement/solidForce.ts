import type { SolidForce } from '../../model/measurements';
import { BLOCKS_GLSL } from '../solver/grid/blocks';
import { repeatForAxes } from '../solver/grid/cells';
import { FIELDS_GLSL } from './fields';
import { getTexel } from './texels';

/** Sums, for each block, [pressure force, buoyancy] and [viscous force] over the cells that a solid cuts, in N. */
export const SOLID_FORCE_FRAGMENT = /* glsl */ `
${FIELDS_GLSL}
${BLOCKS_GLSL}
layout(location = 0) out uvec4 pressureWords;
layout(location = 1) out uvec4 viscousWords;

void main() {
  ivec3 origin = getBlockOrigin(ivec2(gl_FragCoord.xy));
  float solidDistance = computeUnionDistance(vec3(origin + BLOCK_SIZE / 2) * CELL_SIZE);
  int cellCount = abs(solidDistance) < 7.0 * CELL_SIZE ? 256 : 0;
  vec4 pressureForce = vec4(0.0);
  vec3 viscousForce = vec3(0.0);
  for (int index = 0; index < cellCount; index++) {
    ivec3 cell = getBlockCell(origin, index);
    mat2x3 apertures = fetchApertures(cell);
    vec3 isOnWall = (1.0 - periodicAxes) * (vec3(equal(cell, ivec3(0))) + vec3(equal(cell, ivec3(GRID_SIZE - 1))));
    // m², pointing into the solid: together with the open faces it closes the cell's surface.
    vec3 area = (1.0 - isOnWall) * (apertures[0] - apertures[1]) * (CELL_SIZE * CELL_SIZE);
    area *= float(fetchScalar(levelSetField, cell) < 0.0);
    float pressure = readPressure(cell);
    pressureForce += vec4(pressure * area, (readDynamicPressure(cell) - pressure) * dot(area, downDirection));

    vec4 motion = fetchSolidMotion(cell);
    vec3 upperDistances = vec3(0.0);
    ${repeatForAxes((axis, step) => `upperDistances.${axis} = fetchSolidDistances(cell + ${step}).${axis};`)}
    vec3 slip = apertures[0] * (fetchVelocity(velocityField, cell) - motion.xyz) / fetchSolidDistances(cell);
    slip += apertures[1] * (fetchUpperVelocity(velocityField, cell) - motion.xyz) / upperDistances;
    vec3 shearRate = slip / (max(apertures[0] + apertures[1], 1e-3) * CELL_SIZE);
    viscousForce += motion.w * LIQUID_DENSITY * kinematicViscosity * length(area) * shearRate;
  }
  pressureWords = floatBitsToUint(pressureForce);
  viscousWords = floatBitsToUint(vec4(viscousForce, 0.0));
}`;

export function decodeSolidForce(values: Float32Array, firstTexel: number): SolidForce {
  const [pressureX, pressureY, pressureZ, buoyancy] = getTexel(values, firstTexel);
  const [viscousX, viscousY, viscousZ] = getTexel(values, firstTexel + 1);
  return { pressure: [pressureX, pressureY, pressureZ], viscous: [viscousX, viscousY, viscousZ], buoyancy };
}
