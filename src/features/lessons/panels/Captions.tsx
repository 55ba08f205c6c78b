import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAPTION_INDICES } from '../../../content/lessons/lessonTypes';
import { getElement } from '../../../model/series';
import { colors, spacing, Text, useLayout } from '../../../ui';
import { useReadout } from '../../simulation/controllerContext';
import { useLesson } from '../lessonContext';
import { formatQuantity } from '../quantityText';
import { TemplateText } from '../TemplateText';

/** Of three lines of label text, in points. */
const CURRENT_CAPTION_HEIGHT = 57;

function useCaptionIndex(): number {
  const { captionTimes } = useLesson().lesson.watch;
  return useReadout(({ measurements }) => captionTimes.findLastIndex((time) => time <= (measurements[0]?.time ?? 0)));
}

/** Replaces the heading in a window that is too short to show `Captions` together with the view. */
export function CurrentCaption(): ReactElement {
  const template = getElement(useLesson().text.watch.captions, useCaptionIndex());
  return (
    <View aria-hidden style={{ minHeight: CURRENT_CAPTION_HEIGHT * useLayout().fontScale }}>
      <TemplateText template={template} variant="label" />
    </View>
  );
}

/** Each caption appears at its simulated time and then stays, so that it can be read at any pace. */
export function Captions(): ReactElement {
  const { isWide, scale, fontScale } = useLayout();
  const { lesson, text } = useLesson();
  const { captionTimes } = lesson.watch;
  const currentIndex = useCaptionIndex();
  const variant = isWide ? 'title' : 'label';
  return (
    <View aria-live="polite" style={styles.captions}>
      {CAPTION_INDICES.map((index) => {
        const isCurrent = index === currentIndex;
        const isPending = index > currentIndex;
        return (
          <View key={index} aria-hidden={isPending} style={[styles.caption, isCurrent && styles.current]}>
            <Text
              variant={variant}
              isBold={isCurrent}
              isNumeric
              color={isCurrent ? colors.accent : colors.muted}
              style={{ minWidth: (isWide ? 66 : 44) * scale * fontScale }}
            >
              {formatQuantity([captionTimes[index], 'time'], true)}
            </Text>
            <TemplateText
              testID={isCurrent ? 'current-caption' : undefined}
              template={text.watch.captions[index]}
              variant={variant}
              isBold={false}
              color={isCurrent ? colors.text : colors.muted}
              style={[styles.text, isPending && styles.pending]}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { gap: spacing.xs },
  caption: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    borderLeftWidth: 3,
    borderColor: colors.border,
  },
  current: { borderColor: colors.accent },
  text: { flex: 1 },
  // It keeps its space, so that the view above is not resized when it appears.
  pending: { opacity: 0 },
});
