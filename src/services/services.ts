import { createContext, use } from 'react';
import type { Clock } from './clock';
import type { Graphics } from './graphics';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { Motion } from './motion';
import type { Sharing } from './sharing';
import type { StorageService } from './storage';

/** Everything that the app takes from its host. An entry point passes one implementation to `createApp`. */
export interface Services {
  readonly clock: Clock;
  readonly graphics: Graphics;
  readonly haptics: Haptics;
  readonly keepAwake: KeepAwake;
  readonly motion: Motion;
  readonly sharing: Sharing;
  readonly storage: StorageService;
  readonly createUuid: () => string;
  /** BCP 47 tag. */
  readonly deviceLocale: string;
  /** The address that opens the Lab, without a query. */
  readonly labUrl: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
