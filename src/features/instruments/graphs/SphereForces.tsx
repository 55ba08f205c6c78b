import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeDragCoefficient } from '../../../content/lessons/sphereDrag';
import { useTranslation } from '../../../i18n';
import { useParam } from '../../../state/labStore';
import { colors, spacing, Text } from '../../../ui';
import { ParamSlider } from '../../lab/controls/ParamSlider';
import { formatMeasurement } from '../../lab/probes/probeText';
import { useReynoldsFactors } from '../../lab/reynolds/useReynolds';
import { useLabLayout } from '../../lab/useLabLayout';
import { useInstrumentStore } from '../instrumentStore';
import type { Sample } from '../recording/sample';
import { computeDrag } from '../recording/tankQuantities';

interface ForceReadoutProps {
  readonly name: 'drag' | 'buoyancy' | 'dragCoefficient';
  readonly unit?: string;
  readonly readValue: (sample: Sample) => number;
}

function ForceReadout({ name, unit, readValue }: ForceReadoutProps): ReactElement {
  const { t } = useTranslation();
  const sample = useInstrumentStore(({ samples }) => samples.at(-1));
  return (
    <View style={styles.readout}>
      <Text variant="caption" color={colors.muted}>
        {t(`instruments.series.${name}`)}
      </Text>
      <Text testID={`sphere-${name}`} variant="label" color={colors.muted}>
        <Text variant="heading" isNumeric>
          {formatMeasurement(sample ? readValue(sample) : NaN)}
        </Text>{' '}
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
        <ForceReadout name="drag" unit={t('common.units.force')} readValue={computeDrag} />
        <ForceReadout
          name="buoyancy"
          unit={t('common.units.force')}
          readValue={({ solidForce }) => solidForce.buoyancy}
        />
        <ForceReadout
          name="dragCoefficient"
          readValue={(sample) => computeDragCoefficient(computeDrag(sample), streamSpeed, diameter)}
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
