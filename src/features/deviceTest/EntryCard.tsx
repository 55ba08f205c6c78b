import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Card, colors, Icon, spacing, Text } from '../../ui';
import type { ReportEntry } from './reportText';

export const OUTCOME_ICONS = {
  passed: { icon: CircleCheck, color: colors.success },
  failed: { icon: CircleX, color: colors.danger },
  fast: { icon: CircleCheck, color: colors.success },
  slow: { icon: Turtle, color: colors.warning },
} as const;

function LabeledValue({ label, value, testID }: Readonly<Record<'label' | 'value' | 'testID', string>>): ReactElement {
  return (
    <View accessible style={styles.fill}>
      <Text variant="caption" color={colors.muted}>
        {label}
      </Text>
      <Text variant="label" isBold isNumeric testID={testID}>
        {value}
      </Text>
    </View>
  );
}

export function EntryCard({ entry }: { readonly entry: ReportEntry }): ReactElement {
  const { t } = useTranslation();
  const { key, title, description, outcome, expectedLabel, rows } = entry;
  return (
    <Card testID={`device-test-${key}`} style={styles.card}>
      <View>
        <View style={styles.header}>
          <Text isBold style={styles.fill}>
            {title}
          </Text>
          {outcome && (
            <>
              <Icon {...OUTCOME_ICONS[outcome]} size={18} />
              <Text variant="label" color={OUTCOME_ICONS[outcome].color}>
                {t(`deviceTest.outcomes.${outcome}`)}
              </Text>
            </>
          )}
        </View>
        {description !== undefined && (
          <Text variant="label" color={colors.muted}>
            {description}
          </Text>
        )}
      </View>
      {rows.map(({ quantity, measured, expected }) => (
        <View key={quantity} style={styles.row}>
          <LabeledValue label={quantity} value={measured} testID="measured" />
          <LabeledValue label={expectedLabel} value={expected} testID="expected" />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  fill: { flex: 1 },
});
