import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Probe } from '../../../engine/runtime/runtimeTypes';
import { useTranslation } from '../../../i18n';
import { formatFixed } from '../../../i18n/format';
import { useLabStore } from '../../../state/labStore';
import { colors, MathText, spacing, termColors, Text, useLayout } from '../../../ui';
import { useReadout } from '../../simulation/controllerContext';
import { Readout } from '../Readout';
import { useLabLayout } from '../useLabLayout';
import { selectReading } from './probeSelectors';
import { describeBalance, formatMeasurement } from './probeText';

/** 1/s. A smaller correction does not show in the displayed divergence. */
const MIN_VOLUME_CORRECTION = 0.005;

interface ProbeFooterProps {
  readonly probe: Probe;
  readonly hasReading: boolean;
}

/** The balance sentence, ∇·u and the probe's position. Without a reading its lines are blank and keep their height. */
export function ProbeFooter({
  probe: {
    id,
    position: [x, y, z],
  },
  hasReading,
}: ProbeFooterProps): ReactElement {
  const { t } = useTranslation();
  const { scale, fontScale } = useLayout();
  const { sentenceVariant } = useLabLayout().panel;
  const isHighlighted = useLabStore(({ highlightedTerm }) => highlightedTerm === 'divergence');
  const isCorrecting = useReadout(
    (readouts) => Math.abs(selectReading(readouts, id)?.volumeCorrection ?? 0) >= MIN_VOLUME_CORRECTION,
  );
  const note = isCorrecting
    ? t('lab.probe.volumeCorrection')
    : t('lab.probe.position', { x: formatFixed(x, 2), y: formatFixed(y, 2), z: formatFixed(z, 2) });
  const color = isHighlighted ? termColors.divergence : colors.muted;
  return (
    <View style={styles.footer}>
      <Readout
        testID="probe-balance"
        variant={sentenceVariant}
        selectText={(readouts) => {
          const reading = selectReading(readouts, id);
          return reading ? describeBalance(reading) : ' ';
        }}
      />
      <View style={styles.row}>
        {hasReading && (
          <View style={styles.divergence}>
            <MathText size={13 * scale * Math.min(fontScale, 2)} color={color}>
              {'∇⋅u = '}
            </MathText>
            <Readout
              testID="probe-divergence"
              variant="caption"
              color={color}
              isBold={isHighlighted}
              selectText={(readouts) =>
                `${formatMeasurement(selectReading(readouts, id)?.divergence ?? NaN)} ${t('common.units.rate')}`
              }
            />
          </View>
        )}
        <Text testID="probe-position" variant="caption" color={colors.muted} isNumeric>
          {hasReading ? note : ' '}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 2, paddingTop: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  divergence: { flexDirection: 'row', alignItems: 'center' },
});
