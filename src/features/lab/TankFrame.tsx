import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ViewRectangle } from '../../model/projection';
import { spacing, useToastAnchor } from '../../ui';
import { useController } from '../simulation/controllerContext';
import { RealTimeFactor } from './bars/StatusStrip';
import { ToolHint } from './bars/ToolHint';
import { useLabLayout, useRailWidth } from './useLabLayout';

const REFRAME_DURATION_MS = 250;
/** In a lower frame, a toast below the real-time factor would cover the buttons beside the tank. In points. */
const MIN_TOAST_MARGIN_HEIGHT = 190;

function interpolateRectangle(from: ViewRectangle, to: ViewRectangle, progress: number): ViewRectangle {
  const interpolateKey = (key: keyof ViewRectangle): number => from[key] + progress * (to[key] - from[key]);
  return {
    x: interpolateKey('x'),
    y: interpolateKey('y'),
    width: interpolateKey('width'),
    height: interpolateKey('height'),
  };
}

/** Fills the space that the bars and panels leave, and moves the tank into it. Its parent must coincide with the view. */
export function TankFrame(): ReactElement {
  const controller = useController();
  const isMotionReduced = useReducedMotion();
  const [targetFrame, setTargetFrame] = useState<ViewRectangle | null>(null);
  const currentFrame = useRef<ViewRectangle | null>(null);
  const railWidth = useRailWidth();
  const toastMargin = (targetFrame?.height ?? 0) < MIN_TOAST_MARGIN_HEIGHT ? 0 : spacing.xl;
  useToastAnchor('top', (targetFrame?.y ?? 0) + toastMargin, useLabLayout().sideColumnWidth + railWidth);

  useEffect(() => {
    if (!targetFrame) return;
    const startFrame = currentFrame.current;
    const applyFrame = (frame: ViewRectangle): void => {
      currentFrame.current = frame;
      controller.setFrames([frame]);
    };
    if (!startFrame || isMotionReduced) return applyFrame(targetFrame);
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => applyFrame(interpolateRectangle(startFrame, targetFrame, value)));
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: REFRAME_DURATION_MS,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [controller, isMotionReduced, targetFrame]);

  return (
    <View
      testID="tank-frame"
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen reports a size of 0.
        if (layout.width > 0) setTargetFrame({ x: layout.x, y: layout.y, width: layout.width, height: layout.height });
      }}
    >
      <View style={styles.notes}>
        <RealTimeFactor />
        <ToolHint />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: spacing.sm, marginBottom: spacing.xs, pointerEvents: 'box-none' },
  notes: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'none' },
});
