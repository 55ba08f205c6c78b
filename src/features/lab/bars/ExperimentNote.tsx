import FlaskConical from 'lucide-react-native/icons/flask-conical';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../../i18n';
import { clearHighlightedTerm, useLabStore } from '../../../state/labStore';
import {
  Button,
  colors,
  Dialog,
  Icon,
  IconButton,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  termColors,
  Text,
  Touchable,
  useLayout,
} from '../../../ui';
import { Paragraph } from '../../terms/Paragraph';
import { useLabLayout, useRailWidth } from '../useLabLayout';

/** Points, before `Layout.scale`. */
const MAX_WIDTH = 760;
const MIN_LARGE_TEXT_WIDTH = 600;
/** In a narrower view, the button's text would cover a probe's arrows. */
const MIN_LABELLED_WIDTH = 360;
/** Above a bottom sheet, the card needs this height to leave room for the tank. In points at the default text size. */
const MIN_CARD_SCREEN_HEIGHT = 840;

/** The text of the running "Try it" experiment. A short screen shows a button that opens it. */
export function ExperimentNote(): ReactElement | null {
  const { t } = useTranslation();
  const { scale, fontScale, height } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const { isShort, viewWidth, sideColumnWidth } = useLabLayout();
  const isCard = sideColumnWidth > 0 ? !isShort : (height - top - bottom) / fontScale >= MIN_CARD_SCREEN_HEIGHT;
  const railWidth = useRailWidth();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const term = useLabStore(({ highlightedTerm }) => highlightedTerm);
  if (!term) return null;
  const name = t(`common.terms.${term}`);
  const title = t('lab.experiment.show', { name });
  const text = t(`terms.pages.${term}.experiment`);
  const textProps = { variant: viewWidth < MIN_LARGE_TEXT_WIDTH ? 'caption' : 'label', maxFontScale: 1.3 } as const;
  const heading = (
    <View style={[styles.heading, !isCard && [styles.pill, { borderColor: termColors[term] }]]}>
      <Icon icon={FlaskConical} color={termColors[term]} size={14} />
      {(isCard || viewWidth >= MIN_LABELLED_WIDTH) && (
        <Text testID="highlighted-term" {...textProps} isBold color={termColors[term]}>
          {name}
        </Text>
      )}
    </View>
  );
  const closeDialog = (): void => setIsDialogOpen(false);
  const endExperiment = (): void => {
    closeDialog();
    clearHighlightedTerm();
  };
  if (isCard) {
    return (
      <View style={[styles.card, { width: Math.min(MAX_WIDTH * scale, viewWidth - 2 * spacing.md) }]}>
        <View style={styles.fill}>
          {heading}
          <Paragraph text={text} {...textProps} />
        </View>
        <IconButton variant="plain" icon={X} label={t('lab.experiment.end')} onPress={endExperiment} />
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={title}
        onPress={() => setIsDialogOpen(true)}
        style={[styles.target, { marginLeft: railWidth }]}
      >
        {heading}
      </Touchable>
      {isDialogOpen && (
        <Dialog
          title={title}
          onClose={closeDialog}
          actions={
            <>
              <Button label={t('lab.experiment.end')} isCompact onPress={endExperiment} />
              <Button variant="primary" label={t('common.close')} onPress={closeDialog} />
            </>
          }
        >
          <Paragraph text={text} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  fill: { flex: 1, gap: 2, paddingVertical: spacing.sm, marginRight: -spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // A negative top margin lays the button over a corner of the tank's frame.
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
    marginTop: -MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    zIndex: 1,
  },
  pill: {
    paddingHorizontal: spacing.sm,
    minHeight: 32,
    borderRadius: radii.pill,
    borderWidth: 1,
    backgroundColor: colors.overlay,
  },
});
