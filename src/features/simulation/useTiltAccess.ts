import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../services/services';

export type TiltAvailability = 'checking' | 'available' | 'unavailable';

export interface TiltAccess {
  readonly availability: TiltAvailability;
  /** Call inside the toggle's tap handler. A refusal also sets `availability` to `unavailable`. */
  readonly requestAccess: () => Promise<boolean>;
}

export function useTiltAccess(): TiltAccess {
  const { motion } = useServices();
  const [availability, setAvailability] = useState<TiltAvailability>('checking');
  const recordResult = useCallback((isAvailable: boolean) => {
    setAvailability(isAvailable ? 'available' : 'unavailable');
    return isAvailable;
  }, []);
  useEffect(() => void motion.checkAvailability().then(recordResult), [motion, recordResult]);
  const requestAccess = useCallback(() => motion.requestAccess().then(recordResult), [motion, recordResult]);
  return { availability, requestAccess };
}
