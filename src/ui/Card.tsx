import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from './theme';
import { Touchable } from './Touchable';

interface CardProps {
  readonly children: ReactNode;
  /** Makes the whole card a button. */
  readonly onPress?: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly 'aria-label'?: string;
  readonly testID?: string;
}

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...props} />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.card, overflow: 'hidden' },
});
