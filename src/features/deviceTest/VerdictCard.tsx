import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContextLostError } from '../../engine/runtime/runtime';
import { useTranslation } from '../../i18n';
import { useSettings, useSettingsActions } from '../../state/settingsStore';
import { Button, Card, colors, Icon, spacing, Text } from '../../ui';
import { OUTCOME_ICONS } from './EntryCard';
import { getQualityName, getRecommendation, getVerdict } from './reportText';
import { isAccurate, isRealTime, recommendQuality, type TestResults } from './testResults';

function Headline({ isPassed, text }: { readonly isPassed: boolean; readonly text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon {...OUTCOME_ICONS[isPassed ? 'passed' : 'failed']} size={28} />
      <Text role="alert" variant="heading" style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

export function FailureCard({ error }: { readonly error: unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Headline
        isPassed={false}
        text={t(error instanceof ContextLostError ? 'deviceTest.interrupted' : 'simulation.failure')}
      />
    </Card>
  );
}

export function VerdictCard({ results }: { readonly results: TestResults }): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useSettingsActions();
  const quality = recommendQuality(results);
  const isApplied = useSettings().quality === quality;
  return (
    <Card style={styles.card}>
      <Headline isPassed={isAccurate(results)} text={getVerdict(results)} />
      {!isAccurate(results) && <Text variant="label">{t('deviceTest.verdict.inaccurateHint')}</Text>}
      <View>
        <Text isBold>{getRecommendation(results)}</Text>
        <Text variant="label" color={colors.muted}>
          {t(`deviceTest.verdict.${isRealTime(results, quality) ? 'realTime' : 'slow'}`)}
        </Text>
      </View>
      {isApplied ? (
        <View role="status" style={styles.row}>
          <Icon icon={Check} color={colors.accent} />
          <Text variant="label" color={colors.accent} style={styles.fill}>
            {t('deviceTest.verdict.applied', { quality: getQualityName(quality) })}
          </Text>
        </View>
      ) : (
        <Button
          variant="primary"
          label={t('deviceTest.verdict.apply', { quality: getQualityName(quality) })}
          onPress={() => updateSettings({ quality })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
