import { TERM_KEYS, type Measurements, type ProbeReading, type TermKey } from '../../model/measurements';
import { computeReynoldsNumber, getCharacteristicLength } from '../../model/reynolds';
import { computeLength, type Vec3 } from '../../model/vector';
import { FORCES_GLSL } from '../solver/applyForces';
import type { Inputs } from '../solver/inputs';
import { TERMS_GLSL } from './terms';
import { getTexel } from './texels';

/**
 * Channels xyz of a probe's texels are the five terms, the stir and the velocity. Channel w of the pressure term is the
 * pressure; the other scalars sit in the slots below.
 */
const STIR_SLOT = TERM_KEYS.length;
const VELOCITY_SLOT = STIR_SLOT + 1;
const PRESSURE_SLOT = TERM_KEYS.indexOf('pressure');
const SCALAR_SLOTS = { hydrostaticPressure: 0, divergence: 1, volumeCorrection: STIR_SLOT, medium: VELOCITY_SLOT };
export const TEXELS_PER_PROBE = VELOCITY_SLOT + 1;

const MEDIA = ['air', 'liquid', 'solid'] as const;

/** Needs the shape module, loaded with the scene's solids. */
export const PROBES_FRAGMENT = /* glsl */ `
${TERMS_GLSL}
${FORCES_GLSL}
out uvec4 probeWords;

// Trilinear. The floor lets the nearest liquid samples speak when none of the eight around the probe is liquid.
float computeWeight(vec3 offset) {
  vec3 weights = max(1.0 - abs(offset), 0.0);
  return weights.x * weights.y * weights.z + 1e-9;
}

// Subtracts the error that linear interpolation makes on a parabola, for a probe at offset from the cell's centre.
vec3 fetchCurvedVelocity(ivec3 cell, vec3 offset) {
  vec3 center = fetchVelocity(velocityField, cell);
  vec3 velocity = center;
  for (int axisIndex = 0; axisIndex < 3; axisIndex++) {
    ivec3 axis = ivec3(equal(ivec3(axisIndex), ivec3(0, 1, 2)));
    vec3 share = min(abs(offset[axisIndex] + 0.5 * vec3(axis)), 1.0);
    ivec3 codes = min(fetchFaceCodes(velocityField, cell - axis), fetchFaceCodes(velocityField, cell + axis));
    vec3 second = fetchVelocity(velocityField, cell - axis) + fetchVelocity(velocityField, cell + axis) - 2.0 * center;
    float isInside = float(cell[axisIndex] > 0 && cell[axisIndex] < GRID_SIZE - 1);
    velocity -= isInside * maskFaces(codes, FACE_INTERIOR) * 0.5 * share * (1.0 - share) * second;
  }
  return velocity;
}

vec3 computeFaceValue(int slot, ivec3 cell, vec3 offset) {
  if (slot == ${VELOCITY_SLOT}) return fetchCurvedVelocity(cell, offset);
  ivec3 wrapped = wrapCell(cell, GRID_SIZE);
  int termIndex = slot == ${STIR_SLOT} ? ${TERM_KEYS.indexOf('advection')} : slot;
  vec3 term = computeFaceTerm(termIndex, wrapped);
  if (slot != ${STIR_SLOT}) return term;
  return computeForcing(wrapped, fetchVelocity(velocityField, wrapped) + readTimeStep() * (term + computeFusedViscousTerm(wrapped)));
}

// 1/s, after the trial step. Liquid that enters through a wall is not a divergence.
float computeDivergence(ivec3 cell) {
  mat2x3 apertures = fetchApertures(cell);
  vec3 outflow = apertures[1] * fetchUpperVelocity(nextVelocityField, cell);
  outflow -= apertures[0] * fetchVelocity(nextVelocityField, cell);
  ivec3 base = cell & ivec3(-1, -4, -1);
  vec4 columnApertures[6];
  fetchSideApertures(apertureField, base, GRID_SIZE, columnApertures);
  float sourceRate = computeColumnSourceRate(base, columnApertures)[cell.y & 3];
  return ((outflow.x + outflow.y + outflow.z) / CELL_SIZE - sourceRate) / max(readOpenVolume(cell), 1e-3);
}

void main() {
  int slot = int(gl_FragCoord.x) % ${TEXELS_PER_PROBE};
  int probeIndex = int(gl_FragCoord.x) / ${TEXELS_PER_PROBE};
  vec3 position = probePositions[probeIndex];
  vec3 gridPosition = clamp(position / CELL_SIZE, 0.0, float(GRID_SIZE));
  ivec3 probeCell = min(ivec3(gridPosition), GRID_SIZE - 1);

  vec3 faceSum = vec3(0.0);
  vec3 faceWeight = vec3(1e-30);
  vec3 scalarSum = vec3(0.0); // p/ρ, divergence and volume correction.
  vec3 offsetSum = vec3(0.0);
  float cellWeight = 1e-30;
  float fraction = 0.0;
  for (int index = 0; index < (probeIndex < int(probeCount) ? 27 : 0); index++) {
    ivec3 cell = probeCell + ivec3(index % 3, (index / 3) % 3, index / 9) - 1;
    ivec3 wrapped = wrapCell(cell, GRID_SIZE);
    vec3 offset = gridPosition - vec3(cell) - 0.5;
    vec3 weight = vec3(
      computeWeight(offset + 0.5 * vec3(STEP_X)),
      computeWeight(offset + 0.5 * vec3(STEP_Y)),
      computeWeight(offset + 0.5 * vec3(STEP_Z))
    );
    weight *= slot == ${VELOCITY_SLOT} ? maskFaces(fetchFaceCodes(velocityField, cell), FACE_EXTRAPOLATED) : maskSolvedFaces(cell);
    faceSum += weight * computeFaceValue(slot, cell, offset);
    faceWeight += weight;

    uint levelWord = fetchWord(nextLevelSetField, cell, GRID_SIZE);
    float liquidWeight = computeWeight(offset) * readOpenVolume(cell) * float(isCellInTank(cell) && levelWord >> 31 == 1u);
    float correction = computeVolumeCorrection(vec4(fetchScalar(nextFractionField, cell)), uvec4(levelWord)).x;
    scalarSum += liquidWeight * vec3(fetchScalar(nextPressureField, cell), computeDivergence(wrapped), pressureFlag * correction);
    offsetSum += liquidWeight * offset;
    cellWeight += liquidWeight;
    fraction += computeWeight(offset) * readFraction(cell);
  }
  vec3 value = faceSum / faceWeight;
  vec3 scalars = scalarSum / cellWeight;

  // Near a wall, a solid or the surface the samples lie to one side: the gradient carries their mean to the probe.
  float pressure = scalars.x - dot(value + gravityVector - appliedGravity, offsetSum / cellWeight) * CELL_SIZE;
  pressure = LIQUID_DENSITY * (pressure + computeOmittedPressure(position));
  float hydrostaticPressure = LIQUID_DENSITY * computeHydrostaticPressure(position);
  float divergence = scalars.y;
  float volumeCorrection = scalars.z;

  bool isInTank = all(lessThan(abs(gridPosition * CELL_SIZE - position), vec3(1e-5)));
  bool isLiquid = isInTank && cellWeight > 1e-20 && fraction >= 0.5;
  int medium = isLiquid ? ${MEDIA.indexOf('liquid')} : ${MEDIA.indexOf('air')};
  medium = computeUnionDistance(position) < -1e-6 ? ${MEDIA.indexOf('solid')} : medium;
  float scalar = pressure;
  ${Object.entries(SCALAR_SLOTS)
    .map(([name, slot]) => `scalar = slot == ${slot} ? float(${name}) : scalar;`)
    .join('\n')}
  probeWords = floatBitsToUint(vec4(value, scalar));
}`;

function decodeReading(values: Float32Array, firstTexel: number, { definition, parameters }: Inputs): ProbeReading {
  const getVector = (slot: number): Vec3 => {
    const [x, y, z] = getTexel(values, firstTexel + slot);
    return [x, y, z];
  };
  const velocity = getVector(VELOCITY_SLOT);
  const speed = computeLength(velocity);
  const getScalar = (slot: number): number => getTexel(values, firstTexel + slot)[3];
  const pressure = getScalar(PRESSURE_SLOT);
  return {
    speed,
    velocity,
    pressure,
    dynamicPressure: pressure - getScalar(SCALAR_SLOTS.hydrostaticPressure),
    terms: Object.fromEntries(TERM_KEYS.map((key, slot) => [key, getVector(slot)])) as Record<TermKey, Vec3>,
    stir: getVector(STIR_SLOT),
    divergence: getScalar(SCALAR_SLOTS.divergence),
    volumeCorrection: getScalar(SCALAR_SLOTS.volumeCorrection),
    reynolds: computeReynoldsNumber(speed, getCharacteristicLength(definition), parameters.viscosity),
  };
}

export function decodeProbes(
  values: Float32Array,
  probeCount: number,
  inputs: Inputs,
): Pick<Measurements, 'probes' | 'probeMedia'> {
  const probeMedia = Array.from(
    { length: probeCount },
    (_, index) => MEDIA[getTexel(values, index * TEXELS_PER_PROBE + SCALAR_SLOTS.medium)[3]] ?? 'air',
  );
  const probes = probeMedia.map((medium, index) =>
    medium === 'liquid' ? decodeReading(values, index * TEXELS_PER_PROBE, inputs) : null,
  );
  return { probes, probeMedia };
}
