import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { useProgressActions } from '../../state/progressStore';
import { Button, Card, colors, showToast, spacing, Text } from '../../ui';
import { ConfirmDialog } from '../shell/ConfirmDialog';

export function ResetProgress(): ReactElement {
  const { t } = useTranslation();
  const { resetProgress } = useProgressActions();
  const [isConfirming, setIsConfirming] = useState(false);
  async function confirmReset(): Promise<void> {
    if (await resetProgress()) showToast(t('settings.reset.done'), { kind: 'success' });
  }
  return (
    <Card style={styles.card}>
      <Text variant="label" color={colors.muted} style={styles.description}>
        {t('settings.reset.description')}
      </Text>
      <Button
        icon={RotateCcw}
        label={t('settings.reset.button')}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.reset.confirmTitle')}
          message={t('settings.reset.confirmMessage')}
          confirmLabel={t('settings.reset.confirm')}
          onConfirm={() => void confirmReset()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  description: { flexGrow: 1, flexBasis: 220 },
  button: { flexShrink: 1 },
});
