import type { PhysicsParameters } from '../../model/physics';
import type { SceneDefinition, TimedCommand } from '../../model/sceneDefinition';

/** Where a scene's commands and events stand at one simulated time. */
export interface ScriptPosition {
  readonly time: number;
  /** The first command of each type that has not ended. Shaders compare their times with the GPU's clock. */
  readonly commands: readonly TimedCommand[];
  readonly firstStartTime: number;
  /** When the position next changes. */
  readonly expiryTime: number;
  /** No step may start at or after this time until JavaScript has applied an event or loaded the next command. */
  readonly barrierTime: number;
}

export function findScriptPosition({ commands = [], events = [] }: SceneDefinition, time: number): ScriptPosition {
  const remaining = commands.filter(({ endTime }) => endTime > time).sort((a, b) => a.startTime - b.startTime);
  const current = remaining.filter((command) => command === remaining.find(({ type }) => type === command.type));
  const succeeded = current.filter((command) =>
    remaining.some((other) => other !== command && other.type === command.type),
  );
  const eventTime = events.reduce(
    (first, event) => (event.time > time ? Math.min(first, event.time) : first),
    Infinity,
  );
  return {
    time,
    commands: current,
    firstStartTime: current[0]?.startTime ?? Infinity,
    expiryTime: Math.min(eventTime, ...current.map(({ endTime }) => endTime)),
    barrierTime: Math.min(eventTime, ...succeeded.map(({ endTime }) => endTime)),
  };
}

/** Applies, in time order, the events in (startTime, endTime]. */
export function applyEvents(
  { events = [] }: SceneDefinition,
  parameters: PhysicsParameters,
  startTime: number,
  endTime: number,
): PhysicsParameters {
  return events
    .filter(({ time }) => time > startTime && time <= endTime)
    .sort((a, b) => a.time - b.time)
    .reduce<PhysicsParameters>((current, { time: _time, ...changes }) => ({ ...current, ...changes }), parameters);
}
