import type { ComponentProps, ReactElement } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { getKeyboardProps } from './keyboardProps';

export type TouchableProps = Omit<ComponentProps<typeof Pressable>, 'style' | 'onPress'> & {
  readonly style?: StyleProp<ViewStyle>;
  /** Added while hovered or pressed. */
  readonly activeStyle?: ViewStyle;
  readonly onPress?: () => void;
};

/** The base of every control: a button by default, with hovered, pressed and disabled states. */
export function Touchable({ style, activeStyle, role = 'button', onPress, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        // A scroll view would clip a focus ring outside the control.
        { outlineOffset: -2 },
        style,
        (hovered || pressed) && activeStyle,
        hovered && { opacity: 0.88 },
        pressed && { opacity: 0.65 },
        props.disabled && { opacity: 0.45 },
      ]}
      {...getKeyboardProps(role, props.disabled ? undefined : onPress)}
      {...props}
    />
  );
}
