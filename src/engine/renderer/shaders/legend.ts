import { COLOR_STOP_COUNT } from '../../../model/colorMaps';

/** Needs the `colorStops` uniform. A value runs from 0 to 1 over the legend. */
export const LEGEND_GLSL = /* glsl */ `
vec3 applyColorMap(float value) {
  float index = clamp(value, 0.0, 0.9999) * ${COLOR_STOP_COUNT - 1}.0;
  return mix(colorStops[int(index)], colorStops[int(index) + 1], fract(index));
}

// From 0 to 1: a line at each tenth of the legend. Lines fade where the field is nearly uniform or very steep.
float computeContours(float value, float sampleSize) {
  float slope = length(vec2(dFdx(value), dFdy(value))) + 1e-6;
  float offset = 0.1 * abs(10.0 * value - clamp(round(10.0 * value), 1.0, 9.0)) / slope; // samples
  float halfWidth = 0.003 / sampleSize;
  float coverage = min(halfWidth, 1.0) * max(1.0 - offset / max(halfWidth, 1.0), 0.0);
  return coverage * smoothstep(0.25, 0.7, slope / sampleSize) * (1.0 - smoothstep(0.02, 0.04, slope));
}`;
