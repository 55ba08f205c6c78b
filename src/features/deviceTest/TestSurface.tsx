import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { AppState, PixelRatio, StyleSheet, View } from 'react-native';
import { createEngine } from '../../engine/runtime/createEngine';
import { getRendererName } from '../../engine/gpu/device';
import { useTranslation } from '../../i18n';
import type { ViewContext } from '../../services/graphics';
import { useServices } from '../../services/services';
import { useSettings } from '../../state/settingsStore';
import { colors, radii, useLayout } from '../../ui';
import { isInBackground } from '../simulation/appState';
import { GraphicsSurface } from '../simulation/GraphicsSurface';
import { runDeviceTest, type TestListener } from './runDeviceTest';
import { EMPTY_RESULTS } from './testResults';
import { TestSession } from './testSession';

/** Of the window's height. */
const HEIGHT_SHARE = 0.26;

export interface TestSurfaceProps extends TestListener {
  /** Hides the surface, which is black until its first frame. */
  readonly isCovered: boolean;
  readonly onFinish: () => void;
  readonly onFailure: (error: unknown) => void;
}

/** Runs the test while it is mounted, and shows the water under test. A new context restarts the test. */
export function TestSurface({ isCovered, onProgress, onResults, onFinish, onFailure }: TestSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const { clock, keepAwake } = useServices();
  const isKeepAwakeEnabled = useSettings().keepAwake;
  const height = Math.round(HEIGHT_SHARE * useLayout().height);
  const [gl, setGl] = useState<ViewContext | null>(null);
  const size = useRef({ width: 0, height: 0 });

  const runTest = useEffectEvent(async (context: ViewContext, session: TestSession) => {
    try {
      await session.waitForFrame();
      const rendererName = getRendererName(context);
      onResults({ ...EMPTY_RESULTS, rendererName });
      await runDeviceTest(session, {
        onProgress,
        onResults: (results) => onResults({ ...results, rendererName }),
      });
      onFinish();
    } catch (error) {
      onFailure(error);
    }
  });

  useEffect(() => {
    if (!gl) return;
    const session = new TestSession({
      clock,
      createEngine: (gridSize) => createEngine(gl, gridSize),
      getViewSize: () => ({ ...size.current, pixelRatio: PixelRatio.get() }),
      isSuspended: () => isInBackground(AppState.currentState),
    });
    void runTest(gl, session);
    return () => session.dispose();
  }, [gl, clock]);

  useEffect(() => (isKeepAwakeEnabled ? keepAwake.acquireLock() : undefined), [isKeepAwakeEnabled, keepAwake]);

  return (
    <View accessible role="img" aria-label={t('deviceTest.preview')} style={[styles.frame, { height }]}>
      <GraphicsSurface
        onContextCreate={setGl}
        onFailure={onFailure}
        onLayout={(event) => (size.current = event.nativeEvent.layout)}
      />
      {isCovered && <View style={[StyleSheet.absoluteFill, styles.cover]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.lg, overflow: 'hidden' },
  cover: { backgroundColor: colors.background },
});
