import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { formatFixed } from '../../i18n/format';
import { useSetupCount } from '../../state/setupsStore';
import { Card, colors, Icon, spacing, Text } from '../../ui';

export function SetupsCard(): ReactElement {
  const { t } = useTranslation();
  const setupCount = useSetupCount();
  return (
    <Card onPress={() => router.navigate('/setups')} style={styles.card}>
      <Icon icon={Bookmark} color={colors.accent} />
      <Text variant="heading" style={styles.title}>
        {t('setups.title')}
      </Text>
      {setupCount > 0 && (
        <Text color={colors.muted} isNumeric>
          {formatFixed(setupCount, 0)}
        </Text>
      )}
      <Icon icon={ChevronRight} color={colors.muted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 20 },
  title: { flex: 1 },
});
