import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { colors, radii, spacing } from './theme';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

interface RadioCardProps {
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly children: ReactNode;
}

/** One of several choices whose text needs a whole row. */
export function RadioCard({ isSelected, onPress, children }: RadioCardProps): ReactElement {
  const { controlSize } = useLayout();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { minHeight: controlSize + spacing.lg }, isSelected && styles.selected]}
    >
      <Icon icon={isSelected ? CircleDot : Circle} color={isSelected ? colors.accent : colors.muted} />
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  content: { flex: 1 },
});
