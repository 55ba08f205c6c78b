import { AXES, MAX_SHAPE_COUNT, type Shape, type Solid } from '../../model/sceneDefinition';
import { normalizeVector } from '../../model/vector';
import { guardGlsl, type ShaderModule } from '../gpu/glsl';
import { createUniforms } from '../gpu/uniforms';

const SHAPE_KINDS = { box: 0, sphere: 1, cylinder: 1, halfSpace: 2, wave: 3 } as const;

const SHAPES_GLSL = guardGlsl(
  'SHAPES_GLSL',
  /* glsl */ `
bool isBoxShape(int index) {
  return int(shapeHeaders[index].x) == ${SHAPE_KINDS.box};
}

// m, negative inside. A header is [kind, sign, radius or depth].
float computeShapeDistance(int index, vec3 position) {
  vec3 header = shapeHeaders[index];
  vec3 first = shapeFirstVectors[index];
  vec3 second = shapeSecondVectors[index];
  float outside = 0.0;
  if (isBoxShape(index)) {
    vec3 excess = max(first - position, position - second);
    outside = length(max(excess, 0.0)) + min(max(excess.x, max(excess.y, excess.z)), 0.0);
  } else if (int(header.x) == ${SHAPE_KINDS.sphere}) {
    outside = length((position - first) * second) - header.z;
  } else if (int(header.x) == ${SHAPE_KINDS.halfSpace}) {
    outside = dot(position - first, second);
  } else {
    vec4 waves = cos(vec4(first.yz, second.yz) * position.xzxz);
    outside = position.y - header.z - first.x * waves.x * waves.y - second.x * waves.z * waves.w;
  }
  return header.y * outside;
}

vec3 computeShapeGradient(int index, vec3 position) {
  const float OFFSET = 1.0 / 256.0;
  vec3 gradient = vec3(0.0);
  for (int side = 0; side < 6; side++) {
    vec3 direction = vec3(equal(ivec3(side >> 1), ivec3(0, 1, 2))) * float(2 * (side & 1) - 1);
    gradient += direction * computeShapeDistance(index, position + OFFSET * direction);
  }
  return gradient / (2.0 * OFFSET);
}

// m to the union of the shapes, and the index of the nearest one.
float computeUnionDistance(vec3 position, out int nearestIndex) {
  float nearest = 1e3;
  nearestIndex = 0;
  for (int index = 0; index < int(shapeCount); index++) {
    float candidate = computeShapeDistance(index, position);
    nearestIndex = candidate < nearest ? index : nearestIndex;
    nearest = min(nearest, candidate);
  }
  return nearest;
}

float computeUnionDistance(vec3 position) {
  int nearestIndex = 0;
  return computeUnionDistance(position, nearestIndex);
}`,
);

export interface ShapeModule extends ShaderModule {
  setShapes(shapes: readonly Solid[]): void;
}

type EncodedShape = readonly [first: readonly number[], second: readonly number[], scalar: number];

function encodeShape(shape: Shape): EncodedShape {
  switch (shape.shape) {
    case 'box':
      return [shape.min, shape.max, 0];
    case 'sphere':
      return [shape.center, [1, 1, 1], shape.radius];
    case 'cylinder':
      return [shape.center, AXES.map((axis) => Number(axis !== shape.axis)), shape.radius];
    case 'halfSpace':
      return [shape.point, normalizeVector(shape.normal), 0];
    case 'wave': {
      const [first = [0, 0, 0], second = [0, 0, 0]] = shape.modes.map((mode) => [mode.amplitude, ...mode.wavenumber]);
      return [first, second, shape.depth];
    }
  }
}

/** Signed distance functions of a list of shapes that is set through uniforms, so a new scene compiles nothing. */
export function createShapeModule(): ShapeModule {
  const uniforms = createUniforms({
    shapeCount: 'float',
    shapeHeaders: `vec3[${MAX_SHAPE_COUNT}]`,
    shapeFirstVectors: `vec3[${MAX_SHAPE_COUNT}]`,
    shapeSecondVectors: `vec3[${MAX_SHAPE_COUNT}]`,
  });
  return {
    glsl: SHAPES_GLSL,
    uniforms,
    setShapes: (shapes) => {
      uniforms.shapeCount.setScalar(shapes.length);
      shapes.forEach((shape, index) => {
        const [first, second, scalar] = encodeShape(shape);
        uniforms.shapeHeaders.setVector([SHAPE_KINDS[shape.shape], shape.inverted ? -1 : 1, scalar], 3 * index);
        uniforms.shapeFirstVectors.setVector(first, 3 * index);
        uniforms.shapeSecondVectors.setVector(second, 3 * index);
      });
    },
  };
}
