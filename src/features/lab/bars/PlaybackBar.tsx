import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslation } from '../../../i18n';
import { updateParams, useParam } from '../../../state/labStore';
import { IconButton, radii, spacing, SpeedButton, useLayout } from '../../../ui';
import { useControl, useController } from '../../simulation/controllerContext';

interface PlaybackBarProps {
  /** Undefined where the controls are always shown. */
  readonly isDrawerOpen?: boolean;
  readonly onPressControls: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function PlaybackBar({ isDrawerOpen, onPressControls, style }: PlaybackBarProps): ReactElement {
  const { t } = useTranslation();
  const { controlSize } = useLayout();
  const { resetExperiment, setPlaying, advanceStep } = useController();
  const isPlaying = useControl((controls) => controls.isPlaying);
  const speed = useParam('speed');
  return (
    <View style={[styles.bar, style]}>
      <IconButton label={t('lab.playback.reset')} icon={RotateCcw} onPress={resetExperiment} />
      <View style={styles.bar}>
        <SpeedButton speed={speed} onPress={() => updateParams({ speed: speed === 1 ? 0.5 : 1 })} />
        <IconButton
          label={t(isPlaying ? 'lab.playback.pause' : 'lab.playback.play')}
          icon={isPlaying ? Pause : Play}
          variant="primary"
          onPress={() => setPlaying(!isPlaying)}
          style={{ width: 2 * controlSize, borderRadius: radii.pill }}
        />
        <IconButton label={t('lab.playback.step')} icon={SkipForward} onPress={advanceStep} />
      </View>
      <IconButton
        label={t('lab.playback.controls')}
        icon={SlidersHorizontal}
        aria-expanded={isDrawerOpen}
        variant={isDrawerOpen ? 'selected' : 'secondary'}
        onPress={onPressControls}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
});
