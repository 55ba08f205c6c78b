import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, Text, useLayout } from '../../../ui';
import { useLesson } from '../lessonContext';
import type { StepKey } from '../steps';
import { TemplateText } from '../TemplateText';
import { CurrentCaption } from './Captions';

/** In points at the default text size. */
const MIN_CAPTION_LIST_WINDOW_HEIGHT = 700;

export function StepHeading({ step }: { readonly step: Exclude<StepKey, 'explain'> }): ReactElement {
  const { isWide, height, fontScale } = useLayout();
  const { text } = useLesson();
  if (step === 'watch' && !isWide && height / fontScale < MIN_CAPTION_LIST_WINDOW_HEIGHT) return <CurrentCaption />;
  return (
    <View aria-live="polite" style={styles.heading}>
      <Text role="heading" aria-level={2} variant={isWide ? 'display' : 'heading'}>
        {text[step].title}
      </Text>
      {step !== 'watch' && (
        <TemplateText template={text[step].description} variant={isWide ? 'body' : 'label'} color={colors.muted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
