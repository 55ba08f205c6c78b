import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Button, colors, Dialog, spacing, Text } from '../../../ui';

export function ShortcutsDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const shortcuts = [
    ['play', t('lab.keys.space')],
    ['step', '.'],
    ['reset', 'R'],
    ['orbit', t('lab.keys.arrows')],
    ['zoom', '+  −'],
    ['probe', 'P'],
    ['removeProbe', t('lab.keys.delete')],
    ['help', '?'],
  ] as const;
  return (
    <Dialog
      title={t('lab.keys.title')}
      actions={<Button label={t('common.close')} onPress={onClose} />}
      onClose={onClose}
    >
      {shortcuts.map(([command, keys]) => (
        <View key={command} style={styles.row}>
          <Text variant="label" style={styles.command}>
            {t(`lab.keys.${command}`)}
          </Text>
          <Text variant="label" isBold style={styles.key}>
            {keys}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  command: { flex: 1 },
  key: {
    minWidth: 30,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.control,
    textAlign: 'center',
  },
});
