import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useLayout } from './useLayout';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: colors.onAccent },
  secondary: { backgroundColor: colors.control, color: colors.text },
  selected: { backgroundColor: colors.accentSurface, color: colors.accent },
  plain: { backgroundColor: 'transparent', color: colors.muted },
  danger: { backgroundColor: colors.danger, color: colors.onAccent },
} as const;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  readonly label: string;
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: IconComponent;
  readonly trailingIcon?: IconComponent;
  /** Narrow padding and a limited text size, for a bar that cannot wrap. */
  readonly isCompact?: boolean;
};

export function Button({
  label,
  variant = 'secondary',
  icon,
  trailingIcon,
  isCompact = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = VARIANTS[variant];
  const { controlSize } = useLayout();
  return (
    <Touchable
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        { backgroundColor, minHeight: controlSize, minWidth: controlSize },
        style,
      ]}
      {...props}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="label" isBold color={color} style={styles.label} maxFontScale={isCompact ? 1.2 : undefined}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

export type IconButtonProps = Omit<ButtonProps, 'trailingIcon' | 'isCompact'> & { readonly icon: IconComponent };

/** `label` is the accessible name. */
export function IconButton({ label, icon, variant = 'secondary', style, ...props }: IconButtonProps): ReactElement {
  const { backgroundColor, color } = VARIANTS[variant];
  const { controlSize } = useLayout();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor, height: controlSize, width: controlSize }, style]}
      {...props}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  regular: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  compact: { gap: spacing.xs, paddingHorizontal: 10 },
  label: { flexShrink: 1, textAlign: 'center' },
});
