import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useTranslation } from '../../../i18n';
import { Arrow, colors, radii, termColors, Text } from '../../../ui';
import { useReadout } from '../../simulation/controllerContext';
import { offsetPoint } from './arrowGeometry';
import { layOutSum } from './sumLayout';
import type { ArrowSelector } from './useProbeArrows';

/** Each force is moved this many stroke widths to its own side, so that opposite forces do not hide each other. */
const SIDE_OFFSET = 1.8;

/** Points that the title takes from the drawing. */
const TITLE_HEIGHT = 12;

interface SumDiagramProps {
  readonly selectArrows: ArrowSelector;
  readonly width: number;
  readonly height: number;
}

function SumArrows({ selectArrows, width, height }: SumDiagramProps): ReactElement[] {
  const arrows = useReadout(selectArrows);
  const strokeWidth = Math.min(height / 54, 3.4);
  const margin = 12 + 6 * strokeWidth;
  return layOutSum(arrows, width - margin, height - margin - TITLE_HEIGHT).map(({ key, from, to }) => {
    const normal = { x: from.y - to.y, y: to.x - from.x };
    const factor = key === 'dudt' ? 0 : (SIDE_OFFSET * strokeWidth) / Math.hypot(normal.x, normal.y);
    return (
      <Arrow
        key={key}
        from={offsetPoint(from, normal, factor)}
        to={offsetPoint(to, normal, factor)}
        color={termColors[key]}
        strokeWidth={strokeWidth}
      />
    );
  });
}

export function SumDiagram({ selectArrows, width, height }: SumDiagramProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('lab.probe.sum')} style={styles.diagram}>
      <Text variant="caption" color={colors.muted} maxFontScale={1.2} style={styles.title}>
        {t('lab.probe.sumTitle')}
      </Text>
      <Svg width={width} height={height} viewBox={`${-width / 2} ${-(height + TITLE_HEIGHT) / 2} ${width} ${height}`}>
        <SumArrows selectArrows={selectArrows} width={width} height={height} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { position: 'absolute', left: 6, top: 4 },
  diagram: { justifyContent: 'center', borderRadius: radii.md, backgroundColor: colors.card },
});
