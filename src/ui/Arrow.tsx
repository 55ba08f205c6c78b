import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { ViewPoint } from '../model/projection';
import { colors } from './theme';

const DASH_PATTERN = [4, 8];

interface ArrowProps {
  readonly from: ViewPoint;
  readonly to: ViewPoint;
  readonly color: string;
  readonly strokeWidth?: number;
  /** Adds a dark outline, for an arrow over the water. */
  readonly isOutlined?: boolean;
  /** Draws a dashed shaft without a head, for a vector that continues past `to`. */
  readonly isTruncated?: boolean;
  readonly opacity?: number;
  readonly testID?: string;
}

/** Rounds to 0.01 points: 17 digits are slow to format and to parse. */
function formatPoint(x: number, y: number): string {
  return `${Math.round(100 * x) / 100} ${Math.round(100 * y) / 100}`;
}

/** A child of `Svg`. An arrow shorter than one point is not drawn. */
export function Arrow({
  from,
  to,
  color,
  strokeWidth = 2.5,
  isOutlined = false,
  isTruncated = false,
  opacity,
  testID,
}: ArrowProps): ReactElement | null {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  if (!(length >= 1)) return null;
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  const headLength = Math.min(3 + 2 * strokeWidth, 0.6 * length);
  const formatHeadCorner = (offset: number): string =>
    formatPoint(to.x - headLength * Math.cos(angle + offset), to.y - headLength * Math.sin(angle + offset));
  const tip = formatPoint(to.x, to.y);
  const shaft = `M${formatPoint(from.x, from.y)}L${tip}`;
  const path = isTruncated ? shaft : `${shaft}M${formatHeadCorner(0.55)}L${tip}L${formatHeadCorner(-0.55)}`;
  const strokeProps = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    opacity,
    strokeDasharray: isTruncated ? DASH_PATTERN : undefined,
  } as const;
  if (!isOutlined) return <Path {...strokeProps} d={path} stroke={color} strokeWidth={strokeWidth} testID={testID} />;
  return (
    <G {...strokeProps}>
      <Path d={path} stroke={colors.overlay} strokeWidth={strokeWidth + 3} />
      <Path d={path} stroke={color} strokeWidth={strokeWidth} testID={testID} />
    </G>
  );
}
