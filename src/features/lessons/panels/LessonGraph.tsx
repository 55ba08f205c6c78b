import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RUN_INDICES, type LessonAxis, type RunIndex } from '../../../content/lessons/lessonTypes';
import { useTranslation } from '../../../i18n';
import type { Point } from '../../../model/series';
import { Card, colors, spacing } from '../../../ui';
import type { GraphAxis } from '../../../ui/graphLayout';
import { LineGraph } from '../../../ui/LineGraph';
import { useReadout } from '../../simulation/controllerContext';
import { RUN_COLORS, useLesson } from '../lessonContext';
import { convertToDisplayUnit, getUnitSymbol } from '../quantityText';
import { getHistory } from '../runHistory';

function createAxis(label: string, { dimension, min, max }: LessonAxis): GraphAxis {
  const range = { min: convertToDisplayUnit(min, dimension), max: convertToDisplayUnit(max, dimension) };
  return { label, unit: getUnitSymbol(dimension), range };
}

export function LessonGraph(): ReactElement {
  const { t } = useTranslation();
  const { lesson, text } = useLesson();
  const { graph, runs } = lesson;
  const readouts = useReadout((state) => state);

  function getPoints(runIndex: RunIndex, curve: 'measureCurve' | 'computeTheoryCurve'): Point[] {
    const history = getHistory(readouts, runIndex);
    return ((history && runs[runIndex][curve]?.(history)) ?? []).map(([x, y]) => [
      convertToDisplayUnit(x, graph.x.dimension),
      convertToDisplayUnit(y, graph.y.dimension),
    ]);
  }

  const measuredSeries = RUN_INDICES.map((runIndex) => ({
    label: text.runNames[runIndex],
    color: RUN_COLORS[runIndex],
    points: getPoints(runIndex, 'measureCurve'),
    hasDots: graph.isProfile,
  }));
  const theorySeries = RUN_INDICES.filter((runIndex) => runs[runIndex].computeTheoryCurve).map((runIndex) => ({
    label: text.theoryLabel ?? t('lessons.theory'),
    color: colors.text,
    points: getPoints(runIndex, 'computeTheoryCurve'),
    isDashed: true,
  }));
  return (
    <Card style={styles.card}>
      <LineGraph
        testID="lesson-graph"
        accessibilityLabel={t('lessons.graph', text.graph)}
        xAxis={createAxis(text.graph.x, graph.x)}
        yAxis={createAxis(text.graph.y, graph.y)}
        series={[...measuredSeries, ...theorySeries]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, padding: spacing.md, paddingBottom: spacing.sm } });
