import { useEffect } from 'react';
import { useUserData } from '../../state/userDataContext';

function cancelUnload(event: Event): void {
  event.preventDefault();
}

/** Makes the browser ask before it closes or reloads a page whose changes are in memory only. */
export function UnloadGuard(): null {
  const hasUnsavedChanges = useUserData((state) => state.hasUnsavedChanges);
  useEffect(() => {
    if (!hasUnsavedChanges) return;
    window.addEventListener('beforeunload', cancelUnload);
    return () => window.removeEventListener('beforeunload', cancelUnload);
  }, [hasUnsavedChanges]);
  return null;
}
