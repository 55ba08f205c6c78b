import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Button, colors, Icon, spacing, Text, useLayout } from '../../../ui';
import { SaveSetupDialog } from '../../setups/SaveSetupDialog';
import { ReynoldsButton, ReynoldsNumber } from '../reynolds/ReynoldsButton';
import { useReynoldsRegime } from '../reynolds/useReynolds';
import { useSetupContent } from '../useSetupContent';

function CurrentSetupDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  return <SaveSetupDialog content={useSetupContent()} onClose={onClose} />;
}

/** The live Reynolds number and "Save setup". */
export function ControlsHeader(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const regime = useReynoldsRegime();
  const [isSaving, setIsSaving] = useState(false);
  return (
    <View style={styles.header}>
      <ReynoldsButton style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 * fontScale }}>
        <View style={styles.label}>
          <Text variant="caption" color={colors.muted}>
            {t('lab.reynolds.title')}
          </Text>
          <Icon icon={Info} color={colors.accent} size={14} />
        </View>
        <ReynoldsNumber variant="title" />
      </ReynoldsButton>
      <Button
        label={t('lab.controls.saveSetup')}
        onPress={() => {
          // Commits a value that is still being typed.
          Keyboard.dismiss();
          setIsSaving(true);
        }}
      />
      <Text variant="caption" color={colors.muted} maxFontScale={1.3} style={styles.note}>
        {regime ? t(`lab.reynolds.notes.${regime}`) : ' '}
      </Text>
      {isSaving && <CurrentSetupDialog onClose={() => setIsSaving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  note: { width: '100%' },
});
