import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, Text, useLayout, type TextProps } from '../../../ui';
import { useReadout } from '../../simulation/controllerContext';
import { RUN_COLORS, useLesson } from '../lessonContext';
import { createReadoutRows, type ReadoutRow } from './readoutRows';

/** One line, so that a changing number never resizes the view above it. */
function Cell({ style, ...props }: TextProps): ReactElement {
  return (
    <Text variant="caption" isNumeric numberOfLines={1} maxFontScale={1.2} style={[styles.cell, style]} {...props} />
  );
}

/** The label lies between the values, and each value under its own tank. */
function ComparisonRow({ kind, label, texts }: ReadoutRow): ReactElement {
  const { isWide } = useLayout();
  const [mainVariant, otherVariant] = isWide ? (['display', 'body'] as const) : (['title', 'label'] as const);
  const renderValue = (index: 0 | 1): ReactElement => (
    <Cell
      testID={`lesson-${kind}`}
      variant={kind === 'value' ? mainVariant : otherVariant}
      color={kind === 'value' ? RUN_COLORS[index] : colors.text}
      style={styles.fill}
    >
      {texts[index]}
    </Cell>
  );
  return (
    <View accessible style={styles.row}>
      {renderValue(0)}
      <Cell
        variant={isWide ? 'label' : 'caption'}
        color={colors.muted}
        numberOfLines={2}
        style={isWide ? styles.wideLabel : styles.label}
      >
        {label}
      </Cell>
      {renderValue(1)}
    </View>
  );
}

function SingleReadout({ kind, label, texts }: ReadoutRow): ReactElement {
  return (
    <View accessible style={styles.fill}>
      <Cell testID={`lesson-${kind}`} variant={useLayout().isWide ? 'title' : 'label'} isBold>
        {texts[0]}
      </Cell>
      <Cell color={colors.muted} numberOfLines={2}>
        {label}
      </Cell>
    </View>
  );
}

export function ReadoutTable(): ReactElement {
  const session = useLesson();
  const rows = createReadoutRows(
    session,
    useReadout((readouts) => readouts),
  );
  const isComparison = session.runIndices.length > 1;
  const Row = isComparison ? ComparisonRow : SingleReadout;
  return (
    <View style={[styles.table, !isComparison && styles.columns]}>
      {rows.map((row) => (
        <Row key={row.label} {...row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm, paddingBottom: 10 },
  columns: { flexDirection: 'row' },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { textAlign: 'center' },
  label: { width: '28%' },
  wideLabel: { width: '24%' },
  fill: { flex: 1 },
});
