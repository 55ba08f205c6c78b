import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { translate, useTranslation } from '../../i18n';
import { formatPercent } from '../../i18n/format';
import { colors, ProgressBar, spacing, Text } from '../../ui';
import { getQualityName } from './reportText';
import type { Stage } from './runDeviceTest';
import { TestSurface, type TestSurfaceProps } from './TestSurface';

function getStageName(stage: Stage): string {
  switch (stage) {
    case 'compile':
      return translate('simulation.preparing');
    case 'low':
    case 'medium':
    case 'high':
      return translate('deviceTest.timing', { quality: getQualityName(stage) });
    default:
      return translate(`deviceTest.cases.${stage}.name`);
  }
}

/** Runs the test while it is mounted. Only this component re-renders as the test advances. */
export function TestProgress(props: Omit<TestSurfaceProps, 'onProgress' | 'isCovered'>): ReactElement {
  const { t } = useTranslation();
  const [stage, setStage] = useState<Stage>('compile');
  const [percentage, setPercentage] = useState(0);
  function handleProgress(currentStage: Stage, fraction: number): void {
    setStage(currentStage);
    setPercentage(Math.floor(100 * fraction));
  }
  return (
    <>
      <TestSurface {...props} isCovered={stage === 'compile'} onProgress={handleProgress} />
      <View style={styles.labels}>
        <Text variant="label" aria-live="polite" style={styles.stage}>
          {getStageName(stage)}
        </Text>
        <Text variant="label" color={colors.muted} isNumeric>
          {formatPercent(percentage / 100)}
        </Text>
      </View>
      <ProgressBar label={t('deviceTest.progress')} fraction={percentage / 100} style={styles.bar} />
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: spacing.md },
  stage: { flex: 1 },
  bar: { height: 6, marginBottom: spacing.xs },
});
