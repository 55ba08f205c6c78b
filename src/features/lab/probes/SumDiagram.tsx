import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useTranslation } from '../../../i18n';
import { Arrow, colors, radii, spacing, termColors } from '../../../ui';
import { offsetPoint, type TermArrow } from './arrowGeometry';
import { layOutSum } from './sumLayout';

/** Each force is moved this many points to its own side, so that opposite forces do not hide each other. */
const SIDE_OFFSET = 3.5;

interface SumDiagramProps {
  readonly arrows: readonly TermArrow[];
  readonly width: number;
  readonly height: number;
}

export function SumDiagram({ arrows, width, height }: SumDiagramProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('lab.probe.sum')} style={styles.diagram}>
      <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        {layOutSum(arrows, width - spacing.xl, height - spacing.xl).map(({ key, from, to }) => {
          const normal = { x: from.y - to.y, y: to.x - from.x };
          const factor = key === 'dudt' ? 0 : SIDE_OFFSET / Math.hypot(normal.x, normal.y);
          return (
            <Arrow
              key={key}
              from={offsetPoint(from, normal, factor)}
              to={offsetPoint(to, normal, factor)}
              color={termColors[key]}
              strokeWidth={height / 54}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { justifyContent: 'center', borderRadius: radii.md, backgroundColor: colors.card },
});
