import { TERM_KEYS, type TermKey } from '../../../model/measurements';
import type { ShaderModule } from '../../gpu/glsl';
import type { Pass } from '../../gpu/pass';
import type { RenderTarget } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import type { Simulation } from '../../simulationTypes';
import type { DisplayOptions } from '../rendererTypes';
import type { SceneModule } from '../sceneModule';

/** Arrows per axis. Odd, so that one plane of arrows passes through the tank's centre. */
const LATTICE_SIZE = 7;
export const ARROW_COUNT = LATTICE_SIZE ** 3;
/** Arrows per axis of a slice. They take the first indices. */
const SLICE_LATTICE_SIZE = 13;
/** Velocity, pressure and one more term. */
export const MAX_ARROW_FIELD_COUNT = 3;

export type ArrowField = 'velocity' | TermKey;

export function getArrowFields({ velocityArrows, pressureArrows, termField }: DisplayOptions): ArrowField[] {
  const fields = new Set<ArrowField>();
  if (velocityArrows) fields.add('velocity');
  if (pressureArrows) fields.add('pressure');
  if (termField) fields.add(termField);
  return [...fields];
}

export const LATTICE_GLSL = /* glsl */ `
const int LATTICE_SIZE = ${LATTICE_SIZE};
const int SLICE_LATTICE_SIZE = ${SLICE_LATTICE_SIZE};
const int ARROW_COUNT = ${ARROW_COUNT};

ivec3 getLatticeNode(int arrowIndex) {
  return (arrowIndex / ivec3(1, LATTICE_SIZE, LATTICE_SIZE * LATTICE_SIZE)) % LATTICE_SIZE;
}

vec3 getArrowPosition(int arrowIndex) {
  vec2 sliceNode = vec2(arrowIndex % SLICE_LATTICE_SIZE, arrowIndex / SLICE_LATTICE_SIZE % SLICE_LATTICE_SIZE);
  if (hasSlice()) return getSlicePosition((sliceNode + 0.5) / float(SLICE_LATTICE_SIZE));
  return TANK_EDGE * (vec3(getLatticeNode(arrowIndex)) + 0.5) / float(LATTICE_SIZE);
}`;

function createSampleFragment(expression: string): string {
  return /* glsl */ `
out uvec4 arrow;
void main() {
  int arrowIndex = int(gl_FragCoord.x);
  vec3 position = getArrowPosition(arrowIndex);
  ivec3 cell = min(ivec3(position / CELL_SIZE + 1e-3), GRID_SIZE - 1);
  bool isUsed = !hasSlice() || arrowIndex < SLICE_LATTICE_SIZE * SLICE_LATTICE_SIZE;
  bool isPresent = isUsed && readFraction(cell) >= 0.5 && readOpenVolume(cell) >= 0.5;
  arrow = floatBitsToUint(isPresent ? vec4(${expression}, 1) : vec4(0));
}`;
}

export type ArrowSampleStage = (simulation: Simulation, fields: readonly ArrowField[], target: RenderTarget) => void;

/** Returns a function that writes one RGBA32UI row per field: each arrow's vector, and 1 in w when it is in liquid. */
export function createArrowSampleStage({ device, solver, uniforms, glsl }: SceneModule): ArrowSampleStage {
  const { arrowTermIndex } = createUniforms({ arrowTermIndex: 'float' });
  const createSamplePass = (name: string, source: ShaderModule, expression: string): Pass =>
    device.createPass({
      name,
      uniforms: { ...source.uniforms, ...uniforms, arrowTermIndex },
      fragment: source.glsl + glsl + LATTICE_GLSL + createSampleFragment(expression),
      isLazy: true,
    });
  const velocityPass = createSamplePass('sampleVelocityArrows', solver.fields, 'sampleVelocity(position)');
  const termPass = createSamplePass('sampleTermArrows', solver.terms, 'readTerm(int(arrowTermIndex), cell)');
  return (simulation, fields, target) => {
    if (fields.some((field) => field !== 'velocity')) simulation.bindTerms();
    else simulation.bindFields();
    fields.forEach((field, row) => {
      if (field !== 'velocity') arrowTermIndex.setScalar(TERM_KEYS.indexOf(field));
      (field === 'velocity' ? velocityPass : termPass).draw({ ...target, y: row, height: 1 });
    });
  };
}
