import { useEffect } from 'react';
import { updateParams, useParam } from '../../../state/labStore';
import { useController } from '../../simulation/controllerContext';
import { useTiltAccess } from '../../simulation/useTiltAccess';

interface Tilt {
  readonly isEnabled: boolean;
  readonly isUnavailable: boolean;
  /** Call inside a tap: a browser grants sensor access only then. */
  readonly toggleTilt: () => void;
}

/** Connects the `tilt` parameter to the motion sensor, and turns it off when there is none. */
export function useTilt(): Tilt {
  const { setTiltEnabled } = useController();
  const { availability, requestAccess } = useTiltAccess();
  const tilt = useParam('tilt');
  const isUnavailable = availability === 'unavailable';
  const isEnabled = tilt && !isUnavailable;
  useEffect(() => setTiltEnabled(isEnabled), [setTiltEnabled, isEnabled]);
  useEffect(() => {
    if (tilt && isUnavailable) updateParams({ tilt: false });
  }, [tilt, isUnavailable]);
  function toggleTilt(): void {
    if (tilt) updateParams({ tilt: false });
    else void requestAccess().then((isGranted) => updateParams({ tilt: isGranted }));
  }
  return { isEnabled, isUnavailable, toggleTilt };
}
