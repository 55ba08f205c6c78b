import type { Solid } from '../../../model/sceneDefinition';
import type { RenderTarget } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import type { SolverContext } from '../context';
import { createColumnPairTarget, createColumnTarget, type ColumnPairTarget } from '../grid/columns';
import { listCoarseSizes } from '../pressure/levels';
import { createShapeModule } from '../shapes';
import { SOLIDS_GLSL } from './solids';

/** A scene's walls and solids on the grid. */
export interface Geometry {
  /** `apertureField` and `solidField`. */
  readonly fine: ColumnPairTarget;
  /** The apertures of each coarse multigrid level. */
  readonly coarse: readonly RenderTarget[];
}

const FINE_FRAGMENT = /* glsl */ `
${SOLIDS_GLSL}
layout(location = 0) out uvec4 apertureWords;
layout(location = 1) out uvec4 solidWords;

// Both cells of a face must get the same value, so it depends only on the upper cell.
float computeAperture(ivec3 upperCell, ivec3 axis, out float cellDistance) {
  ivec3 cell = wrapCell(upperCell, GRID_SIZE);
  vec3 center = getCellPosition(cell) - 0.5 * CELL_SIZE * vec3(axis);
  cellDistance = computeUnionDistance(center) / CELL_SIZE;
  int sampleCount = abs(cellDistance) < 0.75 ? 55 : 0;
  float openCount = 0.0;
  for (int index = 0; index < sampleCount; index++) {
    vec2 offset = (vec2(index, (34 * index) % 55) + 0.5) / 55.0 - 0.5; // A Fibonacci lattice.
    vec3 position = center + CELL_SIZE * (offset.x * vec3(axis.yzx) + offset.y * vec3(axis.zxy));
    openCount += step(1e-6, computeUnionDistance(position));
  }
  int faceIndex = upperCell.x * axis.x + upperCell.y * axis.y + upperCell.z * axis.z;
  bool isWall = (faceIndex == 0 || faceIndex == GRID_SIZE) && dot(vec3(axis), periodicAxes) == 0.0;
  return isWall ? 0.0 : sampleCount > 0 ? openCount / 55.0 : step(0.0, cellDistance);
}

void main() {
  ivec3 base = getColumnBase(gl_FragCoord.xy, GRID_SIZE);
  apertureWords = uvec4(0);
  solidWords = uvec4(0);
  for (int offset = 0; offset < 4; offset++) {
    ivec3 cell = base + offset * STEP_Y;
    uvec4 channel = uvec4(equal(COLUMN_OFFSETS, ivec4(offset)));
    int nearestIndex = 0;
    computeUnionDistance(getCellPosition(cell), nearestIndex);
    solidWords |= channel * uint(nearestIndex << 24);
    for (int side = 0; side < 6; side++) {
      ivec3 axis = ivec3(equal(ivec3(side >> 1), ivec3(0, 1, 2)));
      float cellDistance = 0.0;
      float aperture = computeAperture(cell + (side & 1) * axis, axis, cellDistance);
      apertureWords |= channel * encodeApertures(vec4(aperture), side);
      // On a cut face, the liquid lies between the solid and the face's far edge.
      float liquidDistance = clamp(max(cellDistance, 0.5 * cellDistance + 0.25), 0.1, 1.0);
      solidWords |= channel * ((side & 1) == 0 ? uint(255.0 * liquidDistance + 0.5) << (4 * side) : 0u);
    }
  }
}`;

const COARSE_FRAGMENT = /* glsl */ `
${SOLIDS_GLSL}
out uvec4 apertureWords;

void main() {
  int size = int(levelSize);
  ivec3 base = getColumnBase(gl_FragCoord.xy, size);
  apertureWords = uvec4(0);
  for (int side = 0; side < 6; side++) {
    vec4 sum = vec4(0.0);
    for (int childIndex = 0; childIndex < 8; childIndex++) {
      ivec3 child = getChildBase(base, childIndex);
      vec4 apertures = decodeApertures(fetchColumn(finerApertures, child, 2 * size), side);
      bool isOnSide = ((side < 2 ? child.x : child.z) & 1) == (side & 1);
      vec2 lateral = (apertures.xz + apertures.yw) * float(isOnSide);
      vec2 onSide = side == 2 ? apertures.xz : side == 3 ? apertures.yw : lateral;
      sum += alignWithParent(onSide, childIndex) * float(child.y < 2 * size);
    }
    apertureWords |= encodeApertures(0.25 * sum, side);
  }
}`;

export function createGeometry({ device, gridSize }: SolverContext): Geometry {
  return {
    fine: createColumnPairTarget(device, gridSize),
    coarse: listCoarseSizes(gridSize).map((size) => createColumnTarget(device, size)),
  };
}

export type BuildGeometry = (solids: readonly Solid[], geometry: Geometry) => void;

/** Turns the solids' signed distance functions and the loaded walls into apertures on every multigrid level. */
export function createGeometryBuilder(context: SolverContext): BuildGeometry {
  const shapes = createShapeModule();
  const coarseUniforms = createUniforms({ finerApertures: 'usampler2D', levelSize: 'float' });
  const finePass = context.createPass('buildGeometry', shapes.glsl + FINE_FRAGMENT, shapes.uniforms);
  const coarsePass = context.createPass('coarsenGeometry', COARSE_FRAGMENT, coarseUniforms);
  return (solids, { fine, coarse }) => {
    shapes.setShapes(solids);
    finePass.draw(fine);
    coarse.forEach((target, index) => {
      coarseUniforms.finerApertures.texture = (coarse[index - 1] ?? fine).texture;
      coarseUniforms.levelSize.setScalar(target.height);
      coarsePass.draw(target);
    });
  };
}
