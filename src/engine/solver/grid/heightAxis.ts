import { guardGlsl } from '../../gpu/glsl';

export const HEIGHT_AXIS_GLSL = guardGlsl(
  'HEIGHT_AXIS_GLSL',
  /* glsl */ `
// The unit vector of the axis nearest to gravity.
vec3 getHeightAxis() {
  vec3 steepness = abs(downDirection);
  return vec3(steepness.y >= max(steepness.x, steepness.z) ? STEP_Y : steepness.x >= steepness.z ? STEP_X : STEP_Z);
}

// The side of a cell that faces along gravity on that axis.
int getDownSide() {
  return int(dot(getHeightAxis(), vec3(0.0, 2.0, 4.0) + step(0.0, downDirection)));
}`,
);
