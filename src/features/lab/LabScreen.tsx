import { useEffect, useRef, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { registerOpenLab } from '../../state/labStore';
import { colors, spacing, useBrowserPage, useLayout } from '../../ui';
import { InstrumentOverlay } from '../instruments/InstrumentOverlay';
import { connectRecorder } from '../instruments/recording/connectRecorder';
import { ControllerContext } from '../simulation/controllerContext';
import { SimulationView } from '../simulation/SimulationView';
import { useSimulationController } from '../simulation/useSimulationController';
import { ExperimentNote } from './bars/ExperimentNote';
import { Legends } from './bars/Legends';
import { PlaybackBar } from './bars/PlaybackBar';
import { StatusStrip } from './bars/StatusStrip';
import { ToolBar } from './bars/ToolBar';
import { TopBar } from './bars/TopBar';
import { BottomSheet } from './BottomSheet';
import { connectController } from './connectController';
import { ArrowScaleProvider } from './probes/ArrowScaleProvider';
import { ProbeAnnouncer } from './probes/ProbeAnnouncer';
import { ProbeOverlay } from './probes/ProbeOverlay';
import { SideColumn, type SideColumnHandle } from './SideColumn';
import { TankFrame } from './TankFrame';
import { useLabLayout } from './useLabLayout';
import { useLabLink } from './useLabLink';

/** Subscribes to no parameter and no readout: each part below subscribes to what it shows. */
export function LabScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const controller = useSimulationController();
  const rootRef = useBrowserPage(t('lab.title'));
  const sideColumnRef = useRef<SideColumnHandle>(null);
  const hasSideColumn = useLabLayout().sideColumnWidth > 0;
  const [screenHeight, setScreenHeight] = useState(useLayout().height);
  useLabLink();
  useEffect(() => connectController(controller), [controller]);
  useEffect(() => connectRecorder(controller), [controller]);
  useEffect(() => registerOpenLab(), []);
  return (
    <ControllerContext value={controller}>
      <ArrowScaleProvider>
        <View
          ref={rootRef}
          role="main"
          aria-label={t('lab.title')}
          style={styles.screen}
          onLayout={({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height || screenHeight)}
        >
          <View style={styles.fill}>
            <SimulationView
              controller={controller}
              interaction="tools"
              accessibilityLabel={t('lab.view')}
              style={StyleSheet.absoluteFill}
            >
              <InstrumentOverlay />
              <ProbeOverlay />
            </SimulationView>
            <KeyboardAvoidingView behavior="padding" style={[styles.bars, { paddingTop: insets.top }]}>
              <TopBar />
              <StatusStrip />
              <Legends />
              <TankFrame />
              <ExperimentNote />
              {hasSideColumn ? (
                <View style={[styles.wideFooter, { paddingBottom: insets.bottom + spacing.xs }]}>
                  <ToolBar />
                  <PlaybackBar
                    style={styles.playback}
                    onPressControls={() => sideColumnRef.current?.scrollToControls()}
                  />
                </View>
              ) : (
                <BottomSheet screenHeight={screenHeight} />
              )}
            </KeyboardAvoidingView>
          </View>
          {hasSideColumn && <SideColumn ref={sideColumnRef} />}
          <ProbeAnnouncer />
        </View>
      </ArrowScaleProvider>
    </ControllerContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background, overflow: 'hidden' },
  fill: { flex: 1 },
  bars: { flex: 1, pointerEvents: 'box-none' },
  playback: { marginBottom: spacing.sm },
  wideFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
});
