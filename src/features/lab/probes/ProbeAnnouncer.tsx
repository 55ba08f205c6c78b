import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { translate } from '../../../i18n';
import { Text } from '../../../ui';
import { useController } from '../../simulation/controllerContext';
import { getProbeLetter, selectMedium, selectReading } from './probeSelectors';
import { describeReading } from './probeText';

/** Reads a probe aloud once when it is added or selected, and after each change while paused. */
export function ProbeAnnouncer(): ReactElement {
  const { controls, readouts } = useController();
  const [announcement, setAnnouncement] = useState('');

  useEffect(() => {
    let announcedProbeId: number | null = null;
    function updateAnnouncement(): void {
      const { selectedProbeId, isPlaying } = controls.getState();
      if (selectedProbeId === null) {
        announcedProbeId = null;
        return setAnnouncement('');
      }
      const medium = selectMedium(readouts.getState(), selectedProbeId);
      if (medium === 'pending' || (isPlaying && selectedProbeId === announcedProbeId)) return;
      announcedProbeId = selectedProbeId;
      const reading = selectReading(readouts.getState(), selectedProbeId);
      const description = reading
        ? describeReading(reading)
        : translate(medium === 'solid' ? 'lab.probe.solid' : 'lab.probe.air');
      setAnnouncement(`${translate('lab.probe.name', { letter: getProbeLetter(selectedProbeId) })}. ${description}`);
    }
    const subscriptions = [controls.subscribe(updateAnnouncement), readouts.subscribe(updateAnnouncement)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [controls, readouts]);

  // Browsers announce the status role; phones need the call.
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Text role="status" testID="probe-announcement" style={styles.visuallyHidden}>
      {announcement}
    </Text>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
