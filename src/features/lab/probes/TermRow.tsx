import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import type { ArrowKey } from '../../../model/balance';
import {
  applyOpacity,
  colors,
  radii,
  spacing,
  termColors,
  Text,
  Touchable,
  typography,
  useLayout,
  type TextProps,
} from '../../../ui';
import { useReadout } from '../../simulation/controllerContext';
import { Readout } from '../Readout';
import { useLabLayout } from '../useLabLayout';
import { MAX_SCALE_SHARE } from './arrowGeometry';
import { useArrowScale, useHighlightedArrow } from './ArrowScaleProvider';
import { DirectionIcon, type LiveTermProps } from './DirectionIcon';
import { formatMeasurement } from './probeText';
import type { ArrowSelector } from './useProbeArrows';

/** The panel width that a row needs, as a multiple of its font size. */
const MIN_ROW_EMS = 17;

function Bar({ selectArrow, color }: LiveTermProps & { readonly color: string }): ReactElement {
  const maxMagnitude = MAX_SCALE_SHARE * useArrowScale();
  const percentage = useReadout((readouts) =>
    Math.min(100, Math.round((100 * (selectArrow(readouts)?.magnitude ?? 0)) / maxMagnitude)),
  );
  return <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: color }]} />;
}

function Magnitude({ selectArrow, ...props }: LiveTermProps & TextProps): ReactElement {
  const hasArrow = useReadout((readouts) => selectArrow(readouts) !== undefined);
  return (
    <Readout
      {...props}
      isBold
      color={hasArrow ? colors.text : colors.muted}
      selectText={(readouts) => formatMeasurement(selectArrow(readouts)?.magnitude ?? 0)}
    />
  );
}

interface TermRowProps {
  readonly arrowKey: ArrowKey;
  readonly selectArrows: ArrowSelector;
  readonly onPress: (() => void) | undefined;
}

/** A term's name, direction, bar and magnitude. It repeats the equation's button, so it is not a tab stop. */
export function TermRow({ arrowKey, selectArrows, onPress }: TermRowProps): ReactElement {
  const { t } = useTranslation();
  const { scale, fontScale } = useLayout();
  const { panel, panelWidth } = useLabLayout();
  const isHighlighted = useHighlightedArrow() === arrowKey;
  const selectArrow: LiveTermProps['selectArrow'] = (readouts) =>
    selectArrows(readouts).find(({ key }) => key === arrowKey);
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
      <DirectionIcon selectArrow={selectArrow} color={color} />
      <View style={styles.track}>
        <Bar selectArrow={selectArrow} color={color} />
      </View>
      <Text
        testID={`term-${arrowKey}-magnitude`}
        {...textProps}
        color={colors.muted}
        style={[styles.magnitude, { minWidth: 5 * fontSize }]}
      >
        <Magnitude {...textProps} selectArrow={selectArrow} /> {t('common.units.acceleration')}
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
