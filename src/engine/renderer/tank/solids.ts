import type { Solid } from '../../../model/sceneDefinition';
import type { RenderTarget } from '../../gpu/target';
import { createUniforms } from '../../gpu/uniforms';
import { createShapeModule, type ShapeModule } from '../../solver/shapes';
import type { SceneModule } from '../sceneModule';
import { STUDIO_GLSL } from '../shaders/studio';
import { createFrontWallVertex, FRONT_WALL_VERTEX_COUNT } from './rayMarch';

const TRACE_GLSL = /* glsl */ `
const float CONTACT_DISTANCE = 5e-4; // m

// The distance in m from a point on the glass to the first solid; at least maxDistance without one.
float traceSolids(vec3 origin, vec3 direction, float maxDistance) {
  // A solid that encloses the liquid is cut away where it would hide the liquid.
  bool isCutAway = cutawayFlag > 0.0;
  float travelled = 2.0 * CONTACT_DISTANCE;
  for (int index = 0; index < 96 && travelled < maxDistance; index++) {
    float clearance = computeUnionDistance(origin + travelled * direction);
    isCutAway = isCutAway && clearance < CONTACT_DISTANCE;
    if (clearance < CONTACT_DISTANCE && !isCutAway) return travelled;
    travelled += max(abs(clearance), 1e-4 * float(index) + 0.01 * float(isCutAway));
  }
  return isCutAway ? 0.0 : maxDistance;
}`;

const SOLID_FRAGMENT = /* glsl */ `
in vec3 entry;
in vec3 wallNormal;
out vec4 solid;
void main() {
  vec3 direction = normalize(entry - eyePosition);
  float chord = computeMinComponent(computeWallDistances(entry, direction));
  float travelled = traceSolids(entry, direction, chord);
  vec3 position = entry + travelled * direction;
  int shapeIndex = 0;
  computeUnionDistance(position, shapeIndex);
  bool isOnGlass = travelled <= 2.0 * CONTACT_DISTANCE;
  vec3 normal = rotateToStudio(isOnGlass ? wallNormal : normalize(computeShapeGradient(shapeIndex, position)));
  vec3 toEye = -rotateToStudio(direction);
  float diffuse = pow(0.5 + 0.499 * dot(normal, KEY_LIGHT), 1.8);
  float specular = pow(max(dot(normal, normalize(KEY_LIGHT + toEye)), 1e-3), 70.0);
  float rim = pow(1.001 - abs(dot(normal, toEye)), 3.0);
  float brightness = (isOnGlass ? 0.22 : 1.0) * (0.05 + 0.7 * diffuse + 0.3 * specular + 0.25 * rim);
  solid = travelled < chord ? vec4(computeNearness(position), brightness, 0, 0) : vec4(0);
}`;

/** The solver's signed distance functions, and `traceSolids` over them. */
export function createSolidModule(): ShapeModule {
  const shapes = createShapeModule();
  const { cutawayFlag } = createUniforms({ cutawayFlag: 'float' });
  return {
    glsl: shapes.glsl + TRACE_GLSL,
    uniforms: { ...shapes.uniforms, cutawayFlag },
    setShapes: (solids) => {
      shapes.setShapes(solids);
      cutawayFlag.setScalar(Number(solids.some((solid) => solid.inverted)));
    },
  };
}

export type SolidStage = (solids: readonly Solid[], target: RenderTarget) => void;

/** Returns a function that draws the nearness and brightness of the solids into an RG8 target of the image's size. */
export function createSolidStage({ device, uniforms, glsl }: SceneModule): SolidStage {
  const solidModule = createSolidModule();
  const pass = device.createPass({
    name: 'drawSolids',
    uniforms: { ...solidModule.uniforms, ...uniforms },
    vertex: glsl + createFrontWallVertex('imageTransform'),
    fragment: solidModule.glsl + glsl + STUDIO_GLSL + SOLID_FRAGMENT,
    vertexCount: FRONT_WALL_VERTEX_COUNT,
  });
  return (solids, target) => {
    solidModule.setShapes(solids);
    device.clearTarget(target);
    if (solids.length > 0) pass.draw(target);
  };
}
