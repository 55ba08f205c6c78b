import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { TermPageKey } from '../../../model/termPageKey';
import { radii } from '../../../ui';
import { DRAWINGS } from './drawings';
import { FIGURE_HEIGHT, FIGURE_WIDTH } from './primitives';

interface TermFigureProps {
  readonly term: TermPageKey;
  /** The text alternative. */
  readonly description: string;
}

export function TermFigure({ term, description }: TermFigureProps): ReactElement {
  return (
    <View accessible role="img" aria-label={description} style={styles.figure}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}>
        {DRAWINGS[term]}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { aspectRatio: FIGURE_WIDTH / FIGURE_HEIGHT, borderRadius: radii.sm, overflow: 'hidden' },
});
