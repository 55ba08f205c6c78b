import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../i18n';
import { clampNumber } from '../../../model/vector';
import { Card, colors, radii, spacing, Text, useLayout } from '../../../ui';
import type { GraphAxis } from '../../../ui/graphLayout';
import { LineGraph, type GraphSeries } from '../../../ui/LineGraph';
import { useLabLayout } from '../../lab/useLabLayout';
import type { QuantityKey } from '../instrumentStore';
import { createValueAxis } from './graphSeries';

const MIN_PLOT_HEIGHT = 60;
/** A narrower panel shows only the unit beside the legend; the menu above names the quantity. In points. */
const MIN_TITLE_WIDTH = 380;

interface GraphCardProps {
  readonly quantityKey: QuantityKey;
  readonly xAxis: GraphAxis;
  readonly series: readonly GraphSeries[];
  /** Replaces the graph. */
  readonly message?: string;
}

export function GraphCard({ quantityKey, xAxis, series, message }: GraphCardProps): ReactElement {
  const { t } = useTranslation();
  const { height, isWide, fontScale } = useLayout();
  const minHeight = clampNumber(Math.round((isWide ? 0.34 : 0.21) * height), 130, 420);
  const yAxis = createValueAxis(quantityKey);
  const hasTitle = useLabLayout().panelWidth >= MIN_TITLE_WIDTH;
  const legend = [...new Set(series.map(({ label }) => label))].join(', ');
  return (
    <Card style={[styles.card, { minHeight }]}>
      {message === undefined ? (
        <LineGraph
          testID="instrument-graph"
          accessibilityLabel={t('instruments.graphLabel', { y: yAxis.label, unit: yAxis.unit, x: xAxis.label, legend })}
          xAxis={xAxis}
          yAxis={hasTitle ? yAxis : { ...yAxis, label: yAxis.unit, unit: '' }}
          series={series}
          minHeight={MIN_PLOT_HEIGHT * fontScale}
        />
      ) : (
        <Text variant="label" color={colors.muted} style={styles.message}>
          {message}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', padding: 10, paddingBottom: spacing.xs, borderRadius: radii.md },
  message: { paddingHorizontal: spacing.xl, textAlign: 'center' },
});
