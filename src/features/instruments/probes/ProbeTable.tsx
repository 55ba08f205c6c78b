import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Probe } from '../../../engine/runtime/runtimeTypes';
import { useTranslation } from '../../../i18n';
import type { Vec3 } from '../../../model/vector';
import { Chip, colors, IconButton, Text } from '../../../ui';
import { getProbeLetter } from '../../lab/probes/probeSelectors';
import { useControl, useController } from '../../simulation/controllerContext';
import { MAX_PROBE_COUNT } from '../../simulation/controllerTypes';
import { getSeriesColor } from '../graphs/graphSeries';
import { CoordinateHeader, CoordinateRow } from './CoordinateRow';
import { useCoordinateTexts } from './useCoordinateTexts';

/** m. */
const INITIAL_POSITION: Vec3 = [0.5, 0.25, 0.5];
const PROBE_IDS = Array.from({ length: MAX_PROBE_COUNT }, (_, id) => id);

function ProbeRow({ probe }: { readonly probe: Probe }): ReactElement {
  const { t } = useTranslation();
  const { moveProbe, removeProbe, selectProbe } = useController();
  const isSelected = useControl(({ selectedProbeId }) => selectedProbeId === probe.id);
  const coordinates = useCoordinateTexts(probe.position);
  const letter = getProbeLetter(probe.id);

  function applyTexts(): void {
    const position = Object.keys(coordinates.texts).length > 0 && coordinates.commitTexts();
    if (position) moveProbe(probe.id, position);
  }
  // On a phone, closing the sheet removes the focused input without a blur event.
  const applyPendingTexts = useEffectEvent(applyTexts);
  useEffect(() => () => applyPendingTexts(), []);

  return (
    <CoordinateRow
      probe={probe}
      coordinates={coordinates}
      onBlur={applyTexts}
      selector={
        <Chip
          label={letter}
          aria-label={t('lab.probe.name', { letter })}
          color={getSeriesColor(probe.id)}
          isSelected={isSelected}
          onPress={() => selectProbe(probe.id)}
        />
      }
      action={
        <IconButton
          variant="plain"
          icon={X}
          label={t('lab.probe.remove', { letter })}
          onPress={() => removeProbe(probe.id)}
        />
      }
    />
  );
}

/** Starts from the previous new probe's position, so that the next one on a line needs one number. */
function NewProbeRow({ id }: { readonly id: number }): ReactElement {
  const { t } = useTranslation();
  const { addProbe } = useController();
  const [position, setPosition] = useState(INITIAL_POSITION);
  const coordinates = useCoordinateTexts(position);

  function submitProbe(): void {
    const typedPosition = coordinates.commitTexts();
    if (!typedPosition) return;
    setPosition(typedPosition);
    addProbe(typedPosition);
  }

  return (
    <CoordinateRow
      probe={{ id, position }}
      coordinates={coordinates}
      onSubmitEditing={submitProbe}
      selector={
        <Text variant="caption" color={colors.muted} maxFontScale={1.3} style={styles.newLabel}>
          {t('instruments.probes.new')}
        </Text>
      }
      action={
        <IconButton
          variant="selected"
          icon={Plus}
          label={t('instruments.probes.add', { letter: getProbeLetter(id) })}
          onPress={submitProbe}
        />
      }
    />
  );
}

export function ProbeTable(): ReactElement {
  const { t } = useTranslation();
  const probes = useControl((controls) => controls.probes);
  const freeId = PROBE_IDS.find((id) => probes.every((probe) => probe.id !== id));
  return (
    <View role="group" aria-label={t('lab.probe.list')}>
      <CoordinateHeader />
      {probes.map((probe) => (
        <ProbeRow key={probe.id} probe={probe} />
      ))}
      {freeId !== undefined && <NewProbeRow id={freeId} />}
    </View>
  );
}

const styles = StyleSheet.create({ newLabel: { textAlign: 'center' } });
