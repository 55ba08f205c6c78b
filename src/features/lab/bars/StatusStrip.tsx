import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { formatFixed, formatSignificant } from '../../../i18n/format';
import { LITRES_PER_CUBIC_METRE } from '../../../model/physics';
import { colors, spacing, Text } from '../../../ui';
import { useReadout } from '../../simulation/controllerContext';
import { Readout } from '../Readout';
import { ReynoldsButton, ReynoldsNumber } from '../reynolds/ReynoldsButton';
import { useReynoldsRegime } from '../reynolds/useReynolds';
import { useLabLayout } from '../useLabLayout';

export function StatusStrip(): ReactElement {
  const { t } = useTranslation();
  const width = useLabLayout().viewWidth;
  const isAtRest = useReynoldsRegime() === 'atRest';
  const textProps = { variant: width < 600 ? 'caption' : 'label', maxFontScale: Math.max(1, width / 330) } as const;
  const labelProps = { ...textProps, color: colors.muted };
  return (
    <View style={styles.strip}>
      <Text testID="simulated-time" {...labelProps}>
        <Readout {...textProps} selectText={({ measurements }) => formatFixed(measurements[0]?.time ?? NaN, 2)} />{' '}
        {t('common.units.time')}
      </Text>
      <Text {...labelProps}>
        {t('lab.status.step')}{' '}
        <Readout
          testID="step-count"
          {...textProps}
          selectText={({ measurements }) => formatFixed(measurements[0]?.stepCount ?? NaN, 0)}
        />
      </Text>
      <Text testID="fluid-volume" {...labelProps}>
        <Readout
          {...textProps}
          selectText={({ measurements }) => formatFixed(LITRES_PER_CUBIC_METRE * (measurements[0]?.volume ?? NaN), 0)}
        />{' '}
        {t('common.units.volume')}
      </Text>
      <ReynoldsButton>
        <Text {...textProps} color={colors.accent}>
          {t('lab.status.reynolds')} <ReynoldsNumber testID="reynolds-number" {...textProps} />
          {isAtRest && <Text {...labelProps}> {t('lab.status.atRest')}</Text>}
        </Text>
      </ReynoldsButton>
    </View>
  );
}

/** The strip's second line. It lies over the view, so that its appearance does not move the tank. */
export function RealTimeFactor(): ReactElement | null {
  const { t } = useTranslation();
  const factor = useReadout(({ realTimeFactor }) =>
    realTimeFactor === null ? null : formatSignificant(realTimeFactor, { digitCount: 2 }),
  );
  if (factor === null) return null;
  return (
    <Text
      testID="real-time-factor"
      variant="caption"
      color={colors.warning}
      isNumeric
      maxFontScale={1.2}
      style={styles.factor}
    >
      {t('lab.status.realTimeFactor', { factor })}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The margin returns the part of the Reynolds button's touch target that lies below its text.
  strip: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: -10 },
  factor: { position: 'absolute', top: 0, right: spacing.sm },
});
