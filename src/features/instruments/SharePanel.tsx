import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Button, colors, spacing, Text, useLayout } from '../../ui';
import { useSetupContent } from '../lab/useSetupContent';
import { ShareSetupDialog } from '../setups/ShareSetupDialog';
import { ExportHistoryButton } from './csv/ExportCsvButton';
import { ExportPictureButton } from './picture/ExportPictureButton';

function CurrentSetupDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  return <ShareSetupDialog content={useSetupContent()} onClose={onClose} />;
}

function ActionRow({ note, children }: { readonly note: string; readonly children: ReactNode }): ReactElement {
  const { scale } = useLayout();
  return (
    <View style={styles.row}>
      <View style={{ minWidth: 160 * scale }}>{children}</View>
      <Text variant="caption" color={colors.muted} style={styles.note}>
        {note}
      </Text>
    </View>
  );
}

export function SharePanel(): ReactElement {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <ActionRow note={t('instruments.shareNotes.setup')}>
        <Button icon={QrCodeIcon} label={t('links.share')} onPress={() => setIsSharing(true)} />
      </ActionRow>
      <ActionRow note={t('instruments.shareNotes.csv')}>
        <ExportHistoryButton isCompact={false} />
      </ActionRow>
      <ActionRow note={t('instruments.shareNotes.picture')}>
        <ExportPictureButton />
      </ActionRow>
      {isSharing && <CurrentSetupDialog onClose={() => setIsSharing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  note: { flexGrow: 1, flexBasis: 110 },
});
