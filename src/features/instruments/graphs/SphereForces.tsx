import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeDragCoefficient, measureDrag } from '../../../content/lessons/sphereDrag';
import { useTranslation } from '../../../i18n';
import type { Measurements } from '../../../model/measurements';
import { useParam } from '../../../state/labStore';
import { colors, spacing, Text } from '../../../ui';
import { ParamSlider } from '../../lab/controls/ParamSlider';
import { formatMeasurement } from '../../lab/probes/probeText';
import { Readout } from '../../lab/Readout';
import { useReynoldsFactors } from '../../lab/reynolds/useReynolds';
import { useLabLayout } from '../../lab/useLabLayout';

interface ForceReadoutProps {
  readonly name: 'drag' | 'buoyancy' | 'dragCoefficient';
  readonly unit?: string;
  readonly readValue: (measurements: Measurements) => number;
}

function ForceReadout({ name, unit, readValue }: ForceReadoutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.readout}>
      <Text variant="caption" color={colors.muted}>
        {t(`instruments.series.${name}`)}
      </Text>
      <Text testID={`sphere-${name}`} variant="label" color={colors.muted}>
        <Readout
          variant="heading"
          selectText={({ measurements: [latest] }) => formatMeasurement(latest ? readValue(latest) : NaN)}
        />{' '}
        {unit}
      </Text>
    </View>
  );
}

export function SphereForces(): ReactElement {
  const { t } = useTranslation();
  const streamSpeed = useParam('streamSpeed');
  const diameter = useReynoldsFactors().length;
  // The side column also shows the controls, which have this slider.
  const needsSlider = useLabLayout().sideColumnWidth === 0;
  return (
    <View style={styles.section}>
      <View style={styles.readouts}>
        <ForceReadout name="drag" unit={t('common.units.force')} readValue={measureDrag} />
        <ForceReadout
          name="buoyancy"
          unit={t('common.units.force')}
          readValue={({ solidForce }) => solidForce.buoyancy}
        />
        <ForceReadout
          name="dragCoefficient"
          readValue={(measurements) => computeDragCoefficient(measureDrag(measurements), streamSpeed, diameter)}
        />
      </View>
      {needsSlider && <ParamSlider paramKey="streamSpeed" />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.xs },
  readouts: { flexDirection: 'row' },
  readout: { flex: 1 },
});
