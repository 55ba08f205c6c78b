import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { Arrow } from './Arrow';
import { colors } from './theme';

/** Shows the scale of other arrows. `length` is in points. */
export function ReferenceArrow({ length }: { readonly length: number }): ReactElement {
  return (
    <Svg width={length + 2} height={10}>
      <Arrow from={{ x: 1, y: 5 }} to={{ x: length + 1, y: 5 }} color={colors.muted} strokeWidth={1.5} />
    </Svg>
  );
}
