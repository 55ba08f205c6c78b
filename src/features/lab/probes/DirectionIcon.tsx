import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { Arrow, termColors, useLayout } from '../../../ui';
import { offsetPoint, ORIGIN, type TermArrow } from './arrowGeometry';

const SIZE = 16;
const HALF_LENGTH = 6.5;
/** An arrow with a smaller share of its magnitude in the screen's plane is seen end-on, and drawn as a ring. */
const MIN_VISIBLE_SHARE = 0.15;

function Direction({ arrow: { key, vector, magnitude } }: { readonly arrow: TermArrow }): ReactElement {
  const length = Math.hypot(vector.x, vector.y);
  const color = termColors[key];
  if (length < MIN_VISIBLE_SHARE * magnitude) return <Circle r={3} fill="none" stroke={color} strokeWidth={1.5} />;
  return (
    <Arrow
      from={offsetPoint(ORIGIN, vector, -HALF_LENGTH / length)}
      to={offsetPoint(ORIGIN, vector, HALF_LENGTH / length)}
      color={color}
      strokeWidth={1.5}
    />
  );
}

/** The direction of a term on the screen. Empty without `arrow`. */
export function DirectionIcon({ arrow }: { readonly arrow: TermArrow | undefined }): ReactElement {
  const size = SIZE * useLayout().scale;
  return (
    <Svg width={size} height={size} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
      {arrow && <Direction arrow={arrow} />}
    </Svg>
  );
}
