import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Probe } from '../../../engine/runtime/runtimeTypes';
import { useTranslation } from '../../../i18n';
import { formatFixed } from '../../../i18n/format';
import { useLabStore } from '../../../state/labStore';
import { colors, MathText, spacing, termColors, useLayout } from '../../../ui';
import { Readout } from '../Readout';
import { useLabLayout } from '../useLabLayout';
import { selectReading } from './probeSelectors';
import { describeBalance, formatMeasurement } from './probeText';
import { ReadingView } from './ReadingView';

/** 1/s. A smaller correction does not show in the displayed divergence. */
const MIN_VOLUME_CORRECTION = 0.005;

function PositionNote({ probe: { id, position } }: { readonly probe: Probe }): ReactElement {
  const { t } = useTranslation();
  const [x, y, z] = position;
  const positionText = t('lab.probe.position', { x: formatFixed(x, 2), y: formatFixed(y, 2), z: formatFixed(z, 2) });
  const correctionText = t('lab.probe.volumeCorrection');
  return (
    <Readout
      testID="probe-position"
      variant="caption"
      color={colors.muted}
      selectText={(readouts) => {
        const reading = selectReading(readouts, id);
        if (!reading) return ' ';
        return Math.abs(reading.volumeCorrection) >= MIN_VOLUME_CORRECTION ? correctionText : positionText;
      }}
    />
  );
}

/** The balance sentence, ∇·u and the probe's position. Without a reading its lines are blank and keep their height. */
export function ProbeFooter({ probe }: { readonly probe: Probe }): ReactElement {
  const { id } = probe;
  const { t } = useTranslation();
  const { scale, fontScale } = useLayout();
  const { sentenceVariant } = useLabLayout().panel;
  const isHighlighted = useLabStore(({ highlightedTerm }) => highlightedTerm === 'divergence');
  const rateUnit = t('common.units.rate');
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
        <ReadingView probeId={id} style={styles.divergence}>
          <MathText size={13 * scale * Math.min(fontScale, 2)} color={color}>
            {'∇⋅u = '}
          </MathText>
          <Readout
            testID="probe-divergence"
            variant="caption"
            color={color}
            isBold={isHighlighted}
            selectText={(readouts) =>
              `${formatMeasurement(selectReading(readouts, id)?.divergence ?? NaN)} ${rateUnit}`
            }
          />
        </ReadingView>
        <PositionNote probe={probe} />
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
