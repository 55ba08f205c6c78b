import { useMemo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { colors, radii } from './theme';

/** The light margin that scanners need, in modules. */
const QUIET_ZONE = 4;

interface QrCodeProps {
  readonly text: string;
  /** In points. The code shrinks to a whole number of pixels per module. */
  readonly maxSize: number;
  readonly accessibilityLabel: string;
}

export function QrCode({ text, maxSize, accessibilityLabel }: QrCodeProps): ReactElement {
  const { data, size: moduleCount } = useMemo(() => encode(text, { border: QUIET_ZONE, boostEcc: true }), [text]);
  const path = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  const size = (Math.floor((maxSize * PixelRatio.get()) / moduleCount) * moduleCount) / PixelRatio.get();
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.code}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: radii.sm, backgroundColor: colors.text },
});
