import type { RenderTarget } from '../gpu/target';
import { createUniforms } from '../gpu/uniforms';
import type { SolverContext } from './context';
import { repeatForAxes } from './grid/cells';
import { VISCOSITY_GLSL } from './viscosity';

/**
 * Viscosity must act on the velocity that will remain after projection, or it would stir still water. The previous
 * step's gravity and pressure increment predicts that difference, and its diffusion joins the right-hand side.
 */
const SOURCE_FRAGMENT = /* glsl */ `
${VISCOSITY_GLSL}
out uvec4 faces;

// Row 0 is the increment in m/s. Row 1 is 1 where it is known: between two liquid cells, and on closed faces.
mat2x3 predictIncrement(ivec3 cell) {
  uvec4 previousFaces = fetchCell(velocityField, cell);
  ivec3 codes = decodeFaceCodes(previousFaces);
  vec3 isInside = max(vec3(lessThan(cell, ivec3(GRID_SIZE))), periodicAxes);
  float scale = 2.0 * readTimeStep() / max(readPreviousTimeStep(), 1e-9);
  vec3 isKnown = maskFaces(codes, FACE_INTERIOR) + vec3(equal(codes, ivec3(FACE_SOLID)));
  return mat2x3(isInside * scale * decodeHalfIncrement(previousFaces), isKnown);
}

mat2x3 linkToIncrement(ivec3 neighbor, vec3 center) {
  mat2x3 increment = predictIncrement(neighbor);
  return linkTo(increment[1], increment[0], center);
}

// The sweeps pass no momentum through the free surface, which would resist rigid rotation. Zero shear stress needs
// ∂u/∂y = −∂v/∂x there; this is that flux, with ∂v/∂x taken on the liquid's side.
vec3 computeSurfaceFlux(ivec3 cell, ivec3 offset) {
  vec3 axis = vec3(abs(offset));
  ivec3 inner = cell + max(-offset, 0);
  vec3 difference = vec3(0.0);
  vec3 isKnown = (1.0 - axis) * dot(maskFaces(fetchFaceCodes(velocityField, inner), FACE_SOLID), axis);
  ${repeatForAxes(
    (
      name,
      step,
    ) => `difference.${name} = dot(fetchVelocity(velocityField, inner) - fetchVelocity(velocityField, inner - ${step}), vec3(offset));
  isKnown.${name} *= dot(maskFaces(fetchFaceCodes(velocityField, inner - ${step}), FACE_SOLID), axis);`,
  )}
  return isKnown * (maskFaces(fetchFaceCodes(velocityField, cell + offset), FACE_SOLID) - 1.0) * difference;
}

void shadeTexel(ivec3 cell) {
  mat2x3 center = predictIncrement(cell);
  mat2x3 stencil = linkToBoundaries(cell, center[0], 0.0);
  ${repeatForAxes(
    (_, step) => `stencil += linkToIncrement(cell - ${step}, center[0]) + linkToIncrement(cell + ${step}, center[0]);`,
  )}
  vec3 flux = center[1] * stencil[0];
  ${repeatForAxes((_, step) => `flux += computeSurfaceFlux(cell, -${step}) + computeSurfaceFlux(cell, ${step});`)}
  vec3 velocity = fetchVelocity(stageField, cell) + getDiffusionNumber() * flux;
  faces = encodeFaces(velocity, fetchFaceCodes(stageField, cell));
}`;

/** A Jacobi sweep of (1 − ν·dt·∇²)u = source, weighted by a Chebyshev node. */
const SWEEP_FRAGMENT = /* glsl */ `
${VISCOSITY_GLSL}
out uvec4 faces;

void shadeTexel(ivec3 cell) {
  uvec4 sides[6];
  uvec4 own = fetchCellStencil(stageField, cell, sides);
  ivec3 codes = decodeFaceCodes(own);
  vec3 velocity = decodeVelocity(own);
  mat2x3 stencil = getDiffusionNumber() * computeViscousStencil(cell, own, sides);
  vec3 residual = fetchVelocity(diffusionSource, cell) - velocity + stencil[0];
  float spectralRadius = 6.0 * getDiffusionNumber() / (1.0 + 6.0 * getDiffusionNumber());
  vec3 correction = residual / ((1.0 + stencil[1]) * (1.0 - spectralRadius * chebyshevNode));
  faces = encodeFaces(velocity + maskFaces(codes, FACE_LIQUID) * correction, codes);
}`;

/** Diffuses `stageField` into `output`. Overwrites `source` and `spare`. */
export type DiffuseVelocity = (
  sweepCount: number,
  output: RenderTarget,
  source: RenderTarget,
  spare: RenderTarget,
) => void;

export function createDiffusion(context: SolverContext): DiffuseVelocity {
  const uniforms = createUniforms({ diffusionSource: 'usampler2D', chebyshevNode: 'float' });
  const drawSource = context.createTilePass('prepareDiffusion', 'cells', SOURCE_FRAGMENT);
  const drawSweep = context.createTilePass('diffuseVelocity', 'cells', SWEEP_FRAGMENT, uniforms);
  return (sweepCount, output, source, spare) => {
    drawSource(source);
    uniforms.diffusionSource.texture = source.texture;
    for (let sweep = 0; sweep < sweepCount; sweep++) {
      const target = (sweepCount - sweep) % 2 === 1 ? output : spare;
      uniforms.chebyshevNode.setScalar(Math.cos((Math.PI * (sweep + 0.5)) / sweepCount));
      drawSweep(target);
      context.uniforms.stageField.texture = target.texture;
    }
  };
}
