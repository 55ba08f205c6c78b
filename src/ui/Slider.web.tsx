import type { CSSProperties, ReactElement } from 'react';
import './slider.css';
import type { SliderProps } from './sliderProps';
import { colors, MIN_TOUCH_SIZE } from './theme';

/** The community slider takes no focus and no arrow keys in a browser. */
export function Slider({ label, valueText, onChange, ...props }: SliderProps): ReactElement {
  const percentage = (100 * (props.value - props.min)) / (props.max - props.min);
  const style = {
    height: MIN_TOUCH_SIZE,
    color: colors.text,
    '--track': `linear-gradient(to right, ${colors.accent} ${percentage}%, ${colors.track} ${percentage}%)`,
  } as CSSProperties;
  return (
    <input
      type="range"
      className="slider"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={style}
      {...props}
    />
  );
}
