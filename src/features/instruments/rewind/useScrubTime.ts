import { useStore } from 'zustand';
import { clampNumber } from '../../../model/vector';
import { useControl, useController, useReadout } from '../../simulation/controllerContext';

/** The requested time until Play or Step moves on from it, so that the slider never waits for the replay. */
export function useScrubTime(): number {
  const requestedTime = useControl(({ scrubTime }) => scrubTime);
  const measuredTime = useReadout(({ measurements }) => measurements[0]?.time ?? 0);
  return useStore(useController().timeline, ({ startTime, endTime }) =>
    clampNumber(requestedTime ?? measuredTime, startTime, endTime),
  );
}
