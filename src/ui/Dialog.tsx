import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './Backdrop';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';
import { useLayout } from './useLayout';

interface DialogProps {
  readonly title: string;
  readonly message?: string;
  readonly children?: ReactNode;
  /** Buttons, with the confirming one last. */
  readonly actions: ReactNode;
  /** Called for Escape and Android's back button. A tap outside does nothing, so that it cannot discard typed text. */
  readonly onClose: () => void;
}

/** Open while mounted. */
export function Dialog({ title, message, children, actions, onClose }: DialogProps): ReactElement {
  const { scale } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Backdrop color={colors.scrim} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          style={[
            styles.dialog,
            { maxWidth: 400 * scale, marginTop: top + spacing.lg, marginBottom: bottom + spacing.lg },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {message !== undefined && <Text color={colors.muted}>{message}</Text>}
            {children}
            <View style={styles.actions}>{actions}</View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  dialog: {
    width: '100%',
    flexShrink: 1,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, padding: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
