import { useImperativeHandle, useRef, type ComponentRef, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, useLayout } from '../../ui';
import { Controls } from './controls/Controls';
import { ProbePanel } from './probes/ProbePanel';

const COLUMN_WIDTH = 420;

export interface SideColumnHandle {
  readonly scrollToControls: () => void;
}

/** Points; 0 in the narrow layout. */
export function useSideColumnWidth(): number {
  const { isWide, width, scale, fontScale } = useLayout();
  return isWide ? Math.round(Math.min(COLUMN_WIDTH * scale * Math.max(1, fontScale), 0.42 * width)) : 0;
}

/** The wide layout: the live values above the controls. */
export function SideColumn({ ref }: { readonly ref: Ref<SideColumnHandle> }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const width = useSideColumnWidth();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const panelHeight = useRef(0);
  useImperativeHandle(ref, () => ({
    scrollToControls: () => scrollRef.current?.scrollTo({ y: panelHeight.current, animated: !isMotionReduced }),
  }));
  return (
    <View style={[styles.column, { width, paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
        <View
          style={[styles.section, styles.panel]}
          onLayout={(event) => (panelHeight.current = event.nativeEvent.layout.height)}
        >
          <ProbePanel />
        </View>
        <View style={styles.section}>
          <Controls />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { borderLeftWidth: 1, borderColor: colors.border },
  section: { paddingHorizontal: 20, paddingVertical: spacing.md },
  panel: { borderBottomWidth: 1, borderColor: colors.border },
});
