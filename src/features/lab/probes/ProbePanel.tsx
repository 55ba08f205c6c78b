import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { Probe } from '../../../engine/runtime/runtimeTypes';
import { useTranslation } from '../../../i18n';
import { classifyBalance } from '../../../model/balance';
import type { TermKey } from '../../../model/measurements';
import type { TermPageKey } from '../../../model/termPageKey';
import { colors, Equation, radii, spacing, Text } from '../../../ui';
import { ReadoutDelayContext, useControl, useReadout } from '../../simulation/controllerContext';
import { READOUT_DELAYS } from '../readoutDelays';
import { useLabLayout } from '../useLabLayout';
import { useHighlightedArrow } from './ArrowScaleProvider';
import { ProbeFooter } from './ProbeFooter';
import { ProbeHeader } from './ProbeHeader';
import { selectMedium, selectReading } from './probeSelectors';
import { ReadingView } from './ReadingView';
import { TermTable } from './TermTable';

function openTermPage(term: TermPageKey): void {
  router.navigate(`/terms/${term}`);
}

/** Tints the highlighted term, or else the terms that the balance sentence names. */
function LiveEquation({ probe }: { readonly probe: Probe }): ReactElement {
  const { equationSize } = useLabLayout().panel;
  const highlightedKey = useHighlightedArrow();
  const balanceTerms = useReadout(
    useShallow((readouts): TermKey[] => {
      const reading = selectReading(readouts, probe.id);
      return reading ? classifyBalance(reading).terms.filter((key) => key !== 'stir') : [];
    }),
  );
  return (
    <Equation
      highlightedTerms={highlightedKey ? [highlightedKey] : balanceTerms}
      maxSize={equationSize}
      onPressTerm={openTermPage}
    />
  );
}

/** Replaces the table while the probe has no reading. */
function MediumNotice({ probe }: { readonly probe: Probe }): ReactElement | null {
  const { t } = useTranslation();
  const medium = useReadout((readouts) => selectMedium(readouts, probe.id));
  const { panel } = useLabLayout();
  if (medium === 'liquid') return null;
  return (
    <View style={[styles.notice, { minHeight: panel.tableHeight }]}>
      <Text variant="label" color={colors.muted} style={styles.centered}>
        {t(`lab.probe.${medium}`)}
      </Text>
    </View>
  );
}

function ProbeValues({ probe }: { readonly probe: Probe }): ReactElement {
  return (
    <ReadoutDelayContext value={READOUT_DELAYS.probePanel}>
      <ProbeHeader probeId={probe.id} />
      <LiveEquation probe={probe} />
      <ReadingView probeId={probe.id}>
        <TermTable probe={probe} onPressTerm={openTermPage} />
      </ReadingView>
      <MediumNotice probe={probe} />
      <ProbeFooter probe={probe} />
    </ReadoutDelayContext>
  );
}

/** The live values of the selected probe. */
export function ProbePanel(): ReactElement {
  const { t } = useTranslation();
  const { gap } = useLabLayout().panel;
  const probe = useControl(({ probes, selectedProbeId }) => probes.find(({ id }) => id === selectedProbeId));
  return (
    <View role="region" aria-label={t('lab.probe.panel')} style={{ gap }}>
      {probe ? (
        <ProbeValues probe={probe} />
      ) : (
        <View style={styles.empty}>
          <Text variant="heading" style={styles.centered}>
            {t('lab.probe.empty')}
          </Text>
          <Equation onPressTerm={openTermPage} />
          <Text variant="label" color={colors.muted} style={styles.centered}>
            {t('lab.probe.emptyDetail')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: spacing.sm, paddingVertical: spacing.md },
  notice: { justifyContent: 'center', padding: spacing.lg, borderRadius: radii.md, backgroundColor: colors.card },
  centered: { textAlign: 'center' },
});
