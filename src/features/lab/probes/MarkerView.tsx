import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useTranslation } from '../../../i18n';
import type { ArrowKey } from '../../../model/balance';
import type { ViewPoint } from '../../../model/camera';
import { Arrow, colors, MathText, radii, termColors, Text, useLayout } from '../../../ui';
import { MAX_SCALE_SHARE, type TermArrow } from './arrowGeometry';
import { ARROW_LABELS, layOutMarker } from './markerLayout';

interface MarkerViewProps {
  readonly point: ViewPoint;
  readonly letter: string;
  readonly arrows: readonly TermArrow[];
  /** An arrow of `arrowScale` m/s² is `referenceLength` points long. */
  readonly arrowScale: number;
  readonly referenceLength: number;
  /** Points, before `Layout.scale`. */
  readonly radius?: number;
  readonly isSelected?: boolean;
  /** Thin arrows without labels, which would collide with those of a nearby marker. */
  readonly isSecondary?: boolean;
  readonly highlightedKey?: ArrowKey | null;
}

/** A lettered disc with one labelled arrow per term, positioned absolutely in its parent. */
export function MarkerView({
  point: { x, y },
  letter,
  arrows: termArrows,
  arrowScale,
  referenceLength,
  radius = 12,
  isSelected = false,
  isSecondary = false,
  highlightedKey,
}: MarkerViewProps): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  // Perspective lengthens an arrow by a few percent at the edge of the view.
  const metrics = {
    markerRadius: radius * scale,
    unitLength: referenceLength / arrowScale,
    maxLength: 1.1 * MAX_SCALE_SHARE * referenceLength,
    fontSize: 14 * scale,
  };
  const arrows = layOutMarker(termArrows, metrics);
  const extent = metrics.markerRadius + metrics.maxLength + 10;
  const getOpacity = (key: ArrowKey): number => (highlightedKey && key !== highlightedKey ? 0.6 : 1);
  return (
    <View
      style={[
        styles.centered,
        { left: x - extent, top: y - extent, width: 2 * extent, height: 2 * extent, zIndex: Number(isSelected) },
      ]}
    >
      <Svg width={2 * extent} height={2 * extent} viewBox={`${-extent} ${-extent} ${2 * extent} ${2 * extent}`}>
        {arrows.map(({ key, from, to, isTruncated }) => (
          <Arrow
            key={key}
            testID={`probe-${letter}-arrow-${key}`}
            from={from}
            to={to}
            color={termColors[key]}
            strokeWidth={scale * (key === highlightedKey ? 5 : 3) * (isSecondary ? 0.55 : 1)}
            opacity={getOpacity(key)}
            isTruncated={isTruncated}
            isOutlined
          />
        ))}
      </Svg>
      {!isSecondary &&
        arrows.map(({ key, label }) => (
          <View
            key={key}
            style={[
              styles.centered,
              styles.label,
              {
                left: extent + label.x,
                top: extent + label.y,
                width: label.width,
                height: label.height,
                opacity: getOpacity(key),
              },
            ]}
          >
            {key === 'stir' ? (
              <Text variant="caption" isBold color={termColors.stir} maxFontScale={1}>
                {t('common.terms.stir')}
              </Text>
            ) : (
              <MathText size={metrics.fontSize} color={termColors[key]}>
                {ARROW_LABELS[key].text}
              </MathText>
            )}
          </View>
        ))}
      <View
        testID={`probe-${letter}`}
        style={[
          styles.centered,
          styles.marker,
          isSelected && styles.selected,
          { width: 2 * metrics.markerRadius, height: 2 * metrics.markerRadius },
        ]}
      >
        <Text variant="caption" isBold color={isSelected ? colors.background : colors.text} maxFontScale={1}>
          {letter}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  label: { borderRadius: radii.pill, backgroundColor: colors.overlay },
  marker: { borderRadius: radii.pill, borderWidth: 2, borderColor: colors.text, backgroundColor: colors.background },
  selected: { borderColor: colors.background, backgroundColor: colors.text },
});
