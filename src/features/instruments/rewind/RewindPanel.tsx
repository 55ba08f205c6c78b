import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslation } from '../../../i18n';
import { formatFixed, formatRound } from '../../../i18n/format';
import { colors, IconButton, Slider, spacing, Text } from '../../../ui';
import { ProbeHeader } from '../../lab/probes/ProbeHeader';
import { useControl, useController, useReadout } from '../../simulation/controllerContext';
import { useScrubTime } from './useScrubTime';

/** The slider counts hundredths of a simulated second from the end of the recording. */
const STEPS_PER_SECOND = 100;
/** Simulated seconds that a button moves. */
const NUDGE_TIME = 0.1;

export function RewindPanel(): ReactElement {
  const { t } = useTranslation();
  const { timeline, seekTime } = useController();
  const { startTime, endTime, isSeeking } = useStore(timeline);
  const isEmpty = useReadout(({ status }) => status !== 'running') || endTime === startTime;
  const probeId = useControl(({ selectedProbeId }) => selectedProbeId);
  const time = useScrubTime();
  const offset = Math.round((time - endTime) * STEPS_PER_SECOND);
  const formatTime = (value: number): string => t('rewind.timeText', { time: formatFixed(value, 2) });
  const momentText = offset < 0 ? t('rewind.past', { time: formatFixed(endTime - time, 2) }) : t('rewind.latest');
  const nudge = { time: formatRound(NUDGE_TIME) };
  return (
    <View style={styles.panel}>
      {probeId !== null && <ProbeHeader probeId={probeId} />}
      <View style={styles.row}>
        <Text testID="rewind-start" variant="caption" color={colors.muted} isNumeric>
          {formatTime(startTime)}
        </Text>
        <Text testID="rewind-status" variant="label" isBold isNumeric style={styles.status}>
          {isSeeking ? t('rewind.seeking', { time: formatFixed(time, 2) }) : momentText}
        </Text>
        <Text testID="rewind-end" variant="caption" color={colors.muted} isNumeric>
          {formatTime(endTime)}
        </Text>
      </View>
      <View style={styles.row}>
        <IconButton
          label={t('rewind.back', nudge)}
          icon={ChevronLeft}
          disabled={isEmpty}
          onPress={() => seekTime(time - NUDGE_TIME)}
        />
        <View style={styles.slider}>
          <Slider
            label={t('rewind.time')}
            value={offset}
            valueText={formatTime(time)}
            min={Math.min(-1, Math.floor((startTime - endTime) * STEPS_PER_SECOND))}
            max={0}
            step={1}
            disabled={isEmpty}
            onChange={(value) => seekTime(endTime + value / STEPS_PER_SECOND)}
          />
        </View>
        <IconButton
          label={t('rewind.forward', nudge)}
          icon={ChevronRight}
          disabled={isEmpty}
          onPress={() => seekTime(time + NUDGE_TIME)}
        />
      </View>
      <Text variant="caption" color={colors.muted}>
        {t(isEmpty ? 'rewind.empty' : 'rewind.note')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1, textAlign: 'center' },
  slider: { flex: 1 },
});
