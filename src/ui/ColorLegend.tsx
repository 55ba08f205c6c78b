import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTranslation } from '../i18n';
import { formatRound } from '../i18n/format';
import { COLOR_MAPS } from '../model/colorMaps';
import type { ScalarField, ValueRange } from '../model/measurements';
import { Text } from './Text';
import { useLayout } from './useLayout';

export const FIELD_UNITS = {
  speed: 'speed',
  pressure: 'pressure',
  dynamicPressure: 'pressure',
  vorticity: 'rate',
} as const;

/** The name, color map, limits and unit of the field that colors the water. */
export function ColorLegend({ field, min, max }: ValueRange & { readonly field: ScalarField }): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const gradientId = useId();
  const stops = COLOR_MAPS[field];
  const texts = {
    name: t(`lab.color.names.${field}`),
    min: formatRound(min, 6),
    max: formatRound(max, 6),
    unit: t(`common.units.${FIELD_UNITS[field]}`),
  };
  const textProps = { variant: 'caption', maxFontScale: 1.2, isNumeric: true, style: styles.text } as const;
  return (
    <View testID="color-legend" accessible role="img" aria-label={t('lab.color.legend', texts)} style={styles.legend}>
      <Text {...textProps} isBold>
        {texts.name}
      </Text>
      <Text {...textProps}>{texts.min}</Text>
      <View style={{ flexShrink: 1, width: 140 * scale, height: 8 * scale }}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId}>
              {stops.map((color, index) => (
                <Stop key={index} offset={index / (stops.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" rx={4 * scale} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Text {...textProps}>
        {texts.max} {texts.unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 0 },
  legend: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
});
