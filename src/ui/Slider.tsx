import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import type { SliderProps } from './sliderProps';
import { colors, MIN_TOUCH_SIZE } from './theme';

export function Slider({ label, value, valueText, min, max, step, onChange, disabled }: SliderProps): ReactElement {
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      disabled={disabled}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.text}
      style={{ height: MIN_TOUCH_SIZE }}
    />
  );
}
