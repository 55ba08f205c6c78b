import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { toDegrees, toRadians } from '../../../model/rotation';
import { Arrow, useLayout } from '../../../ui';
import { useReadout } from '../../simulation/controllerContext';
import type { MeasurementSelector } from '../memoizeByMeasurement';
import { offsetPoint, ORIGIN, type TermArrow } from './arrowGeometry';

const SIZE = 16;
const HALF_LENGTH = 6.5;
/** An arrow with a smaller share of its magnitude in the screen's plane is seen end-on, and drawn as a ring. */
const MIN_VISIBLE_SHARE = 0.15;

export interface LiveTermProps {
  /** Returns undefined when the term is below the noise floor. */
  readonly selectArrow: MeasurementSelector<TermArrow | undefined>;
}

/** In whole degrees, clockwise from the screen's x axis. */
function computeAngle({ vector: { x, y }, magnitude }: TermArrow): number | 'endOn' {
  return Math.hypot(x, y) < MIN_VISIBLE_SHARE * magnitude ? 'endOn' : Math.round(toDegrees(Math.atan2(y, x)));
}

type DirectionProps = LiveTermProps & { readonly color: string };

function Direction({ selectArrow, color }: DirectionProps): ReactElement | null {
  const angle = useReadout((readouts) => {
    const arrow = selectArrow(readouts);
    return arrow && computeAngle(arrow);
  });
  if (angle === undefined) return null;
  if (angle === 'endOn') return <Circle r={3} fill="none" stroke={color} strokeWidth={1.5} />;
  const vector = { x: Math.cos(toRadians(angle)), y: Math.sin(toRadians(angle)) };
  return (
    <Arrow
      from={offsetPoint(ORIGIN, vector, -HALF_LENGTH)}
      to={offsetPoint(ORIGIN, vector, HALF_LENGTH)}
      color={color}
      strokeWidth={1.5}
    />
  );
}

/** The direction of a term on the screen. */
export function DirectionIcon(props: DirectionProps): ReactElement {
  const size = SIZE * useLayout().scale;
  return (
    <Svg width={size} height={size} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
      <Direction {...props} />
    </Svg>
  );
}
