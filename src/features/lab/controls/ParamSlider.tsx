import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { PARAM_RANGES, type RangedParamKey } from '../../../model/simParams';
import { updateParams, useParam } from '../../../state/labStore';
import { colors, CompactInput, Slider, spacing, Text, typography, useLayout, useNumberInput } from '../../../ui';
import { SLIDER_SCALES } from './sliderScales';

const MAX_INPUT_FONT_SCALE = 1.5;

/** A slider whose value can also be typed. */
export function ParamSlider({ paramKey }: { readonly paramKey: RangedParamKey }): ReactElement {
  const { t } = useTranslation();
  const { scale, fontScale } = useLayout();
  const value = useParam(paramKey);
  const { unit, step, computePosition, computeValue, formatValue, inputWidth } = SLIDER_SCALES[paramKey];
  const { min, max } = PARAM_RANGES[paramKey];
  const name = t(`lab.controls.${paramKey}`);
  const unitText = unit ? t(`common.units.${unit}`) : '';

  function commitValue(typedValue: number): string | void {
    updateParams({ [paramKey]: typedValue });
    if (typedValue < min || typedValue > max) {
      return t('lab.controls.outOfRange', { min: formatValue(min), max: formatValue(max) });
    }
  }

  const { inputProps, message } = useNumberInput({ value, formatValue, example: max / 4, onCommit: commitValue });

  return (
    <View>
      <View style={styles.header}>
        <Text variant="label" isBold style={styles.name}>
          {name}
          {unit && <Text variant="label" color={colors.muted}>{`  ${unitText}`}</Text>}
        </Text>
        <CompactInput
          aria-label={t('lab.controls.value', { name })}
          {...inputProps}
          isBold
          maxFontScale={MAX_INPUT_FONT_SCALE}
          style={{ width: inputWidth * typography.body.fontSize * scale * Math.min(fontScale, MAX_INPUT_FONT_SCALE) }}
        />
      </View>
      {message !== undefined && (
        <Text role="alert" variant="caption" color={colors.warning}>
          {message}
        </Text>
      )}
      <View style={styles.slider}>
        <Slider
          label={name}
          value={computePosition(value)}
          valueText={`${formatValue(value)} ${unitText}`.trim()}
          min={computePosition(min)}
          max={computePosition(max)}
          step={step}
          onChange={(position) => updateParams({ [paramKey]: computeValue(position) })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  slider: { marginVertical: -6 },
});
