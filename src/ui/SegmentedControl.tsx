import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { colors, radii } from './theme';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: IconComponent;
  readonly disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(({ value: optionValue, ...option }) => (
        <Button
          key={optionValue}
          role="radio"
          aria-checked={optionValue === value}
          variant={optionValue === value ? 'selected' : 'plain'}
          isCompact
          onPress={() => onChange(optionValue)}
          style={[styles.segment, optionValue === value && styles.selected]}
          {...option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
  },
  segment: { flexGrow: 1, flexShrink: 1, borderWidth: 1, borderColor: 'transparent' },
  selected: { borderColor: colors.accent },
});
