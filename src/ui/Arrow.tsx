import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { ViewPoint } from '../model/projection';
import { colors } from './theme';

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
  const getHeadCorner = (offset: number): string =>
    `${to.x - headLength * Math.cos(angle + offset)} ${to.y - headLength * Math.sin(angle + offset)}`;
  const shaft = `M${from.x} ${from.y}L${to.x} ${to.y}`;
  const path = isTruncated ? shaft : `${shaft}M${getHeadCorner(0.55)}L${to.x} ${to.y}L${getHeadCorner(-0.55)}`;
  return (
    <G
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
      strokeDasharray={isTruncated ? [4, 8] : undefined}
    >
      {isOutlined && <Path d={path} stroke={colors.overlay} strokeWidth={strokeWidth + 3} />}
      <Path d={path} stroke={color} strokeWidth={strokeWidth} testID={testID} />
    </G>
  );
}
