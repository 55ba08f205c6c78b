import MonitorX from 'lucide-react-native/icons/monitor-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslation } from '../../i18n';
import { Button, colors, Icon, ProgressBar, spacing, Text } from '../../ui';
import type { SimulationController } from './controllerTypes';

interface StatusOverlayProps {
  readonly controller: SimulationController;
  readonly onRetry: () => void;
}

function CompileProgress({ controller }: Pick<StatusOverlayProps, 'controller'>): ReactElement {
  const { t } = useTranslation();
  const progress = useStore(controller.readouts, (state) => state.compileProgress);
  return (
    <>
      <Text variant="label" color={colors.muted} style={styles.text}>
        {t('simulation.preparing')}
      </Text>
      <ProgressBar label={t('simulation.preparing')} fraction={progress} style={styles.progress} />
    </>
  );
}

function FailureMessage({ onRetry }: Pick<StatusOverlayProps, 'onRetry'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Icon icon={MonitorX} color={colors.muted} size={32} />
      <Text role="alert" variant="heading" maxFontScale={1.3} style={styles.text}>
        {t('simulation.failure')}
      </Text>
      <Text variant="label" color={colors.muted} maxFontScale={1.3} style={styles.text}>
        {t('simulation.failureHint')}
      </Text>
      <Button label={t('simulation.retry')} onPress={onRetry} />
    </>
  );
}

/** Covers the surface until it has a picture. Its content is centred in the area that the panels leave free. */
export function StatusOverlay({ controller, onRetry }: StatusOverlayProps): ReactElement | null {
  const status = useStore(controller.readouts, (state) => state.status);
  const frames = useStore(controller.controls, (state) => state.frames);
  if (status === 'running') return null;
  const frame = frames.length === 1 && frames[0]?.width ? frames[0] : null;
  const area = frame
    ? { left: frame.x, top: frame.y, width: frame.width, height: frame.height }
    : StyleSheet.absoluteFill;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <View style={[styles.content, area]}>
        {status === 'failed' ? <FailureMessage onRetry={onRetry} /> : <CompileProgress controller={controller} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.background },
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, paddingHorizontal: spacing.xl },
  text: { textAlign: 'center', maxWidth: 420 },
  progress: { width: 180 },
});
