import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { formatRound } from '../../../i18n/format';
import { parseNumber } from '../../../model/parseNumber';
import { clampParam, PARAM_RANGES, type RangedParamKey } from '../../../model/simParams';
import { updateParams, useParam } from '../../../state/labStore';
import { colors, radii, Slider, spacing, Text, useLayout, useTextStyle } from '../../../ui';
import { SLIDER_SCALES } from './sliderScales';

const MAX_INPUT_FONT_SCALE = 1.5;
const INPUT_FONT_SIZE = 16;

/** Typed text and its message belong to one parameter value, and lapse when a chip or the slider changes that value. */
interface Edit {
  readonly value: number;
  readonly text?: string;
  readonly message?: string;
}

/** A slider whose value can also be typed. */
export function ParamSlider({ paramKey }: { readonly paramKey: RangedParamKey }): ReactElement {
  const { t } = useTranslation();
  const { controlSize, scale, fontScale } = useLayout();
  const { lineHeight, ...inputStyle } = useTextStyle({
    isBold: true,
    isNumeric: true,
    maxFontScale: MAX_INPUT_FONT_SCALE,
  });
  const value = useParam(paramKey);
  const [edit, setEdit] = useState<Edit>({ value });
  if (edit.value !== value) setEdit({ value });
  const { unit, step, computePosition, computeValue, formatValue, inputWidth } = SLIDER_SCALES[paramKey];
  const { min, max } = PARAM_RANGES[paramKey];
  const name = t(`lab.controls.${paramKey}`);
  const unitText = unit ? t(`common.units.${unit}`) : '';

  function commitText(): void {
    if (edit.text === undefined) return;
    const typedValue = parseNumber(edit.text);
    if (typedValue === null)
      return setEdit({ value, message: t('lab.controls.notANumber', { example: formatRound(max / 4) }) });
    const clampedValue = clampParam(paramKey, typedValue);
    const rangeMessage = t('lab.controls.outOfRange', { min: formatValue(min), max: formatValue(max) });
    updateParams({ [paramKey]: clampedValue });
    setEdit({ value: clampedValue, message: clampedValue === typedValue ? undefined : rangeMessage });
  }

  // On a phone, closing the drawer removes the focused input without a blur event.
  const commitPendingText = useEffectEvent(commitText);
  useEffect(() => () => commitPendingText(), []);

  return (
    <View>
      <View style={styles.header}>
        <Text variant="label" isBold style={styles.name}>
          {name}
          {unit && <Text variant="label" color={colors.muted}>{`  ${unitText}`}</Text>}
        </Text>
        <View>
          <View style={styles.inputBox} />
          <TextInput
            aria-label={t('lab.controls.value', { name })}
            value={edit.text ?? formatValue(value)}
            onChangeText={(text) => setEdit({ value, text })}
            onBlur={commitText}
            selectTextOnFocus
            autoCapitalize="none"
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            keyboardAppearance="dark"
            enterKeyHint="done"
            maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
            style={[
              inputStyle,
              styles.input,
              {
                height: controlSize,
                width: inputWidth * INPUT_FONT_SIZE * scale * Math.min(fontScale, MAX_INPUT_FONT_SCALE),
              },
            ]}
          />
        </View>
      </View>
      {edit.message !== undefined && (
        <Text role="alert" variant="caption" color={colors.warning}>
          {edit.message}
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
  // The box is drawn smaller than the input, whose height is the touch target.
  inputBox: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  input: { position: 'relative', padding: 0, borderRadius: radii.sm, textAlign: 'center' },
  slider: { marginVertical: -6 },
});
