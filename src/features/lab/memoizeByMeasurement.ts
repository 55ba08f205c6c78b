import type { Readouts } from '../../engine/runtime/runtimeTypes';

/** The readouts that change only with a measurement. */
export type MeasuredReadouts = Pick<Readouts, 'measurements' | 'probes'>;
export type MeasurementSelector<Selection> = (readouts: MeasuredReadouts) => Selection;

/** Runs `selector` once per measurement. React calls a selector several times per update, in each subscriber. */
export function memoizeByMeasurement<Selection extends NonNullable<unknown>>(
  selector: MeasurementSelector<Selection>,
): MeasurementSelector<Selection> {
  const selections = new WeakMap<Readouts['measurements'], Selection>();
  return (readouts) => {
    const selection = selections.get(readouts.measurements) ?? selector(readouts);
    selections.set(readouts.measurements, selection);
    return selection;
  };
}
