import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, Icon, radii, spacing, Text, useLayout, type IconComponent } from '../../ui';

interface MessageProps {
  readonly icon: IconComponent;
  readonly text: string;
  /** The controls that lead on from here. */
  readonly children: ReactNode;
}

/** Fills a screen that has no content to show. */
export function Message({ icon, text, children }: MessageProps): ReactElement {
  const { scale } = useLayout();
  return (
    <View style={[styles.message, { maxWidth: 420 * scale }]}>
      <View style={styles.icon}>
        <Icon icon={icon} color={colors.accent} size={32} />
      </View>
      <Text style={styles.text}>{text}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingBottom: 2 * spacing.xxl,
  },
  icon: { padding: spacing.xl, borderRadius: radii.pill, backgroundColor: colors.card },
  text: { textAlign: 'center' },
});
