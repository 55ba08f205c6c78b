export * from './simulationScreens';

/** A phone's bundle holds every screen. */
export function loadDeferredScreens(): Promise<void> {
  return Promise.resolve();
}
