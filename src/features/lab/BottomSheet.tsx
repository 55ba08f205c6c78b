import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clampNumber } from '../../model/vector';
import { setDrawerOpen, useLabStore } from '../../state/labStore';
import { colors, FormScrollView, radii, spacing, useLayout } from '../../ui';
import { InstrumentPanel } from '../instruments/InstrumentPanel';
import { useInstrumentStore } from '../instruments/instrumentStore';
import { InstrumentTabs } from '../instruments/InstrumentTabs';
import { useControl, useController } from '../simulation/controllerContext';
import { PlaybackBar } from './bars/PlaybackBar';
import { ToolBar } from './bars/ToolBar';
import { Controls } from './controls/Controls';
import { ProbePanel } from './probes/ProbePanel';
import { useBackToCloseSheet } from './useBackToCloseSheet';
import { useLabLayout } from './useLabLayout';

/** Shares of the screen's height. */
const MAX_PANEL_SHARE = 0.425;
const MAX_DRAWER_SHARE = 0.47;
const MAX_INSTRUMENT_SHARE = 0.39;
/** The content keeps this share even where large text leaves the tank less than MIN_TANK_HEIGHT. */
const MIN_CONTENT_SHARE = 0.3;
/** Points. */
const MAX_CONTENT_WIDTH = 620;
const MIN_TANK_HEIGHT = 156;

interface BottomSheetProps {
  /** The screen's laid-out height. A browser's window height would shrink while the on-screen keyboard is open. */
  readonly screenHeight: number;
}

/** The narrow layout: the tools, the drawer, the instruments or the live values, and the playback bar. */
export function BottomSheet({ screenHeight }: BottomSheetProps): ReactElement {
  const { fontScale, controlSize } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const tankTop = useControl(({ frames }) => frames[0]?.y ?? 0);
  const playbackHeight = controlSize + 2 * spacing.sm + bottom;
  const freeHeight = screenHeight - tankTop - MIN_TANK_HEIGHT - spacing.xs - playbackHeight;
  const getMaxHeight = (maxShare: number, tabsHeight = 0): number =>
    clampNumber(freeHeight - tabsHeight, MIN_CONTENT_SHARE * screenHeight, maxShare * screenHeight);
  // The height is fixed, so that a changing reading never moves the tank.
  const panelHeight = Math.min(
    useLabLayout().panel.sheetHeight * Math.max(1, fontScale),
    getMaxHeight(MAX_PANEL_SHARE),
  );
  const { controls } = useController();
  const isDrawerOpen = useLabStore((state) => state.isDrawerOpen);
  const instrumentTab = useInstrumentStore(({ isOpen, tab }) => (isOpen ? tab : null));
  const hasProbes = useControl(({ probes }) => probes.length > 0);
  useBackToCloseSheet();
  useEffect(
    () =>
      controls.subscribe(({ probes }, previous) => {
        if (probes.length > previous.probes.length) setDrawerOpen(false);
      }),
    [controls],
  );
  return (
    <>
      {!isDrawerOpen && <ToolBar />}
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        {isDrawerOpen && (
          <FormScrollView
            style={[styles.scrollArea, { maxHeight: getMaxHeight(MAX_DRAWER_SHARE) }]}
            contentContainerStyle={styles.content}
          >
            <Controls />
          </FormScrollView>
        )}
        {!isDrawerOpen && instrumentTab && (
          <>
            <FormScrollView
              key={instrumentTab}
              style={[styles.scrollArea, { maxHeight: getMaxHeight(MAX_INSTRUMENT_SHARE, controlSize - spacing.sm) }]}
              contentContainerStyle={styles.content}
            >
              <InstrumentPanel />
            </FormScrollView>
            <InstrumentTabs style={[styles.content, styles.tabs]} />
          </>
        )}
        {!isDrawerOpen && !instrumentTab && hasProbes && (
          <ScrollView style={[styles.scrollArea, { height: panelHeight }]} contentContainerStyle={styles.content}>
            <ProbePanel />
          </ScrollView>
        )}
        <PlaybackBar
          style={[styles.content, styles.playback]}
          isDrawerOpen={isDrawerOpen}
          onPressControls={() => setDrawerOpen(!isDrawerOpen)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
    overflow: 'hidden',
  },
  scrollArea: { flexGrow: 0, borderBottomWidth: 1, borderColor: colors.card },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  tabs: { paddingVertical: 0, marginBottom: -spacing.sm, zIndex: 1 },
  playback: { paddingVertical: spacing.sm },
});
