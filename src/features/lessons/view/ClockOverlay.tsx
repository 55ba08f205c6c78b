import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, Text } from '../../../ui';
import { useLesson } from '../lessonContext';
import { formatQuantity } from '../quantityText';
import { useProgress } from './useProgress';

/** The simulated time, centred between two runs, above a line that fills as the experiment advances. */
export function ClockOverlay(): ReactElement {
  const { time, share } = useProgress();
  const isComparison = useLesson().runIndices.length > 1;
  return (
    <View style={styles.overlay}>
      <View style={[styles.time, isComparison && styles.centered]}>
        <Text testID="simulated-time" variant="caption" isNumeric maxFontScale={1.2}>
          {formatQuantity([time, 'time'])}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${100 * share}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  time: {
    alignSelf: 'flex-start',
    margin: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  centered: { alignSelf: 'center' },
  track: { height: 2, backgroundColor: colors.border },
  fill: { height: '100%', backgroundColor: colors.muted },
});
