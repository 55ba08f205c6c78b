import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { useStorageStatus, useUserData } from '../../state/userDataContext';
import { applyOpacity, Button, Card, colors, Icon, showToast, spacing, Text } from '../../ui';

/** Names the reason while the user's data is in memory only. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const status = useStorageStatus();
  const synchronizeData = useUserData((state) => state.synchronizeData);
  if (status === 'loading' || status === 'ready') return null;

  async function retrySynchronization(): Promise<void> {
    if (!(await synchronizeData())) showToast(t('shell.writeFailure'), { kind: 'error' });
  }

  return (
    <Card testID="storage-notice" style={styles.notice}>
      <Icon icon={TriangleAlert} color={colors.warning} />
      <View style={styles.content}>
        <Text role="status" variant="label">
          {t(`shell.storage.${status}`)}
        </Text>
        {status !== 'newerVersion' && <Button label={t('shell.retry')} onPress={() => void retrySynchronization()} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, borderWidth: 1, borderColor: applyOpacity(colors.warning, 0.5) },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.md },
});
