import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, IconButton } from './Button';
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
  /** A column of icons; every option must have one. */
  readonly isVertical?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isVertical = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, isVertical && styles.vertical, style]}>
      {options.map(({ value: optionValue, icon, ...option }) => {
        const isSelected = optionValue === value;
        const props = {
          ...option,
          role: 'radio',
          'aria-checked': isSelected,
          variant: isSelected ? 'selected' : 'plain',
          onPress: () => onChange(optionValue),
          style: [styles.segment, isSelected && styles.selected],
        } as const;
        return isVertical && icon ? (
          <IconButton key={optionValue} icon={icon} {...props} />
        ) : (
          <Button key={optionValue} icon={icon} isCompact {...props} />
        );
      })}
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
  vertical: { flexDirection: 'column' },
  segment: { flexGrow: 1, flexShrink: 1, borderWidth: 1, borderColor: 'transparent' },
  selected: { borderColor: colors.accent },
});
