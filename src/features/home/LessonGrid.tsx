import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LessonId } from '../../model/lessonId';
import { spacing, useLayout } from '../../ui';
import { LessonCard } from './LessonCard';

/** Window widths in points at the default text size. */
const MIN_TWO_COLUMN_WIDTH = 260;
const MIN_SINGLE_ROW_WIDTH = 760;

export function LessonGrid({ lessonIds }: { readonly lessonIds: readonly LessonId[] }): ReactElement {
  const { width, fontScale } = useLayout();
  const narrowColumnCount = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  const columnCount = width / fontScale >= MIN_SINGLE_ROW_WIDTH ? lessonIds.length : narrowColumnCount;
  return (
    <View style={styles.grid}>
      {lessonIds.map((lessonId) => (
        <View key={lessonId} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <LessonCard lessonId={lessonId} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
