import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Card, colors, spacing, Text, useLayout } from '../../ui';
import { TermPicker } from '../terms/TermPicker';

export function EquationCard(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <Card style={[styles.card, isWide && styles.fill]}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="heading">
          {t('home.equation.title')}
        </Text>
        <Text variant="label" color={colors.muted}>
          {t('home.equation.hint')}
        </Text>
      </View>
      <View style={styles.fill}>
        <TermPicker onSelect={(term) => router.navigate(`/terms/${term}`)} />
      </View>
      {isWide && (
        <Text variant="label" color={colors.muted} style={styles.summary}>
          {t('home.equation.summary')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.md },
  summary: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  fill: { flexGrow: 1, justifyContent: 'center' },
});
