import type { Projection, ViewRectangle } from '../../model/camera';
import type { Device } from '../gpu/device';
import { createUniforms, type UniformsOf } from '../gpu/uniforms';
import type { Solver } from '../simulationTypes';
import type { ScreenLayout } from './screenLayout';
import { TANK_GLSL } from './shaders/glslLibrary';
import { createAtlasGlsl } from './shaders/volumeAtlas';

/** Cells per axis of the foam volume, at every grid size. */
export const FOAM_GRID_SIZE = 24;

const UNIFORM_TYPES = {
  eyePosition: 'vec3',
  /** Right, up and forward. */
  cameraAxes: 'vec3[3]',
  /** Scale and offset from view-space tangents to the normalized device coordinates of the view and of the image. */
  viewTransform: 'vec4',
  imageTransform: 'vec4',
  /** Layout points. */
  viewSize: 'vec2',
  pixelRatio: 'float',
  /** Simulated seconds: since the reset, and since the view's previous update. */
  displayTime: 'float',
  elapsedTime: 'float',
  randomSeed: 'float',
  surfaceVolume: 'sampler2D',
  smoothVolume: 'sampler2D',
  foamVolume: 'sampler2D',
  floorLight: 'sampler2D',
  solidImage: 'sampler2D',
} as const;

/** What every stage of the renderer is built from. `uniforms` describe the view that is being drawn. */
export interface SceneModule {
  readonly device: Device;
  readonly solver: Solver;
  readonly uniforms: UniformsOf<typeof UNIFORM_TYPES>;
  readonly glsl: string;
}

const PROJECTION_GLSL = /* glsl */ `
const vec4 CULLED_POSITION = vec4(2, 2, 2, 1);

vec4 projectPosition(vec3 position, vec4 transform) {
  vec3 offset = (position - eyePosition) * mat3(cameraAxes[0], cameraAxes[1], cameraAxes[2]);
  return vec4(offset.xy * transform.xy + offset.z * transform.zw, 0.0, offset.z);
}

// Layout points from the centre of the view, y up.
vec2 projectToPoints(vec3 position) {
  vec4 clipPosition = projectPosition(position, viewTransform);
  return 0.5 * viewSize * clipPosition.xy / clipPosition.w;
}

float computePointsPerMetre(vec3 position) {
  return 0.5 * viewSize.x * viewTransform.x / dot(position - eyePosition, cameraAxes[2]);
}

vec4 convertPointsToClip(vec2 points) {
  return vec4(2.0 * points / viewSize, 0.0, 1.0);
}

// Exceeds the tank's diagonal, in m.
const float NEARNESS_SPAN = 1.8 * TANK_EDGE;

// Between 0 (behind the tank) and 1 (in front of it).
float computeNearness(vec3 position) {
  return 0.5 - dot(position - TANK_MIDPOINT, cameraAxes[2]) / NEARNESS_SPAN;
}

// 1 on the central plane of the tank that faces the camera most, falling to 1/e at the distance width.
float computeFocus(vec3 position, float width) {
  vec3 normal = sign(cameraAxes[2]) * pow(abs(cameraAxes[2]) + 1e-3, vec3(7));
  float offset = dot(position - TANK_MIDPOINT, normalize(normal)) / width;
  return exp(-offset * offset);
}`;

const SAMPLING_GLSL = /* glsl */ `
// Below one half, so that a sheet one cell thick stays visible after the blur.
const float SURFACE_LEVEL = 0.4;
const float FOAM_GRID_SIZE = ${FOAM_GRID_SIZE}.0;

// The lightly blurred volume fraction.
float sampleSurface(vec3 position) {
  return sampleCellVolume(surfaceVolume, position);
}

// Foam density from 0 to 1, and the liquid's speed in m/s.
vec2 sampleFoam(vec3 position) {
  vec3 index = clamp(position * (FOAM_GRID_SIZE / TANK_EDGE) - 0.5, 0.0, FOAM_GRID_SIZE - 1.001);
  vec2 texel = vec2(index.x + FOAM_GRID_SIZE * floor(index.y), index.z) + 0.5;
  vec2 coordinate = texel / vec2(FOAM_GRID_SIZE * FOAM_GRID_SIZE, FOAM_GRID_SIZE);
  vec2 lower = textureLod(foamVolume, coordinate, 0.0).xy;
  vec2 upper = textureLod(foamVolume, coordinate + vec2(1.0 / FOAM_GRID_SIZE, 0), 0.0).xy;
  return mix(lower, upper, fract(index.y));
}

// 0 where a solid hides the position, otherwise 1.
float computeVisibility(vec3 position) {
  vec4 clipPosition = projectPosition(position, imageTransform);
  float solidNearness = textureLod(solidImage, 0.5 + 0.5 * clipPosition.xy / clipPosition.w, 0.0).x;
  return step(solidNearness, computeNearness(position) + 0.004);
}`;

export function createSceneModule(device: Device, solver: Solver): SceneModule {
  const glsl = TANK_GLSL + createAtlasGlsl(solver.gridSize) + PROJECTION_GLSL + SAMPLING_GLSL;
  return { device, solver, uniforms: createUniforms(UNIFORM_TYPES), glsl };
}

function computeTransform({ center, focalLength }: Projection, { x, y, width, height }: ViewRectangle): number[] {
  const scale = 2 * focalLength;
  return [scale / width, scale / height, (2 * (center.x - x)) / width - 1, 1 - (2 * (center.y - y)) / height];
}

export function bindScreenLayout({ uniforms }: SceneModule, { projection, view, image }: ScreenLayout): void {
  uniforms.eyePosition.setVector(projection.eye);
  uniforms.cameraAxes.setVector([...projection.right, ...projection.up, ...projection.forward]);
  uniforms.viewTransform.setVector(computeTransform(projection, view));
  uniforms.imageTransform.setVector(computeTransform(projection, image));
  uniforms.viewSize.setVector([view.width, view.height]);
}
