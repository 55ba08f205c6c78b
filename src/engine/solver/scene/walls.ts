import { AXES, isFlooded, type SceneDefinition, type WallCondition } from '../../../model/sceneDefinition';
import { ZERO_VECTOR } from '../../../model/vector';
import { guardGlsl } from '../../gpu/glsl';
import { CLOCK_GLSL } from '../grid/clock';
import type { SolverUniforms } from '../uniforms';

const DEFAULT_WALL: WallCondition = { type: 'noSlip' };

/** In the uniform arrays of two, index 0 is the lower wall of each axis and index 1 the upper wall. */
export const WALLS_GLSL = guardGlsl(
  'WALLS_GLSL',
  /* glsl */ `
${CLOCK_GLSL}

// m/s into the tank at the end of the step. inflowPulse is [rampTime, endTime], or 0 for a steady stream.
vec3 getInflowSpeeds(int wallIndex) {
  float time = readTime() + readTimeStep();
  float envelope = clamp(min(time, inflowPulse.y - time) / max(inflowPulse.x, 1e-6), 0.0, 1.0);
  return inflowSpeeds[wallIndex] * (inflowPulse.y > 0.0 ? envelope : 1.0);
}

// The faces on the upper walls are not stored: this replaces the clamped fetch of a cell beyond them. Liquid that
// returns through an outflow starts from rest, or a backflow would sustain itself.
vec3 applyUpperWalls(vec3 velocity, ivec3 cell) {
  vec3 isWall = vec3(greaterThanEqual(cell, ivec3(GRID_SIZE))) * (1.0 - periodicAxes);
  return mix(velocity, outflowWalls[1] * max(velocity, 0.0) - getInflowSpeeds(1), bvec3(isWall));
}

// The cells on an outflow wall are held at hydrostatic pressure.
bool isOutflowCell(ivec3 cell) {
  return dot(vec3(equal(cell, ivec3(0))), outflowWalls[0]) + dot(vec3(equal(cell, ivec3(GRID_SIZE - 1))), outflowWalls[1]) > 0.0;
}`,
);

export function loadWalls(uniforms: SolverUniforms, definition: SceneDefinition, pressureOn: boolean): void {
  // Without pressure, a flooded scene collapses and has a free surface.
  const staysFlooded = pressureOn && isFlooded(definition);
  const hasOutflow = Object.values(definition.walls ?? {}).some((wall) => wall.type === 'outflow');
  uniforms.floodedFlag.setScalar(Number(staysFlooded));
  uniforms.sealedFlag.setScalar(Number(staysFlooded && !hasOutflow));
  uniforms.inflowPulse.setVector([0, 0]);
  let frictionWalls = 0;
  AXES.forEach((axis, axisIndex) => {
    (['Min', 'Max'] as const).forEach((end, wallIndex) => {
      const wall = definition.walls?.[`${axis}${end}`] ?? DEFAULT_WALL;
      const hasFriction = wall.type === 'noSlip' || wall.type === 'moving' || wall.type === 'inflow';
      const velocity = wall.type === 'moving' ? wall.velocity : ZERO_VECTOR;
      const side = 2 * axisIndex + wallIndex;
      uniforms.wallVelocities.setVector(velocity, 3 * side);
      frictionWalls |= Number(hasFriction) << side;
      uniforms.periodicAxes.setScalar(Number(wall.type === 'periodic'), axisIndex);
      uniforms.outflowWalls.setScalar(Number(wall.type === 'outflow'), 3 * wallIndex + axisIndex);
      uniforms.inflowSpeeds.setScalar(wall.type === 'inflow' ? wall.speed : 0, 3 * wallIndex + axisIndex);
      if (wall.type === 'inflow' && wall.pulse) {
        uniforms.inflowPulse.setVector([wall.pulse.rampTime, 2 * wall.pulse.rampTime + wall.pulse.holdTime]);
      }
    });
  });
  uniforms.frictionWalls.setScalar(frictionWalls);
}
