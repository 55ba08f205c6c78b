import { TANK_SIZE, type PhysicsParameters } from '../../model/physics';
import { findPourEntry, getDownDirection } from '../../model/pour';
import {
  isFlooded,
  type Axis,
  type PourInput,
  type SceneDefinition,
  type StirInput,
  type TimedCommand,
  type TimeInterval,
} from '../../model/sceneDefinition';
import { computeLength, scaleVector, ZERO_VECTOR, type Vec3 } from '../../model/vector';
import type { ValueUniform } from '../gpu/uniforms';
import type { SolverContext } from './context';
import { loadSolidMotions } from './scene/solids';
import { loadWalls } from './scene/walls';
import { chooseSpecialization } from './specialization';
import type { SolverUniforms } from './uniforms';

/** Everything outside the GPU state that decides a step, except the live stir. A change makes a new object. */
export interface Inputs {
  readonly definition: SceneDefinition;
  readonly parameters: PhysicsParameters;
  readonly pour: PourInput | null;
  /** The first scripted command of each type that has not ended. */
  readonly commands: readonly TimedCommand[];
}

const LIVE_STIR_INDEX = 0;
const SCRIPTED_STIR_INDEX = 1;
const ALWAYS: TimeInterval = { startTime: -1, endTime: 1e9 };
const NEVER: TimeInterval = { startTime: -1, endTime: -1 };

/**
 * In a flooded scene, hydrostatic pressure cancels gravity exactly along each axis that has walls. The solver leaves
 * both out and the readings add them back, so that rounding does not swamp the small dynamic pressure.
 */
export function computeAppliedGravity({ definition, parameters: { gravity, pressureOn } }: Inputs): Vec3 {
  if (!pressureOn || !isFlooded(definition)) return gravity;
  const isPeriodic = (axis: Axis): boolean => definition.walls?.[`${axis}Min`]?.type === 'periodic';
  return [isPeriodic('x') ? gravity[0] : 0, isPeriodic('y') ? gravity[1] : 0, isPeriodic('z') ? gravity[2] : 0];
}

/** The definition with its inflow, and the stream that it starts with, at `parameters.streamSpeed`. */
export function applyStreamSpeed({ definition, parameters: { streamSpeed } }: Inputs): SceneDefinition {
  const { walls = {}, initialVelocity } = definition;
  const [name, inflow] = Object.entries(walls).find(([, wall]) => wall.type === 'inflow') ?? [];
  if (streamSpeed === undefined || !name || inflow?.type !== 'inflow') return definition;
  return {
    ...definition,
    walls: { ...walls, [name]: { ...inflow, speed: streamSpeed } },
    initialVelocity:
      initialVelocity?.type === 'uniform' && inflow.speed > 0
        ? { type: 'uniform', velocity: scaleVector(initialVelocity.velocity, streamSpeed / inflow.speed) }
        : initialVelocity,
  };
}

function loadInterval(uniform: ValueUniform, { startTime, endTime }: TimeInterval, index = 0): void {
  uniform.setScalar(startTime, 2 * index);
  uniform.setScalar(endTime, 2 * index + 1);
}

function loadStir(uniforms: SolverUniforms, index: number, stir: StirInput | null, interval: TimeInterval): void {
  loadInterval(uniforms.stirIntervals, interval, index);
  if (!stir) return;
  uniforms.stirStarts.setVector(stir.from, 3 * index);
  uniforms.stirEnds.setVector(stir.to, 3 * index);
  uniforms.stirVelocities.setVector(stir.velocity, 3 * index);
}

/** Allocates nothing, because the live stir changes in every step. */
export function loadLiveStir(uniforms: SolverUniforms, stir: StirInput | null): void {
  loadStir(uniforms, LIVE_STIR_INDEX, stir, stir ? ALWAYS : NEVER);
}

function loadCommands(uniforms: SolverUniforms, { definition, parameters, pour, commands }: Inputs): void {
  const stir = commands.find((command) => command.type === 'stir') ?? null;
  loadStir(uniforms, SCRIPTED_STIR_INDEX, stir, stir ?? NEVER);

  const swirl = commands.find((command) => command.type === 'swirl');
  loadInterval(uniforms.swirlInterval, swirl ?? NEVER);
  if (swirl) uniforms.swirlGeometry.setVector([swirl.center[0], swirl.center[2], swirl.radius, swirl.speed]);

  const stream = pour ? { ...pour, ...ALWAYS } : commands.find((command) => command.type === 'pour');
  const entry = findPourEntry(stream?.target ?? ZERO_VECTOR, parameters.gravity);
  loadInterval(uniforms.pourInterval, stream && !isFlooded(definition) ? stream : NEVER);
  uniforms.pourEntry.setVector(entry.point);
  uniforms.pourWallNormal.setVector(entry.wallNormal);
}

export function loadInputs(context: SolverContext, inputs: Inputs): void {
  const { uniforms } = context;
  const { definition, parameters } = inputs;
  context.specialization = chooseSpecialization(definition, parameters.gravity);
  loadWalls(uniforms, applyStreamSpeed(inputs), parameters.pressureOn);
  loadSolidMotions(uniforms, definition.solids ?? []);
  loadCommands(uniforms, inputs);
  uniforms.gravityVector.setVector(parameters.gravity);
  uniforms.appliedGravity.setVector(computeAppliedGravity(inputs));
  uniforms.downDirection.setVector(getDownDirection(parameters.gravity));
  uniforms.rippleSpeed.setScalar(Math.sqrt((computeLength(parameters.gravity) * TANK_SIZE) / context.gridSize));
  uniforms.kinematicViscosity.setScalar(parameters.viscosity);
  uniforms.pressureFlag.setScalar(Number(parameters.pressureOn));
  uniforms.stirStrength.setScalar(parameters.stirStrength);
}
