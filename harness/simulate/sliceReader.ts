import type { Device } from '../../src/engine/gpu/device';
import { createUniforms } from '../../src/engine/gpu/uniforms';
import type { Solver } from '../../src/engine/simulationTypes';
import { TANK_SIZE } from '../../src/model/physics';
import { AXES } from '../../src/model/sceneDefinition';
import { SLICE_FIELDS, type SliceField, type SliceRequest } from '../../src/validation/simulationCase';

const FIELD_EXPRESSIONS: Record<SliceField, string> = {
  fraction: 'readFraction(cell)',
  openVolume: 'readOpenVolume(cell)',
  velocityX: 'readVelocity(cell).x',
  velocityY: 'readVelocity(cell).y',
  velocityZ: 'readVelocity(cell).z',
  vorticity: 'length(readVorticity(cell))',
  pressure: 'readPressure(cell)',
  dynamicPressure: 'readDynamicPressure(cell)',
  depth: 'sumSliceDepth()',
};

const FIELD_STATEMENTS = SLICE_FIELDS.map(
  (field, index) => `if (sliceField == ${index}.0) value = ${FIELD_EXPRESSIONS[field]};`,
);

const SLICE_FRAGMENT = /* glsl */ `
out vec4 bytes;
ivec3 getSliceCell(int layer) {
  ivec3 cell = ivec3(gl_FragCoord.xy, layer);
  return sliceAxis == 0.0 ? cell.zyx : sliceAxis == 1.0 ? cell.xzy : cell;
}
// m
float sumSliceDepth() {
  float depth = 0.0;
  for (int layer = 0; layer < GRID_SIZE; layer++) {
    ivec3 cell = getSliceCell(layer);
    depth += readFraction(cell) * readOpenVolume(cell) * CELL_SIZE;
  }
  return depth;
}
void main() {
  ivec3 cell = getSliceCell(int(sliceLayer));
  float value = 0.0;
  ${FIELD_STATEMENTS.join('\n')}
  bytes = vec4((uvec4(floatBitsToUint(value)) >> uvec4(0, 8, 16, 24)) & 255u) / 255.0;
}`;

/** Reads a slice of the simulation whose `bindFields` ran last. Each read is a frame of its own. */
export type SliceReader = (request: SliceRequest) => number[][];

export function createSliceReader(device: Device, { gridSize, fields }: Solver): SliceReader {
  const { gl } = device;
  const uniforms = createUniforms({ sliceField: 'float', sliceAxis: 'float', sliceLayer: 'float' });
  const target = device.createTarget(gridSize, gridSize, 'RGBA8');
  const pass = device.createPass({
    name: 'slice',
    uniforms: { ...fields.uniforms, ...uniforms },
    fragment: fields.glsl + SLICE_FRAGMENT,
    isLazy: true,
  });

  return ({ field, axis, position = TANK_SIZE / 2 }) => {
    uniforms.sliceField.setScalar(SLICE_FIELDS.indexOf(field));
    uniforms.sliceAxis.setScalar(AXES.indexOf(axis));
    uniforms.sliceLayer.setScalar(Math.min(gridSize - 1, Math.floor((gridSize * position) / TANK_SIZE)));
    pass.draw(target);
    device.endFrame();
    const values = new Float32Array(gridSize ** 2);
    gl.readPixels(0, 0, gridSize, gridSize, gl.RGBA, gl.UNSIGNED_BYTE, new Uint8Array(values.buffer));
    return Array.from({ length: gridSize }, (_, row) => [...values.subarray(row * gridSize, (row + 1) * gridSize)]);
  };
}
