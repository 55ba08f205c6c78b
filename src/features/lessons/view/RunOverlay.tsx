import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunIndex } from '../../../content/lessons/lessonTypes';
import { colors, radii, ReferenceArrow, spacing, Text, useLayout } from '../../../ui';
import { useControl } from '../../simulation/controllerContext';
import { RUN_COLORS, useLesson } from '../lessonContext';
import { formatQuantity } from '../quantityText';
import { ForceArrow } from './ForceArrow';
import { LessonMarker } from './LessonMarker';
import { SceneLabels } from './SceneLabels';

/** In a smaller frame, full-size markers and the labels of their arrows would hide the water. In points. */
const MIN_LARGE_FRAME_SIZE = 200;
/** The length of the reference arrow as a share of the frame. */
const REFERENCE_SHARE = 0.1;

interface RunOverlayProps {
  readonly runIndex: RunIndex;
  /** The index of the run in the controller. */
  readonly frameIndex: number;
  readonly hasArrows: boolean;
}

/** The probes of one run, the scale of their arrows and, in a comparison, the run's name. */
export function RunOverlay({ runIndex, frameIndex, hasArrows }: RunOverlayProps): ReactElement | null {
  const { lesson, text, runIndices } = useLesson();
  const frame = useControl(({ frames }) => frames[frameIndex]);
  const nameProps = { variant: useLayout().isWide ? 'body' : 'caption', maxFontScale: 1.2 } as const;
  if (!frame?.width) return null;
  const { setting, markerIndices, forceMarker } = lesson.runs[runIndex];
  const { x, y, width, height } = frame;
  const localFrame = { x: 0, y: 0, width, height };
  const frameSize = Math.min(width, height);
  const isLarge = frameSize >= MIN_LARGE_FRAME_SIZE;
  const arrows = hasArrows && isLarge ? lesson.view.arrows : undefined;
  const referenceLength = REFERENCE_SHARE * frameSize;
  return (
    <View style={[styles.overlay, frameIndex > 0 && styles.divider, { left: x, top: y, width, height }]}>
      {(isLarge || runIndices.length === 1) && <SceneLabels frame={localFrame} />}
      {forceMarker && <ForceArrow {...forceMarker} frameIndex={frameIndex} frame={localFrame} />}
      {markerIndices.map((probeIndex) => (
        <LessonMarker
          key={probeIndex}
          probeIndex={probeIndex}
          markerIndices={markerIndices}
          frameIndex={frameIndex}
          frame={localFrame}
          arrows={arrows}
          referenceLength={referenceLength}
          radius={isLarge ? 11 : 8.5}
        />
      ))}
      {runIndices.length > 1 && (
        <View style={styles.label}>
          <Text {...nameProps} isBold color={RUN_COLORS[runIndex]}>
            {text.runNames[runIndex]}
          </Text>
          {setting && (
            <Text {...nameProps} color={colors.muted}>
              {formatQuantity(setting, true)}
            </Text>
          )}
        </View>
      )}
      {arrows && frameIndex === runIndices.length - 1 && (
        <View style={[styles.label, styles.reference, runIndices.length > 1 ? styles.bottom : styles.top]}>
          <ReferenceArrow length={referenceLength} />
          <Text variant="caption" color={colors.muted} maxFontScale={1.2}>
            {formatQuantity([arrows.scale, 'acceleration'], true)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', alignItems: 'center', overflow: 'hidden' },
  divider: { borderLeftWidth: 1, borderColor: colors.border },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    margin: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  reference: { position: 'absolute', right: 0 },
  top: { top: 2 },
  bottom: { bottom: 2 },
});
