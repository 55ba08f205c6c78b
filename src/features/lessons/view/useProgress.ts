import { useControl, useReadout } from '../../simulation/controllerContext';

/** The simulated time of the slowest run, and its share of the stop time. */
export function useProgress(): { readonly time: number; readonly share: number } {
  const stopTime = useControl(({ experiment }) => experiment.stopTime ?? Infinity);
  const time = useReadout(({ measurements }) =>
    measurements.length > 0 ? Math.min(...measurements.map((measurement) => measurement.time)) : 0,
  );
  return { time, share: Math.min(1, time / stopTime) };
}
