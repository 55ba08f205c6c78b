import type { PhysicsParameters } from '../../model/physics';

/** The entries of `parameters` whose values differ from those of `previous`, or null when none does. */
export function findParameterChanges(
  previous: PhysicsParameters,
  parameters: PhysicsParameters,
): Partial<PhysicsParameters> | null {
  if (parameters === previous) return null;
  const changes = Object.entries(parameters).filter(([key, value]) =>
    key === 'gravity'
      ? parameters.gravity.some((component, axis) => component !== previous.gravity[axis])
      : value !== previous[key as keyof PhysicsParameters],
  );
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}
