import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, useLayout } from '../../ui';
import type { StepKey } from './steps';

/** Points, before `Layout.scale`. */
export const SIDE_COLUMN_WIDTH = 440;

interface LessonLayoutProps {
  readonly step: StepKey;
  readonly heading: ReactNode;
  readonly experiment: ReactNode;
  readonly children: ReactNode;
}

/** `experiment` keeps its position in the tree at every step and width, so that its GL context survives. */
export function LessonLayout({ step, heading, experiment, children }: LessonLayoutProps): ReactElement {
  const { isWide, scale } = useLayout();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step]);
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={isWide ? undefined : 0}
      contentContainerStyle={isWide ? styles.columns : styles.stack}
    >
      {!isWide && heading}
      <View style={isWide ? styles.mainColumn : styles.grow}>{experiment}</View>
      {isWide ? (
        <View style={{ width: SIDE_COLUMN_WIDTH * scale }}>
          <ScrollView key={step} tabIndex={0} contentContainerStyle={styles.stack}>
            {heading}
            {children}
          </ScrollView>
        </View>
      ) : (
        children
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, gap: spacing.md },
  columns: { flex: 1, flexDirection: 'row', gap: spacing.xxl },
  mainColumn: { flex: 1 },
  grow: { flexGrow: 1 },
});
