import type { ArrowKey } from '../../../model/balance';
import type { ViewPoint } from '../../../model/projection';
import { MIN_ARROW_SCALE, offsetPoint, ORIGIN, type TermArrow } from './arrowGeometry';

/** Gravity first, so that pressure visibly undoes it. */
const CHAIN_ORDER: readonly ArrowKey[] = ['gravity', 'pressure', 'advection', 'viscosity', 'stir'];

export interface Segment {
  readonly key: ArrowKey;
  readonly from: ViewPoint;
  readonly to: ViewPoint;
}

/** The forces head to tail and the measured ∂u/∂t from the first tail, centred on (0, 0) and fitted to the size. */
export function layOutSum(arrows: readonly TermArrow[], width: number, height: number): Segment[] {
  const segments: Segment[] = [];
  for (const key of [...CHAIN_ORDER, 'dudt' as const]) {
    const arrow = arrows.find((candidate) => candidate.key === key);
    const from = key === 'dudt' ? ORIGIN : (segments.at(-1)?.to ?? ORIGIN);
    if (arrow) segments.push({ key, from, to: offsetPoint(from, arrow.vector) });
  }
  const measureAxis = (axis: 'x' | 'y'): { center: number; size: number } => {
    const values = [0, ...segments.map(({ to }) => to[axis])];
    return { center: (Math.max(...values) + Math.min(...values)) / 2, size: Math.max(...values) - Math.min(...values) };
  };
  const [horizontal, vertical] = [measureAxis('x'), measureAxis('y')];
  const factor = Math.min(
    width / Math.max(horizontal.size, MIN_ARROW_SCALE),
    height / Math.max(vertical.size, MIN_ARROW_SCALE),
  );
  const fitPoint = ({ x, y }: ViewPoint): ViewPoint => ({
    x: factor * (x - horizontal.center),
    y: factor * (y - vertical.center),
  });
  return segments.map(({ key, from, to }) => ({ key, from: fitPoint(from), to: fitPoint(to) }));
}
