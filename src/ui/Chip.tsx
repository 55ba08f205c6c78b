import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { applyOpacity, colors, radii, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useLayout } from './useLayout';

type ChipProps = Omit<TouchableProps, 'children'> & {
  readonly label: string;
  readonly isSelected: boolean;
  /** The color while selected. */
  readonly color?: string;
};

/** One of several choices. It looks smaller than its touch target, so rows of chips need no vertical gap. */
export function Chip({ label, isSelected, color = colors.accent, style, ...props }: ChipProps): ReactElement {
  const { controlSize } = useLayout();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.target, { minHeight: controlSize, minWidth: controlSize }, style]}
      {...props}
    >
      <View style={[styles.chip, isSelected && { backgroundColor: applyOpacity(color, 0.16), borderColor: color }]}>
        <Text variant="label" color={isSelected ? color : colors.text}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.control,
  },
});
