import { MAX_SHAPE_COUNT } from '../../model/sceneDefinition';
import { createUniforms, type UniformsOf } from '../gpu/uniforms';

const UNIFORM_TYPES = {
  // The state at the start of the step.
  velocityField: 'usampler2D',
  fractionField: 'usampler2D',
  levelSetField: 'usampler2D',
  normalField: 'usampler2D',
  pressureField: 'usampler2D',
  summaryBlocks: 'usampler2D',
  clockField: 'usampler2D',
  // The state at the end of the step.
  nextVelocityField: 'usampler2D',
  nextFractionField: 'usampler2D',
  nextLevelSetField: 'usampler2D',
  nextNormalField: 'usampler2D',
  nextPressureField: 'usampler2D',
  nextSummaryBlocks: 'usampler2D',
  occupancyBlocks: 'usampler2D',
  // The output of the previous stage, and the velocity before and after diffusion.
  stageField: 'usampler2D',
  undiffusedField: 'usampler2D',
  diffusedField: 'usampler2D',
  // What the renderer and the measurements read.
  currentFractionField: 'usampler2D',
  solvedPressureField: 'usampler2D',

  /** 1 during a reset, when the occupancy of the blocks is not known yet. */
  resetFlag: 'float',
  /** −1 during a reset. */
  completedStepCount: 'float',

  // The scene.
  apertureField: 'usampler2D',
  solidField: 'usampler2D',
  solidVelocities: `vec4[${MAX_SHAPE_COUNT}]`,
  solidRotations: `vec3[${MAX_SHAPE_COUNT}]`,
  periodicAxes: 'vec3',
  wallVelocities: 'vec3[6]',
  /** One bit per side. */
  frictionWalls: 'float',
  inflowSpeeds: 'vec3[2]',
  outflowWalls: 'vec3[2]',
  inflowPulse: 'vec2',
  floodedFlag: 'float',
  sealedFlag: 'float',

  // The parameters.
  gravityVector: 'vec3',
  /** The part of gravity that the projection must balance. */
  appliedGravity: 'vec3',
  downDirection: 'vec3',
  /** √(g·Δx), in m/s: about the speed of a cell-sized wave. */
  rippleSpeed: 'float',
  kinematicViscosity: 'float',
  pressureFlag: 'float',
  /** 1 when one diffusion sweep suffices and runs inside the advection pass. */
  fusedDiffusionFlag: 'float',

  // The commands. Each interval is [startTime, endTime]; stir 0 is live and stir 1 is scripted.
  stirStarts: 'vec3[2]',
  stirEnds: 'vec3[2]',
  stirVelocities: 'vec3[2]',
  stirIntervals: 'vec2[2]',
  stirStrength: 'float',
  swirlGeometry: 'vec4',
  swirlInterval: 'vec2',
  pourEntry: 'vec3',
  pourWallNormal: 'vec3',
  pourInterval: 'vec2',
} as const;

export type SolverUniforms = UniformsOf<typeof UNIFORM_TYPES>;

/** The uniforms that every solver and measurement pass shares. */
export function createSolverUniforms(): SolverUniforms {
  return createUniforms(UNIFORM_TYPES);
}
