import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, colors, radii, spacing } from './theme';
import { Touchable } from './Touchable';

interface CardProps {
  readonly children: ReactNode;
  /** Makes the whole card a button. */
  readonly onPress?: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly 'aria-label'?: string;
  readonly testID?: string;
}

export function Card({ children, style, ...props }: CardProps): ReactElement {
  if (!props.onPress)
    return (
      <View style={[styles.card, style]} {...props}>
        {children}
      </View>
    );
  if (props['aria-label'] === undefined)
    return (
      <Touchable style={[styles.card, styles.button, style]} {...props}>
        {children}
      </Touchable>
    );
  // The text is not the button's content: it would count as a label that differs from the name.
  return (
    <View style={[styles.card, style]}>
      {children}
      <Touchable style={[StyleSheet.absoluteFill, styles.overlay]} activeStyle={styles.activeOverlay} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.card, overflow: 'hidden' },
  // A picture would cover a focus ring inside the card.
  button: { outlineOffset: 0 },
  overlay: { borderRadius: radii.lg },
  activeOverlay: { backgroundColor: applyOpacity(colors.accent, 0.12) },
});
