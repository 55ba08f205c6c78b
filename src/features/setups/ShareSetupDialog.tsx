import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import type { SetupContent } from '../../model/savedSetup';
import { formatSharedLink } from '../../model/sharedLink';
import { clampNumber } from '../../model/vector';
import { useServices } from '../../services/services';
import { Button, colors, Dialog, Icon, radii, spacing, Text, useLayout } from '../../ui';
import { QrCode } from '../../ui/QrCode';

const STATUS_COLORS = { ready: colors.muted, copied: colors.success, failed: colors.danger } as const;
type Status = keyof typeof STATUS_COLORS;

/** What the rest of the dialog takes, in points. */
const RESERVED_SIZE = { width: 74, height: 340 };

interface ShareSetupDialogProps {
  readonly content: SetupContent;
  readonly onClose: () => void;
}

/** Shows `content` as a QR code and a link. Open while mounted. */
export function ShareSetupDialog({ content, onClose }: ShareSetupDialogProps): ReactElement {
  const { t } = useTranslation();
  const { width, height, scale } = useLayout();
  const { sharing, labUrl } = useServices();
  const [status, setStatus] = useState<Status>('ready');
  const link = formatSharedLink(labUrl, content);

  // A toast would lie behind the dialog.
  async function reportStatus(result: Promise<Status>): Promise<void> {
    const nextStatus = await result.catch((): Status => 'failed');
    setStatus(nextStatus);
    if (nextStatus !== 'ready') AccessibilityInfo.announceForAccessibility(t(`links.statuses.${nextStatus}`));
  }
  const copyLink = (): void => void reportStatus(sharing.copyText(link).then(() => 'copied'));
  const sendLink = (): void =>
    void reportStatus(sharing.shareText(link).then((target) => (target === 'clipboard' ? 'copied' : 'ready')));

  const actions = (
    <>
      <Button isCompact label={t('common.close')} onPress={onClose} style={styles.action} />
      <Button isCompact label={t('links.copy')} onPress={copyLink} style={styles.action} />
      <Button isCompact variant="primary" label={t('links.send')} onPress={sendLink} style={styles.action} />
    </>
  );
  return (
    <Dialog title={t('links.share')} actions={actions} onClose={onClose}>
      <QrCode
        text={link}
        maxSize={clampNumber(Math.min(width - RESERVED_SIZE.width, height - RESERVED_SIZE.height), 200, 356 * scale)}
        accessibilityLabel={t('links.qrCode')}
      />
      <View style={styles.status}>
        {status === 'copied' && <Icon icon={Check} color={colors.success} size={16} />}
        <Text role="status" variant="label" color={STATUS_COLORS[status]} style={styles.statusText}>
          {t(`links.statuses.${status}`)}
        </Text>
      </View>
      <Text testID="shared-link" selectable variant="caption" color={colors.muted} style={styles.link}>
        {link}
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  statusText: { flexShrink: 1, textAlign: 'center' },
  link: { padding: spacing.sm, borderRadius: radii.sm, backgroundColor: colors.background, overflow: 'hidden' },
});
