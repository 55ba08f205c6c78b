import { AXES, isFlooded, type SceneDefinition } from '../../src/model/sceneDefinition';

export type Violation = readonly [path: (string | number)[], expected: string, received: unknown];

function* findWallViolations(definition: SceneDefinition): Generator<Violation> {
  const { walls = {} } = definition;
  const countWalls = (wallType: string): number => Object.values(walls).filter(({ type }) => type === wallType).length;
  for (const [axisIndex, axis] of AXES.entries()) {
    for (const [name, oppositeName] of [
      [`${axis}Min`, `${axis}Max`],
      [`${axis}Max`, `${axis}Min`],
    ] as const) {
      const wall = walls[name];
      const typePath = ['walls', name, 'type'];
      const oppositeType = walls[oppositeName]?.type ?? 'noSlip';
      if (wall?.type === 'periodic' && oppositeType !== 'periodic') {
        yield [['walls', oppositeName, 'type'], `"periodic", as ${name} is`, oppositeType];
      }
      if (wall?.type === 'moving' && wall.velocity[axisIndex] !== 0) {
        yield [['walls', name, 'velocity'], `parallel to the wall, with ${axis} component 0`, wall.velocity];
      }
      if ((wall?.type === 'inflow' || wall?.type === 'outflow') && !isFlooded(definition)) {
        yield [typePath, 'neither "inflow" nor "outflow" unless one liquid box covers the tank', wall.type];
      }
      if (wall?.type === 'inflow' && (countWalls('inflow') > 1 || countWalls('outflow') === 0)) {
        yield [typePath, 'the only "inflow", with at least one "outflow" wall', wall.type];
      }
    }
  }
}

function* findCommandViolations(definition: SceneDefinition): Generator<Violation> {
  const entries = [...(definition.commands ?? []).entries()].sort(([, a], [, b]) => a.startTime - b.startTime);
  const lastEndTimes = new Map<string, number>();
  for (const [index, { type, startTime, endTime }] of entries) {
    const lastEndTime = lastEndTimes.get(type) ?? 0;
    if (endTime <= startTime) yield [['commands', index, 'endTime'], `greater than startTime ${startTime}`, endTime];
    if (startTime < lastEndTime) {
      yield [['commands', index, 'startTime'], `at least ${lastEndTime}, the endTime of another ${type}`, startTime];
    }
    if (type === 'pour' && isFlooded(definition)) {
      yield [['commands', index, 'type'], '"stir" or "swirl" when the liquid covers the tank', type];
    }
    lastEndTimes.set(type, Math.max(lastEndTime, endTime));
  }
}

/** Checks the constraints of SceneDefinition that relate several keys. */
export function findSceneViolations(definition: SceneDefinition): Violation[] {
  return [...findWallViolations(definition), ...findCommandViolations(definition)];
}
