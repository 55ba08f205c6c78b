import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslation } from '../../i18n';
import { openLab } from '../../state/openLab';
import { Card, colors, radii, spacing, Text, useLayout } from '../../ui';

export function LabCard({ style }: { readonly style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const { controlSize } = useLayout();
  return (
    <Card aria-label={t('home.lab.label')} onPress={openLab} style={[styles.card, style]}>
      <View style={styles.content}>
        <Text variant="display">{t('home.lab.title')}</Text>
        <Text variant="label" color={colors.muted}>
          {t('home.lab.description')}
        </Text>
        <View style={[styles.action, { minHeight: controlSize }]}>
          <Text isBold color={colors.onAccent}>
            {t('home.lab.open')}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'flex-end' },
  content: { width: '38%', alignItems: 'flex-start', gap: spacing.xs },
  action: {
    justifyContent: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.md,
    backgroundColor: colors.accent,
  },
});
