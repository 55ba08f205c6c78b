import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { openLab } from '../../state/openLab';
import { Button, navigateBack, spacing, useLayout } from '../../ui';
import { useLesson } from './lessonContext';
import { SIDE_COLUMN_WIDTH } from './LessonLayout';
import { PlaybackButtons } from './PlaybackButtons';
import type { StepKey } from './steps';

interface LessonFooterProps {
  readonly step: StepKey;
  readonly canContinue: boolean;
  readonly onContinue: () => void;
  readonly onFinish: () => void;
}

export function LessonFooter({ step, canContinue, onContinue, onFinish }: LessonFooterProps): ReactElement {
  const { t } = useTranslation();
  const { isWide, scale } = useLayout();
  const { labPreset, view } = useLesson().lesson;
  const isLastStep = step === 'explain';

  function finishAndOpenLab(): void {
    onFinish();
    openLab({ ...labPreset, camera: { ...view.camera, zoom: 1 } }, 'replace');
  }

  function finishAndLeave(): void {
    onFinish();
    navigateBack();
  }

  return (
    <View style={[styles.footer, isWide && styles.columns]}>
      {step !== 'predict' && (
        <View style={isWide && styles.mainColumn}>
          {isLastStep ? (
            <Button
              label={t('lessons.openLab')}
              icon={FlaskConical}
              isCompact
              onPress={finishAndOpenLab}
              style={styles.labButton}
            />
          ) : (
            <PlaybackButtons />
          )}
        </View>
      )}
      <Button
        variant="primary"
        label={t(isLastStep ? 'lessons.finish' : 'lessons.continue')}
        isCompact
        disabled={!canContinue}
        onPress={isLastStep ? finishAndLeave : onContinue}
        style={isWide ? { width: SIDE_COLUMN_WIDTH * scale } : styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.md },
  columns: { gap: spacing.xxl },
  mainColumn: { flex: 1, alignItems: 'center' },
  labButton: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  fill: { flex: 1 },
});
