import type { ReactElement } from 'react';
import { Circle, Text } from 'react-native-svg';
import { useTranslation } from '../../../i18n';
import type { terms } from '../../../i18n/en';
import { Arrow, colors, getFontFamily } from '../../../ui';

/** Figures use these coordinates at every size. */
export const FIGURE_WIDTH = 320;
export const FIGURE_HEIGHT = 150;

interface Position {
  readonly x: number;
  readonly y: number;
}

interface VectorProps extends Position {
  readonly deltaX?: number;
  readonly deltaY?: number;
  /** The color of a term. Without it, the vector is a thin, neutral one. */
  readonly color?: string;
}

export function Vector({ x, y, deltaX = 0, deltaY = 0, color }: VectorProps): ReactElement {
  const to = { x: x + deltaX, y: y + deltaY };
  return <Arrow from={{ x, y }} to={to} color={color ?? colors.muted} strokeWidth={color ? 3.5 : 2} />;
}

interface LabelProps extends Position {
  readonly name: keyof typeof terms.labels;
  readonly color?: string;
  readonly textAnchor?: 'start' | 'middle' | 'end';
}

export function Label({ name, color = colors.muted, textAnchor = 'middle', ...position }: LabelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Text {...position} fill={color} fontFamily={getFontFamily(false)} fontSize={13} textAnchor={textAnchor}>
      {t(`terms.labels.${name}`)}
    </Text>
  );
}

/** A fixed point, drawn like a probe. */
export function Marker({ x, y }: Position): ReactElement {
  return <Circle cx={x} cy={y} r={6} fill={colors.background} stroke={colors.text} strokeWidth={2} />;
}
