import { formatFixed, formatScientific } from '../../../i18n/format';
import type { RangedParamKey } from '../../../model/simParams';

interface SliderScale {
  readonly unit: 'acceleration' | 'viscosity' | 'degrees' | 'speed' | null;
  /** In slider positions. */
  readonly step: number;
  readonly computePosition: (value: number) => number;
  readonly computeValue: (position: number) => number;
  readonly formatValue: (value: number) => string;
  /** The width of the text input, as a multiple of its font size. */
  readonly inputWidth: number;
}

function createLinearScale(unit: SliderScale['unit'], decimalCount: number): SliderScale {
  return {
    unit,
    step: 1 / 10 ** decimalCount,
    computePosition: (value) => value,
    // Native sliders report single-precision positions.
    computeValue: (position) => Number(position.toFixed(decimalCount)),
    formatValue: (value) => formatFixed(value, decimalCount),
    inputWidth: 4.2,
  };
}

export const SLIDER_SCALES: Readonly<Record<RangedParamKey, SliderScale>> = {
  gravity: createLinearScale('acceleration', 2),
  viscosity: {
    unit: 'viscosity',
    step: 0.05,
    computePosition: Math.log10,
    computeValue: (position) => Number((10 ** position).toPrecision(2)),
    formatValue: formatScientific,
    inputWidth: 7.2,
  },
  stirStrength: createLinearScale(null, 2),
  tankRotation: createLinearScale('degrees', 0),
  streamSpeed: createLinearScale('speed', 2),
};
