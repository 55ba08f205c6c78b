import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { colors, radii, spacing, type TextVariant } from './theme';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

interface ToggleProps {
  readonly label: string;
  readonly description?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly disabled?: boolean;
  readonly variant?: TextVariant;
  readonly isBold?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A labelled switch. The whole row is its touch target. */
export function Toggle({
  label,
  description,
  value,
  onChange,
  disabled,
  style,
  ...textProps
}: ToggleProps): ReactElement {
  const { controlSize } = useLayout();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, { minHeight: controlSize }, style]}
    >
      <View style={styles.labels}>
        <Text {...textProps}>{label}</Text>
        {description !== undefined && (
          <Text variant="label" color={colors.muted}>
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  labels: { flex: 1 },
  track: { width: 44, padding: 3, borderRadius: radii.pill, backgroundColor: colors.track },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.muted },
  checkedThumb: { backgroundColor: colors.onAccent },
});
