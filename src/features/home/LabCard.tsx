import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { openLab } from '../../state/openLab';
import { Card, colors, radii, spacing, Text, useLayout } from '../../ui';
import { Picture } from './Picture';

/** Window widths in points at the default text size. Below the first, the text does not fit beside the tank. */
const MIN_OVERLAY_WIDTH = 320;
const MIN_REGULAR_WIDTH = 360;
const MIN_LARGE_WIDTH = 600;

export function LabCard(): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale, controlSize } = useLayout();
  const isOverlay = width / fontScale >= MIN_OVERLAY_WIDTH;
  const isLarge = width / fontScale >= MIN_LARGE_WIDTH;
  const smallVariant = width / fontScale >= MIN_REGULAR_WIDTH ? 'label' : 'caption';
  return (
    <Card aria-label={t('home.lab.label')} onPress={openLab} style={styles.card}>
      <Picture name="lab" />
      <View style={[styles.content, { padding: isLarge ? spacing.xxl : spacing.lg }, isOverlay && styles.overlay]}>
        <Text variant="display">{t('home.lab.title')}</Text>
        <Text variant={isLarge ? 'body' : smallVariant} color={colors.muted}>
          {t('home.lab.description')}
        </Text>
        <View style={[styles.action, { minHeight: controlSize, paddingHorizontal: isLarge ? spacing.xxl : 20 }]}>
          <Text isBold color={colors.onAccent}>
            {t('home.lab.open')}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'flex-end', padding: 0 },
  content: { alignItems: 'flex-start', gap: spacing.xs },
  overlay: { position: 'absolute', bottom: 0, left: 0, width: '40%', paddingRight: 0 },
  action: { justifyContent: 'center', marginTop: spacing.sm, borderRadius: radii.md, backgroundColor: colors.accent },
});
