import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type LayoutRectangle, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors } from '../../ui';
import type { SimulationController } from './controllerTypes';
import { GraphicsSurface } from './GraphicsSurface';
import { useGestures, type Interaction } from './input/useGestures';
import { useWheelZoom } from './input/useWheelZoom';
import { StatusOverlay } from './StatusOverlay';
import { useDeviceServices } from './useDeviceServices';
import { useFrameLoop } from './useFrameLoop';
import { useGraphicsContext } from './useGraphicsContext';

interface SimulationViewProps extends Pick<ViewProps, 'style'> {
  readonly controller: SimulationController;
  readonly interaction: Interaction;
  readonly accessibilityLabel: string;
  /** Drawn over the water. Takes no touches. */
  readonly children?: ReactNode;
}

/** Runs and shows the controller's experiment. It does not re-render per frame. */
export function SimulationView({
  controller,
  interaction,
  accessibilityLabel,
  style,
  children,
}: SimulationViewProps): ReactElement {
  const isFocused = useIsFocused();
  const graphics = useGraphicsContext(controller);
  useFrameLoop(controller, graphics, isFocused);
  useDeviceServices(controller, isFocused);
  const gesture = useGestures(controller.pointer, interaction);
  const wheelRef = useWheelZoom(controller.pointer, interaction);

  // The size passes through an effect so that the redraw follows the effect in which GLView clears its resized canvas.
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  useEffect(() => {
    if (layout) controller.setViewSize({ width: layout.width, height: layout.height, pixelRatio: PixelRatio.get() });
  }, [controller, layout]);

  return (
    <View ref={wheelRef} testID="simulation-view" style={[styles.view, style]}>
      <GestureDetector gesture={gesture} touchAction={interaction === 'tools' ? 'none' : 'pan-y'}>
        <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill}>
          <GraphicsSurface
            key={graphics.surfaceKey}
            onContextCreate={graphics.handleContextCreate}
            onFailure={graphics.handleFailure}
            onLayout={(event) => setLayout(event.nativeEvent.layout)}
          />
        </View>
      </GestureDetector>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</View>
      <StatusOverlay controller={controller} onRetry={graphics.replaceSurface} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { overflow: 'hidden', backgroundColor: colors.background },
  overlay: { pointerEvents: 'none' },
});
