import type { ArrowKey } from '../../../model/balance';
import type { ViewRectangle } from '../../../model/camera';
import { offsetPoint, type TermArrow } from './arrowGeometry';
import type { Segment } from './sumLayout';

/** One-line symbols, with their widths as multiples of the font size. */
export const ARROW_LABELS: Readonly<Record<ArrowKey, { readonly text: string; readonly width: number }>> = {
  dudt: { text: '∂u/∂t', width: 3.4 },
  advection: { text: '−(u⋅∇)u', width: 4.7 },
  pressure: { text: '−∇p/ρ', width: 4 },
  viscosity: { text: 'ν∇²u', width: 3.1 },
  gravity: { text: 'g', width: 1.4 },
  stir: { text: '', width: 2.6 },
};
/** Points. A shorter arrow is not drawn. */
const MIN_ARROW_LENGTH = 4;
const LABEL_GAP = 4;
/** Angles from an arrow's direction at which its label is tried, in rad. */
const LABEL_ANGLES = [0, 0.8, -0.8, 1.6, -1.6, 2.2, -2.2];

export interface MarkerArrow extends Segment {
  readonly isTruncated: boolean;
  readonly label: ViewRectangle;
}

/** All in points. */
interface MarkerMetrics {
  readonly markerRadius: number;
  /** The length of 1 m/s². */
  readonly unitLength: number;
  readonly maxLength: number;
  readonly fontSize: number;
}

function areOverlapping(a: ViewRectangle, b: ViewRectangle): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** Arrows from the rim of a marker at (0, 0), each with a label near its head that avoids the other labels. */
export function layOutMarker(
  arrows: readonly TermArrow[],
  { markerRadius, unitLength, maxLength, fontSize }: MarkerMetrics,
): MarkerArrow[] {
  const markerArrows: MarkerArrow[] = [];
  const longestFirst = arrows
    .map(({ key, vector: { x, y } }) => ({ key, angle: Math.atan2(y, x), length: unitLength * Math.hypot(x, y) }))
    .filter(({ length }) => length >= MIN_ARROW_LENGTH)
    .sort((a, b) => b.length - a.length);
  for (const { key, angle, length } of longestFirst) {
    const direction = { x: Math.cos(angle), y: Math.sin(angle) };
    const from = offsetPoint({ x: 0, y: 0 }, direction, markerRadius);
    const to = offsetPoint(from, direction, Math.min(length, maxLength));
    const [width, height] = [ARROW_LABELS[key].width * fontSize, 1.4 * fontSize];
    const positionLabel = (offset: number): ViewRectangle => ({
      x: to.x + Math.cos(angle + offset) * (width / 2 + 2 * LABEL_GAP) - width / 2,
      y: to.y + Math.sin(angle + offset) * (height / 2 + LABEL_GAP) - height / 2,
      width,
      height,
    });
    const freeLabel = LABEL_ANGLES.map(positionLabel).find(
      (candidate) => !markerArrows.some(({ label }) => areOverlapping(label, candidate)),
    );
    markerArrows.push({ key, from, to, isTruncated: length > maxLength, label: freeLabel ?? positionLabel(0) });
  }
  return markerArrows;
}
