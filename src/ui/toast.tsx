import { useFocusEffect } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { toast, Toaster } from 'sonner-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';
import { useLayout } from './useLayout';

const KINDS = {
  info: { icon: Info, color: colors.accent },
  success: { icon: CircleCheck, color: colors.success },
  error: { icon: CircleAlert, color: colors.danger },
} as const;
const DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;
/** In a lower window, the area without controls has room for small text only. In points. */
const MIN_REGULAR_HEIGHT = 620;
/** Reanimated runs only its predefined animations in a browser. */
const ANIMATION = { enter: FadeIn, exit: FadeOut };

interface ToastOptions {
  readonly kind?: keyof typeof KINDS;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

type ToastEdge = 'top' | 'bottom';

interface ToastState {
  readonly edge: ToastEdge;
  readonly offset: number;
  readonly rightInset: number;
  readonly height: number;
}

const useToastStore = create<ToastState>(() => ({ edge: 'bottom', offset: 0, rightInset: 0, height: 0 }));

/** Positions toasts `offset` points from `edge` while the calling screen has focus, in an area without controls. */
export function useToastAnchor(edge: ToastEdge, offset: number, rightInset = 0): void {
  useFocusEffect(useCallback(() => useToastStore.setState({ edge, offset, rightInset }), [edge, offset, rightInset]));
}

/** The height of the visible toast in points, or 0. */
export function useToastHeight(): number {
  return useToastStore((state) => state.height);
}

function ToastCard({ message, kind = 'info', action }: ToastOptions & { readonly message: string }): ReactElement {
  const { scale, height } = useLayout();
  const isCompact = height < MIN_REGULAR_HEIGHT;
  useEffect(() => () => useToastStore.setState({ height: 0 }), []);
  return (
    <View
      style={styles.container}
      onLayout={(event) => useToastStore.setState({ height: event.nativeEvent.layout.height })}
    >
      <View role="alert" style={[styles.card, { maxWidth: 460 * scale }]}>
        {!(isCompact && action) && <Icon {...KINDS[kind]} />}
        <Text variant={isCompact ? 'caption' : 'label'} maxFontScale={isCompact ? 1.2 : 1.4} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="selected"
            isCompact
            onPress={() => {
              toast.dismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

/** Replaces the visible toast. */
export function showToast(message: string, options: ToastOptions = {}): void {
  toast.custom(<ToastCard message={message} {...options} />, {
    id: 'toast',
    duration: options.action ? ACTION_DURATION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Mount once, after the navigator, inside the gesture and safe area providers. */
export function ToastHost(): ReactElement {
  const { edge, offset, rightInset } = useToastStore();
  const { width } = useLayout();
  return (
    <Toaster
      theme="dark"
      position={`${edge}-center`}
      offset={offset}
      visibleToasts={1}
      animation={ANIMATION}
      swipeToDismissDirection="left"
      positionerStyle={{ width: width - rightInset }}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.control,
  },
  message: { flexShrink: 1 },
});
