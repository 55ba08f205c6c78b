import { DENSITY } from '../../model/physics';
import type { LessonSample } from './lessonTypes';

/** The force on the solids along +x, in N. */
export function measureDrag({ solidForce }: Pick<LessonSample, 'solidForce'>): number {
  return solidForce.pressure[0] + solidForce.viscous[0];
}

/** C_D = F / (½ρU² · πD²/4). */
export function computeDragCoefficient(drag: number, speed: number, diameter: number): number {
  return (8 * drag) / (DENSITY * Math.PI * (speed * diameter) ** 2);
}

/** The fit of Schiller and Naumann (1933) for a sphere in an unbounded stream, for `reynoldsNumber` below 1,000. */
export function estimateDragCoefficient(reynoldsNumber: number): number {
  return (24 / reynoldsNumber) * (1 + 0.15 * reynoldsNumber ** 0.687);
}
