import { COURANT_NUMBER, MAX_TIME_STEP } from '../../model/physics';
import { formatFloat, unrollLoop } from '../gpu/glsl';
import type { RenderTarget } from '../gpu/target';
import { MAX_STEPS_PER_FRAME } from '../simulationTypes';
import type { SolverContext } from './context';
import { CLOCK_GLSL } from './grid/clock';
import { FACES_GLSL } from './grid/faces';
import { BLOCKS_GLSL, TILE_ACTIVITY_GLSL } from './grid/tiles';
import { SOLIDS_GLSL } from './scene/solids';

/**
 * Texel 0 of the clock is [time, dt, fill ratio, mean pressure]. The state after step n is recorded in texel
 * 1 + n mod 16 as [dt of step n, dt of step n + 1, maximum speed, n].
 */
export const CLOCK_TEXEL_COUNT = 1 + MAX_STEPS_PER_FRAME;

/** A block texel is [occupancy, largest squared speed, sum of fractions, sum of pressures]. */
const BLOCKS_FRAGMENT = /* glsl */ `
${TILE_ACTIVITY_GLSL}
${SOLIDS_GLSL}
${FACES_GLSL}
out uvec4 block;

void main() {
  ivec3 origin = getBlockOrigin(ivec2(gl_FragCoord.xy));
  int columnCount = findActiveLayers(origin) != 0u || isColumnTileActive(origin) ? 64 : 0;
  uint occupancy = 0u;
  uint speedBits = 0u; // Compared as an integer, so that NaN and infinity win.
  vec4 fractionSum = vec4(0.0);
  vec4 pressureSum = vec4(0.0);
  for (int index = 0; index < columnCount; index++) {
    ivec2 offset = ivec2(index & 7, index >> 3);
    ivec3 base = origin + ivec3(offset.x, 0, offset.y);
    vec4 fraction = fetchColumnValues(nextFractionField, base, GRID_SIZE);
    vec4 capacity = fetchCapacity(base);
    uint layerBits = 0u;
    ${unrollLoop(
      'layer',
      4,
      /* glsl */ `
      ivec3 cell = base + layer * STEP_Y;
      vec3 velocity = fetchCenterVelocity(nextVelocityField, cell);
      bool isLiquid = capacity[layer] > 0.0 && (fraction[layer] >= 0.5 || floodedFlag > 0.0);
      speedBits = max(speedBits, isLiquid ? floatBitsToUint(dot(velocity, velocity)) : 0u);
      ivec3 codes = fetchFaceCodes(nextVelocityField, cell);
      layerBits |= uint(codes != ivec3(FACE_EMPTY)) << layer;
      occupancy |= uint(any(greaterThanEqual(codes, ivec3(FACE_EXTRAPOLATED)))) << NEAR_LIQUID_SHIFT;`,
    )}
    uvec4 edges = uvec4(equal(offset.xxyy, ivec4(0, 7, 0, 7)));
    uvec4 layerGroups = edges << uvec4(4, 8, 12, 16);
    uvec4 wetEdges = edges << uvec4(1, 2, 3, 4);
    uint wetBits = 1u | wetEdges.x | wetEdges.y | wetEdges.z | wetEdges.w;
    wetBits |= (uint(fraction.x != 0.0) << 5) | (uint(fraction.w != 0.0) << 6);
    occupancy |= layerBits * (1u | layerGroups.x | layerGroups.y | layerGroups.z | layerGroups.w);
    occupancy |= fraction != vec4(0.0) ? wetBits << WET_SHIFT : 0u;
    fractionSum += fraction;
    if (sealedFlag > 0.0) pressureSum += fetchColumnValues(nextPressureField, base, GRID_SIZE);
  }
  block = uvec4(occupancy, speedBits, floatBitsToUint(vec4(1.0) * mat2x4(fractionSum, pressureSum)));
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
  for (int layer = 0; layer < (isCurrent ? BLOCK_COUNT.y : 0); layer++) {
    for (int index = 0; index < BLOCKS_PER_LAYER; index++) {
      uvec4 block = texelFetch(nextBlockField, ivec2(index, layer), 0);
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
  summarizeBlocks(blocks: RenderTarget): void;
  /** Adds dt to the time and chooses the next dt. A maximum speed of −1 marks a field that is not finite. */
  advanceClock(clock: RenderTarget): void;
}

export function createClockStage(context: SolverContext): ClockStage {
  const summarizeBlocks = context.createGridPass('summarizeBlocks', BLOCKS_FRAGMENT);
  const clockPass = context.createPass('advanceClock', CLOCK_FRAGMENT);
  return { summarizeBlocks, advanceClock: (clock) => clockPass.draw(clock) };
}
