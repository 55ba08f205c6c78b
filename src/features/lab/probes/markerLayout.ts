import type { ArrowKey } from '../../../model/balance';
import type { ViewPoint, ViewRectangle } from '../../../model/projection';
import { offsetPoint, ORIGIN, type TermArrow } from './arrowGeometry';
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
/** Angles from an arrow's direction at which its label is tried, in rad, by ascending magnitude. */
const LABEL_ANGLES = [0, 0.4, 0.8, 1.2, 1.6, 2, 2.4, 2.8].flatMap((angle) => [angle, -angle]);
/** The overlap in square points that justifies turning a label by 1 rad. */
const ANGLE_COST = 20;
/** The cost of a clipped square point, relative to an overlapping one. */
const CLIPPING_COST = 10;
/** The size in points of the adjacent squares that stand in for a shaft. */
const SHAFT_WIDTH = 2 * LABEL_GAP;

export interface MarkerArrow extends Segment {
  readonly isTruncated: boolean;
}

interface LabelledArrow extends MarkerArrow {
  readonly label: ViewRectangle;
}

/** All in points. */
interface MarkerMetrics {
  readonly markerRadius: number;
  /** The length of 1 m/s². */
  readonly unitLength: number;
  readonly maxLength: number;
  readonly fontSize: number;
  /** The visible area, relative to the marker. */
  readonly bounds: ViewRectangle;
  /** The centres of all markers, relative to this one and including it. */
  readonly markerPoints: readonly ViewPoint[];
}

function computeOverlapArea(a: ViewRectangle, b: ViewRectangle): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  if (width <= 0) return 0;
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return width * Math.max(0, height);
}

function createRectangle(center: ViewPoint, width: number, height = width): ViewRectangle {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

function sampleShaft({ to }: Segment): ViewRectangle[] {
  const length = Math.ceil(Math.hypot(to.x, to.y) / SHAFT_WIDTH);
  return Array.from({ length }, (_, index) =>
    createRectangle(offsetPoint(ORIGIN, to, 1 - index / length), SHAFT_WIDTH),
  );
}

/** The candidate around the arrow's head with the least area over `obstacles` or outside `bounds`. */
function positionLabel(
  { key, to }: Segment,
  { fontSize, bounds, markerRadius }: MarkerMetrics,
  obstacles: readonly ViewRectangle[],
): ViewRectangle {
  const [width, height] = [ARROW_LABELS[key].width * fontSize, 1.4 * fontSize];
  const direction = Math.atan2(to.y, to.x);
  let best = { label: createRectangle(to, width, height), cost: Infinity };
  // The larger gap clears a marker beside the head.
  for (const gap of [LABEL_GAP, markerRadius]) {
    for (const offset of LABEL_ANGLES) {
      let cost = gap + ANGLE_COST * Math.abs(offset);
      if (cost >= best.cost) break;
      const angle = direction + offset;
      const shift = { x: Math.cos(angle) * (width / 2 + 2 * LABEL_GAP), y: Math.sin(angle) * (height / 2 + gap) };
      const label = createRectangle(offsetPoint(to, shift), width, height);
      cost += CLIPPING_COST * (width * height - computeOverlapArea(label, bounds));
      for (const obstacle of obstacles) {
        if (cost >= best.cost) break;
        cost += computeOverlapArea(label, obstacle);
      }
      if (cost < best.cost) best = { label, cost };
    }
  }
  return best.label;
}

/** Arrows from the rim of a marker at (0, 0), longest first. */
export function layOutArrows(arrows: readonly TermArrow[], metrics: MarkerMetrics): MarkerArrow[] {
  const { markerRadius, unitLength, maxLength } = metrics;
  return arrows
    .map(({ key, vector }) => ({ key, vector, length: unitLength * Math.hypot(vector.x, vector.y) }))
    .filter(({ length }) => length >= MIN_ARROW_LENGTH)
    .sort((a, b) => b.length - a.length)
    .map(({ key, vector, length }) => {
      const getPoint = (distance: number): ViewPoint => offsetPoint(ORIGIN, vector, (distance * unitLength) / length);
      return {
        key,
        from: getPoint(markerRadius),
        to: getPoint(markerRadius + Math.min(length, maxLength)),
        isTruncated: length > maxLength,
      };
    });
}

/** Adds to each of `segments` a label that avoids markers, arrows and the labels before it. */
export function layOutLabels(segments: readonly MarkerArrow[], metrics: MarkerMetrics): LabelledArrow[] {
  const obstacles = [
    ...metrics.markerPoints.map((point) => createRectangle(point, 2 * metrics.markerRadius)),
    ...segments.flatMap(sampleShaft),
  ];
  return segments.map((segment) => {
    const label = positionLabel(segment, metrics, obstacles);
    // The largest obstacles come first, where they reject a candidate soonest.
    obstacles.unshift(label);
    return { ...segment, label };
  });
}
