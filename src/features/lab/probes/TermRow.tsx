import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { ArrowKey } from '../../../model/balance';
import { applyOpacity, colors, radii, spacing, termColors, Text, Touchable, typography, useLayout } from '../../../ui';
import { useLabLayout } from '../useLabLayout';
import { MAX_SCALE_SHARE, type TermArrow } from './arrowGeometry';
import { useArrowScale, useHighlightedArrow } from './ArrowScaleProvider';
import { DirectionIcon } from './DirectionIcon';
import { formatMeasurement } from './probeText';

/** The panel width that a row needs, as a multiple of its font size. */
const MIN_ROW_EMS = 17;

interface TermRowProps {
  readonly arrowKey: ArrowKey;
  /** Undefined when the term is below the noise floor. */
  readonly arrow: TermArrow | undefined;
  readonly onPress: (() => void) | undefined;
}

/** A term's name, direction, bar and magnitude. It repeats the equation's button, so it is not a tab stop. */
export function TermRow({ arrowKey, arrow, onPress }: TermRowProps): ReactElement {
  const { t } = useTranslation();
  const { scale, fontScale } = useLayout();
  const { panel, panelWidth } = useLabLayout();
  const isHighlighted = useHighlightedArrow() === arrowKey;
  const magnitude = arrow?.magnitude ?? 0;
  const share = Math.min(1, magnitude / (MAX_SCALE_SHARE * useArrowScale()));
  const color = termColors[arrowKey];
  const baseFontSize = scale * typography[panel.rowVariant].fontSize;
  const textProps = {
    variant: panel.rowVariant,
    maxFontScale: Math.min(2, panelWidth / (MIN_ROW_EMS * baseFontSize)),
  } as const;
  const fontSize = baseFontSize * Math.min(fontScale, textProps.maxFontScale);
  return (
    <Touchable
      role="listitem"
      tabIndex={-1}
      onPress={onPress}
      style={[
        styles.row,
        onPress && { minHeight: panel.minRowHeight },
        isHighlighted && { backgroundColor: applyOpacity(color, 0.15) },
      ]}
    >
      <Text {...textProps} color={color} isBold style={{ width: 6.5 * fontSize }}>
        {t(`common.terms.${arrowKey}`)}
      </Text>
      <DirectionIcon arrow={arrow} />
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${100 * share}%`, backgroundColor: color }]} />
      </View>
      <Text
        testID={`term-${arrowKey}-magnitude`}
        {...textProps}
        color={colors.muted}
        style={[styles.magnitude, { minWidth: 5 * fontSize }]}
      >
        <Text {...textProps} isBold isNumeric color={arrow ? colors.text : colors.muted}>
          {formatMeasurement(magnitude)}
        </Text>{' '}
        {t('common.units.acceleration')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
  },
  track: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.control },
  bar: { height: '100%', borderRadius: radii.pill },
  magnitude: { textAlign: 'right' },
});
