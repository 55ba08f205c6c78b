import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { TANK_SIZE } from '../../../model/physics';
import { AXES } from '../../../model/sceneDefinition';
import { useParam } from '../../../state/labStore';
import { Chip, colors, spacing, Text } from '../../../ui';
import { getProbeLetter } from '../../lab/probes/probeSelectors';
import { useControl } from '../../simulation/controllerContext';
import { createProfileColumns } from '../csv/columns';
import { ExportCsvButton } from '../csv/ExportCsvButton';
import { useInstrumentStore } from '../instrumentStore';
import { ProbeTable } from '../probes/ProbeTable';
import { PROBE_QUANTITY_KEYS } from '../recording/probeQuantities';
import { AXIS_INDICES } from '../recording/sample';
import { GraphCard } from './GraphCard';
import { createProfileSeries, getSeriesColor } from './graphSeries';
import { QuantityBar } from './QuantityBar';
import { useProfile, useProfileLine } from './useProfile';

function ProfileGraph(): ReactElement {
  const { t } = useTranslation();
  const line = useProfileLine();
  const profile = useProfile(line);
  const color = getSeriesColor(useControl(({ selectedProbeId }) => selectedProbeId ?? 0));
  const defaultKey = useParam('scene') === 'sphere' ? 'speed' : 'pressure';
  const quantityKey = useInstrumentStore((state) => state.profileQuantity) ?? defaultKey;
  const range = { min: 0, max: TANK_SIZE };
  return (
    <>
      <QuantityBar
        keys={PROBE_QUANTITY_KEYS}
        value={quantityKey}
        onChange={(profileQuantity) => useInstrumentStore.setState({ profileQuantity })}
      >
        <ExportCsvButton kind="profile" createColumns={profile && (() => createProfileColumns(profile))} />
      </QuantityBar>
      <GraphCard
        quantityKey={quantityKey}
        xAxis={{ label: t(`instruments.axes.${AXES[line.axis]}`), unit: t('common.units.length'), range }}
        series={profile ? createProfileSeries(quantityKey, profile, line.axis, color) : []}
      />
    </>
  );
}

function AxisPicker(): ReactElement {
  const { t } = useTranslation();
  const selectedAxis = useInstrumentStore((state) => state.profileAxis);
  const probeId = useControl((controls) => controls.selectedProbeId);
  const isPlaying = useControl((controls) => controls.isPlaying);
  const label =
    probeId === null
      ? t('instruments.profile.center')
      : t('instruments.profile.probe', { letter: getProbeLetter(probeId) });
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="label" isBold>
          {label}
        </Text>
        <Text variant="caption" color={colors.muted}>
          {t(isPlaying ? 'instruments.profile.coarse' : 'instruments.profile.fine')}
        </Text>
      </View>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {AXIS_INDICES.map((profileAxis) => (
          <Chip
            key={profileAxis}
            label={AXES[profileAxis]}
            aria-label={t('instruments.profile.axis', { axis: AXES[profileAxis] })}
            isSelected={profileAxis === selectedAxis}
            onPress={() => useInstrumentStore.setState({ profileAxis })}
          />
        ))}
      </View>
    </View>
  );
}

/** A probe quantity along a line, at the shown moment. */
export function ProfilePanel(): ReactElement {
  return (
    <>
      <ProfileGraph />
      <AxisPicker />
      <ProbeTable />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  labels: { flex: 1, paddingLeft: spacing.xs },
});
