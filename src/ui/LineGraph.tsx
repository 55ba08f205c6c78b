import { line } from 'd3-shape';
import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import type { Point } from '../model/series';
import { layOutGraph, type GraphAxis, type GraphLayout } from './graphLayout';
import { Text } from './Text';
import { colors, spacing } from './theme';
import { getFontFamily } from './typefaces';
import { useLayout } from './useLayout';

export interface GraphSeries {
  /** Series with equal labels share one legend entry. */
  readonly label: string;
  readonly color: string;
  /** In the units of the axes. A non-finite point breaks the line. */
  readonly points: readonly Point[];
  /** A thin dashed line, for a theory curve. */
  readonly isDashed?: boolean;
  /** Marks each point with a dot. A point without neighbors always has one. */
  readonly hasDots?: boolean;
}

interface LineGraphProps {
  readonly xAxis: GraphAxis;
  readonly yAxis: GraphAxis;
  /** Where they overlap, a dashed series is drawn over a solid one, and an earlier over a later. */
  readonly series: readonly GraphSeries[];
  readonly accessibilityLabel: string;
  /** Of the plot with its tick labels, in points before `Layout.scale`. */
  readonly minHeight?: number;
  readonly testID?: string;
}

function formatAxisTitle({ label, unit }: GraphAxis): string {
  return unit ? `${label} (${unit})` : label;
}

function isPointFinite(point: Point): boolean {
  return point.every(Number.isFinite);
}

function Stroke({ path, series }: { readonly path: string; readonly series: GraphSeries }): ReactElement {
  const { scale } = useLayout();
  const pattern = series.isDashed
    ? { strokeWidth: 1.25 * scale, strokeDasharray: [4 * scale, 3 * scale] }
    : { strokeWidth: 3 * scale };
  return <Path d={path} fill="none" stroke={series.color} strokeLinejoin="round" {...pattern} />;
}

function Curve({ series, x, y }: GraphLayout & { readonly series: GraphSeries }): ReactElement {
  const { scale } = useLayout();
  const positions = series.points.map((point): [number, number] => [x.scale(point[0]), y.scale(point[1])]);
  const hasNeighbor = (index: number): boolean =>
    [positions[index - 1], positions[index + 1]].some((neighbor) => neighbor && isPointFinite(neighbor));
  const dots = positions.filter(
    (position, index) => isPointFinite(position) && (series.hasDots || !hasNeighbor(index)),
  );
  return (
    <>
      <Stroke path={line().defined(isPointFinite)(positions) ?? ''} series={series} />
      {dots.map(([centerX, centerY], index) => (
        <Circle key={index} cx={centerX} cy={centerY} r={3.25 * scale} fill={series.color} />
      ))}
    </>
  );
}

function Grid({ plot, x, y, fontSize }: GraphLayout & { readonly fontSize: number }): ReactElement {
  const font = { fill: colors.muted, fontSize, fontFamily: getFontFamily(false) };
  return (
    <>
      {y.ticks.map(({ value, text }) => (
        <G key={value} transform={`translate(${plot.x} ${y.scale(value)})`}>
          <Line x2={plot.width} stroke={value === 0 ? colors.track : colors.border} />
          <SvgText {...font} x={-0.6 * fontSize} y={0.35 * fontSize} textAnchor="end">
            {text}
          </SvgText>
        </G>
      ))}
      {x.ticks.map(({ value, text }) => (
        <SvgText
          key={value}
          {...font}
          x={x.scale(value)}
          y={plot.y + plot.height + 1.45 * fontSize}
          textAnchor="middle"
        >
          {text}
        </SvgText>
      ))}
    </>
  );
}

/** Fills the width of its parent, and grows into its free height. */
export function LineGraph({
  xAxis,
  yAxis,
  series,
  accessibilityLabel,
  minHeight = 115,
  testID,
}: LineGraphProps): ReactElement {
  const { scale, fontScale } = useLayout();
  const [{ width, height }, setBounds] = useState({ width: 0, height: minHeight });
  const clipId = useId();
  const size = { width, height, fontSize: 11 * scale * Math.min(fontScale, 1.3) };
  const layout = layOutGraph(
    series.flatMap(({ points }) => points),
    xAxis,
    yAxis,
    size,
  );
  const { plot } = layout;
  const margin = 4 * scale;
  const drawingOrder = [
    ...series.filter((entry) => entry.isDashed),
    ...series.filter((entry) => !entry.isDashed),
  ].reverse();
  const legendEntries = series.filter((entry) => entry === series.find(({ label }) => label === entry.label));
  return (
    <View testID={testID} accessible role="img" aria-label={accessibilityLabel} style={styles.grow}>
      <View style={styles.header}>
        <Text variant="caption" isBold style={styles.grow}>
          {formatAxisTitle(yAxis)}
        </Text>
        <View style={styles.legend}>
          {legendEntries.map((entry) => (
            <View key={entry.label} style={styles.legendEntry}>
              <Svg width={11 * scale} height={6}>
                <Stroke path={`M0 3H${11 * scale}`} series={entry} />
              </Svg>
              <Text variant="caption" color={colors.muted} isNumeric>
                {entry.label}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <View
        style={[styles.grow, { minHeight: minHeight * scale }]}
        onLayout={(event) => setBounds(event.nativeEvent.layout)}
      >
        <Svg width={width} height={height} style={styles.drawing}>
          <Defs>
            <ClipPath id={clipId}>
              <Rect
                x={plot.x - margin}
                y={plot.y - margin}
                width={plot.width + 2 * margin}
                height={plot.height + 2 * margin}
              />
            </ClipPath>
          </Defs>
          <Grid {...layout} fontSize={size.fontSize} />
          <G clipPath={`url(#${clipId})`}>
            {drawingOrder.map((entry, index) => (
              <Curve key={index} {...layout} series={entry} />
            ))}
          </G>
        </Svg>
      </View>
      <Text variant="caption" color={colors.muted} style={styles.xTitle}>
        {formatAxisTitle(xAxis)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginBottom: spacing.xs },
  grow: { flexGrow: 1 },
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  drawing: { position: 'absolute' },
  xTitle: { textAlign: 'center' },
});
