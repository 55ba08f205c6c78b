import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { formatRound, formatScientific, formatSignificant } from '../../../i18n/format';
import { TANK_SIZE } from '../../../model/physics';
import { computeReynoldsNumber, MIN_REYNOLDS_SPEED } from '../../../model/reynolds';
import { useParam } from '../../../state/labStore';
import { Button, colors, Dialog, Fraction, MathText, radii, spacing, Text, useLayout } from '../../../ui';
import { useReadout } from '../../simulation/controllerContext';
import { useReynoldsFactors, useReynoldsRegime, useReynoldsTextSelector } from './useReynolds';

export function ReynoldsDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const mathSize = 21 * useLayout().scale;
  const { length, viscosity } = useReynoldsFactors();
  const reynoldsText = useReadout(useReynoldsTextSelector());
  const regime = useReynoldsRegime();
  const speedText = useReadout(({ measurements }) =>
    formatSignificant(Math.max(measurements[0]?.maxSpeed ?? NaN, MIN_REYNOLDS_SPEED)),
  );
  const hasStream = useParam('scene') === 'sphere';
  const streamSpeed = useParam('streamSpeed');
  const factors = [
    { symbol: 'U', name: t('lab.reynolds.speed'), value: `${speedText} ${t('common.units.speed')}` },
    {
      symbol: 'L',
      name: t(length === TANK_SIZE ? 'lab.reynolds.tankLength' : 'lab.reynolds.sphereLength'),
      value: `${formatRound(length)} ${t('common.units.length')}`,
    },
    {
      symbol: 'ν',
      name: t('lab.reynolds.viscosity'),
      value: `${formatScientific(viscosity)} ${t('common.units.viscosity')}`,
    },
  ];
  return (
    <Dialog
      title={t('lab.reynolds.title')}
      message={t('lab.reynolds.meaning')}
      actions={<Button label={t('common.close')} onPress={onClose} />}
      onClose={onClose}
    >
      <View style={[styles.row, styles.formula]}>
        <Fraction numerator="U L" denominator="ν" size={mathSize} />
        <MathText size={mathSize}>=</MathText>
        <Text variant="title" isNumeric>
          {reynoldsText}
        </Text>
      </View>
      {factors.map(({ symbol, name, value }) => (
        <View key={symbol} style={styles.row}>
          <View style={{ width: mathSize }}>
            <MathText size={mathSize}>{symbol}</MathText>
          </View>
          <Text variant="label" color={colors.muted} style={styles.name}>
            {name}
          </Text>
          <Text variant="label" isBold isNumeric>
            {value}
          </Text>
        </View>
      ))}
      {regime && (
        <Text variant="label" color={colors.muted}>
          {t(`lab.reynolds.details.${regime}`)}
        </Text>
      )}
      {hasStream && (
        <Text variant="label" color={colors.muted}>
          {t('lab.reynolds.stream', {
            speed: formatRound(streamSpeed),
            value: formatSignificant(computeReynoldsNumber(streamSpeed, length, viscosity)),
          })}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  formula: {
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  name: { flexGrow: 1 },
});
