import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Chip, colors, IconButton, spacing, Text, useLayout } from '../../../ui';
import { useControl, useController } from '../../simulation/controllerContext';
import { Readout } from '../Readout';
import { useLabLayout } from '../useLabLayout';
import { getProbeLetter, selectReading } from './probeSelectors';
import { formatMeasurement, formatPressure } from './probeText';
import { ReadingView } from './ReadingView';

const QUANTITIES = [
  ['speed', formatMeasurement],
  ['pressure', formatPressure],
] as const;

/** The probe selector, and the selected probe's speed and pressure. */
export function ProbeHeader({ probeId }: { readonly probeId: number }): ReactElement {
  const { t } = useTranslation();
  const { scale, fontScale } = useLayout();
  const { selectProbe, removeProbe } = useController();
  const probes = useControl((controls) => controls.probes);
  const isCrowded = useLabLayout().panelWidth < 240 + 46 * probes.length;
  const values = (
    <ReadingView probeId={probeId} style={[styles.values, isCrowded && styles.stacked]}>
      {QUANTITIES.map(([quantity, formatValue]) => (
        <View key={quantity} style={[styles.value, { minWidth: 74 * scale }]}>
          {!isCrowded && (
            <Text variant="caption" color={colors.muted}>
              {t(`lab.probe.${quantity}`)}
            </Text>
          )}
          <Text testID={`probe-${quantity}`} variant="label" color={colors.muted}>
            <Readout
              variant={isCrowded ? 'label' : 'heading'}
              isBold
              selectText={(readouts) => formatValue(selectReading(readouts, probeId)?.[quantity] ?? NaN)}
            />{' '}
            {t(`common.units.${quantity}`)}
          </Text>
        </View>
      ))}
    </ReadingView>
  );
  const hasLargeText = fontScale > 1.15;
  return (
    <View>
      <View style={styles.header}>
        <View role="radiogroup" aria-label={t('lab.probe.list')} style={styles.probes}>
          {probes.map(({ id }) => (
            <Chip
              key={id}
              label={getProbeLetter(id)}
              aria-label={t('lab.probe.name', { letter: getProbeLetter(id) })}
              isSelected={id === probeId}
              onPress={() => selectProbe(id)}
            />
          ))}
        </View>
        {!hasLargeText && values}
        <IconButton
          label={t('lab.probe.remove', { letter: getProbeLetter(probeId) })}
          icon={X}
          variant="plain"
          onPress={() => removeProbe(probeId)}
          style={styles.remove}
        />
      </View>
      {hasLargeText && values}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  probes: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  values: { flexDirection: 'row', justifyContent: 'space-around', columnGap: spacing.sm },
  stacked: { flexDirection: 'column' },
  value: { alignItems: 'flex-end' },
  remove: { marginRight: -spacing.sm },
});
