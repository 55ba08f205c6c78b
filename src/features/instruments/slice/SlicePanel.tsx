import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { formatFixed } from '../../../i18n/format';
import { TANK_CENTER, TANK_SIZE } from '../../../model/physics';
import { DEFAULT_SIM_PARAMS, SLICE_AXES, type SimParams } from '../../../model/simParams';
import type { Slice } from '../../../model/slice';
import { updateParams } from '../../../state/labStore';
import { colors, SegmentedControl, Slider, spacing, Text } from '../../../ui';
import { ParamToggle } from '../../lab/controls/Controls';
import { useControl, useController } from '../../simulation/controllerContext';
import { ColorRangeLock } from './ColorRangeLock';

/** The slider moves the plane in whole centimetres. */
const STEPS_PER_METRE = 100;

function PositionSlider({ axis, position }: Slice): ReactElement {
  const { t } = useTranslation();
  const text = t('slice.positionText', { axis, position: formatFixed(position, 2) });
  return (
    <View style={styles.position}>
      <Text variant="label" isBold isNumeric>
        {text}
      </Text>
      <View style={styles.slider}>
        <Slider
          label={t('slice.position')}
          value={Math.round(position * STEPS_PER_METRE)}
          valueText={text}
          min={0}
          max={TANK_SIZE * STEPS_PER_METRE}
          step={1}
          onChange={(value) => updateParams({ slicePosition: value / STEPS_PER_METRE })}
        />
      </View>
    </View>
  );
}

export function SlicePanel(): ReactElement {
  const { t } = useTranslation();
  const { readouts } = useController();
  const { slice, colorField } = useControl(({ display }) => display);

  /** A new plane passes through the centre of mass, so that it starts in the liquid. */
  function selectPlane(axis: SimParams['sliceAxis']): void {
    if (axis === 'none') return updateParams({ sliceAxis: axis, slicePosition: DEFAULT_SIM_PARAMS.slicePosition });
    if (axis === slice?.axis) return;
    if (!slice && !colorField) updateParams({ colorMode: 'speed' });
    const [x, y, z] = readouts.getState().measurements[0]?.centerOfMass ?? TANK_CENTER;
    updateParams({ sliceAxis: axis, slicePosition: Math.round({ x, y, z }[axis] * STEPS_PER_METRE) / STEPS_PER_METRE });
  }

  return (
    <View style={styles.panel}>
      <SegmentedControl
        label={t('slice.plane')}
        options={SLICE_AXES.map((value) => ({ value, label: t(`slice.planes.${value}`) }))}
        value={slice?.axis ?? 'none'}
        onChange={selectPlane}
      />
      {slice ? (
        <PositionSlider {...slice} />
      ) : (
        <Text variant="caption" color={colors.muted}>
          {t('slice.intro')}
        </Text>
      )}
      <View style={styles.toggles}>
        <ParamToggle paramKey="showVel" />
        <ParamToggle paramKey="tracers" />
      </View>
      <ColorRangeLock />
      {slice && (
        <Text variant="caption" color={colors.muted}>
          {t('slice.note')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  position: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1 },
  toggles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
