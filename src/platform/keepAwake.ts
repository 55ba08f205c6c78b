import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../services/keepAwake';

let lockCount = 0;

/** A browser refuses the lock on plain http and in power-saving mode. The screen then dims as usual. */
function ignoreRefusal(): void {}

export const keepAwake: KeepAwake = {
  acquireLock() {
    const tag = `simulation-${++lockCount}`;
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(ignoreRefusal);
    // Deactivating a tag whose activation is still pending would leave its lock held.
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
  },
};
