/** The geometry of the `slicePlane` uniform. */
export const SLICE_GLSL = /* glsl */ `
bool hasSlice() {
  return slicePlane.xyz != vec3(0);
}

// Without a slice, returns position.
vec3 projectOntoSlice(vec3 position) {
  return mix(position, slicePlane.www, slicePlane.xyz);
}

// Each coordinate runs from 0 to 1 across the tank.
vec3 getSlicePosition(vec2 coordinates) {
  return projectOntoSlice(TANK_EDGE * (coordinates.x * slicePlane.zxy + coordinates.y * slicePlane.yzx));
}`;
