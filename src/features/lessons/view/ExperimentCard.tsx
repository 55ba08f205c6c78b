import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Card, ColorLegend, colors, spacing, useLayout } from '../../../ui';
import { useController, useReadout } from '../../simulation/controllerContext';
import { SimulationView } from '../../simulation/SimulationView';
import { useLesson } from '../lessonContext';
import type { StepKey } from '../steps';
import { ClockOverlay } from './ClockOverlay';
import { MeasuringCover } from './MeasuringCover';
import { ReadoutTable } from './ReadoutTable';
import { RunOverlay } from './RunOverlay';

/** Of the view, in points. It grows into any height that the step leaves free. */
const MIN_HEIGHTS = { predict: 150, watch: 200, compare: 185, explain: 195, failed: 280 };

/** The one GL view of the lesson, with the readouts of the runs that it shows. */
export function ExperimentCard({ step }: { readonly step: StepKey }): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const controller = useController();
  const { lesson, text, runIndices } = useLesson();
  const hasFailed = useReadout(({ status }) => status === 'failed');
  const names = runIndices.map((runIndex) => text.runNames[runIndex]).join(', ');
  const hasPlayback = step === 'watch' || step === 'compare';
  return (
    <Card style={styles.card}>
      <SimulationView
        controller={controller}
        interaction="camera"
        accessibilityLabel={t('lessons.view', { names })}
        style={[styles.view, !isWide && { minHeight: MIN_HEIGHTS[hasFailed ? 'failed' : step] }]}
      >
        {runIndices.map((runIndex, frameIndex) => (
          <RunOverlay key={runIndex} runIndex={runIndex} frameIndex={frameIndex} hasArrows={step !== 'predict'} />
        ))}
        {hasPlayback && <ClockOverlay />}
        {step === 'explain' && <MeasuringCover />}
      </SimulationView>
      {hasPlayback && lesson.view.color && (
        <View style={styles.legend}>
          <ColorLegend {...lesson.view.color} />
        </View>
      )}
      {hasPlayback && <ReadoutTable />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, borderWidth: 1, borderColor: colors.border },
  view: { flexGrow: 1 },
  legend: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});
