import { SCENES } from '../../../content/scenes';
import { formatSignificant } from '../../../i18n/format';
import { computeReynoldsNumber, getCharacteristicLength } from '../../../model/reynolds';
import { useParam } from '../../../state/labStore';
import { useReadout } from '../../simulation/controllerContext';
import type { MeasurementSelector } from '../memoizeByMeasurement';
import { classifyReynoldsRegime, type ReynoldsRegime } from './reynoldsRegime';

/** L in m and ν in m²/s. */
export function useReynoldsFactors(): { readonly length: number; readonly viscosity: number } {
  return { length: getCharacteristicLength(SCENES[useParam('scene')]), viscosity: useParam('viscosity') };
}

export function useReynoldsTextSelector(): MeasurementSelector<string> {
  const { length, viscosity } = useReynoldsFactors();
  return ({ measurements }) =>
    formatSignificant(computeReynoldsNumber(measurements[0]?.maxSpeed ?? NaN, length, viscosity));
}

/** Null before the first measurement. */
export function useReynoldsRegime(): ReynoldsRegime | null {
  const { length, viscosity } = useReynoldsFactors();
  return useReadout(({ measurements: [measurement], gridSize }) =>
    measurement && gridSize ? classifyReynoldsRegime(measurement.maxSpeed, length, viscosity, gridSize) : null,
  );
}
