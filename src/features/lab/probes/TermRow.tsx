import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useTranslation } from '../../../i18n';
import type { ArrowKey } from '../../../model/balance';
import { applyOpacity, Arrow, colors, radii, spacing, termColors, Text, Touchable, useLayout } from '../../../ui';
import { MAX_SCALE_SHARE, offsetPoint, type TermArrow } from './arrowGeometry';
import { useArrowScale, useHighlightedArrow } from './ArrowScaleProvider';
import { formatMeasurement } from './probeText';

const ICON_SIZE = 18;
const ICON_CENTER = { x: ICON_SIZE / 2, y: ICON_SIZE / 2 };
const ICON_ARROW_LENGTH = 14;

interface TermRowProps {
  readonly arrowKey: ArrowKey;
  /** Undefined when the term is below the noise floor. */
  readonly arrow: TermArrow | undefined;
  readonly onPress: (() => void) | undefined;
}

/** A term's name, direction, bar and magnitude. It repeats the equation's button, so it is not a tab stop. */
export function TermRow({ arrowKey, arrow, onPress }: TermRowProps): ReactElement {
  const { t } = useTranslation();
  const { width, scale, fontScale } = useLayout();
  const isHighlighted = useHighlightedArrow() === arrowKey;
  const magnitude = arrow?.magnitude ?? 0;
  const share = Math.min(1, magnitude / (MAX_SCALE_SHARE * useArrowScale()));
  const color = termColors[arrowKey];
  const textProps = { variant: 'caption', maxFontScale: Math.min(2, width / 210) } as const;
  const textScale = scale * Math.min(fontScale, textProps.maxFontScale);
  return (
    <Touchable
      role="listitem"
      tabIndex={-1}
      onPress={onPress}
      style={[styles.row, isHighlighted && { backgroundColor: applyOpacity(color, 0.15) }]}
    >
      <Text {...textProps} color={color} isBold style={{ width: 78 * textScale }}>
        {t(`common.terms.${arrowKey}`)}
      </Text>
      <Svg width={ICON_SIZE * scale} height={ICON_SIZE * scale} viewBox={`0 0 ${ICON_SIZE} ${ICON_SIZE}`}>
        {arrow && (
          <Arrow
            from={offsetPoint(ICON_CENTER, arrow.vector, -ICON_ARROW_LENGTH / 2 / magnitude)}
            to={offsetPoint(ICON_CENTER, arrow.vector, ICON_ARROW_LENGTH / 2 / magnitude)}
            color={color}
            strokeWidth={1.5}
          />
        )}
      </Svg>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${100 * share}%`, backgroundColor: color }]} />
      </View>
      <Text
        testID={`term-${arrowKey}-magnitude`}
        {...textProps}
        color={colors.muted}
        style={[styles.magnitude, { minWidth: 60 * textScale }]}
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
