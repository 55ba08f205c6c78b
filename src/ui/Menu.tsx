import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clampNumber } from '../model/vector';
import { Backdrop } from './Backdrop';
import { Button, IconButton, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

type MenuProps<Value> = Pick<ButtonProps, 'variant' | 'style'> & {
  /** The accessible name of the button and of the list. */
  readonly label: string;
  /** The button's text or icon. */
  readonly trigger: string | IconComponent;
  readonly options: readonly (Option<Value> & { readonly description?: string })[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
};

/** A button that opens a list of choices below or above itself, wherever more height is free. */
export function Menu<Value extends string>({
  label,
  trigger,
  options,
  value,
  onChange,
  ...props
}: MenuProps<Value>): ReactElement {
  const layout = useLayout();
  const topInset = useSafeAreaInsets().top;
  const buttonRef = useRef<ComponentRef<typeof View>>(null);
  const [anchor, setAnchor] = useState<{ centerX: number; top: number; bottom: number } | null>(null);
  const closeMenu = (): void => setAnchor(null);
  const openMenu = (): void =>
    buttonRef.current?.measure((_x, _y, width, height, pageX, pageY) =>
      setAnchor({ centerX: pageX + width / 2, top: pageY + height + spacing.sm, bottom: pageY - spacing.sm }),
    );
  const buttonProps = {
    ...props,
    ref: buttonRef,
    'aria-label': label,
    'aria-expanded': anchor !== null,
    onPress: openMenu,
  };
  const isAbove = anchor !== null && anchor.bottom > layout.height - anchor.top;
  const width = Math.min(300 * layout.scale * layout.fontScale, layout.width - 2 * spacing.md);
  return (
    <>
      {typeof trigger === 'string' ? (
        <Button label={trigger} trailingIcon={ChevronDown} isCompact {...buttonProps} />
      ) : (
        <IconButton label={label} icon={trigger} {...buttonProps} />
      )}
      {anchor && (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={closeMenu}>
          <Backdrop color="transparent" onPress={closeMenu} />
          <View
            onAccessibilityEscape={closeMenu}
            style={[
              styles.menu,
              {
                width,
                top: isAbove ? anchor.bottom : anchor.top,
                transform: [{ translateY: isAbove ? '-100%' : 0 }],
                left: clampNumber(anchor.centerX - width / 2, spacing.md, layout.width - width - spacing.md),
                maxHeight: isAbove ? anchor.bottom - topInset - spacing.sm : layout.height - anchor.top - spacing.xxl,
              },
            ]}
          >
            <ScrollView role="radiogroup" aria-label={label} contentContainerStyle={styles.list}>
              {options.map((option) => (
                <Touchable
                  key={option.value}
                  role="radio"
                  aria-label={option.label}
                  aria-checked={option.value === value}
                  accessibilityHint={option.description}
                  disabled={option.disabled}
                  onPress={() => {
                    closeMenu();
                    onChange(option.value);
                  }}
                  style={[styles.option, { minHeight: layout.controlSize }, option.value === value && styles.selected]}
                >
                  {option.icon && <Icon icon={option.icon} color={colors.accent} />}
                  <View style={styles.labels}>
                    <Text variant="label" isBold>
                      {option.label}
                    </Text>
                    {option.description !== undefined && (
                      <Text variant="caption" color={colors.muted}>
                        {option.description}
                      </Text>
                    )}
                  </View>
                  {option.value === value && <Icon icon={Check} color={colors.accent} size={18} />}
                </Touchable>
              ))}
            </ScrollView>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 12px 32px ${colors.scrim}`,
  },
  list: { padding: 6 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.accentSurface },
  labels: { flex: 1 },
});
