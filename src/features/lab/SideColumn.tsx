import { useEffect, useImperativeHandle, useRef, type ComponentRef, type ReactElement, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../ui';
import { InstrumentPanel } from '../instruments/InstrumentPanel';
import { useAreInstrumentsOpen } from '../instruments/instrumentStore';
import { InstrumentTabs } from '../instruments/InstrumentTabs';
import { Controls } from './controls/Controls';
import { ProbePanel } from './probes/ProbePanel';
import { useLabLayout } from './useLabLayout';

export interface SideColumnHandle {
  readonly scrollToControls: () => void;
}

/** The wide layout: the live values or the instruments above the controls. */
export function SideColumn({ ref }: { readonly ref: Ref<SideColumnHandle> }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const width = useLabLayout().sideColumnWidth;
  const section = { paddingHorizontal: 0.04 * width, paddingVertical: spacing.md };
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const panelHeight = useRef(0);
  const areInstrumentsOpen = useAreInstrumentsOpen();
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [areInstrumentsOpen]);
  useImperativeHandle(ref, () => ({
    scrollToControls: () => scrollRef.current?.scrollTo({ y: panelHeight.current, animated: !isMotionReduced }),
  }));
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.column, { width, paddingTop: top }]}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: bottom }}>
        <View
          style={[section, styles.panel]}
          onLayout={(event) => (panelHeight.current = event.nativeEvent.layout.height)}
        >
          {areInstrumentsOpen && <InstrumentTabs />}
          {areInstrumentsOpen ? <InstrumentPanel /> : <ProbePanel />}
        </View>
        <View style={section}>
          <Controls />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: { borderLeftWidth: 1, borderColor: colors.border },
  panel: { borderBottomWidth: 1, borderColor: colors.border },
});
