import { guardGlsl } from '../../gpu/glsl';
import { MAX_STEPS_PER_FRAME } from '../../simulationTypes';

/** Reads texel 0 of the clock. Tile passes define CLOCK_STATE as a varying, which saves a fetch per cell. */
export const CLOCK_GLSL = guardGlsl(
  'CLOCK_GLSL',
  /* glsl */ `
#ifndef CLOCK_STATE
#define CLOCK_STATE uintBitsToFloat(texelFetch(clockField, ivec2(0), 0))
#endif

// s, at the start of the step.
float readTime() {
  return CLOCK_STATE.x;
}

// s.
float readTimeStep() {
  return CLOCK_STATE.y;
}

ivec2 getRecordTexel(float stepCount) {
  return ivec2(1 + int(stepCount) % ${MAX_STEPS_PER_FRAME}, 0);
}

// s.
float readPreviousTimeStep() {
  return sign(completedStepCount) * uintBitsToFloat(texelFetch(clockField, getRecordTexel(completedStepCount), 0).x);
}

// The share of the tank that lies below the surface, submerged solids included.
float readFillRatio() {
  return CLOCK_STATE.z;
}

// Mean of p/ρ over a sealed tank, in m²/s².
float readMeanPressure() {
  return CLOCK_STATE.w;
}

// The share of this step that lies in [startTime, endTime].
float computeActiveShare(vec2 interval) {
  vec2 shares = clamp((interval - readTime()) / readTimeStep(), 0.0, 1.0);
  return shares.y - shares.x;
}`,
);
