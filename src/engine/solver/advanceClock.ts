import { COURANT_NUMBER, MAX_TIME_STEP } from '../../model/physics';
import { formatFloat } from '../gpu/glsl';
import type { DrawRegion, RenderTarget } from '../gpu/target';
import { MAX_STEPS_PER_FRAME } from '../simulationTypes';
import type { SolverContext } from './context';
import { BLOCKS_GLSL } from './grid/blocks';
import { repeatForAxes } from './grid/cells';
import { CLOCK_GLSL } from './grid/clock';
import { FACES_GLSL } from './grid/faces';
import { TILE_MASKS_GLSL } from './grid/tileMasks';
import { SOLIDS_GLSL } from './scene/solids';

/**
 * Texel 0 of the clock is [time, dt, fill ratio, mean pressure]. The state after step n is recorded in texel
 * 1 + n mod 16 as [dt of step n, dt of step n + 1, maximum speed, n].
 */
export const CLOCK_TEXEL_COUNT = 1 + MAX_STEPS_PER_FRAME;

/**
 * A block's summary is [tile masks, largest squared speed, sum of fractions, sum of pressures]. The speeds come from the
 * projected `stageField`, whose values on the faces of a liquid cell are final.
 */
const BLOCKS_FRAGMENT = /* glsl */ `
${TILE_MASKS_GLSL}
${SOLIDS_GLSL}
${FACES_GLSL}
out uvec4 block;

// The index of the highest bit of each value. Negative for 0.
ivec2 findHighestBits(uvec2 values) {
  return (floatBitsToInt(vec2(values)) >> 23) - 127;
}

// At the centres of the cells of a column. A liquid cell is never on an outflow wall.
vec4 computeSquaredSpeeds(ivec3 base) {
  mat3x4 lower = fetchColumnVelocity(stageField, base);
  vec4 sum = vec4(0.0);
  ${repeatForAxes(
    (axis, step, index) => /* glsl */ `{
    vec4 isOnWall = (1.0 - periodicAxes.${axis}) * vec4(equal(getColumnIndices(base, ${index}), ivec4(GRID_SIZE - 1)));
    vec4 upper = mix(fetchNextColumnVelocity(stageField, base, ${step}, lower)[${index}], vec4(-getInflowSpeeds(1).${axis}), bvec4(isOnWall));
    vec4 center = 0.5 * (lower[${index}] + upper);
    sum += center * center;
  }`,
  )}
  return sum;
}

void main() {
  ivec3 origin = getBlockOrigin(ivec2(gl_FragCoord.xy));
  uvec2 liquidBits = (fetchOccupancy(origin).ww >> uvec2(0, 8)) & 255u;
  ivec2 first = findHighestBits(liquidBits & -liquidBits);
  ivec2 last = findHighestBits(liquidBits);
  uint speedBits = 0u; // Compared as an integer, so that NaN and infinity win.
  vec4 pressureSum = vec4(0.0);
  for (ivec2 offset = max(first, 0); offset.y <= last.y; ) {
    ivec3 base = origin + ivec3(offset.x, 0, offset.y);
    offset = offset.x < last.x ? offset + ivec2(1, 0) : ivec2(first.x, offset.y + 1);
    vec4 level = fetchColumnValues(nextLevelSetField, base, GRID_SIZE);
    vec4 isLiquid = sign(fetchCapacity(base)) * vec4(lessThan(level, vec4(0.0)));
    uvec4 bits = floatBitsToUint(mix(vec4(0.0), computeSquaredSpeeds(base), bvec4(isLiquid)));
    speedBits = max(speedBits, max(max(bits.x, bits.y), max(bits.z, bits.w)));
    if (sealedFlag > 0.0) pressureSum += fetchColumnValues(nextPressureField, base, GRID_SIZE);
  }
  block = uvec4(encodeNextTileMasks(origin), speedBits, fetchOccupancy(origin).z, floatBitsToUint(dot(pressureSum, vec4(1.0))));
}`;

const CLOCK_FRAGMENT = /* glsl */ `
${BLOCKS_GLSL}
${CLOCK_GLSL}
const uint INFINITY_BITS = 0x7f800000u;
out uvec4 clockWords;

void main() {
  int texel = int(gl_FragCoord.x);
  float nextStepCount = completedStepCount + 1.0;
  bool isCurrent = texel == 0 || texel == getRecordTexel(nextStepCount).x;
  uint speedBits = 0u;
  vec2 sums = vec2(0.0);
  for (int column = 0; column < (isCurrent ? BLOCK_IMAGE_SIZE.x : 0); column++) {
    for (int row = 0; row < BLOCK_IMAGE_SIZE.y; row++) {
      uvec4 block = fetchBlockTexel(nextSummaryBlocks, ivec2(column, row));
      speedBits = max(speedBits, block.y);
      sums += uintBitsToFloat(block.zw);
    }
  }
  bool isFinite = speedBits < INFINITY_BITS && (floatBitsToUint(sums.x) & INFINITY_BITS) != INFINITY_BITS;
  float maxSpeed = isFinite ? sqrt(uintBitsToFloat(speedBits)) : -1.0;
  float timeStep = min(${formatFloat(MAX_TIME_STEP)}, ${formatFloat(COURANT_NUMBER)} * CELL_SIZE / max(maxSpeed, 1e-9));
  float time = nextStepCount == 0.0 ? 0.0 : readTime() + readTimeStep();
  vec4 current = vec4(time, timeStep, sums / float(GRID_SIZE * GRID_SIZE * GRID_SIZE));
  vec4 record = vec4(readTimeStep(), timeStep, maxSpeed, nextStepCount);
  clockWords = isCurrent ? floatBitsToUint(texel == 0 ? current : record) : texelFetch(clockField, ivec2(texel, 0), 0);
}`;

export interface ClockStage {
  summarizeBlocks(blocks: DrawRegion): void;
  /** Adds dt to the time and chooses the next dt. A maximum speed of −1 marks a field that is not finite. */
  advanceClock(clock: RenderTarget): void;
}

export function createClockStage(context: SolverContext): ClockStage {
  const summarizeBlocks = context.createGridPass('summarizeBlocks', BLOCKS_FRAGMENT);
  const clockPass = context.createPass('advanceClock', CLOCK_FRAGMENT);
  return { summarizeBlocks, advanceClock: (clock) => clockPass.draw(clock) };
}
