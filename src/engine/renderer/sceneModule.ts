import type { PhysicsParameters } from '../../model/physics';
import { findPourEntry, getDownDirection } from '../../model/pour';
import type { Projection, ViewRectangle } from '../../model/projection';
import { getSliceNormal, type Slice } from '../../model/slice';
import { computeLength, ZERO_VECTOR } from '../../model/vector';
import type { Device } from '../gpu/device';
import { createUniforms, type UniformsOf } from '../gpu/uniforms';
import type { Solver } from '../simulationTypes';
import type { DisplayOptions } from './rendererTypes';
import type { ScreenLayout } from './screenLayout';
import { TANK_GLSL } from './shaders/glslLibrary';
import { PROJECTION_GLSL } from './shaders/projection';
import { SAMPLING_GLSL } from './shaders/sampling';
import { SLICE_GLSL } from './shaders/slicePlane';
import { createAtlasGlsl } from './shaders/volumeAtlas';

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
  /** Simulated seconds: within the ripples' period, and since the view's previous update. */
  rippleTime: 'float',
  elapsedTime: 'float',
  randomSeed: 'float',
  /** A start position with the marker's strength, then the end of the stir path or the direction of the stream. */
  stirMarker: 'vec4[2]',
  pourMarker: 'vec4[2]',
  /** The slice's unit normal and its coordinate in m. Zero without a slice. */
  slicePlane: 'vec4',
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

export function createSceneModule(device: Device, solver: Solver): SceneModule {
  const glsl = TANK_GLSL + SLICE_GLSL + createAtlasGlsl(solver.gridSize) + PROJECTION_GLSL + SAMPLING_GLSL;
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

export function bindSlice({ uniforms }: SceneModule, slice: Slice | null): void {
  uniforms.slicePlane.setVector(slice ? getSliceNormal(slice) : ZERO_VECTOR);
  uniforms.slicePlane.setScalar(slice?.position ?? 0, 3);
}

export function bindInputMarkers(
  { uniforms }: SceneModule,
  { stir, pour }: DisplayOptions,
  { gravity, stirStrength }: PhysicsParameters,
): void {
  const stirWeight = Math.min(1, 5 * stirStrength * computeLength(stir?.velocity ?? ZERO_VECTOR));
  const stream = pour && [...findPourEntry(pour.target, gravity).point, 0.6, ...getDownDirection(gravity)];
  uniforms.stirMarker.setVector(stir ? [...stir.from, stirWeight, ...stir.to] : [0, 0, 0, 0]);
  uniforms.pourMarker.setVector(stream ?? [0, 0, 0, 0]);
}
