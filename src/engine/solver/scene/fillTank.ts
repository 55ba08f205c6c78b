import type { SceneDefinition } from '../../../model/sceneDefinition';
import { ZERO_VECTOR } from '../../../model/vector';
import type { RenderTarget } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import type { SolverContext } from '../context';
import { COLUMNS_GLSL } from '../grid/columns';
import { FACES_GLSL } from '../grid/faces';
import { PLANE_CUT_GLSL } from '../grid/planeCut';
import { createShapeModule } from '../shapes';

const FRACTION_FRAGMENT = /* glsl */ `
${COLUMNS_GLSL}
${PLANE_CUT_GLSL}
out uvec4 fractionWords;

// The share of a cube that the shapes fill. Exact for one box or one plane.
float computeFilledShare(vec3 center, float edge) {
  float share = 0.0;
  for (int index = 0; index < int(shapeCount); index++) {
    vec3 lowerBound = clamp((shapeFirstVectors[index] - center) / edge, -0.5, 0.5);
    vec3 overlap = clamp((shapeSecondVectors[index] - center) / edge, -0.5, 0.5) - lowerBound;
    vec3 gradient = computeShapeGradient(index, center);
    float slope = max(length(gradient), 1e-3);
    float cut = computeCutFraction(computeShapeDistance(index, center) / (slope * edge), gradient / slope);
    share = max(share, isBoxShape(index) ? overlap.x * overlap.y * overlap.z : cut);
  }
  return share;
}

void main() {
  ivec3 base = getColumnBase(gl_FragCoord.xy, GRID_SIZE);
  vec3 columnCenter = getCellPosition(base) + vec3(0.0, 1.5 * CELL_SIZE, 0.0);
  float surfaceDistance = computeUnionDistance(columnCenter);
  int sampleCount = abs(surfaceDistance) < 3.0 * CELL_SIZE ? 32 : 0;
  vec4 fraction = vec4(sampleCount == 0 && surfaceDistance < 0.0);
  for (int index = 0; index < sampleCount; index++) {
    ivec3 halfCell = ivec3(index & 1, index >> 2, (index >> 1) & 1);
    vec3 center = (vec3(base) + 0.5 * vec3(halfCell) + 0.25) * CELL_SIZE;
    fraction += vec4(equal(COLUMN_OFFSETS, ivec4(index >> 3))) * computeFilledShare(center, 0.5 * CELL_SIZE) / 8.0;
  }
  fractionWords = floatBitsToUint(fraction);
}`;

const VELOCITY_FRAGMENT = /* glsl */ `
${FACES_GLSL}
out uvec4 faces;

void main() {
  const float PI = 3.14159265;
  vec2 center = PI * CELL_SIZE * (vec2(getTexelColumn(ivec2(gl_FragCoord.xy))) + 0.5);
  vec2 vortex = vortexSpeed * sin(center - 0.5 * PI * CELL_SIZE) * cos(center.yx);
  faces = encodeFaces(uniformVelocity + vec3(vortex.x, 0.0, -vortex.y), ivec3(FACE_SPRAY));
}`;

export type FillTank = (definition: SceneDefinition, fraction: RenderTarget, velocity: RenderTarget) => void;

/** Draws a scene's volume fraction and its velocity before projection, at t = 0. */
export function createTankFiller(context: SolverContext): FillTank {
  const shapes = createShapeModule();
  const uniforms = createUniforms({ uniformVelocity: 'vec3', vortexSpeed: 'float' });
  const fractionPass = context.createPass('fillTank', shapes.glsl + FRACTION_FRAGMENT, shapes.uniforms);
  const velocityPass = context.createPass('setVelocity', VELOCITY_FRAGMENT, uniforms);
  return ({ liquid, initialVelocity }, fraction, velocity) => {
    shapes.setShapes(liquid);
    fractionPass.draw(fraction);
    uniforms.uniformVelocity.setVector(initialVelocity?.type === 'uniform' ? initialVelocity.velocity : ZERO_VECTOR);
    uniforms.vortexSpeed.setScalar(initialVelocity?.type === 'taylorGreen' ? initialVelocity.speed : 0);
    velocityPass.draw(velocity);
  };
}
