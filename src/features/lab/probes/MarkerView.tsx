import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { useTranslation } from '../../../i18n';
import type { ArrowKey } from '../../../model/balance';
import type { ViewPoint, ViewRectangle } from '../../../model/projection';
import { clampNumber } from '../../../model/vector';
import { applyOpacity, Arrow, colors, MathText, radii, termColors, Text, useLayout } from '../../../ui';
import { MAX_SCALE_SHARE, type TermArrow } from './arrowGeometry';
import { ARROW_LABELS, layOutArrows, layOutLabels } from './markerLayout';

interface MarkerViewProps {
  readonly point: ViewPoint;
  /** The visible part of the parent. */
  readonly frame: ViewRectangle;
  /** The centres of all markers in the frame, which labels avoid. */
  readonly markerPoints: readonly ViewPoint[];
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

function getSquare(x: number, y: number, halfSize: number): ViewStyle {
  return { left: x - halfSize, top: y - halfSize, width: 2 * halfSize, height: 2 * halfSize };
}

interface ArrowSymbolProps {
  readonly arrowKey: ArrowKey;
  readonly size: number;
}

const ArrowSymbol = memo(function ArrowSymbol({ arrowKey, size }: ArrowSymbolProps): ReactElement {
  const { t } = useTranslation();
  return arrowKey === 'stir' ? (
    <Text variant="caption" isBold color={termColors.stir} maxFontScale={1}>
      {t('common.terms.stir')}
    </Text>
  ) : (
    <MathText size={size} color={termColors[arrowKey]}>
      {ARROW_LABELS[arrowKey].text}
    </MathText>
  );
});

type DiscProps = ViewPoint & Required<Pick<MarkerViewProps, 'radius' | 'letter' | 'isSelected'>>;

const Disc = memo(function Disc({ x, y, radius, letter, isSelected }: DiscProps): ReactElement {
  return (
    <View
      testID={`probe-${letter}`}
      style={[styles.centered, styles.marker, isSelected && styles.selected, getSquare(x, y, radius)]}
    >
      <Text variant="caption" isBold color={isSelected ? colors.background : colors.text} maxFontScale={1}>
        {letter}
      </Text>
    </View>
  );
});

/** A lettered disc with one labelled arrow per term, positioned absolutely in its parent. */
export function MarkerView({
  point: { x, y },
  frame,
  markerPoints,
  letter,
  arrows: termArrows,
  arrowScale,
  referenceLength,
  radius = 12,
  isSelected = false,
  isSecondary = false,
  highlightedKey,
}: MarkerViewProps): ReactElement {
  const { scale } = useLayout();
  // Perspective lengthens an arrow by a few percent at the edge of the view.
  const metrics = {
    markerRadius: radius * scale,
    unitLength: referenceLength / arrowScale,
    maxLength: 1.1 * MAX_SCALE_SHARE * referenceLength,
    fontSize: clampNumber(0.18 * referenceLength, 13 * scale, 16 * scale),
    bounds: { ...frame, x: frame.x - x, y: frame.y - y },
    markerPoints: markerPoints.map((point) => ({ x: point.x - x, y: point.y - y })),
  };
  const arrows = layOutArrows(termArrows, metrics);
  const extent = metrics.markerRadius + metrics.maxLength + 10;
  return (
    <>
      <View style={[styles.centered, getSquare(x, y, extent), { zIndex: Number(isSelected) }]}>
        <Svg width={2 * extent} height={2 * extent} viewBox={`${-extent} ${-extent} ${2 * extent} ${2 * extent}`}>
          {arrows.map(({ key, from, to, isTruncated }) => (
            <Arrow
              key={key}
              testID={`probe-${letter}-arrow-${key}`}
              from={from}
              to={to}
              color={termColors[key]}
              strokeWidth={metrics.fontSize * (key === highlightedKey ? 0.38 : 0.24) * (isSecondary ? 0.55 : 1)}
              opacity={highlightedKey && key !== highlightedKey ? 0.75 : 1}
              isTruncated={isTruncated}
              isOutlined
            />
          ))}
        </Svg>
      </View>
      {!isSecondary &&
        layOutLabels(arrows, metrics).map(({ key, label }) => (
          <View
            key={key}
            style={[
              styles.centered,
              styles.label,
              { left: x + label.x, top: y + label.y, width: label.width, height: label.height },
            ]}
          >
            <ArrowSymbol arrowKey={key} size={metrics.fontSize} />
          </View>
        ))}
      <Disc x={x} y={y} radius={metrics.markerRadius} letter={letter} isSelected={isSelected} />
    </>
  );
}

const styles = StyleSheet.create({
  centered: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  label: { zIndex: 2, borderRadius: radii.pill, backgroundColor: applyOpacity(colors.background, 0.9) },
  marker: {
    zIndex: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.background, backgroundColor: colors.text },
});
