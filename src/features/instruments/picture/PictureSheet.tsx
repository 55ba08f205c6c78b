import { useRef, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewInstance } from 'react-native';
import type { ViewRectangle } from '../../../model/projection';
import { colors } from '../../../ui';
import { Legends } from '../../lab/bars/Legends';
import { StatusStrip } from '../../lab/bars/StatusStrip';
import { ProbeOverlay } from '../../lab/probes/ProbeOverlay';

export interface PictureSheetProps {
  /** The water within `bounds`. Its size is in pixels. */
  readonly source: { readonly uri: string; readonly width: number; readonly height: number };
  readonly bounds: ViewRectangle;
  readonly onReady: (sheet: ViewInstance) => void;
  readonly onError: (error: unknown) => void;
}

/** Lays the Lab's own status, legends and probes over a picture of the water, off the screen. */
export function PictureSheet({ source, bounds, onReady, onError }: PictureSheetProps): ReactElement {
  const sheetRef = useRef<ViewInstance>(null);
  const { x, y, width, height } = bounds;
  // A browser's capture resamples an image to its layout size, so it is laid out in pixels and scaled down.
  const imageStyle = { transformOrigin: 'top left', transform: [{ scale: width / source.width }] };
  return (
    <View aria-hidden style={styles.offscreen}>
      <View ref={sheetRef} collapsable={false} style={{ width }}>
        <View style={styles.background} />
        <StatusStrip />
        <Legends />
        <View style={[styles.tank, { height }]}>
          <Image
            testID="picture-water"
            source={source}
            fadeDuration={0}
            style={[styles.layer, imageStyle]}
            onLoad={() => requestAnimationFrame(() => sheetRef.current && onReady(sheetRef.current))}
            onError={({ nativeEvent }) => onError(nativeEvent.error)}
          />
          <View style={[styles.layer, { left: -x, top: -y, right: 0, bottom: 0 }]}>
            <ProbeOverlay />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', left: -100_000, bottom: 0, pointerEvents: 'none' },
  // Also fills the pixels that a capture adds when it rounds the size up.
  background: { position: 'absolute', inset: -1, backgroundColor: colors.background },
  tank: { overflow: 'hidden' },
  layer: { position: 'absolute' },
});
