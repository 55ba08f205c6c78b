import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Button, colors, Screen, spacing, Text } from '../../ui';
import { Section } from '../shell/Section';
import { EntryCard } from './EntryCard';
import { createCaseEntries, createTimingEntries } from './reportText';
import { ShareReportButton } from './ShareReportButton';
import { TestProgress } from './TestProgress';
import { EMPTY_RESULTS } from './testResults';
import { FailureCard, VerdictCard } from './VerdictCard';

type TestState =
  { readonly status: 'idle' | 'running' | 'finished' } | { readonly status: 'failed'; readonly error: unknown };

export function DeviceTestScreen(): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<TestState>({ status: 'idle' });
  const [results, setResults] = useState(EMPTY_RESULTS);
  const isRunning = state.status === 'running';
  const hasReport = state.status === 'finished' || state.status === 'failed';

  function toggleTest(): void {
    setResults(EMPTY_RESULTS);
    setState({ status: isRunning ? 'idle' : 'running' });
  }

  const startLabel = t(hasReport ? 'deviceTest.restart' : 'deviceTest.start');
  const footer = (
    <>
      {isRunning && (
        <TestProgress
          onResults={setResults}
          onFinish={() => setState({ status: 'finished' })}
          onFailure={(error) =>
            setState((current) => (current.status === 'running' ? { status: 'failed', error } : current))
          }
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant={state.status === 'idle' ? 'primary' : 'secondary'}
          label={isRunning ? t('common.cancel') : startLabel}
          onPress={toggleTest}
          style={styles.button}
        />
        {hasReport && (
          <ShareReportButton
            results={results}
            errorMessage={state.status === 'failed' ? String(state.error) : undefined}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
  return (
    // A new key returns the list to its top, where the verdict appears.
    <Screen key={String(hasReport)} title={t('deviceTest.title')} maxWidth={620} footer={footer}>
      {state.status === 'finished' && <VerdictCard results={results} />}
      {state.status === 'failed' && <FailureCard error={state.error} />}
      {state.status === 'idle' && <Text color={colors.muted}>{t('deviceTest.intro')}</Text>}
      <Section title={t('deviceTest.accuracy')}>
        {createCaseEntries(results).map((entry) => (
          <EntryCard key={entry.key} entry={entry} />
        ))}
      </Section>
      <Section title={t('deviceTest.speed')}>
        {createTimingEntries(results).map((entry) => (
          <EntryCard key={entry.key} entry={entry} />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
