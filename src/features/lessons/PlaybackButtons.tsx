import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { IconButton, SpeedButton, useLayout } from '../../ui';
import { useControl, useController, useReadout } from '../simulation/controllerContext';
import { useLesson } from './lessonContext';

/** A narrower window has no room for Step beside Continue. In points. */
const MIN_STEP_BUTTON_WIDTH = 350;

export function PlaybackButtons(): ReactElement {
  const { t } = useTranslation();
  const { width } = useLayout();
  const controller = useController();
  const { lesson } = useLesson();
  const isPlaying = useControl((controls) => controls.isPlaying);
  const speed = useControl((controls) => controls.speed);
  const isFinished = useReadout((readouts) => readouts.isFinished);
  const replayExperiment = (): void => {
    controller.resetExperiment();
    controller.setPlaying(true);
  };
  return (
    <View style={styles.buttons}>
      <IconButton label={t('lessons.replay')} icon={RotateCcw} onPress={replayExperiment} />
      <SpeedButton
        speed={speed}
        onPress={() => controller.setSpeed(speed === 1 ? (lesson.view.slowSpeed ?? 0.5) : 1)}
      />
      <IconButton
        label={t(isPlaying ? 'lab.playback.pause' : 'lab.playback.play')}
        icon={isPlaying ? Pause : Play}
        onPress={() => controller.setPlaying(!isPlaying)}
      />
      {width >= MIN_STEP_BUTTON_WIDTH && (
        <IconButton
          label={t('lab.playback.step')}
          icon={SkipForward}
          disabled={isFinished}
          onPress={controller.advanceStep}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 6 } });
